import { isActiveSosStatus, type SosAlert } from '@gatefold/contract';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import { Card, FactList, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { useSosAlert } from '@services/sos.service';
import { formatCoordinateText } from '@utils/coordinateText';
import { formatPhone } from '@utils/formatPhone';
import { FalseAlarmButton } from './FalseAlarmButton';
import { ReassignSheet } from './ReassignSheet';
import { SosAlertActions } from './SosAlertActions';
import { SosAlertMap } from './SosAlertMap';
import { SosAlertNotices } from './SosAlertNotices';
import { describeSender, describeSosStatus } from './sosAppearance';
import { SosTimeline } from './SosTimeline';
import { useSilenceAction } from './useSilenceAction';

function SosAlertFacts({ alert }: { alert: SosAlert }): ReactElement {
  const { t, formatDuration } = useLocalization();
  const { lat, lng, responseTimeMs } = alert;
  return (
    <FactList
      facts={[
        { label: t('sos.detail.phone'), value: formatPhone(alert.memberPhone) },
        {
          label: t('sos.detail.coordinates'),
          value: lat !== null && lng !== null && formatCoordinateText({ lat, lng }),
        },
        { label: t('sos.detail.responder'), value: alert.responderName },
        {
          label: t('sos.detail.responseTime'),
          value: responseTimeMs !== null && formatDuration(responseTimeMs),
        },
        { label: t('sos.detail.alertedCount'), value: String(alert.responderCount) },
        { label: t('sos.detail.sms'), value: t(`sos.smsStatuses.${alert.smsStatus}`) },
      ]}
    />
  );
}

export function SosAlertDetailScreen({ route }: ScreenProps<'SosAlertDetail'>): ReactElement {
  const { sosAlertId } = route.params;
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const { sos } = useRuntime();
  const membership = useMembership();
  const canReassign = usePermission('sos:admin');
  const canReportIncident = usePermission('incidents:write');
  const silenceAction = useSilenceAction();
  const reassignSheet = useDisclosure();
  const query = useSosAlert({ params: { id: sosAlertId } });
  const isOwnAlert = query.data?.memberId === membership.id;

  function renderFooter(alert: SosAlert): ReactNode {
    if (!isOwnAlert) return alert.isOnConsole && <SosAlertActions alert={alert} />;
    const cancelAlert = (): Promise<void> => sos.updateAlertStatus(alert, { status: 'cancelled' });
    return isActiveSosStatus(alert.status) && <FalseAlarmButton onConfirm={cancelAlert} />;
  }

  return (
    <DetailLayout
      title={t('sos.detail.title')}
      subtitle={membership.organization.name}
      headerActions={[silenceAction]}
      query={query}
      renderFooter={renderFooter}
    >
      {alert => (
        <>
          <SummaryPanel
            label={t(`sos.triggers.${alert.trigger}`)}
            title={describeSender(alert, t)}
            subtitle={formatDateTime(alert.createdAt)}
            status={describeSosStatus(alert, t)}
          />
          {!isOwnAlert && <SosAlertNotices alert={alert} />}
          <SosAlertMap alert={alert} height={200} />
          <Card>
            <SosTimeline alert={alert} />
          </Card>
          <SosAlertFacts alert={alert} />
          {canReassign && isActiveSosStatus(alert.status) && (
            <Button
              variant="outline"
              icon="account-switch-outline"
              label={t('sos.actions.reassign')}
              onPress={reassignSheet.open}
            />
          )}
          {canReportIncident && !alert.isTest && (
            <Button
              variant="outline"
              icon="alert-octagon-outline"
              label={t('sos.actions.openIncident')}
              onPress={() => navigate('IncidentForm', { sosAlertId: alert.id })}
            />
          )}
          {reassignSheet.isOpen && (
            <ReassignSheet alertId={alert.id} onClose={reassignSheet.close} />
          )}
        </>
      )}
    </DetailLayout>
  );
}
