import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpFixture,
  setUpTestServer,
} from '../support/api';
import { buildPassBody, createGateFixture } from '../support/gate';

const server = setUpTestServer();
const gate = setUpFixture(() => createGateFixture(server));

const sendPass = overrides =>
  gate.resident.send('createPass', { body: buildPassBody(server, overrides) });
const getPass = ({ id }) => gate.admin.call('getPass', { params: { id } });
const updatePass = ({ id }, body, caller = gate.resident) =>
  caller.send('updatePass', { params: { id }, body });

test('creates an active pass with an 8-character code and reads it back unchanged', async () => {
  const body = buildPassBody(server, {
    id: randomUUID(),
    visitorName: 'Peña 🏠',
    plate: 'ABC 123',
    schedule: { weekdays: [2, 5], startTime: '08:00', endTime: '14:00' },
  });
  const pass = await gate.createPass(body);
  expect(pass).toMatchObject({
    ...body,
    status: 'active',
    unitLabel: 'A-3',
    code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
  });
  expect(await getPass(pass)).toEqual(pass);
  expect(await sendPass(body)).toMatchObject({ status: 200, body: pass });
});

test('returns 422 for a validTo before validFrom and for a code outside the alphabet', async () => {
  const validTo = server.clock.getInstant(-HOUR_MS);
  expectFieldError(await sendPass({ validTo }), 'validTo', 'end_before_start');
  expectFieldError(
    await updatePass(await gate.createPass(), { validTo }),
    'validTo',
    'end_before_start',
  );
  expectFieldError(await sendPass({ code: 'K7MP4XQ0' }), 'code', 'invalid_value');
});

test('shows a pass as active at validTo, expired 1 ms later, and active once extended', async () => {
  const pass = await gate.createPass();
  server.clock.setTime(pass.validTo);
  expect((await getPass(pass)).status).toBe('active');
  server.clock.advanceTime(1);
  expect((await getPass(pass)).status).toBe('expired');
  expect((await updatePass(pass, { validTo: server.clock.getInstant(HOUR_MS) })).body.status).toBe(
    'active',
  );
});

test('returns 409 pass_code_taken for a code in use', async () => {
  await gate.createPass({ code: 'K7MP4XQ9' });
  expectError(await sendPass({ code: 'k7mp-4xq9' }), 409, 'pass_code_taken');
});

test('counts and filters by status, and refuses to change a used pass', async () => {
  const usedPass = await gate.createPass({ visitorName: 'Rosa Peña' });
  await gate.logEvent({ code: usedPass.code });
  await gate.revokePass(await gate.createPass());
  await gate.createPass();
  await gate.createPass({ validTo: server.clock.getInstant(-1) });

  expect(await gate.resident.call('getPassCounts')).toEqual({
    active: 1,
    used: 1,
    expired: 1,
    revoked: 1,
  });
  for (const query of [
    { status: 'used' },
    { search: 'rosa' },
    { search: usedPass.code.toLowerCase() },
  ])
    expect((await gate.resident.call('listPasses', { query })).items).toMatchObject([
      { id: usedPass.id, isOnSite: true },
    ]);
  expectError(await updatePass(usedPass, { status: 'revoked' }), 409, 'pass_not_editable');
});

test("hides a pass from a neighbor and another organization, and refuses a neighbor's unit", async () => {
  const pass = await gate.createPass();
  for (const caller of [
    await createTestMember(gate.organization, 'resident'),
    (await createTestOrganization(server)).admin,
  ]) {
    expect((await caller.call('listPasses')).items).toEqual([]);
    expectError(await updatePass(pass, { status: 'revoked' }, caller), 404, 'not_found');
  }
  expectError(
    await sendPass({ unitId: await createTestUnit(gate.organization, 'B-1') }),
    404,
    'not_found',
  );
});

test("denies a suspended host's pass until the host is reactivated", async () => {
  const { code } = await gate.createPass();
  await gate.updateResident({ status: 'suspended' });
  expect((await gate.checkCode(code)).reason).toBe('member_inactive');
  await gate.updateResident({ status: 'active' });
  expect((await gate.checkCode(code)).valid).toBe(true);
});

test('revokes the passes of a host who moves out or is removed', async () => {
  const unitPass = await gate.createPass();
  await gate.updateResident({ units: [] });
  expect((await getPass(unitPass)).status).toBe('revoked');

  const laterPass = await gate.createPass();
  await gate.admin.call('removeMember', { params: { id: gate.resident.memberId } });
  expect((await getPass(laterPass)).status).toBe('revoked');
});

describe("the visitor's page", () => {
  const readPage = async (url, headers) => (await fetch(url, { headers })).text();

  test('has its own token and keeps a visitor named <script> as text', async () => {
    const { url } = await gate.createPass({
      visitorName: '<script>alert(1)</script>',
      code: 'K7MP4XQ9',
    });
    expect(url).toMatch(/\/visits\/[\w-]{43}$/);
    const page = await readPage(url);
    expect(page).toMatch(/&(lt|#60);script&(gt|#62);alert/);
    expect(page).not.toContain('<script');
    expect(page).toContain('K7MP 4XQ9');
    expect(page).toContain('Mon 1 Mar 2027, 14:00');
    expect((await fetch(url.replace(/[\w-]+$/, 'K7MP4XQ9'))).status).toBe(404);
  });

  test("follows the browser's language unless the link names one", async () => {
    const { url } = await gate.createPass();
    const headers = { 'accept-language': 'fr, es-MX;q=0.9, en;q=0.5' };
    expect(await readPage(url, headers)).toContain('Muestra este código');
    expect(await readPage(`${url}?language=en`, headers)).toContain('Show this code');
  });

  test('hides the code and the host once the pass ends, and everything with the module disabled', async () => {
    const { url } = await gate.createPass({ code: 'K7MP4XQ9' });
    server.clock.advanceTime(DAY_MS);
    expect(await readPage(url)).toContain('This pass has expired.');
    expect(await readPage(url)).not.toMatch(/K7MP|Ana Ruiz|<img/);
    await gate.admin.call('updateOrganization', { body: { modules: ['deliveries'] } });
    expect((await fetch(url)).status).toBe(404);
  });
});

test('finds a pass and a denylist entry by a plate with other separators', async () => {
  await gate.createPass({ plate: 'ABC 123' });
  await gate.addDenylistEntry('plate', 'ABC 123');
  for (const routeName of ['listPasses', 'listDenylistEntries'])
    expect((await gate.admin.call(routeName, { query: { search: 'abc-123' } })).items).toHaveLength(
      1,
    );
});
