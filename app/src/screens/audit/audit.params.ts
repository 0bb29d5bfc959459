export type AuditParams = Record<never, never>;
