import type { BuiltInRoleKey } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRoles } from '@services/organization.service';
import type { IconName } from '@theme/icons';
import { joinDetails } from '@utils/text';

const ROLE_ICONS: Record<BuiltInRoleKey, IconName> = {
  administrator: 'shield-crown-outline',
  owner: 'key-outline',
  resident: 'home-account',
  employee: 'badge-account-outline',
  security: 'shield-account-outline',
  supervisor: 'account-eye-outline',
};

export function RolesScreen(): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { navigate } = useAppNavigation();
  return (
    <ListLayout
      title={t('organization.roles.title')}
      subtitle={t('organization.roles.hint')}
      query={useRoles()}
      empty={{ icon: 'shield-key-outline', message: t('organization.roles.hint') }}
      createAction={{ label: t('organization.roles.new'), onPress: () => navigate('RoleForm') }}
      renderItem={role => (
        <ListCard
          icon={role.key ? ROLE_ICONS[role.key] : 'account-cog-outline'}
          tone={role.key ? 'navy' : 'gold'}
          title={formatRoleName(role)}
          subtitle={joinDetails(
            t('organization.memberCount', { count: role.memberCount }),
            t(role.key ? 'organization.roles.builtIn' : 'organization.roles.custom'),
          )}
          onPress={() => navigate('RoleEdit', { roleId: role.id })}
        />
      )}
    />
  );
}
