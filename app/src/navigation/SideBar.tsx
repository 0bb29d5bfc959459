import {
  CommonActions,
  findFocusedRoute,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@components/buttons';
import { AppText, Icon, Logo, Row } from '@components/common';
import { useAppModules, type NavigationEntry } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors, gradients } from '@theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@theme/layout';

/** Replaces the tab bar on a wide screen, and lists every section. */
export function SideBar(): ReactElement {
  const { t } = useLocalization();
  const { tabs, menuGroups } = useAppModules();
  const { navigate } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const container = useContext(NavigationContainerRefContext);
  const [activeScreen, setActiveScreen] = useState<string>();

  useEffect(() => {
    function updateActiveScreen(): void {
      const state = container?.getRootState();
      setActiveScreen(state && (state.routes[1] ?? findFocusedRoute(state))?.name);
    }
    if (container?.isReady()) updateActiveScreen();
    return container?.addListener('state', updateActiveScreen);
  }, [container]);

  /** A section replaces the stack above the tabs, so that the stack does not grow with each click. */
  function openSection({ screen }: NavigationEntry): void {
    if (tabs.some(tab => tab.screen === screen)) return navigate(screen);
    const state = container?.getRootState();
    if (state)
      container?.dispatch(
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name: screen }],
        }),
      );
  }

  // A link or a reload opens a module's screen without the module's main screen under it.
  const allEntries = [...tabs, ...menuGroups.flatMap(group => group.entries)];
  const activeEntry =
    allEntries.find(({ screen }) => screen === activeScreen) ??
    allEntries.find(({ module }) => module && activeScreen && activeScreen in module.screens);

  function renderEntry(entry: NavigationEntry): ReactElement {
    const isActive = entry.screen === activeEntry?.screen;
    return (
      <Touchable
        key={entry.screen}
        onPress={() => openSection(entry)}
        style={[styles.entry, isActive && styles.activeEntry]}
      >
        <Icon
          name={entry.icon}
          size={20}
          color={isActive ? brandColors.gold : brandColors.paleNavy}
        />
        <AppText
          variant={isActive ? 'rowTitle' : 'body'}
          color={isActive ? brandColors.white : brandColors.paleNavy}
        >
          {t(entry.titleKey)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('home.sections')}
      style={[styles.bar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading" color={brandColors.white}>
          Gatefold
        </AppText>
      </Row>
      <ScrollView contentContainerStyle={styles.entries}>
        {tabs.slice(0, 1).map(renderEntry)}
        {menuGroups.map(({ key, entries }) => (
          <View key={key}>
            <AppText variant="sectionLabel" color={brandColors.gold} style={styles.groupTitle}>
              {t(`home.menuGroups.${key}`)}
            </AppText>
            {entries.map(renderEntry)}
          </View>
        ))}
        {tabs.slice(-1).map(renderEntry)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 248, backgroundColor: gradients.navy[2] },
  brand: { height: 72, paddingHorizontal: 20 },
  entries: { paddingHorizontal: 10, paddingBottom: spacing.screen },
  groupTitle: { marginTop: 14, marginBottom: 4, marginLeft: 12 },
  entry: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    borderRadius: radii.input,
  },
  activeEntry: { backgroundColor: brandColors.translucentWhite },
});
