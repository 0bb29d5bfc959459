import { SECOND_MS, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Button, IconButton } from '@components/buttons';
import { AppText, Column, EqualColumns, GradientPanel, Row } from '@components/common';
import { TopOverlay } from '@components/layouts/TopOverlay';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { setPendingNotification } from '@store/notifications.slice';
import { brandColors } from '@theme/colors';
import { radii, shadows } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { describeSender } from './sosAppearance';
import { SosEmblem } from './SosEmblem';
import { useSilenceAction } from './useSilenceAction';

type SosAlarmCardProps = { alert: SosAlert; otherAlertCount: number };

export function SosAlarmCard({ alert, otherAlertCount }: SosAlarmCardProps): ReactElement {
  const { t, formatRelativeTime } = useLocalization();
  const { sos, store } = useRuntime();
  const { memberships } = useAccount();
  const nowMs = useCurrentTime(SECOND_MS);
  const silenceAction = useSilenceAction();
  const { id: recordId, organizationId } = alert;
  const details = joinDetails(
    memberships.find(membership => membership.organizationId === organizationId)?.organization.name,
    formatRelativeTime(alert.openedAt, nowMs),
    otherAlertCount > 0 && t('sos.alarm.more', { count: otherAlertCount }),
  );

  // It opens as its notification does, which switches the organization first.
  const openAlert = (): void =>
    void store.dispatch(setPendingNotification({ type: 'sos.raised', organizationId, recordId }));

  return (
    <TopOverlay zIndex={2}>
      <View style={styles.frame}>
        <GradientPanel tone="red" style={styles.panel}>
          <Row gap={10}>
            <SosEmblem size={40} icon="alarm-light" />
            <Column gap={0} fill>
              <AppText
                role="alert"
                aria-live="assertive"
                variant="header"
                color={brandColors.white}
              >
                {t('sos.notifications.raised.title', { sender: describeSender(alert, t) })}
              </AppText>
              <AppText variant="caption" color={brandColors.white}>
                {details}
              </AppText>
            </Column>
            {silenceAction && <IconButton variant="header" {...silenceAction} />}
          </Row>
          <EqualColumns>
            <Button isCompact variant="navy" label={t('sos.alarm.view')} onPress={openAlert} />
            <ActionButton
              isCompact
              label={t('sos.actions.acknowledge')}
              onPress={() =>
                sos.updateAlertStatus(alert, { status: 'acknowledged' }).then(openAlert)
              }
            />
          </EqualColumns>
        </GradientPanel>
      </View>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 2,
    backgroundColor: brandColors.white,
    borderRadius: radii.elevatedCard + 2,
    boxShadow: shadows.elevated,
  },
  panel: { padding: 12 },
});
