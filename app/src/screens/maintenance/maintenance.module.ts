import type { AppModule } from '@apptypes/appModule';

export const maintenanceModule: AppModule = { key: 'maintenance', screens: {} };
