import { BUILT_IN_ROLES } from '@gatefold/contract';
import { createTestMember, signUpUser } from '../../support/api';

export function inviteResident({ admin, roleIds }, body = {}) {
  return admin.call('inviteMember', { body: { roleId: roleIds.resident, ...body } });
}

/** Sends `inviteCode` as a new user. */
export async function sendJoinRequest(server, inviteCode, details = {}) {
  const user = await signUpUser(server, details);
  return { ...(await user.send('joinOrganization', { body: { inviteCode } })), user };
}

export async function createPendingMember(server, organization, body = {}) {
  const { id, inviteCode } = await inviteResident(organization, body);
  const { user } = await sendJoinRequest(server, inviteCode);
  return Object.assign(user, { memberId: id, organizationId: organization.id });
}

/** A member with the grants of a resident, and `level` on `members`. */
export function createManager(organization, level) {
  return createTestMember(organization, {
    permissions: { ...BUILT_IN_ROLES.resident.permissions, members: level },
  });
}

export function sendMemberUpdate(caller, id, body) {
  return caller.send('updateMember', { params: { id }, body });
}

export async function listMembers(caller, query = {}) {
  return (await caller.call('listMembers', { query })).items;
}
