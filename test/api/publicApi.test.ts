import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR_MS } from '@gatefold/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ApiCaller,
  connectSocket,
  createTestOrganization,
  expectError,
  setUpTestServer,
  signUpUser,
} from '../support/api';
import { buildPassBody, createGateFixture } from '../support/gate';
import { createOrganizationClient, createPathClient } from '../support/publicApi';

// Outside clients depend on these paths, fields and codes, so the tests spell them out.
const server = setUpTestServer();
let gate, roleIds, admin, resident, guard;

beforeEach(async () => {
  gate = await createGateFixture(server);
  roleIds = gate.organization.roleIds;
  [admin, resident, guard] = [gate.admin, gate.resident, gate.guard].map(createOrganizationClient);
});

const createPass = overrides =>
  resident.expectStatus(201, 'POST /passes', buildPassBody(server, overrides));
const validateCode = code =>
  guard.expectStatus(200, 'POST /pass-validations', { code, direction: 'in' });
const createEquipmentClient = apiKey =>
  createPathClient(new ApiCaller(server.url), '/equipment', { 'x-api-key': apiKey });

describe('account routes', () => {
  test('signs up, signs in, creates an organization and requests deletion', async () => {
    const anonymous = createPathClient(new ApiCaller(server.url));
    const credentials = { email: `${randomUUID()}@example.com`, password: 'a long password' };
    const session = await anonymous.expectStatus(201, 'POST /auth/sign-up', {
      ...credentials,
      fullName: 'Peña 🏠',
    });
    expect(session).toMatchObject({ token: expect.any(String), user: { fullName: 'Peña 🏠' } });
    const { token, user } = await anonymous.expectStatus(200, 'POST /auth/sign-in', credentials);
    const client = createPathClient(new ApiCaller(server.url, token));
    expect(await client.expectStatus(200, 'GET /me')).toEqual({ user, memberships: [] });
    await anonymous.expectStatus(401, 'GET /me');

    const body = {
      name: 'Los Pinos',
      type: 'facility',
      modules: ['visitors'],
      timeZone: 'UTC',
      currency: 'USD',
    };
    expect(await client.expectStatus(201, 'POST /organizations', body)).toMatchObject(body);
    await client.createRecord('/organizations', body);
    await client.expectStatus(200, 'POST /me/deletion-request');
    expect(await client.expectStatus(200, 'GET /me')).toMatchObject({
      user: { deletionRequestedAt: server.clock.getInstant() },
      memberships: { length: 2 },
    });
  });

  test('invites, joins, approves, suspends and removes a member', async () => {
    const { id, status, inviteCode } = await admin.expectStatus(201, 'POST /members', {
      roleId: roleIds.resident,
    });
    expect(status).toBe('invited');
    const user = createPathClient(await signUpUser(server));
    const requestPasses = () => user.send(`GET /organizations/${gate.organization.id}/passes`);
    expect(await user.expectStatus(201, 'POST /memberships', { inviteCode })).toMatchObject({
      id,
      status: 'pending',
    });
    expectError(await requestPasses(), 403, 'membership_inactive');

    const units = [{ unitId: gate.unitId, relation: 'owner' }];
    for (const body of [{ status: 'active' }, { roleId: roleIds.owner }, { units }])
      expect(await admin.expectStatus(200, `PATCH /members/${id}`, body)).toMatchObject(body);
    expect(await user.listItems('/me/notifications')).toMatchObject([
      {
        id: expect.any(String),
        type: 'members.approved',
        organizationId: gate.organization.id,
        readAt: null,
      },
    ]);

    await admin.expectStatus(200, `PATCH /members/${id}`, { status: 'suspended' });
    expectError(await requestPasses(), 403, 'membership_inactive');
    await admin.expectStatus(204, `DELETE /members/${id}`);
    expectError(await requestPasses(), 404, 'not_found');
  });

  test('answers a repeated request to join with 200, for its sender only', async () => {
    const { inviteCode } = await admin.createRecord('/members', {
      roleId: roleIds.resident,
      email: 'eva@example.com',
    });
    const body = { id: randomUUID(), inviteCode };
    const user = createPathClient(await signUpUser(server));
    const member = await user.expectStatus(201, 'POST /memberships', body);
    expect(await user.expectStatus(200, 'POST /memberships', body)).toEqual(member);
    await createPathClient(await signUpUser(server)).expectStatus(404, 'POST /memberships', body);
  });
});

describe('organization routes', () => {
  test('changes settings, and refuses the routes of a disabled module', async () => {
    for (const body of [{ name: 'Los Pinos' }, { onDutyPhone: '+12025550100' }, { modules: [] }])
      expect(await admin.expectStatus(200, 'PATCH', body)).toMatchObject(body);
    for (const path of ['/passes', '/access-events', '/access-points', '/integrations'])
      expectError(await admin.send(`POST ${path}`, {}), 403, 'module_disabled');
  });

  test.each([
    ['/roles', name => ({ name, permissions: { accounting: 'write' } })],
    ['/units', label => ({ label })],
    ['/members', () => ({ roleId: roleIds.resident })],
    ['/passes', () => buildPassBody(server)],
    ['/access-points', name => ({ name })],
    ['/credentials', value => ({ memberId: resident.memberId, kind: 'card', value })],
    ['/integrations', name => ({ name, type: 'camera' })],
  ])('POST %s creates one record, with and without a repeated id', async (path, buildBody) => {
    const { length } = await admin.listItems(path);
    expect(await admin.expectStatus(201, `POST ${path}`, buildBody('1'))).toMatchObject(
      buildBody('1'),
    );
    expect(await admin.createRecord(path, buildBody('2'))).toMatchObject(buildBody('2'));
    const items = await admin.listItems(path);
    expect(items).toHaveLength(length + 2);

    const { nextCursor } = await admin.expectStatus(200, `GET ${path}?limit=1`);
    expect(await admin.listItems(`${path}?cursor=${nextCursor}`)).toEqual(items.slice(1));
    await admin.expectStatus(422, `GET ${path}?limit=201`);
    await admin.expectStatus(400, `POST ${path}`, '{');
    expect((await admin.expectStatus(422, `POST ${path}`, {})).errors[0]).toEqual({
      path: expect.any(String),
      code: 'required',
    });
  });

  test('gives each built-in role a key', async () => {
    expect(
      (await admin.listItems('/roles'))
        .map(role => role.key)
        .sort()
        .join(),
    ).toBe('administrator,employee,owner,resident,security,supervisor');
  });

  test('previews and applies an import', async () => {
    const table = 'unit,name,email\nB-1,Eva Marín,eva@example.com';
    for (const [query, memberCount] of [
      ['?dryRun=true', 3],
      ['', 4],
    ]) {
      expect(
        await admin.expectStatus(200, `POST /member-imports${query}`, table, {
          'content-type': 'text/csv',
        }),
      ).toMatchObject({ rows: { length: 1 }, errors: [] });
      expect(await admin.listItems('/members')).toHaveLength(memberCount);
    }
  });

  test('issues, extends, validates and admits a pass', async () => {
    const { id, code, status } = await createPass();
    expect([code, status]).toEqual([expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/), 'active']);
    const extension = { validTo: server.clock.getInstant(3 * HOUR_MS) };
    expect(await resident.expectStatus(200, `PATCH /passes/${id}`, extension)).toMatchObject(
      extension,
    );
    expect(await validateCode(code)).toMatchObject({ valid: true, reason: null, pass: { id } });

    expect(
      await guard.expectStatus(201, 'POST /access-events', {
        code,
        direction: 'in',
        decision: 'deny',
      }),
    ).toMatchObject({ result: 'denied', reason: 'guard_denied' });
    expect(
      await guard.createRecord('/access-events', { code, direction: 'in', decision: 'allow' }),
    ).toMatchObject({ result: 'allowed', reason: null, passId: id, guardMemberId: guard.memberId });
    expect(await guard.listItems('/access-events')).toHaveLength(2);
    expect((await resident.expectStatus(200, `GET /passes/${id}`)).status).toBe('used');
    const foreignAdmin = createOrganizationClient((await createTestOrganization(server)).admin);
    await foreignAdmin.expectStatus(404, `GET /passes/${id}`);
  });

  test('reports the first reason that applies', async () => {
    const schedule = { weekdays: [1], startTime: '12:00', endTime: '12:30' };
    const { id, code } = await createPass({ schedule });
    const usedPass = await createPass();
    await gate.logEvent({ code: usedPass.code });
    const findReason = async passCode => (await validateCode(passCode)).reason;

    for (const [offsetHours, reason] of [
      [1, 'outside_schedule'],
      [-2, 'not_yet_valid'],
      [4, 'expired'],
    ]) {
      server.clock.advanceTime(offsetHours * HOUR_MS);
      expect([await findReason(code), await findReason(usedPass.code)]).toEqual([
        reason,
        'already_used',
      ]);
    }
    await gate.updateResident({ status: 'suspended' });
    expect(await findReason(usedPass.code)).toBe('member_inactive');
    await gate.addDenylistEntry('name', 'Marta Gómez');
    expect(await findReason(code)).toBe('denylisted');
    await admin.expectStatus(200, `PATCH /passes/${id}`, { status: 'revoked' });
    expect(await findReason(code)).toBe('revoked');
    expect(await validateCode('ZZZZZZZZ')).toMatchObject({
      valid: false,
      reason: 'not_found',
      pass: null,
    });
  });

  test('raises an SOS alert, emits it and resolves it', async () => {
    const socket = await connectSocket(gate.guard);
    const { id, ...alert } = await resident.expectStatus(201, 'POST /sos-alerts', {
      trigger: 'screen',
    });
    expect(alert).toMatchObject({
      status: 'open',
      lat: null,
      lng: null,
      accuracyM: null,
      isTest: false,
    });
    await expect.poll(() => socket.listEvents('sos.updated')).toMatchObject([{ id }]);
    await expect
      .poll(() => socket.listEvents('notification.created').map(({ type }) => type))
      .toContain('sos.raised');
    expect(await guard.listItems('/sos-alerts')).toMatchObject([{ id }]);

    for (const body of [
      { status: 'acknowledged' },
      { status: 'en_route' },
      { status: 'resolved', resolvedNote: 'Attended' },
    ]) {
      await guard.expectStatus(200, `PATCH /sos-alerts/${id}`, body);
      expect(await resident.expectStatus(200, `GET /sos-alerts/${id}`)).toMatchObject(body);
    }
    const body = { trigger: 'button', lat: 19.4, lng: -99.1, accuracyM: 8, isTest: true };
    expect(await resident.createRecord('/sos-alerts', body)).toMatchObject(body);
  });
});

describe('equipment routes', () => {
  test('logs an event once, and refuses decisions without an access point', async () => {
    const { apiKey } = await admin.expectStatus(201, 'POST /integrations', {
      name: 'Tank',
      type: 'sensor',
    });
    const sensor = createEquipmentClient(apiKey);
    const sendEvent = status =>
      sensor.expectStatus(status, 'POST /events', { level: 3 }, { 'Idempotency-Key': 'a' });
    expect(await sendEvent(201)).toEqual(await sendEvent(200));
    await sensor.expectStatus(413, 'POST /events', { text: 'x'.repeat(66_000) });
    await sensor.expectStatus(403, 'POST /access-decisions', {
      kind: 'card',
      value: '1',
      direction: 'in',
    });
    await sensor.expectStatus(403, 'GET /credentials');
    await createEquipmentClient('unknown').expectStatus(401, 'POST /events', {});
  });

  test('decides on a card, a plate and a pass, and lists the allowlist', async () => {
    const { id: accessPointId } = await admin.createRecord('/access-points', { name: 'Lobby' });
    const apiKey = randomBytes(32).toString('hex');
    await admin.createRecord('/integrations', {
      name: 'Reader',
      type: 'reader',
      apiKey,
      accessPointId,
    });
    const credentials = [
      { kind: 'card', value: '1392146' },
      { kind: 'plate', value: 'ABC123' },
    ];
    for (const credential of credentials)
      await admin.expectStatus(201, 'POST /credentials', {
        ...credential,
        memberId: resident.memberId,
      });
    const reader = createEquipmentClient(apiKey);
    const requestDecision = body =>
      reader.expectStatus(200, 'POST /access-decisions', { ...body, direction: 'in' });

    for (const body of [...credentials, { kind: 'pass', value: (await createPass()).code }])
      expect(await requestDecision(body)).toEqual({ result: 'allowed', reason: null });
    expect(await requestDecision({ kind: 'card', value: '7' })).toEqual({
      result: 'denied',
      reason: 'not_found',
    });
    expect(await reader.listItems('/credentials')).toMatchObject(credentials);
  });
});
