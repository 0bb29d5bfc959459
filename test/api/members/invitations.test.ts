import { randomUUID } from 'node:crypto';
import { DAY_MS, formatCode, MINUTE_MS } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  runConcurrently,
  setUpFixture,
  setUpTestServer,
  signUpUser,
} from '../../support/api';
import {
  createManager,
  createPendingMember,
  inviteResident,
  listMembers,
  sendJoinRequest,
  sendMemberUpdate,
} from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));
const createEmail = () => `${randomUUID()}@gatefold.test`;

async function listMails(email) {
  await server.runDueJobs();
  return server.mailer.listMails(email);
}

async function listNotificationTypes(caller) {
  return (await caller.call('listNotifications')).items.map(item => item.type);
}

describe('invitation', () => {
  test('gives access after joining and approval', async () => {
    const unitId = await createTestUnit(organization, 'A-3');
    const { id, inviteCode } = await inviteResident(organization, {
      units: [{ unitId, relation: 'tenant' }],
    });
    const { user, status, body } = await sendJoinRequest(
      server,
      formatCode(inviteCode).toLowerCase(),
    );
    expect([status, body.status]).toEqual([201, 'pending']);
    expect(await listNotificationTypes(organization.admin)).toEqual(['members.requested']);
    expect((await organization.admin.call('getHomeSummary')).members.pendingCount).toBe(1);

    await sendMemberUpdate(organization.admin, id, { status: 'active' });
    expect((await user.call('getProfile')).memberships).toMatchObject([
      {
        status: 'active',
        role: { key: 'resident' },
        units: [{ label: 'A-3', isOccupant: true, startDate: '2027-03-01' }],
      },
    ]);
    expect(await listNotificationTypes(user)).toEqual(['members.approved']);
  });

  test('admits one of 8 concurrent users', async () => {
    const { inviteCode } = await inviteResident(organization);
    const users = await runConcurrently(8, () => signUpUser(server));
    const responses = await Promise.all(
      users.map(user => user.send('joinOrganization', { body: { inviteCode } })),
    );
    expect(responses.map(response => response.status).sort()).toEqual([201, ...Array(7).fill(404)]);
  });

  test('is valid for 14 days and expired 1 ms later', async () => {
    const [first, second] = await runConcurrently(2, () => inviteResident(organization));
    server.clock.advanceTime(14 * DAY_MS);
    expect((await sendJoinRequest(server, first.inviteCode)).status).toBe(201);
    server.clock.advanceTime(1);
    expectError(await sendJoinRequest(server, second.inviteCode), 404, 'invite_code_invalid');

    const renewed = await organization.admin.call('renewInvitation', { params: { id: second.id } });
    expectError(await sendJoinRequest(server, second.inviteCode), 404, 'invite_code_invalid');
    expect((await sendJoinRequest(server, renewed.inviteCode)).status).toBe(201);
  });

  test("is mailed in the recipient's language, else in the inviter's", async () => {
    await organization.admin.call('updateProfile', { body: { language: 'es' } });
    const { user } = await signUpUser(server, { language: 'en' });
    const { inviteCode } = await inviteResident(organization, { email: user.email });
    const { email } = await inviteResident(organization, { email: createEmail() });

    expect(await listMails(user.email)).toMatchObject([
      {
        subject: 'Los Encinos invites you to Gatefold',
        text: expect.stringContaining(`${server.url}/join?code=${inviteCode}`),
      },
    ]);
    expect(await listMails(email)).toMatchObject([{ subject: 'Los Encinos te invita a Gatefold' }]);
  });

  test('is mailed when the mail server recovers, unless it was cancelled', async () => {
    server.mailer.isFailing = true;
    const [kept, cancelled] = await runConcurrently(2, () =>
      inviteResident(organization, { email: createEmail() }),
    );
    await server.runDueJobs();
    await organization.admin.call('removeMember', { params: { id: cancelled.id } });
    server.mailer.isFailing = false;
    server.clock.advanceTime(MINUTE_MS);

    expect(await listMails(kept.email)).toHaveLength(1);
    expect(await listMails(cancelled.email)).toEqual([]);
    expectError(await sendJoinRequest(server, cancelled.inviteCode), 404, 'invite_code_invalid');
  });

  test('has one effect when it is repeated with its id, and refuses a second one to the address', async () => {
    const { admin, roleIds } = organization;
    const body = { id: randomUUID(), roleId: roleIds.resident, email: createEmail() };
    const responses = await runConcurrently(3, () => admin.send('inviteMember', { body }));
    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
    expect(await listMails(body.email)).toHaveLength(1);
    expectError(
      await admin.send('inviteMember', { body: { ...body, id: undefined } }),
      409,
      'member_email_taken',
    );
  });

  test('gets a new code when its address or role changes', async () => {
    const { admin, roleIds } = organization;
    const { id, inviteCode } = await inviteResident(organization, { email: createEmail() });
    const email = createEmail();
    const codes = [];
    for (const changes of [
      { fullName: 'Luz Soto' },
      { roleId: roleIds.administrator },
      { email },
    ]) {
      await server.runDueJobs();
      codes.push((await sendMemberUpdate(admin, id, changes)).body.inviteCode);
    }
    expect(codes[0]).toBe(inviteCode);
    expect(new Set(codes).size).toBe(3);
    expect(await listMails(email)).toMatchObject([{ text: expect.stringContaining(codes[2]) }]);
  });

  test('shows its code only to a caller who could have issued it', async () => {
    const { roleIds } = organization;
    const resident = await inviteResident(organization, { fullName: 'A' });
    const administrator = await inviteResident(organization, {
      fullName: 'B',
      roleId: roleIds.administrator,
    });
    const writer = await createManager(organization, 'write');
    const listCodes = async caller =>
      (await listMembers(caller, { status: 'invited' })).flatMap(item => [
        item.inviteCode,
        item.inviteUrl,
      ]);

    expect(await listCodes(writer)).toEqual([resident.inviteCode, resident.inviteUrl, null, null]);
    expect(await listCodes(await createManager(organization, 'read'))).toEqual(Array(4).fill(null));
    const csv = await writer.call('exportInviteCodes');
    expect(csv).toContain(resident.inviteCode);
    expect(csv).not.toContain(administrator.inviteCode);

    const { id } = administrator;
    expectError(await writer.send('renewInvitation', { params: { id } }), 403, 'permission_denied');
    expectError(
      await sendMemberUpdate(writer, id, { email: createEmail() }),
      403,
      'permission_denied',
    );
    expectError(
      await writer.send('inviteMember', { body: { id, roleId: roleIds.resident } }),
      409,
      'id_conflict',
    );
  });

  test('stays valid when a suspended member tries it', async () => {
    const member = await createTestMember(organization, 'resident');
    await sendMemberUpdate(organization.admin, member.memberId, { status: 'suspended' });
    const { inviteCode } = await inviteResident(organization);
    expectError(
      await member.send('joinOrganization', { body: { inviteCode } }),
      409,
      'already_member',
    );
    expect((await sendJoinRequest(server, inviteCode)).status).toBe(201);
  });

  test('cannot be approved before it is used', async () => {
    const { id } = await inviteResident(organization);
    expectError(
      await sendMemberUpdate(organization.admin, id, { status: 'active' }),
      409,
      'member_not_joined',
    );
  });

  test('returns 429 after 10 wrong codes', async () => {
    const user = await signUpUser(server);
    await runConcurrently(10, () =>
      user.send('joinOrganization', { body: { inviteCode: 'WRONG' } }),
    );
    const { inviteCode } = await inviteResident(organization);
    expectError(await user.send('joinOrganization', { body: { inviteCode } }), 429, 'rate_limited');
  });
});

describe('approval of many', () => {
  test('approves and notifies each member once when it is repeated', async () => {
    const members = await runConcurrently(3, () => createPendingMember(server, organization));
    const writer = await createManager(organization, 'write');
    const body = { memberIds: members.map(member => member.memberId) };
    await runConcurrently(2, () => writer.call('approveMembers', { body }));
    expect(await writer.call('getMemberCounts')).toMatchObject({ pending: 0, active: 5 });
    expect(await listNotificationTypes(members[0])).toEqual(['members.approved']);
  });

  test('approves nobody when one member holds more than the caller', async () => {
    const resident = await createPendingMember(server, organization);
    const guard = await createPendingMember(server, organization, {
      roleId: organization.roleIds.security,
    });
    const writer = await createManager(organization, 'write');
    expectError(
      await writer.send('approveMembers', {
        body: { memberIds: [resident.memberId, guard.memberId] },
      }),
      403,
      'permission_denied',
    );
    expect((await writer.call('getMemberCounts')).pending).toBe(2);
  });
});
