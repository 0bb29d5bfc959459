export type IncidentsParams = Record<never, never>;
