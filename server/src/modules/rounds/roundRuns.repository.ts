import { hasPermission, type Page, type RoundRunStatus } from '@gatefold/contract';
import type { NotNull, Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';
import type { StoredRoute } from './roundRoutes.repository';
import type { Occurrence } from './scheduleOccurrences';

export type RunRow = Tables['roundRuns'];
type ReadableRun = RunRow & { guardName: string | null };

function selectRuns({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('roundRuns').where('roundRuns.organizationId', '=', organizationId);
}

/** The runs that the caller may read: their own, or all with `rounds:admin`. */
function selectReadableRuns(context: MemberContext) {
  const query = selectRuns(context)
    .leftJoin('members', 'members.id', 'roundRuns.guardId')
    .selectAll('roundRuns')
    .select('members.fullName as guardName');
  return hasPermission(context.member, 'rounds:admin')
    ? query
    : query.where('guardId', '=', context.member.id);
}

export function listRuns(
  context: MemberContext,
  filter: RequestQuery<'listRoundRuns'>,
): Promise<Page<ReadableRun>> {
  let query = selectReadableRuns(context);
  if (filter.status) query = query.where('roundRuns.status', '=', filter.status);
  if (filter.isFlagged !== undefined) query = query.where('isFlagged', '=', filter.isFlagged);
  if (filter.status || filter.isFlagged) {
    const prefix = hasPermission(context.member, 'rounds:admin') ? '' : 'guard_';
    query = query.modifyFront(
      buildIndexHint('round_runs', prefix + (filter.status ? 'status' : 'flagged')),
    );
  }
  return paginate(query, filter, 'desc', {
    'roundRuns.startedAt': 'instant',
    'roundRuns.id': 'id',
  });
}

/** The id of a replaced missed run resolves to its replacement. */
export async function findRun(
  context: MemberContext,
  id: string,
): Promise<ReadableRun | undefined> {
  const query = selectReadableRuns(context);
  return (
    (await query.where('roundRuns.id', '=', id).executeTakeFirst()) ??
    query.where('replacedRunId', '=', id).executeTakeFirst()
  );
}

export function lockRun(
  scope: OrganizationScope,
  filter: { id: string; guardId?: string },
): Promise<RunRow | undefined> {
  return selectRuns(scope)
    .selectAll()
    .where(({ and }) => and(filter))
    .where('status', '!=', 'missed')
    .forUpdate()
    .executeTakeFirst();
}

/** The runs of `routeIds`, missed ones included, whose `scheduledAt` is from `from` to `to`. */
export async function listScheduledRuns(
  scope: OrganizationScope,
  routeIds: readonly string[],
  from: Date,
  to: Date,
): Promise<(Occurrence & Pick<RunRow, 'id' | 'routeId' | 'status'>)[]> {
  if (routeIds.length === 0) return [];
  return selectRuns(scope)
    .select(['id', 'routeId', 'status', 'scheduledAt', 'deadlineAt'])
    .where('routeId', 'in', routeIds)
    .where('scheduledAt', '>=', from)
    .where('scheduledAt', '<=', to)
    .$narrowType<{ scheduledAt: NotNull }>()
    .execute();
}

export function listRunStatuses(
  scope: OrganizationScope,
  from: Date,
): Promise<{ status: RoundRunStatus; startedAt: Date }[]> {
  return selectRuns(scope).select(['status', 'startedAt']).where('startedAt', '>=', from).execute();
}

export function countMissedRuns(scope: OrganizationScope, from: Date): Promise<number> {
  return countRowsUpToLimit(
    scope.database,
    selectRuns(scope).where('status', '=', 'missed').where('startedAt', '>=', from),
  );
}

/** Spans all organizations that have the module enabled. */
export function listOverdueRuns(
  database: Database,
  now: Date,
): Promise<Pick<RunRow, 'id' | 'organizationId'>[]> {
  return database
    .selectFrom('roundRuns')
    .innerJoin(
      'organizationModules',
      'organizationModules.organizationId',
      'roundRuns.organizationId',
    )
    .select(['id', 'roundRuns.organizationId'])
    .where('module', '=', 'rounds')
    .where('status', '=', 'in_progress')
    .where('deadlineAt', '<=', now)
    .execute();
}

export async function insertRun(
  { database, organizationId }: OrganizationScope,
  route: StoredRoute,
  run: Pick<RunRow, 'id' | 'guardId' | 'status' | 'startedAt' | 'deadlineAt'> & Partial<RunRow>,
): Promise<void> {
  await database
    .insertInto('roundRuns')
    .values({
      ...run,
      organizationId,
      routeId: route.id,
      routeVersion: route.version,
      routeName: route.name,
      checkpointCount: route.checkpoints.length,
      visitCount: 0,
      isFlagged: false,
    })
    .execute();
}

export async function updateRuns(
  { database, organizationId }: OrganizationScope,
  filter: { id: string } | { guardId: string },
  changes: Updateable<RunRow>,
): Promise<void> {
  await database
    .updateTable('roundRuns')
    .set(changes)
    .where(({ and }) => and({ ...filter, organizationId }))
    .execute();
}

export async function deleteRun(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('roundRuns')
    .where(({ and }) => and({ organizationId, id }))
    .execute();
}
