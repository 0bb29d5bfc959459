import { sql, type Insertable, type Updateable } from 'kysely';
import { prepareQuery, type Placeholders } from '../database/prepareQuery';
import type { Database } from '../database/tables';
import { splitIntoChunks } from '../utils/collections';
import { createId } from '../utils/ids';
import type { JobQueue } from './defineJob';
import type { JobsTables } from './jobs.tables';

type JobRow = JobsTables['jobs'];
export type ClaimedJob = Pick<JobRow, 'id' | 'type' | 'payload' | 'attemptCount'>;

const insertNewJobs = prepareQuery(
  (database, { rows }: Placeholders<{ rows: Insertable<JobRow>[] }>) =>
    database
      .insertInto('jobs')
      .values(rows)
      .onDuplicateKeyUpdate({ type: sql.ref('type') }),
);

export async function insertJobs(
  database: Database,
  jobs: readonly Omit<Insertable<JobRow>, 'id' | 'status' | 'attemptCount'>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(jobs, 1000)) {
    await insertNewJobs(database, {
      rows: chunk.map(job => ({ id: createId(), status: 'pending', attemptCount: 0, ...job })),
    });
  }
}

/** Leases due jobs by moving `runAt` forward. The jobs of a killed process fall due again. */
export function claimJobs(
  database: Database,
  { queue, limit, now, leaseEnd }: { queue: JobQueue; limit: number; now: Date; leaseEnd: Date },
): Promise<ClaimedJob[]> {
  return database.transaction().execute(async transaction => {
    const jobs = await transaction
      .selectFrom('jobs')
      .select(['id', 'type', 'payload', 'attemptCount'])
      .where('status', '=', 'pending')
      .where('queue', '=', queue)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(limit)
      .forUpdate()
      .skipLocked()
      .execute();
    await updateJobs(
      transaction,
      jobs.map(job => job.id),
      { runAt: leaseEnd },
    );
    return jobs;
  });
}

export async function updateJobs(
  database: Database,
  ids: readonly string[],
  changes: Updateable<JobRow>,
): Promise<void> {
  if (ids.length > 0)
    await database.updateTable('jobs').set(changes).where('id', 'in', ids).execute();
}
