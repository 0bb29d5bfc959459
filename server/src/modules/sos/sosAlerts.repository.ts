import { addMilliseconds, DAY_MS, hasPermission, type Page } from '@gatefold/contract';
import { expressionBuilder, type Insertable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { prepareQuery, type Placeholders, type QueryScope } from '../../database/prepareQuery';
import { countRowsUpToLimit, insertRows, selectIdUnion } from '../../database/queries';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';

const RECENT_PERIOD_MS = 7 * DAY_MS;

const getRecentPeriodStart = ({ clock }: OrganizationContext): Date =>
  addMilliseconds(clock.now(), -RECENT_PERIOD_MS);

function selectAlerts({ database, organizationId }: QueryScope) {
  return database
    .selectFrom('sosAlerts')
    .leftJoin('members as senders', 'senders.id', 'sosAlerts.memberId')
    .leftJoin('members as responders', 'responders.id', 'sosAlerts.responderId')
    .leftJoin('units', 'units.id', 'sosAlerts.unitId')
    .selectAll('sosAlerts')
    .select([
      'senders.fullName as memberName',
      'senders.phone as memberPhone',
      'responders.fullName as responderName',
      'units.label as unitLabel',
    ])
    .where('sosAlerts.organizationId', '=', organizationId);
}

function listResponderConditions(context: MemberContext) {
  const where = expressionBuilder<Tables, 'sosAlerts'>();
  return [
    where('sosAlerts.memberId', '=', context.member.id),
    where('sosAlerts.isOnConsole', '=', true),
    where('sosAlerts.closedAt', '>=', getRecentPeriodStart(context)),
  ];
}

/** Own alerts; with `sos:read` also the console and the last seven days; with `sos:admin` all. */
function selectReadableAlerts(context: MemberContext) {
  const { member } = context;
  const query = selectAlerts(context);
  if (hasPermission(member, 'sos:admin')) return query;
  if (!hasPermission(member, 'sos:read')) return query.where('sosAlerts.memberId', '=', member.id);
  return query.where(({ or }) => or(listResponderConditions(context)));
}

export function listReadableAlerts(
  context: MemberContext,
  filter: RequestQuery<'listSosAlerts'>,
): Promise<Page<StoredSosAlert>> {
  const { member } = context;
  const { view, status } = filter;
  let query = selectReadableAlerts(context);
  if (!view && hasPermission(member, 'sos:read') && !hasPermission(member, 'sos:admin')) {
    const idQueries = listResponderConditions(context).map(condition =>
      selectAlertRows(context).select('id').where(condition),
    );
    query = query.where('sosAlerts.id', 'in', selectIdUnion(context.database, idQueries));
  }
  if (view === 'own') query = query.where('sosAlerts.memberId', '=', member.id);
  else if (view) query = query.where('sosAlerts.isOnConsole', '=', view === 'console');
  if (view === 'recent')
    query = query.where('sosAlerts.createdAt', '>=', getRecentPeriodStart(context));
  if (status) query = query.where('sosAlerts.status', '=', status);
  return paginate(query, filter, 'desc', {
    'sosAlerts.createdAt': 'instant',
    'sosAlerts.id': 'id',
  });
}

export function findReadableAlert(
  context: MemberContext,
  triggerId: string,
): Promise<StoredSosAlert | undefined> {
  return selectReadableAlerts(context)
    .innerJoin('sosTriggers', 'sosTriggers.alertId', 'sosAlerts.id')
    .where('sosTriggers.id', '=', triggerId)
    .executeTakeFirst();
}

const queryAlert = prepareQuery(
  (database, { organizationId, id }: Placeholders<{ organizationId: string; id: string }>) =>
    selectAlerts({ database, organizationId }).where('sosAlerts.id', '=', id),
);

export async function findAlert(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<StoredSosAlert | undefined> {
  return (await queryAlert(database, { organizationId, id })).rows[0];
}

function selectAlertRows({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('sosAlerts').where('organizationId', '=', organizationId);
}

export function lockAlert(scope: OrganizationScope, id: string): Promise<SosAlertRow | undefined> {
  return selectAlertRows(scope).selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function lockActiveAlerts(
  scope: OrganizationScope,
  memberColumn: 'memberId' | 'responderId',
  memberId: string,
): Promise<SosAlertRow[]> {
  return selectAlertRows(scope)
    .selectAll()
    .where(memberColumn, '=', memberId)
    .where('closedAt', 'is', null)
    .forUpdate()
    .execute();
}

/** The members who have taken an alert that is still on the console. */
export async function listAssignedResponderIds(scope: OrganizationScope): Promise<string[]> {
  const rows = await selectAlertRows(scope)
    .select('responderId')
    .distinct()
    .where('isOnConsole', '=', true)
    .execute();
  return rows.flatMap(row => row.responderId ?? []);
}

export function countConsoleAlerts(scope: OrganizationScope): Promise<number> {
  return countRowsUpToLimit(scope.database, selectAlertRows(scope).where('isOnConsole', '=', true));
}

export async function summarizeRecentAlerts(
  context: OrganizationContext,
): Promise<{ alertCount: number; averageResponseTimeMs: number | null }> {
  const { alertCount, average } = await selectAlertRows(context)
    .select(({ fn }) => [
      fn.countAll<number>().as('alertCount'),
      fn.avg<number | null>('responseTimeMs').as('average'),
    ])
    .where('createdAt', '>=', getRecentPeriodStart(context))
    .where('isTest', '=', false)
    .executeTakeFirstOrThrow();
  return { alertCount, averageResponseTimeMs: average === null ? null : Math.round(average) };
}

export function insertAlert(
  { database, organizationId }: OrganizationScope,
  alert: Omit<Insertable<SosAlertRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'sosAlerts', [{ ...alert, organizationId }]);
}

export async function updateAlerts(
  { database, organizationId }: OrganizationScope,
  filter: { id: string } | { memberId: string },
  changes: Partial<SosAlertRow>,
): Promise<void> {
  await database
    .updateTable('sosAlerts')
    .set(expression => ({ ...changes, version: expression('version', '+', 1) }))
    .where(expression => expression.and({ ...filter, organizationId }))
    .execute();
}
