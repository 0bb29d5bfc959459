import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@gatefold/contract';
import { runInTransaction } from '@gatefold/server/database/transaction';
import { claimJobs, insertJobs, updateJobs } from '@gatefold/server/jobs/jobs.repository';
import { notifyRecipients } from '@gatefold/server/modules/notifications/notifications.service';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestOrganization, hasMysql, runConcurrently, setUpTestServer } from '../support/api';

const server = setUpTestServer();

async function createScenario() {
  const { organizationId, user } = (await createTestOrganization(server)).admin;
  return {
    commitNotifications: (notificationCount, runBeforeCommit = async () => {}) =>
      runInTransaction({ ...server.context, organizationId }, async context => {
        for (let index = 0; index < notificationCount; index++)
          await notifyRecipients(context, [{ userId: user.id, mutedModule: null }], {
            type: 'visitors.arrived',
            params: { name: 'Marta' },
          });
        await runBeforeCommit();
      }),
    async listPushes() {
      await server.runDueJobs();
      return server.pushGateway.listPushes(user.id);
    },
  };
}

test('sends no push for a transaction that rolls back', async () => {
  const { commitNotifications, listPushes } = await createScenario();
  await expect(commitNotifications(1, () => Promise.reject(new Error('Rollback')))).rejects.toThrow(
    'Rollback',
  );
  server.clock.advanceTime(10 * SECOND_MS);
  expect(await listPushes()).toEqual([]);
});

test('runs a leased job whose process stopped before starting it, with the same push payload', async () => {
  const { commitNotifications, listPushes } = await createScenario();
  await commitNotifications(1);
  const [immediatePush] = await listPushes();

  await commitNotifications(1, async () => void server.stopJobWorker());
  await server.restartServer();
  expect(await listPushes()).toEqual([]);
  server.clock.advanceTime(10 * SECOND_MS);
  expect(await listPushes()).toEqual([{ ...immediatePush, id: expect.any(String) }]);
});

test('runs each job once when a backlog exceeds the concurrency limit of its queue', async () => {
  const { commitNotifications, listPushes } = await createScenario();
  await server.stopJobWorker();
  await commitNotifications(300);
  await server.restartServer();

  const pushIds = (await listPushes()).map(push => push.id);
  expect([pushIds.length, new Set(pushIds).size]).toEqual([300, 300]);
});

test('concurrent gate entries each store and push one notification, and a refused repeat none', async () => {
  const { admin } = await createTestOrganization(server);
  const validFrom = server.clock.now().toISOString();
  const validTo = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const passes = await runConcurrently(20, index =>
    admin.call('createPass', {
      body: { visitorName: `Guest ${index}`, type: 'guest', multiUse: true, validFrom, validTo },
    }),
  );

  // A repeated id fails its insert after its notification was queued, which also fails its group.
  await Promise.all(
    [...passes, ...passes.slice(-3)].map(({ id, code }) =>
      admin.call('createAccessEvent', { body: { id, code, direction: 'in', decision: 'allow' } }),
    ),
  );
  await server.runDueJobs();

  const expectedIds = passes.map(pass => pass.id).sort();
  const listRecordIds = notifications => notifications.map(({ recordId }) => recordId).sort();
  expect(listRecordIds(server.pushGateway.listPushes(admin.user.id))).toEqual(expectedIds);
  expect(listRecordIds((await admin.call('listNotifications')).items)).toEqual(expectedIds);
});

test.skipIf(!hasMysql).each([
  ['claimJobs', (id, now, runAt) => claimJobs(server.database, [id], { now, leaseEnd: runAt })],
  ['updateJobs', (id, _now, runAt) => updateJobs(server.database, [id], { runAt })],
])('%s is repeated after a deadlock with a scan of the job index', async (_name, writeJob) => {
  const [dueAt, expectedRunAt] = [new Date('2090-01-01'), new Date('2090-01-02')];
  const buildJob = () => ({
    id: randomUUID(),
    type: 'test',
    queue: 'mail',
    attemptCount: 0,
    runAt: dueAt,
  });
  const job = buildJob();
  await insertJobs(server.database, [job]);

  let write;
  await server.database.transaction().execute(async database => {
    // InnoDB rolls back the transaction that has written fewer rows.
    await insertJobs(database, Array.from({ length: 20 }, buildJob));
    await sql`select id from jobs where status = 'pending' and queue = 'mail' lock in share mode`.execute(
      database,
    );
    write = writeJob(job.id, dueAt, expectedRunAt);
    const lockWaits = sql`select 1 from information_schema.innodb_trx
      where trx_state = 'LOCK WAIT' and trx_query like ${`%${job.id}%`}`;
    // InnoDB refreshes this table only after 100 ms without a read.
    await expect
      .poll(async () => (await lockWaits.execute(server.database)).rows, {
        interval: 200,
        timeout: 10_000,
      })
      .toHaveLength(1);
    await database.selectFrom('jobs').selectAll().where('id', '=', job.id).forUpdate().execute();
  });

  await write;
  expect(
    await server.database.selectFrom('jobs').select('runAt').where('id', '=', job.id).execute(),
  ).toEqual([{ runAt: expectedRunAt }]);
});
