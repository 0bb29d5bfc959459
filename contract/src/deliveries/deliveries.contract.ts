import { defineContract } from '../core/route';

export const deliveriesContract = defineContract({ key: 'deliveries', routes: {} });
