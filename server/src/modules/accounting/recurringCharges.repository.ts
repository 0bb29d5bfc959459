import type { Page, PageQuery, RecurringChargeRecord } from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';
import { groupBy } from '../../utils/collections';

type RecurringChargeRow = Tables['recurringCharges'];

function selectRecurringCharges({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('recurringCharges')
    .selectAll()
    .where('organizationId', '=', organizationId);
}

async function includeUnitIds(
  { database, organizationId }: OrganizationScope,
  rows: readonly RecurringChargeRow[],
): Promise<RecurringChargeRecord[]> {
  if (rows.length === 0) return [];
  const links = await database
    .selectFrom('recurringChargeUnits')
    .select(['recurringChargeId', 'unitId'])
    .where('organizationId', '=', organizationId)
    .where(
      'recurringChargeId',
      'in',
      rows.map(row => row.id),
    )
    .execute();
  const linksByCharge = groupBy(links, link => link.recurringChargeId);
  return rows.map(row => ({
    ...row,
    unitIds: linksByCharge.get(row.id)?.map(link => link.unitId) ?? null,
  }));
}

export async function listRecurringCharges(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<RecurringChargeRecord>> {
  const page = await paginate(selectRecurringCharges(scope), pageQuery, 'asc', {
    createdAt: 'instant',
    id: 'id',
  });
  return { ...page, items: await includeUnitIds(scope, page.items) };
}

export async function findRecurringCharge(
  scope: OrganizationScope,
  id: string,
  { forUpdate = false } = {},
): Promise<RecurringChargeRecord | undefined> {
  const query = selectRecurringCharges(scope).where('id', '=', id);
  const [charge] = await includeUnitIds(
    scope,
    await (forUpdate ? query.forUpdate() : query).execute(),
  );
  return charge;
}

/** The unpaused charges of every organization whose `nextDate` is not later than `latestDate`. */
export function listScheduledCharges(
  database: Database,
  latestDate: string,
): Promise<{ id: string; organizationId: string; nextDate: string; timeZone: string }[]> {
  return database
    .selectFrom('recurringCharges')
    .innerJoin('organizations', 'organizations.id', 'recurringCharges.organizationId')
    .select(['recurringCharges.id', 'organizationId', 'nextDate', 'timeZone'])
    .where('status', 'in', ['active', 'blocked'])
    .where('nextDate', '<=', latestDate)
    .execute();
}

export async function updateRecurringChargeRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<RecurringChargeRow>,
): Promise<void> {
  await database
    .updateTable('recurringCharges')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function replaceRecurringChargeUnits(
  { database, organizationId }: OrganizationScope,
  recurringChargeId: string,
  unitIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('recurringChargeUnits')
    .where('organizationId', '=', organizationId)
    .where('recurringChargeId', '=', recurringChargeId)
    .execute();
  await insertRows(
    database,
    'recurringChargeUnits',
    unitIds.map(unitId => ({ organizationId, recurringChargeId, unitId })),
  );
}

export async function deleteRecurringChargeRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('recurringCharges')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
