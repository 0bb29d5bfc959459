import { EVERY_ROLE } from './roleGroups';

export const requiredModule = 'messages';

export const grants = {
  'GET ~/message-threads': EVERY_ROLE,
  'POST ~/message-threads': EVERY_ROLE,
  'GET ~/message-threads/:id': EVERY_ROLE,
  'GET ~/message-threads/:id/messages': EVERY_ROLE,
  'POST ~/message-threads/:id/messages': EVERY_ROLE,
  'PUT ~/message-threads/:id/read-position': EVERY_ROLE,
};
