import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPlanQuery } from '@services/rounds/roundPlan';
import { setUpTestServer, TEST_START_TIME } from '../support/api';
import { buildCheckpoints, createRoundsFixture, readLabelText } from '../support/rounds';
import { createTestPhone } from '../support/runtime';

const server = setUpTestServer();

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date(TEST_START_TIME) }));
afterEach(() => void vi.useRealTimers());

function advanceClocks(durationMs) {
  server.clock.advanceTime(durationMs);
  vi.setSystemTime(server.clock.now());
}

const getLocalRun = app => app.store.getState().rounds.run;
const getCachedPlan = (app, { organization }) =>
  app.queryClient.getQueryData(createPlanQuery(app.api, organization.id).queryKey);
const waitForDelivery = app => expect.poll(() => app.store.getState().outbox).toEqual([]);

async function startGuardApp(checkpoints) {
  const fixture = await createRoundsFixture(server, checkpoints);
  const phone = await createTestPhone(fixture.guard, { position: null });
  return { fixture, phone, app: await phone.startApp() };
}

async function walkToCheckpoint(phone, app, index) {
  advanceClocks(MINUTE_MS);
  const { lat, lng } = getLocalRun(app).checkpoints[index];
  phone.simulator.setPosition({ lat, lng });
  await expect
    .poll(() => getLocalRun(app).visits.at(-1)?.checkpointIndex, { interval: 5 })
    .toBe(index);
}

function isReadingLocation(phone, app) {
  phone.simulator.setPosition({ lat: 0, lng: 0 });
  return app.store.getState().rounds.position !== null;
}

test('completes a scheduled round that is walked offline across restarts and uploaded after its deadline', async () => {
  const { fixture, phone, app: onlineApp } = await startGuardApp(buildCheckpoints(20));
  await fixture.createSchedule({ startTimes: ['12:10'] });
  await expect.poll(() => getCachedPlan(onlineApp, fixture)?.scheduledRounds).toHaveLength(1);

  phone.setAirplaneMode(true);
  let app = await phone.startApp();
  const { routes, scheduledRounds } = getCachedPlan(app, fixture);
  await app.rounds.startRun(routes[0], scheduledRounds);
  expect(getLocalRun(app).deadlineAt).toBe(scheduledRounds[0].deadlineAt);
  for (let index = 0; index < 20; index++) {
    if (index === 10) app = await phone.startApp();
    await walkToCheckpoint(phone, app, index);
  }
  expect(phone.services.feedback.vibrationCount).toBe(20);
  expect(isReadingLocation(phone, app)).toBe(false);
  await app.rounds.saveNote(3, { note: 'Door was open' });
  await app.rounds.finishRun();

  advanceClocks(2 * HOUR_MS);
  await server.runDueJobs();
  expect(await fixture.listRuns()).toMatchObject([{ status: 'missed' }]);
  phone.setAirplaneMode(false);
  await waitForDelivery(app);
  expect(await fixture.listRuns()).toMatchObject([{ status: 'completed', isFlagged: false }]);
  expect((await fixture.getRun(getLocalRun(app))).visits).toMatchObject(getLocalRun(app).visits);
});

test('checks a label offline and never stores its text', async () => {
  const { fixture, phone, app } = await startGuardApp([
    { ...buildCheckpoints(1)[0], usesQrLabel: true },
  ]);
  const labelText = await readLabelText(server, fixture.route, 0);
  phone.setAirplaneMode(true);
  await app.rounds.startRun(fixture.route, []);

  expect(await app.rounds.scanLabel(fixture.route.checkpoints[0].labelHash)).toBeUndefined();
  expect(await app.rounds.scanLabel(labelText)).toMatchObject({ name: 'Point 1' });
  expect([...phone.services.keyValueStorage.items.values()].join()).not.toContain(labelText);
  phone.setAirplaneMode(false);
  await waitForDelivery(app);
  expect(await fixture.listRuns()).toMatchObject([{ status: 'completed' }]);
});

test("reads the location only from the start until the server's deadline", async () => {
  const { fixture, phone, app } = await startGuardApp();
  await fixture.createSchedule({ startTimes: ['12:00'], allowanceMinutes: 30 });
  expect(isReadingLocation(phone, app)).toBe(false);
  await app.rounds.startRun(fixture.route, []);
  await waitForDelivery(app);
  expect(isReadingLocation(phone, app)).toBe(true);

  advanceClocks(31 * MINUTE_MS);
  phone.scheduler.advanceTime(31 * MINUTE_MS);
  await expect.poll(() => getLocalRun(app).endedAt).not.toBeNull();
  expect(isReadingLocation(phone, app)).toBe(false);
});

test('stops reading the location and removes the stored routes at sign-out', async () => {
  const { fixture, phone, app } = await startGuardApp();
  const hasStoredPlan = () => phone.services.keyValueStorage.items.has('gatefold.roundPlan');
  await expect.poll(hasStoredPlan).toBe(true);
  await app.rounds.startRun(fixture.route, []);
  await app.session.signOut();
  expect(isReadingLocation(phone, app)).toBe(false);
  await expect.poll(hasStoredPlan).toBe(false);
});

test('continues a run that was started on another device', async () => {
  const { fixture, phone, app } = await startGuardApp(buildCheckpoints(2));
  const run = await fixture.startRun();
  await fixture.sendVisit(run, 0);
  await app.rounds.resumeRun(await fixture.getRun(run));
  await walkToCheckpoint(phone, app, 1);
  await waitForDelivery(app);
  expect((await fixture.getRun(run)).status).toBe('completed');
});
