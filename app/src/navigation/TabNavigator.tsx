import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAppModules } from '@hooks/useAppModules';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { guardedScreens } from './guardedScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement | null {
  const { tabs } = useAppModules();
  const isWide = useIsWideLayout();
  const screens = tabs.flatMap(tab => guardedScreens.filter(({ name }) => name === tab.screen));
  if (screens.length === 0) return null;

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={props => !isWide && <TabBar {...props} />}
    >
      {screens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
