import {
  addMilliseconds,
  hasPermission,
  type Page,
  type ReservationRecord,
} from '@gatefold/contract';
import { expressionBuilder, type Insertable, type Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit, insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';
import { MAX_RESERVATION_DURATION_MS, type Interval } from './slots';

export type ReservationRow = Tables['reservations'];
type RowFilter = Partial<Pick<ReservationRow, 'areaId' | 'memberId' | 'unitId' | 'status'>>;
type ListFilter = Omit<RequestQuery<'listReservations'>, 'limit'>;

const where = expressionBuilder<Tables, 'reservations'>();

/** A pending reservation releases its slots at its start, also if the expiry job has not run yet. */
function buildActiveCondition(now: Date) {
  return where.or([
    where('reservations.status', '=', 'confirmed'),
    where('reservations.status', '=', 'pending').and('reservations.start', '>', now),
  ]);
}

/** The bound on `start` is implied by the one on `end`, and limits the index range. */
function buildEndsAfterCondition(instant: Date) {
  return where.and([
    where('reservations.end', '>', instant),
    where('reservations.start', '>', addMilliseconds(instant, -MAX_RESERVATION_DURATION_MS)),
  ]);
}

function applyApprovalExpiry(reservation: ReservationRecord, now: Date): ReservationRecord {
  if (reservation.status !== 'pending' || reservation.start > now) return reservation;
  return {
    ...reservation,
    status: 'cancelled',
    cancellationReason: 'approval_expired',
    releasedAt: reservation.start,
  };
}

function selectReservations({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('reservations')
    .where('reservations.organizationId', '=', organizationId);
}

/** The reservations that the caller may read: their own, or all with `reservations:admin`. */
function selectReadableReservations(context: MemberContext, filter: ListFilter) {
  const { period, status, areaId, memberId } = filter;
  const now = context.clock.now();
  let query = selectReservations(context)
    .leftJoin('areas', 'areas.id', 'reservations.areaId')
    .leftJoin('members', 'members.id', 'reservations.memberId')
    .leftJoin('units', 'units.id', 'reservations.unitId')
    .selectAll('reservations')
    .select(['areas.name as areaName', 'areas.kind as areaKind'])
    .select(['members.fullName as memberName', 'units.label as unitLabel'])
    // An inner join would let the optimizer start from `areas` and sort the whole history.
    .$narrowType<Pick<ReservationRecord, 'areaName' | 'areaKind'>>();

  if (!hasPermission(context.member, 'reservations:admin'))
    query = query.where('reservations.memberId', '=', context.member.id);
  if (memberId) query = query.where('reservations.memberId', '=', memberId);
  if (areaId) query = query.where('reservations.areaId', '=', areaId);
  if (status) query = query.where('reservations.status', '=', status);
  if (status === 'pending') query = query.where('reservations.start', '>', now);
  if (!period) return query;
  const isUpcoming = where.and([buildActiveCondition(now), buildEndsAfterCondition(now)]);
  return query.where(period === 'upcoming' ? isUpcoming : where.not(isUpcoming));
}

function chooseListIndex({ member }: MemberContext, filter: ListFilter): string {
  if (filter.memberId || !hasPermission(member, 'reservations:admin')) return 'member';
  if (filter.areaId) return 'area';
  return filter.status ? 'status' : 'start';
}

export async function listReservations(
  context: MemberContext,
  query: RequestQuery<'listReservations'>,
): Promise<Page<ReservationRecord>> {
  const page = await paginate(
    selectReadableReservations(context, query).modifyFront(
      buildIndexHint('reservations', chooseListIndex(context, query)),
    ),
    query,
    query.period === 'upcoming' ? 'asc' : 'desc',
    { 'reservations.start': 'instant', 'reservations.id': 'id' },
  );
  return { ...page, items: page.items.map(item => applyApprovalExpiry(item, context.clock.now())) };
}

export async function findReservation(
  context: MemberContext,
  id: string,
  filter: ListFilter = {},
): Promise<ReservationRecord | undefined> {
  const reservation = await selectReadableReservations(context, filter)
    .where('reservations.id', '=', id)
    .executeTakeFirst();
  return reservation && applyApprovalExpiry(reservation, context.clock.now());
}

export function listOverlappingReservations(
  context: OrganizationContext,
  areaId: string,
  { start, end }: Interval,
): Promise<(Interval & { id: string; memberId: string })[]> {
  return selectReservations(context)
    .select(['id', 'memberId', 'start', 'end'])
    .where('areaId', '=', areaId)
    .where(buildActiveCondition(context.clock.now()))
    .where(buildEndsAfterCondition(start))
    .where('start', '<', end)
    .execute();
}

function selectFutureReservations(context: OrganizationContext, filter: RowFilter) {
  return selectReservations(context)
    .where(where.and(filter))
    .where('status', 'in', ['pending', 'confirmed'])
    .where('start', '>', context.clock.now());
}

export async function countFutureReservations(
  context: OrganizationContext,
  filter: RowFilter,
): Promise<number> {
  const { rowCount } = await selectFutureReservations(context, filter)
    .select(where.fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export function countPendingReservations(context: OrganizationContext): Promise<number> {
  return countRowsUpToLimit(
    context.database,
    selectFutureReservations(context, { status: 'pending' }),
  );
}

export function lockFutureReservations(
  context: OrganizationContext,
  filter: RowFilter,
): Promise<ReservationRow[]> {
  return selectFutureReservations(context, filter).selectAll().forUpdate().execute();
}

export function lockReservation(
  scope: OrganizationScope,
  id: string,
): Promise<ReservationRow | undefined> {
  return selectReservations(scope).selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function insertReservation(
  { database, organizationId }: OrganizationScope,
  reservation: Omit<Insertable<ReservationRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'reservations', [{ ...reservation, organizationId }]);
}

export async function updateReservationRows(
  { database, organizationId }: OrganizationScope,
  target: { ids: readonly string[] } | { memberId: string },
  changes: Updateable<ReservationRow>,
): Promise<void> {
  await database
    .updateTable('reservations')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('ids' in target ? where('id', 'in', target.ids) : where.and(target))
    .execute();
}
