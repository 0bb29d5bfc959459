import type { Page, PageQuery } from '@gatefold/contract';
import { sql, type Insertable } from 'kysely';
import { paginate } from '../../database/paginate';
import { prepareQuery, type Placeholders } from '../../database/prepareQuery';
import type { Database, Tables } from '../../database/tables';

type SessionMembership = Pick<Tables['sessions'], 'id' | 'userId' | 'lastActiveAt'> &
  Record<'memberId' | 'organizationId' | 'permissions', string | null>;

export type SessionWithMembership = SessionMembership &
  Record<'memberStatus' | 'roleId' | 'fullName' | 'timeZone' | 'modules', string | null>;

export type SessionFilter = { onlyId?: string; exceptId?: string };

const SESSION_MEMBERSHIP_COLUMNS = [
  'sessions.id',
  'sessions.userId',
  'sessions.lastActiveAt',
  'members.id as memberId',
  'members.organizationId',
  'roles.permissions',
] as const;

export async function insertSession(
  database: Database,
  session: Insertable<Tables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

const querySessionWithMembership = prepareQuery(
  (
    database,
    { tokenHash, organizationId }: Placeholders<{ tokenHash: string; organizationId: string }>,
  ) =>
    database
      .selectFrom('sessions')
      .leftJoin('members', join =>
        join
          .onRef('members.userId', '=', 'sessions.userId')
          .on('members.organizationId', '=', organizationId),
      )
      .leftJoin('roles', 'roles.id', 'members.roleId')
      .leftJoin('organizations', 'organizations.id', 'members.organizationId')
      .select([
        ...SESSION_MEMBERSHIP_COLUMNS,
        'members.status as memberStatus',
        'members.roleId',
        'members.fullName',
        'organizations.timeZone',
        sql<
          string | null
        >`(select group_concat(module) from organization_modules where organization_id = ${organizationId})`.as(
          'modules',
        ),
      ])
      .where('sessions.tokenHash', '=', tokenHash)
      .where('sessions.revokedAt', 'is', null),
);

/** Everything that authorizes a request, in one query. Nothing is cached, so a change applies at once. */
export async function findSessionWithMembership(
  database: Database,
  tokenHash: string,
  organizationId = '',
): Promise<SessionWithMembership | undefined> {
  return (await querySessionWithMembership(database, { tokenHash, organizationId })).rows[0];
}

/** One row for each active membership of each session, or one with nulls for a session with none. */
export function listSessionMemberships(
  database: Database,
  tokenHashes: readonly string[],
): Promise<(SessionMembership & { tokenHash: string })[]> {
  return database
    .selectFrom('sessions')
    .leftJoin('members', join =>
      join.onRef('members.userId', '=', 'sessions.userId').on('members.status', '=', 'active'),
    )
    .leftJoin('roles', 'roles.id', 'members.roleId')
    .select([...SESSION_MEMBERSHIP_COLUMNS, 'sessions.tokenHash'])
    .where('sessions.tokenHash', 'in', tokenHashes)
    .where('sessions.revokedAt', 'is', null)
    .execute();
}

/** An expired session is included, because it can still raise an SOS alert. */
function selectUserSessions(database: Database, userId: string) {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null);
}

export function listUserSessions(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Tables['sessions']>> {
  return paginate(selectUserSessions(database, userId), pageQuery, 'desc', {
    createdAt: 'instant',
    id: 'id',
  });
}

export function findUserSession(
  database: Database,
  userId: string,
  id: string,
): Promise<Tables['sessions'] | undefined> {
  return selectUserSessions(database, userId).where('id', '=', id).executeTakeFirst();
}

export async function touchSessions(
  database: Database,
  ids: readonly string[],
  lastActiveAt: Date,
): Promise<void> {
  if (ids.length > 0)
    await database.updateTable('sessions').set({ lastActiveAt }).where('id', 'in', ids).execute();
}

export async function markSessionsRevoked(
  database: Database,
  userId: string,
  { onlyId, exceptId }: SessionFilter,
  revokedAt: Date,
): Promise<void> {
  let query = database
    .updateTable('sessions')
    .set({ revokedAt })
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null);
  if (onlyId) query = query.where('id', '=', onlyId);
  if (exceptId) query = query.where('id', '!=', exceptId);
  await query.execute();
}
