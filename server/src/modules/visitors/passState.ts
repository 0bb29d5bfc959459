import {
  addMilliseconds,
  buildRouteUrl,
  DAY_MS,
  routes,
  type PassRecord,
  type PassStatus,
} from '@gatefold/contract';
import type { ServerContext } from '../../context';
import { parseSchedule } from '../access/validity';

const ON_SITE_LIMIT_MS = 30 * DAY_MS;

/** A visitor who entered before this instant, with no exit logged, no longer counts as on site. */
export function getOnSiteCutoff(now: Date): Date {
  return addMilliseconds(now, -ON_SITE_LIMIT_MS);
}

export function derivePassStatus(
  { status, validTo }: Pick<PassRecord, 'status' | 'validTo'>,
  now: Date,
): PassStatus {
  return status === 'active' && validTo < now ? 'expired' : status;
}

export function buildPass(
  { clock, publicUrl }: ServerContext,
  row: Omit<PassRecord, 'schedule' | 'url'> & { schedule: string | null; linkToken: string },
): PassRecord {
  const now = clock.now();
  return {
    ...row,
    status: derivePassStatus(row, now),
    schedule: parseSchedule(row.schedule),
    isOnSite: row.isOnSite && row.lastEntryAt !== null && row.lastEntryAt >= getOnSiteCutoff(now),
    url: publicUrl + buildRouteUrl(routes.getPassPage, { token: row.linkToken }),
  };
}
