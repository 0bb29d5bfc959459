import { Migrator } from 'kysely';
import { migrations } from './migrations';
import type { Database } from './tables';

/** Kysely holds a database lock while it migrates, so several processes can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
