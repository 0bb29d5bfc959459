import { sql, type Kysely } from 'kysely';
import { getErrorCode } from '../utils/errors';

// Released migrations depend on the DDL that this file produces: add to it, and change nothing.

export type MigrationDatabase = Kysely<unknown>;

type Column = {
  type: string;
  isNullable?: boolean;
  defaultValue?: string | number | boolean;
  foreignKey?: { table: string; onDelete: 'restrict' | 'cascade' };
};

type TableDefinition = {
  columns: Record<string, Column>;
  /** Default: an added `id` column. */
  primaryKey?: string[];
  /** An index is named `<table>_<key>`. */
  indexes?: Record<string, string[]>;
  uniqueIndexes?: Record<string, string[]>;
};

const ID_TYPE = 'char(36) character set ascii collate ascii_bin';
const GLOBAL_TABLES = ['organizations', 'users'];

export const column = {
  id: { type: ID_TYPE },
  instant: { type: 'datetime(3)' },
  date: { type: 'date' },
  integer: { type: 'integer' },
  bigInteger: { type: 'bigint' },
  double: { type: 'double' },
  boolean: { type: 'boolean' },
  /** Read and written as JSON text. */
  json: { type: 'json' },
  longText: { type: 'mediumtext' },
  /** Read and written as a decimal string. */
  decimal: (precision: number, scale: number): Column => ({
    type: `decimal(${precision},${scale})`,
  }),
  /** Compared without regard to letter case or accents. */
  text: (length: number): Column => ({ type: `varchar(${length})` }),
  /** Compared exactly: enum values, codes, hashes and e-mail addresses. */
  binaryText: (length: number): Column => ({ type: `varchar(${length}) collate utf8mb4_bin` }),
  /** A key to an organization's table includes `organization_id`, so it cannot leave the organization. */
  reference: (table: string, onDelete: 'restrict' | 'cascade' = 'restrict'): Column => ({
    type: ID_TYPE,
    foreignKey: { table, onDelete },
  }),
};

export const allowNull = (definition: Column): Column => ({ ...definition, isNullable: true });

export const setDefault = (definition: Column, defaultValue: Column['defaultValue']): Column => ({
  ...definition,
  defaultValue,
});

/** Safe to repeat. */
export async function createIndexes(
  database: MigrationDatabase,
  table: string,
  indexes: Record<string, string[]>,
  isUnique: boolean,
): Promise<void> {
  for (const [name, columns] of Object.entries(indexes)) {
    const builder = database.schema.createIndex(`${table}_${name}`).on(table).columns(columns);
    try {
      await (isUnique ? builder.unique() : builder).execute();
    } catch (error) {
      if (getErrorCode(error) !== 'ER_DUP_KEYNAME') throw error;
    }
  }
}

/** Safe to repeat, because MySQL cannot roll back the DDL of an interrupted migration. */
export async function createTable(
  database: MigrationDatabase,
  table: string,
  definition: TableDefinition,
): Promise<void> {
  const columns: Record<string, Column> = definition.primaryKey
    ? definition.columns
    : { id: column.id, ...definition.columns };
  let builder = database.schema
    .createTable(table)
    .ifNotExists()
    .addPrimaryKeyConstraint(`${table}_primary`, (definition.primaryKey ?? ['id']) as never[])
    .modifyEnd(sql`engine=InnoDB default charset=utf8mb4 collate=utf8mb4_unicode_520_ci`);

  for (const [name, { type, isNullable, defaultValue, foreignKey }] of Object.entries(columns)) {
    builder = builder.addColumn(name, sql.raw(type), columnBuilder => {
      const constrained = isNullable ? columnBuilder : columnBuilder.notNull();
      return defaultValue === undefined ? constrained : constrained.defaultTo(defaultValue);
    }) as typeof builder;
    if (foreignKey) {
      const scope = GLOBAL_TABLES.includes(foreignKey.table) ? [] : ['organization_id'];
      builder = builder.addForeignKeyConstraint(
        `${table}_${name}_fk`,
        [...scope, name] as never[],
        foreignKey.table,
        [...scope, 'id'],
        constraint => constraint.onDelete(foreignKey.onDelete),
      );
    }
  }
  await builder.execute();
  await createIndexes(database, table, definition.uniqueIndexes ?? {}, true);
  await createIndexes(database, table, definition.indexes ?? {}, false);
}

/** Adds `organization_id`, and the unique index that other tables of the organization refer to. */
export function createOrganizationTable(
  database: MigrationDatabase,
  table: string,
  definition: TableDefinition,
): Promise<void> {
  return createTable(database, table, {
    ...definition,
    columns: { organization_id: column.reference('organizations'), ...definition.columns },
    uniqueIndexes: {
      ...(!definition.primaryKey && { scoped_id: ['organization_id', 'id'] }),
      ...definition.uniqueIndexes,
    },
  });
}
