import type {
  LocationProvider,
  PermissionManager,
  PermissionStatus,
  Position,
  Scheduler,
  Unsubscribe,
} from '../types';

type PositionListener = (position: Position) => void;
type PositionRequest = Parameters<LocationProvider['getCurrentPosition']>[0];

export type PositionSource = {
  /** True where high accuracy uses GPS alone, and low accuracy uses Wi-Fi and cell towers. */
  hasNetworkProvider: boolean;
  requestPosition(request: PositionRequest & { isHighAccuracy: boolean }): Promise<Position | null>;
  /** At most one watcher may run at a time. It calls `onUnavailable` when it needs a restart. */
  startWatcher(
    isHighAccuracy: boolean,
    listener: PositionListener,
    onUnavailable: () => void,
  ): Unsubscribe;
};

const WATCHER_CHECK_INTERVAL_MS = 10_000;

const isAuthorized = (status: PermissionStatus): boolean =>
  status === 'granted' || status === 'limited';

/** Shares one watcher among all listeners, and falls back to network positions where GPS has no fix. */
export function createLocationProvider(
  source: PositionSource,
  permissionManager: Pick<PermissionManager, 'getStatus'>,
  scheduler: Scheduler,
): LocationProvider {
  const listeners = new Set<PositionListener>();
  let latestWatchedPosition: Position | null = null;
  let stopSharedWatcher: Unsubscribe | null = null;

  function getRecentPosition(maximumAgeMs: number): Position | null {
    const position = latestWatchedPosition;
    return position && Date.now() - position.timestampMs < maximumAgeMs ? position : null;
  }

  function startSharedWatcher(): Unsubscribe {
    let isStopped = false;
    let watchedStatus: PermissionStatus | null = null;
    let stopWatcher: Unsubscribe | null = null;
    let cancelCheck: Unsubscribe;

    const notifyListeners: PositionListener = position =>
      listeners.forEach(listener => listener(position));
    const handlePosition: PositionListener = position => {
      latestWatchedPosition = position;
      notifyListeners(position);
    };

    // On Android, a watcher that starts while location is turned off never reports a position.
    const requestRestart = (): void => {
      watchedStatus = null;
    };

    // The user can grant the permission, or walk indoors, while an alert is active.
    async function checkWatcher(): Promise<void> {
      cancelCheck = scheduler.scheduleCallback(
        WATCHER_CHECK_INTERVAL_MS,
        () => void checkWatcher(),
      );
      const status = await permissionManager.getStatus('location');
      if (isStopped) return;
      if (status !== watchedStatus) {
        watchedStatus = status;
        stopWatcher?.();
        stopWatcher = isAuthorized(status)
          ? source.startWatcher(status === 'granted', handlePosition, requestRestart)
          : null;
      } else if (
        stopWatcher &&
        source.hasNetworkProvider &&
        !getRecentPosition(WATCHER_CHECK_INTERVAL_MS)
      ) {
        const position = await source.requestPosition({
          isHighAccuracy: false,
          timeoutMs: WATCHER_CHECK_INTERVAL_MS,
          maximumAgeMs: WATCHER_CHECK_INTERVAL_MS,
        });
        if (position && !isStopped) notifyListeners(position);
      }
    }

    void checkWatcher();
    return () => {
      isStopped = true;
      cancelCheck();
      stopWatcher?.();
    };
  }

  function watchPosition(listener: PositionListener): Unsubscribe {
    listeners.add(listener);
    stopSharedWatcher ??= startSharedWatcher();
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stopSharedWatcher?.();
      stopSharedWatcher = null;
    };
  }

  function waitForWatchedPosition({
    timeoutMs,
    maximumAgeMs,
  }: PositionRequest): Promise<Position | null> {
    const minimumTimestampMs = Date.now() - maximumAgeMs;
    return new Promise(resolve => {
      const settleRequest = (position: Position | null): void => {
        cancelTimeout();
        unsubscribe();
        resolve(position);
      };
      const cancelTimeout = scheduler.scheduleCallback(timeoutMs, () => settleRequest(null));
      const unsubscribe = watchPosition(position => {
        if (position.timestampMs >= minimumTimestampMs) settleRequest(position);
      });
    });
  }

  return {
    watchPosition,
    async getCurrentPosition(request) {
      const status = await permissionManager.getStatus('location');
      if (!isAuthorized(status)) return null;
      const recentPosition = getRecentPosition(request.maximumAgeMs);
      if (recentPosition) return recentPosition;
      // On iOS, a single request to the geolocation library stops its watcher and does not restart it.
      if (!source.hasNetworkProvider) return waitForWatchedPosition(request);

      const networkRequest = source.requestPosition({ ...request, isHighAccuracy: false });
      if (status === 'limited') return networkRequest;
      return (await source.requestPosition({ ...request, isHighAccuracy: true })) ?? networkRequest;
    },
  };
}
