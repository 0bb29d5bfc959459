import type { RouteInput } from '@gatefold/contract';
import type { Position, Unsubscribe } from '@device/types';
import { watchState } from '@store/createStore';
import { selectActiveSos, selectIsSosInProgress } from '@store/sos.selectors';
import { receiveOwnAlert, setActiveSos } from '@store/sos.slice';
import { createTimer } from '@utils/createTimer';
import { RequestError } from '../api.errors';
import type { Controller, RuntimeCore } from '../runtime.types';

const REPORT_INTERVAL_MS = 15_000;
const FIX_TIMEOUT_MS = 5000;
/** An old fix is better than none, and the console shows its age. */
const FIRST_FIX_MAXIMUM_AGE_MS = 120_000;

const ACCESS_LOST_CODES = ['membership_inactive', 'not_found'];

type PositionReport = RouteInput<'updateSosPosition'>['body'];

export type PositionReporter = Controller & { getLatestPosition(): PositionReport | undefined };

/** Reports the position while an SOS is in progress. Each response also updates the alert's status. */
export function createPositionReporter({
  device,
  store,
  api,
  realtime,
  addCleanup,
}: RuntimeCore): PositionReporter {
  const { locationProvider, crashReporter } = device;
  const reportTimer = createTimer(device.scheduler, () => {
    reportTimer.start(REPORT_INTERVAL_MS);
    void requestFix(FIX_TIMEOUT_MS).then(sendReport);
  });
  let stopWatcher: Unsubscribe | undefined;
  let latestFix: Position | undefined;

  function getLatestPosition(): PositionReport | undefined {
    if (!latestFix) return undefined;
    const { lat, lng, accuracyM, timestampMs } = latestFix;
    return { lat, lng, accuracyM, locatedAt: new Date(timestampMs).toISOString() };
  }

  async function sendReport(): Promise<void> {
    const active = selectActiveSos(store.getState());
    if (!stopWatcher || !active?.alert) return;
    const params = { id: active.alert.id };
    const options = { organizationId: active.organizationId };
    const body = getLatestPosition();
    try {
      const alert = await (body
        ? api.call('updateSosPosition', { params, body }, options)
        : api.call('getSosAlert', { params }, options));
      store.dispatch(receiveOwnAlert({ alert }));
    } catch (error) {
      // After any other failure, the next report is the retry.
      const isAccessLost =
        error instanceof RequestError && ACCESS_LOST_CODES.includes(error.problem.code);
      if (isAccessLost && selectActiveSos(store.getState())?.triggerId === active.triggerId)
        store.dispatch(setActiveSos(null));
    }
  }

  function handleFix(fix: Position | null): void {
    if (!fix || !stopWatcher || fix.timestampMs < (latestFix?.timestampMs ?? 0)) return;
    const isFirstFix = !latestFix;
    latestFix = fix;
    if (isFirstFix) void sendReport();
  }

  function requestFix(maximumAgeMs: number): Promise<void> {
    return locationProvider
      .getCurrentPosition({ timeoutMs: FIX_TIMEOUT_MS, maximumAgeMs })
      .then(handleFix, crashReporter.reportError);
  }

  function startReporting(): void {
    stopWatcher = locationProvider.watchPosition(handleFix);
    reportTimer.start(REPORT_INTERVAL_MS);
    void requestFix(FIRST_FIX_MAXIMUM_AGE_MS);
  }

  function stopReporting(): void {
    reportTimer.cancel();
    stopWatcher?.();
    stopWatcher = undefined;
    latestFix = undefined;
  }

  return {
    getLatestPosition,
    async start() {
      addCleanup(
        stopReporting,
        watchState(store, selectIsSosInProgress, isInProgress =>
          isInProgress ? startReporting() : stopReporting(),
        ),
        watchState(store, state => selectActiveSos(state)?.alert?.id, sendReport),
        realtime.subscribe('resync', sendReport),
      );
    },
  };
}
