import {
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useRuntime } from '@services/RuntimeContext';
import { useTheme } from '@theme/useTheme';

export type LinkingConfig = NonNullable<LinkingOptions<ParamListBase>['config']>;

export const stackScreenOptions = { headerShown: false };

type NavigationRootProps = {
  linkingConfig: LinkingConfig;
  initialState?: InitialState;
  children: ReactNode;
};

export function NavigationRoot({
  linkingConfig,
  initialState,
  children,
}: NavigationRootProps): ReactElement {
  const { crashReporter } = useRuntime().device;
  const { isDark, colors } = useTheme();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      linking={{ prefixes: ['gatefold://'], config: linkingConfig }}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={state =>
        crashReporter.leaveBreadcrumb(`Opened ${state && findFocusedRoute(state)?.name}`)
      }
    >
      {children}
    </NavigationContainer>
  );
}
