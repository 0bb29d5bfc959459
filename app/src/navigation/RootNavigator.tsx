import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { GradientPanel, Logo } from '@components/common';
import { useRuntime } from '@services/RuntimeContext';
import { watchState } from '@store/createStore';
import { useAppSelector } from '@store/useAppSelector';
import { AuthNavigator } from './AuthNavigator';

// The modules' screens load after sign-in, which keeps the first download small.
const AppNavigator = lazy(async () => ({ default: (await import('./AppNavigator')).AppNavigator }));

/** The path of a link that was opened while signed out, such as an invitation. It opens after sign-in. */
function usePendingLinkPath(): string | undefined {
  const { store, ready } = useRuntime();
  const [path, setPath] = useState<string>();

  useEffect(() => {
    async function handleUrl(url: string | null): Promise<void> {
      await ready;
      if (store.getState().session.status === 'signedOut')
        setPath(url?.replace(/^(https?:\/\/[^/]+|gatefold:\/\/)/, ''));
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event => void handleUrl(event.url));
    const unsubscribe = watchState(
      store,
      state => state.session.token,
      token => token === null && setPath(undefined),
    );
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [store, ready]);

  return path;
}

function SplashScreen(): ReactElement {
  return (
    <GradientPanel style={styles.splash}>
      <Logo size={76} />
    </GradientPanel>
  );
}

export function RootNavigator(): ReactElement {
  const { status, profile } = useAppSelector(state => state.session);
  const pendingLinkPath = usePendingLinkPath();

  if (status === 'restoring') return <SplashScreen />;
  if (!profile) return <AuthNavigator />;
  return (
    <Suspense fallback={<SplashScreen />}>
      <AppNavigator
        key={profile.user.id}
        profile={profile}
        isSessionExpired={status === 'expired'}
        initialPath={pendingLinkPath}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
});
