import { sql, type Expression, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { listIds, splitIntoChunks } from '../../utils/collections';
import { buildIndexHint } from '../buildIndexHint';
import { insertRows } from '../queries';
import type { Tables } from '../tables';
import { revokeCoverage } from './searchCoverage';
import { getPeriod, searchSources, type IndexedTable, type SearchSource } from './searchSources';
import { compactText, listPairTerms, listRecordTerms } from './searchTerms';

// Every function of this file runs in the transaction that changes the records.

export const INDEX_BATCH_SIZE = 500;

/** Indexing takes longer than inserting, so an import leaves its rows to `searchIndexJob`. */
const IMMEDIATE_ROW_LIMIT = 100;

/** Each term repeats the text, so without a limit a record's terms would grow quadratically. */
const RECORD_TEXT_LENGTH_LIMIT = 160;

type SourceRow = { id: string; time: Date } & Record<`value${number}`, string | null>;

const listColumns = ({ texts = [], identifiers = [] }: SearchSource): string[] => [
  ...texts,
  ...identifiers,
];

export function selectRecords(
  { database, organizationId }: OrganizationScope,
  table: IndexedTable,
): SelectQueryBuilder<Tables, IndexedTable, { id: string }> {
  return database
    .selectFrom(table)
    .select(sql.ref<string>(`${table}.id`).as('id'))
    .where(sql.ref(`${table}.organizationId`), '=', organizationId);
}

/** The lock keeps a concurrent edit or erasure from being overwritten with the earlier text. */
async function lockSourceRows(
  scope: OrganizationScope,
  source: SearchSource,
  ids: readonly string[],
): Promise<SourceRow[]> {
  const { table, references = {}, history } = source;
  let query = selectRecords(scope, table)
    .select(listColumns(source).map((column, index) => sql.ref(column).as(`value${index}`)))
    .where(sql.ref(`${table}.id`), 'in', ids)
    .modifyEnd(sql`lock in share mode`);
  if (history) query = query.select(sql.ref(`${table}.${history.timeColumn}`).as('time'));
  for (const [joinedTable, column] of Object.entries(references) as [IndexedTable, string][]) {
    query = query.leftJoin(joinedTable, join =>
      join.on(sql.ref(`${joinedTable}.id`), '=', sql.ref(`${table}.${column}`)),
    ) as typeof query;
  }
  return (await query.execute()) as SourceRow[];
}

function buildTermRows(
  organizationId: string,
  source: SearchSource,
  row: SourceRow,
): Tables['searchTerms'][] {
  const values = listColumns(source).map((_, index) => row[`value${index}`] ?? '');
  const textCount = source.texts?.length ?? 0;
  const terms = listRecordTerms(values.slice(0, textCount), values.slice(textCount));
  if (source.hasPairTerms) terms.push(...listPairTerms(terms));
  const text = [...new Set(values)].map(compactText).join('');
  const recordText = text.length > RECORD_TEXT_LENGTH_LIMIT ? null : text;
  const period = getPeriod(source, row.time);
  // The empty term marks a record without text as indexed.
  return (terms.length > 0 ? terms : ['']).map(term => ({
    organizationId,
    source: source.name,
    period,
    term,
    recordId: row.id,
    recordText,
  }));
}

async function deleteTerms(
  { database, organizationId }: OrganizationScope,
  source: SearchSource,
  ids: readonly string[],
): Promise<void> {
  for (const batchIds of splitIntoChunks(ids, INDEX_BATCH_SIZE)) {
    await database
      .deleteFrom('searchTerms')
      .where(({ and }) => and({ organizationId, source: source.name }))
      .where('recordId', 'in', batchIds)
      .execute();
  }
}

/** Replaces the terms of the records `ids`. A deleted record is left with none. */
export async function indexRecords(
  scope: OrganizationScope,
  source: SearchSource,
  ids: readonly string[],
): Promise<void> {
  const { database, organizationId } = scope;
  for (const batchIds of splitIntoChunks(ids, INDEX_BATCH_SIZE)) {
    const rows = await lockSourceRows(scope, source, batchIds);
    await deleteTerms(scope, source, batchIds);
    await insertRows(
      database,
      'searchTerms',
      rows.flatMap(row => buildTermRows(organizationId, source, row)),
    );
  }
}

/** A subquery for `selectRecords`. It is null for a record that is not indexed. */
export function selectAnyTerm(
  { database, organizationId }: OrganizationScope,
  { name, table }: SearchSource,
): Expression<unknown> {
  return database
    .selectFrom('searchTerms')
    .modifyFront(buildIndexHint('search_terms', 'record'))
    .select('term')
    .where(({ and }) => and({ organizationId, source: name }))
    .where('recordId', '=', sql.ref<string>(`${table}.id`))
    .limit(1);
}

/** The indexed records of `source` whose `column` is one of `ids`. */
async function listReferringIds(
  scope: OrganizationScope,
  source: SearchSource,
  column: string,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await selectRecords(scope, source.table)
    .where(sql.ref(column), 'in', ids)
    .where(selectAnyTerm(scope, source), 'is not', null)
    .execute();
  return listIds(rows);
}

/** Call it after inserting the rows `ids`, or after a change that no other table's records show. */
export async function indexTableRows(
  scope: OrganizationScope,
  table: IndexedTable,
  ids: readonly string[],
): Promise<void> {
  for (const source of searchSources.filter(source => source.table === table)) {
    if (source.history || ids.length <= IMMEDIATE_ROW_LIMIT) {
      await indexRecords(scope, source, ids);
    } else {
      await revokeCoverage(scope, source);
      await deleteTerms(scope, source, ids);
    }
  }
}

/** Updates the rows `ids`, and the terms of every record that has one of the changed columns. */
export async function updateIndexedRows<Table extends IndexedTable>(
  scope: OrganizationScope,
  table: Table,
  ids: readonly string[],
  changes: Updateable<Tables[Table]>,
): Promise<void> {
  if (ids.length === 0 || Object.values(changes).every(value => value === undefined)) return;
  await scope.database
    .updateTable<IndexedTable>(table)
    .set(changes)
    .where('organizationId', '=', scope.organizationId)
    .where('id', 'in', ids)
    .execute();

  const isChanged = (column: string): boolean =>
    changes[column.replace(`${table}.`, '') as keyof typeof changes] !== undefined;
  for (const source of searchSources.filter(source => listColumns(source).some(isChanged))) {
    const column = source.references?.[table];
    if (source.table === table) await indexRecords(scope, source, ids);
    if (column)
      await indexRecords(scope, source, await listReferringIds(scope, source, column, ids));
  }
}

/** Deletes the rows whose `column` equals `value`, and their terms. */
export async function deleteIndexedRows<Table extends IndexedTable>(
  scope: OrganizationScope,
  table: Table,
  column: keyof Tables[Table] & string,
  value: string,
): Promise<void> {
  const rows = await selectRecords(scope, table)
    .where(sql.ref(column), '=', value)
    .forUpdate()
    .execute();
  if (rows.length === 0) return;
  const ids = listIds(rows);
  await scope.database.deleteFrom<IndexedTable>(table).where('id', 'in', ids).execute();
  await indexTableRows(scope, table, ids);
}
