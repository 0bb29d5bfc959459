import {
  isPermissionGranted,
  listGrantedPermissions,
  type RolePermissions,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';

/** Nobody grants a level that they do not hold, or edits a role or member that holds one. */
export function assertHoldsPermissions(
  { member }: MemberContext,
  permissions: RolePermissions,
): void {
  const missingPermissions = listGrantedPermissions(permissions).filter(
    permission => !isPermissionGranted(member.permissions, permission),
  );
  if (missingPermissions.length > 0)
    throw new ApiError(
      'permission_denied',
      `The caller does not hold ${missingPermissions.join(', ')}`,
    );
}
