import { defineContract } from '../core/route';

export const vendorsContract = defineContract({ key: 'vendors', routes: {} });
