import { ADMINISTRATOR } from './roleGroups';

export const requiredModule = 'integrations';

export const grants = {
  'GET ~/integrations': ADMINISTRATOR,
  'POST ~/integrations': ADMINISTRATOR,
  'GET ~/integrations/:id': ADMINISTRATOR,
  'PATCH ~/integrations/:id': ADMINISTRATOR,
  'POST ~/integrations/:id/key-rotation': ADMINISTRATOR,
  'GET ~/integrations/:id/events': ADMINISTRATOR,
  'POST /equipment/events': 'apiKey',
  'POST /equipment/access-decisions': 'apiKey',
  'GET /equipment/credentials': 'apiKey',
};
