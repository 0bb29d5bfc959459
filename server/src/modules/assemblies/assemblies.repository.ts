import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import { matchesSearch } from '../../database/search/searchCondition';
import type { RequestQuery, ResponseBody } from '../serverModule';
import type { AssemblyRow } from './assemblies.tables';

const SUMMARY_COLUMNS = ['id', 'title', 'scheduledAt', 'venue', 'status'] as const;
const UNCLOSED_STATUSES = ['scheduled', 'open'] as const;

type AssemblyPage = ResponseBody<'listAssemblies'>;

function selectAssemblies({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('assemblies').where('organizationId', '=', organizationId);
}

export function listAssemblies(
  scope: OrganizationScope,
  filter: RequestQuery<'listAssemblies'>,
): Promise<AssemblyPage> {
  const { isClosed, search } = filter;
  let query = selectAssemblies(scope).select(SUMMARY_COLUMNS);
  if (isClosed !== undefined)
    query = query.where('status', 'in', isClosed ? ['closed'] : UNCLOSED_STATUSES);
  if (search) query = query.where(matchesSearch({ texts: ['title'] }, search));
  return paginate(query, filter, isClosed === false ? 'asc' : 'desc', {
    scheduledAt: 'instant',
    id: 'id',
  });
}

export function listUnclosedAssemblies(scope: OrganizationScope): Promise<AssemblyPage['items']> {
  return selectAssemblies(scope)
    .select(SUMMARY_COLUMNS)
    .where('status', 'in', UNCLOSED_STATUSES)
    .orderBy('scheduledAt')
    .execute();
}

export function findAssembly(
  scope: OrganizationScope,
  id: string,
): Promise<AssemblyRow | undefined> {
  return selectAssemblies(scope).selectAll().where('id', '=', id).executeTakeFirst();
}

/** Every write to an assembly, its motions, votes or attendance serializes on this row. */
export function lockAssembly(
  scope: OrganizationScope,
  id: string,
): Promise<AssemblyRow | undefined> {
  return selectAssemblies(scope).selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertAssembly(
  { database, organizationId }: OrganizationScope,
  assembly: Omit<Insertable<AssemblyRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'assemblies', [{ ...assembly, organizationId }]);
}

export async function updateAssemblyRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<AssemblyRow>,
): Promise<void> {
  await database
    .updateTable('assemblies')
    .set(changes)
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}

export async function deleteAssemblyRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('assemblies')
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}
