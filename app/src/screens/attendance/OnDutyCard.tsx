import type { OnDutyMember } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Avatar, ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { joinDetails } from '@utils/text';

export function OnDutyCard({ member }: { member: OnDutyMember }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const canOpenShift = usePermission('attendance:admin');
  const name = member.memberName ?? t('common.formerMember');

  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(member.locationName, formatDateTime(member.startedAt))}
      onPress={
        canOpenShift ? () => navigate('ShiftDetail', { shiftId: member.shiftId }) : undefined
      }
    />
  );
}
