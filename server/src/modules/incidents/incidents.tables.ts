import type { IncidentCategory, IncidentSeverity, IncidentStatus } from '@gatefold/contract';
import type { ReportRow } from '../timeline/timeline.tables';

export type IncidentsTables = {
  incidents: ReportRow & {
    category: IncidentCategory;
    severity: IncidentSeverity;
    status: IncidentStatus;
    lat: number | null;
    lng: number | null;
    /** `sosAlertId` and `roundRunId` have no foreign key, because an incident outlives its source. */
    sosAlertId: string | null;
    roundRunId: string | null;
    checkpointIndex: number | null;
  };
};
