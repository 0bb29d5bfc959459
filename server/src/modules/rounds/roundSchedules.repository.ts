import type { RoundSchedule } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import type { Database, Tables } from '../../database/tables';

type ScheduleValues = Omit<Tables['roundSchedules'], 'weekdays' | 'startTimes'> &
  Pick<RoundSchedule, 'weekdays' | 'startTimes'>;
export type StoredSchedule = ScheduleValues & { routeName: string; guardName: string | null };

function encodeSchedule({
  routeName,
  guardName,
  weekdays,
  startTimes,
  ...row
}: ScheduleValues & Partial<StoredSchedule>): Tables['roundSchedules'] {
  return { ...row, weekdays: JSON.stringify(weekdays), startTimes: JSON.stringify(startTimes) };
}

export async function listSchedules(
  { database, organizationId }: OrganizationScope,
  { id, routeId }: { id?: string; routeId?: string } = {},
): Promise<StoredSchedule[]> {
  let query = database
    .selectFrom('roundSchedules')
    .innerJoin('roundRoutes', 'roundRoutes.id', 'roundSchedules.routeId')
    .leftJoin('members', 'members.id', 'roundSchedules.guardId')
    .selectAll('roundSchedules')
    .select(['roundRoutes.name as routeName', 'members.fullName as guardName'])
    .where('roundSchedules.organizationId', '=', organizationId)
    .orderBy('roundSchedules.id');
  if (id) query = query.where('roundSchedules.id', '=', id);
  if (routeId) query = query.where('routeId', '=', routeId);
  const rows = await query.execute();
  return rows.map(row => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    startTimes: JSON.parse(row.startTimes),
  }));
}

export async function findSchedule(
  scope: OrganizationScope,
  id: string,
): Promise<StoredSchedule | undefined> {
  return (await listSchedules(scope, { id }))[0];
}

/** Spans all organizations. */
export function listSchedulesToCheck(
  database: Database,
  now: Date,
): Promise<Pick<StoredSchedule, 'id' | 'organizationId' | 'routeId'>[]> {
  return database
    .selectFrom('roundSchedules')
    .select(['id', 'organizationId', 'routeId'])
    .where('nextCheckAt', '<=', now)
    .execute();
}

export async function insertSchedule(
  { database }: OrganizationScope,
  schedule: ScheduleValues,
): Promise<void> {
  await database.insertInto('roundSchedules').values(encodeSchedule(schedule)).execute();
}

export async function saveSchedule(
  { database }: OrganizationScope,
  schedule: StoredSchedule,
): Promise<void> {
  const { id, organizationId, routeId, guardId, ...changes } = encodeSchedule(schedule);
  await database
    .updateTable('roundSchedules')
    .set(changes)
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}

export async function setScheduleGuard(
  { database, organizationId }: OrganizationScope,
  filter: { id: string } | { guardId: string },
  guardId: string | null,
): Promise<void> {
  await database
    .updateTable('roundSchedules')
    .set({ guardId })
    .where(({ and }) => and({ ...filter, organizationId }))
    .execute();
}

export async function deleteSchedules(
  { database, organizationId }: OrganizationScope,
  filter: { id: string } | { routeId: string },
): Promise<void> {
  await database
    .deleteFrom('roundSchedules')
    .where(({ and }) => and({ ...filter, organizationId }))
    .execute();
}
