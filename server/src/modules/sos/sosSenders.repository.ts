import type { Language } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';

export async function findSenderLanguage(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<Language | undefined> {
  const user = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('users.language')
    .where('members.organizationId', '=', organizationId)
    .where('members.id', '=', memberId)
    .executeTakeFirst();
  return user?.language;
}

export function insertTrigger(
  { database, organizationId }: OrganizationScope,
  id: string,
  alertId: string,
): Promise<void> {
  return insertRows(database, 'sosTriggers', [{ id, organizationId, alertId }]);
}

export async function insertEarlyCancellation(
  { database, organizationId, member }: MemberContext,
  triggerId: string,
): Promise<void> {
  await database
    .insertInto('sosEarlyCancellations')
    .values({ organizationId, memberId: member.id, triggerId })
    .onDuplicateKeyUpdate({ triggerId })
    .execute();
}

/** Resolves to true when the caller had cancelled `triggerId`. */
export async function deleteEarlyCancellation(
  { database, organizationId, member }: MemberContext,
  triggerId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sosEarlyCancellations')
    .where(expression => expression.and({ organizationId, memberId: member.id, triggerId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
