import { DAY_MS, HOUR_MS, SECOND_MS } from '@gatefold/contract';
import { searchSources } from '@gatefold/server/database/search/searchSources';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestMember, setUpTestServer } from '../../support/api';
import { listRowsContaining, readAllRows } from '../../support/databaseScan';
import { eraseMember } from '../../support/erasure';
import { createGateFixture, createTestReader } from '../../support/gate';
import { createTestTicket } from '../../support/maintenance';
import { listAllIds, listIndexedSources, runSearchIndexJob } from '../../support/search';

const server = setUpTestServer();

/** Enough records for the job to index a history. */
const FILLER_COUNT = 20;

let gate;
let reader;
let locationId;
let pass;
let owner;
let tenant;

const search = (routeName, text, query = {}) =>
  listAllIds(gate.admin, routeName, { ...query, search: text });
const updateRecord = (routeName, id, body) => gate.admin.call(routeName, { params: { id }, body });

async function listTermsContaining(...texts) {
  const rows = listRowsContaining(await readAllRows(server.database), texts);
  return rows.filter(row => row.table === 'search_terms');
}

/** One record that names `member` in each history. Resolves to their ids by list route. */
async function createRecords(member, plate) {
  const { fullName } = member.user;
  const createRecord = async (caller, routeName, body) =>
    (await caller.call(routeName, { body })).id;
  const ids = {
    listDeliveries: await createRecord(gate.guard, 'createDelivery', {
      unitId: gate.unitId,
      carrier: 'DHL',
      recipientName: fullName,
    }),
    listCredentials: await createRecord(gate.admin, 'createCredential', {
      memberId: member.memberId,
      kind: 'plate',
      value: plate,
    }),
    listMaintenanceTickets: (
      await createTestTicket(member, { locationId, description: `Call ${fullName}` })
    ).id,
    listIncidents: await createRecord(member, 'createIncident', {
      category: 'damage',
      description: `Seen by ${fullName}`,
      locationId,
    }),
    listMessageThreads: await createRecord(member, 'createMessageThread', {
      subject: 'Parking',
      body: 'Hello',
    }),
  };
  await reader.requestDecision('plate', plate);
  const [event] = await gate.listEvents({ limit: 1 });
  server.clock.advanceTime(SECOND_MS);
  return { ...ids, listAccessEvents: event.id };
}

async function createMemberWithRecords(role, fullName, plate) {
  const member = await createTestMember(gate.organization, role, { unitId: gate.unitId, fullName });
  return Object.assign(member, { recordIds: await createRecords(member, plate) });
}

async function expectOwnerRecords(text, ...routeNames) {
  for (const routeName of routeNames)
    expect(await search(routeName, text), routeName).toContain(owner.recordIds[routeName]);
}

beforeAll(async () => {
  gate = await createGateFixture(server);
  reader = await createTestReader(gate.admin);
  const location = { name: 'Lobby', lat: 19.4, lng: -99.1, radiusM: 50 };
  locationId = (await gate.admin.call('createLocation', { body: location })).id;
  pass = await gate.createPass({ visitorName: 'Irene Vega', plate: 'JKL-4821' });
  owner = await createMemberWithRecords('owner', 'Hugo Medina', 'HGM-7001');
  tenant = await createMemberWithRecords('resident', 'Ximena Quiroga', 'XQW-7002');
  for (let index = 0; index < FILLER_COUNT; index++) {
    await gate.createPass();
    await createRecords(gate.resident, `FIL-${index}`);
  }
  await runSearchIndexJob(server);
  expect(await listIndexedSources(server)).toHaveLength(searchSources.length);
});

beforeEach(() => server.clock.advanceTime(3 * HOUR_MS));

test('finds indexed records by name, plate and code', async () => {
  for (const [routeName, id] of Object.entries(owner.recordIds))
    expect(await search(routeName, 'medina hu'), routeName).toEqual([id]);
  await expectOwnerRecords('7001', 'listCredentials', 'listAccessEvents');
  const code = `${pass.code.slice(0, 4)}-${pass.code.slice(4)}`.toLowerCase();
  for (const text of ['vega irene', 'jkl4821', '821', 'irene jkl', code])
    expect(await search('listPasses', text), text).toEqual([pass.id]);
});

test('a search keeps the row filter of its list', async () => {
  for (const routeName of ['listCredentials', 'listIncidents', 'listMessageThreads'])
    expect(await listAllIds(gate.resident, routeName, { search: 'hugo' })).toEqual([]);
  expect(await listAllIds(owner, 'listPasses', { search: pass.code })).toEqual([]);
});

test('finds a record by its edited text', async () => {
  const { listDeliveries, listCredentials, listMessageThreads } = owner.recordIds;
  await updateRecord('updateDelivery', listDeliveries, {
    status: 'collected',
    collectedByName: 'Norma',
  });
  await updateRecord('updateCredential', listCredentials, { label: 'Norma' });
  await expectOwnerRecords('norma', 'listDeliveries', 'listCredentials');

  await owner.call('createMessage', { params: { id: listMessageThreads }, body: { body: 'Hi' } });
  const threadIds = await search('listMessageThreads', 'parking');
  expect(threadIds.lastIndexOf(listMessageThreads)).toBe(0);
});

test('finds a record by the new name of its member, unit or location', async () => {
  await owner.call('updateProfile', { body: { fullName: 'Hugo Medina Castro' } });
  await expectOwnerRecords(
    'castro',
    'listCredentials',
    'listIncidents',
    'listMessageThreads',
    'listAccessEvents',
  );
  expect(await search('listUnits', 'castro')).toEqual([gate.unitId]);

  await updateRecord('updateUnit', gate.unitId, { label: 'PH-9' });
  await expectOwnerRecords('ph9', 'listDeliveries');
  expect(await search('listMembers', 'ph9')).toHaveLength(3);

  await updateRecord('updateLocation', locationId, { name: 'Atrium' });
  await expectOwnerRecords('atrium', 'listIncidents', 'listMaintenanceTickets');
});

test('finds new units and members, by name, contact details and link', async () => {
  await gate.admin.call('createUnitRange', { body: { firstLabel: 'T-1', lastLabel: 'T-3' } });
  const unitIds = await search('listUnitOptions', 't 2');
  const { id } = await gate.admin.call('inviteMember', {
    body: {
      roleId: gate.organization.roleIds.resident,
      fullName: 'Laura Soto',
      email: 'lsoto@example.com',
      phone: '+525512345678',
      units: [{ unitId: unitIds[0], relation: 'tenant' }],
    },
  });
  for (const text of ['soto lau', 'LSOTO@example.com', '(55) 1234-5678', '+52 55', 'T-2'])
    expect(await search('listMembers', text), text).toEqual([id]);
  expect(await search('listUnits', 'laura')).toEqual(unitIds);
  expect(await listAllIds(gate.guard, 'listUnits', { search: 'laura' })).toEqual([]);
});

test('finds units that are added in bulk, also while the job runs', async () => {
  const addTower = tower =>
    gate.admin.call('createUnitRange', {
      body: { firstLabel: `${tower}-1`, lastLabel: `${tower}-150` },
    });
  for (const tower of ['U', 'V', 'W', 'Y']) {
    await Promise.all([addTower(tower), runSearchIndexJob(server)]);
    expect(await search('listUnits', `${tower}150`)).toHaveLength(1);
  }
  await runSearchIndexJob(server);
  expect(await listIndexedSources(server)).toContain('units');
  expect(await search('listUnits', '150')).toHaveLength(4);
});

test('indexes an announcement when it is published, edited and deleted', async () => {
  const body = { title: 'Water', body: 'Outage on Monday', category: 'general' };
  const { id } = await gate.admin.call('createAnnouncement', { body });
  expect(await search('listAnnouncements', 'outage water')).toEqual([id]);
  await updateRecord('updateAnnouncement', id, { title: 'Power' });
  expect(await search('listAnnouncements', 'outage power')).toEqual([id]);
  await gate.admin.call('deleteAnnouncement', { params: { id } });
  expect(await listTermsContaining(id)).toEqual([]);
});

test('finds an offline entry that is uploaded after its time was indexed', async () => {
  const at = server.clock.getInstant(5 * SECOND_MS - 3 * HOUR_MS);
  const { id } = await gate.logEvent({
    visitorName: 'Teresa Ortiz',
    unitId: gate.unitId,
    offline: { at, guardMemberId: gate.guard.memberId },
  });
  expect(await search('listAccessEvents', 'ortiz')).toEqual([id]);
});

test('erasure leaves no term of the name, address or plate', async () => {
  const texts = ['ximena', 'quiroga', 'xqw'];
  const sources = (await listTermsContaining(...texts)).map(row => row.values.source);
  expect(new Set(sources).size).toBe(8);
  await eraseMember(gate.organization, tenant);
  expect(await listTermsContaining(...texts)).toEqual([]);
});

test('finds access events by date after their terms are pruned', async () => {
  const id = owner.recordIds.listAccessEvents;
  server.clock.advanceTime(40 * DAY_MS);
  await runSearchIndexJob(server);
  expect(await listTermsContaining(id)).toEqual([]);
  expect(await search('listAccessEvents', 'hugo')).toEqual([]);
  expect(await search('listAccessEvents', 'hugo', { from: '2027-03-01' })).toEqual([id]);
});
