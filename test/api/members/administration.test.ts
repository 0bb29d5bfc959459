import { HOUR_MS } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';
import { createManager, createPendingMember, listMembers, sendMemberUpdate } from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

const sendRemoval = (caller, id) => caller.send('removeMember', { params: { id } });
const sendSuspension = (caller, id) => sendMemberUpdate(caller, id, { status: 'suspended' });
const sendDeparture = member =>
  member.send('leaveOrganization', { params: { id: member.memberId } });

describe('permissions', () => {
  test("acceptance check 12: the server refuses a resident's write to members", async () => {
    const resident = await createTestMember(organization, 'resident');
    const body = { roleId: organization.roleIds.administrator };
    const membersBefore = await listMembers(organization.admin);
    expectError(await resident.send('inviteMember', { body }), 403, 'permission_denied');
    expectError(
      await sendMemberUpdate(resident, resident.memberId, body),
      403,
      'permission_denied',
    );
    expectError(await sendRemoval(resident, organization.admin.memberId), 403, 'permission_denied');
    expect(await listMembers(organization.admin)).toEqual(membersBefore);
  });

  test('a member manager cannot grant a level that they lack, or change its holder', async () => {
    const { admin, roleIds } = organization;
    const manager = await createManager(organization, 'admin');
    const resident = await createTestMember(organization, 'resident');
    const responses = await Promise.all([
      manager.send('inviteMember', { body: { roleId: roleIds.security } }),
      manager.send('importMembers', { body: 'name,role\nLuz Soto,administrator' }),
      sendMemberUpdate(manager, resident.memberId, { roleId: roleIds.security }),
      sendMemberUpdate(manager, manager.memberId, { roleId: roleIds.administrator }),
      sendMemberUpdate(manager, admin.memberId, { roleId: roleIds.resident }),
      sendSuspension(manager, admin.memberId),
      sendRemoval(manager, admin.memberId),
    ]);
    for (const response of responses) expectError(response, 403, 'permission_denied');
    expect(
      (await sendMemberUpdate(manager, resident.memberId, { roleId: roleIds.owner })).status,
    ).toBe(200);
  });

  test('members:write approves a member and cannot change them afterwards', async () => {
    const writer = await createManager(organization, 'write');
    const { memberId } = await createPendingMember(server, organization);
    expect((await sendMemberUpdate(writer, memberId, { status: 'active' })).body).toMatchObject({
      status: 'active',
      isManageable: false,
    });
    expectError(await sendSuspension(writer, memberId), 403, 'permission_denied');
    expectError(await sendMemberUpdate(writer, memberId, { units: [] }), 403, 'permission_denied');
    await sendSuspension(organization.admin, memberId);
    expectError(
      await sendMemberUpdate(writer, memberId, { status: 'active' }),
      403,
      'permission_denied',
    );
  });

  test("another organization's ids and a neighbor's membership give 404", async () => {
    const { admin, roleIds } = organization;
    const other = await createTestOrganization(server);
    const unitId = await createTestUnit(other, 'A-1');
    const location = await other.admin.call('createLocation', {
      body: { name: 'Gate', lat: 1, lng: 1 },
    });
    const neighbor = await createTestMember(organization, 'resident');
    const responses = await Promise.all([
      admin.send('getMember', { params: { id: other.admin.memberId } }),
      sendSuspension(admin, other.admin.memberId),
      sendRemoval(admin, other.admin.memberId),
      admin.send('inviteMember', { body: { roleId: other.roleIds.resident } }),
      admin.send('inviteMember', {
        body: { roleId: roleIds.owner, units: [{ unitId, relation: 'owner' }] },
      }),
      sendMemberUpdate(admin, admin.memberId, { locationIds: [location.id] }),
      admin.send('leaveOrganization', { params: { id: neighbor.memberId } }),
    ]);
    for (const response of responses) expectError(response, 404, 'not_found');
  });

  test('only a member changes their own name', async () => {
    const { memberId } = await createTestMember(organization, 'resident');
    expectError(
      await sendMemberUpdate(organization.admin, memberId, { fullName: 'Other' }),
      409,
      'member_already_joined',
    );
  });
});

describe('last administrator', () => {
  test('cannot leave, step down, or be suspended or removed', async () => {
    const { admin, roleIds } = organization;
    await createPendingMember(server, organization, { roleId: roleIds.administrator });
    const responses = await Promise.all([
      sendDeparture(admin),
      sendMemberUpdate(admin, admin.memberId, { roleId: roleIds.resident }),
      sendSuspension(admin, admin.memberId),
      sendRemoval(admin, admin.memberId),
    ]);
    for (const response of responses) expectError(response, 409, 'last_administrator');
  });

  test.each([
    [
      'demote each other',
      (caller, id) => sendMemberUpdate(caller, id, { roleId: organization.roleIds.resident }),
    ],
    ['suspend each other', sendSuspension],
    ['remove each other', sendRemoval],
    ['leave', sendDeparture],
  ])('remains when the last two %s concurrently', async (_name, sendChange) => {
    const first = organization.admin;
    const second = await createTestMember(organization, 'administrator');
    await Promise.all([sendChange(first, second.memberId), sendChange(second, first.memberId)]);
    const profiles = await Promise.all([first, second].map(caller => caller.call('getProfile')));
    expect(
      profiles.filter(profile => profile.memberships[0]?.role?.key === 'administrator'),
    ).toHaveLength(1);
  });
});

describe('deactivation', () => {
  test.each([
    ['suspension', sendSuspension, 403, 'membership_inactive'],
    ['removal', sendRemoval, 404, 'not_found'],
  ])(
    '%s refuses the next request, closes sockets and stops passes',
    async (_name, sendChange, status, code) => {
      const { admin } = organization;
      const resident = await createTestMember(organization, 'resident', {
        unitId: await createTestUnit(organization, 'A-3'),
      });
      const pass = await resident.call('createPass', {
        body: {
          visitorName: 'Marta',
          type: 'guest',
          multiUse: true,
          validFrom: server.clock.getInstant(),
          validTo: server.clock.getInstant(HOUR_MS),
        },
      });
      const socket = await connectSocket(resident);

      await sendChange(admin, resident.memberId);
      expectError(await resident.send('listPasses'), status, code);
      await expect.poll(() => socket.connected).toBe(false);
      expect(
        await admin.call('validatePass', { body: { code: pass.code, direction: 'in' } }),
      ).toMatchObject({ valid: false });
    },
  );

  test('reactivation restores access, and the audit log has each step', async () => {
    const { admin } = organization;
    const resident = await createTestMember(organization, 'resident');
    await sendSuspension(admin, resident.memberId);
    await sendMemberUpdate(admin, resident.memberId, { status: 'active' });
    expect((await resident.send('listPasses')).status).toBe(200);
    const actions = (await admin.call('listAuditEvents')).items.map(event => event.action);
    expect(actions.filter(action => action.startsWith('members.'))).toEqual([
      'members.reactivated',
      'members.suspended',
      'members.approved',
      'members.invited',
    ]);
  });

  test('a rejected person and a person who left can join again', async () => {
    const user = await createPendingMember(server, organization);
    await sendRemoval(organization.admin, user.memberId);
    await sendDeparture(await createTestMember(organization, 'resident', { user }));
    expect((await user.call('getProfile')).memberships).toEqual([]);
    await createTestMember(organization, 'security', { user });
    expect((await user.call('getProfile')).memberships).toMatchObject([
      { role: { key: 'security' } },
    ]);
  });
});
