export * from './ReportCard';
export * from './ReportDescription';
export * from './ReportTimeline';
export * from './TimelineNoteButton';
