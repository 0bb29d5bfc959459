import { EVERY_ROLE, GUARDS, SUPERVISORS } from './roleGroups';

export const grants = {
  'GET ~/sos-alerts': EVERY_ROLE,
  'POST ~/sos-alerts': EVERY_ROLE,
  'GET ~/sos-alerts/:id': EVERY_ROLE,
  'PATCH ~/sos-alerts/:id': EVERY_ROLE,
  'PUT ~/sos-alerts/:id/position': EVERY_ROLE,
  'POST ~/sos-alerts/:id/dismiss': GUARDS,
  'PUT ~/sos-alerts/:id/responder': SUPERVISORS,
  'GET ~/sos-statistics': GUARDS,
};
