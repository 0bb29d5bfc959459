import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { uploadTestPhoto } from '../../dev/photos';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
  TEST_START_TIME,
} from '../support/api';
import { createTestHousehold } from '../support/household';
import { listPushes } from '../support/notifications';
import { listPhotoStatuses } from '../support/photos';

const server = setUpTestServer();
let organization, admin, resident, neighbor, guard, unitId, neighborUnitId;

beforeEach(async () => {
  ({ organization, admin, resident, neighbor, unitId, neighborUnitId } =
    await createTestHousehold(server));
  guard = await createTestMember(organization, 'security');
});

const logDelivery = overrides =>
  guard.call('createDelivery', { body: { unitId, carrier: 'DHL', ...overrides } });

const listDeliveries = async (caller, query) =>
  (await caller.call('listDeliveries', { query })).items;

function sendHandover(deliveries, collectedByName = 'Ana Ruiz', caller = guard) {
  return caller.send('handOverDeliveries', {
    body: { deliveryIds: deliveries.map(delivery => delivery.id), collectedByName },
  });
}

test('acceptance check 6: the occupants get a push and see the parcel, and nobody else does', async () => {
  const landlord = await createTestMember(organization, 'owner', {
    units: [{ unitId, relation: 'owner', isOccupant: false }],
  });
  const photoIds = [await uploadTestPhoto(guard)];
  const delivery = await logDelivery({ photoIds });

  expect(delivery).toMatchObject({ status: 'waiting', unitLabel: 'A-3', photoIds });
  expect(await listDeliveries(resident)).toEqual([delivery]);
  expect(await listPhotoStatuses(resident, photoIds)).toEqual([200]);
  expect(await listPushes(server, resident, 'deliveries.')).toMatchObject([
    { type: 'deliveries.logged', recordId: delivery.id, params: { carrier: 'DHL', unit: 'A-3' } },
  ]);
  expect((await resident.call('getHomeSummary')).deliveries).toMatchObject({
    ownWaitingCount: 1,
    ownWaitingSince: TEST_START_TIME,
  });

  for (const caller of [landlord, neighbor]) {
    expect(await listPushes(server, caller, 'deliveries.')).toEqual([]);
    expect(await listDeliveries(caller, { unitId })).toEqual([]);
    expect(await listPhotoStatuses(caller, photoIds)).toEqual([404]);
    expectError(
      await caller.send('getDelivery', { params: { id: delivery.id } }),
      404,
      'not_found',
    );
  }
});

test('a parcel is waiting while the push fails, and the push is retried', async () => {
  server.pushGateway.isFailing = true;
  onTestFinished(() => void (server.pushGateway.isFailing = false));
  await logDelivery();
  expect(await listPushes(server, resident, 'deliveries.')).toEqual([]);
  expect(await listDeliveries(resident)).toMatchObject([{ status: 'waiting' }]);

  server.pushGateway.isFailing = false;
  server.clock.advanceTime(5 * MINUTE_MS);
  expect(await listPushes(server, resident, 'deliveries.')).toHaveLength(1);
});

test('a repeated create stores and notifies once', async () => {
  const id = randomUUID();
  await runConcurrently(3, () => logDelivery({ id }));
  expect(await listDeliveries(guard)).toMatchObject([{ id }]);
  expect(await listPushes(server, resident, 'deliveries.')).toHaveLength(1);
});

test('hands over several parcels with one notification, also when repeated', async () => {
  const deliveries = [await logDelivery(), await logDelivery({ carrier: 'UPS' })];
  expect((await sendHandover(deliveries, 'Rosa Peña')).status).toBe(204);
  expect((await sendHandover(deliveries, 'Rosa Peña')).status).toBe(204);

  const expectedState = {
    status: 'collected',
    collectedByName: 'Rosa Peña',
    collectedAt: TEST_START_TIME,
  };
  expect(await listDeliveries(resident)).toMatchObject([expectedState, expectedState]);
  expect(await listPushes(server, resident, 'deliveries.collected')).toMatchObject([
    { params: { count: 2 } },
  ]);
});

test('a handover that includes a returned parcel changes nothing', async () => {
  const deliveries = [await logDelivery(), await logDelivery()];
  const params = { id: deliveries[1].id };
  expectFieldError(
    await guard.send('updateDelivery', { params, body: { status: 'collected' } }),
    'collectedByName',
    'required',
  );
  expect(
    await guard.call('updateDelivery', { params, body: { status: 'returned' } }),
  ).toMatchObject({ returnedAt: TEST_START_TIME, collectedAt: null });

  expectError(await sendHandover(deliveries), 409, 'delivery_not_waiting');
  expectError(await guard.send('deleteDelivery', { params }), 409, 'delivery_not_waiting');
  expect(await listDeliveries(guard, { status: 'waiting' })).toEqual([deliveries[0]]);
});

test('of concurrent handovers to different people, one succeeds', async () => {
  const delivery = await logDelivery();
  const responses = await runConcurrently(4, index => sendHandover([delivery], `Person ${index}`));
  expect(responses.map(response => response.status).sort()).toEqual([204, 409, 409, 409]);
});

test('reminds once after 3 days, about a waiting parcel only', async () => {
  const { id } = await logDelivery();
  await sendHandover([await logDelivery()]);
  server.clock.advanceTime(3 * DAY_MS - HOUR_MS);
  expect(await listPushes(server, resident, 'deliveries.reminder')).toEqual([]);
  for (const durationMs of [HOUR_MS, 5 * DAY_MS]) {
    server.clock.advanceTime(durationMs);
    expect(await listPushes(server, resident, 'deliveries.reminder')).toMatchObject([
      { recordId: id },
    ]);
  }
});

test('sends no reminder after the module is disabled', async () => {
  await logDelivery();
  await admin.call('updateOrganization', { body: { modules: ['visitors'] } });
  server.clock.advanceTime(3 * DAY_MS);
  expect(await listPushes(server, resident, 'deliveries.reminder')).toEqual([]);
});

test('a new occupant does not see parcels collected before they moved in', async () => {
  await sendHandover([await logDelivery()]);
  const waitingDelivery = await logDelivery();
  server.clock.advanceTime(2 * DAY_MS);
  const newOccupant = await createTestMember(organization, 'resident', { unitId });
  expect(await listDeliveries(newOccupant)).toEqual([waitingDelivery]);
});

test('searches by unit, carrier and recipient, and exports the matches', async () => {
  await logDelivery();
  const delivery = await logDelivery({
    unitId: neighborUnitId,
    carrier: '=UPS',
    recipientName: 'Tomás',
  });
  for (const search of ['b1', 'ups', 'tom'])
    expect(await listDeliveries(guard, { search })).toEqual([delivery]);

  const { body: csv } = await admin.send('exportDeliveries', { query: { search: 'b1' } });
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    "2027-03-01 12:00:00,B-1,'=UPS,Tomás,waiting,Test User,,,",
  ]);
});

test('deleting a parcel deletes its photos', async () => {
  const { id, photoIds } = await logDelivery({ photoIds: [await uploadTestPhoto(guard)] });
  await guard.call('deleteDelivery', { params: { id } });
  await server.runDueJobs();
  expect(await listDeliveries(resident)).toEqual([]);
  expect([...server.fileStorage.files.keys()].join()).not.toContain(photoIds[0]);
});

test("returns 404 for another organization's unit or parcel", async () => {
  const { admin: foreignAdmin } = await createTestOrganization(server);
  const delivery = await logDelivery();
  for (const response of [
    await foreignAdmin.send('createDelivery', { body: { unitId, carrier: 'DHL' } }),
    await foreignAdmin.send('deleteDelivery', { params: { id: delivery.id } }),
    await sendHandover([delivery], 'Someone', foreignAdmin),
  ])
    expectError(response, 404, 'not_found');
});

test('finds a delivery by its unit whether the search matches one unit or hundreds', async () => {
  await admin.call('createUnitRange', { body: { firstLabel: 'Z-1', lastLabel: 'Z-250' } });
  const { items } = await admin.call('listUnits', { query: { search: 'Z-250' } });
  const { id } = await logDelivery({ unitId: items[0].id });
  await logDelivery();

  for (const search of ['z250', 'z'])
    expect(await listDeliveries(guard, { search })).toMatchObject([{ id }]);
  expect(await listDeliveries(guard, { search: 'z249' })).toEqual([]);
});
