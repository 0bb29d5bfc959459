import type { Membership } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useLeaveOrganization } from '@services/members.service';
import { useRuntime } from '@services/RuntimeContext';
import { joinDetails } from '@utils/text';

export function MembershipCard({ membership }: { membership: Membership }): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { session } = useRuntime();
  const leaveOrganization = useLeaveOrganization();
  const { id, role, status, units } = membership;
  const { name } = membership.organization;

  return (
    <ListCard
      icon="domain"
      title={name}
      subtitle={joinDetails(
        role ? formatRoleName(role) : t(`home.membershipStatuses.${status}`),
        units.map(unit => unit.label).join(', '),
      )}
      accessory={
        <ActionButton
          variant="redText"
          label={t('profile.leave')}
          accessibilityLabel={t('profile.leaveNamed', { name })}
          confirmation={{
            title: t('profile.leaveTitle', { name }),
            message: t('profile.leaveMessage'),
          }}
          successMessage={t('profile.left', { name })}
          onPress={() => leaveOrganization({ params: { id } }).then(session.refreshProfile)}
        />
      }
    />
  );
}
