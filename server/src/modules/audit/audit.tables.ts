import type { AuditAction } from '@gatefold/contract';

export type AuditTables = {
  auditEvents: {
    id: string;
    organizationId: string;
    action: AuditAction;
    /** Null for a change that the server made by itself. */
    actorMemberId: string | null;
    subjectMemberId: string | null;
    recordId: string | null;
    /** `MessageParams` as JSON. */
    params: string;
    createdAt: Date;
  };
};
