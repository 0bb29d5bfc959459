import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@components/buttons';
import { AppText, Column, Icon, Row } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentRoute } from '@hooks/useCurrentRoute';
import { useLocalization } from '@hooks/useLocalization';
import { selectActiveRun, selectTrackedRunId } from '@services/rounds/localRun';
import { useAppSelector } from '@store/useAppSelector';
import { brandColors } from '@theme/colors';
import { readableWidth, spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { describeRunProgress } from './runAppearance';

/** Sits under every other screen during a round, and so covers none of their controls. */
export function ActiveRunBar(): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const run = useAppSelector(selectActiveRun);
  const isReadingLocation = Boolean(useAppSelector(selectTrackedRunId));
  const screenName = useCurrentRoute()?.name;
  if (!run || screenName === 'RoundWalk') return null;

  return (
    <Touchable
      onPress={() => navigate('RoundWalk')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.content}>
        <Icon
          name={isReadingLocation ? 'crosshairs-gps' : 'flag-checkered'}
          color={brandColors.gold}
        />
        <Column gap={0} fill>
          <AppText variant="rowTitle" color={brandColors.white} numberOfLines={1}>
            {joinDetails(t('rounds.walk.inProgress'), run.routeName)}
          </AppText>
          <AppText variant="caption" color={brandColors.paleNavy}>
            {joinDetails(
              isReadingLocation && t('rounds.walk.readingLocation'),
              describeRunProgress(run, t),
            )}
          </AppText>
        </Column>
        <Icon name="chevron-right" color={brandColors.white} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: brandColors.navy },
  content: { ...readableWidth, paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
});
