import { setTimeout } from 'node:timers/promises';
import { addMilliseconds } from '@gatefold/contract';
import type { ServerContext } from '../context';
import { batchCalls } from '../utils/batchCalls';
import type { JobQueue } from './defineJob';
import { executeJob } from './executeJob';
import { claimJobs, listDueJobIds, updateJobs } from './jobs.repository';

/** A job of a killed process runs again after at most this long. */
const LEASE_DURATION_MS = 8000;

const CLAIM_RETRY_DELAY_MS = 20;

/** While push jobs arrive faster than they are claimed, this delay makes the claims larger. */
const PUSH_BATCH_DELAY_MS = 50;

const CONCURRENCY_LIMITS: Record<JobQueue, number> = {
  urgent: 8,
  sms: 8,
  // Each gate entry causes a short push job, and those of one claim share its two commits.
  push: 256,
  mail: 4,
  bulkMail: 2,
  default: 4,
};

export type QueueWorker = {
  claimDueJobs(): void;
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
  const markJobDone = batchCalls((ids: string[]) =>
    updateJobs(context.database, ids, {
      status: 'done',
      payload: null,
      runAt: context.clock.now(),
    }),
  );

  async function startJobs(limit: number): Promise<void> {
    // A job whose lease expired is claimed again, and can finish before the claim does.
    const runningIds = new Set(runningJobs.keys());
    const now = context.clock.now();
    const dueIds = await listDueJobIds(context.database, { queue, limit, now });
    if (dueIds.length === 0) return;
    const jobs = await claimJobs(context.database, dueIds, { now, leaseEnd: getLeaseEnd() });
    for (const job of jobs.filter(({ id }) => !runningIds.has(id))) {
      const execution = executeJob(context, queue, job, markJobDone)
        .catch(logFailure)
        .finally(() => {
          runningJobs.delete(job.id);
          claimDueJobs();
        });
      runningJobs.set(job.id, execution);
    }
    if (jobs.length < dueIds.length) {
      // Whoever holds the skipped rows may not run them, and more jobs may be due behind them.
      await setTimeout(CLAIM_RETRY_DELAY_MS);
      isClaimRequested = true;
    }
    if (queue === 'push' && jobs.length > 1 && jobs.length < limit)
      await setTimeout(PUSH_BATCH_DELAY_MS);
  }

  function claimDueJobs(): void {
    const freeSlotCount = CONCURRENCY_LIMITS[queue] - runningJobs.size;
    isClaimRequested = activeClaim !== undefined;
    if (activeClaim || freeSlotCount === 0 || !isEnabled()) return;
    activeClaim = startJobs(freeSlotCount)
      .catch(logFailure)
      .finally(() => {
        activeClaim = undefined;
        if (isClaimRequested) claimDueJobs();
      });
  }

  return {
    claimDueJobs,
    renewLeases() {
      updateJobs(context.database, [...runningJobs.keys()], { runAt: getLeaseEnd() }).catch(
        logFailure,
      );
    },
    listPendingWork: () => [...(activeClaim ? [activeClaim] : []), ...runningJobs.values()],
  };
}
