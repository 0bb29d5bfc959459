import { hasPermission, holdsPermissions, type MemberStatus, type Role } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import { assertHoldsPermissions } from '../organization/grants';
import { getOrganization } from '../organization/organization.repository';
import { findRole } from '../organization/roles.repository';
import { findMember, hasRemainingAdministrator } from './members.repository';
import type { CurrentMemberRow } from './members.tables';

/** `members:write` covers a person until approval. Nobody manages a member who holds more than they do. */
export function canManageMember(
  { member: caller }: MemberContext,
  status: MemberStatus,
  role: Role | undefined,
): boolean {
  const level = status === 'invited' || status === 'pending' ? 'write' : 'admin';
  return (
    hasPermission(caller, `members:${level}`) &&
    holdsPermissions(caller.permissions, role?.permissions ?? {})
  );
}

export async function requireManageableMember(
  context: MemberContext,
  id: string,
): Promise<CurrentMemberRow> {
  const member = requireFound(await findMember(context, id), `member (${id})`);
  const role = member.roleId ? await findRole(context, member.roleId) : undefined;
  if (!canManageMember(context, member.status, role)) {
    throw new ApiError(
      'permission_denied',
      `Changing member (${id}) requires every grant of their role, and members:admin after approval`,
    );
  }
  return member;
}

export async function requireGrantableRole(context: MemberContext, roleId: string): Promise<Role> {
  const role = requireFound(await findRole(context, roleId), `roleId (${roleId})`);
  assertHoldsPermissions(context, role.permissions);
  return role;
}

/** Call it after the change and under `lockMembers`; the error rolls the change back. */
export async function assertAdministratorRemains(scope: OrganizationScope): Promise<void> {
  if (await hasRemainingAdministrator(scope)) return;
  const { name } = await getOrganization(scope);
  throw new ApiError(
    'last_administrator',
    `organization (${scope.organizationId}) must keep an active administrator with no deletion request`,
    { params: { name } },
  );
}
