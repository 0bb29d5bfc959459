import type { RouteInput } from '@gatefold/contract';
import { localRunSchema, setLocalRun, type LocalRun } from '@store/rounds.slice';
import { createPersistedValue, createTaskQueue } from '../persistedValue';
import type { RuntimeCore } from '../runtime.types';
import { selectLocalRun } from './localRun';

type QueuedRouteName =
  'createRoundRun' | 'createCheckpointVisit' | 'updateCheckpointVisit' | 'finishRoundRun';

type RunChange = (run: LocalRun) => LocalRun | Promise<LocalRun>;

type RunRecorder = {
  restoreRun(): Promise<void>;
  saveRun(run: LocalRun): Promise<void>;
  /** Changes apply one at a time. A run that is past its deadline ends before `change` receives it. */
  changeRun(change: RunChange): Promise<void>;
  /** As `changeRun`, but skips `change` for a run that has ended. */
  changeActiveRun(change: RunChange): Promise<void>;
  /** Call it before the run is saved, so that a crash in between repeats a request and loses none. */
  enqueueRequest<Name extends QueuedRouteName>(
    run: LocalRun,
    routeName: Name,
    input: RouteInput<Name>,
    label?: string,
  ): Promise<void>;
};

export function createRunRecorder({ device, store, outbox }: RuntimeCore): RunRecorder {
  const storedRun = createPersistedValue(device, {
    name: 'roundRun',
    version: 1,
    schema: localRunSchema,
  });
  const runInOrder = createTaskQueue();

  async function saveRun(run: LocalRun): Promise<void> {
    await storedRun.save(run).catch(device.crashReporter.reportError);
    store.dispatch(setLocalRun(run));
  }

  function changeRun(change: RunChange): Promise<void> {
    return runInOrder(async () => {
      const run = selectLocalRun(store.getState());
      if (!run) return;
      const isOverdue = !run.endedAt && Date.now() >= Date.parse(run.deadlineAt);
      const changedRun = await change(isOverdue ? { ...run, endedAt: run.deadlineAt } : run);
      if (changedRun !== run) await saveRun(changedRun);
    });
  }

  return {
    saveRun: run => runInOrder(() => saveRun(run)),
    restoreRun: async () => void store.dispatch(setLocalRun((await storedRun.load()) ?? null)),
    changeRun,
    changeActiveRun: change => changeRun(run => (run.endedAt ? run : change(run))),
    enqueueRequest: (run, routeName, input, label = run.routeName) =>
      outbox.enqueueEntry({
        id: device.randomSource.createId(),
        queue: 'rounds',
        routeName,
        input,
        label,
        organizationId: run.organizationId,
        occurredAt: new Date().toISOString(),
      }),
  };
}
