import { ADMINISTRATOR, EVERY_ROLE } from './roleGroups';

export const requiredModule = 'announcements';

export const grants = {
  'GET ~/announcements': EVERY_ROLE,
  'POST ~/announcements': ADMINISTRATOR,
  'GET ~/announcements/:id': EVERY_ROLE,
  'PATCH ~/announcements/:id': ADMINISTRATOR,
  'DELETE ~/announcements/:id': ADMINISTRATOR,
  'POST ~/announcement-reads': EVERY_ROLE,
};
