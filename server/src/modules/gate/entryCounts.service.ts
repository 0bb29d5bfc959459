import { addMilliseconds, HOUR_MS } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { addDays, getLocalDate } from '../../utils/calendar';
import { countEntries, listStoredCounts, storeEntryCount } from './entryCounts.repository';

const CHART_DAY_COUNT = 7;

/** A day's count is stored this long after its end, when only an offline upload can change it. */
const STORAGE_DELAY_MS = HOUR_MS;

/** The number of allowed entries on each of the last days, oldest first. */
export async function listDailyEntries(
  context: MemberContext,
): Promise<{ date: string; count: number }[]> {
  const { clock, timeZone } = context;
  const today = getLocalDate(clock.now(), timeZone);
  const firstOpenDate = getLocalDate(addMilliseconds(clock.now(), -STORAGE_DELAY_MS), timeZone);
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - CHART_DAY_COUNT),
  );
  const storedCounts = await listStoredCounts(context, dates);

  const days = [];
  for (const date of dates) {
    const count =
      date >= firstOpenDate
        ? await countEntries(context, date)
        : (storedCounts.find(row => row.date === date)?.entryCount ??
          (await runInTransaction(context, context => storeEntryCount(context, date))));
    days.push({ date, count });
  }
  return days;
}
