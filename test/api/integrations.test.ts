import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';
import { createEquipmentSender, createGateFixture, createTestReader } from '../support/gate';

const server = setUpTestServer();
let gate, reader, params;

beforeEach(async () => {
  gate = await createGateFixture(server);
  reader = await createTestReader(gate.admin);
  params = { id: reader.id };
});

const sendIntegration = (body, caller = gate.admin) =>
  caller.send('createIntegration', { body: { name: 'Tank sensor', type: 'sensor', ...body } });
const sendPayload = (apiKey, body = {}) =>
  createEquipmentSender(server.url, apiKey)('createEquipmentEvent', { body });
const listPayloads = async () =>
  (await gate.admin.call('listIntegrationEvents', { params })).items.map(event => event.payload);

test('returns a key once and stores only its hash', async () => {
  const body = { id: randomUUID(), apiKey: randomBytes(32).toString('base64url') };
  expect(await sendIntegration(body)).toMatchObject({ status: 201, body });
  const repeat = await sendIntegration(body);
  expect(repeat.status).toBe(200);
  const rows = await server.database.selectFrom('integrations').selectAll().execute();
  expect(
    JSON.stringify([repeat.body, rows, await gate.admin.call('listIntegrations')]),
  ).not.toContain(body.apiKey);
  expectError(await sendIntegration({ apiKey: body.apiKey }), 409, 'api_key_taken');
});

test.each(['hex', 'base64', 'base64url'])('refuses a 31-byte key in %s', async encoding => {
  expectFieldError(
    await sendIntegration({ apiKey: randomBytes(31).toString(encoding) }),
    'apiKey',
    'invalid_value',
  );
});

test('returns 401 for a rotated key and for a revoked key', async () => {
  const { apiKey } = await gate.admin.call('rotateIntegrationKey', { params, body: {} });
  expectError(await sendPayload(reader.apiKey), 401, 'unauthenticated');
  expect((await sendPayload(apiKey)).status).toBe(201);

  await gate.admin.call('updateIntegration', { params, body: { status: 'revoked' } });
  expectError(await sendPayload(apiKey), 401, 'unauthenticated');
  expectError(
    await gate.admin.send('rotateIntegrationKey', { params, body: {} }),
    409,
    'integration_revoked',
  );
});

test('stores one event for a repeated Idempotency-Key and records the last contact', async () => {
  const body = { type: 'door_open', details: { names: ['Peña 🏠', null, 1.5], text: '\ud800' } };
  const responses = await runConcurrently(5, () =>
    reader.send('createEquipmentEvent', { body, headers: { 'idempotency-key': 'event-1' } }),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
  expect(await listPayloads()).toEqual([body]);
  const now = server.clock.getInstant();
  expect(await gate.admin.call('getIntegration', { params })).toMatchObject({
    lastSeenAt: now,
    lastEventAt: now,
  });
});

test('repeats the decision on a single-use pass for a repeated Idempotency-Key', async () => {
  const { code } = await gate.createPass();
  const input = {
    body: { kind: 'pass', value: code.toLowerCase(), direction: 'in' },
    headers: { 'idempotency-key': 'scan-1' },
  };
  const responses = await runConcurrently(3, () => reader.send('decideAccess', input));
  expect(responses.map(({ body }) => body.result)).toEqual(['allowed', 'allowed', 'allowed']);
  expect(await gate.listEvents()).toMatchObject([
    { visitorName: 'Marta Gómez', integrationName: 'Lobby door reader' },
  ]);
  expect((await reader.requestDecision('pass', code)).reason).toBe('already_used');
});

test("admits a visitor's vehicle once by the plate on their pass, and lets it out", async () => {
  await gate.createPass({ plate: 'NKP 482' });
  expect((await reader.requestDecision('plate', 'nkp482')).result).toBe('allowed');
  expect((await reader.requestDecision('plate', 'nkp482', 'out')).result).toBe('allowed');
  expect((await reader.requestDecision('plate', 'nkp482')).reason).toBe('already_used');
});

test('limits an event to an object of 64 kB and 20 levels', async () => {
  const buildNestedJson = depth => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;
  expect((await sendPayload(reader.apiKey, buildNestedJson(20))).status).toBe(201);
  for (const body of [buildNestedJson(21), buildNestedJson(9000), [1]])
    expectError(await sendPayload(reader.apiKey, body), 422, 'validation_failed');
  expectError(
    await sendPayload(reader.apiKey, { text: 'x'.repeat(64 * 1024) }),
    413,
    'payload_too_large',
  );
});

test('returns 403 without an access point or with a module disabled', async () => {
  const decision = { body: { kind: 'card', value: '42', direction: 'in' } };
  const send = createEquipmentSender(server.url, (await sendIntegration()).body.apiKey);
  expectError(await send('decideAccess', decision), 403, 'permission_denied');
  expectError(await send('listEquipmentCredentials'), 403, 'permission_denied');

  await gate.admin.call('updateOrganization', { body: { modules: ['integrations'] } });
  expectError(await reader.send('decideAccess', decision), 403, 'module_disabled');
  await gate.admin.call('updateOrganization', { body: { modules: ['access'] } });
  expectError(await sendPayload(reader.apiKey), 403, 'module_disabled');
});

test('requires access:admin to set an access point', async () => {
  const installer = await createTestMember(gate.organization, {
    permissions: { integrations: 'admin' },
  });
  const { accessPointId } = reader;
  expectError(await sendIntegration({ accessPointId }, installer), 403, 'permission_denied');
  const { id } = (await sendIntegration({}, installer)).body;
  expectError(
    await installer.send('updateIntegration', { params: { id }, body: { accessPointId } }),
    403,
    'permission_denied',
  );
});

test('hides an integration and its access point from another organization', async () => {
  const { admin } = await createTestOrganization(server);
  expectError(await admin.send('listIntegrationEvents', { params }), 404, 'not_found');
  expectError(await admin.send('rotateIntegrationKey', { params, body: {} }), 404, 'not_found');
  expectError(
    await sendIntegration({ accessPointId: reader.accessPointId }, admin),
    404,
    'not_found',
  );
});

test('decides again when an Idempotency-Key is reused for another value', async () => {
  const { code } = await gate.createPass();
  const requestResult = async value =>
    (
      await reader.send('decideAccess', {
        body: { kind: 'pass', value, direction: 'in' },
        headers: { 'idempotency-key': '1' },
      })
    ).body.result;
  expect(await requestResult(code)).toBe('allowed');
  expect(await requestResult('ZZZZZZZZ')).toBe('denied');
  expect(await requestResult(code)).toBe('allowed');
});

test('requires access:admin to rotate a key that can read card numbers', async () => {
  const manager = await createTestMember(gate.organization, {
    permissions: { integrations: 'admin' },
  });
  const sendRotation = ({ id }) =>
    manager.send('rotateIntegrationKey', { params: { id }, body: {} });
  expectError(await sendRotation(reader), 403, 'permission_denied');
  expect((await sendRotation((await sendIntegration({})).body)).status).toBe(200);
});
