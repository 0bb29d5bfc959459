import { addMilliseconds, DAY_MS } from '@gatefold/contract';
import { sql } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';
import { getDayBounds, getLocalDate } from '../../utils/calendar';

type EntryCount = Omit<Tables['dailyEntryCounts'], 'organizationId'>;

/** The number of allowed entries on `date`, from the index alone. */
export async function countEntries(
  { database, organizationId, timeZone }: MemberContext,
  date: string,
): Promise<number> {
  const { start, end } = getDayBounds(date, timeZone);
  const { entryCount } = await database
    .selectFrom('accessEvents')
    .select(sql<number>`count(*)`.as('entryCount'))
    .where(({ and }) => and({ organizationId, result: 'allowed', direction: 'in' }))
    .where('at', '>=', start)
    .where('at', '<', end)
    .executeTakeFirstOrThrow();
  return entryCount;
}

export function listStoredCounts(
  { database, organizationId, timeZone }: MemberContext,
  dates: readonly string[],
): Promise<EntryCount[]> {
  return database
    .selectFrom('dailyEntryCounts')
    .selectAll()
    .where(({ and }) => and({ organizationId, timeZone }))
    .where('date', 'in', dates)
    .execute();
}

async function upsertCounts(
  { database, organizationId }: OrganizationScope,
  dates: readonly string[],
  values: Omit<EntryCount, 'date'>,
): Promise<void> {
  await database
    .insertInto('dailyEntryCounts')
    .values(dates.map(date => ({ organizationId, date, ...values })))
    .onDuplicateKeyUpdate(values)
    .execute();
}

const CLEARED_VALUES = { timeZone: null, entryCount: null };

/** Requires a transaction. The first write waits for the uploads that have cleared the count. */
export async function storeEntryCount(context: MemberContext, date: string): Promise<number> {
  await upsertCounts(context, [date], CLEARED_VALUES);
  const entryCount = await countEntries(context, date);
  await upsertCounts(context, [date], { timeZone: context.timeZone, entryCount });
  return entryCount;
}

/** Clears the count of each date that `at` can have in some time zone. */
export function clearEntryCounts(scope: OrganizationScope, at: Date): Promise<void> {
  const dates = [-DAY_MS, 0, DAY_MS].map(offsetMs =>
    getLocalDate(addMilliseconds(at, offsetMs), 'UTC'),
  );
  return upsertCounts(scope, dates, CLEARED_VALUES);
}
