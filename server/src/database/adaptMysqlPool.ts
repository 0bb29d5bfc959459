import type { MysqlPool, MysqlPoolConnection } from 'kysely';
import mysql, {
  type FieldPacket,
  type Pool,
  type PoolConnection,
  type RowDataPacket,
} from 'mysql2';
import { isPreparedSql } from './prepareQuery';

type QueryCallback = (error: unknown, result: unknown) => void;

/** `BOOLEAN` is `TINYINT(1)`. A `typeCast` callback would run for every value of every column. */
function convertBooleans(rows: RowDataPacket[], fields: readonly FieldPacket[]): void {
  for (const { name, columnType, columnLength } of fields) {
    if (columnType !== mysql.Types.TINY || columnLength !== 1) continue;
    for (const row of rows) if (row[name] !== null) row[name] = row[name] === 1;
  }
}

/** Kysely's `stream()` is not supported: exports read pages, and hold no connection between them. */
function adaptConnection(connection: PoolConnection): MysqlPoolConnection {
  function runQuery(sqlText: string, parameters: never[], callback: QueryCallback): void {
    function handleResult(error: unknown, rows: RowDataPacket[], fields?: FieldPacket[]): void {
      if (fields) convertBooleans(rows, fields);
      callback(error, rows);
    }
    if (isPreparedSql(sqlText)) connection.execute(sqlText, parameters, handleResult);
    else connection.query(sqlText, parameters, handleResult);
  }
  return { query: runQuery as MysqlPoolConnection['query'], release: () => connection.release() };
}

/** Gives Kysely booleans, and runs the queries of `prepareQuery` as prepared statements. */
export function adaptMysqlPool(pool: Pool): MysqlPool {
  // Kysely recognizes a new connection by its identity.
  const adapters = new WeakMap<PoolConnection, MysqlPoolConnection>();
  return {
    getConnection(callback) {
      pool.getConnection((error, connection) => {
        if (!error && !adapters.has(connection))
          adapters.set(connection, adaptConnection(connection));
        callback(error, adapters.get(connection) as MysqlPoolConnection);
      });
    },
    end: callback => pool.end(callback),
  };
}
