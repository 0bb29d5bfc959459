export type MaintenanceTables = Record<never, never>;
