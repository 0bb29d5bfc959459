import { defineContract } from '../core/route';

export const assembliesContract = defineContract({ key: 'assemblies', routes: {} });
