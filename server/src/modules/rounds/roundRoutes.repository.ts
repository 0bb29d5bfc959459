import type { Checkpoint, Page, PageQuery } from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import type { Tables } from '../../database/tables';
import { requireFound } from '../../http/ApiError';

/** No response schema declares `labelText`, so it leaves the server on the printable page only. */
export type StoredCheckpoint = Checkpoint & { labelText: string | null };
export type StoredRoute = Tables['roundRoutes'] & { checkpoints: StoredCheckpoint[] };

/** Default `version`: each route's current one. */
function selectRoutes({ database, organizationId }: OrganizationScope, version?: number) {
  return database
    .selectFrom('roundRoutes')
    .innerJoin('roundRouteVersions as versions', 'versions.routeId', 'roundRoutes.id')
    .select([
      'id',
      'roundRoutes.organizationId',
      'name',
      'archivedAt',
      'versions.version',
      'checkpoints',
    ])
    .where('roundRoutes.organizationId', '=', organizationId)
    .where('versions.version', '=', version ?? (({ ref }) => ref('roundRoutes.version')));
}

function parseRoute(row: Tables['roundRoutes'] & { checkpoints: string }): StoredRoute {
  return { ...row, checkpoints: JSON.parse(row.checkpoints) };
}

export async function listRoutes(
  scope: OrganizationScope,
  pageQuery: PageQuery,
): Promise<Page<StoredRoute>> {
  const page = await paginate(
    selectRoutes(scope).where('archivedAt', 'is', null),
    pageQuery,
    'asc',
    {
      name: 'text',
      id: 'id',
    },
  );
  return { ...page, items: page.items.map(parseRoute) };
}

/** Also finds an archived route. */
export async function findRoute(
  scope: OrganizationScope,
  id: string,
  version?: number,
): Promise<StoredRoute | undefined> {
  const row = await selectRoutes(scope, version).where('id', '=', id).executeTakeFirst();
  return row && parseRoute(row);
}

/** Serializes changes to a route and its schedules, and the choice of the run for each occurrence. */
export async function lockRoute(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<void> {
  await database
    .selectFrom('roundRoutes')
    .select('version')
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .forUpdate()
    .execute();
}

export async function insertRoute(
  { database }: OrganizationScope,
  { checkpoints, ...route }: StoredRoute,
): Promise<void> {
  await database.insertInto('roundRoutes').values(route).execute();
}

export async function insertRouteVersion(
  { database, organizationId }: OrganizationScope,
  { id, version, checkpoints }: StoredRoute,
): Promise<void> {
  await database
    .insertInto('roundRouteVersions')
    .values({ organizationId, routeId: id, version, checkpoints: JSON.stringify(checkpoints) })
    .execute();
}

export async function updateRouteRow(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<Tables['roundRoutes']>,
): Promise<void> {
  await database
    .updateTable('roundRoutes')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export async function getActiveRoute(scope: OrganizationScope, id: string): Promise<StoredRoute> {
  const route = await findRoute(scope, id);
  return requireFound(route?.archivedAt ? undefined : route, `round route (${id})`);
}
