import { DAY_MS, SOS_MERGE_WINDOW_MS } from '@gatefold/contract';
import type { SosAlertRow } from './sos.tables';

const MAXIMUM_REPORT_AGE_MS = 30 * DAY_MS;

type PositionReport = { lat?: number; lng?: number; accuracyM?: number; locatedAt?: Date };

/** A phone's time that lies in the future or is implausibly old gives way to `now`. */
export function resolveReportedTime(reportedAt: Date | undefined, now: Date): Date {
  if (!reportedAt) return now;
  const ageMs = now.getTime() - reportedAt.getTime();
  return ageMs >= 0 && ageMs <= MAXIMUM_REPORT_AGE_MS ? reportedAt : now;
}

/**
 * Triggers merge when they were made together, or when they arrive together from the outbox and
 * precede any response. Neither interval spans two clocks, so a wrong one cannot hide a later trigger.
 */
export function isWithinMergeWindow(
  {
    openedAt,
    lastTriggeredAt,
    acknowledgedAt,
  }: Pick<SosAlertRow, 'openedAt' | 'lastTriggeredAt' | 'acknowledgedAt'>,
  triggeredAt: Date,
  now: Date,
): boolean {
  if (Math.abs(triggeredAt.getTime() - lastTriggeredAt.getTime()) < SOS_MERGE_WINDOW_MS)
    return true;
  const followsResponse = acknowledgedAt !== null && triggeredAt >= acknowledgedAt;
  return !followsResponse && now.getTime() - openedAt.getTime() < SOS_MERGE_WINDOW_MS;
}

/** Empty when `report` lacks a coordinate or is older than `lastLocationAt`. */
export function buildPositionChanges(
  lastLocationAt: Date | null,
  { lat, lng, accuracyM, locatedAt }: PositionReport,
  now: Date,
): Partial<SosAlertRow> {
  const reportedAt = resolveReportedTime(locatedAt, now);
  if (lat === undefined || lng === undefined || (lastLocationAt && reportedAt < lastLocationAt))
    return {};
  return { lat, lng, accuracyM: accuracyM ?? null, lastLocationAt: reportedAt };
}
