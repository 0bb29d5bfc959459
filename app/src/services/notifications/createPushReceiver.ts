import { MINUTE_MS, type Notification, type PushReceiver } from '@gatefold/contract';
import * as z from 'zod';
import { selectUserId } from '@store/session.slice';
import { createPersistedValue } from '../persistedValue';
import type { Controller, RuntimeCore } from '../runtime.types';

/** Further missed notifications are in the inbox only. */
const CATCH_UP_LIMIT = 20;
/** Transactions can commit out of order, so each catch-up reaches back behind the previous one. */
const CATCH_UP_OVERLAP_MS = 5 * MINUTE_MS;
const RECEIVED_ID_LIMIT = 300;

const receiptLogSchema = z.object({
  userId: z.string(),
  /** A catch-up ignores notifications that were created earlier. */
  minimumCreatedAtMs: z.number(),
  receivedIds: z.array(z.string()),
});

/** The app's half of `PushGateway`: each notification once, from the socket or a catch-up request. */
export function createPushReceiver({
  device,
  store,
  api,
  realtime,
  addCleanup,
}: RuntimeCore): PushReceiver & Controller {
  const { reportError } = device.crashReporter;
  const storedLog = createPersistedValue(device, {
    name: 'notificationReceipts',
    version: 1,
    schema: receiptLogSchema,
  });
  const handlers = new Set<(notification: Notification) => void>();
  let log: z.infer<typeof receiptLogSchema> = {
    userId: '',
    minimumCreatedAtMs: 0,
    receivedIds: [],
  };
  // A catch-up can skip a notification as old just before its push arrives.
  const skippedIds = new Set<string>();
  let registeredToken: string | undefined;

  function updateLog(changes: Partial<typeof log>): void {
    log = { ...log, ...changes };
    storedLog.save(log).catch(reportError);
  }

  function receiveNotification(notification: Notification, minimumCreatedAtMs?: number): void {
    const isLiveAfterSkip = minimumCreatedAtMs === undefined && skippedIds.delete(notification.id);
    if (log.receivedIds.includes(notification.id) && !isLiveAfterSkip) return;
    updateLog({ receivedIds: [...log.receivedIds, notification.id].slice(-RECEIVED_ID_LIMIT) });
    if (Date.parse(notification.createdAt) < (minimumCreatedAtMs ?? 0))
      return void skippedIds.add(notification.id);
    for (const handler of handlers) handler(notification);
  }

  async function fetchMissedNotifications(): Promise<void> {
    const token = registeredToken;
    const query = { isRead: false, isMuted: false, limit: CATCH_UP_LIMIT };
    // After a failure, the next resync is the retry.
    const page = await api.call('listNotifications', { query }, { token }).catch(() => undefined);
    if (!page || token !== store.getState().session.token) return;
    for (const notification of [...page.items].reverse())
      receiveNotification(notification, log.minimumCreatedAtMs);
    // From here on the limit is a server time, so a wrong phone clock hides nothing.
    const [newest] = page.items;
    updateLog({
      minimumCreatedAtMs: newest ? Date.parse(newest.createdAt) - CATCH_UP_OVERLAP_MS : 0,
    });
  }

  return {
    async start() {
      log = (await storedLog.load().catch(reportError)) ?? log;
      addCleanup(
        realtime.subscribe('notification.created', notification =>
          receiveNotification(notification),
        ),
        realtime.subscribe('resync', fetchMissedNotifications),
      );
    },
    register(token) {
      registeredToken = token;
      const userId = selectUserId(store.getState());
      if (userId && userId !== log.userId)
        updateLog({ userId, minimumCreatedAtMs: Date.now(), receivedIds: [] });
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
