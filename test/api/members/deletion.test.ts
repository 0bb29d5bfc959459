import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { expect, onTestFinished, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  expectError,
  setUpFixture,
  setUpTestServer,
  signUpUser,
  TEST_START_TIME,
} from '../../support/api';
import { listRowsContaining, readAllRows } from '../../support/databaseScan';
import { eraseMember } from '../../support/erasure';
import { createManager, sendJoinRequest, sendMemberUpdate } from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

const createResident = () =>
  createTestMember(organization, 'resident', { fullName: `Resident ${randomUUID()}` });
const listRequests = async ({ admin }) => (await admin.call('listDeletionRequests')).items;
const sendCompletion = (caller, { user }) =>
  caller.send('completeDeletion', { params: { id: user.id } });

async function advanceAndRunJobs(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runDueJobs();
}

async function expectAccountErased(caller) {
  const { id, fullName, email } = caller.user;
  expectError(await caller.send('getProfile'), 401, 'unauthenticated');
  await server.runDueJobs();
  expect(listRowsContaining(await readAllRows(server.database), [id, fullName, email])).toEqual([]);
}

test('a request enters the queue with its due date, until it is withdrawn', async () => {
  const resident = await createResident();
  await resident.call('requestDeletion');
  server.clock.advanceTime(DAY_MS);
  expect((await resident.call('requestDeletion')).deletionRequestedAt).toBe(TEST_START_TIME);
  expect(await listRequests(organization)).toMatchObject([
    { memberId: resident.memberId, dueAt: '2027-03-31T18:00:00.000Z' },
  ]);
  const { items } = await organization.admin.call('listNotifications');
  expect(items.filter(item => item.type === 'members.deletion_requested')).toHaveLength(1);

  await resident.call('withdrawDeletionRequest');
  expect(await listRequests(organization)).toEqual([]);
  expectError(await sendCompletion(organization.admin, resident), 404, 'not_found');
  await advanceAndRunJobs(31 * DAY_MS);
  expect((await resident.call('getProfile')).user.deletionRequestedAt).toBeNull();
});

test('an administrator completes it for their own organization, and the account goes with the last membership', async () => {
  const resident = await createResident();
  const other = await createTestOrganization(server);
  await createTestMember(other, 'employee', { user: resident });

  await eraseMember(organization, resident);
  expect((await resident.call('getProfile')).memberships).toMatchObject([
    { organizationId: other.id, status: 'active' },
  ]);
  const organizationRows = listRowsContaining(await readAllRows(server.database), [
    organization.id,
  ]);
  expect(
    listRowsContaining(organizationRows, [resident.user.fullName, resident.user.email]),
  ).toEqual([]);
  expect(await listRequests(organization)).toEqual([]);
  expectError(await sendCompletion(organization.admin, resident), 404, 'not_found');

  const socket = await connectSocket(resident);
  await sendCompletion(other.admin, resident);
  await expectAccountErased(resident);
  await expect.poll(() => socket.connected).toBe(false);
});

test('it covers earlier memberships and unsent reset mail', async () => {
  const resident = await createResident();
  const { email } = resident.user;
  const formerOrganization = await createTestOrganization(server);
  const { memberId } = await createTestMember(formerOrganization, 'resident', { user: resident });
  await formerOrganization.admin.call('removeMember', { params: { id: memberId } });
  server.mailer.isFailing = true;
  onTestFinished(() => void (server.mailer.isFailing = false));
  await resident.call('requestPasswordReset', { body: { email } });
  await server.runDueJobs();

  await resident.call('requestDeletion');
  expect(await listRequests(formerOrganization)).toMatchObject([
    { id: resident.user.id, memberId: null },
  ]);
  await sendCompletion(organization.admin, resident);
  await expectAccountErased(resident);
});

test('the server completes what remains on day 30', async () => {
  const callers = [await createResident(), await signUpUser(server, { fullName: randomUUID() })];
  for (const caller of callers) await caller.call('requestDeletion');
  await advanceAndRunJobs(30 * DAY_MS - HOUR_MS);
  expect(await listRequests(organization)).toHaveLength(1);
  await advanceAndRunJobs(HOUR_MS);
  for (const caller of callers) await expectAccountErased(caller);
});

test('neither another organization nor a manager with fewer grants can complete it', async () => {
  const guard = await createTestMember(organization, 'security');
  await guard.call('requestDeletion');
  const other = await createTestOrganization(server);
  expect(await listRequests(other)).toEqual([]);
  expectError(await sendCompletion(other.admin, guard), 404, 'not_found');
  expectError(
    await sendCompletion(await createManager(organization, 'admin'), guard),
    403,
    'permission_denied',
  );
});

test('the last administrator names a successor first', async () => {
  const { admin, roleIds } = organization;
  const successor = await createResident();
  expectError(await admin.send('requestDeletion'), 409, 'last_administrator');
  await sendMemberUpdate(admin, successor.memberId, { roleId: roleIds.administrator });
  const responses = await Promise.all(
    [admin, successor].map(caller => caller.send('requestDeletion')),
  );
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test("the only member can be deleted, which ends the organization's codes and requests", async () => {
  const { admin, roleIds } = organization;
  const { code } = await admin.call('rotateJoinCode');
  const { user, body } = await sendJoinRequest(server, code);
  await admin.call('requestDeletion');
  expectError(
    await sendMemberUpdate(admin, body.id, { status: 'active', roleId: roleIds.resident }),
    409,
    'last_administrator',
  );

  expect((await sendCompletion(admin, admin)).status).toBe(204);
  expect((await user.call('getProfile')).memberships).toEqual([]);
  expectError(await sendJoinRequest(server, code), 404, 'invite_code_invalid');
});
