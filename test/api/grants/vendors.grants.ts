import { ADMINISTRATOR } from './roleGroups';

export const requiredModule = 'vendors';

export const grants = {
  'GET ~/vendors': ADMINISTRATOR,
  'POST ~/vendors': ADMINISTRATOR,
  'GET ~/vendors/:id': ADMINISTRATOR,
  'PATCH ~/vendors/:id': ADMINISTRATOR,
  'DELETE ~/vendors/:id': ADMINISTRATOR,
  'PUT ~/vendors/:id/members/:memberId': ADMINISTRATOR,
  'DELETE ~/vendors/:id/members/:memberId': ADMINISTRATOR,
};
