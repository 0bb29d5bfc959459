import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@components/buttons';
import { AppText, Icon } from '@components/common';
import { useAppModules } from '@hooks/useAppModules';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { useTheme } from '@theme/useTheme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { tabs } = useAppModules();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {tabs.map(({ screen, titleKey, icon }) => {
        const isActive = state.routes[state.index]?.name === screen;
        const color = isActive ? colors.text : colors.secondaryText;
        return (
          <Touchable
            key={screen}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate<string>(screen)}
            style={styles.tab}
          >
            <View style={[styles.dot, isActive && styles.activeDot]} />
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant={isActive ? 'strongCaption' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(titleKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingTop: 5,
    paddingBottom: 9,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  activeDot: { backgroundColor: brandColors.gold },
});
