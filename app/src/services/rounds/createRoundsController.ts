import {
  buildLabelProofInput,
  listReachedCheckpointIndexes,
  SECOND_MS,
  selectScheduledRound,
  UNSCHEDULED_ROUND_ALLOWANCE_MS,
  type Checkpoint,
  type CheckpointNote,
  type RoundRoute,
  type RoundRun,
  type RouteInput,
  type ScheduledRound,
} from '@gatefold/contract';
import type { Position, Unsubscribe } from '@device/types';
import { watchState } from '@store/createStore';
import { localRunSchema, setGuardPosition, type LocalRun } from '@store/rounds.slice';
import { createTimer } from '@utils/createTimer';
import type { Controller, RuntimeCore } from '../runtime.types';
import { createRunRecorder } from './createRunRecorder';
import { findVisit, selectActiveRun, selectGuardMembership, selectTrackedRunId } from './localRun';
import { startPlanSync } from './roundPlan';

/** Also checked on every position, so this only bounds how long a stationary phone reads its location. */
const DEADLINE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export type RoundsController = Controller & {
  /** `scheduledRounds` gives the deadline until the server confirms it. */
  startRun(route: RoundRoute, scheduledRounds: readonly ScheduledRound[]): Promise<void>;
  /** Continues a run that the guard started on another device. */
  resumeRun(run: RoundRun): Promise<void>;
  /** Resolves to the label's checkpoint, or to undefined when the route has no such label. */
  scanLabel(labelText: string): Promise<Checkpoint | undefined>;
  saveNote(checkpointIndex: number, note: CheckpointNote): Promise<void>;
  finishRun(note?: string | null): Promise<void>;
};

export function createRoundsController(core: RuntimeCore): RoundsController {
  const { device, store, outbox, addCleanup } = core;
  const { restoreRun, saveRun, changeRun, changeActiveRun, enqueueRequest } =
    createRunRecorder(core);
  const deadlineTimer = createTimer(device.scheduler, checkDeadline);
  let stopWatcher: Unsubscribe | undefined;

  /** Parsing drops the positions that a run from the server includes. */
  function buildLocalRun(run: Omit<LocalRun, 'organizationId' | 'memberId'>): LocalRun {
    const membership = selectGuardMembership(store.getState());
    return localRunSchema.parse({
      ...run,
      organizationId: membership?.organizationId,
      memberId: membership?.id,
    });
  }

  async function addVisit(
    run: LocalRun,
    body: RouteInput<'createCheckpointVisit'>['body'],
  ): Promise<LocalRun> {
    const { checkpointIndex } = body;
    const at = new Date().toISOString();
    await enqueueRequest(
      run,
      'createCheckpointVisit',
      { params: { id: run.id }, body: { ...body, at } },
      run.checkpoints[checkpointIndex]?.name,
    );
    device.feedback.vibrate();
    return { ...run, visits: [...run.visits, { checkpointIndex, at, note: null, photoIds: [] }] };
  }

  function handlePosition(position: Position): void {
    store.dispatch(setGuardPosition(position));
    const { timestampMs, ...reportedPosition } = position;
    changeActiveRun(async run => {
      const visitedIndexes = run.visits.map(visit => visit.checkpointIndex);
      let changedRun = run;
      for (const checkpointIndex of listReachedCheckpointIndexes(
        run.checkpoints,
        visitedIndexes,
        position,
      ))
        changedRun = await addVisit(changedRun, { ...reportedPosition, checkpointIndex });
      return changedRun;
    }).catch(device.crashReporter.reportError);
  }

  function updateWatcher(): void {
    stopWatcher?.();
    stopWatcher = selectTrackedRunId(store.getState())
      ? device.locationProvider.watchPosition(handlePosition)
      : undefined;
    store.dispatch(setGuardPosition(null));
  }

  function checkDeadline(): void {
    if (!selectActiveRun(store.getState())) return;
    deadlineTimer.start(DEADLINE_CHECK_INTERVAL_MS);
    void changeActiveRun(run => run);
  }

  /** Takes the allowance and not the instant, because the two clocks can differ. */
  function applyServerDeadline({ id, startedAt, deadlineAt }: RoundRun): Promise<void> {
    const allowanceMs = Date.parse(deadlineAt) - Date.parse(startedAt);
    return changeActiveRun(run =>
      run.id === id
        ? { ...run, deadlineAt: new Date(Date.parse(run.startedAt) + allowanceMs).toISOString() }
        : run,
    );
  }

  return {
    async start() {
      addCleanup(
        watchState(store, selectTrackedRunId, updateWatcher),
        watchState(store, state => selectActiveRun(state)?.deadlineAt, checkDeadline),
        outbox.subscribeToDeliveries('createRoundRun', applyServerDeadline),
        deadlineTimer.cancel,
        () => stopWatcher?.(),
      );
      await Promise.all([restoreRun(), startPlanSync(core)]);
    },

    async startRun({ id: routeId, name, version, checkpoints }, scheduledRounds) {
      const nowMs = Date.now();
      const scheduledRound = selectScheduledRound(
        scheduledRounds.filter(round => round.routeId === routeId),
        nowMs,
      );
      const run = buildLocalRun({
        id: device.randomSource.createId(),
        routeName: name,
        checkpoints,
        startedAt: new Date(nowMs).toISOString(),
        deadlineAt:
          scheduledRound?.deadlineAt ??
          new Date(nowMs + UNSCHEDULED_ROUND_ALLOWANCE_MS).toISOString(),
        endedAt: null,
        visits: [],
      });
      await enqueueRequest(run, 'createRoundRun', {
        body: { id: run.id, routeId, routeVersion: version, startedAt: run.startedAt },
      });
      await saveRun(run);
    },

    async resumeRun(run) {
      if (store.getState().rounds.run?.id !== run.id) await saveRun(buildLocalRun(run));
    },

    async scanLabel(labelText) {
      const labelHash = await device.hashText(labelText);
      let checkpoint: Checkpoint | undefined;
      await changeActiveRun(async run => {
        const checkpointIndex = run.checkpoints.findIndex(
          candidate => candidate.labelHash === labelHash,
        );
        checkpoint = run.checkpoints[checkpointIndex];
        if (!checkpoint || findVisit(run, checkpointIndex)) return run;
        return addVisit(run, {
          checkpointIndex,
          labelProof: await device.hashText(buildLabelProofInput(run.id, labelText)),
        });
      });
      return checkpoint;
    },

    // A note that is being typed at the deadline is still saved.
    saveNote: (checkpointIndex, { note = null, photoIds = [] }) =>
      changeRun(async run => {
        await enqueueRequest(
          run,
          'updateCheckpointVisit',
          {
            params: { id: run.id, checkpointIndex: String(checkpointIndex) },
            body: { note, photoIds },
          },
          run.checkpoints[checkpointIndex]?.name,
        );
        const visits = run.visits.map(visit =>
          visit.checkpointIndex === checkpointIndex ? { ...visit, note, photoIds } : visit,
        );
        return { ...run, visits };
      }),

    finishRun: note =>
      changeRun(async run => {
        const endedAt = run.endedAt ?? new Date().toISOString();
        await enqueueRequest(run, 'finishRoundRun', {
          params: { id: run.id },
          body: { endedAt, note },
        });
        return { ...run, endedAt };
      }),
  };
}
