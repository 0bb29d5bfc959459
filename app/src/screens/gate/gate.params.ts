export type GateParams = Record<never, never>;
