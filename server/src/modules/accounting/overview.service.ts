import {
  addMilliseconds,
  DAY_MS,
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
import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { getLocalDate } from '../../utils/calendar';
import { recordAuditEvent } from '../audit/audit.service';
import { notifyMembers } from '../notifications/notifications.service';
import { findUnit } from '../organization/units.repository';
import type { RequestBody } from '../serverModule';
import {
  countArrearsUnits,
  listOwnDebts,
  listUnitIdsToRemind,
  markUnitsReminded,
  sumArrearsByAge,
} from './arrears.repository';
import { listUnitLinks } from './ledger.repository';
import { countPendingReports } from './paymentReports.repository';
import { publishAccountingChange } from './posting.service';
import { listMonthTotals, lockLedger } from './summaries.repository';

const CHART_MONTH_COUNT = 6;

export async function getLedgerSummary(
  context: MemberContext,
  lastMonth = getMonthOfDate(getLocalDate(context.clock.now(), context.timeZone)),
): Promise<LedgerSummary> {
  const [monthRows, arrears, pendingReportCount] = await Promise.all([
    listMonthTotals(context),
    sumArrearsByAge(context),
    countPendingReports(context),
  ]);
  const chargedCents = sumIntegers(monthRows.map(row => parseCents(row.charged)));
  const collectedCents = sumIntegers(monthRows.map(row => parseCents(row.collected)));
  const owedCents = sumIntegers(arrears.map(group => group.owedCents));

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

/** A unit counts as reminded only if one of its members received the notification. */
export function sendPaymentReminders(
  context: MemberContext,
  filter: RequestBody<'sendPaymentReminders'>,
): Promise<{ unitCount: number }> {
  return runInTransaction(context, async context => {
    const { unitId } = filter;
    if (unitId) requireFound(await findUnit(context, unitId), `unitId (${unitId})`);
    await lockLedger(context);
    const now = context.clock.now();
    const links = await listUnitLinks(
      context,
      await listUnitIdsToRemind(context, filter, addMilliseconds(now, -DAY_MS)),
    );
    const recipients = await notifyMembers(
      context,
      { permission: 'accounting:read', memberIds: links.map(link => link.memberId) },
      { type: 'accounting.payment_reminder', recordId: unitId },
    );
    const recipientIds = new Set(recipients.map(recipient => recipient.memberId));
    const unitIds = new Set(
      links.filter(link => recipientIds.has(link.memberId)).map(link => link.unitId),
    );

    if (unitIds.size > 0) {
      await markUnitsReminded(context, [...unitIds], now);
      await recordAuditEvent(context, {
        action: 'accounting.reminders_sent',
        params: { count: unitIds.size },
      });
      publishAccountingChange(context);
    }
    return { unitCount: unitIds.size };
  });
}
