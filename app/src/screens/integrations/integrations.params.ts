export type IntegrationsParams = {
  Integrations: undefined;
  IntegrationForm: undefined;
  IntegrationEdit: { integrationId: string };
  IntegrationDetail: { integrationId: string };
};
