import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import type { ServerContext } from '../context';
import type { JobQueue, RecurringJobDefinition } from './defineJob';
import { updateJobs, type ClaimedJob } from './jobs.repository';
import { pruningJobs } from './retention';

/** The delay doubles from one second up to `maximumDelayMs`. Each policy lasts about a day. */
const RETRY_POLICIES: Record<JobQueue, { maximumDelayMs: number; attemptLimit: number }> = {
  urgent: { maximumDelayMs: 10 * SECOND_MS, attemptLimit: 8640 },
  sms: { maximumDelayMs: 10 * SECOND_MS, attemptLimit: 8640 },
  push: { maximumDelayMs: MINUTE_MS, attemptLimit: 1440 },
  mail: { maximumDelayMs: 5 * MINUTE_MS, attemptLimit: 300 },
  bulkMail: { maximumDelayMs: 5 * MINUTE_MS, attemptLimit: 300 },
  default: { maximumDelayMs: 5 * MINUTE_MS, attemptLimit: 300 },
};

export type JobAttempt = (context: ServerContext) => Promise<void>;

export function listRecurringJobs({ modules }: ServerContext): RecurringJobDefinition[] {
  return [...pruningJobs, ...modules.flatMap(module => module.recurringJobs ?? [])];
}

async function runJobDefinition(context: ServerContext, job: ClaimedJob): Promise<void> {
  const definition = context.modules
    .flatMap(module => module.jobs ?? [])
    .find(({ type }) => type === job.type);
  if (!definition) throw new Error(`No module defines the job type ${job.type}`);
  await definition.run(definition.payloadSchema.parse(JSON.parse(job.payload ?? 'null')), context);
}

/** Runs a claimed job and stores the outcome. */
export async function executeJob(
  context: ServerContext,
  queue: JobQueue,
  job: ClaimedJob,
  {
    markJobDone,
    runAttempt = () => runJobDefinition(context, job),
  }: { markJobDone(id: string): Promise<void>; runAttempt?: JobAttempt },
): Promise<void> {
  const { database, clock } = context;
  const recurringJob =
    queue === 'default' && listRecurringJobs(context).find(({ type }) => type === job.type);

  try {
    if (recurringJob) {
      const isUnfinished = (await recurringJob.run(context)) === 'unfinished';
      await updateJobs(database, [job.id], {
        attemptCount: 0,
        runAt: addMilliseconds(clock.now(), isUnfinished ? SECOND_MS : recurringJob.intervalMs),
      });
      return;
    }
    await runAttempt(context);
    await markJobDone(job.id);
  } catch (error) {
    const attemptCount = job.attemptCount + 1;
    const { maximumDelayMs, attemptLimit } = RETRY_POLICIES[queue];
    context.logger.warn({ err: error, jobType: job.type, attemptCount }, 'Job failed');
    const delayMs = Math.min(maximumDelayMs, SECOND_MS * 2 ** job.attemptCount);
    await updateJobs(database, [job.id], {
      attemptCount,
      runAt: addMilliseconds(clock.now(), delayMs),
      ...(!recurringJob && attemptCount >= attemptLimit && { status: 'failed', payload: null }),
    });
  }
}
