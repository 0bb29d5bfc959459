import {
  addMilliseconds,
  API_BASE_PATH,
  DAY_MS,
  routes,
  type PassRecord,
  type PassStatus,
} from '@gatefold/contract';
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

/** Converts `row` in place, because copying it is a measurable part of a list request. */
export function buildPass(
  row: Omit<PassRecord, 'schedule' | 'url'> & { schedule: string | null; linkToken: string },
  publicUrl: string,
  now: Date,
): PassRecord {
  const pass = row as Omit<typeof row, 'schedule'> as PassRecord & { linkToken: string };
  pass.url = publicUrl + PASS_PATH_PREFIX + row.linkToken;
  pass.status = derivePassStatus(row, now);
  pass.schedule = parseSchedule(row.schedule);
  pass.isOnSite &&= Number(row.lastEntryAt) >= getOnSiteCutoff(now).getTime();
  return pass;
}
