import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  createTestOrganization,
  expectError,
  runConcurrently,
  setUpTestServer,
  suspendMember,
} from '../../support/api';
import { createAttendanceFixture, DEPOT_POSITION, GATE_POSITION } from '../../support/attendance';
import { eraseMember } from '../../support/erasure';
import { listPushes } from '../../support/notifications';

const server = setUpTestServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const listMarchShifts = caller => caller.call('listShifts', { query: MARCH });

test('counts 18:30 to 07:10 as one shift of 12 h 40 min', async () => {
  const { employee, recordAttendance } = await createAttendanceFixture(server);
  await recordAttendance('in', '2027-03-01T18:30:50-06:00');
  await recordAttendance('out', '2027-03-02T07:10:05-06:00');
  expect(await listMarchShifts(employee)).toMatchObject({
    items: [{ status: 'closed', durationMinutes: 760, locationName: 'Main gate', flags: [] }],
    totals: { durationMinutes: 760, shiftCount: 1, reviewCount: 0 },
  });
});

test('counts elapsed time across a daylight-saving change', async () => {
  const { recordAttendance, getShift } = await createAttendanceFixture(server, {
    timeZone: 'America/New_York',
  });
  await recordAttendance('in', '2027-03-13T22:00:00-05:00');
  const record = await recordAttendance('out', '2027-03-14T06:00:00-04:00');
  expect((await getShift(record)).durationMinutes).toBe(7 * 60);
});

test('stores one record for concurrent check-ins, and one for concurrent check-outs', async () => {
  const { employee, getShift } = await createAttendanceFixture(server);
  for (const kind of ['in', 'out']) {
    const responses = await runConcurrently(4, () =>
      employee.send('createAttendance', { body: { id: randomUUID(), kind, ...GATE_POSITION } }),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  }
  const { items } = await listMarchShifts(employee);
  expect(items).toHaveLength(1);
  expect((await getShift({ shiftId: items[0].id })).records).toMatchObject([
    { kind: 'in' },
    { kind: 'out' },
  ]);
});

test('returns the stored record for a late retry with the same id', async () => {
  const { employee } = await createAttendanceFixture(server);
  const request = { body: { id: randomUUID(), kind: 'in', ...GATE_POSITION } };
  const record = await employee.call('createAttendance', request);
  server.clock.advanceTime(HOUR_MS);
  expect(await employee.send('createAttendance', request)).toMatchObject({
    status: 200,
    body: record,
  });
  expect((await listMarchShifts(employee)).items).toMatchObject([{ status: 'open', flags: [] }]);
});

test('flags a forgotten check-out and accepts the next check-in', async () => {
  const { employee, recordAttendance } = await createAttendanceFixture(server);
  await recordAttendance('in');
  await recordAttendance('in', '2027-03-02T09:00:00-06:00');
  expect((await listMarchShifts(employee)).items).toMatchObject([
    { status: 'open', needsReview: false },
    { status: 'unfinished', needsReview: true, flags: ['missing_check_out'], durationMinutes: 0 },
  ]);
});

test('flags a shift that stays open for 26 hours and notifies its member once', async () => {
  const { employee, supervisor, recordAttendance, getShift } =
    await createAttendanceFixture(server);
  const record = await recordAttendance('in');
  for (const [hourCount, expectedCount] of [
    [25, 1],
    [1, 0],
    [1, 0],
  ]) {
    server.clock.advanceTime(hourCount * HOUR_MS);
    await server.runDueJobs();
    expect((await supervisor.call('getHomeSummary')).attendance.onDutyCount).toBe(expectedCount);
  }
  expect((await getShift(record)).flags).toEqual(['missing_check_out']);
  expect(await listPushes(server, employee, 'attendance.')).toHaveLength(1);
  expectError(
    await employee.send('createAttendance', { body: { kind: 'out' } }),
    409,
    'not_checked_in',
  );
});

test.each([
  ['outside_radius', DEPOT_POSITION],
  ['no_position', {}],
  ['mocked_position', { ...GATE_POSITION, isMocked: true }],
])('records a check-in and flags it as %s', async (flag, body) => {
  const { recordAttendance, getShift } = await createAttendanceFixture(server);
  const record = await recordAttendance('in', undefined, body);
  await recordAttendance('out');
  expect(await getShift(record)).toMatchObject({
    locationName: 'Main gate',
    flags: [flag],
    needsReview: true,
  });
});

test('limits a member to their locations, and gives one without any the nearest', async () => {
  const { employee, supervisor, depot } = await createAttendanceFixture(server);
  const { admin } = await createTestOrganization(server);
  for (const caller of [employee, admin])
    expectError(
      await caller.send('createAttendance', { body: { kind: 'in', locationId: depot.id } }),
      404,
      'not_found',
    );
  expectError(
    await admin.send('createAttendance', { body: { kind: 'in' } }),
    409,
    'no_check_in_location',
  );
  expect(
    await supervisor.call('createAttendance', { body: { kind: 'in', ...DEPOT_POSITION } }),
  ).toMatchObject({
    locationId: depot.id,
    flags: [],
  });
});

test('takes a suspended member off duty', async () => {
  const { organization, employee, supervisor, recordAttendance } =
    await createAttendanceFixture(server);
  await recordAttendance('in');
  expect((await supervisor.call('listOnDutyMembers')).items).toMatchObject([
    { memberName: 'Elena Peña' },
  ]);
  await suspendMember(organization.admin, employee);
  expect((await supervisor.call('listOnDutyMembers')).items).toEqual([]);
});

test("erases a member's name and positions, and keeps their hours in the timesheet", async () => {
  const { organization, employee, supervisor, recordAttendance, getShift } =
    await createAttendanceFixture(server);
  await recordAttendance('in');
  const record = await recordAttendance('out', server.clock.getInstant(HOUR_MS));
  await eraseMember(organization, employee);

  const erasedPosition = { lat: null, lng: null, distanceM: null };
  expect((await getShift(record)).records).toMatchObject([erasedPosition, erasedPosition]);
  expect((await supervisor.call('listTimesheet', { query: MARCH })).items).toMatchObject([
    { memberName: null, durationMinutes: 60 },
  ]);
});

test('a repeated id returns its own record, also after a later check-in', async () => {
  const fixture = await createAttendanceFixture(server);
  const { id } = await fixture.recordAttendance('in');
  await fixture.recordAttendance('out', '2027-03-01T19:00:00Z');
  await fixture.recordAttendance('in', '2027-03-01T20:00:00Z');

  expect(
    await fixture.employee.send('createAttendance', { body: { id, kind: 'in' } }),
  ).toMatchObject({ status: 200, body: { id } });
});
