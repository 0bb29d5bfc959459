import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@components/buttons';
import { AppText, Icon } from '@components/common';
import { useAppModules, type NavigationEntry } from '@hooks/useAppModules';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { useTheme } from '@theme/useTheme';

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: NavigationEntry;
  isActive: boolean;
};

const TabButton = memo(function TabButton({
  tab: { screen, titleKey, icon },
  isActive,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const color = isActive ? colors.text : colors.secondaryText;
  return (
    <Touchable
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
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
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
      {tabs.map(tab => (
        <TabButton
          key={tab.screen}
          tab={tab}
          isActive={state.routes[state.index]?.name === tab.screen}
          navigation={navigation}
        />
      ))}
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
