import type { AppModule } from '@apptypes/appModule';

export const reservationsModule: AppModule = { key: 'reservations', screens: {} };
