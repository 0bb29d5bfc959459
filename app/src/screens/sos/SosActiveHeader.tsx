import { SECOND_MS } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons';
import { AppText, Column, GradientPanel } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { SOS_COUNTDOWN_MS } from '@services/sos/createSosSender';
import { selectSosDeliveryState, type SosPhase } from '@store/sos.selectors';
import type { ActiveSos } from '@store/sos.slice';
import { useAppSelector } from '@store/useAppSelector';
import { brandColors, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { spacing } from '@theme/layout';
import { SosEmblem } from './SosEmblem';

export const HEADER_OVERLAP = 28;
const EMBLEM_SIZE = 88;
const COUNTDOWN_REFRESH_INTERVAL_MS = 100;

const PHASE_EMBLEMS: Partial<Record<SosPhase, { icon: IconName; tone?: Tone }>> = {
  queued: { icon: 'cloud-sync-outline' },
  rejected: { icon: 'alert-circle-outline' },
  resolved: { icon: 'shield-check', tone: 'green' },
  cancelled: { icon: 'alarm-light-off-outline', tone: 'navy' },
};

function CountdownEmblem({ triggeredAt }: { triggeredAt: string }): ReactElement {
  const elapsedMs = useCurrentTime(COUNTDOWN_REFRESH_INTERVAL_MS) - Date.parse(triggeredAt);
  const remainingSeconds = Math.ceil((SOS_COUNTDOWN_MS - Math.max(0, elapsedMs)) / SECOND_MS);
  return <SosEmblem size={EMBLEM_SIZE} text={String(Math.max(1, remainingSeconds))} />;
}

/** Keeps the scrolling header and the offline notice clear of the status bar. */
export function SosStatusBarFill({ phase }: { phase: SosPhase }): ReactElement {
  const backgroundColor = brandColors[PHASE_EMBLEMS[phase]?.tone ?? 'red'];
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor }} />;
}

type SosActiveHeaderProps = { active: ActiveSos; phase: SosPhase };

export function SosActiveHeader({ active, phase }: SosActiveHeaderProps): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const isQueued = useAppSelector(selectSosDeliveryState) === 'queued';
  const { icon = 'alarm-light', tone = 'red' } = PHASE_EMBLEMS[phase] ?? {};
  const message =
    phase === 'cancelled' && isQueued
      ? t('sos.cancel.queued')
      : t(`sos.phases.${phase}.message`, { name: active.alert?.responderName ?? '' });

  return (
    <GradientPanel tone={tone} style={styles.header}>
      <IconButton
        variant="header"
        icon="arrow-left"
        label={t('common.back')}
        onPress={goBack}
        style={styles.backButton}
      />
      {phase === 'countdown' ? (
        <CountdownEmblem triggeredAt={active.triggeredAt} />
      ) : (
        <SosEmblem size={EMBLEM_SIZE} icon={icon} tone={tone} />
      )}
      <Column gap={4} aria-live="assertive">
        <AppText role="heading" variant="display" color={brandColors.white} align="center">
          {t(`sos.phases.${phase}.title`)}
        </AppText>
        <AppText variant="strong" color={brandColors.white} align="center">
          {message}
        </AppText>
      </Column>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    paddingTop: 32,
    paddingBottom: HEADER_OVERLAP + 24,
    borderRadius: 36,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  backButton: { position: 'absolute', top: spacing.gap, left: spacing.screen },
});
