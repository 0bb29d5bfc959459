import type { AccessEventRecord, DenylistEntry } from '@gatefold/contract';
import type { Generated } from 'kysely';

type JoinedField =
  'memberName' | 'unitLabel' | 'guardName' | 'uploaderName' | 'accessPointName' | 'integrationName';

export type GateTables = {
  accessEvents: Omit<AccessEventRecord, JoinedField> & {
    organizationId: string;
    integrationId: string | null;
    accessPointId: string | null;
    /** True for a visitor's entry until their exit or their next entry. */
    isOnSite: Generated<boolean>;
  };
  /** A cache of the allowed entries of past days. A cleared row holds nulls. */
  dailyEntryCounts: {
    organizationId: string;
    date: string;
    timeZone: string | null;
    entryCount: number | null;
  };
  denylistEntries: DenylistEntry & {
    organizationId: string;
    /** The normalized `value`. */
    matchKey: string;
  };
};
