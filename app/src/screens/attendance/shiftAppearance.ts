import { MINUTE_MS, type AttendanceFlag, type ShiftSummary } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Localization } from '@i18n/createLocalization';
import type { Translate } from '@i18n/types';

export function describeShiftStatus(
  { status, needsReview }: ShiftSummary,
  t: Translate,
): Status | undefined {
  if (status === 'open') return { label: t('attendance.onDuty'), tone: 'green' };
  return needsReview ? { label: t('attendance.toReview'), tone: 'gold' } : undefined;
}

export function describeFlags(flags: readonly AttendanceFlag[], t: Translate): string {
  return flags.map(flag => t(`attendance.flags.${flag}`)).join(', ');
}

export function formatMinutes(minuteCount: number, { formatDuration }: Localization): string {
  return minuteCount < 1 ? '0 min' : formatDuration(minuteCount * MINUTE_MS);
}

export function formatShiftTimes(
  startedAt: string,
  endedAt: string | null,
  { formatTimeRange, formatDateTime }: Localization,
): string {
  return endedAt ? formatTimeRange(startedAt, endedAt) : formatDateTime(startedAt);
}

/** The time worked, which for an open shift runs until `nowMs`. */
export function describeShiftDuration(
  shift: ShiftSummary,
  nowMs: number,
  localization: Localization,
): string {
  if (shift.status === 'unfinished') return localization.t('attendance.flags.missing_check_out');
  const elapsedMinutes = (nowMs - Date.parse(shift.startedAt)) / MINUTE_MS;
  return formatMinutes(
    shift.status === 'open' ? elapsedMinutes : shift.durationMinutes,
    localization,
  );
}
