import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import {
  createManager,
  createPendingMember,
  inviteResident,
  listMembers,
  sendMemberUpdate,
  setUpOrganization,
} from './fixtures';

const server = setUpTestServer();
const organization = setUpOrganization(server);

const sendRemoval = (caller, id) => caller.send('removeMember', { params: { id } });
const sendSuspension = (caller, id) => sendMemberUpdate(caller, id, { status: 'suspended' });
const sendDeparture = member =>
  member.send('leaveOrganization', { params: { id: member.memberId } });
const listUnits = async member => (await member.call('getProfile')).memberships[0].units;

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

describe('units and locations', () => {
  test('a link that stays keeps its start date and occupancy', async () => {
    const keptId = await createTestUnit(organization, 'A-1');
    const endedId = await createTestUnit(organization, 'A-2');
    const addedId = await createTestUnit(organization, 'A-3');
    const owner = await createTestMember(organization, 'owner', {
      units: [
        { unitId: keptId, relation: 'owner', isOccupant: false },
        { unitId: endedId, relation: 'tenant' },
      ],
    });
    server.clock.advanceTime(10 * DAY_MS);
    await sendMemberUpdate(organization.admin, owner.memberId, {
      units: [keptId, addedId].map(unitId => ({ unitId, relation: 'owner' })),
    });
    expect(await listUnits(owner)).toMatchObject([
      { label: 'A-3', isOccupant: true, startDate: '2027-03-11' },
      { label: 'A-1', isOccupant: false, startDate: '2027-03-01' },
    ]);
  });

  test('a member has several locations, and a unit only once', async () => {
    const { admin } = organization;
    const locations = await Promise.all(
      ['North', 'South'].map(name =>
        admin.call('createLocation', { body: { name, lat: 1, lng: 1 } }),
      ),
    );
    const { body } = await sendMemberUpdate(admin, admin.memberId, {
      locationIds: locations.map(({ id }) => id),
    });
    expect(body.locations).toMatchObject([{ name: 'North' }, { name: 'South' }]);
    const unit = { unitId: await createTestUnit(organization, 'A-1'), relation: 'owner' };
    expectFieldError(
      await sendMemberUpdate(admin, admin.memberId, { units: [unit, unit] }),
      'units',
      'unit_repeated',
    );
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'a sale by owners with isOccupant %s keeps tenants and %i household links',
    async (isOccupant, householdLinkCount) => {
      const unitId = await createTestUnit(organization, 'A-1');
      const [seller, ...others] = await Promise.all(
        ['owner', 'owner', 'household', 'tenant'].map(relation =>
          createTestMember(organization, 'owner', {
            units: [{ unitId, relation, isOccupant: isOccupant || relation !== 'owner' }],
          }),
        ),
      );
      const buyer = await createTestMember(organization, 'owner');
      const sale = {
        params: { id: seller.memberId },
        body: { unitId, buyerMemberId: buyer.memberId },
      };
      server.clock.advanceTime(DAY_MS);
      await organization.admin.call('recordUnitSale', sale);

      const links = await Promise.all([seller, ...others].map(listUnits));
      expect(links.map(units => units.length)).toEqual([0, 0, householdLinkCount, 1]);
      expect(await listUnits(buyer)).toMatchObject([
        { relation: 'owner', isOccupant: false, startDate: '2027-03-02' },
      ]);
      expectError(await organization.admin.send('recordUnitSale', sale), 404, 'not_found');
    },
  );
});

describe('directory', () => {
  test('filters by status and role, and searches names, contacts and units', async () => {
    const { admin, roleIds } = organization;
    await createTestMember(organization, 'owner', {
      fullName: 'Ana Ruiz',
      phone: '5512345678',
      unitId: await createTestUnit(organization, 'Z-3'),
    });
    await inviteResident(organization, { fullName: 'Luz Soto', email: 'lsoto@gatefold.test' });
    const listNames = async query =>
      (await listMembers(admin, query)).map(member => member.fullName);

    expect(await listNames({})).toEqual(['Ana Ruiz', 'Luz Soto', 'Test Administrator']);
    for (const query of [
      { roleId: roleIds.owner },
      { search: 'ruiz' },
      { search: 'z3' },
      { search: '12345678' },
    ])
      expect(await listNames(query)).toEqual(['Ana Ruiz']);
    for (const query of [{ status: 'invited' }, { search: 'LSOTO@' }])
      expect(await listNames(query)).toEqual(['Luz Soto']);
  });

  test('pages through invitations that have no name', async () => {
    const { admin } = organization;
    for (const body of [{}, {}, { email: 'only@gatefold.test' }])
      await inviteResident(organization, body);
    const ids = [];
    let cursor;
    do {
      const page = await admin.call('listMembers', { query: { limit: 1, cursor } });
      ids.push(page.items[0].id);
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toEqual((await listMembers(admin)).map(member => member.id));
    expect(ids).toHaveLength(4);
  });
});
