import { randomBytes } from 'node:crypto';
import { createDatabase } from '@gatefold/server/database/createDatabase';
import { createMysqlDialect } from '@gatefold/server/database/createMysqlDialect';
import { sql, type RawBuilder } from 'kysely';

export type TemporaryDatabase = { url: string; dropDatabase(): Promise<void> };

/** Creates an empty database on the server of `serverUrl`. The database in that URL is not opened. */
export async function createTemporaryDatabase(serverUrl: string): Promise<TemporaryDatabase> {
  const name = `gatefold_temporary_${randomBytes(6).toString('hex')}`;
  const buildUrl = (pathname: string): string =>
    Object.assign(new URL(serverUrl), { pathname }).href;

  async function executeStatement(statement: RawBuilder<unknown>): Promise<void> {
    const server = createDatabase(createMysqlDialect(buildUrl('/')));
    await statement.execute(server).finally(() => server.destroy());
  }

  await executeStatement(sql`create database ${sql.raw(name)}`);
  return {
    url: buildUrl(`/${name}`),
    dropDatabase: () => executeStatement(sql`drop database ${sql.raw(name)}`),
  };
}
