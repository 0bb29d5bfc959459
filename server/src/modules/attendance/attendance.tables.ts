import type { AttendanceRecord, ShiftRecord, ShiftSummaryRecord } from '@gatefold/contract';

/** `flags` is `AttendanceFlag[]` as JSON. */
type FlaggedRow<Fields> = Omit<Fields, 'flags' | 'memberName' | 'locationName'> & {
  organizationId: string;
  flags: string;
};

export type AttendanceTables = {
  shifts: FlaggedRow<ShiftSummaryRecord>;
  attendanceRecords: FlaggedRow<AttendanceRecord>;
  shiftCorrections: Omit<ShiftRecord['corrections'][number], 'authorName'> & {
    organizationId: string;
    shiftId: string;
    authorMemberId: string;
  };
};
