import type { AttendanceRecord, LocationOption } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';

type RecordFilter = Partial<Pick<AttendanceRecord, 'id' | 'shiftId' | 'memberId'>> & {
  from?: Date;
};

/** Earliest first. */
export async function listRecords(
  { database, organizationId }: OrganizationScope,
  { id, from, ...filter }: RecordFilter,
): Promise<AttendanceRecord[]> {
  let query = database
    .selectFrom('attendanceRecords as records')
    .innerJoin('locations', 'locations.id', 'records.locationId')
    .selectAll('records')
    .select('locations.name as locationName')
    .where(({ and }) => and({ ...filter, 'records.organizationId': organizationId }));
  if (id) query = query.where('records.id', '=', id);
  if (from) query = query.where('at', '>=', from);
  const rows = await query.orderBy('at').orderBy('shiftId').orderBy('kind').execute();
  return rows.map(row => ({ ...row, flags: JSON.parse(row.flags) }));
}

export async function insertRecord(
  { database, organizationId }: OrganizationScope,
  { locationName, flags, ...record }: AttendanceRecord,
): Promise<void> {
  await database
    .insertInto('attendanceRecords')
    .values({ ...record, organizationId, flags: JSON.stringify(flags) })
    .execute();
}

export async function eraseRecordPositions(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  await database
    .updateTable('attendanceRecords')
    .set({ lat: null, lng: null, accuracyM: null, distanceM: null })
    .where(({ and }) => and({ organizationId, memberId }))
    .execute();
}

export function listActiveLocations({
  database,
  organizationId,
}: OrganizationScope): Promise<LocationOption[]> {
  return database
    .selectFrom('locations')
    .select(['id', 'name', 'lat', 'lng', 'radiusM'])
    .where('organizationId', '=', organizationId)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
}
