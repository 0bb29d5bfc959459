import type { ModuleKey } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';

/** For jobs and hooks. A request has `context.member.modules`. */
export async function isModuleEnabled(
  { database, organizationId }: OrganizationScope,
  module: ModuleKey,
): Promise<boolean> {
  const row = await database
    .selectFrom('organizationModules')
    .select('module')
    .where('organizationId', '=', organizationId)
    .where('module', '=', module)
    .executeTakeFirst();
  return row !== undefined;
}
