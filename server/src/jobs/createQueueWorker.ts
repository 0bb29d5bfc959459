import { addMilliseconds } from '@gatefold/contract';
import type { ServerContext } from '../context';
import type { JobQueue } from './defineJob';
import { executeJob } from './executeJob';
import { claimJobs, updateJobs } from './jobs.repository';

/** A job of a killed process runs again after at most this long. */
const LEASE_DURATION_MS = 8000;

const CONCURRENCY_LIMITS: Record<JobQueue, number> = {
  urgent: 8,
  sms: 8,
  push: 8,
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

  async function startJobs(limit: number): Promise<void> {
    // A job whose lease expired is claimed again, and can finish before the claim does.
    const runningIds = new Set(runningJobs.keys());
    const jobs = await claimJobs(context.database, {
      queue,
      limit,
      now: context.clock.now(),
      leaseEnd: getLeaseEnd(),
    });
    for (const job of jobs.filter(({ id }) => !runningIds.has(id))) {
      const execution = executeJob(context, queue, job)
        .catch(logFailure)
        .finally(() => {
          runningJobs.delete(job.id);
          claimDueJobs();
        });
      runningJobs.set(job.id, execution);
    }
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
