import type { PassStatus, PassType } from '@gatefold/contract';

export type VisitorsTables = {
  passes: {
    id: string;
    organizationId: string;
    hostMemberId: string;
    unitId: string | null;
    visitorName: string;
    plate: string | null;
    /** The normalized name and plate, which the denylist and plate cameras match. */
    nameKey: string;
    plateKey: string | null;
    type: PassType;
    code: string;
    /** Not hashed, because the host can share the link again. It reveals only this pass. */
    linkToken: string;
    validFrom: Date;
    validTo: Date;
    /** `AccessSchedule` as JSON. */
    schedule: string | null;
    multiUse: boolean;
    /** `expired` is derived from `validTo` when a pass is read. */
    status: Exclude<PassStatus, 'expired'>;
    lastEntryAt: Date | null;
    lastExitAt: Date | null;
    isOnSite: boolean;
    createdAt: Date;
    /** Gates fetch the passes that changed since their last snapshot. */
    updatedAt: Date;
  };
  accessRequests: {
    id: string;
    organizationId: string;
    unitId: string;
    guardMemberId: string;
    visitorName: string;
    plate: string | null;
    status: 'pending' | 'approved' | 'declined';
    answeredByMemberId: string | null;
    /** False once the guard has admitted or denied the visitor. */
    isOpen: boolean;
    createdAt: Date;
  };
};
