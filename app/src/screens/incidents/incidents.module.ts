import type { AppModule } from '@apptypes/appModule';

export const incidentsModule: AppModule = { key: 'incidents', screens: {} };
