export type SosParams = Record<never, never>;
