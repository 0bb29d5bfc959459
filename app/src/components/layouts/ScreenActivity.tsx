import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { useRuntime } from '@services/RuntimeContext';

/**
 * Suspends the effects of `children` while a browser hides their screen. Every row then measures
 * zero pixels, so a list that kept measuring would render all of its rows.
 */
export function ScreenActivity({ children }: { children: ReactNode }): ReactElement {
  const { platform } = useRuntime().device.environment;
  const isHidden = !useIsFocused() && platform === 'browser';
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
