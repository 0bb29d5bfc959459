import type { AssemblyRecord, Motion, UnitPresence, Vote } from '@gatefold/contract';

type AssemblyKey = { organizationId: string; assemblyId: string };

export type AssemblyRow = Omit<
  AssemblyRecord,
  'quorum' | 'motions' | 'representedUnits' | 'isAttending'
> & {
  organizationId: string;
  remindedAt: Date | null;
  /** `Quorum` as JSON, stored when the assembly closes. */
  finalQuorum: string | null;
};

export type MotionRow = AssemblyKey &
  Pick<Motion, 'id' | 'text' | 'majorityType' | 'status'> & {
    /** `MotionOutcome` as JSON, stored when the motion closes. */
    outcome: string | null;
    createdAt: Date;
  };

export type AssembliesTables = {
  assemblies: AssemblyRow;
  assemblyAttendees: AssemblyKey & { memberId: string };
  assemblyProxies: AssemblyKey & { unitId: string; grantorMemberId: string; memberId: string };
  /** The units that count toward the quorum. An absent unit has no row. */
  assemblyPresences: AssemblyKey & {
    unitId: string;
    presence: Exclude<UnitPresence, 'absent'>;
    memberId: string | null;
  };
  /** The units as they were when the assembly closed. */
  assemblyUnitSnapshots: AssemblyKey & { unitId: string; label: string; sortKey: string };
  motions: MotionRow;
  votes: Vote & { organizationId: string; castByMemberId: string; castAt: Date };
};
