export type IncidentsParams = {
  Incidents: undefined;
  IncidentForm:
    | {
        sosAlertId?: string;
        roundRunId?: string;
        checkpointIndex?: string;
        lat?: string;
        lng?: string;
      }
    | undefined;
  IncidentDetail: { incidentId: string };
};
