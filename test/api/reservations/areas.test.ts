import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { expectError, expectFieldError, setUpTestServer } from '../../support/api';
import { createTestHousehold } from '../../support/household';
import {
  buildAreaBody,
  createTestArea,
  getReservation,
  listPushedTypes,
} from '../../support/reservations';

const server = setUpTestServer();
let admin, resident;

beforeAll(async () => {
  ({ admin, resident } = await createTestHousehold(server));
});

const updateArea = ({ params }, body) => admin.send('updateArea', { params, body });

async function expectCancellation(reservation, cancellationReason) {
  expect(await getReservation(resident, reservation)).toMatchObject({
    status: 'cancelled',
    cancellationReason,
  });
  expect(await listPushedTypes(server, resident, reservation)).toEqual([
    `reservations.${cancellationReason}`,
  ]);
}

test('creates an area once, and an update changes only the fields that it names', async () => {
  const body = buildAreaBody({ id: randomUUID(), weekdays: [6, 7], description: 'No glass' });
  const area = await admin.call('createArea', { body });
  expect(area).toEqual({ ...body, kind: 'other', isArchived: false, maxSlotsPerReservation: null });
  expect(await admin.send('createArea', { body })).toMatchObject({ status: 200, body: area });
  const params = { id: area.id };
  await updateArea({ params }, { capacity: 4 });
  expect(await resident.call('getArea', { params })).toEqual({
    ...area,
    capacity: 4,
    closures: [],
  });
});

test.each([
  ['slotMinutes', 'area_slot_too_long', 840],
  ['slotMinutes', 'too_small', 0],
  ['capacity', 'too_large', 2 ** 31],
  ['openTime', 'invalid_value', '25:00'],
  ['weekdays', 'required', []],
])('returns 422 for %s: %s', async (field, code, value) => {
  const response = await admin.send('createArea', { body: buildAreaBody({ [field]: value }) });
  expectFieldError(response, field, code);
});

test('new hours cancel only the reservations outside them, and only with consent', async () => {
  const area = await createTestArea(admin);
  const morning = await area.createReservation(resident, '10:00', '11:00');
  const evening = await area.createReservation(resident, '19:00', '21:00');
  const changes = { closeTime: '20:00', slotMinutes: 90, capacity: 1 };

  const refusal = await updateArea(area, changes);
  expectError(refusal, 409, 'area_has_reservations');
  expect(refusal.body.params).toEqual({ count: 1 });
  expect((await admin.call('getArea', area)).closeTime).toBe('22:00');

  await updateArea(area, { ...changes, cancelsReservations: true });
  await expectCancellation(evening, 'hours_changed');
  expect((await getReservation(resident, morning)).status).toBe('confirmed');
  const slots = await area.listSlots(resident);
  expect(slots.slice(0, 3).map(slot => slot.available)).toEqual([false, false, true]);
});

test('a closure cancels the reservations of its dates until it is deleted', async () => {
  const area = await createTestArea(admin, { closeTime: '02:00' });
  const saturday = { date: '2027-03-06' };
  const fridayNight = await area.createReservation(resident, '01:00', '02:00', saturday);
  const saturdayMorning = await area.createReservation(resident, '10:00', '11:00', saturday);
  const { params } = area;
  const body = { startDate: '2027-03-04', endDate: '2027-03-05', reason: 'Painting' };

  expectError(
    await admin.send('createAreaClosure', { params, body }),
    409,
    'area_has_reservations',
  );
  const closure = await admin.call('createAreaClosure', {
    params,
    body: { ...body, cancelsReservations: true },
  });
  await expectCancellation(fridayNight, 'area_closed');
  expect((await getReservation(resident, saturdayMorning)).status).toBe('confirmed');
  expect((await resident.call('getArea', { params })).closures).toEqual([closure]);
  const calendar = await resident.call('listAreaSlots', { params, query: { date: '2027-03-05' } });
  expect(calendar).toMatchObject({ isClosed: true, closureReason: 'Painting' });
  expect(calendar.items.filter(slot => slot.available)).toEqual([]);
  expectError(await area.sendReservation(resident, '18:00', '19:00'), 409, 'area_closed');

  await admin.call('deleteAreaClosure', { params: { ...params, closureId: closure.id } });
  expect((await area.sendReservation(resident, '18:00', '19:00')).status).toBe(201);
});

test('archiving cancels future reservations, keeps started ones and can be undone', async () => {
  const area = await createTestArea(admin);
  const started = await area.createReservation(resident, '10:00', '11:00');
  const future = await area.createReservation(resident, '18:00', '19:00');
  server.clock.setTime(started.start);
  await updateArea(area, { isArchived: true, cancelsReservations: true });

  await expectCancellation(future, 'area_archived');
  expect((await getReservation(resident, started)).status).toBe('confirmed');
  const listIds = async query =>
    (await admin.call('listAreas', { query })).items.map(({ id }) => id);
  expect(await listIds({})).not.toContain(area.id);
  expect(await listIds({ isArchived: true })).toEqual([area.id]);
  expectError(await area.sendReservation(resident, '18:00', '19:00'), 409, 'area_archived');

  await updateArea(area, { isArchived: false });
  expect((await area.sendReservation(resident, '18:00', '19:00')).status).toBe(201);
});
