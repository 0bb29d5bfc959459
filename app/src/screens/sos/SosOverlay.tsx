import type { ReactElement } from 'react';
import { useCurrentRoute } from '@hooks/useCurrentRoute';
import { selectOrganizationId } from '@store/session.slice';
import { selectAlarmAlerts } from '@store/sos.selectors';
import { useAppSelector } from '@store/useAppSelector';
import type { SosParams } from './sos.params';
import { SosActiveLauncher } from './SosActiveLauncher';
import { SosAlarmCard } from './SosAlarmCard';

export function SosOverlay(): ReactElement {
  const route = useCurrentRoute();
  const organizationId = useAppSelector(selectOrganizationId);
  const openAlertId =
    route?.name === 'SosAlertDetail' && (route.params as SosParams['SosAlertDetail']).sosAlertId;
  // The console and the detail screen already show their alerts with the same actions.
  const [alert, ...otherAlerts] = useAppSelector(selectAlarmAlerts).filter(candidate =>
    route?.name === 'Sos'
      ? candidate.organizationId !== organizationId
      : candidate.id !== openAlertId,
  );

  return (
    <>
      <SosActiveLauncher />
      {alert && <SosAlarmCard key={alert.id} alert={alert} otherAlertCount={otherAlerts.length} />}
    </>
  );
}
