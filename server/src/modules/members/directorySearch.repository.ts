import { phoneSchema } from '@gatefold/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { isOneOf } from '../../database/queries';
import { findCandidateIds } from '../../database/search/candidateIds';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { listIds } from '../../utils/collections';
import { selectUnitLinks } from './memberLinks.repository';

const { memberNames, memberContacts, units } = SEARCH_SOURCES;

async function listLinkedMemberIds(
  scope: OrganizationScope,
  unitIds: readonly string[],
): Promise<string[]> {
  if (unitIds.length === 0) return [];
  return listIds(
    await selectUnitLinks(scope).select('memberId as id').where('unitId', 'in', unitIds).execute(),
  );
}

/** Matches `members` by name, contact details or unit. */
export async function buildMemberSearch(
  scope: OrganizationScope,
  search: string,
): Promise<RawBuilder<SqlBool>> {
  // A phone number is one word. Addresses are stored in lowercase, and compared exactly.
  const contact = phoneSchema.safeParse(search).data ?? search.toLowerCase();
  const nameIds = await findCandidateIds(scope, memberNames, search);
  const contactIds = nameIds && (await findCandidateIds(scope, memberContacts, contact));
  const unitIds = await findCandidateIds(scope, units, search);
  // A scalar subquery, because MySQL runs `in` and `exists` by materializing the whole directory.
  const matchingUnit = selectUnitLinks(scope)
    .leftJoin('units', 'units.id', 'unitId')
    .select('unitId')
    .where('memberId', '=', sql.ref<string>('members.id'))
    .where(matchesSearch(units, search))
    .limit(1);
  const condition = sql<SqlBool>`(${matchesSearch(memberNames, search)}
    or ${matchesSearch(memberContacts, contact)}
    or ${unitIds?.length === 0 ? sql`false` : sql`${matchingUnit} is not null`})`;
  if (!nameIds || !contactIds || !unitIds) return condition;
  const ids = [...nameIds, ...contactIds, ...(await listLinkedMemberIds(scope, unitIds))];
  return sql`(${isOneOf('members.id', ids)} and ${condition})`;
}
