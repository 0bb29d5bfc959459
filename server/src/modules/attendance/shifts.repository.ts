import {
  hasPermission,
  type Page,
  type PageQuery,
  type ShiftPeriod,
  type ShiftRecord,
  type ShiftSummaryRecord,
} from '@gatefold/contract';
import type { InferResult, NotNull, SelectQueryBuilder } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import type { Database, Tables } from '../../database/tables';
import { getDayBounds } from '../../utils/calendar';

type ShiftQuery = SelectQueryBuilder<Tables, 'shifts', object>;
type ShiftValues = Omit<ShiftSummaryRecord, 'memberName' | 'locationName'>;
export type StoredShift = Omit<ShiftRecord, 'records' | 'corrections'>;
export type ShiftFilter = ShiftPeriod & { memberId?: string };

function selectShifts({ database, organizationId }: OrganizationScope): ShiftQuery {
  return database.selectFrom('shifts').where('shifts.organizationId', '=', organizationId);
}

/** The shifts that the caller may read: their own, or all with `attendance:admin`. */
function selectReadableShifts(context: MemberContext): ShiftQuery {
  const query = selectShifts(context);
  return hasPermission(context.member, 'attendance:admin')
    ? query
    : query.where('memberId', '=', context.member.id);
}

export function selectPeriodShifts(
  context: MemberContext,
  { from, to, memberId }: ShiftFilter,
): ShiftQuery {
  const query = selectReadableShifts(context)
    .where('startedAt', '>=', getDayBounds(from, context.timeZone).start)
    .where('startedAt', '<', getDayBounds(to, context.timeZone).end);
  return memberId ? query.where('memberId', '=', memberId) : query;
}

/** Left joins keep `shifts` first in the join order, ahead of the much smaller `locations`. */
function selectDetails(query: ShiftQuery) {
  return query
    .leftJoin('members', 'members.id', 'shifts.memberId')
    .leftJoin('locations', 'locations.id', 'shifts.locationId')
    .selectAll('shifts')
    .select(['fullName as memberName', 'locations.name as locationName', 'lat', 'lng', 'radiusM'])
    .$narrowType<Record<'locationName' | 'lat' | 'lng' | 'radiusM', NotNull>>();
}

function parseShift({
  lat,
  lng,
  radiusM,
  flags,
  ...row
}: InferResult<ReturnType<typeof selectDetails>>[number]): StoredShift {
  return { ...row, flags: JSON.parse(flags), location: { lat, lng, radiusM } };
}

async function findFirstShift(query: ShiftQuery): Promise<StoredShift | undefined> {
  const row = await selectDetails(query).limit(1).executeTakeFirst();
  return row && parseShift(row);
}

export function findShift(context: MemberContext, id: string): Promise<StoredShift | undefined> {
  return findFirstShift(selectReadableShifts(context).where('shifts.id', '=', id));
}

export function findOpenShift(
  scope: OrganizationScope,
  memberId: string,
): Promise<StoredShift | undefined> {
  return findFirstShift(
    selectShifts(scope).where('shifts.status', '=', 'open').where('memberId', '=', memberId),
  );
}

/** An open shift extends without limit, and an unfinished one occupies no time. */
export function findOverlappingShift(
  scope: OrganizationScope,
  { id, memberId, startedAt }: Pick<ShiftValues, 'id' | 'memberId' | 'startedAt'>,
  endedAt: Date,
): Promise<StoredShift | undefined> {
  return findFirstShift(
    selectShifts(scope)
      .where('memberId', '=', memberId)
      .where('shifts.id', '!=', id)
      .where('startedAt', '<', endedAt)
      .where(expression => expression('endedAt', '>', startedAt).or('shifts.status', '=', 'open')),
  );
}

export async function listShifts(
  context: MemberContext,
  filter: ShiftFilter & PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<StoredShift>> {
  const page = await paginate(
    selectDetails(selectPeriodShifts(context, filter)),
    filter,
    direction,
    {
      'shifts.startedAt': 'instant',
      'shifts.id': 'id',
    },
  );
  return { ...page, items: page.items.map(parseShift) };
}

/** Spans all organizations that have the module enabled. */
export function listExpiredShifts(
  database: Database,
  cutoff: Date,
): Promise<Pick<Tables['shifts'], 'id' | 'organizationId' | 'memberId'>[]> {
  return database
    .selectFrom('shifts')
    .innerJoin('organizationModules', 'organizationModules.organizationId', 'shifts.organizationId')
    .select(['id', 'shifts.organizationId', 'memberId'])
    .where('module', '=', 'attendance')
    .where('status', '=', 'open')
    .where('startedAt', '<=', cutoff)
    .execute();
}

export async function insertShift(
  { database, organizationId }: OrganizationScope,
  shift: ShiftValues,
): Promise<void> {
  await database
    .insertInto('shifts')
    .values({ ...shift, organizationId, flags: JSON.stringify(shift.flags) })
    .execute();
}

export async function updateShift(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Partial<ShiftValues>,
): Promise<void> {
  await database
    .updateTable('shifts')
    .set({ ...changes, flags: changes.flags && JSON.stringify(changes.flags) })
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}
