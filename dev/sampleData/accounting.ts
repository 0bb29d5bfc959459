import {
  DAY_MS,
  getDueDate,
  getMonthOfDate,
  HOUR_MS,
  NOTIFICATION_TYPES,
  shiftMonth,
  type PaymentReport,
} from '@gatefold/contract';
import { getZonedInstant } from '@gatefold/server/utils/calendar';
import type { MemberCaller } from '../factories';
import { uploadTestPhoto } from '../photos';
import type { SampleContext } from './sampleContext';

const HISTORY_MONTH_COUNT = 5;
/** Below the idle timeout of a session. */
const REWIND_LIMIT_MS = 75 * DAY_MS;
const DUES = { description: 'Maintenance dues', method: 'fixed', amount: '1850.00' } as const;
const ASSESSMENT = {
  description: 'Roof waterproofing',
  method: 'share',
  amount: '8400.00',
} as const;

/** How many of the latest dues each unit has not paid. Units that are absent have paid all. */
const UNPAID_MONTH_COUNTS: Record<string, number> = {
  'A-3': 1,
  'A-1': 1,
  'B-1': 2,
  'B-12': 3,
  'C-7': 5,
};

/** Moves the clock to the morning of `date`, and returns `date` or today, whichever is earlier. */
function rewindToDate({ rewindClock, getDate, timeZone }: SampleContext, date: string): string {
  const ageMs = Date.now() - getZonedInstant(date, '10:30', timeZone).getTime();
  rewindClock(Math.min(REWIND_LIMIT_MS, Math.max(0, ageMs)));
  return date < getDate(0) ? date : getDate(0);
}

async function seedLedger(context: SampleContext): Promise<void> {
  const { accountant } = context.members;
  const currentMonth = getMonthOfDate(context.getDate(0));
  const rewindToDay = (ageMonths: number, dayOfMonth: number): string =>
    rewindToDate(context, getDueDate(shiftMonth(currentMonth, -ageMonths), dayOfMonth));
  let referenceNumber = 480_215;
  const postPayment = (unitId: string, amount: string, date: string): Promise<unknown> =>
    accountant.call('createLedgerEntry', {
      body: {
        unitId,
        amount,
        date,
        kind: 'payment',
        description: 'Bank transfer',
        reference: `SPEI ${(referenceNumber += 137)}`,
      },
    });

  const { items: units } = await accountant.call('listUnitBalances');
  for (let ageMonths = HISTORY_MONTH_COUNT; ageMonths >= 0; ageMonths--) {
    const date = rewindToDay(ageMonths, 1);
    await (ageMonths > 0
      ? accountant.call('createChargeBatch', { body: { ...DUES, date } })
      : accountant.call('createRecurringCharge', { body: { ...DUES, dayOfMonth: 1 } }));
    for (const [index, { unitId, unitLabel }] of units.entries()) {
      if (ageMonths >= (UNPAID_MONTH_COUNTS[unitLabel] ?? 0))
        await postPayment(unitId, DUES.amount, rewindToDay(ageMonths, 2 + index));
    }
  }

  const assessment = { ...ASSESSMENT, unitIds: Object.values(context.unitIds) };
  await accountant.call('createChargeBatch', { body: { ...assessment, date: rewindToDay(1, 15) } });
  const { items } = await accountant.call('previewChargeBatch', { body: assessment });
  for (const { unitId, unitLabel, amount } of items) {
    if ((UNPAID_MONTH_COUNTS[unitLabel] ?? 0) <= 1)
      await postPayment(unitId, amount, rewindToDay(1, 22));
  }

  const mistake = await accountant.call('createLedgerEntry', {
    body: {
      unitId: context.unitIds['A-3'],
      kind: 'charge',
      amount: '350.00',
      description: 'Gate remote',
      date: rewindToDay(1, 26),
    },
  });
  await accountant.call('reverseLedgerEntry', {
    params: { id: mistake.id },
    body: { reason: 'Charged by mistake' },
  });
  await postPayment(context.unitIds['B-3'], DUES.amount, rewindToDay(0, 12));
  await accountant.call('createRecurringCharge', {
    body: {
      ...assessment,
      description: 'Reserve fund',
      amount: '3000.00',
      dayOfMonth: 15,
      firstMonth: shiftMonth(currentMonth, 1),
    },
  });
}

async function seedPaymentReports({
  members,
  neighbors,
  unitIds,
  getDate,
  rewindClock,
}: SampleContext): Promise<void> {
  async function reportPayment(
    reporter: MemberCaller,
    unitId: string,
    ageHours: number,
  ): Promise<PaymentReport> {
    rewindClock(ageHours * HOUR_MS);
    return reporter.call('createPaymentReport', {
      body: {
        unitId,
        amount: DUES.amount,
        date: getDate(-Math.ceil(ageHours / 24)),
        reference: `SPEI ${731_900 + ageHours}`,
        photoIds: [await uploadTestPhoto(reporter, 'receipt')],
      },
    });
  }

  const { id } = await reportPayment(members.owner, unitIds['A-3'], 60);
  await members.accountant.call('reviewPaymentReport', {
    params: { id },
    body: { status: 'rejected', reason: "This is last month's receipt." },
  });
  for (const [index, neighbor] of neighbors.slice(0, 2).entries())
    await reportPayment(neighbor, neighbor.unitId, 20 - 17 * index);
}

export async function seedAccounting(context: SampleContext): Promise<void> {
  await seedLedger(context);
  // Months of unread notifications about the history would fill every inbox.
  await context.server.runDueJobs();
  const types = NOTIFICATION_TYPES.filter(type => type.startsWith('accounting.'));
  await context.server.database.deleteFrom('notifications').where('type', 'in', types).execute();
  await seedPaymentReports(context);
}
