import type * as z from 'zod';
import type { ServerContext } from '../context';
import { insertBeforeCommit } from '../database/groupCommit';
import { runAfterCommit } from '../database/transaction';
import { createId } from '../utils/ids';
import type { JobDefinition, JobQueue } from './defineJob';
import { insertJobs } from './jobs.repository';

type EnqueueOptions<Payload> = {
  runAt?: Date;
  queue?: JobQueue;
  /** A job whose key is already stored, finished or not, is dropped. */
  deduplicationKey?: string;
  /**
   * For jobs with no `runAt` or `deduplicationKey`. If this process has free slots, it stores the
   * jobs as leased and calls this at commit, which saves claiming them. A retry calls `job.run`.
   */
  runAtCommit?(payload: Payload, context: ServerContext): Promise<void>;
};

/** Call it in the transaction of the change that causes the jobs. */
export async function enqueueJobs<Schema extends z.ZodType>(
  context: ServerContext,
  job: JobDefinition<Schema>,
  payloads: readonly z.input<Schema>[],
  options: EnqueueOptions<z.input<Schema>> = {},
): Promise<void> {
  const { runAt = context.clock.now(), queue = job.queue, deduplicationKey, runAtCommit } = options;
  const worker = context.getQueueWorker(queue);
  const leaseEnd = runAtCommit && worker.offerLease(payloads.length);
  const storedJobs = payloads.map(payload => ({
    id: createId(),
    attemptCount: 0,
    type: job.type,
    queue,
    runAt: leaseEnd ?? runAt,
    deduplicationKey,
    payload: JSON.stringify(payload),
  }));
  await insertBeforeCommit(context, insertJobs, storedJobs);
  runAfterCommit(context, () => {
    if (leaseEnd) {
      for (const [index, storedJob] of storedJobs.entries())
        worker.startLeasedJob(storedJob, context =>
          runAtCommit(payloads[index] as z.input<Schema>, context),
        );
    } else if (runAt <= context.clock.now()) {
      worker.claimDueJobs();
    }
  });
}

export function enqueueJob<Schema extends z.ZodType>(
  context: ServerContext,
  job: JobDefinition<Schema>,
  payload: z.input<Schema>,
  options?: EnqueueOptions<z.input<Schema>>,
): Promise<void> {
  return enqueueJobs(context, job, [payload], options);
}
