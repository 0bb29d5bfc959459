import {
  MysqlQueryCompiler,
  SqliteDialect,
  type QueryCompiler,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import Libsql from 'libsql';
import { decodeValue, encodeParameter, translateSql } from './sqliteTranslation';

/** SQLite names the columns of a violated unique index, where MySQL names the index. */
function findUniqueIndexName(connection: Libsql.Database, message: string): string {
  const columns = [...message.matchAll(/(\w+)\.(\w+)/g)];
  const definition = `on \`${columns[0]?.[1]}\` (${columns.map(match => `\`${match[2]}\``).join(', ')})`;
  const index = connection
    .prepare("select name from sqlite_master where sql like 'create unique%' and instr(sql, ?)")
    .get([definition]);
  const { name } = (index ?? {}) as { name?: string };
  // A repeated id also violates the `scoped_id` index, which SQLite checks first.
  return name && !name.endsWith('_scoped_id') ? name : 'PRIMARY';
}

function convertToMysqlError(connection: Libsql.Database, error: Error, sqlText: string): Error {
  const createError = (code: string, message = error.message): Error =>
    Object.assign(new Error(message), { code });
  if (error.message.includes('UNIQUE constraint')) {
    return createError(
      'ER_DUP_ENTRY',
      `Duplicate entry for key '${findUniqueIndexName(connection, error.message)}'`,
    );
  }
  if (error.message.includes('FOREIGN KEY constraint')) {
    return createError(
      sqlText.startsWith('delete') ? 'ER_ROW_IS_REFERENCED_2' : 'ER_NO_REFERENCED_ROW_2',
    );
  }
  return error;
}

function prepareStatement(connection: Libsql.Database, mysqlText: string): SqliteStatement {
  const statement = connection.prepare(translateSql(mysqlText));
  const columns = statement.columns();

  function readRows(parameters: readonly unknown[]): unknown[] {
    const rows = statement.raw().all(parameters.map(encodeParameter)) as unknown[][];
    return rows.map(row =>
      Object.fromEntries(
        columns.map(({ name, type }, index) => [name, decodeValue(row[index], type)]),
      ),
    );
  }

  return {
    reader: columns.length > 0,
    all: readRows,
    iterate: parameters => readRows(parameters).values(),
    run(parameters) {
      try {
        return statement.run(parameters.map(encodeParameter));
      } catch (error) {
        throw convertToMysqlError(connection, error as Error, mysqlText);
      }
    },
  };
}

function openDatabase(): SqliteDatabase {
  const connection = new Libsql(':memory:');
  connection.exec('pragma foreign_keys = on');
  return {
    prepare: mysqlText => prepareStatement(connection, mysqlText),
    close: () => connection.close(),
  };
}

/** Runs the server's MySQL queries on in-memory SQLite. Its one connection serializes transactions. */
export class InMemoryDialect extends SqliteDialect {
  constructor() {
    super({ database: async () => openDatabase() });
  }

  override createQueryCompiler(): QueryCompiler {
    return new MysqlQueryCompiler();
  }
}
