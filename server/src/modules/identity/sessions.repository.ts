import type { Page, PageQuery } from '@gatefold/contract';
import { sql, type Insertable } from 'kysely';
import { paginate } from '../../database/paginate';
import { prepareQuery, type Placeholders } from '../../database/prepareQuery';
import type { Database, Tables } from '../../database/tables';

type SessionMembership = Pick<Tables['sessions'], 'id' | 'userId' | 'tokenHash' | 'lastActiveAt'> &
  Record<'memberId' | 'organizationId' | 'permissions', string | null>;

export type SessionWithMembership = SessionMembership &
  Record<'memberStatus' | 'roleId' | 'fullName' | 'timeZone' | 'modules', string | null>;

/** `organizationId` is empty for a request that names no organization. */
export type SessionKey = { tokenHash: string; organizationId: string };

export type SessionFilter = { onlyId?: string; exceptId?: string };

const SESSION_MEMBERSHIP_COLUMNS = [
  'sessions.id',
  'sessions.userId',
  'sessions.tokenHash',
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

const querySessionsWithMemberships = prepareQuery(
  (database, { keys }: Placeholders<{ keys: readonly SessionKey[] }>) =>
    database
      .selectFrom('sessions')
      .leftJoin('members', join =>
        join.onRef('members.userId', '=', 'sessions.userId').on(
          'members.organizationId',
          'in',
          keys.map(key => key.organizationId),
        ),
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
        >`(select group_concat(module) from organization_modules where organization_id = members.organization_id)`.as(
          'modules',
        ),
      ])
      .where(
        'sessions.tokenHash',
        'in',
        keys.map(key => key.tokenHash),
      )
      .where('sessions.revokedAt', 'is', null),
);

/** A row for each session's membership in any organization of `keys`, or one with nulls for none. */
export async function listSessionsWithMemberships(
  database: Database,
  keys: readonly SessionKey[],
): Promise<SessionWithMembership[]> {
  return (await querySessionsWithMemberships(database, { keys })).rows;
}

/** One row for each active membership of each session, or one with nulls for a session with none. */
export function listSessionMemberships(
  database: Database,
  tokenHashes: readonly string[],
): Promise<SessionMembership[]> {
  return database
    .selectFrom('sessions')
    .leftJoin('members', join =>
      join.onRef('members.userId', '=', 'sessions.userId').on('members.status', '=', 'active'),
    )
    .leftJoin('roles', 'roles.id', 'members.roleId')
    .select(SESSION_MEMBERSHIP_COLUMNS)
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
