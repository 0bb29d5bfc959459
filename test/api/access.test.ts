import { HOUR_MS } from '@gatefold/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';
import { createGateFixture, createTestReader } from '../support/gate';

const server = setUpTestServer();
let gate, reader;

beforeEach(async () => {
  gate = await createGateFixture(server);
  reader = await createTestReader(gate.admin);
});

const sendCredential = body =>
  gate.admin.send('createCredential', {
    body: { memberId: gate.resident.memberId, kind: 'card', ...body },
  });
const createCredential = async body => (await sendCredential(body)).body;
const findCardReason = async (value, direction) =>
  (await reader.requestDecision('card', value, direction)).reason;

test.each([
  [21, 15_890, '1392146'],
  [5929, 12_546, '388575490'],
])('matches facility %i, card %i only as %s', async (facilityCode, cardNumber, value) => {
  await createCredential({ wiegand: { facilityCode, cardNumber } });
  expect(await reader.requestDecision('card', value)).toEqual({ result: 'allowed', reason: null });
  expect(await findCardReason(`000${value}`)).toBeNull();
  for (const otherValue of [
    cardNumber,
    `${facilityCode}${cardNumber}`,
    Number(value) + 1,
    2_699_522,
  ])
    expect(await findCardReason(String(otherValue))).toBe('not_found');
});

test('matches plate abc-123 to ABC 123, logs the decision, and denies a denylisted plate', async () => {
  await createCredential({ kind: 'plate', value: 'ABC 123' });
  expect((await reader.requestDecision('plate', 'abc-123')).result).toBe('allowed');
  expect(await gate.listEvents()).toMatchObject([
    { kind: 'plate', memberName: 'Ana Ruiz', accessPointName: 'Lobby door', guardMemberId: null },
  ]);

  await gate.addDenylistEntry('plate', 'abc123');
  expect(await reader.requestDecision('plate', 'ABC 123')).toEqual({
    result: 'denied',
    reason: 'denylisted',
  });
});

test("denies a suspended holder's card, and revokes it on removal", async () => {
  await createCredential({ value: '42' });
  await gate.updateResident({ status: 'suspended' });
  expect(await reader.requestDecision('card', '42')).toEqual({
    result: 'denied',
    reason: 'member_inactive',
  });
  await gate.admin.call('removeMember', { params: { id: gate.resident.memberId } });
  expect(await findCardReason('42')).toBe('revoked');
});

test('applies validity, schedule and access points, and no time limit to an exit', async () => {
  const garage = await createTestReader(gate.admin, 'Garage');
  const { id } = await createCredential({ value: '42', accessPointIds: [garage.accessPointId] });
  const updateCredential = body => gate.admin.send('updateCredential', { params: { id }, body });
  expect(await findCardReason('42')).toBe('access_point_not_allowed');
  expect((await garage.requestDecision('card', '42')).result).toBe('allowed');

  await updateCredential({
    accessPointIds: [],
    schedule: { weekdays: [7], startTime: '08:00', endTime: '14:00' },
  });
  expect(await findCardReason('42')).toBe('outside_schedule');
  await updateCredential({ schedule: null, validTo: server.clock.getInstant(-1) });
  expect(await findCardReason('42')).toBe('expired');
  expect(await findCardReason('42', 'out')).toBeNull();
  expectFieldError(
    await updateCredential({ validFrom: server.clock.getInstant(HOUR_MS) }),
    'validTo',
    'end_before_start',
  );
});

test('lets only the holder report a card lost, after which its number can be issued again', async () => {
  const params = { id: (await createCredential({ value: '42' })).id };
  const neighbor = await createTestMember(gate.organization, 'resident');
  expect((await neighbor.call('listCredentials')).items).toEqual([]);
  expectError(await neighbor.send('reportCredentialLost', { params }), 404, 'not_found');

  await runConcurrently(2, () => gate.resident.call('reportCredentialLost', { params }));
  expect(await findCardReason('42')).toBe('revoked');
  expect(await gate.listPushes(gate.admin, 'access.credential_lost')).toHaveLength(1);
  expectError(
    await gate.admin.send('updateCredential', { params, body: { label: 'Fob' } }),
    409,
    'credential_not_active',
  );

  await createCredential({ value: '42', memberId: neighbor.memberId });
  expect(await findCardReason('42')).toBeNull();
});

test('issues a number once under concurrent requests', async () => {
  const responses = await runConcurrently(4, index =>
    sendCredential({ value: `${'0'.repeat(index)}42` }),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test("refuses another organization's member and access point", async () => {
  const { admin } = await createTestOrganization(server);
  const foreignReader = await createTestReader(admin);
  expectError(await sendCredential({ value: '42', memberId: admin.memberId }), 404, 'not_found');
  expectError(
    await sendCredential({ value: '42', accessPointIds: [foreignReader.accessPointId] }),
    404,
    'not_found',
  );
  expect((await sendCredential({ value: '42' })).status).toBe(201);
  expect((await foreignReader.requestDecision('card', '42')).reason).toBe('not_found');
});

test('lists only the credentials that an access point admits', async () => {
  const garage = await createTestReader(gate.admin, 'Garage');
  await createCredential({ value: '001' });
  await createCredential({ value: '2', accessPointIds: [reader.accessPointId] });
  await createCredential({ value: '3', accessPointIds: [garage.accessPointId] });
  await createCredential({ value: '4', validTo: server.clock.getInstant(-1) });
  await createCredential({ kind: 'plate', value: 'abc 123' });
  await createCredential({ kind: 'plate', value: 'XYZ 987' });
  await gate.addDenylistEntry('plate', 'xyz-987');
  const listValues = async () =>
    (await reader.send('listEquipmentCredentials')).body.items.map(item => item.value).sort();

  expect(await listValues()).toEqual(['1', '2', 'ABC123']);
  await gate.updateResident({ status: 'suspended' });
  expect(await listValues()).toEqual([]);
});

test('renames an access point, and deletes only an unused one', async () => {
  const { admin } = gate;
  const params = { id: (await admin.call('createAccessPoint', { body: { name: 'Garage' } })).id };
  expectError(
    await admin.send('updateAccessPoint', { params, body: { name: 'Lobby door' } }),
    409,
    'access_point_name_taken',
  );
  expect((await admin.call('updateAccessPoint', { params, body: { name: 'Ramp' } })).name).toBe(
    'Ramp',
  );
  await admin.call('deleteAccessPoint', { params });
  expectError(
    await admin.send('deleteAccessPoint', { params: { id: reader.accessPointId } }),
    409,
    'access_point_in_use',
  );
  expect((await admin.call('listAccessPoints')).items).toMatchObject([{ name: 'Lobby door' }]);
});

test('issues a card to an invited member, and denies it until their approval', async () => {
  const { id } = await gate.admin.call('inviteMember', {
    body: { roleId: gate.organization.roleIds.employee },
  });
  expect((await sendCredential({ memberId: id, value: '77' })).status).toBe(201);
  expect(await findCardReason('77')).toBe('member_inactive');
  await gate.admin.call('removeMember', { params: { id } });
  expect(await findCardReason('77')).toBe('revoked');
  expectError(await sendCredential({ memberId: id, value: '78' }), 404, 'not_found');
});

test('finds a card by the zero-padded number that is printed on it', async () => {
  const { id } = await createCredential({ value: '1392146' });
  expect(
    (await gate.admin.call('listCredentials', { query: { search: '0001392146' } })).items,
  ).toMatchObject([{ id }]);
});
