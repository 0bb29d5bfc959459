import type { HomeSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeHighlight, HomeSlotProps } from '@apptypes/appModule';
import { Touchable } from '@components/buttons';
import {
  AppText,
  Column,
  GradientPanel,
  Icon,
  MenuGroup,
  Row,
  SectionHeading,
} from '@components/common';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';

/** What waits for the member, in the order of the modules. */
function useHighlights(summary: HomeSummary): (HomeHighlight & { onPress(): void })[] {
  const localization = useLocalization();
  const { navigate } = useAppNavigation();
  return useAppModules()
    .modules.flatMap(module => module.listHomeHighlights?.(summary, localization) ?? [])
    .flatMap(highlight =>
      highlight ? { ...highlight, onPress: () => navigate(...highlight.target) } : [],
    );
}

export function FirstHighlight({ summary }: HomeSlotProps): ReactElement | null {
  const [first] = useHighlights(summary);
  if (!first) return null;

  return (
    <Touchable onPress={first.onPress}>
      <GradientPanel tone="gold" style={styles.panel}>
        <Row>
          <View style={styles.icon}>
            <Icon name={first.icon} color={brandColors.gold} />
          </View>
          <Column gap={0} fill>
            <AppText
              variant="button"
              color={brandColors.navy}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {first.title}
            </AppText>
            {first.subtitle ? (
              <AppText variant="caption" color={brandColors.navy} numberOfLines={2}>
                {first.subtitle}
              </AppText>
            ) : null}
          </Column>
          <Icon name="chevron-right" color={brandColors.navy} />
        </Row>
      </GradientPanel>
    </Touchable>
  );
}

export function OtherHighlights({ summary }: HomeSlotProps): ReactElement | null {
  const { t } = useLocalization();
  const others = useHighlights(summary).slice(1);
  if (others.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('home.moreHighlights')} />
      <MenuGroup rows={others.map(row => ({ ...row, tone: 'gold' }))} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: radii.card },
  icon: { padding: 10, borderRadius: radii.button, backgroundColor: brandColors.navy },
});
