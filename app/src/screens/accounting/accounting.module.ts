import type { AppModule } from '@apptypes/appModule';

export const accountingModule: AppModule = { key: 'accounting', screens: {} };
