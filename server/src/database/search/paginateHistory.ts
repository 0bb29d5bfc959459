import { addMilliseconds, type Page, type PageQuery } from '@gatefold/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../../context';
import { listIds } from '../../utils/collections';
import { buildPage, paginate, resolvePageBounds, selectPage } from '../paginate';
import { isOneOf } from '../queries';
import { CANDIDATE_LIMIT, findRarestPrefixes, listCandidates } from './findCandidates';
import { selectRecords } from './indexRecords';
import { matchesSearch } from './searchCondition';
import { findCoverage } from './searchCoverage';
import { getPeriod, getPeriodStart, type HistorySource } from './searchSources';

/** If the list's filters keep a smaller share of the candidates, their own index is the better one. */
const MINIMUM_MATCH_RATIO = 0.03;

type HistoryOptions = {
  /** The bounds of the time filter that the query has. `end` is exclusive. */
  start?: Date;
  end?: Date;
  /** Replaces `matchesSearch` of the source, and must not match more than that does. */
  searchCondition?: Expression<SqlBool>;
  /** For a query with so few rows that a scan is faster than a look-up in the organization's index. */
  skipsIndex?: boolean;
};

/** The records from `start` to the previous segment. Without `ids`, they are scanned. */
type Segment = { start: Date; ids?: string[] };

const getLatest = (...times: Date[]): Date => new Date(Math.max(...times.map(Number)));

function buildSearchCondition(source: HistorySource, search: string): Expression<SqlBool> {
  const { exactKey } = source;
  const condition = matchesSearch(source, search);
  return exactKey
    ? sql`(${condition} or ${sql.ref(exactKey.column)} = ${exactKey.normalize(search)})`
    : condition;
}

async function listExactKeyIds(
  scope: OrganizationScope,
  { table, exactKey }: HistorySource,
  search: string,
): Promise<string[]> {
  if (!exactKey) return [];
  const rows = await selectRecords(scope, table)
    .where(sql.ref(exactKey.column), '=', exactKey.normalize(search))
    .execute();
  return listIds(rows);
}

/** Divides the indexed time from `start` to before `end`, latest first, with one look-up a segment. */
async function* iterateSegments(
  scope: OrganizationScope,
  source: HistorySource,
  search: string,
  { start, end }: { start: Date; end: Date },
): AsyncGenerator<Segment, void> {
  const lastPeriod = getPeriod(source, addMilliseconds(end, -1));
  const periodCount = lastPeriod - getPeriod(source, start) + 1;
  let periods = Array.from({ length: periodCount }, (_, index) => lastPeriod - index);
  const [prefixes, exactKeyIds] = await Promise.all([
    findRarestPrefixes(scope, { source, search, periods }),
    listExactKeyIds(scope, source, search),
  ]);

  while (prefixes && periods.length > 0) {
    const candidates = await listCandidates(scope, { source, search, periods }, prefixes);
    const incompletePeriod = candidates[CANDIDATE_LIMIT - 1]?.period ?? -1;
    const isScanned = incompletePeriod === periods[0];
    const firstPeriod = isScanned ? incompletePeriod : incompletePeriod + 1;
    const ids = candidates.filter(({ period }) => period >= firstPeriod).map(term => term.recordId);
    yield {
      start: getLatest(start, getPeriodStart(source, firstPeriod)),
      ids: isScanned ? undefined : [...ids, ...exactKeyIds],
    };
    periods = periods.filter(period => period < firstPeriod);
  }
}

/**
 * `paginate` for a history, newest first. `query` selects from the source's table and joins its
 * references. A search goes back in time: it scans the records that are not indexed yet, looks up
 * the indexed ones, and scans those that are older than the index.
 */
export async function paginateHistory<Tables, Table extends keyof Tables, Row>(
  scope: OrganizationScope,
  source: HistorySource,
  query: SelectQueryBuilder<Tables, Table, Row>,
  filter: PageQuery & { search?: string },
  options: HistoryOptions = {},
): Promise<Page<Row>> {
  const { search } = filter;
  const timeColumn = `${source.table}.${source.history.timeColumn}`;
  const sortColumns: object = { [timeColumn]: 'instant', [`${source.table}.id`]: 'id' };
  if (!search) return paginate(query, filter, 'desc', sortColumns);

  const { rowLimit, cursorValues } = resolvePageBounds(filter, sortColumns);
  const matches = query.where(options.searchCondition ?? buildSearchCondition(source, search));
  const rows: Row[] = [];
  const start = options.start ?? new Date(0);
  let end = cursorValues ? addMilliseconds(cursorValues[0] as Date, 1) : options.end;
  const needsRowsFrom = (time: Date): boolean => rows.length < rowLimit && (!end || time < end);

  async function loadSegment({ start, ids }: Segment): Promise<number> {
    if (!needsRowsFrom(start)) return 0;
    let segmentQuery = matches.where(sql.ref(timeColumn), '>=', start);
    if (end) segmentQuery = segmentQuery.where(sql.ref(timeColumn), '<', end);
    if (ids) segmentQuery = segmentQuery.where(isOneOf(`${source.table}.id`, ids));
    end = start;
    if (ids?.length === 0) return 0;
    const bounds = { rowLimit: rowLimit - rows.length, cursorValues };
    const segmentRows = await selectPage(segmentQuery, bounds, 'desc', sortColumns).execute();
    rows.push(...(segmentRows as Row[]));
    return segmentRows.length;
  }

  const coverage = !options.skipsIndex && (await findCoverage(scope, source));
  if (coverage) {
    await loadSegment({ start: coverage.indexedUntil });
    const indexedStart = getLatest(start, coverage.indexedFrom);
    const segments =
      end && needsRowsFrom(indexedStart)
        ? iterateSegments(scope, source, search, { start: indexedStart, end })
        : [];
    for await (const segment of segments) {
      const candidateCount = segment.ids?.length ?? CANDIDATE_LIMIT;
      const matchCount = await loadSegment(segment);
      if (!needsRowsFrom(indexedStart)) break;
      if (matchCount < Math.floor(candidateCount * MINIMUM_MATCH_RATIO)) break;
    }
  }
  await loadSegment({ start });
  return buildPage(rows, filter, sortColumns);
}
