import { defineContract } from '../core/route';

export const attendanceContract = defineContract({ key: 'attendance', routes: {} });
