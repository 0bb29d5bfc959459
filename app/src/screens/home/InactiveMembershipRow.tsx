import type { Membership } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';

export function InactiveMembershipRow({
  membership: { status, organization },
}: {
  membership: Membership;
}): ReactElement {
  const { t } = useLocalization();
  const isSuspended = status === 'suspended';
  const tone = isSuspended ? 'red' : 'gold';
  return (
    <ListRow
      icon={isSuspended ? 'account-lock-outline' : 'timer-sand'}
      tone={tone}
      title={organization.name}
      status={{ tone, label: t(`home.membershipStatuses.${status}`) }}
    />
  );
}
