import { watchState } from '@store/createStore';
import { selectUserId } from '@store/session.slice';
import { selectActiveSos, selectIsSosInProgress } from '@store/sos.selectors';
import { activeSosSchema, receiveOwnAlert, setActiveSos, type ActiveSos } from '@store/sos.slice';
import { createTimer } from '@utils/createTimer';
import { createPersistedValue } from '../persistedValue';
import type { Controller, RuntimeCore } from '../runtime.types';
import type { PositionReporter } from './createPositionReporter';

export const SOS_COUNTDOWN_MS = 5000;

type NewTrigger = Pick<
  ActiveSos,
  'triggerId' | 'organizationId' | 'trigger' | 'isTest' | 'triggeredAt' | 'isCountingDown'
>;

export type SosSender = Controller & {
  /** Resolves once the trigger is stored. Delivery follows through the outbox. */
  raiseAlert(trigger: NewTrigger): Promise<void>;
  cancelAlert(): Promise<void>;
  /** Forgets an alert that is resolved, cancelled or rejected. */
  clearFinishedAlert(): Promise<void>;
};

/** Takes a trigger through the countdown and the outbox, and keeps its state across restarts. */
export function createSosSender(
  { device, store, outbox, realtime, addCleanup }: RuntimeCore,
  positionReporter: PositionReporter,
): SosSender {
  const storedSos = createPersistedValue(device, {
    name: 'activeSos',
    version: 1,
    schema: activeSosSchema.nullable(),
  });
  const countdownTimer = createTimer(device.scheduler, () => void sendActiveTrigger());
  const getActiveSos = (): ActiveSos | null => selectActiveSos(store.getState());
  // A failing storage must not stop an alert.
  const saveActiveSos = (): Promise<void> =>
    storedSos.save(store.getState().sos.active).catch(device.crashReporter.reportError);

  function enqueueTrigger(active: ActiveSos): Promise<void> {
    const { triggerId: id, organizationId, trigger, isTest, triggeredAt } = active;
    const position = positionReporter.getLatestPosition();
    const isLocating = trigger === 'button' && !position;
    return outbox.enqueueEntry({
      id,
      queue: 'sos',
      routeName: 'createSosAlert',
      input: { body: { id, trigger, isTest, triggeredAt, isLocating, ...position } },
      organizationId,
      occurredAt: triggeredAt,
    });
  }

  /** Also completes a countdown or an enqueue that the end of the process interrupted. */
  async function sendActiveTrigger(): Promise<void> {
    const active = getActiveSos();
    if (!active || active.alert || active.isCancelled) return;
    if (store.getState().outbox.some(({ id }) => id === active.triggerId)) return;
    store.dispatch(setActiveSos({ ...active, isCountingDown: false }));
    await enqueueTrigger(active);
  }

  return {
    async start() {
      const active = await storedSos.load().catch(device.crashReporter.reportError);
      if (active) store.dispatch(setActiveSos(active));
      addCleanup(
        countdownTimer.cancel,
        watchState(store, state => state.sos.active, saveActiveSos),
        watchState(store, selectUserId, sendActiveTrigger),
        outbox.subscribeToDeliveries('updateSosAlert', alert =>
          store.dispatch(receiveOwnAlert({ alert })),
        ),
        realtime.subscribe('sos.updated', alert => store.dispatch(receiveOwnAlert({ alert }))),
        outbox.subscribeToDeliveries('createSosAlert', (alert, { id: triggerId }) =>
          store.dispatch(receiveOwnAlert({ alert, triggerId })),
        ),
      );
      await sendActiveTrigger();
    },

    async raiseAlert(trigger) {
      const state = store.getState();
      const userId = selectUserId(state);
      const current = selectIsSosInProgress(state) ? getActiveSos() : null;
      const realAlert = current?.isTest ? null : current;
      // Neither a test nor a new countdown may replace a real alert.
      if (!userId || (realAlert && (trigger.isTest || trigger.isCountingDown))) return;

      const organizationId = realAlert?.organizationId ?? trigger.organizationId;
      const active = { ...trigger, userId, organizationId, isCancelled: false, alert: null };
      store.dispatch(setActiveSos(active));
      if (active.isCountingDown) return countdownTimer.start(SOS_COUNTDOWN_MS);
      countdownTimer.cancel();
      await Promise.all([saveActiveSos(), enqueueTrigger(active)]);
    },

    async cancelAlert() {
      const active = getActiveSos();
      if (!active) return;
      countdownTimer.cancel();
      if (active.isCountingDown) return void store.dispatch(setActiveSos(null));
      // A queued trigger stays queued, because an attempt may already have reached the server.
      await outbox.enqueueEntry({
        id: device.randomSource.createId(),
        queue: 'sos',
        routeName: 'updateSosAlert',
        input: { params: { id: active.triggerId }, body: { status: 'cancelled' } },
        organizationId: active.organizationId,
        occurredAt: new Date().toISOString(),
      });
      // Marking it after the enqueue keeps the SOS service running until the request is delivered.
      const current = getActiveSos();
      if (current?.triggerId === active.triggerId)
        store.dispatch(setActiveSos({ ...current, isCancelled: true }));
    },

    async clearFinishedAlert() {
      if (selectIsSosInProgress(store.getState())) return;
      store.dispatch(setActiveSos(null));
      for (const entry of store.getState().outbox)
        if (entry.queue === 'sos' && entry.rejection) await outbox.removeEntry(entry.id);
    },
  };
}
