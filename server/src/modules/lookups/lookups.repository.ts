import type { LocationOption, MemberOption, Page, UnitOption } from '@gatefold/contract';
import type { NotNull } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { buildIndexedSearch } from '../../database/search/candidateIds';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { groupBy } from '../../utils/collections';
import { selectUnitLinks } from '../members/memberLinks.repository';
import { listRoleIdsWithPermission } from '../notifications/recipients.repository';
import { paginateUnits } from '../organization/unitSearch.repository';
import type { RequestQuery } from '../serverModule';

function selectActiveUnitLinks(scope: OrganizationScope) {
  return selectUnitLinks(scope)
    .innerJoin('members', 'members.id', 'memberUnits.memberId')
    .where('members.status', '=', 'active');
}

export async function listUnitOptions(
  scope: OrganizationScope,
  filter: RequestQuery<'listUnitOptions'>,
): Promise<Page<UnitOption>> {
  const { id } = filter;
  const occupants = selectActiveUnitLinks(scope).where('isOccupant', '=', true);
  let query = scope.database
    .selectFrom('units')
    .select(['id', 'label', 'sortKey'])
    .where('organizationId', '=', scope.organizationId);
  query = id ? query.where('id', '=', id) : query.where('archivedAt', 'is', null);

  const { items, nextCursor } = await paginateUnits(scope, query, filter, {
    searchedMembers: 'occupants',
  });
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await occupants
    .select(['unitId', 'fullName'])
    .where(
      'unitId',
      'in',
      items.map(unit => unit.id),
    )
    .$narrowType<{ fullName: NotNull }>()
    .orderBy('fullName')
    .execute();
  const rowsByUnitId = groupBy(rows, row => row.unitId);
  return {
    nextCursor,
    items: items.map(unit => ({
      ...unit,
      occupantNames: rowsByUnitId.get(unit.id)?.map(row => row.fullName) ?? [],
    })),
  };
}

export async function listMemberOptions(
  scope: OrganizationScope,
  filter: RequestQuery<'listMemberOptions'>,
): Promise<Page<MemberOption>> {
  const { id, search, unitId, permission } = filter;
  let query = scope.database
    .selectFrom('members')
    .innerJoin('roles', 'roles.id', 'members.roleId')
    .select(['members.id', 'members.fullName', 'roles.key as roleKey', 'roles.name as roleName'])
    .where('members.organizationId', '=', scope.organizationId)
    .where('members.status', '=', 'active')
    .$narrowType<{ fullName: NotNull }>();
  if (id) query = query.where('members.id', '=', id);
  if (search)
    query = query.where(await buildIndexedSearch(scope, SEARCH_SOURCES.memberNames, search));
  if (unitId)
    query = query.where(
      'members.id',
      'in',
      selectActiveUnitLinks(scope).select('memberId').where('unitId', '=', unitId),
    );
  if (permission)
    query = query.where('members.roleId', 'in', await listRoleIdsWithPermission(scope, permission));

  const { items, nextCursor } = await paginate(query, filter, 'asc', {
    'members.fullName': 'text',
    'members.id': 'id',
  });
  if (items.length === 0) return { items: [], nextCursor };
  const rows = await selectActiveUnitLinks(scope)
    .innerJoin('units', 'units.id', 'memberUnits.unitId')
    .select(['memberId', 'label'])
    .where(
      'memberId',
      'in',
      items.map(member => member.id),
    )
    .orderBy('sortKey')
    .execute();
  const rowsByMemberId = groupBy(rows, row => row.memberId);
  return {
    nextCursor,
    items: items.map(member => ({
      ...member,
      unitLabels: rowsByMemberId.get(member.id)?.map(row => row.label) ?? [],
    })),
  };
}

export function listLocationOptions(
  { database, organizationId }: OrganizationScope,
  filter: RequestQuery<'listLocationOptions'>,
): Promise<Page<LocationOption>> {
  let query = database
    .selectFrom('locations')
    .selectAll()
    .where('organizationId', '=', organizationId);
  query = filter.id ? query.where('id', '=', filter.id) : query.where('archivedAt', 'is', null);
  if (filter.search) query = query.where(matchesSearch({ texts: ['name'] }, filter.search));
  return paginate(query, filter, 'asc', { name: 'text', id: 'id' });
}
