import type { AppModule } from '@apptypes/appModule';

export const auditModule: AppModule = { key: 'audit', screens: {} };
