export type RoundsTables = Record<never, never>;
