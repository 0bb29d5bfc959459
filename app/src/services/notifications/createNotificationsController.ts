import { MINUTE_MS, type Notification, type NotificationType } from '@gatefold/contract';
import * as z from 'zod';
import type { Unsubscribe } from '@device/types';
import { watchState, type RootState } from '@store/createStore';
import { setPendingNotification, type NotificationLink } from '@store/notifications.slice';
import { createDevicePermissionQuery } from '../devicePermissionQuery';
import { createPersistedValue } from '../persistedValue';
import { invalidateTopics } from '../queryCache';
import type { Controller, RuntimeCore } from '../runtime.types';
import { createPushReceiver } from './createPushReceiver';
import { describeNotification } from './describeNotification';

/** They use the alarm channel. Inside the app, the alarm card stands for them. */
const ALARM_TYPES: readonly string[] = [
  'sos.raised',
  'sos.reopened',
  'sos.escalated',
] satisfies NotificationType[];

/** An older one was missed and may be settled. The alarm monitor sounds if its alert is still open. */
const ALARM_MAXIMUM_AGE_MS = 10 * MINUTE_MS;

/** Returns false when it cannot show a banner, and the system then shows the notification. */
type BannerPresenter = (notification: Notification) => boolean;

type PressedNotification = NotificationLink & { id: string };

export type NotificationsController = Controller & {
  /** Marks the notification as read, and opens its record once navigation is ready. */
  openNotification(notification: PressedNotification): void;
  /** Calls `showPrompt` once per installation. A browser prompts only after a click. */
  runFirstPrompt(showPrompt: () => Promise<unknown>): void;
  setBannerPresenter(presenter: BannerPresenter): Unsubscribe;
};

const selectPushToken = ({ session }: RootState): string | null =>
  session.status === 'signedIn' ? session.token : null;

export function createNotificationsController(core: RuntimeCore): NotificationsController {
  const { device, store, api, queryClient, getLocalization, addCleanup } = core;
  const { notificationPresenter, backgroundConnection } = device;
  const { reportError } = device.crashReporter;
  const receiver = createPushReceiver(core);
  const hasPrompted = createPersistedValue(device, {
    name: 'hasPromptedForNotifications',
    version: 1,
    schema: z.boolean(),
  });
  const displayedIds = new Set<string>();
  let presentBanner: BannerPresenter | undefined;

  function presentNotification(notification: Notification): void {
    const { id, type, organizationId, recordId } = notification;
    const isAlarm = ALARM_TYPES.includes(type);
    const ageMs = Date.now() - Date.parse(notification.createdAt);
    const channelId = isAlarm && ageMs < ALARM_MAXIMUM_AGE_MS ? 'sos' : 'general';
    if (channelId === 'general' && presentBanner?.(notification)) return;
    const localization = getLocalization(organizationId);
    // The reminders of one alert replace each other.
    const displayId = (isAlarm && recordId) || id;
    displayedIds.add(displayId);
    notificationPresenter
      .displayNotification({
        ...describeNotification(notification, localization),
        id: displayId,
        channel: { id: channelId, name: localization.t(`notifications.channels.${channelId}`) },
        data: { id, type, organizationId, ...(recordId && { recordId }) },
      })
      .catch(reportError);
  }

  function cancelNotification(id: string): void {
    displayedIds.delete(id);
    notificationPresenter.cancelNotification(id).catch(reportError);
  }

  function openNotification({ id, type, organizationId, recordId }: PressedNotification): void {
    store.dispatch(setPendingNotification({ type, organizationId, recordId }));
    cancelNotification(id);
    // Without a connection the record still opens, and the notification stays unread.
    api.call('markNotificationRead', { params: { id } }).then(
      () => invalidateTopics(queryClient, ['notifications']),
      () => undefined,
    );
  }

  async function runFirstPrompt(showPrompt: () => Promise<unknown>): Promise<void> {
    if (device.environment.platform === 'browser' || (await hasPrompted.load())) return;
    await hasPrompted.save(true);
    await showPrompt();
  }

  function handleTokenChange(token: string | null): void {
    backgroundConnection.setEnabled(token !== null).catch(reportError);
    if (token) receiver.register(token);
    else displayedIds.forEach(cancelNotification);
  }

  return {
    openNotification,
    runFirstPrompt: showPrompt => void runFirstPrompt(showPrompt).catch(reportError),
    setBannerPresenter(presenter) {
      presentBanner = presenter;
      return () => (presentBanner = undefined);
    },
    async start() {
      // Otherwise Home's permission notice arrives after the first paint, and moves the tiles.
      queryClient.query(createDevicePermissionQuery(device, 'notifications')).catch(reportError);
      await receiver.start();
      handleTokenChange(selectPushToken(store.getState()));
      addCleanup(
        receiver.onReceive(presentNotification),
        watchState(store, selectPushToken, handleTokenChange),
        notificationPresenter.subscribeToPresses(({ id, type, organizationId, recordId }) => {
          if (id && type && organizationId)
            openNotification({ id, type, organizationId, recordId: recordId ?? null });
        }),
      );
    },
  };
}
