import { expect, test } from 'vitest';
import { runConcurrently, setUpTestServer, suspendMember } from '../../support/api';
import { buildCheckpoints, createRoundsFixture, runJobsAtLocalTime } from '../../support/rounds';

const server = setUpTestServer();
const FIRST_OCCURRENCE = {
  scheduledAt: '2027-03-01T19:00:00.000Z',
  deadlineAt: '2027-03-01T20:00:00.000Z',
};

test('records a round that nobody starts as missed once and notifies once across restarts', async () => {
  const { supervisor, guard, createSchedule, listRuns } = await createRoundsFixture(server);
  await createSchedule({ guardId: guard.memberId });
  await runJobsAtLocalTime(server, '13:59');
  expect(await listRuns()).toEqual([]);
  for (const timeOfDay of ['14:00', '14:10', '16:00']) {
    await server.restartServer();
    await runJobsAtLocalTime(server, timeOfDay);
    expect(await listRuns()).toMatchObject([
      { ...FIRST_OCCURRENCE, status: 'missed', guardName: 'Carlos Díaz' },
    ]);
  }
  const { items } = await supervisor.call('listNotifications');
  expect(items.filter(({ type }) => type === 'rounds.missed')).toHaveLength(1);
  expect((await supervisor.call('getHomeSummary')).rounds.missedTodayCount).toBe(1);
});

test('counts one of several concurrent runs as the scheduled round', async () => {
  const { guard, createSchedule, startRun, listRuns } = await createRoundsFixture(server);
  await createSchedule();
  await runJobsAtLocalTime(server, '13:10');
  expect((await guard.call('getHomeSummary')).rounds.dueRound.routeName).toBe('Perimeter');

  const runs = await runConcurrently(4, () => startRun());
  expect(runs.filter(run => run.scheduledAt)).toMatchObject([FIRST_OCCURRENCE]);
  expect((await guard.call('getRoundPlan')).scheduledRounds).toMatchObject([
    { scheduledAt: '2027-03-02T19:00:00.000Z' },
  ]);
  await runJobsAtLocalTime(server, '14:01');
  expect(await listRuns({ status: 'missed' })).toEqual([]);
  expect(await listRuns({ status: 'incomplete' })).toMatchObject([FIRST_OCCURRENCE]);
});

test('replaces a missed run with one that was started offline in time', async () => {
  const { createSchedule, startRun, listRuns, getRun } = await createRoundsFixture(server);
  await createSchedule();
  await runJobsAtLocalTime(server, '15:00');
  const [missedRun] = await listRuns();

  const run = await startRun({ startedAt: '2027-03-01T13:05:00-06:00' });
  expect(await listRuns()).toMatchObject([{ ...FIRST_OCCURRENCE, id: run.id }]);
  expect((await getRun(missedRun)).id).toBe(run.id);
});

test('records no missed round for a start time before the schedule was created or edited', async () => {
  const { supervisor, createSchedule, listRuns } = await createRoundsFixture(server);
  const { id } = await createSchedule({ startTimes: ['08:00', '11:30'] });
  await runJobsAtLocalTime(server, '18:00');
  await supervisor.call('updateRoundSchedule', {
    params: { id },
    body: { startTimes: ['13:00', '17:30', '19:00'] },
  });
  await runJobsAtLocalTime(server, '21:00');
  expect(await listRuns()).toMatchObject([{ scheduledAt: '2027-03-02T01:00:00.000Z' }]);
});

test('keeps an open round due when only its guard changes or is suspended', async () => {
  const { organization, supervisor, guard, createSchedule } = await createRoundsFixture(server);
  const schedule = await createSchedule();
  await runJobsAtLocalTime(server, '13:10');
  await supervisor.call('updateRoundSchedule', {
    params: { id: schedule.id },
    body: { ...schedule, guardId: guard.memberId },
  });
  const getFirstRound = async () => (await supervisor.call('getRoundPlan')).scheduledRounds[0];
  expect(await getFirstRound()).toMatchObject({
    ...FIRST_OCCURRENCE,
    guardId: guard.memberId,
  });

  await suspendMember(organization.admin, guard);
  expect(await getFirstRound()).toMatchObject({ ...FIRST_OCCURRENCE, guardId: null });
});

test('records no missed round while the module is disabled or after the schedule is deleted', async () => {
  const { organization, supervisor, createSchedule, listRuns } = await createRoundsFixture(server);
  const { id } = await createSchedule({ startTimes: ['13:00', '18:00'] });
  await organization.admin.call('updateOrganization', { body: { modules: [] } });
  await runJobsAtLocalTime(server, '15:00');
  await organization.admin.call('updateOrganization', { body: { modules: ['rounds'] } });
  await supervisor.call('deleteRoundSchedule', { params: { id } });
  await runJobsAtLocalTime(server, '20:00');
  expect(await listRuns()).toEqual([]);
  expect((await supervisor.call('getRoundSupervision')).onDutyMembers).toBeNull();
});

test('reports the members on duty, the runs in progress and the outcomes by local day', async () => {
  const checkpoints = buildCheckpoints(1);
  const { organization, supervisor, guard, createSchedule, startRun, sendVisit } =
    await createRoundsFixture(server, checkpoints);
  await organization.admin.call('createLocation', { body: checkpoints[0] });
  await createSchedule({ startTimes: ['23:30'] });
  await sendVisit(await startRun(), 0);
  await startRun();
  await runJobsAtLocalTime(server, '08:00', '02');
  await guard.call('createAttendance', { body: { kind: 'in' } });
  const run = await startRun();

  const { days, ...current } = await supervisor.call('getRoundSupervision');
  expect(current).toMatchObject({
    onDutyMembers: [{ memberName: 'Carlos Díaz' }],
    runsInProgress: [{ id: run.id }],
  });
  expect(days.slice(5)).toEqual([
    { date: '2027-03-01', completed: 1, incomplete: 1, missed: 1 },
    { date: '2027-03-02', completed: 0, incomplete: 0, missed: 0 },
  ]);
});

test('archiving a route records the rounds that were already missed', async () => {
  const { supervisor, route, createSchedule, listRuns } = await createRoundsFixture(server);
  await createSchedule();
  server.clock.setTime('2027-03-01T13:59:50-06:00');
  await server.runDueJobs();

  server.clock.setTime('2027-03-01T14:00:05-06:00');
  await supervisor.call('updateRoundRoute', {
    params: { id: route.id },
    body: { isArchived: true },
  });

  expect(await listRuns()).toMatchObject([{ status: 'missed' }]);
});
