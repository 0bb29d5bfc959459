import { MODULE_KEYS, type ModuleKey } from '@gatefold/contract';
import type { UserContext } from '../../context';

export async function listMutedModules({ database, userId }: UserContext): Promise<ModuleKey[]> {
  const rows = await database
    .selectFrom('notificationMutes')
    .select('module')
    .where('userId', '=', userId)
    .execute();
  return MODULE_KEYS.filter(key => rows.some(row => row.module === key));
}

export async function replaceMutedModules(
  { database, userId }: UserContext,
  modules: readonly ModuleKey[],
): Promise<void> {
  await database.deleteFrom('notificationMutes').where('userId', '=', userId).execute();
  if (modules.length === 0) return;
  await database
    .insertInto('notificationMutes')
    .values(modules.map(module => ({ userId, module })))
    .onDuplicateKeyUpdate({ userId })
    .execute();
}
