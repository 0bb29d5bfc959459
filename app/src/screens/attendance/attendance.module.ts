import type { AppModule } from '@apptypes/appModule';
import type { AttendanceParams } from './attendance.params';
import { CheckInScreen } from './CheckInScreen';
import { OnDutyScreen } from './OnDutyScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';
import { ShiftFormScreen } from './ShiftFormScreen';
import { ShiftsScreen } from './ShiftsScreen';
import { TimesheetScreen } from './TimesheetScreen';

export const attendanceModule: AppModule<AttendanceParams> = {
  key: 'attendance',
  mainScreen: 'CheckIn',
  screens: {
    CheckIn: { component: CheckInScreen, path: 'check-in', access: ['attendance:read'] },
    OnDuty: { component: OnDutyScreen, path: 'check-in/on-duty', access: ['attendance:admin'] },
    Timesheet: {
      component: TimesheetScreen,
      path: 'check-in/timesheet',
      access: ['attendance:admin'],
    },
    Shifts: { component: ShiftsScreen, path: 'check-in/shifts', access: ['attendance:read'] },
    ShiftForm: {
      component: ShiftFormScreen,
      path: 'check-in/shifts/new',
      access: ['attendance:admin'],
    },
    ShiftDetail: {
      component: ShiftDetailScreen,
      path: 'check-in/shifts/:shiftId',
      access: ['attendance:read'],
    },
  },
  listHomeFigures: ({ attendance }, { t }) => [
    typeof attendance?.onDutyCount === 'number' && {
      label: t('attendance.onDuty'),
      value: attendance.onDutyCount,
      target: ['OnDuty'],
    },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['ShiftDetail', { shiftId: recordId }] : ['CheckIn'],
};
