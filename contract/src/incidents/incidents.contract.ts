import { defineContract } from '../core/route';

export const incidentsContract = defineContract({ key: 'incidents', routes: {} });
