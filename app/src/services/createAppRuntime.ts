import { weakMapMemoize } from '@reduxjs/toolkit';
import type { DeviceServices } from '@device/types';
import { createI18n, getDeviceLanguage } from '@i18n/createI18n';
import { createLocalization } from '@i18n/createLocalization';
import { createStore } from '@store/createStore';
import { selectOrganizationId } from '@store/session.slice';
import { createApiClient } from './api.client';
import { createGateController, type GateController } from './gate/createGateController';
import {
  createNotificationsController,
  type NotificationsController,
} from './notifications/createNotificationsController';
import { createOutbox } from './outbox/createOutbox';
import { createQueryClient, subscribeToServerChanges } from './queryCache';
import { createRealtimeClient } from './realtime.client';
import { createRoundsController, type RoundsController } from './rounds/createRoundsController';
import type { RuntimeBase, RuntimeCore } from './runtime.types';
import { createSessionController } from './session.controller';
import { createSosController, type SosController } from './sos/createSosController';

export type AppRuntime = RuntimeCore & {
  sos: SosController;
  notifications: NotificationsController;
  gate: GateController;
  rounds: RoundsController;
  /** Resolves when the stored state is restored. It never rejects. */
  ready: Promise<void>;
  stop(): void;
};

/** Builds everything that must work with no UI mounted. `<App>` and the Headless JS tasks share it. */
export function createAppRuntime(device: DeviceServices): AppRuntime {
  const store = createStore();
  const deviceLanguage = getDeviceLanguage();
  const i18n = createI18n(deviceLanguage);
  const getCachedLocalization = weakMapMemoize(createLocalization);
  const cleanups: (() => void)[] = [];

  const base: RuntimeBase = {
    device,
    store,
    i18n,
    api: createApiClient(store, device.environment),
    queryClient: createQueryClient(),
    getLocalization(organizationId = selectOrganizationId(store.getState())) {
      const { preferences, session } = store.getState();
      const organization = session.profile?.memberships.find(
        membership => membership.organizationId === organizationId,
      )?.organization;
      return getCachedLocalization(
        i18n,
        preferences.language ?? deviceLanguage,
        organization?.type,
        organization?.timeZone,
      );
    },
    addCleanup: (...added) => void cleanups.push(...added),
  };
  const core: RuntimeCore = {
    ...base,
    session: createSessionController(base),
    realtime: createRealtimeClient(base),
    outbox: createOutbox(base),
  };
  const controllers = {
    sos: createSosController(core),
    notifications: createNotificationsController(core),
    gate: createGateController(core),
    rounds: createRoundsController(core),
  };

  async function startControllers(): Promise<void> {
    const { reportError } = device.crashReporter;
    subscribeToServerChanges(core);
    await Promise.all([core.session.start().catch(reportError), core.outbox.restoreEntries()]);
    // The modules subscribe before the outbox delivers and the socket connects.
    await Promise.all(
      Object.values(controllers).map(controller => controller.start().catch(reportError)),
    );
    await Promise.all([core.outbox.start(), core.realtime.start()]).catch(reportError);
  }

  return {
    ...core,
    ...controllers,
    ready: startControllers(),
    stop() {
      for (const cleanup of cleanups.splice(0)) cleanup();
      core.queryClient.clear();
    },
  };
}
