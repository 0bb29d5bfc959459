import type { ChargeBatchRecord, Page, PageQuery } from '@gatefold/contract';
import type { OrganizationContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import type { Tables } from '../../database/tables';

export type ChargeUnit = Pick<Tables['units'], 'id' | 'label' | 'ownershipShare' | 'archivedAt'>;

/** The units of `unitIds`, or all of them, in label order. */
export function listChargeUnits(
  { database, organizationId }: OrganizationScope,
  unitIds: readonly string[] | null | undefined,
): Promise<ChargeUnit[]> {
  const query = database
    .selectFrom('units')
    .select(['id', 'label', 'ownershipShare', 'archivedAt'])
    .where('organizationId', '=', organizationId)
    .orderBy('sortKey')
    .orderBy('id');
  return (unitIds ? query.where('id', 'in', unitIds) : query).execute();
}

function selectBatches({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('chargeBatches')
    .selectAll()
    .where('organizationId', '=', organizationId);
}

export function findBatch(
  scope: OrganizationScope,
  id: string,
): Promise<ChargeBatchRecord | undefined> {
  return selectBatches(scope).where('id', '=', id).executeTakeFirst();
}

export function listBatches(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<ChargeBatchRecord>> {
  return paginate(selectBatches(scope), pageQuery, 'desc', { date: 'date', id: 'id' });
}

/** Sets `column` to the current time. Resolves to false when it was already set. */
export async function setBatchTimestamp(
  { database, organizationId, clock }: OrganizationContext,
  id: string,
  column: 'notifiedAt' | 'reversedAt',
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('chargeBatches')
    .set(column, clock.now())
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .where(column, 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
