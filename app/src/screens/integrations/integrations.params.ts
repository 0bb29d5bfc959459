export type IntegrationsParams = Record<never, never>;
