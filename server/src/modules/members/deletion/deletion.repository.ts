import type { Page, PageQuery } from '@gatefold/contract';
import type { NotNull } from 'kysely';
import type { OrganizationScope } from '../../../context';
import { paginate } from '../../../database/paginate';
import { containsText, countRowsUpToLimit } from '../../../database/queries';
import type { Database } from '../../../database/tables';
import type { MemberRow } from '../members.tables';

/** Users who asked for deletion and are or were members of the organization. */
function selectRequestingUsers({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('users')
    .select(['users.id', 'deletionRequestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .where(({ or, exists, selectFrom }) =>
      or(
        (['userId', 'formerUserId'] as const).map(column =>
          exists(
            selectFrom('members')
              .select('members.id')
              .whereRef(column, '=', 'users.id')
              .where('organizationId', '=', organizationId),
          ),
        ),
      ),
    )
    .$narrowType<{ deletionRequestedAt: NotNull }>();
}

export function listRequestingUsers(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<{ id: string; deletionRequestedAt: Date }>> {
  return paginate(selectRequestingUsers(scope), pageQuery, 'asc', {
    deletionRequestedAt: 'instant',
    'users.id': 'id',
  });
}

export function countDeletionRequests(scope: OrganizationScope): Promise<number> {
  return countRowsUpToLimit(scope.database, selectRequestingUsers(scope));
}

export function listOverdueUsers(
  database: Database,
  latestRequestTime: Date,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', latestRequestTime)
    .execute();
}

/** The users' current and removed memberships in every organization, newest first. */
export function listMembershipHistory(
  database: Database,
  userIds: readonly string[],
): Promise<MemberRow[]> {
  return database
    .selectFrom('members')
    .selectAll()
    .where(expression => expression('userId', 'in', userIds).or('formerUserId', 'in', userIds))
    .orderBy('organizationId')
    .orderBy('createdAt', 'desc')
    .execute();
}

export function listCancelledInvitations(database: Database, email: string): Promise<MemberRow[]> {
  return database
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', 'removed')
    .where('formerUserId', 'is', null)
    .execute();
}

/** Deletes the `type` jobs whose payload has `email` as a whole value. A finished job has no payload. */
export async function deletePendingJobsByEmail(
  database: Database,
  type: string,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('jobs')
    .where('type', '=', type)
    .where('status', '=', 'pending')
    .where(containsText('payload', JSON.stringify(email)))
    .execute();
}
