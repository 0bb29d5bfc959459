import {
  isPermissionGranted,
  type Permission,
  type RouteInput,
  type RouteName,
  type RouteResult,
} from '@gatefold/contract';
import type { Unsubscribe } from '@device/types';
import { watchState, type RootState } from '@store/createStore';
import { OUTBOX_QUEUES, type OutboxEntry, type OutboxQueue } from '@store/outbox.slice';
import { selectUserId } from '@store/session.slice';
import { createTimer } from '@utils/createTimer';
import { RequestError } from '../api.errors';
import type { Controller, RuntimeBase } from '../runtime.types';
import { createOutboxStorage } from './createOutboxStorage';

const OUTBOX_RETRY_INTERVAL_MS = 10_000;

/** A 401 keeps the entry for the next sign-in. */
const RETRYABLE_STATUSES = [401, 408, 429];

type NewEntry<Name extends RouteName> = Omit<
  OutboxEntry,
  'routeName' | 'input' | 'userId' | 'rejection'
> & { routeName: Name; input: RouteInput<Name> };

export type Outbox = Controller & {
  restoreEntries(): Promise<void>;
  /** Resolves once the entry is stored; sending follows. It replaces a stored entry with the same id. */
  enqueueEntry<Name extends RouteName>(entry: NewEntry<Name>): Promise<void>;
  removeEntry(id: string): Promise<void>;
  /** Sends a rejected entry again. */
  retryEntry(id: string): Promise<void>;
  /** The entry is removed after `listener` settles, so a crash in between sends it again. */
  subscribeToDeliveries<Name extends RouteName>(
    routeName: Name,
    listener: (result: RouteResult<Name>, entry: OutboxEntry) => unknown,
  ): Unsubscribe;
};

/** Whether the signed-in user may see and send `entry`. */
export function canSendEntry({ session: { profile } }: RootState, entry: OutboxEntry): boolean {
  if (entry.userId === profile?.user.id) return true;
  const role = profile?.memberships.find(
    ({ organizationId }) => organizationId === entry.organizationId,
  )?.role;
  return Boolean(
    role &&
    entry.transferPermission &&
    isPermissionGranted(role.permissions, entry.transferPermission as Permission),
  );
}

/** Delivers requests at least once, across lost connections and restarts. Their routes must be idempotent. */
export function createOutbox(runtime: RuntimeBase): Outbox {
  const { device, store, api, addCleanup } = runtime;
  const { updateEntries } = createOutboxStorage(runtime);
  const subscriptions = new Set<{
    routeName: string;
    listener: (result: never, entry: OutboxEntry) => unknown;
  }>();
  const activeQueues = new Set<OutboxQueue>();
  const requestedQueues = new Set<OutboxQueue>();
  const retryTimer = createTimer(device.scheduler, flushQueues);
  let isRunning = false;

  function findNextEntry(queue: OutboxQueue): OutboxEntry | undefined {
    const state = store.getState();
    return state.outbox.find(
      entry => entry.queue === queue && !entry.rejection && canSendEntry(state, entry),
    );
  }

  /** Resolves to false when the entry must be sent again later. */
  async function sendEntry(entry: OutboxEntry): Promise<boolean> {
    // An entry that was replaced during the request stays in the queue.
    const isSentEntry = ({ id, input }: OutboxEntry): boolean =>
      id === entry.id && JSON.stringify(input) === JSON.stringify(entry.input);
    try {
      const result = await api.call(entry.routeName as RouteName, entry.input as never, {
        organizationId: entry.organizationId,
      });
      if (!isRunning) return false;
      for (const { routeName, listener } of subscriptions) {
        if (routeName === entry.routeName)
          await (async () => listener(result as never, entry))().catch(
            device.crashReporter.reportError,
          );
      }
      await updateEntries(entries => entries.filter(stored => !isSentEntry(stored)));
    } catch (error) {
      if (!(error instanceof RequestError) || RETRYABLE_STATUSES.includes(error.problem.status))
        return false;
      const { code, params } = error.problem;
      await updateEntries(entries =>
        entries.map(stored =>
          isSentEntry(stored) ? { ...stored, rejection: { code, params } } : stored,
        ),
      );
    }
    return true;
  }

  async function flushQueue(queue: OutboxQueue): Promise<void> {
    requestedQueues.add(queue);
    if (activeQueues.has(queue)) return;
    activeQueues.add(queue);
    // A flush that is requested during a failing attempt runs straight after it.
    while (requestedQueues.delete(queue)) {
      let entry = findNextEntry(queue);
      while (isRunning && entry && (await sendEntry(entry))) entry = findNextEntry(queue);
    }
    activeQueues.delete(queue);
  }

  function flushQueues(): void {
    const pendingQueues = isRunning ? OUTBOX_QUEUES.filter(findNextEntry) : [];
    if (pendingQueues.length > 0) retryTimer.start(OUTBOX_RETRY_INTERVAL_MS);
    for (const queue of pendingQueues) void flushQueue(queue);
  }

  return {
    restoreEntries: () => updateEntries(entries => entries),
    async start() {
      isRunning = true;
      addCleanup(
        () => (isRunning = false),
        retryTimer.cancel,
        watchState(store, state => state.session.token, flushQueues),
        watchState(store, state => state.connection, flushQueues),
      );
      flushQueues();
    },
    async enqueueEntry(newEntry) {
      const userId = selectUserId(store.getState());
      if (!userId)
        throw new Error(`Outbox entry for ${newEntry.routeName} requires a signed-in user`);
      const entry = { ...newEntry, userId } as OutboxEntry;
      await updateEntries(entries => [...entries.filter(({ id }) => id !== entry.id), entry]);
      flushQueues();
    },
    removeEntry: id => updateEntries(entries => entries.filter(entry => entry.id !== id)),
    async retryEntry(id) {
      await updateEntries(entries =>
        entries.map(entry => (entry.id === id ? { ...entry, rejection: undefined } : entry)),
      );
      flushQueues();
    },
    subscribeToDeliveries(routeName, listener) {
      const subscription = { routeName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
