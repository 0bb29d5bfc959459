import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeSlotProps } from '@apptypes/appModule';
import { Touchable } from '@components/buttons';
import { AppText, Column, GradientPanel, Icon, MenuGroup, Row } from '@components/common';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { radii } from '@theme/layout';

/** What waits for the member: the first as a gold card, and the others as rows. */
export function HomeHighlights({ summary }: HomeSlotProps): ReactElement | null {
  const localization = useLocalization();
  const { navigate } = useAppNavigation();
  const [first, ...others] = useAppModules()
    .modules.flatMap(module => module.listHomeHighlights?.(summary, localization) ?? [])
    .flatMap(highlight =>
      highlight ? { ...highlight, onPress: () => navigate(...highlight.target) } : [],
    );
  if (!first) return null;

  return (
    <>
      <Touchable onPress={first.onPress}>
        <GradientPanel tone="gold" style={styles.panel}>
          <Row>
            <View style={styles.icon}>
              <Icon name={first.icon} color={brandColors.gold} />
            </View>
            <Column gap={0} fill>
              <AppText variant="button" color={brandColors.navy} numberOfLines={2}>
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
      {others.length > 0 && <MenuGroup rows={others.map(row => ({ ...row, tone: 'gold' }))} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: radii.card },
  icon: { padding: 10, borderRadius: radii.button, backgroundColor: brandColors.navy },
});
