import type { AppModule } from '@apptypes/appModule';

export const accessModule: AppModule = { key: 'access', screens: {} };
