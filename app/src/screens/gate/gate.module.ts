import type { AppModule } from '@apptypes/appModule';

export const gateModule: AppModule = { key: 'gate', screens: {} };
