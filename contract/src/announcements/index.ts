export * from './announcements.contract';
export * from './announcements.schemas';
