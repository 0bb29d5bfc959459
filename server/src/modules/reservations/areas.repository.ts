import type { Area, AreaClosure, Page } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';
import { requireFound } from '../../http/ApiError';
import type { RequestQuery } from '../serverModule';

const parseArea = (row: Tables['areas']): Area => ({
  ...row,
  weekdays: [...row.weekdays].map(Number),
});

function selectAreas({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('areas').selectAll().where('organizationId', '=', organizationId);
}

export async function listAreas(
  scope: OrganizationScope,
  query: RequestQuery<'listAreas'>,
): Promise<Page<Area>> {
  const areas = selectAreas(scope).where('isArchived', '=', query.isArchived);
  const page = await paginate(areas, query, 'asc', { name: 'text', id: 'id' });
  return { ...page, items: page.items.map(parseArea) };
}

export async function findArea(scope: OrganizationScope, id: string): Promise<Area | undefined> {
  const row = await selectAreas(scope).where('id', '=', id).executeTakeFirst();
  return row && parseArea(row);
}

/** Serializes the changes to an area's settings, closures and reservations. */
export async function lockArea(scope: OrganizationScope, id: string): Promise<Area> {
  const row = await selectAreas(scope).where('id', '=', id).forUpdate().executeTakeFirst();
  return parseArea(requireFound(row, `area (${id})`));
}

export function insertArea(
  { database, organizationId }: OrganizationScope,
  area: Area,
): Promise<void> {
  return insertRows(database, 'areas', [
    { ...area, organizationId, weekdays: area.weekdays.join('') },
  ]);
}

export async function updateAreaRow(
  { database, organizationId }: OrganizationScope,
  { id, ...area }: Area,
): Promise<void> {
  await database
    .updateTable('areas')
    .set({ ...area, weekdays: area.weekdays.join('') })
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

function selectClosures({ database, organizationId }: OrganizationScope, areaId: string) {
  return database
    .selectFrom('areaClosures')
    .select(['id', 'startDate', 'endDate', 'reason'])
    .where('organizationId', '=', organizationId)
    .where('areaId', '=', areaId);
}

/** The closures that end on `fromDate` or later. */
export function listClosures(
  scope: OrganizationScope,
  areaId: string,
  fromDate: string,
): Promise<AreaClosure[]> {
  return selectClosures(scope, areaId)
    .where('endDate', '>=', fromDate)
    .orderBy('startDate')
    .execute();
}

export function findAreaClosure(
  scope: OrganizationScope,
  areaId: string,
  id: string,
): Promise<AreaClosure | undefined> {
  return selectClosures(scope, areaId).where('id', '=', id).executeTakeFirst();
}

export function insertClosure(
  { database, organizationId }: OrganizationScope,
  areaId: string,
  closure: AreaClosure,
): Promise<void> {
  return insertRows(database, 'areaClosures', [{ ...closure, organizationId, areaId }]);
}

export async function deleteClosureRow(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('areaClosures')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}
