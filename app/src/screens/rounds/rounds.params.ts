export type RoundsParams = Record<never, never>;
