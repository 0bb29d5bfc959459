import type { ServerModule } from '../serverModule';

export const attendanceModule: ServerModule<'attendance'> = { key: 'attendance', handlers: {} };
