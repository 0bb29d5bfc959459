import { defineContract } from '../core/route';

export const auditContract = defineContract({ key: 'audit', routes: {} });
