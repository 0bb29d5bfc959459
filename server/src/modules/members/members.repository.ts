import type { MemberStatus } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import { indexTableRows, updateIndexedRows } from '../../database/search/indexRecords';
import type { Database, Tables } from '../../database/tables';
import { listIds } from '../../utils/collections';
import type { CurrentMemberRow } from './members.tables';

export type NewMemberRow = Omit<Insertable<Tables['members']>, 'organizationId'>;

export async function insertMembers(
  { database, organizationId }: OrganizationScope,
  members: readonly NewMemberRow[],
): Promise<void> {
  await insertRows(
    database,
    'members',
    members.map(member => ({ ...member, organizationId })),
  );
  await indexTableRows({ database, organizationId }, 'members', listIds(members));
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

export function updateMemberRow(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<Tables['members']>,
): Promise<void> {
  return updateIndexedRows(scope, 'members', [id], changes);
}

/** An organization that the user has left does not receive their new details. */
export async function updateUserCopies(
  database: Database,
  userId: string,
  changes: Pick<Updateable<Tables['members']>, 'fullName' | 'email' | 'phone'>,
): Promise<void> {
  for (const { id, organizationId } of await listUserMemberRows(database, userId))
    await updateMemberRow({ database, organizationId }, id, changes);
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
