import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { Card } from '@components/common';
import { OptionRow } from '@components/inputs';
import { BottomSheet } from '@components/modals';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { switchOrganization } from '@store/session.slice';
import { joinDetails } from '@utils/text';
import { InactiveMembershipRow } from './InactiveMembershipRow';

export function OrganizationSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { store } = useRuntime();
  const { navigate } = useAppNavigation();
  const { memberships, activeMembership } = useAccount();

  function closeAndRun(callback: () => void): void {
    onClose();
    callback();
  }

  return (
    <BottomSheet title={t('home.switchOrganization')} onClose={onClose}>
      {memberships.map(membership =>
        membership.role ? (
          <OptionRow
            key={membership.id}
            icon="domain"
            title={membership.organization.name}
            subtitle={joinDetails(formatRoleName(membership.role), membership.units[0]?.label)}
            isSelected={membership.id === activeMembership?.id}
            onPress={() =>
              closeAndRun(() => store.dispatch(switchOrganization(membership.organizationId)))
            }
          />
        ) : (
          <Card key={membership.id}>
            <InactiveMembershipRow membership={membership} />
          </Card>
        ),
      )}
      <Button
        variant="outline"
        icon="key-outline"
        label={t('home.join')}
        onPress={() => closeAndRun(() => navigate('JoinOrganization'))}
      />
      <Button
        variant="text"
        icon="plus"
        label={t('home.create')}
        onPress={() => closeAndRun(() => navigate('CreateOrganization'))}
      />
    </BottomSheet>
  );
}
