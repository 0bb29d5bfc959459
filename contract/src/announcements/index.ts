export * from './announcements.contract';
