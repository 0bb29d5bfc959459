import { ADMINISTRATOR } from './roleGroups';

export const grants = {
  'POST /memberships': 'user',
  'POST ~/members': ADMINISTRATOR,
  'PATCH ~/members/:id': ADMINISTRATOR,
};
