import { defineContract } from '../core/route';

export const gateContract = defineContract({ key: 'gate', routes: {} });
