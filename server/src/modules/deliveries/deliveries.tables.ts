import type { DeliveryStatus } from '@gatefold/contract';

export type DeliveriesTables = {
  deliveries: {
    id: string;
    organizationId: string;
    unitId: string;
    carrier: string;
    recipientName: string | null;
    storageLocation: string | null;
    status: DeliveryStatus;
    loggedByMemberId: string;
    loggedAt: Date;
    remindedAt: Date | null;
    closedByMemberId: string | null;
    collectedByName: string | null;
    collectedAt: Date | null;
    returnedAt: Date | null;
  };
  /** The members of its unit who had a delivery's free-text name when it was entered. */
  deliveryNameLinks: {
    organizationId: string;
    deliveryId: string;
    nameField: 'recipientName' | 'collectedByName';
    memberId: string;
    /** The member was not approved yet, so another person can still take over the row. */
    isProvisional: boolean;
  };
};
