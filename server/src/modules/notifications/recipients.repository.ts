import { isPermissionGranted, type ModuleKey, type Permission } from '@gatefold/contract';
import type { NotNull } from 'kysely';
import type { OrganizationScope } from '../../context';
import { prepareQuery, type Placeholders } from '../../database/prepareQuery';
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

/** `mutedModule` is null unless the user has muted the module of the notification. */
export type Addressee = { userId: string; mutedModule: ModuleKey | null };

type RecipientFilter = Pick<Audience, 'memberIds' | 'roleIds' | 'exceptMemberId'> & {
  organizationId: string;
  permittedRoleIds?: readonly string[];
  units?: { ids: readonly string[]; link: { isOccupant?: true; relation?: 'owner' } };
  mutingModule: ModuleKey | null;
};

const UNIT_LINK_FILTERS = {
  occupants: { isOccupant: true },
  owners: { relation: 'owner' },
  all: {},
} as const;

export async function listRoleIdsWithPermission(
  scope: OrganizationScope,
  permission: Permission,
): Promise<string[]> {
  const roles = await listAllRoles(scope);
  return roles
    .filter(role => isPermissionGranted(role.permissions, permission))
    .map(role => role.id);
}

const queryRecipients = prepareQuery((database, filter: Placeholders<RecipientFilter>) => {
  const { organizationId, memberIds, roleIds, permittedRoleIds, units, exceptMemberId } = filter;
  let query = database
    .selectFrom('members')
    .leftJoin('notificationMutes as mutes', join =>
      join
        .onRef('mutes.userId', '=', 'members.userId')
        .on('mutes.module', '=', filter.mutingModule),
    )
    .select(['id as memberId', 'members.userId', 'mutes.module as mutedModule'])
    .where('organizationId', '=', organizationId)
    .where('status', '=', 'active')
    .$narrowType<{ userId: NotNull }>();
  if (memberIds) query = query.where('id', 'in', memberIds);
  if (roleIds) query = query.where('roleId', 'in', roleIds);
  if (permittedRoleIds) query = query.where('roleId', 'in', permittedRoleIds);
  if (exceptMemberId) query = query.where('id', '!=', exceptMemberId);
  if (!units) return query;
  const links = database
    .selectFrom('memberUnits')
    .select('memberId')
    .where(({ and }) => and({ 'memberUnits.organizationId': organizationId, ...units.link }))
    .where('unitId', 'in', units.ids);
  return query.where('id', 'in', links);
});

export async function listRecipients(
  scope: OrganizationScope,
  { permission, memberIds, roleIds, units, exceptMemberId }: Audience,
  mutingModule: ModuleKey | null = null,
): Promise<(Recipient & Addressee)[]> {
  const permittedRoleIds = permission
    ? await listRoleIdsWithPermission(scope, permission)
    : undefined;
  if ([memberIds, roleIds, permittedRoleIds, units?.ids].some(ids => ids?.length === 0)) return [];

  const { rows } = await queryRecipients(scope.database, {
    organizationId: scope.organizationId,
    memberIds,
    roleIds,
    permittedRoleIds,
    exceptMemberId,
    mutingModule,
    units: units && { ids: units.ids, link: UNIT_LINK_FILTERS[units.members] },
  });
  return rows;
}
