export type IncidentsParams = {
  IncidentForm:
    | {
        sosAlertId?: string;
        roundRunId?: string;
        checkpointIndex?: string;
        lat?: string;
        lng?: string;
      }
    | undefined;
};
