import { phoneSchema } from '@gatefold/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { isOneOf } from '../../database/queries';
import { findCandidateIds, limitToCandidates } from '../../database/search/findCandidates';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { listIds } from '../../utils/collections';
import { selectUnitLinks } from './memberLinks.repository';

// A member is also found by their units, and a unit by its members. The links are tested in scalar
// subqueries, because MySQL runs `in` and `exists` by materializing the whole directory.

const { memberNames, memberContacts, units } = SEARCH_SOURCES;

type SearchedMembers = 'occupants' | 'all';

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
  return limitToCandidates('members.id', ids, condition);
}

function selectMatchingMemberUnits(
  scope: OrganizationScope,
  search: string,
  searchedMembers: SearchedMembers,
) {
  return selectUnitLinks(scope)
    .innerJoin('members', 'members.id', 'memberId')
    .select('unitId as id')
    .where(matchesSearch(memberNames, search))
    .$if(searchedMembers === 'occupants', query =>
      query.where('isOccupant', '=', true).where('status', '=', 'active'),
    );
}

/** Matches `units` by label, or by the name of an active occupant or of any linked member. */
export function matchesUnitSearch(
  scope: OrganizationScope,
  search: string,
  searchedMembers: SearchedMembers,
): RawBuilder<SqlBool> {
  const matchingLink = selectMatchingMemberUnits(scope, search, searchedMembers)
    .where('unitId', '=', sql.ref<string>('units.id'))
    .limit(1);
  return sql`(${matchesSearch(units, search)} or ${matchingLink} is not null)`;
}

/** `matchesUnitSearch`, limited to its candidates if they are few. */
export async function buildUnitSearch(
  scope: OrganizationScope,
  search: string,
  searchedMembers: SearchedMembers,
): Promise<RawBuilder<SqlBool>> {
  const memberIds = await findCandidateIds(scope, memberNames, search);
  if (!memberIds) return matchesUnitSearch(scope, search, searchedMembers);

  const memberUnits = selectMatchingMemberUnits(scope, search, searchedMembers)
    .modifyFront(buildIndexHint('member_units', 'primary'))
    .where('members.id', 'in', memberIds);
  const memberUnitIds = memberIds.length > 0 ? listIds(await memberUnits.execute()) : [];
  const isMemberUnit = isOneOf('units.id', memberUnitIds);
  const labelIds = await findCandidateIds(scope, units, search);
  if (labelIds?.length === 0) return isMemberUnit;
  const condition = sql<SqlBool>`(${isMemberUnit} or ${matchesSearch(units, search)})`;
  return limitToCandidates('units.id', labelIds?.concat(memberUnitIds), condition);
}
