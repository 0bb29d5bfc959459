import { defineContract } from '../core/route';

export const accessContract = defineContract({ key: 'access', routes: {} });
