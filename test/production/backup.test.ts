import { execFileSync } from 'node:child_process';
import { DAY_MS, routes } from '@gatefold/contract';
import { expect, onTestFinished, test } from 'vitest';
import { findExecutable } from '../../dev/findExecutable';
import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { openLocalDatabase, startLocalServer } from '../../dev/startLocalServer';
import { ApiCaller, hasMysql } from '../support/api';
import { createDeployment } from '../support/production';
import { startMysql } from '../support/services';

/** A MySQL server of its own, and the client arguments that name its one database. */
async function createSite() {
  const mysql = await startMysql();
  onTestFinished(mysql.remove);
  const deployment = await createDeployment(`mysql://root@127.0.0.1:${mysql.port}/`);
  onTestFinished(deployment.removeDeployment);
  const clientArguments = [
    '--no-defaults',
    '--user=root',
    `--socket=${mysql.directory}/mysql.sock`,
    new URL(deployment.databaseUrl).pathname.slice(1),
  ];
  return { ...deployment, clientArguments };
}

async function seedDatabase(databaseUrl) {
  const database = openLocalDatabase(databaseUrl);
  const server = await startLocalServer({ database, smsGateway: null });
  const sample = await seedSampleData(server);
  await server.close();
  // No scheduled job may change one copy between the dump and the comparison.
  await database
    .updateTable('jobs')
    .set({ runAt: new Date(Date.now() + DAY_MS) })
    .execute();
  await database.destroy();
  return sample;
}

test.skipIf(!hasMysql || !findExecutable('mysqld') || !findExecutable('mysqldump'))(
  'a dump restored into an empty server gives the same API answers',
  async () => {
    const [original, restored] = [await createSite(), await createSite()];
    const { admin, owner } = (await seedDatabase(original.databaseUrl)).members;
    const settings = { PUBLIC_URL: 'http://localhost' };
    const originalServer = await original.startServer(settings);

    const dump = execFileSync(
      'mysqldump',
      [
        ...original.clientArguments,
        '--single-transaction',
        '--no-tablespaces',
        '--default-character-set=utf8mb4',
      ],
      { maxBuffer: Infinity },
    );
    execFileSync('mysql', restored.clientArguments, { input: dump });
    const servers = [originalServer, await restored.startServer(settings)];

    async function compareAnswers({ token, organizationId }, name, input) {
      const [expected, actual] = await Promise.all(
        servers.map(({ url }) => new ApiCaller(url, token, organizationId).send(name, input)),
      );
      expect(actual.body, name).toEqual(expected.body);
      return expected.body;
    }

    // The gate snapshot holds the time of the request.
    const readRoutes = Object.entries(routes).filter(
      ([name, { method }]) => method === 'GET' && name !== 'getGateSnapshot',
    );
    let comparedRecordCount = 0;
    for (const caller of [admin, owner]) {
      for (const [name, { path }] of readRoutes.filter(([, route]) => !route.path.includes(':'))) {
        const { items = [] } = await compareAnswers(caller, name);
        comparedRecordCount += items.length;
        for (const [detailName] of readRoutes.filter(([, route]) =>
          route.path.startsWith(`${path}/:id`),
        )) {
          for (const { id } of items.slice(0, 5))
            await compareAnswers(caller, detailName, { params: { id } });
        }
      }
    }
    expect(comparedRecordCount).toBeGreaterThan(200);
  },
);
