import { defineContract } from '../core/route';

export const reservationsContract = defineContract({ key: 'reservations', routes: {} });
