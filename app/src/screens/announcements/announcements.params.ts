export type AnnouncementsParams = Record<never, never>;
