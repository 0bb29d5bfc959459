import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  type AttendanceFlag,
  type ShiftSummaryRecord,
} from '@gatefold/contract';

/** Leaves room for a 24-hour shift with a late handover. */
const OPEN_SHIFT_LIMIT_MS = 26 * HOUR_MS;

/** An open shift that started at or before this instant has a missing check-out. */
export function getOpenShiftCutoff(now: Date): Date {
  return addMilliseconds(now, -OPEN_SHIFT_LIMIT_MS);
}

/** Drops the seconds of both ends, so that the result agrees with the times on screen. */
export function calculateDurationMinutes(startedAt: Date, endedAt: Date): number {
  return Math.floor(endedAt.getTime() / MINUTE_MS) - Math.floor(startedAt.getTime() / MINUTE_MS);
}

type FlagState = Pick<ShiftSummaryRecord, 'flags' | 'needsReview'>;

export function addShiftFlags(shift: FlagState, flags: readonly AttendanceFlag[]): FlagState {
  return {
    flags: [...new Set([...shift.flags, ...flags])],
    needsReview: shift.needsReview || flags.length > 0,
  };
}
