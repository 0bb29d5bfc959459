import { readFile } from 'node:fs/promises';
import { UNSCHEDULED_ROUND_ALLOWANCE_MS } from '@gatefold/contract';
import {
  callSimulator,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { buildCheckpoints, createRoundsFixture } from '../support/rounds';

const CHECKPOINTS = buildCheckpoints(3);
const moveTo = (page, { lat }) =>
  callSimulator(page, 'setPosition', { lat, lng: CHECKPOINTS[0].lng });

async function startRound(page) {
  await pressButton(page, /Perimeter/);
  await pressButton(page, 'Start round');
}

test('a guard walks a route with simulated GPS and the supervisor sees it completed', async ({
  server,
  openApp,
}) => {
  const { guard, supervisor } = await createRoundsFixture(server);
  const supervisorPage = await openApp(supervisor, { path: '/rounds' });
  const page = await openApp(guard, { path: '/rounds', simulator: { position: null } });
  await startRound(page);
  await moveTo(page, { lat: 19.432888 });
  await expect(findText(page, '31 m away')).toBeVisible();
  await expect(findText(page, '0 of 3 checkpoints')).toBeVisible();
  await moveTo(page, { lat: 19.43287 });
  await pressButton(page, 'Note or photo');
  await fillFields(page, { Note: 'The lamp is out' });
  await pressButton(page, 'Save');
  await pressButton(supervisorPage, /Perimeter.*1 of 3 checkpoints/);

  await pressButton(page, 'Back');
  await moveTo(page, CHECKPOINTS[1]);
  await expect(findText(page, 'Reading your location · 2 of 3 checkpoints')).toBeVisible();
  await page.reload();
  await pressButton(page, /Round in progress/);
  await moveTo(page, CHECKPOINTS[2]);
  await expect(findText(page, 'Every checkpoint is done')).toBeVisible();
  await pressButton(page, 'Finish round');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /Perimeter.*Completed/ })).toBeVisible();
  await expect(findText(supervisorPage, 'Carlos Díaz · 3 of 3 checkpoints')).toBeVisible();
  await expect(findText(supervisorPage, 'Completed')).toBeVisible();
  await expect(findText(supervisorPage, 'The lamp is out')).toBeVisible();
});

test('a guard grants both location permissions and finishes early with a reason', async ({
  server,
  openApp,
}) => {
  const { guard } = await createRoundsFixture(server);
  const page = await openApp(guard, {
    path: '/rounds',
    simulator: { permissions: { location: 'blocked', backgroundLocation: 'blocked' } },
  });
  await startRound(page);
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(findText(page, '1 of 3 checkpoints')).toBeVisible();
  await expect(findText(page, 'allow location all the time')).toBeVisible();
  await pressButton(page, 'Allow');
  await expect(findText(page, 'You can lock the phone')).toBeVisible();
  await pressButton(page, 'Finish round');
  await fillFields(page, { 'What happened': 'Called to the gate' });
  await pressButton(page, 'Finish round');
  await page.getByRole('button', { name: 'Done' }).click();

  await pressButton(page, /Perimeter.*Incomplete/);
  await expect(findText(page, 'Not visited: Point 2, Point 3')).toBeVisible();
  await expect(findText(page, 'Called to the gate')).toBeVisible();
});

test('a round starts offline, and a reason that is being typed at the deadline is saved', async ({
  server,
  openApp,
}) => {
  const { guard } = await createRoundsFixture(server);
  const page = await openApp(guard, { path: '/rounds', simulator: { position: null } });
  await expect(findText(page, 'Perimeter')).toBeVisible();
  await pressButton(page, 'Home', 'tab');
  await page.context().setOffline(true);
  await pressButton(page, 'Rounds', 'tab');
  await expect(findText(page, 'You can walk a round with no signal')).toBeVisible();
  await startRound(page);
  await page.getByRole('button', { name: 'Finish round' }).click();
  await fillFields(page, { 'What happened': 'The stairs were flooded' });

  await page.clock.setSystemTime(Date.now() + UNSCHEDULED_ROUND_ALLOWANCE_MS);
  await moveTo(page, CHECKPOINTS[0]);
  await expect(page.getByText('The time for this round ran out.')).toBeAttached();
  await pressButton(page, 'Finish round');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Done' }).click();

  await pressButton(page, /Perimeter.*Incomplete/);
  await expect(findText(page, 'The stairs were flooded')).toBeVisible();
});

test('a supervisor builds, reorders and schedules a route, and downloads its label', async ({
  server,
  openApp,
}) => {
  const { supervisor, guard } = await createRoundsFixture(server);
  const page = await openApp(supervisor, { path: '/rounds' });
  await pressButton(page, 'Routes and schedules');
  await pressButton(page, 'New route');
  await fillFields(page, { 'Route name': 'Basement' });
  await pressButton(page, 'Add checkpoint');
  await fillFields(page, { 'Checkpoint name': 'Ramp' });
  await pressButton(page, 'Use my position');
  await pressButton(page, 'Done');
  await page.getByLabel('Map of the route').click({ position: { x: 40, y: 40 } });
  await fillFields(page, { 'Checkpoint name': 'Pump room' });
  await pressButton(page, /Use a QR label/, 'switch');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move Pump room up');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add schedule');
  await pressButton(page, 'Add a start time');
  await selectOption(page, 'Guard', 'Carlos Díaz');
  await pressButton(page, 'Save');
  await expect(findText(page, '00:00, 22:00')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download QR labels'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/<svg.*Pump room/s);

  const { routes, scheduledRounds } = await guard.call('getRoundPlan');
  expect(routes[0].checkpoints).toMatchObject([
    { name: 'Pump room', usesQrLabel: true },
    { name: 'Ramp', lat: 19.432608, radiusM: 30 },
  ]);
  expect(scheduledRounds[0]).toMatchObject({
    routeName: 'Basement',
    guardId: guard.memberId,
  });
});

test('a guard reports an incident from a checkpoint', async ({ server, openApp }) => {
  const { guard, supervisor, listRuns } = await createRoundsFixture(server);
  const page = await openApp(guard, { path: '/rounds', simulator: { position: null } });
  await startRound(page);
  await page.getByRole('button', { name: 'Report an incident' }).click();
  await pressButton(page, 'Other', 'radio');
  await fillFields(page, { 'What happened?': 'The fence is cut' });
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(findText(page, 'Incident reported')).toBeVisible();

  const [{ id }] = (await supervisor.call('listIncidents')).items;
  expect(await supervisor.call('getIncident', { params: { id } })).toMatchObject({
    roundRunId: (await listRuns())[0].id,
    checkpointIndex: 0,
    lat: CHECKPOINTS[0].lat,
  });
});

/** Replaces the page's camera with a video of `svgText`. */
function showImageToCamera(page, svgText) {
  return page.evaluate(async text => {
    const image = Object.assign(new Image(), {
      src: `data:image/svg+xml,${encodeURIComponent(text)}`,
    });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 490, height: 490 });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, 490, 490), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, svgText);
}

test('a guard scans a printed label offline and the round arrives after reconnecting', async ({
  server,
  openApp,
}) => {
  const { guard, supervisor, route, listRuns } = await createRoundsFixture(server, [
    { ...CHECKPOINTS[0], usesQrLabel: true },
  ]);
  const labelPage = await supervisor.call('downloadCheckpointLabels', { params: { id: route.id } });
  const page = await openApp(guard, { path: '/rounds' });
  await showImageToCamera(page, /<svg.*<\/svg>/s.exec(labelPage)[0]);
  await expect(findText(page, 'Perimeter')).toBeVisible();

  await page.context().setOffline(true);
  await startRound(page);
  await page.getByRole('button', { name: 'Scan label' }).click();
  await expect(findText(page, 'Every checkpoint is done')).toBeVisible();
  expect(await listRuns()).toEqual([]);
  await page.context().setOffline(false);
  await expect.poll(listRuns).toMatchObject([{ status: 'completed' }]);
});
