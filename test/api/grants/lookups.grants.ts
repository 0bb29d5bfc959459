import { EVERY_ROLE, GUARDS } from './roleGroups';

export const grants = {
  'GET ~/lookups/units': GUARDS,
  'GET ~/lookups/members': GUARDS,
  'GET ~/lookups/locations': EVERY_ROLE,
};
