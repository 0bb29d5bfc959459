import type { AppModule } from '@apptypes/appModule';

export const vendorsModule: AppModule = { key: 'vendors', screens: {} };
