import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { deleteIndexedRows, updateIndexedRows } from '../../database/search/indexRecords';
import type { Tables } from '../../database/tables';

export type DeliveryRow = Tables['deliveries'];

export async function insertDelivery(
  { database, organizationId }: OrganizationScope,
  delivery: Omit<Insertable<DeliveryRow>, 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('deliveries')
    .values({ ...delivery, organizationId })
    .execute();
}

export function lockDeliveries(
  { database, organizationId }: OrganizationScope,
  ids: readonly string[],
): Promise<DeliveryRow[]> {
  return database
    .selectFrom('deliveries')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .forUpdate()
    .execute();
}

export function updateDeliveries(
  scope: OrganizationScope,
  ids: readonly string[],
  changes: Updateable<DeliveryRow>,
): Promise<void> {
  return updateIndexedRows(scope, 'deliveries', ids, changes);
}

export function deleteDeliveryRow(scope: OrganizationScope, id: string): Promise<void> {
  return deleteIndexedRows(scope, 'deliveries', 'id', id);
}
