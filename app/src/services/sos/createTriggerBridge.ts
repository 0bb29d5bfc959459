import { createSelector } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { SosTriggerSettings } from '@device/types';
import { watchState } from '@store/createStore';
import { selectUserId } from '@store/session.slice';
import {
  selectButtonMembership,
  selectSosDeliveryState,
  selectSosSettings,
} from '@store/sos.selectors';
import { setSosSettings, sosSettingsSchema, type SosSettings } from '@store/sos.slice';
import { createPersistedValue, createTaskQueue } from '../persistedValue';
import type { Controller, RuntimeCore } from '../runtime.types';
import type { SosSender } from './createSosSender';

export type TriggerBridge = Controller & {
  /** Moves the stored button triggers to the outbox. It never rejects. */
  drainTriggers(): Promise<void>;
  updateSettings(changes: Partial<SosSettings>): void;
};

const selectTriggerSettings = createSelector(
  [selectSosSettings, selectButtonMembership],
  ({ isEnabled, pattern }, membership): SosTriggerSettings => ({
    isEnabled: isEnabled && membership !== undefined,
    pattern,
    dialNumber:
      membership?.organization.onDutyPhone ?? membership?.organization.emergencyNumber ?? null,
  }),
);

/** Connects the native trigger: settings and alert state go out, and stored triggers come in. */
export function createTriggerBridge(
  { device, store, addCleanup }: RuntimeCore,
  sender: SosSender,
): TriggerBridge {
  const { sosTrigger } = device;
  const { reportError } = device.crashReporter;
  const runInOrder = createTaskQueue();
  const storedSettings = createPersistedValue(device, {
    name: 'sosSettings',
    version: 1,
    schema: z.record(z.string(), sosSettingsSchema),
  });

  const applySettings = (): Promise<void> =>
    sosTrigger.applySettings(selectTriggerSettings(store.getState())).catch(reportError);
  const applyAlertState = (): Promise<void> =>
    sosTrigger.setAlertState(selectSosDeliveryState(store.getState())).catch(reportError);

  async function transferTriggers(): Promise<void> {
    for (const { id, triggeredAtMs } of await sosTrigger.getPendingTriggers()) {
      const membership = selectButtonMembership(store.getState());
      // Without a membership the trigger is dropped, so that it is never sent in another user's name.
      if (membership) {
        await sender.raiseAlert({
          triggerId: id.toLowerCase(),
          organizationId: membership.organizationId,
          trigger: 'button',
          isTest: false,
          isCountingDown: false,
          triggeredAt: new Date(triggeredAtMs).toISOString(),
        });
      }
      await sosTrigger.acknowledgeTrigger(id);
    }
  }

  const drainTriggers = (): Promise<void> =>
    runInOrder(() => transferTriggers().catch(reportError).then(applyAlertState));

  return {
    drainTriggers,
    async start() {
      store.dispatch(setSosSettings((await storedSettings.load().catch(reportError)) ?? {}));
      addCleanup(
        watchState(store, selectTriggerSettings, applySettings),
        watchState(store, selectSosDeliveryState, applyAlertState),
        sosTrigger.subscribeToTriggers(drainTriggers),
      );
      await Promise.all([drainTriggers(), applySettings()]);
    },
    updateSettings(changes) {
      const state = store.getState();
      const userId = selectUserId(state);
      if (!userId) return;
      store.dispatch(setSosSettings({ [userId]: { ...selectSosSettings(state), ...changes } }));
      storedSettings.save(store.getState().sos.settingsByUserId).catch(reportError);
    },
  };
}
