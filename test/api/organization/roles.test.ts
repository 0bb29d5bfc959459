import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  setUpTestServer,
} from '../../support/api';

const server = setUpTestServer();
let organization, admin, roleIds;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  ({ admin, roleIds } = organization);
});

const updateRole = (id, body, caller = admin) =>
  caller.send('updateRole', { params: { id }, body });
const getRoleId = async caller => (await caller.call('getProfile')).memberships[0].role.id;

test('a role edit applies to the next request of its members', async () => {
  const resident = await createTestMember(organization, 'resident');
  expect((await resident.send('listPasses')).status).toBe(200);
  await updateRole(roleIds.resident, { permissions: { organization: 'read' } });
  expectError(await resident.send('listPasses'), 403, 'permission_denied');
  expect((await resident.send('listLocations')).status).toBe(200);
});

test('the administrator role is fixed, and no built-in role is renamed or deleted', async () => {
  expectError(
    await updateRole(roleIds.administrator, { permissions: {} }),
    409,
    'role_not_editable',
  );
  expectError(await updateRole(roleIds.owner, { name: 'Landlord' }), 409, 'role_not_editable');
  expectError(
    await admin.send('deleteRole', { params: { id: roleIds.employee } }),
    409,
    'role_not_editable',
  );
});

test.each(['security', 'supervisor'])('the %s role keeps sos:write', async key => {
  expectError(
    await updateRole(roleIds[key], { permissions: { sos: 'read' } }),
    422,
    'sos_permission_required',
  );
  expect((await updateRole(roleIds[key], { permissions: { sos: 'write' } })).status).toBe(200);
});

test('returns 403 when a manager grants a level that they lack, or edits a role that has one', async () => {
  const permissions = { organization: 'admin', members: 'admin', accounting: 'read' };
  const manager = await createTestMember(organization, { permissions });
  const body = { name: 'Treasurer', permissions: { ...permissions, accounting: 'write' } };

  expectError(await manager.send('createRole', { body }), 403, 'permission_denied');
  expectError(await updateRole(await getRoleId(manager), body, manager), 403, 'permission_denied');
  const { id } = await admin.call('createRole', { body });
  expectError(await updateRole(id, { permissions: {} }, manager), 403, 'permission_denied');
  expectError(await manager.send('deleteRole', { params: { id } }), 403, 'permission_denied');
  expect((await manager.send('createRole', { body: { name: 'Deputy', permissions } })).status).toBe(
    201,
  );
});

test('returns 409 role_name_taken for a repeated name', async () => {
  const { id } = await admin.call('createRole', { body: { name: 'Accountant', permissions: {} } });
  expectError(
    await admin.send('createRole', { body: { name: 'accountant', permissions: {} } }),
    409,
    'role_name_taken',
  );
  expectError(await updateRole(id, { name: 'Owner' }), 409, 'role_name_taken');
});

test('returns 409 role_in_use until the last member of the role is removed', async () => {
  const accountant = await createTestMember(organization, { permissions: { accounting: 'admin' } });
  const params = { id: await getRoleId(accountant) };
  expect((await admin.call('listRoles')).items.at(-1)).toMatchObject({ ...params, memberCount: 1 });
  expectError(await admin.send('deleteRole', { params }), 409, 'role_in_use');

  await admin.call('removeMember', { params: { id: accountant.memberId } });
  await admin.call('deleteRole', { params });
  expectError(await admin.send('getRole', { params }), 404, 'not_found');
});
