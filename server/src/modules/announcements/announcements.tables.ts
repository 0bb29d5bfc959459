export type AnnouncementsTables = Record<never, never>;
