import { SECOND_MS } from '@gatefold/contract';
import { up as runSearchPairsMigration } from '@gatefold/server/database/migrations/027-search-pairs';
import { CANDIDATE_LIMIT } from '@gatefold/server/database/search/findCandidates';
import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  hasMysql,
  setUpTestServer,
} from '../../support/api';
import { createTestAssembly } from '../../support/assemblies';
import { createGateFixture } from '../../support/gate';
import { listAllIds, runSearchIndexJob } from '../../support/search';

const server = setUpTestServer();

test('two words find the members who have both, and their units', async () => {
  const organization = await createTestOrganization(server);
  const members = [];
  for (const [label, fullName] of [
    ['1', 'Maria Garcia Soto'],
    ['2', 'Maria Luisa Fernanda Carmen Ortiz Ruiz Lara Garcia'],
    ['3', 'Mario Garces'],
    ['4', 'Rosamaria Garcia Marin'],
    ['Maria Garcia Hall', 'Hugo Medina'],
  ]) {
    const unitId = await createTestUnit(organization, label);
    const member = await createTestMember(organization, 'resident', { unitId, fullName });
    members.push(Object.assign(member, { unitId }));
  }
  const [shortNameMember, longNameMember, otherNameMember, , hallOccupant] = members;
  const listMatches = (routeName, caller = organization.admin) =>
    listAllIds(caller, routeName, { search: 'garcia maria' });

  for (const isIndexed of [false, true]) {
    if (isIndexed) await runSearchIndexJob(server);
    const memberIds = [shortNameMember.memberId, longNameMember.memberId];
    expect(await listMatches('listMemberOptions')).toEqual(memberIds);
    expect(await listMatches('listMembers')).toEqual([hallOccupant.memberId, ...memberIds]);
    for (const routeName of ['listUnits', 'listUnitOptions'])
      expect(await listMatches(routeName)).toEqual(
        [shortNameMember, longNameMember, hallOccupant].map(member => member.unitId),
      );
    expect(await listMatches('listUnits', shortNameMember)).toEqual([shortNameMember.unitId]);
    expect(await listMatches('listUnits', otherNameMember)).toEqual([]);
  }
});

test.each([
  ['few', 2],
  ['more than the candidate limit of', CANDIDATE_LIMIT + 1],
])('pages hold each unit once where a word matches names and %s labels', async (_, labelCount) => {
  const organization = await createTestOrganization(server);
  const { admin } = organization;
  await admin.call('createUnitRange', {
    body: { firstLabel: 'Soto 1', lastLabel: `Soto ${labelCount}` },
  });
  const labeledUnitIds = await listAllIds(admin, 'listUnits');
  const lastUnitId = await createTestUnit(organization, 'Z-1');
  const firstUnitId = await createTestUnit(organization, 'A-1');
  for (const [unitId, fullName] of [
    [firstUnitId, 'Ana Soto'],
    [firstUnitId, 'Luis Soto Sotomayor'],
    [labeledUnitIds[0], 'Rosa Soto'],
    [await createTestUnit(organization, 'B-1'), 'Hugo Desoto'],
    [lastUnitId, 'Irene Soto'],
  ])
    await createTestMember(organization, 'resident', { unitId, fullName });
  await runSearchIndexJob(server);

  const query = { search: 'soto', limit: Math.ceil(labelCount / 3) };
  for (const routeName of ['listUnits', 'listUnitOptions'])
    expect(await listAllIds(admin, routeName, query)).toEqual([
      firstUnitId,
      ...labeledUnitIds,
      lastUnitId,
    ]);
  expect(await listAllIds(admin, 'listMemberOptions', query)).toHaveLength(4);
});

/** Closes an assembly of, then renames A-2 and deletes A-3. */
async function createOutdatedRoster() {
  const { admin, owners, openVote, closeAssembly, listUnits } = await createTestAssembly(server);
  await openVote();
  await closeAssembly();
  await admin.call('updateUnit', { params: { id: owners[1].unitId }, body: { label: 'Z-9' } });
  await admin.call('updateMember', { params: { id: owners[2].memberId }, body: { units: [] } });
  await admin.call('deleteUnit', { params: { id: owners[2].unitId } });
  await runSearchIndexJob(server);
  return { admin, listUnits };
}

async function expectRosterLabels({ admin, listUnits }) {
  for (const [search, labels] of Object.entries({
    a1: ['A-1'],
    a2: ['A-2'],
    a3: ['A-3'],
    z9: [],
  })) {
    const units = await listUnits(admin, { search });
    expect(units.map(unit => unit.label)).toEqual(labels);
  }
}

test('a closed assembly finds its units by the labels that they had at the time', async () => {
  await expectRosterLabels(await createOutdatedRoster());
});

// The stand-in cannot repeat a migration.
test.skipIf(!hasMysql)('the migration records the units that were changed before it', async () => {
  const roster = await createOutdatedRoster();
  await server.database.schema.dropTable('unitLabelChanges').execute();
  await runSearchPairsMigration(server.database.withoutPlugins());
  await expectRosterLabels(roster);
});

test.skipIf(!hasMysql)('the migration rebuilds an index that has no pair terms', async () => {
  const gate = await createGateFixture(server);
  const fullName = 'Maria Garcia';
  const { memberId } = await createTestMember(gate.organization, 'resident', {
    unitId: gate.unitId,
    fullName,
  });
  for (let index = 0; index < 25; index++) {
    await gate.createPass({ visitorName: fullName });
    await gate.admin.call('createCredential', {
      body: { memberId, kind: 'plate', value: `ABC-${index}` },
    });
    server.clock.advanceTime(SECOND_MS);
  }
  const countMatches = () =>
    Promise.all(
      ['listMembers', 'listPasses', 'listCredentials'].map(
        async routeName => (await listAllIds(gate.admin, routeName, { search: fullName })).length,
      ),
    );
  await runSearchIndexJob(server);
  await server.database.deleteFrom('searchTerms').where('term', 'like', '+%').execute();
  expect(await countMatches()).toEqual([0, 1, 1]);

  await runSearchPairsMigration(server.database.withoutPlugins());
  expect(await countMatches()).toEqual([1, 25, 25]);
  await runSearchIndexJob(server);
  expect(await countMatches()).toEqual([1, 25, 25]);
});
