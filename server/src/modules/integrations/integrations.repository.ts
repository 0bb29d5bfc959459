import type {
  IntegrationEventRecord,
  IntegrationRecord,
  ModuleKey,
  Page,
  PageQuery,
} from '@gatefold/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';

type IntegrationRow = Tables['integrations'];
type EventRow = Tables['integrationEvents'];
type AuthenticatedIntegration = Pick<
  IntegrationRow,
  'id' | 'organizationId' | 'accessPointId' | 'lastSeenAt'
> & { timeZone: string; modules: ModuleKey[] };

function selectIntegrations({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('integrations')
    .leftJoin('accessPoints', 'accessPoints.id', 'integrations.accessPointId')
    .selectAll('integrations')
    .select('accessPoints.name as accessPointName')
    .where('integrations.organizationId', '=', organizationId);
}

export function listIntegrations(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<IntegrationRecord>> {
  return paginate(selectIntegrations(scope), pageQuery, 'asc', {
    'integrations.name': 'text',
    'integrations.id': 'id',
  });
}

export function findIntegration(
  scope: OrganizationScope,
  id: string,
): Promise<IntegrationRecord | undefined> {
  return selectIntegrations(scope).where('integrations.id', '=', id).executeTakeFirst();
}

/** Everything that authorizes an equipment request, in one query. A revoked key finds nothing. */
export async function findIntegrationByKeyHash(
  database: Database,
  keyHash: string,
): Promise<AuthenticatedIntegration | undefined> {
  const row = await database
    .selectFrom('integrations')
    .innerJoin('organizations', 'organizations.id', 'integrations.organizationId')
    .select([
      'integrations.id',
      'organizationId',
      'accessPointId',
      'lastSeenAt',
      'timeZone',
      sql<
        string | null
      >`(select group_concat(module) from organization_modules where organization_id = organizations.id)`.as(
        'modules',
      ),
    ])
    .where(({ and }) => and({ keyHash, status: 'active' }))
    .executeTakeFirst();
  return row && { ...row, modules: (row.modules?.split(',') ?? []) as ModuleKey[] };
}

export function insertIntegration(
  { database, organizationId }: OrganizationScope,
  integration: Omit<Insertable<IntegrationRow>, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'integrations', [{ ...integration, organizationId }]);
}

/** Resolves to false when the integration is revoked. */
export async function updateActiveIntegration(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<IntegrationRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('integrations')
    .set({ status: 'active', ...changes })
    .where(({ and }) => and({ organizationId, id, status: 'active' }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

function selectEvents({ database, organizationId }: OrganizationScope, integrationId: string) {
  return database
    .selectFrom('integrationEvents')
    .selectAll()
    .where(({ and }) => and({ organizationId, integrationId }));
}

const parseEvent = (row: EventRow): IntegrationEventRecord => ({
  ...row,
  payload: JSON.parse(row.payload),
});

export async function listIntegrationEvents(
  scope: OrganizationScope,
  integrationId: string,
  pageQuery: PageQuery,
): Promise<Page<IntegrationEventRecord>> {
  const events = selectEvents(scope, integrationId).modifyFront(
    buildIndexHint('integration_events', 'at'),
  );
  const page = await paginate(events, pageQuery, 'desc', { at: 'instant', id: 'id' });
  return { ...page, items: page.items.map(parseEvent) };
}

export async function findEventByIdempotencyHash(
  scope: OrganizationScope,
  integrationId: string,
  idempotencyHash: string,
): Promise<IntegrationEventRecord | undefined> {
  const row = await selectEvents(scope, integrationId)
    .where('idempotencyHash', '=', idempotencyHash)
    .executeTakeFirst();
  return row && parseEvent(row);
}

export function insertIntegrationEvent(
  { database, organizationId }: OrganizationScope,
  event: Omit<EventRow, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'integrationEvents', [{ ...event, organizationId }]);
}
