import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { isOneOf } from '../../database/queries';
import { findCandidateIds } from '../../database/search/candidateIds';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';

const { accessEvents, memberNames } = SEARCH_SOURCES;

/** The visitor and the member are two people, so the words of a search must all match one of them. */
export async function buildAccessEventSearch(
  scope: OrganizationScope,
  search: string,
): Promise<RawBuilder<SqlBool>> {
  const visitorCondition = matchesSearch({ ...accessEvents, texts: ['visitorName'] }, search);
  const condition = sql<SqlBool>`(${visitorCondition} or ${matchesSearch(memberNames, search)})`;
  const memberIds = await findCandidateIds(scope, memberNames, search);
  // MySQL tests a condition that names no joined table in the index, before it reads the row.
  return memberIds
    ? sql`(${visitorCondition} or ${isOneOf('memberId', memberIds)}) and ${condition}`
    : condition;
}
