import { ADMINISTRATOR } from './roleGroups';

export const grants = {
  'POST /organizations': 'user',
  'PATCH ~': ADMINISTRATOR,
  'GET ~/roles': ADMINISTRATOR,
  'POST ~/roles': ADMINISTRATOR,
  'POST ~/units': ADMINISTRATOR,
};
