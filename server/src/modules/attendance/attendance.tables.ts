export type AttendanceTables = Record<never, never>;
