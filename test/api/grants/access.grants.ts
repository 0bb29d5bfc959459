import { ADMINISTRATOR, HOSTS } from './roleGroups';

export const requiredModule = 'access';

export const grants = {
  'GET ~/access-points': HOSTS,
  'POST ~/access-points': ADMINISTRATOR,
  'PATCH ~/access-points/:id': ADMINISTRATOR,
  'DELETE ~/access-points/:id': ADMINISTRATOR,
  'GET ~/credentials': HOSTS,
  'POST ~/credentials': ADMINISTRATOR,
  'GET ~/credentials/:id': HOSTS,
  'PATCH ~/credentials/:id': ADMINISTRATOR,
  'POST ~/credentials/:id/loss-report': HOSTS,
};
