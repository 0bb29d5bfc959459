import type { MemberRecord, MemberStatus } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';

type MemberRow = Tables['members'];

export function insertMembers(
  { database, organizationId }: OrganizationScope,
  members: readonly Omit<Insertable<MemberRow>, 'organizationId'>[],
): Promise<void> {
  return insertRows(
    database,
    'members',
    members.map(member => ({ ...member, organizationId })),
  );
}

export function findMember(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<MemberRecord | undefined> {
  return database
    .selectFrom('members')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .where('status', '!=', 'removed')
    .$narrowType<{ status: MemberStatus }>()
    .executeTakeFirst();
}

export function lockInvitedMember(
  database: Database,
  inviteCode: string,
  now: Date,
): Promise<MemberRow | undefined> {
  return database
    .selectFrom('members')
    .selectAll()
    .where('inviteCode', '=', inviteCode)
    .where('inviteExpiresAt', '>=', now)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateMemberRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<MemberRow>,
): Promise<void> {
  await database
    .updateTable('members')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
