import {
  hasPermission,
  type LedgerEntryRecord,
  type Page,
  type PageQuery,
} from '@gatefold/contract';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { buildScaledSum } from '../../database/queries';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

type EntryRow = Tables['ledgerEntries'];
export type ExportedEntry = Pick<
  EntryRow,
  'date' | 'kind' | 'description' | 'amount' | 'reversalOfId'
> & { unitLabel: string | null };

/** A unit's entries up to one number. Numbers commit in order, so later postings never change the set. */
type LedgerSnapshot = { unitId: string; lastEntryNumber: number };

const ENTRY_ORDER = { 'entries.date': 'date', 'entries.entryNumber': 'number' } as const;

/** The exact sum in cents, as text because it can exceed 2^53. Null for no rows. */
export function buildCentsSum(amount: RawBuilder<unknown>): RawBuilder<string | null> {
  return buildScaledSum(amount, 100n);
}

function selectLedgerEntries({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('ledgerEntries as entries')
    .where('entries.organizationId', '=', organizationId);
}

function selectEntriesWithReversals(scope: OrganizationScope) {
  return selectLedgerEntries(scope).leftJoin(
    'ledgerEntries as reversals',
    'reversals.reversalOfId',
    'entries.id',
  );
}

/** All entries with `accounting:write`, otherwise those of the caller's units since their start dates. */
function selectReadableEntries(context: MemberContext) {
  const query = selectEntriesWithReversals(context)
    .innerJoin('units', 'units.id', 'entries.unitId')
    .leftJoin('members', 'members.id', 'entries.authorMemberId')
    .selectAll('entries')
    .select([
      'units.label as unitLabel',
      'members.fullName as authorName',
      'reversals.id as reversedById',
    ]);
  if (hasPermission(context.member, 'accounting:write')) return query;
  return query.where(({ exists, selectFrom }) =>
    exists(
      selectFrom('memberUnits')
        .select('memberUnits.unitId')
        .where('memberUnits.organizationId', '=', context.organizationId)
        .where('memberUnits.memberId', '=', context.member.id)
        .whereRef('memberUnits.unitId', '=', 'entries.unitId')
        .whereRef('memberUnits.startDate', '<=', 'entries.date'),
    ),
  );
}

export function findEntry(
  context: MemberContext,
  id: string,
): Promise<LedgerEntryRecord | undefined> {
  return selectReadableEntries(context).where('entries.id', '=', id).executeTakeFirst();
}

export function listUnitEntries(
  context: MemberContext,
  { unitId, lastEntryNumber }: LedgerSnapshot,
  pageQuery: PageQuery,
): Promise<Page<LedgerEntryRecord>> {
  const query = selectReadableEntries(context)
    .where('entries.unitId', '=', unitId)
    .where('entries.entryNumber', '<=', lastEntryNumber);
  return paginate(query, pageQuery, 'desc', ENTRY_ORDER);
}

function selectBalanceChange(scope: OrganizationScope, snapshot: LedgerSnapshot) {
  return selectLedgerEntries(scope)
    .select(buildCentsSum(sql`(case kind when 'charge' then -amount else amount end)`).as('cents'))
    .where('unitId', '=', snapshot.unitId)
    .where('entryNumber', '<=', snapshot.lastEntryNumber);
}

/** Payments minus charges, in cents, of the entries that follow the given one in ledger order. */
export async function sumEntriesAfter(
  scope: OrganizationScope,
  snapshot: LedgerSnapshot,
  { date, entryNumber }: Pick<EntryRow, 'date' | 'entryNumber'>,
): Promise<bigint> {
  const { cents } = await selectBalanceChange(scope, snapshot)
    .where('date', '>=', date)
    .where(expression => expression('date', '>', date).or('entryNumber', '>', entryNumber))
    .executeTakeFirstOrThrow();
  return BigInt(cents ?? 0);
}

/** Payments minus charges, in cents, before `date`. Null when there is no such entry. */
export async function sumEntriesBefore(
  scope: OrganizationScope,
  snapshot: LedgerSnapshot,
  date: string,
): Promise<bigint | null> {
  const { cents } = await selectBalanceChange(scope, snapshot)
    .where('date', '<', date)
    .executeTakeFirstOrThrow();
  return cents === null ? null : BigInt(cents);
}

function selectUnreversedCharges(scope: OrganizationScope) {
  return selectEntriesWithReversals(scope)
    .select(['entries.id', 'entries.unitId', 'entries.date', 'entries.amount'])
    .where('entries.kind', '=', 'charge')
    .where('reversals.id', 'is', null);
}

export type EffectiveCharge = Pick<EntryRow, 'id' | 'unitId' | 'date' | 'amount'>;

/** The charges that are neither reversed nor reversals. Within a unit, the latest date comes first. */
export async function listUnitCharges(
  scope: OrganizationScope,
  unitIds: readonly string[],
  earliestDate: string | undefined,
): Promise<EffectiveCharge[]> {
  if (unitIds.length === 0) return [];
  const query = selectUnreversedCharges(scope)
    .where('entries.unitId', 'in', unitIds)
    .where('entries.reversalOfId', 'is', null)
    .orderBy('entries.unitId', 'desc')
    .orderBy('entries.date', 'desc');
  return (earliestDate ? query.where('entries.date', '>=', earliestDate) : query).execute();
}

export function listBatchCharges(
  scope: OrganizationScope,
  chargeBatchId: string,
): Promise<EffectiveCharge[]> {
  return selectUnreversedCharges(scope)
    .where('entries.chargeBatchId', '=', chargeBatchId)
    .execute();
}

export function listExportedEntries(
  scope: OrganizationScope,
  { unitId, from, to }: RequestQuery<'exportLedger'>,
  pageQuery: PageQuery,
): Promise<Page<ExportedEntry>> {
  // The outer join keeps `entries` first in the join order, so its index supplies the sort order.
  let query = selectLedgerEntries(scope)
    .leftJoin('units', 'units.id', 'entries.unitId')
    .select([
      'date',
      'entryNumber',
      'kind',
      'description',
      'amount',
      'reversalOfId',
      'units.label as unitLabel',
    ]);
  if (unitId) query = query.where('unitId', '=', unitId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return paginate(query, pageQuery, 'asc', ENTRY_ORDER);
}

/** The links of `unitIds`, optionally only those of members who may read an entry of `entryDate`. */
export async function listLedgerReaders(
  { database, organizationId }: OrganizationScope,
  unitIds: readonly string[],
  entryDate?: string,
): Promise<{ memberId: string; unitId: string }[]> {
  if (unitIds.length === 0) return [];
  const query = database
    .selectFrom('memberUnits')
    .select(['memberId', 'unitId'])
    .where('organizationId', '=', organizationId)
    .where('unitId', 'in', unitIds);
  return (entryDate ? query.where('startDate', '<=', entryDate) : query).execute();
}

export async function clearEntryReferences(
  { database, organizationId }: OrganizationScope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await database
    .updateTable('ledgerEntries')
    .set({ reference: null })
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .execute();
}
