import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
  signUpUser,
} from '../../support/api';

const server = setUpTestServer({ smsGateway: null });

test('a repeated create returns 200 to its creator and 409 to another user', async () => {
  const creator = await signUpUser(server);
  const body = {
    id: randomUUID(),
    name: 'Altavista',
    type: 'business',
    modules: [],
    timeZone: 'Europe/Madrid',
    currency: 'eur',
  };
  expect(await creator.send('createOrganization', { body })).toMatchObject({
    status: 201,
    body: { currency: 'EUR' },
  });
  expect((await creator.send('createOrganization', { body })).status).toBe(200);
  expect((await creator.call('getProfile')).memberships).toMatchObject([
    { status: 'active', role: { key: 'administrator' } },
  ]);
  expectError(
    await (await signUpUser(server)).send('createOrganization', { body }),
    409,
    'id_conflict',
  );
});

test('updates only the given settings, and clears a blank phone', async () => {
  const { admin } = await createTestOrganization(server, { emergencyNumber: '911' });
  await admin.call('updateOrganization', {
    body: { type: 'facility', onDutyPhone: '+1 (202) 555-0100', emergencyNumber: ' ' },
  });
  expect(await admin.call('getOrganization')).toMatchObject({
    name: 'Los Encinos',
    type: 'facility',
    onDutyPhone: '+12025550100',
    emergencyNumber: null,
    isSmsEnabled: false,
  });
});

test.each([
  ['timeZone', 'Mars/Olympus', 'invalid_time_zone'],
  ['timeZone', '+01:00', 'invalid_time_zone'],
  ['currency', 'pesos', 'invalid_value'],
  ['onDutyPhone', 'gate', 'invalid_phone'],
  ['name', '', 'required'],
])('rejects %s "%s" with %s', async (path, value, code) => {
  const { admin } = await createTestOrganization(server);
  expectFieldError(await admin.send('updateOrganization', { body: { [path]: value } }), path, code);
});

test('disabling a module informs open apps, refuses its routes and keeps its data', async () => {
  const organization = await createTestOrganization(server, { modules: ['visitors'] });
  const resident = await createTestMember(organization, 'resident');
  const pass = await resident.call('createPass', {
    body: {
      visitorName: 'Marta',
      type: 'guest',
      multiUse: false,
      validFrom: server.clock.getInstant(),
      validTo: server.clock.getInstant(1000),
    },
  });
  const socket = await connectSocket(resident);

  await organization.admin.call('updateOrganization', { body: { modules: [] } });
  await expect.poll(() => socket.listEvents('profile.changed').length).toBeGreaterThan(0);
  expectError(await resident.send('listPasses'), 403, 'module_disabled');

  await organization.admin.call('updateOrganization', { body: { modules: ['visitors'] } });
  expect((await resident.call('listPasses')).items).toMatchObject([{ id: pass.id }]);
});

const listPendingSteps = async caller =>
  (await caller.call('getHomeSummary')).organization?.pendingSetupSteps;

test('the set-up checklist is for administrators, and ends with its last step', async () => {
  const organization = await createTestOrganization(server);
  const { admin } = organization;
  expect(await listPendingSteps(admin)).toEqual(['units', 'members', 'onDutyPhone', 'locations']);

  const owner = await createTestMember(organization, 'owner', {
    unitId: await createTestUnit(organization, 'A-1'),
  });
  expect(await listPendingSteps(admin)).toEqual(['onDutyPhone', 'locations']);
  expect(await listPendingSteps(owner)).toBeUndefined();

  await admin.call('updateOrganization', { body: { onDutyPhone: '+12025550100' } });
  await admin.call('createLocation', { body: { name: 'Gate', lat: 0, lng: 0 } });
  expect(await listPendingSteps(admin)).toBeUndefined();
});

test('the set-up checklist can be dismissed', async () => {
  const { admin } = await createTestOrganization(server);
  await admin.call('dismissSetupChecklist');
  expect(await listPendingSteps(admin)).toBeUndefined();
});

test('stores a time zone in its canonical letter case', async () => {
  const { admin } = await createTestOrganization(server, { timeZone: 'america/tijuana' });
  expect((await admin.call('getOrganization')).timeZone).toBe('America/Tijuana');
});
