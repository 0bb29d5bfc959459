import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeSlotProps } from '@apptypes/appModule';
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

/** What waits for the member: the first as a gold card, and the others as rows under `children`. */
export function HomeHighlights({
  summary,
  children,
}: Partial<HomeSlotProps> & { children: ReactNode }): ReactElement {
  const localization = useLocalization();
  const { navigate } = useAppNavigation();
  const [first, ...others] = useAppModules()
    .modules.flatMap(
      module => (summary && module.listHomeHighlights?.(summary, localization)) ?? [],
    )
    .flatMap(highlight =>
      highlight ? { ...highlight, onPress: () => navigate(...highlight.target) } : [],
    );

  return (
    <>
      {first && (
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
      )}
      {children}
      {others.length > 0 && <SectionHeading title={localization.t('home.moreHighlights')} />}
      {others.length > 0 && <MenuGroup rows={others.map(row => ({ ...row, tone: 'gold' }))} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, borderRadius: radii.card },
  icon: { padding: 10, borderRadius: radii.button, backgroundColor: brandColors.navy },
});
