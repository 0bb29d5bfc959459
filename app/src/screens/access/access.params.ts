export type AccessParams = Record<never, never>;
