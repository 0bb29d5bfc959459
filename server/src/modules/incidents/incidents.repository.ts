import { hasPermission, type IncidentRecord, type Page } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { countRowsUpToLimit } from '../../database/queries';
import { updateIndexedRows } from '../../database/search/indexRecords';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { includePhotoIds } from '../photos/photos.service';
import type { RequestQuery } from '../serverModule';

export type IncidentRow = Tables['incidents'];

/** The incidents that the caller reported, or all with `incidents:admin`. */
function selectReadableIncidents({ database, organizationId, member }: MemberContext) {
  const query = database
    .selectFrom('incidents')
    .where('incidents.organizationId', '=', organizationId);
  return hasPermission(member, 'incidents:admin')
    ? query
    : query.where('reporterId', '=', member.id);
}

function selectIncidentRecords(context: MemberContext) {
  return selectReadableIncidents(context)
    .leftJoin('members', 'members.id', 'incidents.reporterId')
    .leftJoin('locations', 'locations.id', 'incidents.locationId')
    .selectAll('incidents')
    .select(['members.fullName as reporterName', 'locations.name as locationName']);
}

export async function listIncidents(
  context: MemberContext,
  filter: RequestQuery<'listIncidents'>,
): Promise<Page<IncidentRecord>> {
  const { status } = filter;
  let query = selectIncidentRecords(context);
  if (status) query = query.where('incidents.status', '=', status);
  const page = await paginateHistory(context, SEARCH_SOURCES.incidents, query, filter);
  return { ...page, items: await includePhotoIds(context, page.items) };
}

export function countOpenIncidents(context: MemberContext): Promise<number> {
  return countRowsUpToLimit(
    context.database,
    selectReadableIncidents(context).where('status', '=', 'open'),
  );
}

export async function findIncident(
  context: MemberContext,
  id: string,
): Promise<IncidentRecord | undefined> {
  const incidents = await selectIncidentRecords(context).where('incidents.id', '=', id).execute();
  return (await includePhotoIds(context, incidents))[0];
}

export function lockReadableIncident(
  context: MemberContext,
  id: string,
): Promise<IncidentRow | undefined> {
  return selectReadableIncidents(context)
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertIncident(
  { database, organizationId }: OrganizationScope,
  incident: Omit<Insertable<IncidentRow>, 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('incidents')
    .values({ ...incident, organizationId })
    .execute();
}

export function updateIncidentRow(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<IncidentRow>,
): Promise<void> {
  return updateIndexedRows(scope, 'incidents', [id], changes);
}

/** The incidents that the member reported, and those opened from their SOS alerts. */
export async function listPersonalIncidentIds(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<string[]> {
  const incidents = await database
    .selectFrom('incidents')
    .leftJoin('sosAlerts', 'sosAlerts.id', 'incidents.sosAlertId')
    .select('incidents.id')
    .where('incidents.organizationId', '=', organizationId)
    .where(({ or }) => or({ reporterId: memberId, 'sosAlerts.memberId': memberId }))
    .execute();
  return incidents.map(incident => incident.id);
}

export async function clearIncidentPositions(
  { database, organizationId }: OrganizationScope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await database
    .updateTable('incidents')
    .set({ lat: null, lng: null })
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .execute();
}
