import { defineContract } from '../core/route';

export const maintenanceContract = defineContract({ key: 'maintenance', routes: {} });
