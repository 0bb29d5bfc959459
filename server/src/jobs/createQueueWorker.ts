import { setTimeout } from 'node:timers/promises';
import { addMilliseconds } from '@gatefold/contract';
import type { ServerContext } from '../context';
import { batchSequentialCalls } from '../utils/batchCalls';
import type { JobQueue } from './defineJob';
import { executeJob, type JobAttempt } from './executeJob';
import { claimJobs, listDueJobIds, updateJobs, type ClaimedJob } from './jobs.repository';

/** A job of a killed process runs again after at most this long. */
const LEASE_DURATION_MS = 8000;

const CLAIM_RETRY_DELAY_MS = 20;

/** While jobs finish together, this delay lets more of them share the commit that marks them done. */
const COMPLETION_BATCH_DELAY_MS = 25;

const CONCURRENCY_LIMITS: Record<JobQueue, number> = {
  urgent: 8,
  sms: 8,
  // Each gate entry causes a short push job.
  push: 256,
  mail: 4,
  bulkMail: 2,
  default: 4,
};

export type QueueWorker = {
  claimDueJobs(): void;
  /** The end of a lease on `jobCount` new jobs, or undefined when this worker cannot run them now. */
  offerLease(jobCount: number): Date | undefined;
  /** Runs a job that was stored with an offered lease, with `runAttempt` in place of its definition. */
  startLeasedJob(job: ClaimedJob, runAttempt: JobAttempt): void;
  renewLeases(): void;
  /** The claim and the jobs in progress. */
  listPendingWork(): Promise<void>[];
};

export function createQueueWorker(
  context: ServerContext,
  queue: JobQueue,
  isEnabled: () => boolean,
): QueueWorker {
  const runningJobs = new Map<string, Promise<void>>();
  let activeClaim: Promise<void> | undefined;
  let isClaimRequested = false;

  const getLeaseEnd = (): Date => addMilliseconds(context.clock.now(), LEASE_DURATION_MS);
  const logFailure = (error: unknown): void =>
    context.logger.error({ err: error, queue }, 'Job table is unavailable');
  const getFreeSlotCount = (): number =>
    isEnabled() ? CONCURRENCY_LIMITS[queue] - runningJobs.size : 0;
  const markJobDone = batchSequentialCalls(async (ids: string[]) => {
    const runAt = context.clock.now();
    await updateJobs(context.database, ids, { status: 'done', payload: null, runAt });
    if (ids.length > 2) await setTimeout(COMPLETION_BATCH_DELAY_MS);
  });

  function startJob(job: ClaimedJob, runAttempt?: JobAttempt): void {
    const execution = executeJob(context, queue, job, { markJobDone, runAttempt })
      .catch(logFailure)
      .finally(() => {
        runningJobs.delete(job.id);
        if (isClaimRequested) claimDueJobs();
      });
    runningJobs.set(job.id, execution);
  }

  async function startDueJobs(limit: number): Promise<void> {
    // A job whose lease expired is claimed again, and can finish before the claim does.
    const runningIds = new Set(runningJobs.keys());
    const now = context.clock.now();
    const dueIds = await listDueJobIds(context.database, { queue, limit, now });
    if (dueIds.length === 0) return;
    const jobs = await claimJobs(context.database, dueIds, { now, leaseEnd: getLeaseEnd() });
    for (const job of jobs) if (!runningIds.has(job.id) && !runningJobs.has(job.id)) startJob(job);
    if (dueIds.length === limit) isClaimRequested = true;
    if (jobs.length < dueIds.length) {
      // Whoever holds the skipped rows may not run them, and more jobs may be due behind them.
      await setTimeout(CLAIM_RETRY_DELAY_MS);
      isClaimRequested = true;
    }
  }

  function claimDueJobs(): void {
    const freeSlotCount = getFreeSlotCount();
    // The request is repeated when the active claim or a running job ends.
    isClaimRequested = activeClaim !== undefined || freeSlotCount <= 0;
    if (isClaimRequested) return;
    activeClaim = startDueJobs(freeSlotCount)
      .catch(logFailure)
      .finally(() => {
        activeClaim = undefined;
        if (isClaimRequested) claimDueJobs();
      });
  }

  return {
    claimDueJobs,
    offerLease: jobCount => (jobCount <= getFreeSlotCount() ? getLeaseEnd() : undefined),
    startLeasedJob(job, runAttempt) {
      if (isEnabled() && !runningJobs.has(job.id)) startJob(job, runAttempt);
    },
    renewLeases() {
      updateJobs(context.database, [...runningJobs.keys()], { runAt: getLeaseEnd() }).catch(
        logFailure,
      );
    },
    listPendingWork: () => [...(activeClaim ? [activeClaim] : []), ...runningJobs.values()],
  };
}
