import type { SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { joinDetails } from '@utils/text';
import { describeSender, describeSosStatus, STATUS_APPEARANCES } from './sosAppearance';

type SosAlertRowProps = { alert: SosAlert; showsResponseTime?: boolean };

export function SosAlertRow({ alert, showsResponseTime }: SosAlertRowProps): ReactElement {
  const { t, formatDateTime, formatDuration } = useLocalization();
  const { navigate } = useAppNavigation();
  const detail =
    showsResponseTime && alert.responseTimeMs !== null
      ? t('sos.history.responseTime', { duration: formatDuration(alert.responseTimeMs) })
      : (alert.resolvedNote ?? (alert.lat === null && t('sos.position.unavailable')));

  return (
    <ListCard
      {...STATUS_APPEARANCES[alert.status]}
      title={describeSender(alert, t)}
      subtitle={joinDetails(formatDateTime(alert.createdAt), detail)}
      status={describeSosStatus(alert, t)}
      onPress={() => navigate('SosAlertDetail', { sosAlertId: alert.id })}
    />
  );
}
