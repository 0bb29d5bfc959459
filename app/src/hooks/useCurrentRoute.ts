import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** The focused route, for an overlay outside the navigators. Undefined until navigation is ready. */
export function useCurrentRoute(): Route<string> | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<Route<string>>();

  useEffect(() => {
    if (!container) return undefined;
    const updateRoute = (): void =>
      setRoute(container.isReady() ? container.getCurrentRoute() : undefined);
    updateRoute();
    const subscriptions = [
      container.addListener('ready', updateRoute),
      container.addListener('state', updateRoute),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [container]);

  return route;
}
