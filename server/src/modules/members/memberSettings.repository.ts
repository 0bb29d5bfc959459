import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { Database } from '../../database/tables';

/**
 * Serializes changes to the members of an organization. The `organizations` row cannot serve as
 * this lock: every foreign key check reads it, so a long import would delay SOS alerts.
 */
export async function lockMembers({ database, organizationId }: OrganizationScope): Promise<void> {
  await database
    .insertInto('memberSettings')
    .values({ organizationId })
    .onDuplicateKeyUpdate({ joinCode: sql.ref('joinCode') })
    .execute();
}

export async function findJoinCode({
  database,
  organizationId,
}: OrganizationScope): Promise<string | null> {
  const settings = await database
    .selectFrom('memberSettings')
    .select('joinCode')
    .where('organizationId', '=', organizationId)
    .executeTakeFirst();
  return settings?.joinCode ?? null;
}

/** Requires `lockMembers`, which creates the row. */
export async function updateJoinCode(
  { database, organizationId }: OrganizationScope,
  joinCode: string | null,
): Promise<void> {
  await database
    .updateTable('memberSettings')
    .set({ joinCode })
    .where('organizationId', '=', organizationId)
    .execute();
}

export function findOrganizationByJoinCode(
  database: Database,
  joinCode: string,
): Promise<{ organizationId: string } | undefined> {
  return database
    .selectFrom('memberSettings')
    .select('organizationId')
    .where('joinCode', '=', joinCode)
    .executeTakeFirst();
}
