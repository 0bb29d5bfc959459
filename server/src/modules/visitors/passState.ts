import {
  addMilliseconds,
  API_BASE_PATH,
  DAY_MS,
  routes,
  type PassRecord,
  type PassStatus,
} from '@gatefold/contract';
import type { ServerContext } from '../../context';
import { parseSchedule } from '../access/validity';

const ON_SITE_LIMIT_MS = 30 * DAY_MS;

/** The path of the visitor's page, up to the URL-safe token that ends it. */
export const PASS_PATH_PREFIX = API_BASE_PATH + routes.getPassPage.path.replace(':token', '');

/** A visitor who entered before this instant, with no exit logged, no longer counts as on site. */
export function getOnSiteCutoff(now: Date): Date {
  return addMilliseconds(now, -ON_SITE_LIMIT_MS);
}

export function derivePassStatus(
  { status, validTo }: Pick<PassRecord, 'status' | 'validTo'>,
  now: Date,
): PassStatus {
  return status === 'active' && validTo.getTime() < now.getTime() ? 'expired' : status;
}

export function buildPass(
  { clock, publicUrl }: ServerContext,
  row: Omit<PassRecord, 'schedule' | 'url'> & { schedule: string | null; linkToken: string },
): PassRecord {
  const now = clock.now();
  // The row is reused, because copying it is a measurable part of a list request.
  return Object.assign(row as Omit<typeof row, 'schedule'>, {
    url: publicUrl + PASS_PATH_PREFIX + row.linkToken,
    status: derivePassStatus(row, now),
    schedule: parseSchedule(row.schedule),
    isOnSite: row.isOnSite && Number(row.lastEntryAt) >= getOnSiteCutoff(now).getTime(),
  });
}
