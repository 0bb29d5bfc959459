import { beforeEach, expect, test } from 'vitest';
import { createTestMember, expectError, runConcurrently, setUpTestServer } from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { createTestHousehold } from '../../support/household';
import {
  createTestArea,
  getReservation,
  listPushedTypes,
  sendStatusChange,
} from '../../support/reservations';

const server = setUpTestServer();
let organization, admin, unitId, resident, neighbor, area, reservation;

beforeEach(async () => {
  ({ organization, admin, unitId, resident, neighbor } = await createTestHousehold(server));
  area = await createTestArea(admin, { needsApproval: true, maxActivePerUnit: 1 });
  reservation = await area.createReservation(resident, '16:00', '19:00');
});

const listIds = async (caller, query) =>
  (await caller.call('listReservations', { query })).items.map(item => item.id);

test('a pending reservation holds its slots and waits in the approval queue', async () => {
  expectError(await area.sendReservation(neighbor, '18:00', '19:00'), 409, 'reservation_overlap');
  expect(await listIds(admin, { status: 'pending' })).toEqual([reservation.id]);
  expect(await listPushedTypes(server, admin, reservation)).toEqual(['reservations.requested']);
  expect((await admin.call('getHomeSummary')).reservations).toEqual({
    pendingCount: 1,
    nextReservation: null,
  });
  expect((await resident.call('getHomeSummary')).reservations).toEqual({
    pendingCount: 0,
    nextReservation: reservation,
  });
});

test('only the administration approves, and a repeat notifies nobody', async () => {
  expectError(await sendStatusChange(resident, reservation, 'confirmed'), 403, 'permission_denied');
  await sendStatusChange(admin, reservation, 'confirmed');
  expect((await sendStatusChange(admin, reservation, 'confirmed')).status).toBe(200);
  expectError(await sendStatusChange(admin, reservation, 'rejected'), 409, 'state_conflict');
  server.clock.setTime(reservation.start);
  expect(await listPushedTypes(server, resident, reservation)).toEqual(['reservations.confirmed']);
  expect((await getReservation(resident, reservation)).status).toBe('confirmed');
});

test.each([
  ['rejected', 'reservations.rejected'],
  ['cancelled', 'reservations.cancelled_by_administration'],
])('a reservation %s by the administration frees the slots and the quota', async (status, type) => {
  await sendStatusChange(admin, reservation, status, 'Floor repairs');
  expect(await getReservation(resident, reservation)).toMatchObject({
    status,
    note: 'Floor repairs',
  });
  expect(await listPushedTypes(server, resident, reservation)).toEqual([type]);
  expect((await area.sendReservation(resident, '16:00', '19:00')).status).toBe(201);
  expectError(await sendStatusChange(admin, reservation, 'confirmed'), 409, 'state_conflict');
});

test('the holder can cancel until 1 ms before the start', async () => {
  await sendStatusChange(admin, reservation, 'confirmed');
  server.clock.setTime(reservation.start);
  expectError(
    await sendStatusChange(resident, reservation, 'cancelled'),
    409,
    'reservation_started',
  );
  server.clock.advanceTime(-1);
  expect((await sendStatusChange(resident, reservation, 'cancelled')).body).toMatchObject({
    status: 'cancelled',
    cancellationReason: null,
  });
});

test('a reservation moves from upcoming to history at its end', async () => {
  await sendStatusChange(admin, reservation, 'confirmed');
  const listPeriods = () =>
    Promise.all(['upcoming', 'history'].map(period => listIds(resident, { period })));
  server.clock.setTime(reservation.end);
  expect(await listPeriods()).toEqual([[], [reservation.id]]);
  server.clock.advanceTime(-1);
  expect(await listPeriods()).toEqual([[reservation.id], []]);
});

test('a reservation still pending at its start frees the slots and the quota', async () => {
  server.clock.setTime(reservation.start);
  expect(await getReservation(resident, reservation)).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'approval_expired',
  });
  expect(await listIds(admin, { status: 'pending' })).toEqual([]);
  expectError(await sendStatusChange(admin, reservation, 'confirmed'), 409, 'reservation_started');
  expect((await area.sendReservation(resident, '17:00', '19:00')).status).toBe(201);
  expect(await listPushedTypes(server, resident, reservation)).toEqual([
    'reservations.approval_expired',
  ]);
});

test.each([
  ['moves out', 'updateMember', { units: [] }],
  ['is suspended', 'updateMember', { status: 'suspended' }],
  ['is removed', 'removeMember', undefined],
])('frees the slots and the quota when the member %s', async (_title, routeName, body) => {
  const housemate = await createTestMember(organization, 'resident', { unitId });
  await admin.call(routeName, { params: { id: resident.memberId }, body });
  expect((await getReservation(admin, reservation)).cancellationReason).toBe('member_left');
  expect((await area.sendReservation(housemate, '16:00', '19:00')).status).toBe(201);
});

test('a reservation made during a move-out does not stay with the unit', async () => {
  const court = await createTestArea(admin, { maxActivePerUnit: 10 });
  await Promise.all([
    admin.call('updateMember', { params: { id: resident.memberId }, body: { units: [] } }),
    runConcurrently(10, index =>
      court.sendReservation(resident, `${10 + index}:00`, `${11 + index}:00`, { unitId }),
    ),
  ]);
  expect(await listIds(admin, { period: 'upcoming' })).toEqual([]);
});

test('erasing a member keeps their reservation without the name and the note', async () => {
  await sendStatusChange(admin, reservation, 'rejected', 'Sorry, Ana');
  await eraseMember(organization, resident);
  expect(await getReservation(admin, reservation)).toMatchObject({ memberName: null, note: null });
});
