import { phoneSchema } from '@gatefold/contract';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { isOneOf } from '../../database/queries';
import { findCandidateIds } from '../../database/search/findCandidates';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { selectUnitLinks } from './memberLinks.repository';

// A member is also found by their units, and a unit by its members. The links are tested in scalar
// subqueries, because MySQL runs `in` and `exists` by materializing the whole directory.

const { memberNames, memberContacts, units } = SEARCH_SOURCES;

type CandidateIds = string[] | undefined;

async function listLinkedIds(
  scope: OrganizationScope,
  column: 'memberId' | 'unitId',
  ids: CandidateIds,
): Promise<CandidateIds> {
  if (!ids?.length) return ids;
  const links = await selectUnitLinks(scope)
    .select(column === 'memberId' ? 'unitId as id' : 'memberId as id')
    .where(column, 'in', ids)
    .execute();
  return links.map(link => link.id);
}

function matchAny(
  idColumn: string,
  candidateLists: readonly CandidateIds[],
  conditions: readonly Expression<SqlBool>[],
): RawBuilder<SqlBool> {
  const condition = sql<SqlBool>`(${sql.join(conditions, sql` or `)})`;
  return candidateLists.every(ids => ids !== undefined)
    ? sql`${isOneOf(idColumn, candidateLists.flat())} and ${condition}`
    : condition;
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
  const matchingUnit = selectUnitLinks(scope)
    .leftJoin('units', 'units.id', 'unitId')
    .select('unitId')
    .where('memberId', '=', sql.ref<string>('members.id'))
    .where(matchesSearch(units, search))
    .limit(1);
  return matchAny(
    'members.id',
    [nameIds, contactIds, contactIds && (await listLinkedIds(scope, 'unitId', unitIds))],
    [
      matchesSearch(memberNames, search),
      matchesSearch(memberContacts, contact),
      unitIds?.length === 0 ? sql`false` : sql`${matchingUnit} is not null`,
    ],
  );
}

/** Matches `units` by label, or by the name of an active occupant or of any linked member. */
export async function buildUnitSearch(
  scope: OrganizationScope,
  search: string,
  searchedMembers: 'occupants' | 'all',
): Promise<RawBuilder<SqlBool>> {
  const labelIds = await findCandidateIds(scope, units, search);
  const memberIds = await findCandidateIds(scope, memberNames, search);
  const matchingMember = selectUnitLinks(scope)
    .innerJoin('members', 'members.id', 'memberId')
    .select('memberId')
    .where('unitId', '=', sql.ref<string>('units.id'))
    .where(matchesSearch(memberNames, search))
    .$if(searchedMembers === 'occupants', query =>
      query.where('isOccupant', '=', true).where('status', '=', 'active'),
    )
    .limit(1);
  return matchAny(
    'units.id',
    [labelIds, labelIds && (await listLinkedIds(scope, 'memberId', memberIds))],
    [
      matchesSearch(units, search),
      memberIds?.length === 0 ? sql`false` : sql`${matchingMember} is not null`,
    ],
  );
}
