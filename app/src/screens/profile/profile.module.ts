import type { AppModule } from '@apptypes/appModule';

export const profileModule: AppModule = { key: 'profile', screens: {} };
