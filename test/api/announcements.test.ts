import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@gatefold/contract';
import { enqueueJobs } from '@gatefold/server/jobs/enqueueJob';
import { fanOutJob } from '@gatefold/server/modules/announcements/fanOutJob';
import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';
import { eraseMember } from '../support/erasure';
import { listPushes } from '../support/notifications';

const CONTENT = { title: 'Water off 🚱', body: '09:00 to 13:00\nTowers A and B' };

const server = setUpTestServer();
let organization, admin, owner, tenant;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ admin } = organization);
  owner = await createTestMember(organization, 'owner');
  tenant = await createTestMember(organization, 'resident');
});

async function publishAnnouncement(overrides, author = admin) {
  server.clock.advanceTime(MINUTE_MS);
  const { id } = await author.call('createAnnouncement', { body: { ...CONTENT, ...overrides } });
  await server.runDueJobs();
  return { id };
}

const getSummary = async caller => (await caller.call('getHomeSummary')).announcements;
const markRead = (caller, announcementId) =>
  caller.send('markAnnouncementsRead', { body: { announcementId } });
const listTitles = async (caller, query) =>
  (await caller.call('listAnnouncements', { query })).items.map(item => item.title);

test("an announcement for owners is absent from a tenant's feed, push, count and URL", async () => {
  const params = await publishAnnouncement({ audienceRoleIds: [organization.roleIds.owner] });

  expect(await listTitles(tenant)).toEqual([]);
  expect(await listTitles(tenant, { search: 'Water' })).toEqual([]);
  expect(await listPushes(server, tenant, 'announcements.')).toEqual([]);
  expect(await getSummary(tenant)).toEqual({ unreadCount: 0, unreadItems: [] });
  expectError(await tenant.send('getAnnouncement', { params }), 404, 'not_found');
  expectError(await markRead(tenant, params.id), 404, 'not_found');

  expect(await getSummary(owner)).toMatchObject({ unreadCount: 1, unreadItems: [CONTENT] });
  expect(await listPushes(server, owner, 'announcements.')).toMatchObject([
    { recordId: params.id, params: { excerpt: '09:00 to 13:00 Towers A and B' } },
  ]);
});

test('notifies each member once when the request and the job are repeated', async () => {
  const { id } = await publishAnnouncement({ id: randomUUID() });
  expect((await admin.send('createAnnouncement', { body: { ...CONTENT, id } })).status).toBe(200);
  const payload = { organizationId: organization.id, announcementId: id };
  await enqueueJobs(server.context, fanOutJob, [payload, payload]);
  await server.runDueJobs();

  for (const caller of [owner, tenant])
    expect(await listPushes(server, caller, 'announcements.')).toHaveLength(1);
  expect(await listPushes(server, admin, 'announcements.')).toEqual([]);
  const { items } = await owner.call('listNotifications');
  expect(items.filter(item => item.recordId === id)).toHaveLength(1);
});

test('counts each reader once, and shows the count to the author only', async () => {
  const params = await publishAnnouncement();
  const responses = await runConcurrently(5, () => markRead(owner, params.id));
  expect(responses.map(response => response.status)).toEqual(Array(5).fill(204));
  await markRead(admin, params.id);

  expect(await admin.call('getAnnouncement', { params })).toMatchObject({
    isUnread: false,
    readership: { readCount: 1, recipientCount: 2 },
  });
  expect(await owner.call('getAnnouncement', { params })).toMatchObject({
    isUnread: false,
    readership: null,
  });
  expect((await getSummary(tenant)).unreadCount).toBe(1);
});

test('marks all as read for the caller only', async () => {
  for (const title of ['1', '2', '3', '4']) await publishAnnouncement({ title });
  await markRead(owner);
  expect(await listTitles(owner, { unreadOnly: true })).toEqual([]);
  expect(await getSummary(tenant)).toMatchObject({
    unreadCount: 4,
    unreadItems: [{ title: '4' }, { title: '3' }, { title: '2' }],
  });
});

test('a new member sees the whole feed, with only the last 30 days unread', async () => {
  await publishAnnouncement({ title: 'Old' });
  server.clock.advanceTime(30 * DAY_MS);
  await publishAnnouncement({ title: 'Recent' });
  const newMember = await createTestMember(organization, 'resident');
  expect(await listTitles(newMember)).toEqual(['Recent', 'Old']);
  expect(await listTitles(newMember, { unreadOnly: true })).toEqual(['Recent']);
  expect((await getSummary(newMember)).unreadCount).toBe(1);
});

test('pages pinned announcements first, then by publication time', async () => {
  const params = await publishAnnouncement({ title: 'First' });
  await publishAnnouncement({ title: 'Second' });
  await publishAnnouncement({ title: 'Third' });
  const pinned = await admin.call('updateAnnouncement', { params, body: { isPinned: true } });
  expect(pinned).toMatchObject({ isPinned: true, editedAt: null });

  const { items, nextCursor } = await owner.call('listAnnouncements', { query: { limit: 1 } });
  expect(items).toMatchObject([{ title: 'First' }]);
  expect(await listTitles(owner, { cursor: nextCursor })).toEqual(['Third', 'Second']);
});

test('announcements:write edits own announcements, and admin edits or deletes any', async () => {
  const writer = await createTestMember(organization, { permissions: { announcements: 'write' } });
  const body = { title: 'Corrected' };
  const response = await writer.send('updateAnnouncement', {
    params: await publishAnnouncement(),
    body,
  });
  expectError(response, 403, 'permission_denied');

  const params = await publishAnnouncement(
    { audienceRoleIds: [organization.roleIds.owner] },
    writer,
  );
  expect(await writer.call('updateAnnouncement', { params, body })).toMatchObject({
    ...body,
    editedAt: server.clock.getInstant(),
    readership: { readCount: 0, recipientCount: 1 },
  });
  await markRead(owner, params.id);
  await admin.call('deleteAnnouncement', { params });
  expect(await listTitles(owner)).toEqual([CONTENT.title]);
});

test('deleting the only role of an audience does not widen it', async () => {
  const role = await admin.call('createRole', { body: { name: 'Board', permissions: {} } });
  await publishAnnouncement({ audienceRoleIds: [role.id] });
  await admin.call('deleteRole', { params: { id: role.id } });
  expect(await listTitles(tenant)).toEqual([]);
  expect(await listTitles(admin)).toEqual([CONTENT.title]);
});

test("refuses an empty audience and another organization's ids", async () => {
  const other = await createTestOrganization(server);
  const sendAudience = audienceRoleIds =>
    admin.send('createAnnouncement', { body: { ...CONTENT, audienceRoleIds } });
  expectFieldError(await sendAudience([]), 'audienceRoleIds', 'required');
  expectError(await sendAudience([other.roleIds.owner]), 404, 'not_found');

  const params = await publishAnnouncement();
  for (const routeName of ['getAnnouncement', 'deleteAnnouncement'])
    expectError(await other.admin.send(routeName, { params }), 404, 'not_found');
});

test('erasing a member deletes their reads and keeps their announcements without a name', async () => {
  const writer = await createTestMember(organization, { permissions: { announcements: 'write' } });
  const params = await publishAnnouncement({}, writer);
  await markRead(owner, params.id);
  for (const member of [owner, writer]) await eraseMember(organization, member);
  expect(await admin.call('getAnnouncement', { params })).toMatchObject({
    authorName: null,
    readership: { readCount: 0 },
  });
});
