import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { listInboxItems } from '../../support/notifications';
import { createSosScenario, sendAlertStatus } from '../../support/sosScenario';

const server = setUpTestServer();

test('pushes to every responder and sends one SMS with the coordinates first', async () => {
  const { organization, resident, guard, listSmsTexts, listPushTypes } =
    await createSosScenario(server);
  const supervisor = await createTestMember(organization, 'supervisor');
  const employee = await createTestMember(organization, 'employee');
  const body = { trigger: 'button', lat: 19.432608, lng: -99.133209, accuracyM: 8 };

  expect(await resident.send('createSosAlert', { body })).toMatchObject({
    status: 201,
    body: {
      ...body,
      status: 'open',
      memberName: 'María Gómez',
      unitLabel: 'A-3',
      responderCount: 3,
    },
  });
  for (const responder of [guard, supervisor, organization.admin])
    expect(await listPushTypes(responder)).toEqual(['sos.raised']);
  for (const member of [resident, employee]) expect(await listPushTypes(member)).toEqual([]);
  expect(await listSmsTexts()).toEqual([
    '19.43261,-99.13321 SOS María Gómez, A-3, +12025550142, Los Encinos',
  ]);
});

test.each([
  { name: 'five retries of one trigger', id: randomUUID() },
  { name: 'six triggers within a minute', id: undefined },
])('$name give one alert, one SMS and one push', async ({ id }) => {
  const { resident, listAlerts, listSmsTexts, listPushTypes } = await createSosScenario(server);
  const sendTrigger = () => resident.send('createSosAlert', { body: { id, trigger: 'button' } });
  const responses = await runConcurrently(5, sendTrigger);
  await server.runDueJobs();
  server.clock.advanceTime(MINUTE_MS - 1);
  responses.push(await sendTrigger());

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 201]);
  expect(await listAlerts()).toHaveLength(1);
  expect(await listSmsTexts()).toEqual([expect.stringContaining('location unavailable')]);
  expect(await listPushTypes()).toEqual(['sos.raised']);
});

test('a later trigger reopens an acknowledged alert once, however often it is retried', async () => {
  const { guard, raiseAlert, listSmsTexts, listPushTypes } = await createSosScenario(server);
  const alert = await raiseAlert();
  await sendAlertStatus(guard, alert, 'acknowledged');
  await server.runDueJobs();

  const id = randomUUID();
  server.clock.advanceTime(MINUTE_MS);
  expect(await raiseAlert({ id })).toMatchObject({
    id: alert.id,
    status: 'open',
    responderId: null,
  });
  await sendAlertStatus(guard, alert, 'en_route');
  await server.runDueJobs();
  server.clock.advanceTime(2 * MINUTE_MS);
  expect(await raiseAlert({ id })).toMatchObject({ id: alert.id, status: 'en_route' });

  expect(await listPushTypes()).toEqual(['sos.raised', 'sos.reopened']);
  expect(await listSmsTexts()).toHaveLength(2);
});

test('notifies again every 60 s while unacknowledged, at most 10 times', async () => {
  const { raiseAlert, listSmsTexts, listPushTypes } = await createSosScenario(server);
  await raiseAlert();
  for (let minuteCount = 0; minuteCount <= 12; minuteCount++) {
    expect(await listPushTypes()).toEqual([
      'sos.raised',
      ...Array(Math.min(minuteCount, 10)).fill('sos.escalated'),
    ]);
    server.clock.advanceTime(MINUTE_MS);
  }
  expect(await listSmsTexts()).toHaveLength(1);
});

test('ends cancelled when the cancellation arrives before its trigger, or races it', async () => {
  const { resident, raiseAlert, listAlerts, listSmsTexts } = await createSosScenario(server);
  const trigger = { id: randomUUID() };
  expectError(await sendAlertStatus(resident, trigger, 'cancelled'), 404, 'not_found');
  expect(await raiseAlert(trigger)).toMatchObject({ status: 'cancelled', isOnConsole: true });
  expect(await listSmsTexts()).toEqual([]);

  for (let index = 0; index < 8; index++) {
    const id = randomUUID();
    await Promise.all([sendAlertStatus(resident, { id }, 'cancelled'), raiseAlert({ id })]);
  }
  expect((await listAlerts()).map(({ status }) => status)).toEqual(Array(9).fill('cancelled'));
});

test('an older position never replaces a newer one, and a closed alert takes none', async () => {
  const { resident, guard, raiseAlert } = await createSosScenario(server);
  const alert = await raiseAlert();
  const reportPosition = (lat, offsetMs) =>
    resident.call('updateSosPosition', {
      params: { id: alert.id },
      body: { lat, lng: 0, locatedAt: server.clock.getInstant(offsetMs) },
    });

  expect(await reportPosition(1, -SECOND_MS)).toMatchObject({ lat: 1, lng: 0 });
  expect((await reportPosition(2, -MINUTE_MS)).lat).toBe(1);
  // A time in the future must not block the positions that follow it.
  expect((await reportPosition(3, HOUR_MS)).lat).toBe(3);
  expect((await reportPosition(4, 0)).lat).toBe(4);
  await sendAlertStatus(guard, alert, 'resolved');
  expect((await reportPosition(5, 0)).lat).toBe(4);
});

test('the SMS of a phone that is still locating carries the position that follows', async () => {
  const { resident, raiseAlert, listSmsTexts, listPushTypes } = await createSosScenario(server);
  const { id } = await raiseAlert({ isLocating: true });
  expect(await listPushTypes()).toEqual(['sos.raised']);
  await resident.call('updateSosPosition', { params: { id }, body: { lat: 1.5, lng: 2.5 } });
  server.clock.advanceTime(4 * SECOND_MS);
  expect(await listSmsTexts()).toEqual([expect.stringMatching(/^1\.50000,2\.50000 SOS/)]);
});

test('the alert stands while the gateways are down, and a restarted server sends push and SMS', async () => {
  const { raiseAlert, listAlerts, listSmsTexts, listPushTypes } = await createSosScenario(server);
  server.smsGateway.isFailing = server.pushGateway.isFailing = true;
  await raiseAlert();
  await server.runDueJobs();
  await server.restartServer();
  expect(await listAlerts()).toMatchObject([{ status: 'open', smsStatus: 'pending' }]);

  server.smsGateway.isFailing = false;
  server.clock.advanceTime(10 * SECOND_MS);
  expect(await listSmsTexts()).toHaveLength(1);
  expect(await listPushTypes()).toEqual(['sos.raised']);
  expect(await listAlerts()).toMatchObject([{ smsStatus: 'sent' }]);
});

test('notifies once when the server stops before the job runs, and when the job is repeated', async () => {
  const { guard, raiseAlert, listPushTypes } = await createSosScenario(server);
  await server.stopJobWorker();
  await raiseAlert();
  const job = await server.database
    .selectFrom('jobs')
    .selectAll()
    .where(({ and }) => and({ type: 'sos.notify_members', status: 'pending' }))
    .executeTakeFirstOrThrow();

  await server.restartServer();
  expect(await listPushTypes()).toEqual(['sos.raised']);
  await server.database.updateTable('jobs').set(job).where('id', '=', job.id).execute();
  expect(await listPushTypes()).toEqual(['sos.raised']);
  expect(await listInboxItems(guard, 'sos.')).toHaveLength(1);
});

test('a test alert sends no SMS, does not escalate, never absorbs a real alert and closes itself', async () => {
  const { raiseAlert, listAlerts, listSmsTexts, listPushTypes } = await createSosScenario(server);
  const testAlert = await raiseAlert({ isTest: true });
  server.clock.advanceTime(2 * MINUTE_MS);
  expect(await listPushTypes()).toEqual(['sos.test_raised']);
  expect(await listSmsTexts()).toEqual([]);

  const realAlert = await raiseAlert();
  expect(await listAlerts({ view: 'console' })).toMatchObject([
    { isTest: false },
    { id: testAlert.id, isTest: true },
  ]);
  server.clock.advanceTime(8 * MINUTE_MS);
  expect(await listSmsTexts()).toHaveLength(1);
  expect(await listAlerts({ view: 'console' })).toMatchObject([{ id: realAlert.id }]);
});

test('tells the sender and the administrator when there is no responder or on-duty phone', async () => {
  const organization = await createTestOrganization(server);
  const resident = await createTestMember(organization, 'resident');
  const body = { trigger: 'screen' };
  expect(await resident.call('createSosAlert', { body })).toMatchObject({
    responderCount: 1,
    hasSecurityStaff: false,
    smsStatus: 'unavailable',
  });
  await server.runDueJobs();
  const { items } = await organization.admin.call('listNotifications');
  expect(items.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['sos.raised', 'sos.no_responder', 'sos.no_on_duty_phone']),
  );
  expect((await organization.admin.call('createSosAlert', { body })).responderCount).toBe(0);
});

test.each([
  { lat: 999, lng: 0 },
  { lat: 19.4 },
  { lat: null, lng: 'west', accuracyM: -1 },
  { id: 'not-a-uuid', isTest: 'yes', isLocating: [] },
  { triggeredAt: '1970-01-01T00:00:00Z' },
  { triggeredAt: '2099-01-01T00:00:00Z' },
  { triggeredAt: 'yesterday', locatedAt: 5 },
])('accepts a real alert in spite of %j', async body => {
  const { raiseAlert } = await createSosScenario(server);
  expect(await raiseAlert(body)).toMatchObject({
    status: 'open',
    isTest: false,
    lat: null,
    lng: null,
    triggeredAt: server.clock.getInstant(),
  });
});

test('triggers within a minute leave the alert with the responder who acknowledged it', async () => {
  const { guard, raiseAlert, listSmsTexts } = await createSosScenario(server);
  await sendAlertStatus(guard, await raiseAlert(), 'acknowledged');
  server.clock.advanceTime(30 * SECOND_MS);
  expect(await raiseAlert()).toMatchObject({ status: 'acknowledged', responderId: guard.memberId });
  expect(await listSmsTexts()).toHaveLength(1);
});

test('a new trigger reopens an acknowledged alert that was delivered late, and a queued one does not', async () => {
  const { guard, raiseAlert, listSmsTexts } = await createSosScenario(server);
  const raiseAlertAt = offsetMs => raiseAlert({ triggeredAt: server.clock.getInstant(offsetMs) });
  await sendAlertStatus(guard, await raiseAlertAt(-10 * MINUTE_MS), 'acknowledged');
  server.clock.advanceTime(30 * SECOND_MS);
  expect((await raiseAlertAt(-5 * MINUTE_MS)).status).toBe('acknowledged');
  expect((await raiseAlertAt(0)).status).toBe('open');
  expect(await listSmsTexts()).toHaveLength(2);
});

test('a cancelled trigger that arrives late does not cancel a newer alert', async () => {
  const { resident, raiseAlert, listAlerts } = await createSosScenario(server);
  const trigger = { id: randomUUID() };
  await sendAlertStatus(resident, trigger, 'cancelled');
  const { id } = await raiseAlert();
  expect(await raiseAlert(trigger)).toMatchObject({ ...trigger, status: 'cancelled' });
  expect(await listAlerts({ status: 'open' })).toMatchObject([{ id }]);
});
