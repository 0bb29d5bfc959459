import type { AuditAction } from '@gatefold/contract';

export type AuditTables = {
  auditEvents: {
    id: string;
    organizationId: string;
    /** The prefix of `action`, stored for the index of the module filter. */
    module: string;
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
