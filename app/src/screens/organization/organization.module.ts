import type { AppModule } from '@apptypes/appModule';

export const organizationModule: AppModule = { key: 'organization', screens: {} };
