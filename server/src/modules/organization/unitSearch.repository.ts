import type { Page, PageQuery } from '@gatefold/contract';
import {
  sql,
  type AliasedExpression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { findCandidateQuery } from '../../database/search/candidateIds';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { selectUnitLinks } from '../members/memberLinks.repository';

const { memberNames, units } = SEARCH_SOURCES;

/** Whose names find a unit: those of its active occupants, or of every linked member. */
type SearchedMembers = 'occupants' | 'all';

type UnitSearchOptions = {
  searchedMembers: SearchedMembers;
  /** For a query that selects only a few units. */
  skipsIndex?: boolean;
};

/** A scalar subquery, because MySQL runs `in` and `exists` by materializing the whole directory. */
function hasMatchingMember(
  scope: OrganizationScope,
  search: string,
  searchedMembers: SearchedMembers,
): RawBuilder<SqlBool> {
  const matchingLink = selectUnitLinks(scope)
    .innerJoin('members', 'members.id', 'memberId')
    .select('unitId')
    .where('unitId', '=', sql.ref<string>('units.id'))
    .where(matchesSearch(memberNames, search))
    .$if(searchedMembers === 'occupants', query =>
      query.where('isOccupant', '=', true).where('status', '=', 'active'),
    )
    .limit(1);
  return sql`${matchingLink} is not null`;
}

/** One page of `query` in label order. A `search` matches a unit's label or a member's name. */
export async function paginateUnits<Row extends { id: string; sortKey: string }>(
  scope: OrganizationScope,
  query: SelectQueryBuilder<Tables, 'units', Row>,
  filter: PageQuery & { search?: string },
  { searchedMembers, skipsIndex }: UnitSearchOptions,
): Promise<Page<Row>> {
  const scanUnits = (condition: RawBuilder<SqlBool>): Promise<Page<Row>> =>
    paginate(query.where(condition), filter, 'asc', { sortKey: 'text', id: 'id' });
  const { search } = filter;
  if (!search) return scanUnits(sql`true`);

  const matchesLabel = matchesSearch(units, search);
  const matchesMember = hasMatchingMember(scope, search, searchedMembers);
  const isMatch = sql<SqlBool>`(${matchesLabel} or ${matchesMember})`;
  const memberIds = !skipsIndex && (await findCandidateQuery(scope, memberNames, search));
  if (!memberIds) return scanUnits(isMatch);

  const memberUnitIds = selectUnitLinks(scope)
    .innerJoin(memberIds.as('namedMembers'), 'namedMembers.id', 'memberId')
    .select('unitId as id');
  const labelIds = await findCandidateQuery(scope, units, search);
  if (!labelIds)
    return scanUnits(sql`(${matchesLabel} or (units.id in ${memberUnitIds} and ${matchesMember}))`);

  // MySQL sorts the candidates first, and then reads and tests only as many as fill the page.
  const selectSortKeys = (matches: AliasedExpression<{ id: string }, 'matches'>) =>
    scope.database
      .selectFrom(matches)
      .innerJoin('units', 'units.id', 'matches.id')
      .select(['units.sortKey as candidateKey', 'units.id as candidateId']);
  const candidates = selectSortKeys(memberUnitIds.as('matches')).union(
    selectSortKeys(labelIds.as('matches')),
  );
  return paginate(
    query
      .innerJoin(candidates.as('candidates'), 'candidateId', 'units.id')
      .select(['candidateKey', 'candidateId'])
      .where(isMatch),
    filter,
    'asc',
    { candidateKey: 'text', candidateId: 'id' },
  );
}
