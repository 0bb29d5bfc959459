import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '@gatefold/contract';
import { up as runSearchMigration } from '@gatefold/server/database/migrations/025-search';
import { insertRows } from '@gatefold/server/database/queries';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import {
  createTestOrganization,
  createTestUnit,
  hasMysql,
  setUpTestServer,
} from '../../support/api';
import { listAllIds } from '../../support/search';

const server = setUpTestServer();

/** From words that fill a period's candidates to one that no record has. */
const WORD_WEIGHTS = { amazon: 60, marta: 25, mario: 10, ruiz: 4, ibarra: 1, zamora: 0 };
const WORDS = Object.keys(WORD_WEIGHTS);

const storedWordArbitrary = fc.oneof(
  ...WORDS.map(word => ({ arbitrary: fc.constant(word), weight: WORD_WEIGHTS[word] })),
);

let admin;
let deliveries;

function listMatchingIds(prefixes, status) {
  return deliveries
    .filter(delivery => delivery.status === (status ?? delivery.status))
    .filter(({ carrier, recipientName }) =>
      prefixes.every(prefix => carrier.startsWith(prefix) || recipientName.startsWith(prefix)),
    )
    .map(delivery => delivery.id);
}

/** Restores the released schema, stores the deliveries in it, and upgrades. */
beforeAll(async () => {
  const organization = await createTestOrganization(server);
  admin = organization.admin;
  const unitId = await createTestUnit(organization, '101');
  const { database } = server;
  await server.runDueJobs();
  for (const table of ['searchTerms', 'searchCoverage'])
    await database.schema.dropTable(table).execute();

  deliveries = fc
    .sample(
      fc.record({
        carrier: storedWordArbitrary,
        recipientName: storedWordArbitrary,
        // Half of them fall on four days, and many share an instant.
        ageHours: fc.oneof(fc.nat((200 * DAY_MS) / HOUR_MS), fc.integer({ min: 900, max: 1000 })),
      }),
      { seed: 1, numRuns: 1500, unbiased: true },
    )
    .map(({ ageHours, ...names }, index) => ({
      ...names,
      id: randomUUID(),
      organizationId: organization.id,
      unitId,
      status: index % 50 === 0 ? 'returned' : 'waiting',
      loggedByMemberId: admin.memberId,
      loggedAt: addMilliseconds(server.clock.now(), -ageHours * HOUR_MS),
    }))
    .sort((left, right) => right.loggedAt - left.loggedAt || (left.id < right.id ? 1 : -1));
  await insertRows(database, 'deliveries', deliveries);
  // They make the backlog larger than one run of the job.
  const units = Array.from({ length: 4200 }, (_, index) => ({
    id: randomUUID(),
    organizationId: organization.id,
    label: `K${index}`,
    sortKey: '',
  }));
  await insertRows(database, 'units', units);
  await runSearchMigration(database.withoutPlugins());
  // MySQL cannot roll back DDL, so an interrupted migration runs again.
  if (hasMysql) await runSearchMigration(database.withoutPlugins());
  await expectStoredRecordsFound();
});

async function countIndexedDeliveries() {
  const rows = await server.database
    .selectFrom('searchTerms')
    .select('recordId')
    .distinct()
    .where('source', '=', 'deliveries')
    .execute();
  return rows.length;
}

async function expectStoredRecordsFound() {
  expect(await listAllIds(admin, 'listMembers', { search: 'admin' })).toEqual([admin.memberId]);
  expect(await listAllIds(admin, 'listUnits', { search: 'k419' })).toHaveLength(11);
  expect(await listAllIds(admin, 'listDeliveries', { search: 'ruiz' })).toEqual(
    listMatchingIds(['ruiz']),
  );
}

test('finds the stored records while and after the job indexes them', async () => {
  await server.runDueJobs();
  expect(await countIndexedDeliveries()).toBe(1000);
  await expectStoredRecordsFound();

  server.clock.advanceTime(SECOND_MS);
  await server.runDueJobs();
  expect(await countIndexedDeliveries()).toBeGreaterThan(deliveries.length - 20);
  await expectStoredRecordsFound();
});

test('the pages of any search and filter hold exactly the matching records, in order', async () => {
  const prefixArbitrary = fc
    .tuple(fc.constantFrom(...WORDS), fc.integer({ min: 1, max: 6 }))
    .map(([word, length]) => word.slice(0, length));
  await fc.assert(
    fc.asyncProperty(
      fc.array(prefixArbitrary, { minLength: 1, maxLength: 2 }),
      fc.constantFrom(undefined, 'waiting', 'returned'),
      fc.integer({ min: 60, max: 200 }),
      async (prefixes, status, limit) => {
        const query = { search: prefixes.join(' '), status, limit };
        expect(await listAllIds(admin, 'listDeliveries', query)).toEqual(
          listMatchingIds(prefixes, status),
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
