import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { listIds } from '../../utils/collections';
import {
  CANDIDATE_LIMIT,
  listComparedGroups,
  selectCandidates,
  selectReachedPeriod,
  type TermSelection,
} from './findCandidates';
import { matchesSearch } from './searchCondition';
import { findCoverage } from './searchCoverage';
import type { SearchSource } from './searchSources';

// For sources without `history`. Where a result is undefined, the caller must scan the records.

type CandidateQuery = TermSelection<{ id: string }>;

/** `isRare` means that `query` is known to be within `CANDIDATE_LIMIT`. */
async function planCandidateQuery(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<{ query: CandidateQuery; isRare: boolean } | undefined> {
  const termQuery = { source, search, periods: [0] };
  const groups = listComparedGroups(termQuery);
  if (!groups[0] || !(await findCoverage(scope, source))) return undefined;

  // Unlike `findRarestPrefixes`, this stops at the first group that is within the limit.
  let rareGroup: string[] | undefined;
  if (groups.length > 1) {
    const branches = groups.map(
      (prefixes, index) =>
        sql`when ${selectReachedPeriod(scope, termQuery, prefixes)} is null then ${sql.lit(index)}`,
    );
    const { groupIndex } = await scope.database
      .selectNoFrom(sql<number>`case ${sql.join(branches, sql` `)} else -1 end`.as('groupIndex'))
      .executeTakeFirstOrThrow();
    rareGroup = groups[groupIndex];
  }
  return {
    query: selectCandidates(scope, termQuery, rareGroup ?? groups[0]).select('recordId as id'),
    isRare: rareGroup !== undefined,
  };
}

/** The id of every record that can match. */
export async function findCandidateIds(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<string[] | undefined> {
  const plan = await planCandidateQuery(scope, source, search);
  const candidates = await plan?.query.execute();
  return candidates && candidates.length < CANDIDATE_LIMIT ? listIds(candidates) : undefined;
}

/** `findCandidateIds` as a subquery, which saves reading the ids and sending them back. */
export async function findCandidateQuery(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<CandidateQuery | undefined> {
  const plan = await planCandidateQuery(scope, source, search);
  if (!plan) return undefined;
  const { query, isRare } = plan;
  const exceedsLimit = !isRare && (await query.limit(1).offset(CANDIDATE_LIMIT).executeTakeFirst());
  return exceedsLimit ? undefined : query.clearLimit().clearOrderBy();
}

/** `matchesSearch`, limited to the candidates if they are few. */
export async function buildIndexedSearch(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<RawBuilder<SqlBool>> {
  const ids = await findCandidateQuery(scope, source, search);
  const condition = matchesSearch(source, search);
  return ids ? sql`(${sql.ref(`${source.table}.id`)} in ${ids} and ${condition})` : condition;
}
