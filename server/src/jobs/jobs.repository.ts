import { sql, type Insertable, type Updateable } from 'kysely';
import { prepareQuery, type Placeholders } from '../database/prepareQuery';
import { executeTransaction, retryDeadlocks } from '../database/retryDeadlocks';
import type { Database } from '../database/tables';
import { splitIntoChunks } from '../utils/collections';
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
  jobs: readonly Omit<Insertable<JobRow>, 'status'>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(jobs, 1000))
    await insertNewJobs(database, { rows: chunk.map(job => ({ status: 'pending', ...job })) });
}

/** Takes no locks: a locking range scan also locks rows of other queues, whose claims would skip them. */
export async function listDueJobIds(
  database: Database,
  { queue, limit, now }: { queue: JobQueue; limit: number; now: Date },
): Promise<string[]> {
  const rows = await database
    .selectFrom('jobs')
    .select('id')
    .where('status', '=', 'pending')
    .where('queue', '=', queue)
    .where('runAt', '<=', now)
    .orderBy('runAt')
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

/** Leases those of `ids` that are still due by moving `runAt` forward. The jobs of a killed process fall due again. */
export function claimJobs(
  database: Database,
  ids: readonly string[],
  { now, leaseEnd }: { now: Date; leaseEnd: Date },
): Promise<ClaimedJob[]> {
  return executeTransaction(database, async transaction => {
    const rows = await transaction
      .selectFrom('jobs')
      .select(['id', 'type', 'payload', 'attemptCount', 'status', 'runAt'])
      .where('id', 'in', ids)
      .forUpdate()
      .skipLocked()
      .execute();
    const jobs = rows.filter(row => row.status === 'pending' && row.runAt <= now);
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
  const update = database.updateTable('jobs').set(changes).where('id', 'in', ids);
  if (ids.length > 0) await retryDeadlocks(database, () => update.execute());
}
