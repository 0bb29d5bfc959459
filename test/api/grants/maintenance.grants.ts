import { ADMINISTRATOR, EVERY_ROLE } from './roleGroups';

export const requiredModule = 'maintenance';

export const grants = {
  'GET ~/maintenance-tickets': EVERY_ROLE,
  'POST ~/maintenance-tickets': EVERY_ROLE,
  'GET ~/maintenance-tickets/:id': EVERY_ROLE,
  'PATCH ~/maintenance-tickets/:id': EVERY_ROLE,
  'PUT ~/maintenance-tickets/:id/assignment': ADMINISTRATOR,
  'POST ~/maintenance-tickets/:id/comments': EVERY_ROLE,
};
