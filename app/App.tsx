import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { AppState, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, ToastHost } from '@components/common';
import { ManualFontScaleContext } from '@hooks/useFontScale';
import { LocalizationContext, useLocalizationSubscription } from '@hooks/useLocalization';
import { RootNavigator } from '@navigation/RootNavigator';
import type { AppRuntime } from '@services/createAppRuntime';
import { RuntimeContext, useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';
import { darkTheme, lightTheme } from '@theme/colors';
import { ThemeContext } from '@theme/useTheme';

function ThemedApp(): ReactElement {
  const { crashReporter } = useRuntime().device;
  const localization = useLocalizationSubscription();
  const systemScheme = useColorScheme();
  const preference = useAppSelector(state => state.preferences.theme);
  const theme =
    (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={theme}>
      <LocalizationContext value={localization}>
        <StatusBar barStyle="light-content" />
        <SafeAreaView
          edges={['left', 'right']}
          style={[styles.root, { backgroundColor: theme.colors.background }]}
        >
          <ErrorBoundary onError={crashReporter.reportError}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaView>
      </LocalizationContext>
    </ThemeContext>
  );
}

type AppProps = { runtime: AppRuntime; initialMetrics?: Metrics | null };

export function App({ runtime, initialMetrics = initialWindowMetrics }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <SafeAreaProvider initialMetrics={initialMetrics}>
              <ManualFontScaleContext value={runtime.device.environment.manualFontScale ?? 1}>
                <ThemedApp />
              </ManualFontScaleContext>
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
