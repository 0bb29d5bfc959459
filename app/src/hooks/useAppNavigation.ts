import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenTarget } from '@apptypes/navigation';
import { useAppModules } from './useAppModules';

type AppNavigation = {
  navigate(...target: ScreenTarget): void;
  /** `replace` and `goBack` do nothing once the user has left the screen, as during a slow save. */
  replace(...target: ScreenTarget): void;
  goBack(): void;
};

/** Opens a screen by name, whether this member has it as a tab or in the stack. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const { tabs } = useAppModules();

  return useMemo(() => {
    function openScreen([screen, params]: ScreenTarget, replacesCurrent: boolean): void {
      const isTab = tabs.some(tab => tab.screen === screen);
      // An action that goes through the stack renders both navigators a second time.
      const isFromFocusedTab = navigation.isFocused() && navigation.getState()?.type === 'tab';
      if (isTab && !isFromFocusedTab)
        navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
      else
        navigation.dispatch(
          replacesCurrent && !isTab
            ? StackActions.replace(screen, params)
            : CommonActions.navigate(screen, params),
        );
    }
    return {
      navigate: (...target) => openScreen(target, false),
      replace: (...target) => navigation.isFocused() && openScreen(target, true),
      goBack: () => navigation.isFocused() && navigation.goBack(),
    };
  }, [navigation, tabs]);
}
