import {
  addMilliseconds,
  DAY_MS,
  DELETION_PERIOD_DAYS,
  HOUR_MS,
  type UserRecord,
} from '@gatefold/contract';
import type { MemberContext, OrganizationContext, ServerContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { ApiError } from '../../../http/ApiError';
import type { RecurringJobDefinition } from '../../../jobs/defineJob';
import { publishProfileChange } from '../../../realtime/publish';
import { recordAuditEvent } from '../../audit/audit.service';
import { resetMailJob } from '../../identity/passwordReset.service';
import { deleteUser, lockUser } from '../../identity/users.repository';
import { countMembers } from '../directory.repository';
import { changeMembers } from '../memberChanges';
import { requireManageableMember } from '../memberRules';
import { listMemberRows, listUserMemberRows, updateMemberRow } from '../members.repository';
import { updateJoinCode } from '../memberSettings.repository';
import { endMembership } from '../memberships.service';
import {
  deletePendingJobsByEmail,
  listCancelledInvitations,
  listMembershipHistory,
  listOverdueUsers,
} from './deletion.repository';
import { deleteFormerIdentifiers } from './formerIdentifiers.repository';

/** With no active member left, nobody could approve a request. */
async function closeAbandonedOrganization(context: OrganizationContext): Promise<void> {
  if ((await countMembers(context, { status: 'active' })) > 0) return;
  await updateJoinCode(context, null);
  for (const member of await listMemberRows(context)) await endMembership(context, member);
}

/** The `members` rows stay, without personal data, as the anonymous reference of other records. */
function eraseFromOrganization(
  organizationContext: OrganizationContext,
  user: UserRecord,
): Promise<void> {
  return changeMembers(organizationContext, async context => {
    for (const member of await listMembershipHistory(context.database, [user.id])) {
      if (member.organizationId !== context.organizationId) continue;
      if (member.status !== 'removed') await endMembership(context, member);
      for (const module of context.modules) await module.erasePersonalData?.(context, member.id);
      await deleteFormerIdentifiers(context, member.id);
      await updateMemberRow(context, member.id, {
        formerUserId: null,
        fullName: null,
        email: null,
        phone: null,
      });
    }
    await closeAbandonedOrganization(context);
    await recordAuditEvent(context, { action: 'members.deletion_completed' });
  });
}

/** Sessions, reset codes and notifications go with the `users` row. */
async function eraseAccount(context: ServerContext, user: UserRecord): Promise<void> {
  // The caller is not a member of the other organizations, so their audit events have no actor.
  const serverContext = { ...context, member: undefined };
  const rows = await listMembershipHistory(context.database, [user.id]);
  for (const organizationId of new Set(rows.map(row => row.organizationId)))
    await eraseFromOrganization({ ...serverContext, organizationId }, user);
  // No route reads the contact details of a cancelled invitation, so a wrong match loses nothing.
  for (const { id, organizationId } of await listCancelledInvitations(context.database, user.email))
    await updateMemberRow({ ...context, organizationId }, id, { email: null, phone: null });
  await deletePendingJobsByEmail(context.database, resetMailJob.type, user.email);
  await deleteUser(context.database, user.id);
  publishProfileChange(context, { userIds: [user.id] });
}

/** Erases the user from the caller's organization, and erases the account if no membership is left. */
export function completeDeletion(context: MemberContext, userId: string): Promise<void> {
  return runInTransaction(context, async context => {
    const { database, organizationId } = context;
    const user = await lockUser(database, userId);
    const history = (await listMembershipHistory(database, [userId])).filter(
      row => row.organizationId === organizationId,
    );
    if (!user?.deletionRequestedAt || history.length === 0)
      throw new ApiError('not_found', 'deletion request was not found');
    const currentMember = history.find(row => row.userId);
    if (currentMember) await requireManageableMember(context, currentMember.id);

    await eraseFromOrganization(context, user);
    if ((await listUserMemberRows(database, userId)).length === 0)
      await eraseAccount(context, user);
  });
}

export const overdueDeletionJob: RecurringJobDefinition = {
  type: 'members.complete_overdue_deletions',
  intervalMs: HOUR_MS,
  async run(context) {
    const latestRequestTime = addMilliseconds(context.clock.now(), -DELETION_PERIOD_DAYS * DAY_MS);
    for (const { id } of await listOverdueUsers(context.database, latestRequestTime)) {
      try {
        await runInTransaction(context, async context => {
          const user = await lockUser(context.database, id);
          if (user?.deletionRequestedAt && user.deletionRequestedAt <= latestRequestTime)
            await eraseAccount(context, user);
        });
      } catch (error) {
        // One failure must not delay the other accounts. The next run retries it.
        context.logger.error({ err: error, userId: id }, 'Overdue deletion failed');
      }
    }
  },
};
