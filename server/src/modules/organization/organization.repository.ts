import { MODULE_KEYS, type ModuleKey, type OrganizationRecord } from '@gatefold/contract';
import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';

export async function insertOrganization(
  database: Database,
  organization: Insertable<Tables['organizations']>,
): Promise<void> {
  await database.insertInto('organizations').values(organization).execute();
}

export async function getOrganization({
  database,
  organizationId,
}: OrganizationScope): Promise<OrganizationRecord> {
  const [organization, moduleRows] = await Promise.all([
    database
      .selectFrom('organizations')
      .selectAll()
      .where('id', '=', organizationId)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('organizationModules')
      .select('module')
      .where('organizationId', '=', organizationId)
      .execute(),
  ]);
  return {
    ...organization,
    modules: MODULE_KEYS.filter(key => moduleRows.some(row => row.module === key)),
  };
}

/** Locks the row, also when `changes` is empty. */
export async function updateOrganizationRow(
  { database, organizationId }: OrganizationScope,
  changes: Updateable<Tables['organizations']>,
): Promise<void> {
  await database
    .updateTable('organizations')
    .set(expression => ({ ...changes, createdAt: expression.ref('createdAt') }))
    .where('id', '=', organizationId)
    .execute();
}

export async function replaceModules(
  { database, organizationId }: OrganizationScope,
  modules: readonly ModuleKey[],
): Promise<void> {
  await database
    .deleteFrom('organizationModules')
    .where('organizationId', '=', organizationId)
    .execute();
  await insertRows(
    database,
    'organizationModules',
    modules.map(module => ({ organizationId, module })),
  );
}
