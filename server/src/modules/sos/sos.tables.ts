export type SosTables = Record<never, never>;
