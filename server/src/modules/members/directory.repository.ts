import { type MemberStatus, type Page, type PageQuery } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit } from '../../database/queries';
import type { RequestQuery } from '../serverModule';
import { buildMemberSearch } from './directorySearch.repository';
import type { CurrentMemberRow } from './members.tables';

type MemberFilter = Omit<RequestQuery<'listMembers'>, keyof PageQuery | 'search'>;

function selectMembers(
  { database, organizationId }: OrganizationScope,
  { status, roleId, hasEmail }: MemberFilter,
) {
  let query = database
    .selectFrom('members')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('status', status ? '=' : '!=', status ?? 'removed')
    .$narrowType<{ status: MemberStatus }>();
  if (roleId) query = query.where('roleId', '=', roleId);
  if (hasEmail !== undefined) query = query.where('email', hasEmail ? 'is not' : 'is', null);
  return query;
}

export async function listMemberPage(
  scope: OrganizationScope,
  filter: RequestQuery<'listMembers'>,
): Promise<Page<CurrentMemberRow>> {
  let query = selectMembers(scope, filter);
  if (filter.search) query = query.where(await buildMemberSearch(scope, filter.search));
  return paginate(query, filter, 'asc', { sortName: 'text', id: 'id' });
}

export function countMembers(scope: OrganizationScope, filter: MemberFilter): Promise<number> {
  return countRowsUpToLimit(scope.database, selectMembers(scope, filter));
}
