import type { AppModule } from '@apptypes/appModule';

export const roundsModule: AppModule = { key: 'rounds', screens: {} };
