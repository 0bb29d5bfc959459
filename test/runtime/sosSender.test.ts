import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@gatefold/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { runSosTask } from '@services/sos/runSosTask';
import { selectSosPhase } from '@store/sos.selectors';
import { createTestMember, setUpTestServer, suspendMember } from '../support/api';
import { createTestPhone } from '../support/runtime';
import { createSosScenario, expireSessions, sendAlertStatus } from '../support/sosScenario';

const server = setUpTestServer();
beforeEach(() => server.clock.setTime(null));

const expectPhase = (app, phase) =>
  expect.poll(() => selectSosPhase(app.store.getState())).toBe(phase);
const waitForEmptyOutbox = app => expect.poll(() => app.store.getState().outbox).toEqual([]);

async function startSenderApp(simulatorState) {
  const scenario = await createSosScenario(server);
  const phone = await createTestPhone(scenario.resident, {
    isAccessibilityServiceOn: true,
    ...simulatorState,
  });
  const app = await phone.startApp();
  app.sos.updateSettings({ isEnabled: true });
  return { ...scenario, phone, app, simulator: phone.simulator };
}

test('acceptance check 7: the Headless JS task delivers a button trigger with no UI mounted', async () => {
  const { guard, phone, simulator, app, listAlerts } = await startSenderApp();
  app.stop();
  simulator.pressVolumeDown();
  simulator.pressVolumeDown();
  const headlessApp = await phone.startApp();
  const finishTask = vi.fn();
  const tasks = [runSosTask(headlessApp), runSosTask(headlessApp)].map(task =>
    task.then(finishTask),
  );

  await expect
    .poll(listAlerts)
    .toMatchObject([{ status: 'open', trigger: 'button', lat: 19.432608 }]);
  await expect
    .poll(() => simulator.state)
    .toMatchObject({ alertState: 'delivered', pendingTriggers: [] });
  expect(finishTask).not.toHaveBeenCalled();

  await sendAlertStatus(guard, (await listAlerts())[0], 'resolved');
  await Promise.all(tasks);
  expect(simulator.state.alertState).toBe('inactive');
  expect(phone.services.crashReporter.reportedErrors).toEqual([]);
});

test('five retries after lost responses give one alert, one SMS and one push', async () => {
  const { phone, app, listAlerts, listSmsTexts, listPushTypes } = await startSenderApp();
  phone.networkLink.isDroppingResponses = true;
  const callRoute = vi.spyOn(app.api, 'call');
  await app.sos.raiseFromScreen('repeat');
  await expect
    .poll(() => {
      phone.scheduler.advanceTime(10_000);
      return callRoute.mock.calls.filter(([name]) => name === 'createSosAlert').length;
    })
    .toBeGreaterThan(5);
  await expectPhase(app, 'queued');

  phone.networkLink.isDroppingResponses = false;
  phone.scheduler.advanceTime(10_000);
  await expectPhase(app, 'open');
  expect(await listAlerts()).toHaveLength(1);
  expect(await listSmsTexts()).toHaveLength(1);
  expect(await listPushTypes()).toEqual(['sos.raised']);
});

test('delivers an alert that was queued when the app was killed, with trigger and receipt times', async () => {
  const { phone, simulator, listAlerts } = await startSenderApp();
  phone.setAirplaneMode(true);
  simulator.pressVolumeDown();
  const [{ triggeredAtMs }] = simulator.state.pendingTriggers;
  await expect
    .poll(() => simulator.state)
    .toMatchObject({ alertState: 'queued', pendingTriggers: [] });

  server.clock.advanceTime(5 * MINUTE_MS);
  const app = await phone.startApp();
  await expectPhase(app, 'queued');
  phone.setAirplaneMode(false);
  await expectPhase(app, 'open');
  const [alert] = await listAlerts();
  expect(Date.parse(alert.triggeredAt)).toBe(triggeredAtMs);
  expect(Date.parse(alert.createdAt)).toBeGreaterThanOrEqual(triggeredAtMs + 5 * MINUTE_MS);
  expect(alert.openedAt).toBe(alert.createdAt);
});

test.each(['isDown', 'isDroppingResponses'])(
  'ends cancelled when cancelled before confirmation (%s)',
  async fault => {
    const { phone, simulator, app, listAlerts } = await startSenderApp();
    phone.networkLink[fault] = true;
    phone.networkLink.closeConnections();
    await app.sos.raiseFromScreen('repeat');
    await app.sos.cancelAlert();
    expect(simulator.state.alertState).toBe('queued');

    phone.networkLink[fault] = false;
    phone.scheduler.advanceTime(10_000);
    await runSosTask(app);
    expect(await listAlerts()).toMatchObject([{ status: 'cancelled' }]);
  },
);

test('a cancelled countdown sends nothing, and one that a restart interrupts is sent', async () => {
  const { phone, app, listAlerts } = await startSenderApp();
  await app.sos.raiseFromScreen('countdown');
  phone.scheduler.advanceTime(4999);
  await expectPhase(app, 'countdown');
  await app.sos.cancelAlert();
  phone.scheduler.advanceTime(MINUTE_MS);
  await runSosTask(app);
  expect(await listAlerts()).toEqual([]);

  await app.sos.raiseFromScreen('countdown');
  await expectPhase(await phone.startApp(), 'open');
});

test('sends at once when GPS never answers, then reports the position every 15 s until the end', async () => {
  const { guard, phone, simulator, app, listAlerts } = await startSenderApp({ position: null });
  simulator.pressVolumeDown();
  await expectPhase(app, 'open');
  const [alert] = await listAlerts();
  expect(alert.lat).toBeNull();

  simulator.setPosition({ lat: 1, lng: 1 });
  await expect.poll(listAlerts).toMatchObject([{ lat: 1 }]);
  simulator.setPosition({ lat: 2, lng: 2 });
  phone.scheduler.advanceTime(15_000);
  await expect.poll(listAlerts).toMatchObject([{ lat: 2 }]);

  await sendAlertStatus(guard, alert, 'resolved');
  await expectPhase(app, 'resolved');
  const getCurrentPosition = vi.spyOn(phone.services.locationProvider, 'getCurrentPosition');
  phone.scheduler.advanceTime(MINUTE_MS);
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('raises and follows an alert with an expired session', async () => {
  const { resident, guard, phone, simulator, app: firstApp, listAlerts } = await startSenderApp();
  await expect.poll(() => firstApp.store.getState().connection.socketStatus).toBe('connected');
  await expireSessions(server, resident);
  const app = await phone.startApp();
  await expect.poll(() => app.store.getState().session.status).toBe('expired');

  simulator.pressVolumeDown();
  await expectPhase(app, 'open');
  await sendAlertStatus(guard, (await listAlerts())[0], 'en_route');
  phone.scheduler.advanceTime(15_000);
  await expectPhase(app, 'en_route');
});

test('the button alerts the chosen organization, and a test never replaces a real alert', async () => {
  const { resident, simulator, app, listAlerts } = await startSenderApp();
  const workplace = await createSosScenario(server);
  await createTestMember(workplace.organization, 'employee', { user: resident });
  await app.session.refreshProfile();
  app.sos.updateSettings({ organizationId: workplace.organization.id });

  simulator.pressVolumeDown();
  await expectPhase(app, 'open');
  await app.sos.raiseFromScreen('test');
  await waitForEmptyOutbox(app);
  expect(await workplace.listAlerts()).toMatchObject([{ isTest: false }]);
  expect(await listAlerts()).toEqual([]);
});

test('tells the sender about a refused alert and ends the task', async () => {
  const { organization, resident, phone, simulator, app } = await startSenderApp();
  phone.setAirplaneMode(true);
  await suspendMember(organization.admin, resident);
  await app.sos.raiseFromScreen('repeat');
  phone.setAirplaneMode(false);

  await runSosTask(app);
  await expectPhase(app, 'rejected');
  expect(simulator.state.notifications[0].title).toBe('SOS not delivered');
});

test('delivers a button trigger when the storage is full', async () => {
  const { phone, simulator, app } = await startSenderApp();
  phone.services.keyValueStorage.setItem = () => Promise.reject(new Error('Storage is full'));
  simulator.pressVolumeDown();
  await expectPhase(app, 'open');
});

test('sign-out disables the trigger, and a stored trigger is acknowledged without an alert', async () => {
  const { simulator, app, listAlerts } = await startSenderApp();
  app.session.signOut();
  simulator.updateState({ pendingTriggers: [{ id: randomUUID(), triggeredAtMs: Date.now() }] });
  await runSosTask(app);
  expect(simulator.state).toMatchObject({
    pendingTriggers: [],
    triggerSettings: { isEnabled: false },
  });
  expect(await listAlerts()).toEqual([]);
});
