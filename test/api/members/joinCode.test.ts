import { describe, expect, test } from 'vitest';
import {
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpFixture,
  setUpTestServer,
  signUpUser,
} from '../../support/api';
import {
  createManager,
  inviteResident,
  listMembers,
  sendJoinRequest,
  sendMemberUpdate,
} from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

describe('join code', () => {
  test('creates a request whose approval sets the role and unit', async () => {
    const { admin, roleIds } = organization;
    const { code } = await admin.call('rotateJoinCode');
    const user = await signUpUser(server);
    const { id } = await user.call('joinOrganization', {
      body: { inviteCode: code, note: 'I own B-2' },
    });
    expect(await admin.call('getMember', { params: { id } })).toMatchObject({
      status: 'pending',
      role: null,
      joinNote: 'I own B-2',
    });
    expectFieldError(await sendMemberUpdate(admin, id, { status: 'active' }), 'roleId', 'required');

    const units = [{ unitId: await createTestUnit(organization, 'B-2'), relation: 'owner' }];
    const { body } = await sendMemberUpdate(admin, id, {
      status: 'active',
      roleId: roleIds.owner,
      units,
    });
    expect(body).toMatchObject({ status: 'active', role: { key: 'owner' }, units, joinNote: null });
  });

  test('serves many people until it is rotated or disabled', async () => {
    const { admin } = organization;
    const previous = await admin.call('rotateJoinCode');
    const { code } = await admin.call('rotateJoinCode');
    expect(await runConcurrently(2, () => sendJoinRequest(server, code))).toMatchObject([
      { status: 201 },
      { status: 201 },
    ]);
    expectError(await sendJoinRequest(server, previous.code), 404, 'invite_code_invalid');
    await admin.call('disableJoinCode');
    expectError(await sendJoinRequest(server, code), 404, 'invite_code_invalid');
    expect(await admin.call('getJoinCode')).toEqual({ code: null, url: null });
  });

  test('is hidden from members:read', async () => {
    const reader = await createManager(organization, 'read');
    expectError(await reader.send('getJoinCode'), 403, 'permission_denied');
  });

  test('gives a request that a personal invitation replaces', async () => {
    const { user } = await sendJoinRequest(
      server,
      (await organization.admin.call('rotateJoinCode')).code,
    );
    const { id, inviteCode } = await inviteResident(organization);
    await user.call('joinOrganization', { body: { inviteCode } });
    expect(await listMembers(organization.admin, { status: 'pending' })).toMatchObject([{ id }]);
  });
});
