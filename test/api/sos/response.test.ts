import { DAY_MS, MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  createTestMember,
  expectError,
  expectFieldError,
  setUpTestServer,
  suspendMember,
} from '../../support/api';
import { createSosScenario, sendAlertStatus } from '../../support/sosScenario';

const server = setUpTestServer();

test('goes from open to resolved, stops escalating and records the response time', async () => {
  const { resident, guard, raiseAlert, listPushTypes } = await createSosScenario(server);
  const alert = await raiseAlert();
  await raiseAlert({ isTest: true });
  server.clock.advanceTime(9 * SECOND_MS);
  for (const status of ['acknowledged', 'acknowledged', 'en_route', 'resolved', 'resolved']) {
    const { body } = await sendAlertStatus(guard, alert, status, 'Fall on the stairs');
    expect(body).toMatchObject({ status, responderName: 'Carlos Díaz', responseTimeMs: 9000 });
    server.clock.advanceTime(MINUTE_MS);
  }

  expect(await listPushTypes()).not.toContain('sos.escalated');
  expect(await resident.call('getSosAlert', { params: alert })).toMatchObject({
    resolvedNote: 'Fall on the stairs',
    isOnConsole: false,
  });
  expectError(await sendAlertStatus(guard, alert, 'acknowledged'), 409, 'sos_closed');
  expectError(await sendAlertStatus(resident, alert, 'cancelled'), 409, 'sos_closed');
  expect(await guard.call('getSosStatistics')).toEqual({
    alertCount: 1,
    averageResponseTimeMs: 9000,
    responderCount: 2,
  });
  expect((await raiseAlert()).id).not.toBe(alert.id);
});

test('of two guards who acknowledge together, one gets 200 and the other a 409 that names the responder', async () => {
  const { organization, guard, raiseAlert } = await createSosScenario(server);
  const otherGuard = await createTestMember(organization, 'security', { fullName: 'Lucía Vega' });
  const alert = await raiseAlert();
  const responses = await Promise.all(
    [guard, otherGuard].map(caller => sendAlertStatus(caller, alert, 'acknowledged')),
  );
  const [accepted, refused] = responses.sort((first, second) => first.status - second.status);

  expect(accepted.status).toBe(200);
  expectError(refused, 409, 'sos_already_acknowledged');
  expect(refused.body.params.name).toBe(accepted.body.responderName);
});

test('a cancelled alert stays on the console until a responder dismisses it', async () => {
  const { resident, guard, raiseAlert, listAlerts, listPushTypes } =
    await createSosScenario(server);
  const params = await raiseAlert();
  expectError(await guard.send('dismissSosAlert', { params }), 409, 'state_conflict');
  await sendAlertStatus(resident, params, 'cancelled');
  expect((await sendAlertStatus(resident, params, 'cancelled')).status).toBe(200);
  expect(await listAlerts({ view: 'console' })).toMatchObject([{ status: 'cancelled' }]);
  expect((await listPushTypes()).sort()).toEqual(['sos.cancelled', 'sos.raised']);

  await guard.call('dismissSosAlert', { params });
  expect(await listAlerts({ view: 'console' })).toEqual([]);
  expect(await listAlerts({ view: 'recent' })).toMatchObject([{ status: 'cancelled' }]);
});

test('sos:admin reassigns an alert to another responder, who is notified', async () => {
  const { organization, resident, guard, raiseAlert, listPushTypes } =
    await createSosScenario(server);
  const params = await raiseAlert();
  const { admin } = organization;
  await sendAlertStatus(admin, params, 'en_route');
  const reassignTo = ({ memberId }) =>
    admin.send('reassignSosAlert', { params, body: { responderId: memberId } });

  expectFieldError(await reassignTo(resident), 'responderId', 'sos_responder_invalid');
  expect((await reassignTo(guard)).body).toMatchObject({
    status: 'acknowledged',
    responderId: guard.memberId,
    enRouteAt: null,
  });
  expect(await listPushTypes()).toContain('sos.reassigned');
  expect((await sendAlertStatus(guard, params, 'en_route')).status).toBe(200);
});

test('reopens the alert of a responder who is suspended', async () => {
  const { organization, guard, raiseAlert, listPushTypes } = await createSosScenario(server);
  const { admin } = organization;
  const params = await raiseAlert();
  await sendAlertStatus(guard, params, 'acknowledged');
  await suspendMember(admin, guard);

  expect(await admin.call('getSosAlert', { params })).toMatchObject({
    status: 'open',
    responderId: null,
  });
  expect(await listPushTypes(admin)).toContain('sos.reopened');
  expect(await listPushTypes(guard)).toEqual(['sos.raised']);
});

test('only sos:admin and the sender read an alert that closed more than seven days ago', async () => {
  const { organization, resident, guard, raiseAlert, listAlerts } = await createSosScenario(server);
  const params = await raiseAlert();
  await sendAlertStatus(guard, params, 'resolved');
  server.clock.advanceTime(8 * DAY_MS);

  expect(await listAlerts()).toEqual([]);
  expectError(await guard.send('getSosAlert', { params }), 404, 'not_found');
  for (const caller of [organization.admin, resident])
    expect((await caller.call('listSosAlerts')).items).toHaveLength(1);
});

test('reopens the alert when its responder gets a role without sos:write', async () => {
  const { organization, resident, guard, raiseAlert } = await createSosScenario(server);
  const { id } = await raiseAlert();
  await sendAlertStatus(guard, { id }, 'en_route');
  async function assignRole(roleKey) {
    await organization.admin.call('updateMember', {
      params: { id: guard.memberId },
      body: { roleId: organization.roleIds[roleKey] },
    });
    return resident.call('getSosAlert', { params: { id } });
  }
  expect((await assignRole('supervisor')).status).toBe('en_route');
  expect(await assignRole('resident')).toMatchObject({ status: 'open', responderId: null });
});
