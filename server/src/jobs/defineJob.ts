import type * as z from 'zod';
import type { ServerContext } from '../context';

/** Queues run side by side, so slow mail or bulk work never delays `urgent` (SOS) or `sms` jobs. */
export const JOB_QUEUES = ['urgent', 'sms', 'push', 'mail', 'bulkMail', 'default'] as const;
export type JobQueue = (typeof JOB_QUEUES)[number];

/** A job runs at least once, so `run` must be safe to repeat. It throws to be retried. */
export type JobDefinition<Schema extends z.ZodType = z.ZodType> = {
  type: string;
  queue: JobQueue;
  payloadSchema: Schema;
  run(payload: z.output<Schema>, context: ServerContext): Promise<void>;
};

/** Runs on one process at a time, and again `intervalMs` after each run. */
export type RecurringJobDefinition = {
  type: string;
  intervalMs: number;
  /** With `unfinished`, it runs again after a second. */
  run(context: ServerContext): Promise<'unfinished' | undefined> | Promise<void>;
};

export function defineJob<Schema extends z.ZodType>(
  definition: JobDefinition<Schema>,
): JobDefinition<Schema> {
  return definition;
}
