import { defineContract } from '../core/route';

export const integrationsContract = defineContract({ key: 'integrations', routes: {} });
