import type { OrganizationScope } from '../../../context';
import { insertRows } from '../../../database/queries';
import type { Database } from '../../../database/tables';
import { createId } from '../../../utils/ids';
import type { MemberRow } from '../members.tables';
import { IDENTIFIER_FIELDS, type IdentifierHistory } from './identifierHistory';

export function insertFormerIdentifiers(
  database: Database,
  members: readonly MemberRow[],
  replacedAt: Date,
): Promise<void> {
  return insertRows(
    database,
    'formerIdentifiers',
    members.map(({ id: memberId, organizationId, fullName, email, phone }) => ({
      id: createId(),
      organizationId,
      memberId,
      fullName,
      email,
      phone,
      replacedAt,
    })),
  );
}

export async function getIdentifierHistory(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<IdentifierHistory> {
  return {
    memberId,
    former: await database
      .selectFrom('formerIdentifiers')
      .select([...IDENTIFIER_FIELDS, 'replacedAt'])
      .where(({ and }) => and({ organizationId, memberId }))
      .orderBy('replacedAt')
      .orderBy('id')
      .execute(),
    current: await database
      .selectFrom('members')
      .select(IDENTIFIER_FIELDS)
      .where(({ and }) => and({ organizationId, id: memberId }))
      .executeTakeFirstOrThrow(),
  };
}

export async function deleteFormerIdentifiers(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('formerIdentifiers')
    .where(({ and }) => and({ organizationId, memberId }))
    .execute();
}
