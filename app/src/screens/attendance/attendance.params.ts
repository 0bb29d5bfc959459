export type AttendanceParams = Record<never, never>;
