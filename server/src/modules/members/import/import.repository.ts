import { sql } from 'kysely';
import type { OrganizationScope } from '../../../context';
import { indexTableRows } from '../../../database/search/indexRecords';
import { listIds, splitIntoChunks } from '../../../utils/collections';
import type { NewMemberRow } from '../members.repository';
import type { ImportUnit } from './matchUnits';

const UPDATE_CHUNK_SIZE = 1000;

export function listStoredUnits({
  database,
  organizationId,
}: OrganizationScope): Promise<ImportUnit[]> {
  return database
    .selectFrom('units')
    .select(['id', 'label', 'archivedAt'])
    .where('organizationId', '=', organizationId)
    .execute();
}

/** Sets the address and code of stored invitations. The upsert updates many rows in one statement. */
export async function updateInvitationAddresses(
  { database, organizationId }: OrganizationScope,
  invitations: readonly NewMemberRow[],
): Promise<void> {
  for (const chunk of splitIntoChunks(invitations, UPDATE_CHUNK_SIZE)) {
    await database
      .insertInto('members')
      .values(chunk.map(invitation => ({ ...invitation, organizationId })))
      .onDuplicateKeyUpdate({
        email: sql`values(email)`,
        inviteCode: sql`values(invite_code)`,
        inviteExpiresAt: sql`values(invite_expires_at)`,
      })
      .execute();
    await indexTableRows({ database, organizationId }, 'members', listIds(chunk));
  }
}
