import { EVERY_ROLE } from './roleGroups';

export const grants = { 'GET ~/home': EVERY_ROLE };
