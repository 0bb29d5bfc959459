import { EVERY_ROLE, SUPERVISORS } from './roleGroups';

export const requiredModule = 'incidents';

export const grants = {
  'GET ~/incidents': EVERY_ROLE,
  'POST ~/incidents': EVERY_ROLE,
  'GET ~/incidents/:id': EVERY_ROLE,
  'PATCH ~/incidents/:id': SUPERVISORS,
  'POST ~/incidents/:id/comments': EVERY_ROLE,
};
