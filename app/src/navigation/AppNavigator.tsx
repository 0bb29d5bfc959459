import type { Profile } from '@gatefold/contract';
import { getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppModulesContext, type NavigationEntry } from '@hooks/useAppModules';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { AccountContext, getMemberAccess } from '@hooks/useMembership';
import { WelcomeScreen } from '@screens/home/WelcomeScreen';
import { selectActiveMembership } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';
import { authScreenPaths, authScreens } from './AuthNavigator';
import { guardedScreens, type GuardedScreen } from './guardedScreens';
import { appModules } from './moduleRegistry';
import { NavigationRoot, stackScreenOptions, type LinkingConfig } from './NavigationRoot';
import { selectEntries } from './selectEntries';
import { SideBar } from './SideBar';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

type RootScreenName = 'Tabs' | 'Welcome' | 'SignIn';

const rootScreens: Record<RootScreenName, ReactElement> = {
  Tabs: <Stack.Screen name="Tabs" component={TabNavigator} />,
  Welcome: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  SignIn: authScreens,
};

/** A screen is a tab for some roles and is in the stack for others, with the same path. */
function arrangeScreens(
  rootName: RootScreenName,
  tabs: readonly NavigationEntry[],
): { stackScreens: GuardedScreen[]; linkingConfig: LinkingConfig } {
  const listPaths = (screens: readonly GuardedScreen[]): Record<string, string> =>
    Object.fromEntries(screens.map(({ name, path }) => [name, path]));
  const tabScreens = guardedScreens.filter(
    ({ name }) => name === 'Home' || tabs.some(tab => tab.screen === name),
  );
  const stackScreens = guardedScreens.filter(
    screen =>
      !tabScreens.includes(screen) && (rootName !== 'SignIn' || screen.allowsExpiredSession),
  );
  const rootPaths = {
    Tabs: { Tabs: { screens: listPaths(tabScreens) } },
    Welcome: { Welcome: '' },
    SignIn: authScreenPaths,
  }[rootName];
  return {
    stackScreens,
    linkingConfig: {
      initialRouteName: rootName,
      screens: { ...rootPaths, ...listPaths(stackScreens) } as LinkingConfig['screens'],
    },
  };
}

type AppNavigatorProps = {
  profile: Profile;
  isSessionExpired: boolean;
  initialPath: string | undefined;
};

export function AppNavigator({
  profile,
  isSessionExpired,
  initialPath,
}: AppNavigatorProps): ReactElement {
  const isWide = useIsWideLayout();
  const activeMembership = useAppSelector(selectActiveMembership);
  const account = useMemo(() => ({ ...profile, activeMembership }), [profile, activeMembership]);
  const entries = useMemo(
    () => selectEntries(appModules, activeMembership && getMemberAccess(activeMembership)),
    [activeMembership],
  );

  const memberRootName = activeMembership ? 'Tabs' : 'Welcome';
  const rootName = isSessionExpired ? 'SignIn' : memberRootName;
  const { stackScreens, linkingConfig } = useMemo(
    () => arrangeScreens(rootName, entries.tabs),
    [rootName, entries],
  );

  return (
    <AccountContext value={account}>
      <AppModulesContext value={entries}>
        <NavigationRoot
          linkingConfig={linkingConfig}
          initialState={initialPath ? getStateFromPath(initialPath, linkingConfig) : undefined}
        >
          <View style={styles.window}>
            {isWide && rootName === 'Tabs' && <SideBar />}
            <View role="main" style={styles.content}>
              {/* Measures the insets of the stack, which a bar under it can keep off the window's edge. */}
              <SafeAreaProvider>
                <Stack.Navigator screenOptions={stackScreenOptions}>
                  {/* A new key closes every screen, so none outlives its organization. */}
                  <Stack.Group navigationKey={`${rootName}:${activeMembership?.organizationId}`}>
                    {rootScreens[rootName]}
                    {stackScreens.map(({ name, component }) => (
                      <Stack.Screen key={name} name={name} component={component} />
                    ))}
                  </Stack.Group>
                </Stack.Navigator>
              </SafeAreaProvider>
              {!isSessionExpired &&
                appModules.map(({ key, Overlay }) => Overlay && <Overlay key={key} />)}
              {appModules.map(({ key, Alarm }) => Alarm && <Alarm key={key} />)}
            </View>
          </View>
        </NavigationRoot>
      </AppModulesContext>
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
