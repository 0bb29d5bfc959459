import type { AppModule } from '@apptypes/appModule';

export const assembliesModule: AppModule = { key: 'assemblies', screens: {} };
