import type { AppModule } from '@apptypes/appModule';

export const membersModule: AppModule = { key: 'members', screens: {} };
