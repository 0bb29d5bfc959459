import { phoneSchema, type MemberStatus, type Page, type PageQuery } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { containsText, containsUnitLabel, countRowsUpToLimit } from '../../database/queries';
import type { RequestQuery } from '../serverModule';
import type { CurrentMemberRow } from './members.tables';

type MemberFilter = Omit<RequestQuery<'listMembers'>, keyof PageQuery>;

function selectMembers(
  { database, organizationId }: OrganizationScope,
  { status, roleId, hasEmail, search }: MemberFilter,
) {
  let query = database
    .selectFrom('members')
    .selectAll()
    .where('organizationId', '=', organizationId)
    .where('status', status ? '=' : '!=', status ?? 'removed')
    .$narrowType<{ status: MemberStatus }>();
  if (roleId) query = query.where('roleId', '=', roleId);
  if (hasEmail !== undefined) query = query.where('email', hasEmail ? 'is not' : 'is', null);
  if (!search) return query;

  const unitMemberIds = database
    .selectFrom('units')
    .innerJoin('memberUnits', join =>
      join
        .onRef('memberUnits.organizationId', '=', 'units.organizationId')
        .onRef('unitId', '=', 'units.id'),
    )
    .select('memberId')
    .where('units.organizationId', '=', organizationId)
    .where(containsUnitLabel('label', search));
  return query.where(expression =>
    expression.or([
      containsText(['fullName'], search),
      containsText(['phone'], phoneSchema.safeParse(search).data ?? search),
      containsText(['email'], search.toLowerCase()),
      expression('members.id', 'in', unitMemberIds),
    ]),
  );
}

export function listMemberPage(
  scope: OrganizationScope,
  filter: RequestQuery<'listMembers'>,
): Promise<Page<CurrentMemberRow>> {
  return paginate(selectMembers(scope, filter), filter, 'asc', { sortName: 'text', id: 'id' });
}

export function countMembers(scope: OrganizationScope, filter: MemberFilter): Promise<number> {
  return countRowsUpToLimit(scope.database, selectMembers(scope, filter));
}
