import type { VendorRecord } from '@gatefold/contract';

export type VendorsTables = {
  vendors: Omit<VendorRecord, 'activeTicketCount' | 'isArchived'> & {
    organizationId: string;
    archivedAt: Date | null;
  };
  /** A member works for at most one vendor. */
  vendorMembers: { organizationId: string; memberId: string; vendorId: string };
};
