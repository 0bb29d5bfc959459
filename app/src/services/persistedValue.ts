import * as z from 'zod';
import type { DeviceServices } from '@device/types';

export type PersistedValue<Value> = {
  /** Resolves to undefined when nothing is stored. */
  load(): Promise<Value | undefined>;
  /** Undefined removes the value. */
  save(value: Value | undefined): Promise<void>;
};

/** Runs asynchronous tasks one at a time, in the order of the calls. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * A value in the device's key-value storage. A released format must stay readable: add optional
 * fields, or raise `version` and convert the earlier versions on load.
 */
export function createPersistedValue<Schema extends z.ZodType>(
  { keyValueStorage, crashReporter }: Pick<DeviceServices, 'keyValueStorage' | 'crashReporter'>,
  { name, version, schema }: { name: string; version: number; schema: Schema },
): PersistedValue<z.input<Schema>> {
  const key = `gatefold.${name}`;
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const runInOrder = createTaskQueue();

  return {
    load: () =>
      runInOrder(async () => {
        const text = await keyValueStorage.getItem(key);
        if (text === null) return undefined;
        try {
          const envelope = JSON.parse(text);
          envelopeSchema.parse(envelope);
          return envelope.value;
        } catch {
          // The copy keeps the next save from destroying the data.
          await keyValueStorage.setItem(`${key}.unreadable`, text);
          crashReporter.reportError(
            new Error(`Stored value ${key} does not match format version ${version}`),
          );
          return undefined;
        }
      }),
    save: value =>
      runInOrder(() =>
        value === undefined
          ? keyValueStorage.removeItem(key)
          : keyValueStorage.setItem(key, JSON.stringify({ version, value })),
      ),
  };
}
