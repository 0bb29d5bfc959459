import { useDeferredValue, type ReactNode } from 'react';

/** For content that starts outside the viewport. It renders after the rest of the screen is painted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
