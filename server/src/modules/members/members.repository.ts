import type { MemberStatus } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';
import type { CurrentMemberRow } from './members.tables';

export type NewMemberRow = Omit<Insertable<Tables['members']>, 'organizationId'>;

export function insertMembers(
  { database, organizationId }: OrganizationScope,
  members: readonly NewMemberRow[],
): Promise<void> {
  return insertRows(
    database,
    'members',
    members.map(member => ({ ...member, organizationId })),
  );
}

function selectCurrentMembers(database: Database) {
  return database
    .selectFrom('members')
    .selectAll()
    .where('status', '!=', 'removed')
    .$narrowType<{ status: MemberStatus }>();
}

export function findMember(
  { database, organizationId }: OrganizationScope,
  value: string,
  column: 'id' | 'userId' | 'email' = 'id',
): Promise<CurrentMemberRow | undefined> {
  return selectCurrentMembers(database)
    .where('organizationId', '=', organizationId)
    .where(column, '=', value)
    .executeTakeFirst();
}

export function listMemberRows({
  database,
  organizationId,
}: OrganizationScope): Promise<CurrentMemberRow[]> {
  return selectCurrentMembers(database).where('organizationId', '=', organizationId).execute();
}

export function listUserMemberRows(
  database: Database,
  userId: string,
): Promise<CurrentMemberRow[]> {
  return selectCurrentMembers(database).where('userId', '=', userId).execute();
}

export function findInvitedMember(
  database: Database,
  inviteCode: string,
  now: Date,
): Promise<CurrentMemberRow | undefined> {
  return selectCurrentMembers(database)
    .where('inviteCode', '=', inviteCode)
    .where('inviteExpiresAt', '>=', now)
    .executeTakeFirst();
}

export async function updateMemberRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<Tables['members']>,
): Promise<void> {
  await database
    .updateTable('members')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

/** An organization that the user has left does not receive their new details. */
export async function updateUserCopies(
  database: Database,
  userId: string,
  changes: Pick<Updateable<Tables['members']>, 'fullName' | 'email' | 'phone'>,
): Promise<void> {
  await database.updateTable('members').set(changes).where('userId', '=', userId).execute();
}

/** An administrator who has asked for deletion does not count. */
export async function hasRemainingAdministrator({
  database,
  organizationId,
}: OrganizationScope): Promise<boolean> {
  const row = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id')
    .where('members.organizationId', '=', organizationId)
    .where(
      'roleId',
      '=',
      database
        .selectFrom('roles')
        .select('roles.id')
        .where('roles.organizationId', '=', organizationId)
        .where('key', '=', 'administrator'),
    )
    .where('status', '=', 'active')
    .where('deletionRequestedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
