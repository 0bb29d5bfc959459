import { GUARDS, SUPERVISORS } from './roleGroups';

export const requiredModule = 'rounds';

export const grants = {
  'GET ~/round-routes': GUARDS,
  'POST ~/round-routes': SUPERVISORS,
  'GET ~/round-routes/:id': GUARDS,
  'PATCH ~/round-routes/:id': SUPERVISORS,
  'GET ~/round-routes/:id/labels': SUPERVISORS,
  'POST ~/round-schedules': SUPERVISORS,
  'PATCH ~/round-schedules/:id': SUPERVISORS,
  'DELETE ~/round-schedules/:id': SUPERVISORS,
  'GET ~/round-plan': GUARDS,
  'GET ~/round-supervision': SUPERVISORS,
  'GET ~/round-runs': GUARDS,
  'POST ~/round-runs': GUARDS,
  'GET ~/round-runs/:id': GUARDS,
  'POST ~/round-runs/:id/finish': GUARDS,
  'POST ~/round-runs/:id/visits': GUARDS,
  'PATCH ~/round-runs/:id/visits/:checkpointIndex': GUARDS,
};
