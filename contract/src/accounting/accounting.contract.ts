import { defineContract } from '../core/route';

export const accountingContract = defineContract({ key: 'accounting', routes: {} });
