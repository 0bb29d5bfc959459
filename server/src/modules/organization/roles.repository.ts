import type { Page, PageQuery, Role, RoleSummary } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';

const parseRole = (row: Tables['roles']): Role => ({
  ...row,
  permissions: JSON.parse(row.permissions),
});

export function insertRoles(
  { database, organizationId }: OrganizationScope,
  roles: readonly Role[],
  createdAt: Date,
): Promise<void> {
  return insertRows(
    database,
    'roles',
    roles.map(role => ({
      ...role,
      organizationId,
      createdAt,
      permissions: JSON.stringify(role.permissions),
    })),
  );
}

function selectRoles({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('roles').selectAll().where('organizationId', '=', organizationId);
}

export async function listRoles(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<RoleSummary>> {
  const page = await paginate(selectRoles(scope), pageQuery, 'asc', {
    createdAt: 'instant',
    id: 'id',
  });
  const countRows = await scope.database
    .selectFrom('members')
    .select(({ fn }) => ['roleId', fn.countAll<number>().as('memberCount')])
    .where('organizationId', '=', scope.organizationId)

    .groupBy('roleId')
    .execute();
  const memberCounts = new Map(countRows.map(row => [row.roleId, row.memberCount]));
  return {
    ...page,
    items: page.items.map(row => ({
      ...parseRole(row),
      memberCount: memberCounts.get(row.id) ?? 0,
    })),
  };
}

export async function listAllRoles(scope: OrganizationScope): Promise<Role[]> {
  return (await selectRoles(scope).execute()).map(parseRole);
}

export async function findRole(scope: OrganizationScope, id: string): Promise<Role | undefined> {
  const row = await selectRoles(scope).where('id', '=', id).executeTakeFirst();
  return row && parseRole(row);
}

export async function lockRole(scope: OrganizationScope, id: string): Promise<Role | undefined> {
  const row = await selectRoles(scope).where('id', '=', id).forUpdate().executeTakeFirst();
  return row && parseRole(row);
}

export async function updateRoleRow(
  { database, organizationId }: OrganizationScope,
  { id, name, permissions }: Role,
): Promise<void> {
  await database
    .updateTable('roles')
    .set({ name, permissions: JSON.stringify(permissions) })
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function deleteRoleRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('roles')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
