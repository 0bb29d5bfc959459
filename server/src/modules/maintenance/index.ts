import type { ServerModule } from '../serverModule';

export const maintenanceModule: ServerModule<'maintenance'> = { key: 'maintenance', handlers: {} };
