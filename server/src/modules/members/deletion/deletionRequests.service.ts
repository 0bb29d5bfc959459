import { getDeletionDueTime, type PageQuery, type UserRecord } from '@gatefold/contract';
import type { OrganizationContext, OrganizationScope, UserContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { requireFound } from '../../../http/ApiError';
import { publishProfileChange } from '../../../realtime/publish';
import { recordAuditEvent } from '../../audit/audit.service';
import { lockUser, updateUser } from '../../identity/users.repository';
import { notifyMembers } from '../../notifications/notifications.service';
import type { ResponseBody } from '../../serverModule';
import { countMembers } from '../directory.repository';
import { changeMembers } from '../memberChanges';
import { assertAdministratorRemains } from '../memberRules';
import type { MemberRow } from '../members.tables';
import { listMembershipHistory, listRequestingUsers } from './deletion.repository';

/** For each key, the current membership, or else the first of `rows`. */
function indexLatestMemberships<Key>(
  rows: readonly MemberRow[],
  getKey: (row: MemberRow) => Key,
): Map<Key, MemberRow> {
  const rowsByKey = new Map<Key, MemberRow>();
  for (const row of rows) {
    if (row.userId || !rowsByKey.has(getKey(row))) rowsByKey.set(getKey(row), row);
  }
  return rowsByKey;
}

export async function listDeletionRequests(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<ResponseBody<'listDeletionRequests'>> {
  const { items: users, nextCursor } = await listRequestingUsers(scope, pageQuery);
  if (users.length === 0) return { items: [], nextCursor };
  const history = await listMembershipHistory(
    scope.database,
    users.map(user => user.id),
  );
  const membersByUserId = indexLatestMemberships(
    history.filter(row => row.organizationId === scope.organizationId),
    row => row.userId ?? row.formerUserId,
  );
  return {
    nextCursor,
    items: users.map(({ id, deletionRequestedAt }) => {
      const member = membersByUserId.get(id);
      return {
        id,
        memberId: member?.userId ? member.id : null,
        fullName: member?.fullName ?? null,
        email: member?.email ?? null,
        requestedAt: deletionRequestedAt,
        dueAt: getDeletionDueTime(deletionRequestedAt),
      };
    }),
  };
}

/** Sets or clears the request, then calls `handleMembership` for each organization that holds the user's data. */
function setDeletionRequest(
  context: UserContext,
  deletionRequestedAt: Date | null,
  handleMembership: (context: OrganizationContext, member: MemberRow) => Promise<void>,
): Promise<UserRecord> {
  return runInTransaction(context, async context => {
    const { database, userId } = context;
    const user = requireFound(await lockUser(database, userId), 'user');
    if (Boolean(user.deletionRequestedAt) === Boolean(deletionRequestedAt)) return user;

    await updateUser(database, userId, { deletionRequestedAt });
    const history = await listMembershipHistory(database, [userId]);
    for (const [organizationId, member] of indexLatestMemberships(
      history,
      row => row.organizationId,
    )) {
      await changeMembers({ ...context, organizationId, member }, context =>
        handleMembership(context, member),
      );
    }
    publishProfileChange(context, { userIds: [userId] });
    return { ...user, deletionRequestedAt };
  });
}

export function requestDeletion(userContext: UserContext): Promise<UserRecord> {
  const requestedAt = userContext.clock.now();
  return setDeletionRequest(userContext, requestedAt, async (context, member) => {
    const approvedCount =
      (await countMembers(context, { status: 'active' })) +
      (await countMembers(context, { status: 'suspended' }));
    // An administrator who is the only member has no successor to name.
    if (member.status === 'active' && approvedCount > 1) await assertAdministratorRemains(context);

    const event = { subjectMemberId: member.id };
    await recordAuditEvent(context, { ...event, action: 'members.deletion_requested' });
    await notifyMembers(
      context,
      { permission: 'members:admin', exceptMemberId: member.id },
      {
        ...event,
        type: 'members.deletion_requested',
        params: { name: member.sortName, dueAt: getDeletionDueTime(requestedAt).toISOString() },
      },
    );
  });
}

export async function withdrawDeletionRequest(userContext: UserContext): Promise<void> {
  await setDeletionRequest(userContext, null, (context, member) =>
    recordAuditEvent(context, { action: 'members.deletion_withdrawn', subjectMemberId: member.id }),
  );
}
