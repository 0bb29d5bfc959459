import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { createTestHousehold } from '../../support/household';
import { createTestArea, listPushedTypes, sendStatusChange } from '../../support/reservations';

const server = setUpTestServer();
let organization, admin, unitId, resident, neighbor;

beforeAll(async () => {
  ({ organization, admin, unitId, resident, neighbor } = await createTestHousehold(server));
});

const listOutcomes = responses => responses.map(({ status, body }) => body.code ?? status).sort();

test('acceptance check 5: another unit cannot book 18:00–19:00 twice', async () => {
  const area = await createTestArea(admin);
  expect(await area.sendReservation(resident, '18:00', '19:00')).toMatchObject({
    status: 201,
    body: { status: 'confirmed', unitId, memberId: resident.memberId, guests: 2 },
  });
  expectError(await area.sendReservation(neighbor, '18:00', '19:00'), 409, 'reservation_overlap');
  expectError(await area.sendReservation(neighbor, '17:00', '20:00'), 409, 'reservation_overlap');
});

test('stores one of 20 concurrent reservations of a slot', async () => {
  const area = await createTestArea(admin);
  const members = await runConcurrently(20, () => createTestMember(organization, 'employee'));
  const responses = await runConcurrently(20, index =>
    area.sendReservation(members[index], '18:00', '19:00'),
  );
  expect(listOutcomes(responses)).toEqual([201, ...Array(19).fill('reservation_overlap')]);
});

test('holds the quota when the members of a unit book concurrently', async () => {
  const area = await createTestArea(admin, { maxActivePerUnit: 2 });
  const members = await runConcurrently(5, () =>
    createTestMember(organization, 'resident', { unitId }),
  );
  const responses = await runConcurrently(10, index =>
    area.sendReservation(members[index % 5], `${10 + index}:00`, `${11 + index}:00`),
  );
  expect(listOutcomes(responses)).toEqual([
    201,
    201,
    ...Array(8).fill('reservation_quota_exceeded'),
  ]);
});

test('gives each member without a unit a quota, which a started reservation leaves', async () => {
  const area = await createTestArea(admin, { maxActivePerUnit: 1 });
  const [first, second] = await runConcurrently(2, () =>
    createTestMember(organization, 'employee'),
  );
  const reservation = await area.createReservation(first, '10:00', '11:00');
  expect((await area.createReservation(second, '11:00', '12:00')).unitId).toBeNull();
  expectError(
    await area.sendReservation(first, '12:00', '13:00'),
    409,
    'reservation_quota_exceeded',
  );
  server.clock.setTime(reservation.start);
  expect((await area.sendReservation(first, '12:00', '13:00')).status).toBe(201);
});

test('accepts 09:00–13:00 and then 13:00–18:00', async () => {
  const area = await createTestArea(admin);
  await area.createReservation(resident, '09:00', '13:00');
  await area.createReservation(neighbor, '13:00', '18:00');
  expect((await area.listSlots(resident)).map(slot => slot.status)).toEqual([
    ...Array(4).fill('own'),
    ...Array(5).fill('taken'),
    ...Array(4).fill('free'),
  ]);
});

test.each(['00:00', '24:00'])(
  'shows 23:00–24:00 as taken, and not by whom, with closeTime %s',
  async closeTime => {
    const area = await createTestArea(admin, { closeTime });
    const { id, start, end } = await area.createReservation(resident, '23:00', '24:00');
    const expectedSlot = { start, end, available: false, status: 'taken' };
    expect((await area.listSlots(neighbor)).at(-1)).toEqual(expectedSlot);
    expect((await area.listSlots(admin)).at(-1)).toEqual({ ...expectedSlot, reservationId: id });
  },
);

test("lists Saturday 01:00 in Friday's calendar for the hours 22:00–02:00", async () => {
  const area = await createTestArea(admin, {
    openTime: '22:00',
    closeTime: '02:00',
    weekdays: [5],
  });
  const { start } = await area.createReservation(resident, '01:00', '02:00', {
    date: '2027-03-06',
  });
  const fridaySlots = await area.listSlots(neighbor, '2027-03-05');
  expect(fridaySlots.map(slot => slot.available)).toEqual([true, true, true, false]);
  expect(fridaySlots[3].start).toBe(start);
  expect((await area.listSlots(neighbor, '2027-03-06'))[0].start).toBe('2027-03-07T04:00:00.000Z');
  expectError(await area.sendReservation(resident, '01:00', '02:00'), 409, 'area_closed');
});

test('lists 23 slots in Europe/Berlin on 2027-03-28 and books across midnight', async () => {
  const { admin: berliner } = await createTestOrganization(server, { timeZone: 'Europe/Berlin' });
  const area = await createTestArea(berliner, { openTime: '00:00', closeTime: '00:00' });
  const [start, end] = ['2027-03-27T23:00:00+01:00', '2027-03-28T04:00:00+02:00'];
  await berliner.call('createReservation', { body: { areaId: area.id, start, end, guests: 1 } });
  expect((await area.listSlots(berliner, '2027-03-28')).map(slot => slot.available)).toEqual([
    ...Array(3).fill(false),
    ...Array(20).fill(true),
  ]);
});

test.each([
  ['reservation_off_grid', '18:30', '19:30', {}],
  ['reservation_off_grid', '18:00', '18:45', {}],
  ['reservation_in_past', '10:00', '11:00', { date: '2027-03-01' }],
  ['reservation_outside_hours', '08:00', '10:00', {}],
  ['reservation_outside_hours', '21:00', '23:00', {}],
  ['reservation_over_capacity', '18:00', '19:00', { guests: 11 }],
  ['reservation_too_long', '10:00', '14:00', {}],
  ['reservation_too_long', '10:00', '11:00', { end: '2199-01-01T00:00:00Z' }],
  ['validation_failed', '18:00', '18:00', {}],
])('returns 422 %s for %s–%s %j', async (code, ...request) => {
  const area = await createTestArea(admin, { maxSlotsPerReservation: 3 });
  expectError(await area.sendReservation(resident, ...request), 422, code);
});

test('returns the stored reservation for a repeated id, to its holder only', async () => {
  const area = await createTestArea(admin);
  const id = randomUUID();
  const body = await area.createReservation(resident, '18:00', '19:00', { id });
  const repeat = await area.sendReservation(resident, '18:00', '19:00', { id });
  expect(repeat).toMatchObject({ status: 200, body });
  expectError(await area.sendReservation(neighbor, '10:00', '11:00', { id }), 409, 'id_conflict');
});

test('lets only the administration book for another member or unit', async () => {
  const area = await createTestArea(admin);
  const { memberId } = resident;
  const sendRequest = (caller, fields) => area.sendReservation(caller, '18:00', '19:00', fields);
  expectError(await sendRequest(neighbor, { unitId }), 404, 'not_found');
  expectError(await sendRequest(neighbor, { memberId }), 403, 'permission_denied');
  const { body: reservation } = await sendRequest(admin, { memberId });
  expect(reservation).toMatchObject({ memberId, unitId });
  expect(await listPushedTypes(server, resident, reservation)).toEqual(['reservations.booked']);
});

test('hides a reservation from a neighbor, and an area from another organization', async () => {
  const area = await createTestArea(admin);
  const reservation = await area.createReservation(resident, '18:00', '19:00');
  const { admin: foreignAdmin } = await createTestOrganization(server);
  const query = { areaId: area.id, memberId: resident.memberId };
  for (const caller of [neighbor, foreignAdmin]) {
    expect((await caller.call('listReservations', { query })).items).toEqual([]);
    expectError(await caller.send('getReservation', { params: reservation }), 404, 'not_found');
    expectError(await sendStatusChange(caller, reservation, 'cancelled'), 404, 'not_found');
  }
  expectError(await area.sendReservation(foreignAdmin, '10:00', '11:00'), 404, 'not_found');
  expectError(
    await foreignAdmin.send('updateArea', { params: area.params, body: {} }),
    404,
    'not_found',
  );
  const foreignArea = await createTestArea(foreignAdmin);
  for (const fields of [{ unitId }, { memberId: resident.memberId }]) {
    const response = await foreignArea.sendReservation(foreignAdmin, '10:00', '11:00', fields);
    expectError(response, 404, 'not_found');
  }
});
