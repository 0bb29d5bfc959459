import type { Unsubscribe } from '@device/types';
import { watchState } from '@store/createStore';
import { selectUserId } from '@store/session.slice';
import {
  selectAlarmAlerts,
  selectIsAlarmSounding,
  selectResponderMemberships,
} from '@store/sos.selectors';
import { receiveMonitoredAlert, removeMonitoredAlerts } from '@store/sos.slice';
import { createTimer } from '@utils/createTimer';
import { invalidateTopics } from '../queryCache';
import type { Controller, RuntimeCore } from '../runtime.types';

const RETRY_INTERVAL_MS = 15_000;

/** Tracks the unacknowledged alerts of every organization that the user responds for, and sounds the alarm. */
export function createAlarmMonitor({
  device,
  store,
  api,
  realtime,
  queryClient,
  addCleanup,
}: RuntimeCore): Controller {
  const retryTimer = createTimer(device.scheduler, fetchAllOpenAlerts);
  const listMonitoredAlerts = () => Object.values(store.getState().sos.monitoredAlerts);
  let stopAlarm: Unsubscribe | undefined;

  async function fetchOpenAlerts(organizationId: string): Promise<void> {
    const previousAlerts = listMonitoredAlerts();
    const { items } = await api.call(
      'listSosAlerts',
      { query: { status: 'open', limit: 200 } },
      { organizationId },
    );
    // An alert that changed during the request is newer than the response, so it stays.
    const outdatedAlerts = listMonitoredAlerts().filter(
      alert =>
        alert.organizationId === organizationId &&
        previousAlerts.includes(alert) &&
        !items.some(({ id }) => id === alert.id),
    );
    for (const alert of items) store.dispatch(receiveMonitoredAlert(alert));
    store.dispatch(removeMonitoredAlerts(outdatedAlerts.map(({ id }) => id)));
  }

  function fetchAllOpenAlerts(): void {
    const state = store.getState();
    if (state.session.status !== 'signedIn') return;
    for (const { organizationId } of selectResponderMemberships(state))
      fetchOpenAlerts(organizationId).catch(() => retryTimer.start(RETRY_INTERVAL_MS));
  }

  function setAlarmSounding(isSounding: boolean): void {
    stopAlarm?.();
    stopAlarm = isSounding ? device.feedback.startAlarm() : undefined;
  }

  return {
    async start() {
      addCleanup(
        retryTimer.cancel,
        () => setAlarmSounding(false),
        realtime.subscribe('resync', fetchAllOpenAlerts),
        realtime.subscribe('sos.updated', alert => {
          store.dispatch(receiveMonitoredAlert(alert));
          void invalidateTopics(queryClient, ['sos'], alert.organizationId);
        }),
        watchState(store, selectUserId, () =>
          store.dispatch(removeMonitoredAlerts(listMonitoredAlerts().map(({ id }) => id))),
        ),
        watchState(store, selectResponderMemberships, fetchAllOpenAlerts),
        watchState(store, selectIsAlarmSounding, setAlarmSounding),
        watchState(store, selectAlarmAlerts, (alerts, previousAlerts) => {
          for (const { id } of previousAlerts) {
            if (alerts.some(alert => alert.id === id)) continue;
            device.notificationPresenter
              .cancelNotification(id)
              .catch(device.crashReporter.reportError);
          }
        }),
      );
    },
  };
}
