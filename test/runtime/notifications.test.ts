import { HOUR_MS } from '@gatefold/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { silenceAlarm } from '@store/sos.slice';
import { createTestOrganization, setUpTestServer } from '../support/api';
import { notifyMember } from '../support/notifications';
import { createTestPhone } from '../support/runtime';
import { createSosScenario, sendAlertStatus } from '../support/sosScenario';

const server = setUpTestServer();
beforeEach(() => server.clock.setTime(null));

async function startConnectedApp(caller) {
  await server.runDueJobs();
  const phone = await createTestPhone(caller);
  const displayNotification = vi.spyOn(phone.services.notificationPresenter, 'displayNotification');
  const app = await phone.startApp();
  await expect.poll(() => app.store.getState().connection.socketStatus).toBe('connected');
  return {
    phone,
    app,
    listDisplayedTitles: () => displayNotification.mock.calls.map(([{ title }]) => title),
    countAlarms: () => phone.services.feedback.activeAlarmCount,
  };
}

test('sounds the alarm with no UI, for an organization that is not open, until someone acknowledges', async () => {
  const { organization, guard, raiseAlert } = await createSosScenario(server);
  const { admin: guardAtHome } = await createTestOrganization(server, { user: guard });
  const { phone, countAlarms } = await startConnectedApp(guardAtHome);

  const alert = await raiseAlert();
  await expect
    .poll(() => phone.simulator.state.notifications)
    .toMatchObject([{ title: 'SOS: María Gómez · A-3', channel: { id: 'sos' } }]);
  expect(countAlarms()).toBe(1);

  await sendAlertStatus(organization.admin, alert, 'acknowledged');
  await expect.poll(countAlarms).toBe(0);
  expect(phone.simulator.state.notifications).toEqual([]);
});

test('a silenced alarm sounds again when its alert reopens', async () => {
  const { guard, raiseAlert } = await createSosScenario(server);
  await raiseAlert();
  const { app, countAlarms } = await startConnectedApp(guard);
  await expect.poll(countAlarms).toBe(1);
  app.store.dispatch(silenceAlarm());
  expect(countAlarms()).toBe(0);

  server.clock.advanceTime(61_000);
  await raiseAlert();
  await expect.poll(countAlarms).toBe(1);
});

test('shows what it missed after a reconnect, and repeats nothing after a restart', async () => {
  const { guard, raiseAlert } = await createSosScenario(server);
  await guard.call('updateNotificationSettings', { body: { mutedModules: ['visitors'] } });
  const { phone, listDisplayedTitles } = await startConnectedApp(guard);
  phone.setAirplaneMode(true);
  await raiseAlert();
  await notifyMember(server, guard, 'visitors.arrived');
  phone.setAirplaneMode(false);
  await expect.poll(listDisplayedTitles).toEqual(['SOS: María Gómez · A-3']);

  phone.setAirplaneMode(true);
  await notifyMember(server, guard, 'future_module.event');
  await phone.startApp();
  phone.setAirplaneMode(false);
  await expect.poll(listDisplayedTitles).toEqual(['SOS: María Gómez · A-3', 'New notification']);
});

test('shows an old SOS notification without the alarm sound', async () => {
  const { guard } = await createSosScenario(server);
  const { phone } = await startConnectedApp(guard);
  server.clock.advanceTime(-HOUR_MS);
  await notifyMember(server, guard, 'sos.raised');
  await expect
    .poll(() => phone.simulator.state.notifications)
    .toMatchObject([{ channel: { id: 'general' } }]);
});

test('keeps the background connection until sign-out', async () => {
  const { phone, app } = await startConnectedApp((await createTestOrganization(server)).admin);
  await app.session.refreshProfile();
  expect(phone.services.backgroundConnection.isEnabled).toBe(true);

  app.session.signOut();
  expect(phone.services.backgroundConnection.isEnabled).toBe(false);
});

test('replaces a socket that has been silent for 60 s', async () => {
  const { admin } = await createTestOrganization(server);
  const { phone, app } = await startConnectedApp(admin);
  const handleResync = vi.fn();
  app.realtime.subscribe('resync', handleResync);
  phone.scheduler.advanceTime(60_000);
  await expect.poll(() => handleResync.mock.calls).toHaveLength(1);
});
