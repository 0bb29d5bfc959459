import type { AppModule } from '@apptypes/appModule';

export const sosModule: AppModule = { key: 'sos', screens: {} };
