import type { LocationRecord, Page } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import { updateIndexedRows } from '../../database/search/indexRecords';
import { matchesSearch } from '../../database/search/searchCondition';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

type LocationRow = Tables['locations'];

const parseLocation = (row: LocationRow): LocationRecord => ({
  ...row,
  isArchived: row.archivedAt !== null,
});

function selectLocations({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('locations').selectAll().where('organizationId', '=', organizationId);
}

export async function listLocations(
  scope: OrganizationScope,
  filter: RequestQuery<'listLocations'>,
): Promise<Page<LocationRecord>> {
  let query = selectLocations(scope).where('archivedAt', filter.isArchived ? 'is not' : 'is', null);
  if (filter.search) query = query.where(matchesSearch({ texts: ['name'] }, filter.search));
  const page = await paginate(query, filter, 'asc', { name: 'text', id: 'id' });
  return { ...page, items: page.items.map(parseLocation) };
}

export async function findLocation(
  scope: OrganizationScope,
  id: string,
): Promise<LocationRecord | undefined> {
  const row = await selectLocations(scope).where('id', '=', id).executeTakeFirst();
  return row && parseLocation(row);
}

export function insertLocation(
  { database, organizationId }: OrganizationScope,
  location: Omit<Insertable<LocationRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'locations', [{ ...location, organizationId }]);
}

export function updateLocationRow(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<LocationRow>,
): Promise<void> {
  return updateIndexedRows(scope, 'locations', [id], changes);
}
