import type * as z from 'zod';
import type { OrganizationContext, ServerContext } from '../context';
import { runInTransaction } from '../database/transaction';
import type { JobDefinition, JobQueue } from './defineJob';

/** A job that runs in one transaction, for the organization of its payload. */
export function defineOrganizationJob<
  Schema extends z.ZodType<{ organizationId: string }>,
>(definition: {
  type: string;
  queue?: JobQueue;
  payloadSchema: Schema;
  run(payload: z.output<Schema>, context: OrganizationContext): Promise<void>;
}): JobDefinition<Schema> {
  return {
    queue: 'default',
    ...definition,
    run: (payload, context) =>
      runInTransaction({ ...context, organizationId: payload.organizationId }, context =>
        definition.run(payload, context),
      ),
  };
}

/**
 * Runs `processRecord` in a transaction of its own for each record that a recurring job found. A
 * failure is logged and left for the next run, so that it blocks no other record or organization.
 */
export async function processDueRecords<DueRecord extends { id: string; organizationId: string }>(
  context: ServerContext,
  records: readonly DueRecord[],
  processRecord: (context: OrganizationContext, record: DueRecord) => Promise<void>,
): Promise<void> {
  for (const record of records) {
    const { id: recordId, organizationId } = record;
    try {
      await runInTransaction({ ...context, organizationId }, context =>
        processRecord(context, record),
      );
    } catch (error) {
      context.logger.error(
        { err: error, organizationId, recordId },
        'Recurring job failed for a record',
      );
    }
  }
}
