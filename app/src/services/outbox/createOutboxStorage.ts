import * as z from 'zod';
import { outboxEntrySchema, setOutboxEntries, type OutboxEntry } from '@store/outbox.slice';
import { createPersistedValue, createTaskQueue } from '../persistedValue';
import type { RuntimeBase } from '../runtime.types';

type OutboxStorage = {
  /** Applies `change` to the stored entries and to their copy in the store. It never rejects. */
  updateEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void>;
};

export function createOutboxStorage({ device, store }: RuntimeBase): OutboxStorage {
  const storedEntries = createPersistedValue(device, {
    name: 'outbox',
    version: 1,
    schema: z.array(outboxEntrySchema),
  });
  const runInOrder = createTaskQueue();
  // A full or failing storage must not stop an SOS: changes then apply in memory and are stored later.
  let unsavedChanges: Parameters<OutboxStorage['updateEntries']>[0][] = [];

  return {
    updateEntries: change =>
      runInOrder(async () => {
        unsavedChanges.push(change);
        let entries = change(store.getState().outbox);
        try {
          // Reading before each write keeps the entries that another browser tab added.
          entries = unsavedChanges.reduce(
            (result, applyChange) => applyChange(result),
            (await storedEntries.load()) ?? [],
          );
          await storedEntries.save(entries);
          unsavedChanges = [];
        } catch (error) {
          device.crashReporter.reportError(error);
        }
        store.dispatch(setOutboxEntries(entries));
      }),
  };
}
