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
};
