import type { AppModule } from '@apptypes/appModule';

export const announcementsModule: AppModule = { key: 'announcements', screens: {} };
