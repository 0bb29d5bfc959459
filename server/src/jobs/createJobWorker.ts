import type { ServerContext } from '../context';
import { createId } from '../utils/ids';
import { createQueueWorker, type QueueWorker } from './createQueueWorker';
import { JOB_QUEUES, type JobQueue } from './defineJob';
import { listRecurringJobs } from './executeJob';
import { insertJobs } from './jobs.repository';

const POLL_INTERVAL_MS = 1000;

export type JobWorker = {
  start(): Promise<void>;
  queueWorkers: Record<JobQueue, QueueWorker>;
  /** Resolves when no job is due or running. */
  runDueJobs(): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
};

export function createJobWorker(context: ServerContext): JobWorker {
  let pollTimer: NodeJS.Timeout | undefined;
  const queueWorkers = Object.fromEntries(
    JOB_QUEUES.map(queue => [
      queue,
      createQueueWorker(context, queue, () => pollTimer !== undefined),
    ]),
  ) as JobWorker['queueWorkers'];
  const workers = Object.values(queueWorkers);

  function pollQueues(): void {
    for (const worker of workers) {
      worker.renewLeases();
      worker.claimDueJobs();
    }
  }

  async function waitUntilIdle(): Promise<void> {
    const pendingWork = workers.flatMap(worker => worker.listPendingWork());
    if (pendingWork.length > 0) await Promise.all(pendingWork).then(waitUntilIdle);
  }

  return {
    async start() {
      await insertJobs(
        context.database,
        listRecurringJobs(context).map(({ type }) => ({
          id: createId(),
          type,
          attemptCount: 0,
          queue: 'default',
          deduplicationKey: type,
          runAt: context.clock.now(),
        })),
      );
      pollTimer = setInterval(pollQueues, POLL_INTERVAL_MS);
      pollQueues();
    },
    queueWorkers,
    runDueJobs() {
      for (const worker of workers) worker.claimDueJobs();
      return waitUntilIdle();
    },
    stop() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      return waitUntilIdle();
    },
  };
}
