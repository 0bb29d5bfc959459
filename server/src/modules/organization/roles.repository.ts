import type { Page, PageQuery, Role } from '@gatefold/contract';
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
): Promise<Page<Role>> {
  const page = await paginate(selectRoles(scope), pageQuery, 'asc', {
    createdAt: 'instant',
    id: 'id',
  });
  return { ...page, items: page.items.map(parseRole) };
}

export async function listAllRoles(scope: OrganizationScope): Promise<Role[]> {
  return (await selectRoles(scope).execute()).map(parseRole);
}

export async function findRole(scope: OrganizationScope, id: string): Promise<Role | undefined> {
  const row = await selectRoles(scope).where('id', '=', id).executeTakeFirst();
  return row && parseRole(row);
}
