import { randomBytes } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  generateCode,
  INVITE_CODE_LENGTH,
  type MemberRecord,
} from '@gatefold/contract';
import type { MemberContext, UserContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishProfileChange } from '../../realtime/publish';
import { getLocalDate } from '../../utils/calendar';
import { getUser } from '../identity/users.repository';
import { assertHoldsPermissions } from '../organization/grants';
import { findRole } from '../organization/roles.repository';
import type { RequestBody } from '../serverModule';
import { insertMemberLinks } from './memberLinks.repository';
import {
  findMember,
  insertMembers,
  lockInvitedMember,
  updateMemberRow,
} from './members.repository';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

export function inviteMember(
  context: MemberContext,
  id: string,
  { units, locationIds, ...details }: RequestBody<'inviteMember'>,
): Promise<MemberRecord> {
  return runInTransaction(context, async context => {
    const role = requireFound(
      await findRole(context, details.roleId),
      `roleId (${details.roleId})`,
    );
    assertHoldsPermissions(context, role.permissions);
    const now = context.clock.now();
    await insertMembers(context, [
      {
        ...details,
        id,
        status: 'invited',
        inviteCode: generateCode(INVITE_CODE_LENGTH, randomBytes),
        inviteExpiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
        createdAt: now,
      },
    ]);
    await insertMemberLinks(context, id, {
      units,
      locationIds,
      today: getLocalDate(now, context.timeZone),
    });
    return requireFound(await findMember(context, id), 'member');
  });
}

export function joinOrganization(context: UserContext, inviteCode: string): Promise<MemberRecord> {
  return runInTransaction(context, async ({ database, clock, userId }) => {
    const member = await lockInvitedMember(database, inviteCode, clock.now());
    if (!member)
      throw new ApiError('invite_code_invalid', 'inviteCode is incorrect, used or expired', {
        path: 'inviteCode',
      });
    const { fullName, email, phone } = await getUser(database, userId);
    const changes = {
      userId,
      fullName,
      email,
      phone: phone ?? member.phone,
      status: 'pending',
      inviteCode: null,
      inviteExpiresAt: null,
    } as const;
    await updateMemberRow({ database, organizationId: member.organizationId }, member.id, changes);
    return { ...member, ...changes };
  });
}

export function updateMember(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updateMember'>,
): Promise<MemberRecord> {
  return runInTransaction(context, async context => {
    const member = requireFound(await findMember(context, id), 'member');
    if (!member.userId)
      throw new ApiError('state_conflict', 'The member has not accepted the invitation');
    await updateMemberRow(context, id, changes);
    publishProfileChange(context, { userIds: [member.userId] });
    return { ...member, ...changes };
  });
}
