import { ADMINISTRATOR, HOSTS } from './roleGroups';

export const requiredModule = 'reservations';

export const grants = {
  'GET ~/areas': HOSTS,
  'POST ~/areas': ADMINISTRATOR,
  'GET ~/areas/:id': HOSTS,
  'PATCH ~/areas/:id': ADMINISTRATOR,
  'GET ~/areas/:id/slots': HOSTS,
  'POST ~/areas/:id/closures': ADMINISTRATOR,
  'DELETE ~/areas/:id/closures/:closureId': ADMINISTRATOR,
  'GET ~/reservations': HOSTS,
  'POST ~/reservations': HOSTS,
  'GET ~/reservations/:id': HOSTS,
  'PATCH ~/reservations/:id': HOSTS,
};
