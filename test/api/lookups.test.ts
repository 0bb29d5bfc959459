import { beforeAll, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  setUpTestServer,
} from '../support/api';

const server = setUpTestServer();
let guard, unitId;

beforeAll(async () => {
  const organization = await createTestOrganization(server);
  for (const label of ['A-10', 'B-1', 'A-2']) await createTestUnit(organization, label);
  unitId = await createTestUnit(organization, 'A-3');
  await createTestMember(organization, 'resident', { unitId, fullName: 'Eva Marín' });
  await createTestMember(organization, 'owner', {
    fullName: 'Ana Ruiz',
    units: [{ unitId, relation: 'owner', isOccupant: false }],
  });
  guard = await createTestMember(organization, 'security', { fullName: 'Carlos Díaz' });
  await createTestUnit(await createTestOrganization(server), 'A-30');
});

async function listLabels(search) {
  return (await guard.call('listUnitOptions', { query: { search } })).items.map(unit => unit.label);
}

test('lists the units of one organization in natural order', async () => {
  expect(await listLabels()).toEqual(['A-2', 'A-3', 'A-10', 'B-1']);
});

test.each(['a3', 'A 3', 'eva'])('finds A-3 with its occupants by %j', async search => {
  const { items } = await guard.call('listUnitOptions', { query: { search } });
  expect(items).toEqual([{ id: unitId, label: 'A-3', occupantNames: ['Eva Marín'] }]);
});

test('treats SQL wildcards in a search as text', async () => {
  expect(await listLabels('%')).toEqual([]);
  expect(await listLabels('A_0')).toEqual([]);
});

test('filters members by unit or permission and returns no contact details', async () => {
  const unitMembers = await guard.call('listMemberOptions', { query: { unitId } });
  expect(unitMembers.items.map(member => member.fullName)).toEqual(['Ana Ruiz', 'Eva Marín']);
  const responders = await guard.call('listMemberOptions', {
    query: { permission: 'sos:write', search: 'carlos' },
  });
  expect(responders.items).toEqual([
    {
      id: guard.memberId,
      fullName: 'Carlos Díaz',
      roleKey: 'security',
      roleName: 'Security',
      unitLabels: [],
    },
  ]);
});

test('lists every unit for a guard, with the names of occupants only', async () => {
  const listUnits = async search => (await guard.call('listUnits', { query: { search } })).items;
  expect(await listUnits()).toHaveLength(4);
  expect(await listUnits('A-3')).toMatchObject([{ firstMemberName: 'Eva Marín', memberCount: 1 }]);
  expect(await listUnits('Ana Ruiz')).toEqual([]);
});
