import { HOSTS } from './roleGroups';

export const requiredModule = 'visitors';

export const grants = {
  'GET ~/passes': HOSTS,
  'POST ~/passes': HOSTS,
  'GET ~/passes/:id': HOSTS,
  'PATCH ~/passes/:id': HOSTS,
  'GET ~/pass-counts': HOSTS,
  'PATCH ~/access-requests/:id': HOSTS,
  'GET /visits/:token': 'public',
};
