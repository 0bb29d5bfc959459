import {
  getMonthOfDate,
  parseCents,
  serializeCents,
  sumIntegers,
  type LedgerEntryKind,
} from '@gatefold/contract';
import type { OrganizationContext, OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import { publishChange } from '../../realtime/publish';
import { groupBy } from '../../utils/collections';
import { listUnitCharges, type EffectiveCharge } from './ledger.repository';
import {
  listBalancesOfUnits,
  listMonthTotals,
  lockLedger,
  upsertMonthTotals,
  upsertUnitBalances,
  type UnitBalance,
} from './summaries.repository';

/** Scheduled work has no member. */
export type PostingContext = OrganizationContext & { member?: { id: string } };

/** One or more entries of one kind and date, each for a different unit. All are reversals, or none. */
type Posting = {
  kind: LedgerEntryKind;
  date: string;
  description: string;
  reference?: string | null;
  chargeBatchId?: string;
  lines: readonly { id: string; unitId: string; amount: string; reversalOfId?: string }[];
};

const isReversal = ({ lines }: Posting): boolean => lines[0]?.reversalOfId !== undefined;

/** True for charges and their reversals, false for payments and theirs. */
const affectsCharges = (posting: Posting): boolean =>
  (posting.kind === 'charge') !== isReversal(posting);

/** Payments settle the oldest charges first, so a debt consists of the latest `charges`. */
function findOldestUnpaidDate(balance: string, charges: readonly EffectiveCharge[]): string | null {
  let remainingCents = -parseCents(balance);
  for (const { amount, date } of charges) {
    remainingCents -= parseCents(amount);
    if (remainingCents <= 0n) return date;
  }
  return null;
}

async function updateUnitBalances(
  scope: OrganizationScope,
  posting: Posting,
  firstEntryNumber: number,
): Promise<void> {
  const { kind, date, lines } = posting;
  const storedRows = await listBalancesOfUnits(
    scope,
    lines.map(line => line.unitId),
  );
  const storedRowsByUnit = new Map(storedRows.map(row => [row.unitId, row]));
  const outdatedRows: UnitBalance[] = [];

  const rows = lines.map(({ unitId, amount }, index) => {
    const { balance = '0.00', oldestUnpaidDate = null } = storedRowsByUnit.get(unitId) ?? {};
    const cents = parseCents(balance) + (kind === 'charge' ? -1n : 1n) * parseCents(amount);
    const row = {
      unitId,
      balance: serializeCents(cents),
      lastEntryNumber: firstEntryNumber + index,
      oldestUnpaidDate: cents < 0n ? oldestUnpaidDate : null,
    };
    const followsOldestUnpaid = affectsCharges(posting) && date > (oldestUnpaidDate ?? date);
    if (cents < 0n && !followsOldestUnpaid) outdatedRows.push(row);
    return row;
  });

  // Adding or reversing a charge after the oldest unpaid one leaves that one unchanged. Otherwise
  // the new oldest is on or after `date`. Monthly dues therefore never read earlier entries.
  const charges = await listUnitCharges(
    scope,
    outdatedRows.map(row => row.unitId),
    affectsCharges(posting) ? date : undefined,
  );
  const chargesByUnit = groupBy(charges, charge => charge.unitId);
  for (const row of outdatedRows)
    row.oldestUnpaidDate = findOldestUnpaidDate(row.balance, chargesByUnit.get(row.unitId) ?? []);
  await upsertUnitBalances(scope, rows);
}

async function updateMonthTotals(scope: OrganizationScope, posting: Posting): Promise<void> {
  const month = getMonthOfDate(posting.date);
  const [totals = { month, charged: '0.00', collected: '0.00' }] = await listMonthTotals(
    scope,
    month,
  );
  const column = affectsCharges(posting) ? 'charged' : 'collected';
  const cents = sumIntegers(posting.lines.map(line => parseCents(line.amount)));
  await upsertMonthTotals(scope, {
    ...totals,
    [column]: serializeCents(parseCents(totals[column]) + (isReversal(posting) ? -cents : cents)),
  });
}

/** The only writer of ledger entries, which keeps the summary rows equal to them. Call it in a transaction. */
export async function postEntries(context: PostingContext, posting: Posting): Promise<void> {
  const { kind, date, description, reference = null, chargeBatchId = null, lines } = posting;
  const firstEntryNumber = await lockLedger(context, lines.length);
  const createdAt = context.clock.now();
  await insertRows(
    context.database,
    'ledgerEntries',
    lines.map(({ id, unitId, amount, reversalOfId = null }, index) => ({
      id,
      organizationId: context.organizationId,
      entryNumber: firstEntryNumber + index,
      unitId,
      kind,
      amount,
      description,
      date,
      reference,
      reversalOfId,
      chargeBatchId,
      authorMemberId: context.member?.id ?? null,
      createdAt,
    })),
  );
  await updateUnitBalances(context, posting, firstEntryNumber);
  await updateMonthTotals(context, posting);
}

/** Refreshes the open screens of the administration and of `memberIds`. */
export function publishAccountingChange(
  context: OrganizationContext,
  memberIds: readonly string[] = [],
): void {
  publishChange(context, { memberIds, permissions: ['accounting:write'] }, 'accounting');
}
