import { STAFF, SUPERVISORS } from './roleGroups';

export const requiredModule = 'attendance';

export const grants = {
  'POST ~/attendance': STAFF,
  'GET ~/attendance/status': STAFF,
  'GET ~/attendance/on-duty': SUPERVISORS,
  'GET ~/shifts': STAFF,
  'POST ~/shifts': SUPERVISORS,
  'GET ~/shifts/:id': STAFF,
  'POST ~/shifts/:id/corrections': SUPERVISORS,
  'GET ~/timesheet': SUPERVISORS,
  'GET ~/timesheet.csv': SUPERVISORS,
};
