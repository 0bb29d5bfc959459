import type { CheckpointVisitRecord, RoundRunStatus } from '@gatefold/contract';

export type RoundsTables = {
  roundRoutes: {
    id: string;
    organizationId: string;
    name: string;
    version: number;
    archivedAt: Date | null;
  };
  /** Rows are immutable, because runs refer to them. */
  roundRouteVersions: {
    organizationId: string;
    routeId: string;
    version: number;
    /** `StoredCheckpoint[]` as JSON. */
    checkpoints: string;
  };
  roundSchedules: {
    id: string;
    organizationId: string;
    routeId: string;
    /** `weekdays` and `startTimes` are JSON arrays. */
    weekdays: string;
    startTimes: string;
    allowanceMinutes: number;
    guardId: string | null;
    /** Only an occurrence that starts at or after this instant can still be recorded as missed. */
    pendingFrom: Date;
    nextCheckAt: Date;
  };
  roundRuns: {
    id: string;
    organizationId: string;
    routeId: string;
    routeVersion: number;
    routeName: string;
    guardId: string | null;
    status: RoundRunStatus;
    scheduledAt: Date | null;
    startedAt: Date;
    deadlineAt: Date;
    endedAt: Date | null;
    checkpointCount: number;
    visitCount: number;
    isFlagged: boolean;
    note: string | null;
    /** The missed run that this one replaced when it was uploaded late. Notifications hold that id. */
    replacedRunId: string | null;
  };
  checkpointVisits: Omit<CheckpointVisitRecord, 'flags' | 'photoIds'> & {
    organizationId: string;
    runId: string;
    /** `CheckpointVisitFlag[]` as JSON. */
    flags: string;
  };
};
