import { ARREARS_AGES, type ArrearsAge, type ArrearsFilter } from '@gatefold/contract';
import { sql, type NotNull, type RawBuilder, type SqlBool } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { buildIndexedSearch } from '../../database/search/candidateIds';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { addDays, getLocalDate } from '../../utils/calendar';
import type { RequestBody, RequestQuery, ResponseBody } from '../serverModule';
import { buildCentsSum } from './ledger.repository';

const AGE_RANGES: Record<ArrearsFilter, { minimumDays?: number; maximumDays?: number }> = {
  any: {},
  up_to_30: { maximumDays: 30 },
  up_to_60: { minimumDays: 31, maximumDays: 60 },
  up_to_90: { minimumDays: 61, maximumDays: 90 },
  over_90: { minimumDays: 91 },
};

function buildAgeCondition(
  { clock, timeZone }: MemberContext,
  arrears: ArrearsFilter,
): RawBuilder<SqlBool> {
  const today = getLocalDate(clock.now(), timeZone);
  // With a minimum of 0, a charge that is dated in the future is not in arrears.
  const { minimumDays = 0, maximumDays } = AGE_RANGES[arrears];
  const conditions = [sql`oldest_unpaid_date <= ${addDays(today, -minimumDays)}`];
  if (maximumDays) conditions.push(sql`oldest_unpaid_date >= ${addDays(today, -maximumDays)}`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

function selectArrears(context: MemberContext, arrears: ArrearsFilter = 'any') {
  return context.database
    .selectFrom('unitBalances')
    .where('unitBalances.organizationId', '=', context.organizationId)
    .where(buildAgeCondition(context, arrears));
}

const unitCountColumn = sql<number>`count(*)`.as('unitCount');

export async function countArrearsUnits(context: MemberContext): Promise<number> {
  const { unitCount } = await selectArrears(context)
    .select(unitCountColumn)
    .executeTakeFirstOrThrow();
  return unitCount;
}

export function sumArrearsByAge(
  context: MemberContext,
): Promise<{ age: ArrearsAge; unitCount: number; owedCents: bigint }[]> {
  return Promise.all(
    ARREARS_AGES.map(async age => {
      const { unitCount, cents } = await selectArrears(context, age)
        .select([unitCountColumn, buildCentsSum(sql`-balance`).as('cents')])
        .executeTakeFirstOrThrow();
      return { age, unitCount, owedCents: BigInt(cents ?? 0) };
    }),
  );
}

/** The unsigned sum of the negative balances, including those that are not yet in arrears. */
export async function sumOwedCents({ database, organizationId }: MemberContext): Promise<bigint> {
  const { cents } = await database
    .selectFrom('unitBalances')
    .select(buildCentsSum(sql`-balance`).as('cents'))
    .where('organizationId', '=', organizationId)
    .where('oldestUnpaidDate', 'is not', null)
    .executeTakeFirstOrThrow();
  return BigInt(cents ?? 0);
}

/** The caller's units that have a negative balance. */
export function listOwnDebts({
  database,
  organizationId,
  member,
}: MemberContext): Promise<{ unitId: string; unitLabel: string; balance: string }[]> {
  return database
    .selectFrom('memberUnits')
    .innerJoin('unitBalances', 'unitBalances.unitId', 'memberUnits.unitId')
    .innerJoin('units', 'units.id', 'memberUnits.unitId')
    .select(['memberUnits.unitId', 'units.label as unitLabel', 'balance'])
    .where('memberUnits.organizationId', '=', organizationId)
    .where('memberUnits.memberId', '=', member.id)
    .where('unitBalances.organizationId', '=', organizationId)
    .where('oldestUnpaidDate', 'is not', null)
    .orderBy('units.sortKey')
    .execute();
}

export async function listUnitBalances(
  context: MemberContext,
  { arrears, search, ...pageQuery }: RequestQuery<'listUnitBalances'>,
): Promise<ResponseBody<'listUnitBalances'>> {
  const columns = ['units.label as unitLabel', 'oldestUnpaidDate', 'remindedAt'] as const;
  const searchCondition = search
    ? await buildIndexedSearch(context, SEARCH_SOURCES.units, search)
    : sql<SqlBool>`true`;

  if (arrears) {
    // The outer join keeps `unitBalances` first in the join order, for its index's sort order.
    const arrearsQuery = selectArrears(context, arrears)
      .leftJoin('units', 'units.id', 'unitBalances.unitId')
      .select([...columns, 'unitId', 'balance'])
      .where(searchCondition)
      .$narrowType<{ unitLabel: NotNull }>();
    return paginate(arrearsQuery, pageQuery, 'asc', { oldestUnpaidDate: 'date', unitId: 'id' });
  }

  const unitQuery = context.database
    .selectFrom('units')
    .leftJoin('unitBalances', join =>
      join
        .onRef('unitBalances.organizationId', '=', 'units.organizationId')
        .onRef('unitBalances.unitId', '=', 'units.id'),
    )
    .select([...columns, 'units.id', 'units.sortKey', 'balance'])
    .where('units.organizationId', '=', context.organizationId)
    .where(expression => expression('archivedAt', 'is', null).or('balance', '!=', '0.00'))
    .where(searchCondition);
  return paginate(unitQuery, pageQuery, 'asc', { 'units.sortKey': 'text', 'units.id': 'id' }).then(
    page => ({
      ...page,
      items: page.items.map(unit => ({
        ...unit,
        unitId: unit.id,
        balance: unit.balance ?? '0.00',
      })),
    }),
  );
}

/** The units in arrears whose last reminder, if any, is not later than `remindedUntil`. */
export async function listUnitIdsToRemind(
  context: MemberContext,
  { arrears, unitId }: RequestBody<'sendPaymentReminders'>,
  remindedUntil: Date,
): Promise<string[]> {
  const query = selectArrears(context, arrears)
    .select('unitId')
    .where(expression =>
      expression('remindedAt', 'is', null).or('remindedAt', '<=', remindedUntil),
    );
  const rows = await (unitId ? query.where('unitId', '=', unitId) : query).execute();
  return rows.map(row => row.unitId);
}

export async function markUnitsReminded(
  { database, organizationId }: OrganizationScope,
  unitIds: readonly string[],
  remindedAt: Date,
): Promise<void> {
  await database
    .updateTable('unitBalances')
    .set({ remindedAt })
    .where('organizationId', '=', organizationId)
    .where('unitId', 'in', unitIds)
    .execute();
}
