import type { AppModule } from '@apptypes/appModule';

export const integrationsModule: AppModule = { key: 'integrations', screens: {} };
