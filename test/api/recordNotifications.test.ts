import { DAY_MS } from '@gatefold/contract';
import { beforeAll, expect, test } from 'vitest';
import { createTestMember, setUpTestServer } from '../support/api';
import { createTestHousehold } from '../support/household';
import { listInboxItems } from '../support/notifications';

const server = setUpTestServer();
let admin, owner, unitId;

beforeAll(async () => {
  const household = await createTestHousehold(server);
  ({ admin, unitId } = household);
  owner = await createTestMember(household.organization, 'owner', { unitId });
});

test('the notifications of an announcement follow its edit and its deletion', async () => {
  const publishAnnouncement = title =>
    admin.call('createAnnouncement', { body: { title, body: 'The code is 4821' } });
  const params = { id: (await publishAnnouncement('Door code')).id };
  await server.runDueJobs();

  await admin.call('updateAnnouncement', { params, body: { body: 'Ask at the office' } });
  expect(await listInboxItems(owner, 'announcements.')).toMatchObject([
    { params: { title: 'Door code', excerpt: 'Ask at the office' } },
  ]);

  const { id: recordId } = await publishAnnouncement('Pool code');
  await server.runDueJobs();
  await admin.call('deleteAnnouncement', { params });
  expect(await listInboxItems(owner, 'announcements.')).toMatchObject([{ recordId }]);
});

test('deleting a delivery deletes its notifications', async () => {
  const { id } = await admin.call('createDelivery', { body: { unitId, carrier: 'DHL' } });
  await admin.call('deleteDelivery', { params: { id } });
  expect(await listInboxItems(owner, 'deliveries.')).toEqual([]);
});

test('withdrawing a payment report deletes its notifications', async () => {
  const body = { unitId, amount: '50.00', date: '2027-03-01' };
  const { id } = await owner.call('createPaymentReport', { body });
  await owner.call('withdrawPaymentReport', { params: { id } });
  expect(await listInboxItems(admin, 'accounting.')).toEqual([]);
});

test('cancelling an assembly leaves only the notification of the cancellation', async () => {
  const body = { title: 'Annual assembly', scheduledAt: server.clock.getInstant(7 * DAY_MS) };
  const { id } = await admin.call('createAssembly', { body });
  await admin.call('cancelAssembly', { params: { id } });
  expect(await listInboxItems(owner, 'assemblies.')).toMatchObject([
    { type: 'assemblies.cancelled' },
  ]);
});
