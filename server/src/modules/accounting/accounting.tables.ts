export type AccountingTables = Record<never, never>;
