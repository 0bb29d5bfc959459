import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../dev/photos';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { listPushes } from '../../support/notifications';
import { buildCheckpoints, createRoundsFixture, runJobsAtLocalTime } from '../../support/rounds';

const server = setUpTestServer();

test('accepts a visit at 29 m and returns 422 outside_radius at 31 m', async () => {
  const { guard, startRun, sendVisit } = await createRoundsFixture(server, buildCheckpoints(1));
  const run = await startRun();
  expect(run.status).toBe('in_progress');
  expectError(await sendVisit(run, 0, { lat: 19.432888 }), 422, 'outside_radius');
  expect(await sendVisit(run, 0, { lat: 19.43287 })).toMatchObject({
    status: 201,
    body: { distanceM: expect.closeTo(29, 0), flags: [] },
  });
  expect((await guard.call('finishRoundRun', { params: { id: run.id } })).status).toBe('completed');
});

test('closes a run with two of five visits at the deadline and names the other three', async () => {
  const { supervisor, startRun, sendVisit, getRun } = await createRoundsFixture(
    server,
    buildCheckpoints(5),
  );
  const run = await startRun();
  for (const index of [0, 2]) await sendVisit(run, index);
  await runJobsAtLocalTime(server, '13:59');
  expect((await getRun(run)).status).toBe('in_progress');

  await runJobsAtLocalTime(server, '14:00');
  await runJobsAtLocalTime(server, '14:05');
  expect(await getRun(run)).toMatchObject({
    status: 'incomplete',
    endedAt: run.deadlineAt,
    unvisitedCheckpointNames: ['Point 2', 'Point 4', 'Point 5'],
  });
  expect(await listPushes(server, supervisor, 'rounds.')).toMatchObject([
    { type: 'rounds.incomplete', params: { checkpointNames: 'Point 2, Point 4, Point 5' } },
  ]);
  expectError(await sendVisit(run, 1, { at: server.clock.getInstant() }), 409, 'round_closed');
});

test('stores 20 offline visits once at their own times after the deadline and completes the run', async () => {
  const { startRun, sendVisit, getRun } = await createRoundsFixture(server, buildCheckpoints(20));
  const run = await startRun();
  const visits = Array.from({ length: 20 }, (_, index) => ({
    id: randomUUID(),
    at: server.clock.getInstant((index + 1) * 2 * MINUTE_MS),
  }));
  await runJobsAtLocalTime(server, '15:00');
  expect((await getRun(run)).status).toBe('incomplete');

  for (const expectedStatus of [201, 200])
    for (const [index, body] of visits.entries())
      expect((await sendVisit(run, index, body)).status).toBe(expectedStatus);
  expect(await getRun(run)).toMatchObject({
    status: 'completed',
    visitCount: 20,
    isFlagged: false,
    endedAt: visits[19].at,
    visits,
  });
});

test('stores one visit for each checkpoint under concurrent requests', async () => {
  const { startRun, sendVisit, getRun } = await createRoundsFixture(server);
  const run = await startRun();
  const responses = await runConcurrently(9, index => sendVisit(run, index % 3));
  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
  expect(await getRun(run)).toMatchObject({ status: 'completed', visitCount: 3 });
});

test('flags 1 km in 10 s, a mocked position and an accuracy worse than the radius', async () => {
  const { startRun, sendVisit, listRuns } = await createRoundsFixture(server, buildCheckpoints(10));
  const run = await startRun();
  await startRun();
  async function getFlagsAfter(delayMs, checkpointIndex, body) {
    server.clock.advanceTime(delayMs);
    return (await sendVisit(run, checkpointIndex, body)).body.flags;
  }
  expect(await getFlagsAfter(0, 0, { accuracyM: 30 })).toEqual([]);
  expect(await getFlagsAfter(10 * SECOND_MS, 9)).toEqual(['impossible_speed']);
  expect(await getFlagsAfter(MINUTE_MS, 8, { isMocked: true })).toEqual(['mocked_position']);
  expect(await getFlagsAfter(MINUTE_MS, 7, { accuracyM: 31 })).toEqual(['low_accuracy']);
  expect(await listRuns({ isFlagged: true })).toMatchObject([{ id: run.id }]);
});

test('marks an early finish incomplete, notifies once and refuses later visits', async () => {
  const { guard, supervisor, startRun, sendVisit } = await createRoundsFixture(server);
  const run = await startRun();
  const results = await runConcurrently(3, () =>
    guard.call('finishRoundRun', { params: { id: run.id }, body: { note: 'Called to the gate' } }),
  );
  expect(results[0]).toMatchObject({ status: 'incomplete', note: 'Called to the gate' });
  expectError(await sendVisit(run, 0), 409, 'round_closed');
  expect(await listPushes(server, supervisor, 'rounds.')).toHaveLength(1);
});

test('limits a reported time to the server time and rejects invalid visits', async () => {
  const { startRun, sendVisit } = await createRoundsFixture(server);
  const futureTime = server.clock.getInstant(30 * MINUTE_MS);
  const run = await startRun({ startedAt: futureTime });
  expect(run.startedAt).toBe(server.clock.getInstant());
  expect((await sendVisit(run, 0, { at: futureTime })).body.at).toBe(run.startedAt);
  expectFieldError(await sendVisit(run, 3), 'checkpointIndex', 'invalid_value');
  expectFieldError(await sendVisit(run, 1, { lat: null, lng: null }), 'lat', 'required');
  expectFieldError(await sendVisit(run, 1, { lng: null }), 'lng', 'invalid_value');
});

test('shows a run and its photos to its guard and supervisors only', async () => {
  const { organization, guard, supervisor, route, startRun, sendVisit, getRun } =
    await createRoundsFixture(server);
  const otherGuard = await createTestMember(organization, 'security');
  const foreignAdministrator = (await createTestOrganization(server)).admin;
  const run = await startRun({ id: randomUUID() });
  const params = { id: run.id };
  const [replacedPhotoId, photoId] = [await uploadTestPhoto(guard), await uploadTestPhoto(guard)];
  await sendVisit(run, 0, { photoIds: [replacedPhotoId] });
  const body = { note: 'Lamp is out', photoIds: [photoId] };
  await guard.call('updateCheckpointVisit', { params: { ...params, checkpointIndex: '0' }, body });

  const getPhotoStatus = async (caller, id) =>
    (await caller.send('getPhoto', { params: { id } })).status;
  expect((await getRun(run)).visits).toMatchObject([body]);
  expect(await getPhotoStatus(supervisor, photoId)).toBe(200);
  expect(await getPhotoStatus(supervisor, replacedPhotoId)).toBe(404);
  for (const caller of [otherGuard, foreignAdministrator]) {
    expect(await getPhotoStatus(caller, photoId)).toBe(404);
    expectError(await caller.send('getRoundRun', { params }), 404, 'not_found');
    expect((await caller.call('listRoundRuns')).items).toEqual([]);
  }
  expectError(await supervisor.send('finishRoundRun', { params }), 404, 'not_found');

  const repeat = { body: { id: run.id, routeId: route.id } };
  expect((await guard.send('createRoundRun', repeat)).status).toBe(200);
  expectError(await otherGuard.send('createRoundRun', repeat), 409, 'id_conflict');
  expectError(await foreignAdministrator.send('createRoundRun', repeat), 404, 'not_found');
});

test("erases a guard's name, positions, notes and photos, and keeps the run", async () => {
  const { organization, guard, startRun, sendVisit, getRun } = await createRoundsFixture(server);
  const run = await startRun();
  await sendVisit(run, 0, {
    accuracyM: 5,
    note: 'Lamp is out',
    photoIds: [await uploadTestPhoto(guard)],
  });
  await guard.call('finishRoundRun', { params: { id: run.id }, body: { note: 'Felt ill' } });
  await eraseMember(organization, guard);
  expect(await getRun(run)).toMatchObject({
    guardName: null,
    note: null,
    visits: [{ lat: null, lng: null, accuracyM: null, distanceM: null, note: null, photoIds: [] }],
  });
});
