import { ADMINISTRATOR } from './roleGroups';

export const grants = {
  'POST /memberships': 'user',
  'DELETE /memberships/:id': 'user',
  'GET ~/members': ADMINISTRATOR,
  'GET ~/member-counts': ADMINISTRATOR,
  'POST ~/members': ADMINISTRATOR,
  'GET ~/members/:id': ADMINISTRATOR,
  'PATCH ~/members/:id': ADMINISTRATOR,
  'DELETE ~/members/:id': ADMINISTRATOR,
  'POST ~/members/:id/invitation': ADMINISTRATOR,
  'POST ~/members/:id/unit-sales': ADMINISTRATOR,
  'POST ~/member-approvals': ADMINISTRATOR,
  'GET ~/join-code': ADMINISTRATOR,
  'POST ~/join-code': ADMINISTRATOR,
  'DELETE ~/join-code': ADMINISTRATOR,
  'POST ~/member-imports': ADMINISTRATOR,
  'GET ~/invite-codes.csv': ADMINISTRATOR,
  'GET ~/deletion-requests': ADMINISTRATOR,
  'POST ~/deletion-requests/:id/completion': ADMINISTRATOR,
};
