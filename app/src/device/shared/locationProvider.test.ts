import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { timerScheduler } from '../shared/timerScheduler';
import type { LocationProvider, PermissionStatus, Position } from '../types';
import { createLocationProvider, type PositionSource } from './locationProvider';

const NETWORK_ACCURACY_M = 40;
const request = { timeoutMs: 5000, maximumAgeMs: 1000 };
const createPosition = (accuracyM: number): Position => ({
  lat: 19.4,
  lng: -99.1,
  accuracyM,
  timestampMs: Date.now(),
  isMocked: false,
});

let permissionStatus: PermissionStatus;
const stopWatcher = vi.fn();
const startWatcher = vi.fn<PositionSource['startWatcher']>(() => stopWatcher);
// GPS has no fix, as indoors.
const requestPosition = vi.fn<PositionSource['requestPosition']>(({ isHighAccuracy }) =>
  Promise.resolve(isHighAccuracy ? null : createPosition(NETWORK_ACCURACY_M)),
);

function createProvider(hasNetworkProvider: boolean): LocationProvider {
  return createLocationProvider(
    { hasNetworkProvider, requestPosition, startWatcher },
    { getStatus: () => Promise.resolve(permissionStatus) },
    timerScheduler,
  );
}

beforeEach(() => {
  permissionStatus = 'granted';
  vi.clearAllMocks();
  vi.useFakeTimers();
});
afterEach(() => void vi.useRealTimers());

test('returns null without a request when permission is denied', async () => {
  permissionStatus = 'denied';
  expect(await createProvider(true).getCurrentPosition(request)).toBeNull();
  expect(requestPosition).not.toHaveBeenCalled();
});

test('falls back to the network position when GPS has no fix', async () => {
  const provider = createProvider(true);
  expect(await provider.getCurrentPosition(request)).toEqual(createPosition(NETWORK_ACCURACY_M));

  const listener = vi.fn();
  provider.watchPosition(listener);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(listener).toHaveBeenCalledExactlyOnceWith(createPosition(NETWORK_ACCURACY_M));
});

test('shares one watcher and stops it with the last listener', async () => {
  const provider = createProvider(true);
  const unsubscribeFirst = provider.watchPosition(vi.fn());
  const unsubscribeSecond = provider.watchPosition(vi.fn());
  await vi.advanceTimersByTimeAsync(30_000);
  unsubscribeFirst();
  expect(startWatcher).toHaveBeenCalledOnce();
  expect(stopWatcher).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(stopWatcher).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('starts the watcher when permission is granted later', async () => {
  permissionStatus = 'denied';
  createProvider(true).watchPosition(vi.fn());
  await vi.advanceTimersByTimeAsync(1000);
  expect(startWatcher).not.toHaveBeenCalled();
  permissionStatus = 'limited';
  await vi.advanceTimersByTimeAsync(10_000);
  expect(startWatcher).toHaveBeenCalledExactlyOnceWith(
    false,
    expect.any(Function),
    expect.any(Function),
  );
});

test('restarts a watcher once after it reports that location is unavailable', async () => {
  createProvider(true).watchPosition(vi.fn());
  await vi.advanceTimersByTimeAsync(100);
  const reportUnavailable = startWatcher.mock.lastCall?.[2];
  reportUnavailable?.();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(stopWatcher).toHaveBeenCalledOnce();
  expect(startWatcher).toHaveBeenCalledTimes(2);
});

test('serves a request from the watcher, skipping stale positions, without a network provider', async () => {
  const result = createProvider(false).getCurrentPosition(request);
  await vi.advanceTimersByTimeAsync(100);
  const emitPosition = startWatcher.mock.lastCall?.[1];
  emitPosition?.({ ...createPosition(900), timestampMs: 0 });
  emitPosition?.(createPosition(5));
  expect(await result).toEqual(createPosition(5));
  expect(requestPosition).not.toHaveBeenCalled();
});

test('returns null and stops the watcher after the timeout', async () => {
  const result = createProvider(false).getCurrentPosition(request);
  await vi.advanceTimersByTimeAsync(request.timeoutMs);
  expect(await result).toBeNull();
  expect(stopWatcher).toHaveBeenCalledOnce();
});
