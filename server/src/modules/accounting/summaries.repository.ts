import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';
import { splitIntoChunks } from '../../utils/collections';

const UPSERT_CHUNK_SIZE = 1000;

export type UnitBalance = Omit<Tables['unitBalances'], 'organizationId' | 'remindedAt'>;
type MonthTotals = Omit<Tables['ledgerMonths'], 'organizationId'>;

/**
 * Locks the organization's ledger until the transaction ends, reserves `entryCount` entry numbers
 * and resolves to the first of them.
 */
export async function lockLedger(
  { database, organizationId }: OrganizationScope,
  entryCount = 0,
): Promise<number> {
  await database
    .insertInto('ledgers')
    .values({ organizationId, lastEntryNumber: entryCount })
    .onDuplicateKeyUpdate({ lastEntryNumber: sql`last_entry_number + ${entryCount}` })
    .execute();
  const { lastEntryNumber } = await database
    .selectFrom('ledgers')
    .select('lastEntryNumber')
    .where('organizationId', '=', organizationId)
    .executeTakeFirstOrThrow();
  return lastEntryNumber - entryCount + 1;
}

export function listBalancesOfUnits(
  { database, organizationId }: OrganizationScope,
  unitIds: readonly string[],
): Promise<UnitBalance[]> {
  return database
    .selectFrom('unitBalances')
    .select(['unitId', 'balance', 'lastEntryNumber', 'oldestUnpaidDate'])
    .where('organizationId', '=', organizationId)
    .where('unitId', 'in', unitIds)
    .execute();
}

export async function upsertUnitBalances(
  { database, organizationId }: OrganizationScope,
  balances: readonly UnitBalance[],
): Promise<void> {
  for (const chunk of splitIntoChunks(balances, UPSERT_CHUNK_SIZE)) {
    await database
      .insertInto('unitBalances')
      .values(chunk.map(balance => ({ ...balance, organizationId })))
      .onDuplicateKeyUpdate({
        balance: sql`values(balance)`,
        lastEntryNumber: sql`values(last_entry_number)`,
        oldestUnpaidDate: sql`values(oldest_unpaid_date)`,
      })
      .execute();
  }
}

export function listMonthTotals(
  { database, organizationId }: OrganizationScope,
  month?: string,
): Promise<MonthTotals[]> {
  const query = database
    .selectFrom('ledgerMonths')
    .select(['month', 'charged', 'collected'])
    .where('organizationId', '=', organizationId);
  return (month ? query.where('month', '=', month) : query).execute();
}

export async function upsertMonthTotals(
  { database, organizationId }: OrganizationScope,
  { month, ...totals }: MonthTotals,
): Promise<void> {
  await database
    .insertInto('ledgerMonths')
    .values({ ...totals, month, organizationId })
    .onDuplicateKeyUpdate(totals)
    .execute();
}
