import type { AccessPoint, Page, PageQuery } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';

function selectAccessPoints({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('accessPoints')
    .select(['id', 'name'])
    .where('organizationId', '=', organizationId);
}

export function listAccessPoints(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<AccessPoint>> {
  return paginate(selectAccessPoints(scope), pageQuery, 'asc', { name: 'text', id: 'id' });
}

export function findAccessPoint(
  scope: OrganizationScope,
  id: string,
): Promise<AccessPoint | undefined> {
  return selectAccessPoints(scope).where('id', '=', id).executeTakeFirst();
}

export function insertAccessPoint(
  { database, organizationId }: OrganizationScope,
  accessPoint: AccessPoint,
): Promise<void> {
  return insertRows(database, 'accessPoints', [{ ...accessPoint, organizationId }]);
}

export async function updateAccessPointName(
  { database, organizationId }: OrganizationScope,
  { id, name }: AccessPoint,
): Promise<void> {
  await database
    .updateTable('accessPoints')
    .set({ name })
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function deleteAccessPointRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('accessPoints')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
