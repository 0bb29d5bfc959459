import type { SelectQueryBuilder } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../tables';
import type { SearchSource } from './searchSources';
import { compactText, listPairGroups, listPrefixGroups, parseSearch } from './searchTerms';

/** With more matches than this, a scan in the list's order soon fills a page. */
export const CANDIDATE_LIMIT = 300;

const COMPARED_TOKEN_LIMIT = 3;

type Candidate = Pick<Tables['searchTerms'], 'recordId' | 'period'>;
export type TermSelection<Row> = SelectQueryBuilder<Tables, 'searchTerms', Row>;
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

/** The prefix groups that can select the candidates, with the one most likely to be rare first. */
export function listComparedGroups({ source, search }: TermQuery): string[][] {
  const tokenGroups = listPrefixGroups(search)
    .sort(([left = ''], [right = '']) => right.length - left.length)
    .slice(0, COMPARED_TOKEN_LIMIT);
  return [...(source.hasPairTerms ? listPairGroups(search) : []), ...tokenGroups];
}

/** Selects no row if the group has at most `CANDIDATE_LIMIT` terms. */
export function selectReachedPeriod(
  scope: OrganizationScope,
  termQuery: TermQuery,
  prefixes: readonly string[],
): TermSelection<{ period: number }> {
  return selectTerms(scope, termQuery, prefixes).select('period').limit(1).offset(CANDIDATE_LIMIT);
}

/**
 * The group whose latest `CANDIDATE_LIMIT` terms reach furthest back. A count would not be bounded.
 * Undefined if the search has no letter or digit.
 */
export async function findRarestPrefixes(
  scope: OrganizationScope,
  termQuery: TermQuery,
): Promise<string[] | undefined> {
  const groups = listComparedGroups(termQuery);
  if (groups.length <= 1) return groups[0];
  const reachedPeriods = await scope.database
    .selectNoFrom(
      groups.map((prefixes, index) =>
        selectReachedPeriod(scope, termQuery, prefixes).as(`group${index}`),
      ),
    )
    .executeTakeFirstOrThrow();
  const ranks = Object.values(reachedPeriods).map(period => Number(period ?? -1));
  return groups[ranks.indexOf(Math.min(...ranks))];
}

export function selectCandidates(
  scope: OrganizationScope,
  termQuery: TermQuery,
  prefixes: readonly string[],
): TermSelection<object> {
  const patterns = parseSearch(termQuery.search).map(word => `%${compactText(word.text)}%`);
  return selectTerms(scope, termQuery, prefixes)
    .where(({ eb, and }) =>
      eb('recordText', 'is', null).or(
        and(patterns.map(pattern => eb('recordText', 'like', pattern))),
      ),
    )
    .limit(CANDIDATE_LIMIT);
}

/** Up to `CANDIDATE_LIMIT` terms of the records that can match, from the latest period back. */
export function listCandidates(
  scope: OrganizationScope,
  termQuery: TermQuery,
  prefixes: readonly string[],
): Promise<Candidate[]> {
  return selectCandidates(scope, termQuery, prefixes).select(['recordId', 'period']).execute();
}
