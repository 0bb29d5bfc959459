export type AccountingParams = Record<never, never>;
