import type { AppStore, RootState } from './createStore';

/** Resolves as soon as `predicate` holds, which can be at once. */
export async function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return;
  await new Promise<void>(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    });
  });
}
