import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import { createAttendanceFixture } from '../../support/attendance';
import { listPushes } from '../../support/notifications';

const server = setUpTestServer();
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

function sendShift({ supervisor, employee, gate }, start, end, overrides = {}) {
  return supervisor.send('createShift', {
    body: {
      memberId: employee.memberId,
      locationId: gate.id,
      startedAt: `2027-${start}:00-06:00`,
      endedAt: `2027-${end}:00-06:00`,
      reason: 'Phone battery was empty',
      ...overrides,
    },
  });
}

test('corrects a shift once, keeps its record and audits the change', async () => {
  const { organization, employee, supervisor, recordAttendance, getShift } =
    await createAttendanceFixture(server);
  const record = await recordAttendance('in');
  await recordAttendance('in', '2027-03-02T09:00:00-06:00');
  const request = {
    params: { id: record.shiftId },
    body: {
      id: randomUUID(),
      startedAt: record.at,
      endedAt: '2027-03-01T20:00:00-06:00',
      reason: 'Left at eight',
    },
  };
  for (const expectedStatus of [201, 200])
    expect((await supervisor.send('correctShift', request)).status).toBe(expectedStatus);

  expect(await getShift(record)).toMatchObject({
    status: 'closed',
    durationMinutes: 480,
    needsReview: false,
    records: [record],
    corrections: [{ authorName: 'Sofía Vega', reason: 'Left at eight', previousEndedAt: null }],
  });
  const { items } = await organization.admin.call('listAuditEvents');
  expect(items.filter(({ action }) => action === 'attendance.shift_corrected')).toHaveLength(1);
  expect(await listPushes(server, employee, 'attendance.')).toHaveLength(1);
});

test('rejects overlapping, reversed, future and overlong shifts', async () => {
  const fixture = await createAttendanceFixture(server);
  await sendShift(fixture, '02-10T09:00', '02-10T17:00');
  expect((await sendShift(fixture, '02-10T17:00', '02-10T18:00')).status).toBe(201);
  expectError(await sendShift(fixture, '02-10T08:00', '02-10T09:01'), 409, 'shift_overlap');
  expectFieldError(
    await sendShift(fixture, '02-11T09:00', '02-11T08:00'),
    'endedAt',
    'end_before_start',
  );
  expectFieldError(
    await sendShift(fixture, '03-01T09:00', '03-01T12:01'),
    'endedAt',
    'shift_in_future',
  );
  expectFieldError(
    await sendShift(fixture, '02-12T09:00', '02-16T09:00'),
    'endedAt',
    'shift_too_long',
  );
});

test('rejects a corrected start that is later than the stored end', async () => {
  const fixture = await createAttendanceFixture(server);
  const { id } = (await sendShift(fixture, '02-10T09:00', '02-10T17:00')).body;
  const body = { startedAt: '2027-02-10T18:00:00-06:00', reason: 'Typing error' };
  expectFieldError(
    await fixture.supervisor.send('correctShift', { params: { id }, body }),
    'endedAt',
    'end_before_start',
  );
});

test('sums shifts by their local start date, pages by name and exports them', async () => {
  const fixture = await createAttendanceFixture(server);
  const { organization, supervisor } = fixture;
  const { memberId } = await createTestMember(organization, 'employee', { fullName: '=Abel' });
  await sendShift(fixture, '01-31T23:00', '02-01T07:00');
  await sendShift(fixture, '02-28T23:00', '03-01T07:30');
  await sendShift(fixture, '02-02T09:00', '02-02T10:00');
  await sendShift(fixture, '02-03T09:00', '02-03T11:00', { memberId });
  const listTimesheet = query =>
    supervisor.call('listTimesheet', { query: { ...FEBRUARY, ...query } });

  const firstPage = await listTimesheet({ limit: 1 });
  expect(firstPage).toMatchObject({
    items: [{ memberId, durationMinutes: 120 }],
    totals: { durationMinutes: 690, shiftCount: 3 },
  });
  for (const query of [{ cursor: firstPage.nextCursor }, { search: 'elena' }])
    expect((await listTimesheet(query)).items).toMatchObject([
      { memberName: 'Elena Peña', durationMinutes: 570, shiftCount: 2 },
    ]);
  expect(
    (await supervisor.call('exportTimesheet', { query: FEBRUARY })).trim().split('\r\n'),
  ).toEqual([
    'date,employee,location,check_in,check_out,minutes,hours,flags,needs_review',
    '2027-02-02,Elena Peña,Main gate,2027-02-02 09:00:00,2027-02-02 10:00:00,60,1.00,,false',
    "2027-02-03,'=Abel,Main gate,2027-02-03 09:00:00,2027-02-03 11:00:00,120,2.00,,false",
    '2027-02-28,Elena Peña,Main gate,2027-02-28 23:00:00,2027-03-01 07:30:00,510,8.50,,false',
  ]);

  await fixture.recordAttendance('in', undefined, {});
  expect((await listTimesheet({ to: '2027-03-01', needsReview: true })).items).toMatchObject([
    { memberName: 'Elena Peña', reviewCount: 1 },
  ]);
});

test('hides a shift from a colleague and from another organization', async () => {
  const fixture = await createAttendanceFixture(server);
  const { id, memberId, startedAt } = (await sendShift(fixture, '02-10T09:00', '02-10T17:00')).body;
  const { admin } = await createTestOrganization(server);
  for (const caller of [await createTestMember(fixture.organization, 'employee'), admin]) {
    expectError(await caller.send('getShift', { params: { id } }), 404, 'not_found');
    expect(await caller.call('listShifts', { query: { ...FEBRUARY, memberId } })).toMatchObject({
      items: [],
      totals: { durationMinutes: 0 },
    });
  }
  expectError(
    await admin.send('correctShift', { params: { id }, body: { startedAt, reason: 'None' } }),
    404,
    'not_found',
  );
  expectError(
    await sendShift(fixture, '02-11T09:00', '02-11T17:00', { memberId: admin.memberId }),
    404,
    'not_found',
  );
});
