import { randomUUID } from 'node:crypto';
import { MODULE_KEYS, routes } from '@gatefold/contract';
import { convertToJsonSchema } from '@gatefold/server/http/jsonSchema';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedSampleData } from '../../../dev/sampleData/seedSampleData';
import { createTestMember, signUpUser } from '../../support/api';
import { startTestServer } from '../../support/testServer';
import { createInputGenerator, EDGE_VALUES, iterateMutations } from './inputGenerator';

const SEED = Number(process.env.FUZZ_SEED ?? 1);

/** One code path refuses whatever fails a schema, so a sample of those inputs is enough. */
const INVALID_SAMPLE_SIZE = 8;

const FORGED_CURSORS = EDGE_VALUES.map(value =>
  Buffer.from(JSON.stringify([value, randomUUID(), randomUUID()])).toString('base64url'),
);

// Deletions, and the administration routes that others depend on, run last.
const routeEntries = Object.entries(routes)
  .reverse()
  .sort(([, first], [, second]) => (first.method === 'DELETE') - (second.method === 'DELETE'));

let server, sample, communityRows, apiKey;

async function readOrganizationRows(organizationId) {
  const database = server.database.withoutPlugins();
  const tables = (await database.introspection.getTables()).filter(table =>
    table.columns.some(column => column.name === 'organization_id'),
  );
  async function readRows(name) {
    const rows = await database
      .selectFrom(name)
      .selectAll()
      .where('organization_id', '=', organizationId)
      .execute();
    // The database's order follows whichever index it chooses.
    return rows.sort((first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1));
  }
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await readRows(name)])),
  );
}

/** The ids of the table that a field or path segment such as `hostUnitId` or `round-runs` names. */
function listIds(rowsByTable, name) {
  const getStem = text =>
    text
      .replace(/Ids?$/, '')
      .replace(/[-_]/g, '')
      .toLowerCase()
      .replace(/ies$/, 'y')
      .replace(/e?s*$/, '')
      .replace(/s*$/, '');
  const stem = getStem(name);
  const tables = Object.keys(rowsByTable).filter(table => rowsByTable[table][0]?.id);
  const table =
    tables.find(candidate => getStem(candidate) === stem) ??
    tables.find(
      candidate => stem.endsWith(getStem(candidate)) || getStem(candidate).endsWith(stem),
    );
  return rowsByTable[table]?.map(row => row.id) ?? [];
}

function checkProperty(runCount, listCandidateIds, check) {
  const property = fc.asyncProperty(fc.gen(), generate => {
    const pickItem = items => items[generate(fc.nat) % items.length];
    const pickId = name => pickItem(listCandidateIds(name, pickItem)) ?? randomUUID();
    return check(
      createInputGenerator({ pickItem, pickId, now: server.clock.now().getTime() }),
      pickItem,
    );
  });
  return fc.assert(property, { seed: SEED, numRuns: runCount, endOnFailure: true, unbiased: true });
}

beforeAll(async () => {
  server = await startTestServer();
  sample = await seedSampleData(server);
  const { admin } = sample.members;
  const accessPoint = await admin.call('createAccessPoint', { body: { name: 'Test door' } });
  ({ apiKey } = await admin.call('createIntegration', {
    body: { name: 'Test reader', type: 'reader', accessPointId: accessPoint.id },
  }));
  server.clock.setTime(new Date());
  await server.runDueJobs();
  communityRows = await readOrganizationRows(sample.community.id);
});
afterAll(() => server.stopServer());

test(
  "no route reveals or changes another organization's records",
  { timeout: 300_000 },
  async () => {
    const foreignAdmin = await createTestMember(sample.business, 'administrator');
    const businessRows = await readOrganizationRows(sample.business.id);
    const communityIds = new Set(
      Object.values(communityRows).flatMap(rows => rows.map(row => row.id)),
    );
    const listCandidateIds = (name, pickItem) =>
      listIds(pickItem([communityRows, communityRows, businessRows]), name).filter(
        id => id !== foreignAdmin.memberId,
      );

    for (const [name, route] of routeEntries.filter(([, { auth }]) => auth === 'member')) {
      await foreignAdmin.call('updateOrganization', { body: { modules: [...MODULE_KEYS] } });
      await checkProperty(8, listCandidateIds, async generateInput => {
        const input = generateInput(route);
        const { status, bytes } = await foreignAdmin.send(name, input);
        const returnedIds = bytes.toString().match(/[\da-f-]{36}/g) ?? [];
        const request = `${name} ${JSON.stringify(input)}`;
        expect.soft(status, request).toBeLessThan(500);
        expect
          .soft(
            returnedIds.filter(id => communityIds.has(id) && !request.includes(id)),
            request,
          )
          .toEqual([]);
      });
    }
    expect(await readOrganizationRows(sample.community.id)).toEqual(communityRows);
  },
);

function listMutatedInputs(route, input, pickItem) {
  const isUrlValue = value => String(value).isWellFormed() && String(value).length < 2000;
  const inputs = Object.keys(input.params).flatMap(name =>
    ['-1', '9'.repeat(30), '\u0000', 'ñ'].map(value => ({
      ...input,
      params: { ...input.params, [name]: value },
    })),
  );
  if (route.binaryBodyTypes)
    inputs.push(...EDGE_VALUES.map(value => ({ ...input, body: `unit,name\n${value},${value}` })));
  if (route.query?.shape.cursor)
    inputs.push(
      ...FORGED_CURSORS.filter(isUrlValue).map(cursor => ({
        ...input,
        query: { ...input.query, cursor },
      })),
    );

  for (const part of ['query', 'body'].filter(candidate => route[candidate])) {
    const mutations = [...iterateMutations(input[part], convertToJsonSchema(route[part]))].filter(
      value =>
        part === 'body' ||
        (value?.constructor === Object && Object.values(value).every(isUrlValue)),
    );
    const sampledMutations = Array.from({ length: INVALID_SAMPLE_SIZE }, () => pickItem(mutations));
    const acceptedMutations = mutations.filter(value => route[part].safeParse(value).success);
    inputs.push(
      ...[...acceptedMutations, ...sampledMutations].map(value => ({ ...input, [part]: value })),
    );
  }
  if (route.body) inputs.push({ ...input, body: '['.repeat(30_000) + ']'.repeat(30_000) });
  return [...inputs, input];
}

test.each(routeEntries)(
  '%s never answers bad input with 500',
  { timeout: 300_000 },
  async (name, route) => {
    const { admin, owner } = sample.members;
    const protectedIds = [
      admin.memberId,
      owner.memberId,
      ...communityRows.integrations.slice(-1).map(row => row.id),
    ];
    const listCandidateIds = fieldName =>
      listIds(communityRows, fieldName).filter(id => !protectedIds.includes(id));
    const callers = route.auth === 'member' ? [admin, owner] : [await signUpUser(server)];
    const failures = [];

    await checkProperty(callers.length, listCandidateIds, async (generateInput, pickItem) => {
      const caller = callers.pop();
      for (const [index, input] of listMutatedInputs(
        route,
        generateInput(route),
        pickItem,
      ).entries()) {
        const { status } = await caller.send(name, {
          ...input,
          headers: { 'x-api-key': apiKey, 'x-forwarded-for': `2001:db8::${index}` },
        });
        if (status === 403) return;
        if (status >= 500) failures.push(JSON.stringify(input).slice(0, 400));
      }
    });
    expect(failures.slice(0, 3)).toEqual([]);
  },
);
