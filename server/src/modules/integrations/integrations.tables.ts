export type IntegrationsTables = Record<never, never>;
