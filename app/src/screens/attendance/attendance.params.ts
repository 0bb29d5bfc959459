export type AttendanceParams = {
  CheckIn: undefined;
  OnDuty: undefined;
  Timesheet: undefined;
  /** Default: the member's own shifts in the current month. `month` is `YYYY-MM`. */
  Shifts: { memberId?: string; month?: string } | undefined;
  ShiftForm: { memberId?: string } | undefined;
  ShiftDetail: { shiftId: string };
};
