import { randomUUID } from 'node:crypto';
import { routes } from '@gatefold/contract';
import { beforeAll, expect, test } from 'vitest';
import {
  ApiCaller,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';

const server = setUpTestServer();
let organization, admin;

beforeAll(async () => {
  organization = await createTestOrganization(server);
  ({ admin } = organization);
});

const postUnit = options =>
  admin.sendRequest('POST', `/api/v1/organizations/${organization.id}/units`, options);

test('reports a validation failure as problem JSON with security headers', async () => {
  const response = await postUnit({ body: { label: ' ' } });
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  expect(response.body).toMatchObject({
    status: 422,
    code: 'validation_failed',
    errors: [{ path: 'label', code: 'required' }],
  });
});

test.each([
  ['malformed JSON', { body: '{"label"' }, 400, 'malformed_request'],
  ['a body over 1 MB', { body: { label: 'x'.repeat(1024 * 1024) } }, 413, 'payload_too_large'],
  [
    'a text body',
    { body: 'A-1', headers: { 'content-type': 'text/plain' } },
    415,
    'unsupported_media_type',
  ],
  ['a NUL character', { body: { label: 'A\u0000' } }, 422, 'validation_failed'],
  ['a lone surrogate', { body: { label: 'A\ud800' } }, 422, 'validation_failed'],
  ['no body', {}, 422, 'validation_failed'],
])('refuses %s', async (_description, options, status, code) => {
  expectError(await postUnit(options), status, code);
});

test('returns 404 for an unknown path or a malformed id, and 400 for a malformed URL', async () => {
  expectError(await admin.sendRequest('GET', '/api/v1/unknown'), 404, 'not_found');
  expectError(await admin.sendRequest('GET', '/api/v1/organizations/ñ/roles'), 404, 'not_found');
  expectError(await admin.send('getPass', { params: { id: 'ñ' } }), 404, 'not_found');
  expectError(
    await admin.sendRequest('GET', '/api/v1/organizations/%E0%A4/roles'),
    400,
    'malformed_request',
  );
});

test('stores one record for concurrent requests with one client-made id', async () => {
  const body = { id: randomUUID(), label: 'Repeated' };
  const responses = await runConcurrently(8, () => postUnit({ body }));
  expect(responses.map(response => response.status).sort()).toEqual([
    200, 200, 200, 200, 200, 200, 200, 201,
  ]);
  for (const response of responses) expect(response.body).toMatchObject(body);
});

test("returns 409 id_conflict for the id of another organization's record", async () => {
  const id = await createTestUnit(await createTestOrganization(server), 'Foreign');
  expectError(await postUnit({ body: { id, label: 'Own' } }), 409, 'id_conflict');
});

test('pages through equal sort values without a gap or a repeat', async () => {
  const keys = [];
  let cursor;
  do {
    const page = await admin.call('listRoles', { query: { limit: 2, cursor } });
    keys.push(...page.items.map(role => role.key));
    cursor = page.nextCursor;
  } while (cursor);
  expect(keys).toEqual([
    'administrator',
    'owner',
    'resident',
    'employee',
    'security',
    'supervisor',
  ]);
});

test('refuses a forged cursor and a limit above 200', async () => {
  for (const cursor of ['x', Buffer.from('[{}, 1]').toString('base64url')]) {
    expectFieldError(
      await admin.send('listRoles', { query: { cursor } }),
      'cursor',
      'invalid_value',
    );
  }
  expectFieldError(await admin.send('listRoles', { query: { limit: 201 } }), 'limit', 'too_large');
});

test('limits unauthenticated requests to 600 a minute per client address', async () => {
  const anonymous = new ApiCaller(server.url);
  for (let batch = 0; batch < 20; batch++) {
    for (const response of await runConcurrently(30, () => anonymous.send('getProfile')))
      expect(response.status).toBe(401);
  }
  expectError(await anonymous.send('getProfile'), 429, 'rate_limited');
  expect(
    (await admin.send('getProfile', { headers: { 'x-forwarded-for': anonymous.clientAddress } }))
      .status,
  ).toBe(200);
});

test('describes every route in openapi.json and answers the health check', async () => {
  const anonymous = new ApiCaller(server.url);
  const { body } = await anonymous.sendRequest('GET', '/api/v1/openapi.json');
  const operationIds = Object.values(body.paths)
    .flatMap(Object.values)
    .map(operation => operation.operationId);
  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
  expect((await anonymous.sendRequest('GET', '/health')).status).toBe(200);
});
