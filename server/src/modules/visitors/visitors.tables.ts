import type { PassStatus, PassType } from '@gatefold/contract';

export type VisitorsTables = {
  passes: {
    id: string;
    organizationId: string;
    hostMemberId: string;
    unitId: string | null;
    visitorName: string;
    type: PassType;
    code: string;
    validFrom: Date;
    validTo: Date;
    multiUse: boolean;
    /** `expired` is derived from `validTo` when a pass is read. */
    status: Exclude<PassStatus, 'expired'>;
    createdAt: Date;
  };
};
