import { expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  expectError,
  setUpTestServer,
  suspendMember,
} from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { createSosScenario, expireSessions, sendAlertStatus } from '../../support/sosScenario';

const server = setUpTestServer();
const position = { lat: 19.4, lng: -99.1 };

test('a neighbor, another organization and a suspended guard receive nothing on the socket', async () => {
  const { organization, resident, guard, raiseAlert } = await createSosScenario(server);
  const suspendedGuard = await createTestMember(organization, 'security');
  const outsiders = [
    suspendedGuard,
    await createTestMember(organization, 'resident'),
    (await createTestOrganization(server)).admin,
  ];
  const outsiderSockets = await Promise.all(outsiders.map(connectSocket));
  await suspendMember(organization.admin, suspendedGuard);
  outsiderSockets.push(await connectSocket(suspendedGuard));
  const [guardSocket, residentSocket] = await Promise.all([guard, resident].map(connectSocket));

  const alert = await raiseAlert(position);
  await expect
    .poll(() => guardSocket.listEvents('notification.created'))
    .toContainEqual(expect.objectContaining({ recordId: alert.id }));
  await sendAlertStatus(guard, alert, 'resolved');
  await expect
    .poll(() => residentSocket.listEvents('sos.updated').map(({ status }) => status))
    .toContain('resolved');

  expect(guardSocket.listEvents('sos.updated')[0]).toEqual(alert);
  for (const socket of outsiderSockets) {
    expect(socket.listEvents('sos.updated')).toEqual([]);
    expect(JSON.stringify(socket.listEvents('notification.created'))).not.toContain(alert.id);
  }
});

test('a neighbor and another organization cannot read or change an alert', async () => {
  const { organization, raiseAlert, listAlerts } = await createSosScenario(server);
  const params = { id: (await raiseAlert()).id };
  for (const caller of [
    await createTestMember(organization, 'owner'),
    (await createTestOrganization(server)).admin,
  ]) {
    expectError(await caller.send('getSosAlert', { params }), 404, 'not_found');
    expectError(
      await caller.send('updateSosPosition', { params, body: position }),
      404,
      'not_found',
    );
    for (const status of ['acknowledged', 'cancelled'])
      expectError(await sendAlertStatus(caller, params, status), 404, 'not_found');
    expectError(
      await caller.send('createSosAlert', { body: { ...params, trigger: 'screen' } }),
      409,
      'id_conflict',
    );
    expect((await caller.call('listSosAlerts')).items).toEqual([]);
  }
  expect(await listAlerts()).toMatchObject([{ status: 'open', lat: null }]);
});

test('only the sender cancels or moves an alert, and only a responder answers it', async () => {
  const { organization, resident, guard, raiseAlert } = await createSosScenario(server);
  const observer = await createTestMember(organization, { permissions: { sos: 'read' } });
  const params = await raiseAlert();
  const responses = [
    await sendAlertStatus(guard, params, 'cancelled'),
    await guard.send('updateSosPosition', { params, body: position }),
    await sendAlertStatus(resident, params, 'resolved'),
    await sendAlertStatus(observer, params, 'acknowledged'),
  ];
  for (const response of responses) expectError(response, 403, 'permission_denied');
});

test("a session that expired by inactivity serves only the member's own alerts", async () => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const otherAlert = await raiseAlert();
  await expireSessions(server, guard);

  const params = await guard.call('createSosAlert', { body: { trigger: 'button' } });
  await guard.call('updateSosPosition', { params, body: position });
  expect(await guard.call('getSosAlert', { params })).toMatchObject(position);
  expect((await guard.call('listSosAlerts', { query: { view: 'own' } })).items).toHaveLength(1);
  expect((await sendAlertStatus(guard, params, 'cancelled')).status).toBe(200);

  const responses = [
    await guard.send('listSosAlerts'),
    await guard.send('getSosAlert', { params: otherAlert }),
    await sendAlertStatus(guard, otherAlert, 'acknowledged'),
    await guard.send('getSosStatistics'),
    await guard.send('getProfile'),
  ];
  for (const response of responses) expectError(response, 401, 'session_expired');

  await guard.call('signOut');
  expectError(
    await guard.send('createSosAlert', { body: { trigger: 'button' } }),
    401,
    'unauthenticated',
  );
});

test("erasure removes the sender's name, position, note and notifications", async () => {
  const { organization, resident, guard, raiseAlert, listAlerts } = await createSosScenario(server);
  await sendAlertStatus(guard, await raiseAlert(position), 'resolved', 'María fell');
  await raiseAlert(position);
  await eraseMember(organization, resident);

  const erasedAlert = {
    memberName: null,
    memberPhone: null,
    lat: null,
    lng: null,
    resolvedNote: null,
    isOnConsole: false,
  };
  expect(await listAlerts()).toMatchObject([erasedAlert, erasedAlert]);
  const rows = await server.database
    .selectFrom('notifications')
    .selectAll()
    .where('organizationId', '=', organization.id)
    .execute();
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Gómez|${resident.user.id}`));
});
