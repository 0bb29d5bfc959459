import { hash } from 'node:crypto';
import { MINUTE_MS } from '@gatefold/contract';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import {
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import {
  buildCheckpoints,
  createRoundsFixture,
  readLabelText,
  runJobsAtLocalTime,
} from '../../support/rounds';

const server = setUpTestServer();

const createLabelFixture = () =>
  createRoundsFixture(server, [
    { name: 'Pumps <B2>', lat: 19.4, lng: -99.1, usesQrLabel: true },
    ...buildCheckpoints(1),
  ]);

test('keeps the checkpoints of earlier and offline runs when a route is edited', async () => {
  const { supervisor, route, startRun, sendVisit, getRun } = await createRoundsFixture(server);
  expect(route.checkpoints[0].radiusM).toBe(30);
  const run = await startRun();
  const editedRoute = await supervisor.call('updateRoundRoute', {
    params: { id: route.id },
    body: { name: 'Short', checkpoints: [route.checkpoints[2]] },
  });

  expect((await sendVisit(run, 0)).status).toBe(201);
  expect(await getRun(run)).toMatchObject({
    routeName: 'Perimeter',
    checkpoints: route.checkpoints,
  });
  expect((await startRun({ routeVersion: route.version })).checkpoints).toEqual(route.checkpoints);
  expect((await startRun()).checkpoints).toEqual(editedRoute.checkpoints);
});

test('ends the schedules of an archived route and accepts only a run that started earlier', async () => {
  const { supervisor, guard, route, startRun, listRuns, createSchedule } =
    await createRoundsFixture(server);
  await createSchedule();
  await supervisor.call('updateRoundRoute', {
    params: { id: route.id },
    body: { isArchived: true },
  });
  expect(await guard.call('getRoundPlan')).toEqual({ routes: [], scheduledRounds: [] });
  expectError(
    await guard.send('createRoundRun', { body: { routeId: route.id } }),
    404,
    'not_found',
  );
  expect((await startRun({ startedAt: server.clock.getInstant(-MINUTE_MS) })).status).toBe(
    'in_progress',
  );
  await runJobsAtLocalTime(server, '15:00');
  expect(await listRuns({ status: 'missed' })).toEqual([]);
});

test('prints the label text and never sends it as JSON', async () => {
  const { supervisor, guard, route, startRun } = await createLabelFixture();
  const labelText = await readLabelText(server, route, 0);
  const page = await supervisor.call('downloadCheckpointLabels', { params: { id: route.id } });

  expect(page).toContain(
    await QRCode.toString(labelText, { type: 'svg', errorCorrectionLevel: 'Q' }),
  );
  expect(page.match(/<svg/g)).toHaveLength(1);
  expect(page).not.toContain('<B2>');
  expect(route.checkpoints[0].labelHash).toBe(hash('sha256', labelText));
  expect(JSON.stringify([route, await guard.call('getRoundPlan'), await startRun()])).not.toContain(
    labelText,
  );
});

test('checks off a QR checkpoint only with the proof for that run', async () => {
  const { route, startRun, sendVisit } = await createLabelFixture();
  const [run, otherRun] = [await startRun(), await startRun()];
  const labelProof = hash('sha256', `${run.id}:${await readLabelText(server, route, 0)}`);

  expectError(await sendVisit(run, 0), 422, 'invalid_checkpoint_label');
  expectError(
    await sendVisit(run, 0, { labelProof: route.checkpoints[0].labelHash }),
    422,
    'invalid_checkpoint_label',
  );
  expectError(await sendVisit(otherRun, 0, { labelProof }), 422, 'invalid_checkpoint_label');
  expect(await sendVisit(run, 0, { labelProof, lat: null, lng: null })).toMatchObject({
    status: 201,
    body: { flags: [] },
  });
});

test('keeps a label through reordering and replaces it after it was turned off', async () => {
  const { supervisor, route } = await createLabelFixture();
  const [labeled, other] = route.checkpoints;
  async function saveLabelHash(usesQrLabel) {
    const body = { checkpoints: [other, { ...labeled, usesQrLabel }] };
    return (await supervisor.call('updateRoundRoute', { params: { id: route.id }, body }))
      .checkpoints[1].labelHash;
  }
  expect(await saveLabelHash(true)).toBe(labeled.labelHash);
  expect(await saveLabelHash(false)).toBeNull();
  expect(await saveLabelHash(true)).not.toBe(labeled.labelHash);
});

test("rejects an empty route and hides another organization's routes and schedules", async () => {
  const { supervisor, route, createSchedule } = await createRoundsFixture(server);
  const schedule = await createSchedule();
  const { admin } = await createTestOrganization(server);
  expectFieldError(
    await supervisor.send('createRoundRoute', { body: { name: 'Empty', checkpoints: [] } }),
    'checkpoints',
    'required',
  );
  for (const name of ['getRoundRoute', 'updateRoundRoute', 'downloadCheckpointLabels'])
    expectError(await admin.send(name, { params: { id: route.id } }), 404, 'not_found');
  const params = { id: schedule.id };
  for (const name of ['updateRoundSchedule', 'deleteRoundSchedule'])
    expectError(await admin.send(name, { params }), 404, 'not_found');
  expectError(
    await supervisor.send('updateRoundSchedule', {
      params,
      body: { guardId: admin.memberId },
    }),
    404,
    'not_found',
  );
});
