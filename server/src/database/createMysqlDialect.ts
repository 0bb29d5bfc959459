import { readFileSync } from 'node:fs';
import { CompiledQuery, MysqlDialect, type Dialect } from 'kysely';
import { createPool, type PoolOptions } from 'mysql2';
import { isLoopbackHost } from '../utils/network';
import { adaptMysqlPool } from './adaptMysqlPool';

const DEFAULT_CONNECTION_LIMIT = 20;

/** Per connection. By default MySQL allows 151 connections and 16,382 statements in total. */
const PREPARED_STATEMENT_LIMIT = 100;

const SESSION_STATEMENTS = [
  'set session transaction isolation level read committed',
  // A join buffer, which the optimizer can choose for a tiny table, loses the index order, and a page
  // then sorts the whole history. MySQL runs the first versioned comment, and MariaDB the second.
  "set session /*!80018 optimizer_switch = 'block_nested_loop=off' */ /*M! join_cache_level = 0 */",
];

/** Query parameters: `socketPath`, `connectionLimit`, `sslCa` (a file) and `ssl=disabled`. */
export function parseDatabaseUrl(databaseUrl: string): PoolOptions {
  const { hostname, port, username, password, pathname, searchParams } = new URL(databaseUrl);
  const socketPath = searchParams.get('socketPath') ?? undefined;
  const caFile = searchParams.get('sslCa');
  const isLocal = socketPath !== undefined || isLoopbackHost(hostname);
  const usesTls = caFile !== null || !(isLocal || searchParams.get('ssl') === 'disabled');

  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port || 3306),
    socketPath,
    user: decodeURIComponent(username),
    password: decodeURIComponent(password),
    database: decodeURIComponent(pathname.slice(1)) || undefined,
    connectionLimit: Number(searchParams.get('connectionLimit')) || DEFAULT_CONNECTION_LIMIT,
    ssl: usesTls
      ? { ca: caFile ? readFileSync(caFile) : undefined, verifyIdentity: true }
      : undefined,
    // Without TLS, caching_sha2_password needs the server's key after each server restart.
    allowPublicKeyRetrieval: !usesTls,
  };
}

export function createMysqlDialect(databaseUrl: string): Dialect {
  return new MysqlDialect({
    pool: async () =>
      adaptMysqlPool(
        createPool({
          ...parseDatabaseUrl(databaseUrl),
          charset: 'utf8mb4_unicode_520_ci',
          timezone: 'Z',
          dateStrings: ['DATE'],
          jsonStrings: true,
          maxPreparedStatements: PREPARED_STATEMENT_LIMIT,
        }),
      ),
    async onCreateConnection(connection) {
      for (const statement of SESSION_STATEMENTS)
        await connection.executeQuery(CompiledQuery.raw(statement));
    },
  });
}
