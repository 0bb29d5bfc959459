import type { CredentialKind, CredentialStatus } from '@gatefold/contract';

export type AccessTables = {
  accessPoints: { id: string; organizationId: string; name: string };
  credentials: {
    id: string;
    organizationId: string;
    memberId: string;
    kind: CredentialKind;
    value: string;
    /** The normalized `value`. */
    matchKey: string;
    /** `matchKey` while active and null afterwards, so that a blocked value can be issued again. */
    activeKey: string | null;
    label: string | null;
    validFrom: Date | null;
    validTo: Date | null;
    /** `AccessSchedule` as JSON. */
    schedule: string | null;
    status: CredentialStatus;
    createdAt: Date;
  };
  /** A credential with no rows is permitted at every access point. */
  credentialAccessPoints: { organizationId: string; credentialId: string; accessPointId: string };
};
