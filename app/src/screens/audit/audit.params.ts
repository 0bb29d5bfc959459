export type AuditParams = { AuditLog: undefined };
