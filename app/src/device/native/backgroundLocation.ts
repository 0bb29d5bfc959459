import { NativeBackgroundLocation } from './specs/NativeBackgroundLocation';

const requests = { sos: false, watcher: false };

/** On iOS, keeps positions arriving in the background while any requester needs them. */
export function requestBackgroundLocation(
  requester: keyof typeof requests,
  isNeeded: boolean,
): void {
  requests[requester] = isNeeded;
  NativeBackgroundLocation?.setEnabled(requests.sos || requests.watcher);
}
