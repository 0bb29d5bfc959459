import { SECOND_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../support/api';
import { notifyMember } from '../support/notifications';

const server = setUpTestServer();

/** A user with one `members.approved` notification from each of two organizations. */
async function createInbox() {
  const [first, second] = [
    await createTestOrganization(server),
    await createTestOrganization(server),
  ];
  const member = await createTestMember(first, 'resident');
  server.clock.advanceTime(SECOND_MS);
  const secondMember = await createTestMember(second, 'resident', { user: member });
  return {
    first,
    second,
    member,
    secondMember,
    listItems: async query => (await member.call('listNotifications', { query })).items,
    countUnread: async () => (await member.call('getHomeSummary')).notifications.unreadCount,
  };
}

test('lists all organizations newest first, and marks one or all as read', async () => {
  const { first, second, member, listItems, countUnread } = await createInbox();
  const items = await listItems();
  expect(items.map(item => item.organizationId)).toEqual([second.id, first.id]);
  expect(await countUnread()).toBe(2);

  const params = { id: items[0].id };
  expectError(await second.admin.send('markNotificationRead', { params }), 404, 'not_found');
  await second.admin.call('markAllNotificationsRead');
  await member.call('markNotificationRead', { params });
  expect(await listItems({ isRead: false })).toEqual([items[1]]);

  await member.call('markAllNotificationsRead');
  expect(await countUnread()).toBe(0);
});

test.each([
  ['updateMember', { status: 'suspended' }],
  ['removeMember', undefined],
])("hides an organization's notifications after %s", async (routeName, body) => {
  const { first, second, secondMember, listItems, countUnread } = await createInbox();
  await second.admin.call(routeName, { params: { id: secondMember.memberId }, body });
  expect(await listItems()).toMatchObject([{ organizationId: first.id }]);
  expect(await countUnread()).toBe(1);
});

test('a muted module reaches the inbox without a push, and a gate request is still pushed', async () => {
  const { first, member, listItems } = await createInbox();
  await member.call('updateNotificationSettings', {
    body: { mutedModules: ['visitors', 'visitors'] },
  });
  expect(await member.call('getNotificationSettings')).toEqual({ mutedModules: ['visitors'] });
  const listPushTypes = ({ user }) =>
    server.pushGateway.listPushes(user.id, 'visitors.').map(push => push.type);

  await notifyMember(server, member, 'visitors.arrived');
  await notifyMember(server, member, 'visitors.access_requested');
  await notifyMember(server, first.admin, 'visitors.arrived');
  expect(listPushTypes(member)).toEqual(['visitors.access_requested']);
  expect(listPushTypes(first.admin)).toEqual(['visitors.arrived']);
  expect(await listItems({ isMuted: true })).toMatchObject([{ type: 'visitors.arrived' }]);

  await member.call('updateNotificationSettings', { body: { mutedModules: [] } });
  await notifyMember(server, member, 'visitors.arrived');
  expect(listPushTypes(member)).toContain('visitors.arrived');
});

test('refuses to mute SOS', async () => {
  const { admin } = await createTestOrganization(server);
  expectFieldError(
    await admin.send('updateNotificationSettings', { body: { mutedModules: ['sos'] } }),
    'mutedModules.0',
    'invalid_value',
  );
});
