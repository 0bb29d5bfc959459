import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { DeviceServices } from '@device/types';
import type { Localization } from '@i18n/createLocalization';
import type { AppStore } from '@store/createStore';
import type { ApiClient } from './api.client';
import type { Outbox } from './outbox/createOutbox';
import type { RealtimeClient } from './realtime.client';
import type { SessionController } from './session.controller';

/** Logic that runs outside React, and so also in a Headless JS task. */
export type Controller = {
  /** Restores stored state and subscribes. It must not wait for the network. */
  start(): Promise<void>;
};

export type RuntimeBase = {
  device: DeviceServices;
  store: AppStore;
  api: ApiClient;
  queryClient: QueryClient;
  i18n: i18n;
  /** Default: the active organization's words and time zone. */
  getLocalization(organizationId?: string): Localization;
  /** Registers the ends of subscriptions and timers, for when the runtime stops. */
  addCleanup(...cleanups: (() => void)[]): void;
};

/** What a module's controller builds on. */
export type RuntimeCore = RuntimeBase & {
  session: SessionController;
  realtime: RealtimeClient;
  outbox: Outbox;
};
