import {
  createCsvExportHook,
  createListHook,
  createMutationHook,
  createQueryHook,
} from './api.hooks';

export const useAttendanceStatus = createQueryHook('getAttendanceStatus');
export const useCreateAttendance = createMutationHook('createAttendance', ['rounds']);
export const useOnDutyMembers = createListHook('listOnDutyMembers');
export const useShifts = createListHook('listShifts');
export const useShift = createQueryHook('getShift');
export const useCreateShift = createMutationHook('createShift');
export const useCorrectShift = createMutationHook('correctShift', ['rounds']);
export const useTimesheet = createListHook('listTimesheet');
export const useExportTimesheet = createCsvExportHook('exportTimesheet', 'timesheet.csv');
