export type IncidentsTables = Record<never, never>;
