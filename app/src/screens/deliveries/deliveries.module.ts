import type { AppModule } from '@apptypes/appModule';

export const deliveriesModule: AppModule = { key: 'deliveries', screens: {} };
