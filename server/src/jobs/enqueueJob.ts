import type * as z from 'zod';
import type { ServerContext } from '../context';
import { runAfterCommit } from '../database/transaction';
import type { JobDefinition, JobQueue } from './defineJob';
import { insertJobs } from './jobs.repository';

type EnqueueOptions = {
  runAt?: Date;
  queue?: JobQueue;
  /** A job whose key is already stored, finished or not, is dropped. */
  deduplicationKey?: string;
};

/** Call it in the transaction of the change that causes the jobs. */
export async function enqueueJobs<Schema extends z.ZodType>(
  context: ServerContext,
  job: JobDefinition<Schema>,
  payloads: readonly z.input<Schema>[],
  { runAt = context.clock.now(), queue = job.queue, deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
  await insertJobs(
    context.database,
    payloads.map(payload => ({
      type: job.type,
      queue,
      runAt,
      deduplicationKey,
      payload: JSON.stringify(payload),
    })),
  );
  runAfterCommit(context, () => context.wakeJobQueue(queue));
}

export function enqueueJob<Schema extends z.ZodType>(
  context: ServerContext,
  job: JobDefinition<Schema>,
  payload: z.input<Schema>,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(context, job, [payload], options);
}
