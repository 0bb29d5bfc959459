export type IntegrationsParams = {
  Integrations: undefined;
  IntegrationForm: { integrationId?: string } | undefined;
  IntegrationDetail: { integrationId: string };
};
