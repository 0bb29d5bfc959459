import { SECOND_MS, SOS_MERGE_WINDOW_MS, type SosAlert } from '@gatefold/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '@components/buttons';
import { Card, Column, Notice } from '@components/common';
import { ScreenFrame } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import {
  selectActiveSos,
  selectIsSosInProgress,
  selectSosPhase,
  selectSosRejection,
} from '@store/sos.selectors';
import type { ActiveSos } from '@store/sos.slice';
import { useAppSelector } from '@store/useAppSelector';
import { readableWidth, spacing } from '@theme/layout';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { FalseAlarmButton } from './FalseAlarmButton';
import { HEADER_OVERLAP, SosActiveHeader, SosStatusBarFill } from './SosActiveHeader';
import { SosLocationStatus } from './SosLocationStatus';
import { SosTimeline } from './SosTimeline';

/** Tells the sender whom the alert could not reach. */
function CoverageNotices({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useLocalization();
  const staffKey = alert.responderCount > 0 ? 'administrationOnly' : 'nobody';
  return (
    <>
      {!alert.hasSecurityStaff && <Notice tone="red" message={t(`sos.coverage.${staffKey}`)} />}
      {alert.smsStatus === 'unavailable' && (
        <Notice tone="gold" message={t('sos.coverage.noSms')} />
      )}
    </>
  );
}

/** Hidden while the server would merge the new trigger into the previous one. */
function RepeatButton({ alert }: { alert: SosAlert }): ReactElement | null {
  const { t } = useLocalization();
  const { sos } = useRuntime();
  if (useCurrentTime(SECOND_MS) - Date.parse(alert.openedAt) < SOS_MERGE_WINDOW_MS) return null;
  return (
    <ActionButton
      variant="redText"
      icon="bell-ring-outline"
      label={t('sos.actions.repeat')}
      onPress={() => sos.raiseFromScreen('repeat')}
    />
  );
}

function EndButton({ active }: { active: ActiveSos }): ReactElement {
  const { t } = useLocalization();
  const { sos } = useRuntime();
  if (!useAppSelector(selectIsSosInProgress))
    return (
      <ActionButton variant="navy" label={t('common.done')} onPress={sos.clearFinishedAlert} />
    );
  if (!active.isCountingDown && !active.isTest)
    return <FalseAlarmButton onConfirm={sos.cancelAlert} />;
  const label = t(active.isTest ? 'sos.cancel.test' : 'common.cancel');
  return <ActionButton variant="outline" label={label} onPress={sos.cancelAlert} />;
}

export function SosActiveScreen(): ReactElement | null {
  const { t, describeErrorCode } = useLocalization();
  const { goBack } = useAppNavigation();
  const { memberships } = useAccount();
  const active = useAppSelector(selectActiveSos);
  const phase = useAppSelector(selectSosPhase);
  const rejection = useAppSelector(selectSosRejection);
  const isInProgress = useAppSelector(selectIsSosInProgress);

  const shouldClose = useIsFocused() && !active;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose, goBack]);
  if (!active || !phase) return null;

  const { alert, isTest, organizationId } = active;
  const membership = memberships.find(candidate => candidate.organizationId === organizationId);
  // In the fixed footer, the call buttons never scroll out of reach.
  const footer = (
    <>
      <EmergencyCallButtons organization={membership?.organization} />
      <EndButton active={active} />
    </>
  );

  return (
    <ScreenFrame header={<SosStatusBarFill phase={phase} />} footer={footer}>
      <ScrollView bounces={false}>
        <SosActiveHeader active={active} phase={phase} />
        <Column style={styles.content}>
          {rejection && <Notice tone="red" message={describeErrorCode(rejection)} />}
          {(isInProgress || alert) && (
            <Card isElevated>
              <SosTimeline alert={alert} />
            </Card>
          )}
          {isTest && <Notice icon="test-tube" message={t('sos.testNotice')} />}
          {alert && phase === 'open' && <CoverageNotices alert={alert} />}
          {isInProgress && <SosLocationStatus alert={alert} />}
          {alert && isInProgress && !isTest && <RepeatButton alert={alert} />}
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, marginTop: -HEADER_OVERLAP, padding: spacing.screen, paddingTop: 0 },
});
