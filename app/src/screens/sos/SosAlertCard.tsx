import { SECOND_MS, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Touchable } from '@components/buttons';
import { AppText, Card, ListRow } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { joinDetails } from '@utils/text';
import { SosAlertActions } from './SosAlertActions';
import { SosAlertMap } from './SosAlertMap';
import { SosAlertNotices } from './SosAlertNotices';
import { describeSender, describeSosStatus, STATUS_APPEARANCES } from './sosAppearance';

export function SosAlertCard({ alert }: { alert: SosAlert }): ReactElement {
  const { t, formatRelativeTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const nowMs = useCurrentTime(SECOND_MS);
  const appearance = STATUS_APPEARANCES[alert.status];

  return (
    <Card isElevated edgeTone={appearance.tone}>
      <Touchable onPress={() => navigate('SosAlertDetail', { sosAlertId: alert.id })}>
        <ListRow
          {...appearance}
          isProminent
          title={describeSender(alert, t)}
          subtitle={joinDetails(
            alert.openedAt === alert.createdAt
              ? t(`sos.triggers.${alert.trigger}`)
              : t('sos.timeline.reopened'),
            formatRelativeTime(alert.openedAt, nowMs),
          )}
          status={describeSosStatus(alert, t)}
        />
      </Touchable>
      <SosAlertNotices alert={alert} />
      <SosAlertMap alert={alert} height={150} />
      {alert.responderName ? (
        <AppText variant="strongCaption">
          {t('sos.console.responder', { name: alert.responderName })}
        </AppText>
      ) : null}
      <SosAlertActions alert={alert} />
    </Card>
  );
}
