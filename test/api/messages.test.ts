import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@gatefold/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';
import { eraseMember } from '../support/erasure';
import { listPushes } from '../support/notifications';

const FIRST_MESSAGE = { subject: 'Parking', body: 'Is a space free?' };

const server = setUpTestServer();
let organization, admin, resident, params;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ admin } = organization);
  const unitId = await createTestUnit(organization, 'A-3');
  resident = await createTestMember(organization, 'resident', { fullName: 'Ana Ruiz', unitId });
  params = { id: (await sendThread(resident)).body.id };
});

const sendThread = (caller, fields) =>
  caller.send('createMessageThread', { body: { ...FIRST_MESSAGE, ...fields } });
const sendMessage = (caller, body, id) =>
  caller.send('createMessage', { params, body: { body, id } });
const getThread = caller => caller.call('getMessageThread', { params });
const markRead = (caller, sequence) =>
  caller.send('markMessagesRead', { params, body: { sequence } });
const countUnreadThreads = async caller =>
  (await caller.call('getHomeSummary')).messages.unreadThreadCount;

test('keeps an unread count for each side and notifies the other side', async () => {
  expect(await getThread(admin)).toMatchObject({
    side: 'administration',
    memberName: 'Ana Ruiz',
    unitLabel: 'A-3',
    unreadCount: 1,
  });
  expect([await countUnreadThreads(admin), await countUnreadThreads(resident)]).toEqual([1, 0]);

  await sendMessage(admin, 'Yes.');
  await sendMessage(admin, 'Number 14.');
  expect(await getThread(resident)).toMatchObject({
    unreadCount: 2,
    lastMessageExcerpt: 'Number 14.',
  });
  expect([await countUnreadThreads(admin), await countUnreadThreads(resident)]).toEqual([0, 1]);
  expect(await listPushes(server, admin, 'messages.')).toMatchObject([
    { type: 'messages.from_member' },
  ]);
  expect(await listPushes(server, resident, 'messages.')).toHaveLength(2);
});

test('marks only the displayed messages as read, and only for the receiving side', async () => {
  await sendMessage(resident, 'A covered one.');
  await markRead(resident, 2);
  await markRead(admin, 1);
  expect((await getThread(admin)).unreadCount).toBe(1);
  expect((await getThread(resident)).isSeen).toBe(false);
  await markRead(admin, 2);
  await markRead(admin, 1);
  expect((await getThread(resident)).isSeen).toBe(true);
});

test('hides a thread from a neighbor and from another organization', async () => {
  const neighbor = await createTestMember(organization, 'resident');
  const { admin: foreignAdmin } = await createTestOrganization(server);
  for (const caller of [neighbor, foreignAdmin]) {
    expect(await caller.call('listMessageThreads')).toMatchObject({
      items: [],
      unreadThreadCount: 0,
    });
    expectError(await caller.send('getMessageThread', { params }), 404, 'not_found');
    expectError(await caller.send('listMessages', { params }), 404, 'not_found');
    expectError(await sendMessage(caller, 'Hello', params.id), 404, 'not_found');
    expectError(await markRead(caller, 1), 404, 'not_found');
    expectError(await sendThread(caller, params), 409, 'id_conflict');
  }
  const { memberId } = resident;
  expectError(await sendThread(neighbor, { memberId }), 403, 'permission_denied');
  expectError(await sendThread(foreignAdmin, { memberId }), 404, 'not_found');
});

test('publishes a change to both sides and not to a neighbor', async () => {
  const neighbor = await createTestMember(organization, 'resident');
  const sockets = await Promise.all([neighbor, resident, admin].map(connectSocket));
  await sendMessage(admin, 'Yes.');
  await expect
    .poll(() =>
      sockets.map(socket =>
        socket.listEvents('data.changed').some(({ topics }) => topics.includes('messages')),
      ),
    )
    .toEqual([false, true, true]);
});

test('the administration starts a thread with an active member only', async () => {
  const { memberId } = resident;
  server.clock.advanceTime(MINUTE_MS);
  expect((await sendThread(admin, { memberId, subject: 'Gas meter' })).status).toBe(201);
  const { items } = await resident.call('listMessageThreads', { query: { unreadOnly: true } });
  expect(items).toMatchObject([{ subject: 'Gas meter', side: 'member', unreadCount: 1 }]);

  await admin.call('updateMember', { params: { id: memberId }, body: { status: 'suspended' } });
  expectError(await sendThread(admin, { memberId }), 409, 'message_recipient_unavailable');
  const page = await admin.call('listMessageThreads', { query: { search: 'ruiz' } });
  expect(page.items.map(thread => thread.subject)).toEqual(['Gas meter', 'Parking']);
});

test('stores a repeated thread or message once', async () => {
  expect((await sendThread(resident, params)).status).toBe(200);
  const id = randomUUID();
  const responses = await runConcurrently(3, () => sendMessage(resident, 'Hello?', id));
  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
  expect((await getThread(admin)).unreadCount).toBe(2);
  expect(await listPushes(server, admin, 'messages.')).toHaveLength(2);
});

test('numbers concurrent messages without gaps and pages them newest first', async () => {
  await runConcurrently(5, index => sendMessage(index % 2 ? admin : resident, `Message ${index}`));
  const firstPage = await resident.call('listMessages', { params, query: { limit: 4 } });
  const query = { cursor: firstPage.nextCursor };
  const secondPage = await resident.call('listMessages', { params, query });
  const sequences = [...firstPage.items, ...secondPage.items].map(message => message.sequence);
  expect(sequences).toEqual([6, 5, 4, 3, 2, 1]);
});

test('stores the longest message whole, and refuses a longer or blank one', async () => {
  const body = '🏠'.repeat(2000);
  expect((await sendMessage(resident, body)).body.body).toBe(body);
  expect((await getThread(admin)).lastMessageExcerpt).toBe(`${'🏠'.repeat(159)}…`);
  expectError(await sendMessage(resident, 'a'.repeat(4001)), 422, 'validation_failed');
  expectError(await sendMessage(resident, ' \n '), 422, 'validation_failed');
});

test('erasing a member deletes their threads, messages and the notifications that quote them', async () => {
  await sendMessage(admin, 'Hello Ana.');
  await eraseMember(organization, resident);
  expect((await admin.call('listMessageThreads')).items).toEqual([]);
  const { items } = await admin.call('listNotifications');
  expect(items.filter(item => item.recordId === params.id)).toEqual([]);
  const messages = server.database.selectFrom('messages').selectAll();
  expect(await messages.where('threadId', '=', params.id).execute()).toEqual([]);
});
