import { defineContract } from '../core/route';

export const roundsContract = defineContract({ key: 'rounds', routes: {} });
