import type { AppModule } from '@apptypes/appModule';

export const notificationsModule: AppModule = { key: 'notifications', screens: {} };
