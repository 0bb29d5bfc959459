import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { watchState, type RootState } from '@store/createStore';
import {
  canOperateGate,
  selectGateCache,
  selectGateOrganizationId,
  updateGate,
  type GateCacheState,
} from '@store/gate.slice';
import { createTimer } from '@utils/createTimer';
import { RequestError } from '../api.errors';
import { createTaskQueue } from '../persistedValue';
import type { RuntimeCore } from '../runtime.types';
import type { GateCache } from './createGateCache';

const FULL_SNAPSHOT_INTERVAL_MS = HOUR_MS;
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = 15_000;

/** Changes within this time of a refresh share the next one. */
const CHANGE_THROTTLE_MS = 2000;

type CacheSynchronizer = {
  /** Resolves when the stored cache is restored. It never rejects. */
  startSynchronizing(): Promise<void>;
  /** It never rejects: a failure leaves the cache as it was. */
  refreshCache(): Promise<void>;
};

/** True after sign-out, or when the member can no longer operate the gate that the cache is for. */
function selectIsCacheForbidden({ gate: { cache }, session: { profile } }: RootState): boolean {
  const membership = profile?.memberships.find(
    ({ organizationId }) => organizationId === cache?.organizationId,
  );
  return cache !== null && !(membership && canOperateGate(membership));
}

export function createCacheSynchronizer(
  { device, store, api, realtime, addCleanup }: RuntimeCore,
  cache: GateCache,
): CacheSynchronizer {
  const runInOrder = createTaskQueue();
  const refreshTimer = createTimer(device.scheduler, requestRefresh);
  const throttleTimer = createTimer(device.scheduler, endThrottle);
  let throttleState: 'idle' | 'throttled' | 'requested' = 'idle';
  let isRunning = false;

  /** Fetches the changes since `base`, or everything without it. */
  async function loadSnapshot(organizationId: string, base?: GateCacheState): Promise<void> {
    const sentAtMs = Date.now();
    const { passes, ...snapshot } = await api.call(
      'getGateSnapshot',
      { query: { changedSince: base?.generatedAt } },
      { organizationId },
    );
    if (!isRunning || organizationId !== selectGateOrganizationId(store.getState())) return;
    const state = {
      ...snapshot,
      organizationId,
      units: base?.units ?? snapshot.units,
      fullSnapshotAt: base?.fullSnapshotAt ?? snapshot.generatedAt,
      clockOffsetMs: Math.round(Date.parse(snapshot.generatedAt) - (sentAtMs + Date.now()) / 2),
    };
    store.dispatch(updateGate({ isServerResponsive: true }));
    await cache.saveCache(state, passes, !base);
  }

  async function updateCache(organizationId: string): Promise<void> {
    const base = selectGateCache(store.getState());
    if (!base) return loadSnapshot(organizationId);
    try {
      // The changes come first, because a weak signal can carry them and not a full snapshot.
      await loadSnapshot(organizationId, base);
      const { generatedAt, fullSnapshotAt } = selectGateCache(store.getState()) ?? base;
      if (
        Math.abs(Date.parse(generatedAt) - Date.parse(fullSnapshotAt)) < FULL_SNAPSHOT_INTERVAL_MS
      )
        return;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
    }
    await loadSnapshot(organizationId);
  }

  function refreshCache(): Promise<void> {
    return runInOrder(async () => {
      const state = store.getState();
      const organizationId = selectGateOrganizationId(state);
      if (!isRunning || !organizationId || !state.connection.isOnline) return;
      const delayMs = await updateCache(organizationId).then(
        () => REFRESH_INTERVAL_MS,
        error => (error instanceof RequestError ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS),
      );
      if (isRunning) refreshTimer.start(delayMs);
    });
  }

  function requestRefresh(): void {
    const isIdle = throttleState === 'idle';
    throttleState = isIdle ? 'throttled' : 'requested';
    if (isIdle)
      void refreshCache().then(() => isRunning && throttleTimer.start(CHANGE_THROTTLE_MS));
  }

  function endThrottle(): void {
    const isRequested = throttleState === 'requested';
    throttleState = 'idle';
    if (isRequested) requestRefresh();
  }

  return {
    refreshCache,
    startSynchronizing() {
      isRunning = true;
      addCleanup(
        () => (isRunning = false),
        refreshTimer.cancel,
        throttleTimer.cancel,
        watchState(
          store,
          selectIsCacheForbidden,
          isForbidden => isForbidden && void cache.clearCache(),
        ),
        watchState(store, selectGateOrganizationId, () => void refreshCache()),
        watchState(
          store,
          state => state.gate.isServerResponsive,
          isResponsive => !isResponsive && requestRefresh(),
        ),
        realtime.subscribe('resync', requestRefresh),
        realtime.subscribe(
          'data.changed',
          ({ topics }) =>
            (topics.includes('visitors') || topics.includes('gate')) && requestRefresh(),
        ),
      );
      const restoration = runInOrder(cache.restoreCache).catch(device.crashReporter.reportError);
      void refreshCache();
      return restoration;
    },
  };
}
