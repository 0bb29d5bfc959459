import { ADMINISTRATOR } from './roleGroups';

export const grants = { 'GET ~/audit-events': ADMINISTRATOR };
