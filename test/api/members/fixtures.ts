import { BUILT_IN_ROLES } from '@gatefold/contract';
import { beforeEach } from 'vitest';
import { createTestMember, createTestOrganization, signUpUser } from '../../support/api';

/** A new organization for each test, in one object that keeps its identity. */
export function setUpOrganization(server) {
  const organization = {};
  beforeEach(async () => void Object.assign(organization, await createTestOrganization(server)));
  return organization;
}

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
