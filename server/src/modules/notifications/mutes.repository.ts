import { MODULE_KEYS, type ModuleKey } from '@gatefold/contract';
import type { UserContext } from '../../context';
import type { Database } from '../../database/tables';
import { splitIntoChunks } from '../../utils/collections';

const USER_CHUNK_SIZE = 1000;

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

/** Those of `userIds` who have muted `module`. */
export async function listMutingUserIds(
  database: Database,
  userIds: readonly string[],
  module: ModuleKey,
): Promise<string[]> {
  const mutingUserIds = [];
  for (const chunk of splitIntoChunks(userIds, USER_CHUNK_SIZE)) {
    const rows = await database
      .selectFrom('notificationMutes')
      .select('userId')
      .where('userId', 'in', chunk)
      .where('module', '=', module)
      .execute();
    mutingUserIds.push(...rows.map(row => row.userId));
  }
  return mutingUserIds;
}
