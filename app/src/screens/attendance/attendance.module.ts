import type { AppModule } from '@apptypes/appModule';

export const attendanceModule: AppModule = { key: 'attendance', screens: {} };
