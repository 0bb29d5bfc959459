import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { beforeAll, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../support/api';

const server = setUpTestServer();
let organization, resident;

beforeAll(async () => {
  organization = await createTestOrganization(server);
  resident = await createTestMember(organization, 'resident', {
    unitId: await createTestUnit(organization, 'A-3'),
  });
});

function buildPassBody(overrides) {
  const { clock } = server;
  return {
    visitorName: 'Peña 🏠',
    type: 'guest',
    multiUse: false,
    validFrom: clock.getInstant(-MINUTE_MS),
    validTo: clock.getInstant(2 * HOUR_MS),
    ...overrides,
  };
}

test('creates an active pass with an 8-character code and reads it back unchanged', async () => {
  const body = buildPassBody();
  const pass = await resident.call('createPass', { body });
  expect(pass).toMatchObject({
    ...body,
    status: 'active',
    unitLabel: 'A-3',
    code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
  });
  expect(await resident.call('getPass', { params: { id: pass.id } })).toEqual(pass);
});

test('returns 422 end_before_start when validTo precedes validFrom', async () => {
  const response = await resident.send('createPass', {
    body: buildPassBody({ validTo: server.clock.getInstant(-HOUR_MS) }),
  });
  expectFieldError(response, 'validTo', 'end_before_start');
});

test('shows a pass as active at validTo and expired 1 ms later', async () => {
  const { id, validTo } = await resident.call('createPass', { body: buildPassBody() });
  server.clock.setTime(validTo);
  expect((await resident.call('getPass', { params: { id } })).status).toBe('active');
  server.clock.advanceTime(1);
  expect((await resident.call('getPass', { params: { id } })).status).toBe('expired');
  expect((await resident.call('getHomeSummary')).visitors.activePassCount).toBe(0);
});

test('returns 409 pass_code_taken for a code in use', async () => {
  await resident.call('createPass', { body: buildPassBody({ code: 'K7MP4XQ9' }) });
  expectError(
    await resident.send('createPass', { body: buildPassBody({ code: 'k7mp-4xq9' }) }),
    409,
    'pass_code_taken',
  );
});

test("hides a pass from the host's neighbor", async () => {
  const { id } = await resident.call('createPass', { body: buildPassBody() });
  const neighbor = await createTestMember(organization, 'resident');
  expect((await neighbor.call('listPasses')).items).toEqual([]);
  expectError(
    await neighbor.send('updatePass', { params: { id }, body: { status: 'revoked' } }),
    404,
    'not_found',
  );
});
