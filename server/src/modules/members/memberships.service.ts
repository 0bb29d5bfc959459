import type { OrganizationContext, ServerContext, UserContext } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import { lockUser } from '../identity/users.repository';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody } from '../serverModule';
import { changeMembers, publishMembershipChange } from './memberChanges';
import { deleteMemberLinks, listMemberUnits } from './memberLinks.repository';
import { runDepartureHooks } from './memberLinks.service';
import { assertAdministratorRemains } from './memberRules';
import {
  findInvitedMember,
  findMember,
  insertMembers,
  listUserMemberRows,
  updateMemberRow,
} from './members.repository';
import type { CurrentMemberRow, MemberRow } from './members.tables';
import { findOrganizationByJoinCode } from './memberSettings.repository';

export async function runDeactivationHooks(
  context: OrganizationContext,
  memberId: string,
  status: 'suspended' | 'removed',
): Promise<void> {
  for (const module of context.modules)
    await module.handleMemberDeactivation?.(context, memberId, status);
}

/** Call it inside `changeMembers`. The row keeps the name, which the member's past records show. */
export async function endMembership(
  context: OrganizationContext,
  member: MemberRow,
): Promise<void> {
  const { id, userId } = member;
  const units = await listMemberUnits(context, id);
  await updateMemberRow(context, id, {
    status: 'removed',
    userId: null,
    formerUserId: userId,
    roleId: null,
    inviteCode: null,
    inviteExpiresAt: null,
    importKey: null,
    joinNote: null,
    // The invitee may have no account, and so no way to request the deletion of these.
    ...(member.status === 'invited' && { email: null, phone: null }),
  });
  await runDeactivationHooks(context, id, 'removed');
  await deleteMemberLinks(context, 'memberUnits', id);
  await deleteMemberLinks(context, 'memberLocations', id);
  await runDepartureHooks(context, id, units);
  publishMembershipChange(context, member);
}

async function resolveInviteCode(
  { database, clock }: ServerContext,
  code: string,
): Promise<{ organizationId: string; invitation?: CurrentMemberRow }> {
  const invitation = await findInvitedMember(database, code, clock.now());
  const target = invitation ?? (await findOrganizationByJoinCode(database, code));
  if (!target)
    throw new ApiError('invite_code_invalid', 'inviteCode is incorrect, used or expired', {
      path: 'inviteCode',
    });
  return { organizationId: target.organizationId, invitation };
}

export async function joinOrganization(
  userContext: UserContext,
  { id: joinRequestId, inviteCode, note }: RequestBody<'joinOrganization'>,
): Promise<CurrentMemberRow> {
  const { organizationId } = await resolveInviteCode(userContext, inviteCode);
  return changeMembers({ ...userContext, organizationId }, async context => {
    const { database, userId, clock } = context;
    // Another request may have used or replaced the code before this one got the lock.
    const { invitation } = await resolveInviteCode(context, inviteCode);
    const { fullName, email, phone } = requireFound(await lockUser(database, userId), 'user');

    const existingMember = await findMember(context, userId, 'userId');
    if (existingMember && (existingMember.roleId || !invitation))
      throw new ApiError(
        'already_member',
        'The caller already has a membership of this organization',
        { path: 'inviteCode' },
      );
    // A personal invitation replaces a request that was made with the join code.
    if (existingMember) await endMembership(context, existingMember);

    const id = invitation?.id ?? createId();
    const request = {
      userId,
      fullName,
      email,
      phone: phone ?? invitation?.phone,
      status: 'pending',
      joinRequestId,
      joinNote: note,
    } as const;
    if (invitation)
      await updateMemberRow(context, id, { ...request, inviteCode: null, inviteExpiresAt: null });
    else await insertMembers(context, [{ ...request, id, createdAt: clock.now() }]);

    await notifyMembers(
      context,
      { permission: 'members:write' },
      { type: 'members.requested', recordId: id, subjectMemberId: id, params: { name: fullName } },
    );
    publishMembershipChange(context, request);
    return requireFound(await findMember(context, id), 'member');
  });
}

export async function findOwnJoinRequest(
  { database, userId }: UserContext,
  id: string,
): Promise<CurrentMemberRow | undefined> {
  return (await listUserMemberRows(database, userId)).find(member => member.joinRequestId === id);
}

export async function leaveOrganization(userContext: UserContext, id: string): Promise<void> {
  const memberships = await listUserMemberRows(userContext.database, userContext.userId);
  const { organizationId } = requireFound(
    memberships.find(member => member.id === id),
    'membership',
  );
  await changeMembers({ ...userContext, organizationId, member: { id } }, async context => {
    const member = requireFound(await findMember(context, id), 'membership');
    await endMembership(context, member);
    if (member.status === 'active') await assertAdministratorRemains(context);
    await recordAuditEvent(context, { action: 'members.left', subjectMemberId: id });
  });
}
