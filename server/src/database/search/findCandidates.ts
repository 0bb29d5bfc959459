import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { isOneOf } from '../queries';
import type { Tables } from '../tables';
import { matchesSearch } from './searchCondition';
import { findCoverage } from './searchCoverage';
import type { SearchSource } from './searchSources';
import { compactText, listPairGroups, listPrefixGroups, parseSearch } from './searchTerms';

/** With more matches than this, a scan in the list's order soon fills a page. */
export const CANDIDATE_LIMIT = 300;

const COMPARED_TOKEN_LIMIT = 3;

type Candidate = Pick<Tables['searchTerms'], 'recordId' | 'period'>;
type TermQuery = { source: SearchSource; search: string; periods: readonly number[] };

function selectTerms(
  { database, organizationId }: OrganizationScope,
  { source, periods }: TermQuery,
  prefixes: readonly string[],
) {
  return database
    .selectFrom('searchTerms')
    .where(({ and }) => and({ organizationId, source: source.name }))
    .where('period', 'in', periods)
    .where(({ eb, or }) => or(prefixes.map(prefix => eb('term', 'like', `${prefix}%`))))
    .orderBy('period', 'desc');
}

/**
 * The group whose latest `CANDIDATE_LIMIT` terms reach furthest back. A count would not be bounded.
 * Undefined if the search has no letter or digit.
 */
export async function findRarestPrefixes(
  scope: OrganizationScope,
  termQuery: TermQuery,
): Promise<string[] | undefined> {
  const { source, search } = termQuery;
  const tokenGroups = listPrefixGroups(search)
    .sort(([left = ''], [right = '']) => right.length - left.length)
    .slice(0, COMPARED_TOKEN_LIMIT);
  const groups = [...(source.hasPairTerms ? listPairGroups(search) : []), ...tokenGroups];
  if (groups.length <= 1) return groups[0];
  const reachedPeriods = await scope.database
    .selectNoFrom(
      groups.map((prefixes, index) =>
        selectTerms(scope, termQuery, prefixes)
          .select('period')
          .limit(1)
          .offset(CANDIDATE_LIMIT)
          .as(`group${index}`),
      ),
    )
    .executeTakeFirstOrThrow();
  const ranks = Object.values(reachedPeriods).map(period => Number(period ?? -1));
  return groups[ranks.indexOf(Math.min(...ranks))];
}

/** Up to `CANDIDATE_LIMIT` terms of the records that can match, from the latest period back. */
export function listCandidates(
  scope: OrganizationScope,
  termQuery: TermQuery,
  prefixes: readonly string[],
): Promise<Candidate[]> {
  const patterns = parseSearch(termQuery.search).map(word => `%${compactText(word.text)}%`);
  return selectTerms(scope, termQuery, prefixes)
    .select(['recordId', 'period'])
    .where(({ eb, and }) =>
      eb('recordText', 'is', null).or(
        and(patterns.map(pattern => eb('recordText', 'like', pattern))),
      ),
    )
    .limit(CANDIDATE_LIMIT)
    .execute();
}

/** Every record that can match, for a source without `history`. Undefined if the caller must scan. */
export async function findCandidateIds(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<string[] | undefined> {
  if (!(await findCoverage(scope, source))) return undefined;
  const termQuery = { source, search, periods: [0] };
  const prefixes = await findRarestPrefixes(scope, termQuery);
  const candidates = prefixes && (await listCandidates(scope, termQuery, prefixes));
  return candidates && candidates.length < CANDIDATE_LIMIT
    ? candidates.map(candidate => candidate.recordId)
    : undefined;
}

/** Without `candidateIds`, `condition` is tested on every row. */
export function limitToCandidates(
  idColumn: string,
  candidateIds: readonly string[] | undefined,
  condition: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  return candidateIds ? sql`(${isOneOf(idColumn, candidateIds)} and ${condition})` : condition;
}

/** `matchesSearch` for a source without `history`, limited to its candidates if they are few. */
export async function buildIndexedSearch(
  scope: OrganizationScope,
  source: SearchSource,
  search: string,
): Promise<RawBuilder<SqlBool>> {
  const ids = await findCandidateIds(scope, source, search);
  return limitToCandidates(`${source.table}.id`, ids, matchesSearch(source, search));
}
