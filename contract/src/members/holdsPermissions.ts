import {
  isPermissionGranted,
  listGrantedPermissions,
  type RolePermissions,
} from '../core/permissions';

/** Whether `heldPermissions` includes every level of `requiredPermissions`. */
export function holdsPermissions(
  heldPermissions: RolePermissions,
  requiredPermissions: RolePermissions,
): boolean {
  return listGrantedPermissions(requiredPermissions).every(permission =>
    isPermissionGranted(heldPermissions, permission),
  );
}
