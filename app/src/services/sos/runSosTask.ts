import { selectSosDeliveryState } from '@store/sos.selectors';
import { waitForState } from '@store/waitForState';
import type { AppRuntime } from '../createAppRuntime';

/** The Headless JS task of the SOS service, which stops when it resolves. Several can run at once. */
export async function runSosTask({ ready, sos, store }: AppRuntime): Promise<void> {
  await ready;
  await sos.drainTriggers();
  await waitForState(store, state => selectSosDeliveryState(state) === 'inactive');
}
