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
  return status === 'active' && validTo < now ? 'expired' : status;
}

export function buildPass(
  { clock, publicUrl }: ServerContext,
  row: Omit<PassRecord, 'schedule' | 'url'> & { schedule: string | null; linkToken: string },
): PassRecord {
  const now = clock.now();
  return {
    // A key that is added after the spread would give each pass its own hidden class in V8.
    url: publicUrl + PASS_PATH_PREFIX + row.linkToken,
    ...row,
    status: derivePassStatus(row, now),
    schedule: parseSchedule(row.schedule),
    isOnSite: row.isOnSite && row.lastEntryAt !== null && row.lastEntryAt >= getOnSiteCutoff(now),
  };
}
