import type { ReactElement } from 'react';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useOnDutyMembers } from '@services/attendance.service';
import { OnDutyCard } from './OnDutyCard';

export function OnDutyScreen(): ReactElement {
  const { t } = useLocalization();
  const members = useOnDutyMembers();
  return (
    <ListLayout
      title={t('attendance.onDuty')}
      subtitle={t('attendance.onDutyHint')}
      query={members}
      getKey={member => member.shiftId}
      empty={{ icon: 'account-clock-outline', message: t('attendance.nobodyOnDuty') }}
      renderItem={member => <OnDutyCard member={member} />}
    />
  );
}
