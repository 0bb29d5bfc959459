import { holdsPermissions, type Role } from '@gatefold/contract';
import type { SelectOption } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useMembership } from '@hooks/useMembership';
import { useRoles } from '@services/organization.service';

type RoleOption = SelectOption & { key: Role['key']; isGrantable: boolean };

export function useRoleOptions(): RoleOption[] {
  const { formatRoleName } = useLocalization();
  const { permissions } = getMemberAccess(useMembership());
  const { data: roles = [] } = useRoles({ query: { limit: 200 } });
  return roles.map(role => ({
    value: role.id,
    label: formatRoleName(role),
    key: role.key,
    isGrantable: holdsPermissions(permissions, role.permissions),
  }));
}
