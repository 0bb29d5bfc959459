import type { AppModule } from '@apptypes/appModule';

export const messagesModule: AppModule = { key: 'messages', screens: {} };
