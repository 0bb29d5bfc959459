import { GUARDS, SUPERVISORS } from './roleGroups';

export const requiredModule = 'visitors';

export const grants = {
  'POST ~/pass-validations': GUARDS,
  'POST ~/access-events': GUARDS,
  'GET ~/access-events': GUARDS,
  'GET ~/access-events.csv': SUPERVISORS,
  'POST ~/access-events/:id/review': SUPERVISORS,
  'GET ~/on-site-visitors': GUARDS,
  'GET ~/gate-snapshot': GUARDS,
  'POST ~/access-requests': GUARDS,
  'GET ~/access-requests': GUARDS,
  'GET ~/denylist-entries': GUARDS,
  'POST ~/denylist-entries': SUPERVISORS,
  'DELETE ~/denylist-entries/:id': SUPERVISORS,
};
