import { sql } from 'kysely';
import { hasMysql } from './testServer';

const COORDINATE_COLUMN_PATTERN = /^(lat|lng)$|(Lat|Lng)$/;

/** Every row of every table. The database names the tables, so a new module needs no entry here. */
export async function readAllRows(database) {
  const tableQuery = hasMysql
    ? sql`show tables`
    : sql`select name from sqlite_master where type = 'table'`;
  const tables = (await tableQuery.execute(database)).rows.map(row => Object.values(row)[0]);
  const results = await Promise.all(
    tables.map(async table => {
      const rows = await database.selectFrom(table).selectAll().execute();
      return rows.map(values => ({ table, values, text: JSON.stringify(values) }));
    }),
  );
  return results.flat();
}

export function listRowsContaining(rows, texts) {
  return rows.filter(row =>
    texts.some(text => row.text.toLowerCase().includes(text.toLowerCase())),
  );
}

/** A position belongs to the first member that its row names, or else to the owner of its parent row. */
export function listPositionRows(rows, memberId) {
  const rowsById = new Map(rows.map(row => [row.values.id, row]));

  function findOwnerId({ values: { id, organizationId, ...values } }, depth = 0) {
    const references = Object.values(values).flatMap(value => (value && rowsById.get(value)) || []);
    const member = references.find(row => row.table === 'members');
    return (
      member?.values.id ?? (depth < 3 && references[0] && findOwnerId(references[0], depth + 1))
    );
  }

  return rows.filter(
    row =>
      Object.entries(row.values).some(
        ([column, value]) => COORDINATE_COLUMN_PATTERN.test(column) && value !== null,
      ) && findOwnerId(row) === memberId,
  );
}

/** The rows that contain none of `texts`, and have no chain of references to a row that does. */
export function listUnrelatedRows(rows, texts) {
  if (texts.length === 0) return rows;
  const relatedRows = new Set(listRowsContaining(rows, texts));
  return listUnrelatedRows(
    rows.filter(row => !relatedRows.has(row)),
    [...relatedRows].flatMap(row => row.values.id ?? []),
  );
}
