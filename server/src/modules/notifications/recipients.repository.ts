import { isPermissionGranted, type Permission } from '@gatefold/contract';
import type { NotNull } from 'kysely';
import type { OrganizationScope } from '../../context';
import { listAllRoles } from '../organization/roles.repository';

/** Active members who meet every condition that is given. */
export type Audience = {
  /** The grant that a recipient needs to open the record. Null admits any role. */
  permission: Permission | null;
  memberIds?: readonly string[];
  roleIds?: readonly string[];
  /** `occupants` live in one of the units; `all` adds the owners who let it. */
  units?: { ids: readonly string[]; members: 'occupants' | 'owners' | 'all' };
  exceptMemberId?: string;
};

export type Recipient = { memberId: string; userId: string };

export async function listRoleIdsWithPermission(
  scope: OrganizationScope,
  permission: Permission,
): Promise<string[]> {
  const roles = await listAllRoles(scope);
  return roles
    .filter(role => isPermissionGranted(role.permissions, permission))
    .map(role => role.id);
}

export async function listRecipients(
  scope: OrganizationScope,
  audience: Audience,
): Promise<Recipient[]> {
  const { database, organizationId } = scope;
  const { permission, memberIds, roleIds, units, exceptMemberId } = audience;
  const permittedRoleIds = permission
    ? await listRoleIdsWithPermission(scope, permission)
    : undefined;
  if ([memberIds, roleIds, permittedRoleIds, units?.ids].some(ids => ids?.length === 0)) return [];

  let query = database
    .selectFrom('members')
    .select(['id as memberId', 'userId'])
    .where('organizationId', '=', organizationId)
    .where('status', '=', 'active')
    .$narrowType<{ userId: NotNull }>();
  if (memberIds) query = query.where('id', 'in', memberIds);
  if (roleIds) query = query.where('roleId', 'in', roleIds);
  if (permittedRoleIds) query = query.where('roleId', 'in', permittedRoleIds);
  if (exceptMemberId) query = query.where('id', '!=', exceptMemberId);
  if (units) {
    let links = database
      .selectFrom('memberUnits')
      .select('memberId')
      .where('memberUnits.organizationId', '=', organizationId)
      .where('unitId', 'in', units.ids);
    if (units.members === 'occupants') links = links.where('isOccupant', '=', true);
    if (units.members === 'owners') links = links.where('relation', '=', 'owner');
    query = query.where('id', 'in', links);
  }
  return query.execute();
}
