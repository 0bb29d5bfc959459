import {
  hasPermission,
  type DeliveryRecord,
  type HomeSummaryRecord,
  type MemberUnit,
  type Page,
} from '@gatefold/contract';
import type { NotNull } from 'kysely';
import type { MemberContext } from '../../context';
import { countRowsUpToLimit } from '../../database/queries';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import { getZonedInstant } from '../../utils/calendar';
import { listMemberUnits } from '../members/memberLinks.repository';
import { includePhotoIds } from '../photos/photos.service';
import type { RequestQuery } from '../serverModule';

type ReadableUnits = 'all' | readonly MemberUnit[];

async function listOccupiedUnits(context: MemberContext): Promise<MemberUnit[]> {
  return (await listMemberUnits(context, context.member.id)).filter(unit => unit.isOccupant);
}

async function getReadableUnits(context: MemberContext): Promise<ReadableUnits> {
  return hasPermission(context.member, 'deliveries:write') ? 'all' : listOccupiedUnits(context);
}

/** An occupant does not see the deliveries that were closed before they moved in. */
function selectDeliveries(
  { database, organizationId, timeZone }: MemberContext,
  units: ReadableUnits,
) {
  const query = database
    .selectFrom('deliveries')
    .where('deliveries.organizationId', '=', organizationId);
  if (units === 'all') return query;
  return query.where(({ eb, and, or }) =>
    or(
      units.map(({ unitId, startDate }) => {
        const movedInAt = getZonedInstant(startDate, '00:00', timeZone);
        return and([
          eb('deliveries.unitId', '=', unitId),
          or([
            eb('deliveries.status', '=', 'waiting'),
            eb('deliveries.collectedAt', '>=', movedInAt),
            eb('deliveries.returnedAt', '>=', movedInAt),
          ]),
        ]);
      }),
    ),
  );
}

/** Left joins make MySQL start at `deliveries`, whose indexes give the sort order. */
function selectDeliveryRecords(context: MemberContext, units: ReadableUnits) {
  return selectDeliveries(context, units)
    .leftJoin('units', 'units.id', 'deliveries.unitId')
    .leftJoin('members as loggedBy', 'loggedBy.id', 'deliveries.loggedByMemberId')
    .leftJoin('members as closedBy', 'closedBy.id', 'deliveries.closedByMemberId')
    .selectAll('deliveries')
    .select([
      'units.label as unitLabel',
      'deliveries.loggedByMemberId as loggedBy',
      'loggedBy.fullName as loggedByName',
      'closedBy.fullName as closedByName',
    ])
    .$narrowType<{ unitLabel: NotNull }>();
}

export async function listDeliveriesWithoutPhotos(
  context: MemberContext,
  filter: RequestQuery<'listDeliveries'>,
): Promise<Page<Omit<DeliveryRecord, 'photoIds'>>> {
  const { status, unitId } = filter;
  let query = selectDeliveryRecords(context, await getReadableUnits(context));
  if (status) query = query.where('deliveries.status', '=', status);
  if (unitId) query = query.where('deliveries.unitId', '=', unitId);
  return paginateHistory(context, SEARCH_SOURCES.deliveries, query, filter);
}

export async function listDeliveries(
  context: MemberContext,
  filter: RequestQuery<'listDeliveries'>,
): Promise<Page<DeliveryRecord>> {
  const page = await listDeliveriesWithoutPhotos(context, filter);
  return { ...page, items: await includePhotoIds(context, page.items) };
}

export async function findDelivery(
  context: MemberContext,
  id: string,
  loggedByMemberId?: string,
): Promise<DeliveryRecord | undefined> {
  let query = selectDeliveryRecords(context, await getReadableUnits(context)).where(
    'deliveries.id',
    '=',
    id,
  );
  if (loggedByMemberId) query = query.where('loggedByMemberId', '=', loggedByMemberId);
  return (await includePhotoIds(context, await query.execute()))[0];
}

export async function summarizeDeliveries(
  context: MemberContext,
): Promise<HomeSummaryRecord['deliveries']> {
  const selectWaiting = (units: ReadableUnits) =>
    selectDeliveries(context, units).where('status', '=', 'waiting');
  const canHandOver = hasPermission(context.member, 'deliveries:write');
  const own = await selectWaiting(await listOccupiedUnits(context))
    .select('loggedAt')
    .orderBy('loggedAt')
    .execute();
  return {
    canHandOver,
    waitingCount: canHandOver
      ? await countRowsUpToLimit(context.database, selectWaiting('all'))
      : own.length,
    ownWaitingCount: own.length,
    ownWaitingSince: own[0]?.loggedAt ?? null,
  };
}
