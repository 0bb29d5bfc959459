import type { MemberRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import { getMember } from './directory.service';
import { enqueueInvitationMails } from './invitation.mail';
import { generateInvitation } from './inviteCodes';
import { changeMembers } from './memberChanges';
import { replaceMemberLocations, replaceMemberUnits } from './memberLinks.service';
import { requireGrantableRole, requireManageableMember } from './memberRules';
import { findMember, insertMembers, updateMemberRow } from './members.repository';
import type { CurrentMemberRow } from './members.tables';

async function assertEmailAvailable(context: MemberContext, email: string): Promise<void> {
  if (await findMember(context, email, 'email'))
    throw new ApiError('member_email_taken', 'email belongs to a member or an open invitation', {
      path: 'email',
    });
}

function assertInvited({ status }: CurrentMemberRow): void {
  if (status !== 'invited')
    throw new ApiError('member_already_joined', `Member status (${status}) must be invited`);
}

export function inviteMember(
  context: MemberContext,
  id: string,
  { units, locationIds, ...details }: RequestBody<'inviteMember'>,
): Promise<MemberRecord> {
  return changeMembers(context, async context => {
    await requireGrantableRole(context, details.roleId);
    if (details.email) await assertEmailAvailable(context, details.email);
    const createdAt = context.clock.now();
    await insertMembers(context, [
      {
        ...details,
        ...generateInvitation(createdAt),
        id,
        status: 'invited',
        inviterMemberId: context.member.id,
        createdAt,
      },
    ]);
    if (units?.length) await replaceMemberUnits(context, id, units);
    if (locationIds?.length) await replaceMemberLocations(context, id, locationIds);
    await enqueueInvitationMails(context, [{ id, email: details.email }]);
    await recordAuditEvent(context, { action: 'members.invited', subjectMemberId: id });
    return getMember(context, id);
  });
}

export async function findOwnInvitation(
  context: MemberContext,
  id: string,
): Promise<MemberRecord | undefined> {
  const member = await findMember(context, id);
  return member?.inviterMemberId === context.member.id ? getMember(context, id) : undefined;
}

async function replaceInviteCode(context: MemberContext, member: CurrentMemberRow): Promise<void> {
  await updateMemberRow(context, member.id, generateInvitation(context.clock.now()));
  await enqueueInvitationMails(context, [member]);
  await recordAuditEvent(context, {
    action: 'members.invitation_renewed',
    subjectMemberId: member.id,
  });
}

export function renewInvitation(context: MemberContext, id: string): Promise<MemberRecord> {
  return changeMembers(context, async context => {
    const member = await requireManageableMember(context, id);
    assertInvited(member);
    await replaceInviteCode(context, member);
    return getMember(context, id);
  });
}

/** A new address or role gets a new code: whoever knows the old one may not be entitled to it. */
export async function updateInvitation(
  context: MemberContext,
  member: CurrentMemberRow,
  changes: RequestBody<'updateMember'>,
): Promise<void> {
  const {
    fullName = member.fullName,
    email = member.email,
    phone = member.phone,
    roleId = member.roleId,
  } = changes;
  const isEmailChanged = email !== member.email;
  if (isEmailChanged || fullName !== member.fullName || phone !== member.phone) {
    assertInvited(member);
    if (isEmailChanged && email) await assertEmailAvailable(context, email);
    await updateMemberRow(context, member.id, { fullName, email, phone });
  }
  if (member.status === 'invited' && (isEmailChanged || roleId !== member.roleId))
    await replaceInviteCode(context, { ...member, email });
}
