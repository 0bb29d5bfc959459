import type { VendorRecord } from '@gatefold/contract';

export type VendorsTables = {
  vendors: Omit<VendorRecord, 'activeTicketCount'> & { organizationId: string };
  /** A member works for at most one vendor. */
  vendorMembers: { organizationId: string; memberId: string; vendorId: string };
};
