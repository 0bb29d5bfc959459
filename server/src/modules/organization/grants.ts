import { holdsPermissions, type RolePermissions } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';

/** Nobody grants a level that they do not hold, or edits a role or member that holds one. */
export function assertHoldsPermissions(
  { member }: MemberContext,
  permissions: RolePermissions,
): void {
  if (!holdsPermissions(member.permissions, permissions))
    throw new ApiError(
      'permission_denied',
      `permissions (${JSON.stringify(permissions)}) must not exceed those of the caller`,
    );
}
