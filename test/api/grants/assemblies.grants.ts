import { ADMINISTRATOR, RESIDENTS } from './roleGroups';

export const grants = {
  'GET ~/assemblies': RESIDENTS,
  'POST ~/assemblies': ADMINISTRATOR,
  'GET ~/assemblies/:id': RESIDENTS,
  'PATCH ~/assemblies/:id': ADMINISTRATOR,
  'DELETE ~/assemblies/:id': ADMINISTRATOR,
  'PUT ~/assemblies/:id/attendance': RESIDENTS,
  'GET ~/assemblies/:id/units': RESIDENTS,
  'PUT ~/assemblies/:id/units/:unitId': ADMINISTRATOR,
  'GET ~/proxy-candidates': RESIDENTS,
  'PUT ~/assemblies/:id/proxies/:unitId': RESIDENTS,
  'POST ~/assemblies/:id/motions': ADMINISTRATOR,
  'GET ~/motions/:id': RESIDENTS,
  'PATCH ~/motions/:id': ADMINISTRATOR,
  'DELETE ~/motions/:id': ADMINISTRATOR,
  'PUT ~/motions/:id/votes/:unitId': RESIDENTS,
};
