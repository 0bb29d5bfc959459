import { useContext, type ReactElement } from 'react';
import { useCurrentRoute } from '@hooks/useCurrentRoute';
import { ModalIdContext, useIsTopLayer } from '@hooks/useIsTopLayer';
import { selectOrganizationId } from '@store/session.slice';
import { selectAlarmAlerts } from '@store/sos.selectors';
import { useAppSelector } from '@store/useAppSelector';
import type { SosParams } from './sos.params';
import { SosAlarmCard } from './SosAlarmCard';

export function SosAlarm(): ReactElement | null {
  const route = useCurrentRoute();
  const organizationId = useAppSelector(selectOrganizationId);
  const isSignedIn = useAppSelector(state => state.session.status === 'signedIn');
  const isTopLayer = useIsTopLayer();
  const isConsoleVisible = useContext(ModalIdContext) === undefined && route?.name === 'Sos';
  const openAlertId =
    route?.name === 'SosAlertDetail' && (route.params as SosParams['SosAlertDetail']).sosAlertId;

  // The console and the detail screen already show their alerts with the same actions.
  const [alert, ...otherAlerts] = useAppSelector(selectAlarmAlerts).filter(candidate =>
    isConsoleVisible ? candidate.organizationId !== organizationId : candidate.id !== openAlertId,
  );

  if (!alert || !isSignedIn || !isTopLayer) return null;
  return <SosAlarmCard key={alert.id} alert={alert} otherAlertCount={otherAlerts.length} />;
}
