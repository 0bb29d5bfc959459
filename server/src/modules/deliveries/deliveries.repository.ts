import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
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

export async function updateDeliveries(
  { database, organizationId }: OrganizationScope,
  ids: readonly string[],
  changes: Updateable<DeliveryRow>,
): Promise<void> {
  if (ids.length === 0) return;
  await database
    .updateTable('deliveries')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .execute();
}

export async function deleteDeliveryRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('deliveries')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
