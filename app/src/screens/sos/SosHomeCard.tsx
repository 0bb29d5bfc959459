import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@components/buttons';
import { AppText, Column, GradientPanel } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useAppSelector } from '@store/useAppSelector';
import { brandColors } from '@theme/colors';
import { SosActiveLauncher } from './SosActiveLauncher';
import { SosEmblem } from './SosEmblem';
import { useSosButton } from './useSosButton';
import { useTriggerState } from './useTriggerState';

/** The SOS button. `isLarge` is its form on the SOS tab. */
export function SosHomeCard({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const { t } = useLocalization();
  const { progressTitle, onPress } = useSosButton();
  const { kind, isOn } = useTriggerState();
  // Overlays are not mounted with an expired session.
  const isSessionExpired = useAppSelector(state => state.session.status === 'expired');
  const align = isLarge ? 'center' : undefined;

  function getHint(): string {
    if (progressTitle) return t('sos.card.activeHint');
    if (isLarge) return t('sos.card.countdownHint');
    return t(isOn && kind === 'volumeButton' ? 'sos.card.buttonHint' : 'sos.card.hint');
  }

  return (
    <>
      <Touchable onPress={onPress}>
        <GradientPanel tone="red" style={isLarge ? styles.largePanel : styles.panel}>
          <SosEmblem size={isLarge ? 132 : 66} />
          <Column gap={2} fill={!isLarge}>
            <AppText
              variant={isLarge ? 'title' : 'heading'}
              color={brandColors.white}
              align={align}
            >
              {progressTitle ?? t('sos.card.title')}
            </AppText>
            <AppText variant={isLarge ? 'body' : 'caption'} color={brandColors.white} align={align}>
              {getHint()}
            </AppText>
          </Column>
        </GradientPanel>
      </Touchable>
      {isSessionExpired && <SosActiveLauncher />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  largePanel: { alignItems: 'center', paddingVertical: 24 },
});
