import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../tables';
import type { SearchSource } from './searchSources';

type Coverage = Pick<Tables['searchCoverage'], 'indexedFrom' | 'indexedUntil'>;

export function findCoverage(
  { database, organizationId }: OrganizationScope,
  source: SearchSource,
): Promise<Coverage | undefined> {
  return database
    .selectFrom('searchCoverage')
    .select(['indexedFrom', 'indexedUntil'])
    .where(({ and }) => and({ organizationId, source: source.name }))
    .executeTakeFirst();
}

/** `addition` must adjoin or overlap the stored coverage. */
export async function extendCoverage(
  { database, organizationId }: OrganizationScope,
  source: SearchSource,
  addition: Coverage,
): Promise<void> {
  await database
    .insertInto('searchCoverage')
    .values({ organizationId, source: source.name, ...addition })
    .onDuplicateKeyUpdate({ indexedUntil: addition.indexedUntil })
    .execute();
}

export async function truncateCoverage(
  { database, organizationId }: OrganizationScope,
  source: SearchSource,
  indexedFrom: Date,
): Promise<void> {
  await database
    .updateTable('searchCoverage')
    .set({ indexedFrom, indexedUntil: sql`greatest(indexed_until, ${indexedFrom})` })
    .where(({ and }) => and({ organizationId, source: source.name }))
    .where('indexedFrom', '<', indexedFrom)
    .execute();
}

/** Makes searches scan `source`. Requires a transaction, until whose end `extendCoverage` waits. */
export async function revokeCoverage(
  scope: OrganizationScope,
  source: SearchSource,
): Promise<void> {
  // Deleting a missing row would lock nothing.
  await extendCoverage(scope, source, { indexedFrom: new Date(0), indexedUntil: new Date(0) });
  await scope.database
    .deleteFrom('searchCoverage')
    .where(({ and }) => and({ organizationId: scope.organizationId, source: source.name }))
    .execute();
}
