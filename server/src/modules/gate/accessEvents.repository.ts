import { ACCESS_LOG_SEARCH_DAYS, type AccessEventRecord, type Page } from '@gatefold/contract';
import { type Insertable, type Selectable, type Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { countRowsUpToLimit, insertRows } from '../../database/queries';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { addDays, getDayBounds, getLocalDate } from '../../utils/calendar';
import type { RequestQuery } from '../serverModule';
import { buildAccessEventSearch } from './accessEventSearch.repository';

type AccessEventRow = Tables['accessEvents'];
export type NewAccessEvent = Omit<Insertable<AccessEventRow>, 'organizationId'>;

function selectAccessEvents({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('accessEvents')
    .leftJoin('members', 'members.id', 'accessEvents.memberId')
    .leftJoin('members as guards', 'guards.id', 'accessEvents.guardMemberId')
    .leftJoin('members as uploaders', 'uploaders.id', 'accessEvents.uploaderMemberId')
    .leftJoin('units', 'units.id', 'accessEvents.unitId')
    .leftJoin('accessPoints', 'accessPoints.id', 'accessEvents.accessPointId')
    .leftJoin('integrations', 'integrations.id', 'accessEvents.integrationId')
    .selectAll('accessEvents')
    .select([
      'members.fullName as memberName',
      'guards.fullName as guardName',
      'uploaders.fullName as uploaderName',
      'units.label as unitLabel',
      'accessPoints.name as accessPointName',
      'integrations.name as integrationName',
    ])
    .where('accessEvents.organizationId', '=', organizationId);
}

export async function listAccessEvents(
  context: MemberContext,
  filter: RequestQuery<'listAccessEvents'>,
): Promise<Page<AccessEventRecord>> {
  const { clock, timeZone } = context;
  const { result, direction, conflictStatus, unitId, to, search } = filter;
  const from =
    filter.from ??
    (search && addDays(to ?? getLocalDate(clock.now(), timeZone), -ACCESS_LOG_SEARCH_DAYS));

  let query = selectAccessEvents(context).where(({ and }) =>
    and({ result, direction, conflictStatus, unitId }),
  );
  const start = from ? getDayBounds(from, timeZone).start : undefined;
  const end = to ? getDayBounds(to, timeZone).end : undefined;
  if (start) query = query.where('at', '>=', start);
  if (end) query = query.where('at', '<', end);
  return paginateHistory(context, SEARCH_SOURCES.accessEvents, query, filter, {
    start,
    end,
    searchCondition: search ? await buildAccessEventSearch(context, search) : undefined,
  });
}

export function findAccessEvent(
  scope: OrganizationScope,
  id: string,
): Promise<AccessEventRecord | undefined> {
  return selectAccessEvents(scope).where('accessEvents.id', '=', id).executeTakeFirst();
}

export function insertAccessEvent(
  { database, organizationId }: OrganizationScope,
  event: NewAccessEvent,
): Promise<void> {
  return insertRows(database, 'accessEvents', [{ organizationId, ...event }]);
}

/** Resolves to false when no event matches `filter`. */
export async function updateAccessEvents(
  { database, organizationId }: OrganizationScope,
  filter: Partial<Selectable<AccessEventRow>>,
  changes: Updateable<AccessEventRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accessEvents')
    .set(changes)
    .where(({ and }) => and({ ...filter, organizationId }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function countOpenConflicts(
  { database, organizationId }: OrganizationScope,
  passId?: string,
): Promise<number> {
  return countRowsUpToLimit(
    database,
    database
      .selectFrom('accessEvents')
      .where(({ and }) => and({ organizationId, passId, conflictStatus: 'open' })),
  );
}
