import { waitForState } from '@store/waitForState';
import type { AppRuntime } from '../createAppRuntime';

/** The Headless JS task that runs while the socket must stay open: until the session ends. */
export async function runPushConnectionTask({ ready, store }: AppRuntime): Promise<void> {
  await ready;
  await waitForState(store, state => state.session.status !== 'signedIn');
}
