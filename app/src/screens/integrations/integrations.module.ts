import type { AppModule } from '@apptypes/appModule';
import { IntegrationDetailScreen } from './IntegrationDetailScreen';
import { IntegrationEditScreen, IntegrationFormScreen } from './IntegrationFormScreen';
import type { IntegrationsParams } from './integrations.params';
import { IntegrationsScreen } from './IntegrationsScreen';

export const integrationsModule: AppModule<IntegrationsParams> = {
  key: 'integrations',
  mainScreen: 'Integrations',
  screens: {
    Integrations: {
      component: IntegrationsScreen,
      path: 'integrations',
      access: ['integrations:read'],
    },
    IntegrationForm: {
      component: IntegrationFormScreen,
      path: 'integrations/new',
      access: ['integrations:write'],
    },
    IntegrationEdit: {
      component: IntegrationEditScreen,
      path: 'integrations/:integrationId/edit',
      access: ['integrations:write'],
    },
    IntegrationDetail: {
      component: IntegrationDetailScreen,
      path: 'integrations/:integrationId',
      access: ['integrations:read'],
    },
  },
};
