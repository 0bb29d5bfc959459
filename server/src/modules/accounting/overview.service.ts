import {
  getMonthOfDate,
  hasPermission,
  parseCents,
  serializeCents,
  shiftMonth,
  sumIntegers,
  type HomeSummaryRecord,
  type LedgerSummary,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { getLocalDate } from '../../utils/calendar';
import {
  countArrearsUnits,
  listOwnDebts,
  sumArrearsByAge,
  sumOwedCents,
} from './arrears.repository';
import { countPendingReports } from './paymentReports.repository';
import { listMonthTotals } from './summaries.repository';

const CHART_MONTH_COUNT = 6;

export async function getLedgerSummary(
  context: MemberContext,
  lastMonth = getMonthOfDate(getLocalDate(context.clock.now(), context.timeZone)),
): Promise<LedgerSummary> {
  const [monthRows, owedCents, arrears, pendingReportCount] = await Promise.all([
    listMonthTotals(context),
    sumOwedCents(context),
    sumArrearsByAge(context),
    countPendingReports(context),
  ]);
  const chargedCents = sumIntegers(monthRows.map(row => parseCents(row.charged)));
  const collectedCents = sumIntegers(monthRows.map(row => parseCents(row.collected)));
  return {
    charged: serializeCents(chargedCents),
    collected: serializeCents(collectedCents),
    owed: serializeCents(owedCents),
    credit: serializeCents(collectedCents - chargedCents + owedCents),
    months: Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
      const month = shiftMonth(lastMonth, index + 1 - CHART_MONTH_COUNT);
      return (
        monthRows.find(row => row.month === month) ?? { month, charged: '0.00', collected: '0.00' }
      );
    }),
    arrears: arrears.map(({ age, unitCount, owedCents: cents }) => ({
      age,
      unitCount,
      owed: serializeCents(cents),
    })),
    pendingReportCount,
  };
}

export async function getHomeSummary(
  context: MemberContext,
): Promise<HomeSummaryRecord['accounting']> {
  const debts = await listOwnDebts(context);
  if (!hasPermission(context.member, 'accounting:write')) return { debts };
  const [pendingReportCount, arrearsUnitCount] = await Promise.all([
    countPendingReports(context),
    countArrearsUnits(context),
  ]);
  return { debts, administration: { pendingReportCount, arrearsUnitCount } };
}
