import { EVERY_ROLE } from './roleGroups';

export const grants = {
  'POST ~/photos': EVERY_ROLE,
  'GET ~/photos/:id': EVERY_ROLE,
};
