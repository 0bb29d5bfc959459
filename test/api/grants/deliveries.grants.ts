import { ADMINISTRATOR, EVERY_ROLE, GUARDS } from './roleGroups';

export const requiredModule = 'deliveries';

export const grants = {
  'GET ~/deliveries': EVERY_ROLE,
  'GET ~/deliveries.csv': ADMINISTRATOR,
  'POST ~/deliveries': GUARDS,
  'GET ~/deliveries/:id': EVERY_ROLE,
  'PATCH ~/deliveries/:id': GUARDS,
  'DELETE ~/deliveries/:id': GUARDS,
  'POST ~/delivery-handovers': GUARDS,
};
