import { IMPORT_ROW_LIMIT, type ImportColumn, type ImportError } from '@gatefold/contract';
import Papa from 'papaparse';
import { ApiError } from '../../../http/ApiError';
import { findColumn, type TableColumn } from './vocabulary';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
/** Papa Parse searches ahead for the next delimiter, which is quadratic in a text that has none. */
const PARSE_CHUNK_LENGTH = 64 * 1024;
const MISSING_VALUE_PATTERN = /^([-–—?_=*`.]+|#?n\/[ad]|null|none)$/i;
const TOTAL_LABEL_PATTERN = /^(sub|grand )?total(s|es| general)?[\s:\d]*$/i;

export type TableRow = { row: number; cells: Record<ImportColumn, string> };
export type Table = { rows: TableRow[]; errors: ImportError[]; ignoredColumns: string[] };
type Header = {
  delimiter: string;
  row: number;
  titles: string[];
  columns: (TableColumn | undefined)[];
};

const hasEmailAddress = (cell: string): boolean => /\w@\w/.test(cell);

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('import_encoding_invalid', 'The request body must be UTF-8 text');
  }
}

/** Drops invisible characters, the spreadsheet's `="text"` wrapper and markers such as `N/A`. */
function cleanCell(cell: string): string {
  const text = cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

/** Calls `handleRecord` for each record that is not blank. `row` counts blank records too. */
function parseRecords(
  text: string,
  delimiter: string,
  handleRecord: (cells: string[], row: number, hasQuoteError: boolean) => void,
): void {
  // Papa Parse reads a quote that follows a space as text.
  const paddedQuotedCell = new RegExp(
    `(^|[${delimiter}])[ \\u00a0]*("(?:[^"]|""){0,500}")[ \\u00a0]*(?=[${delimiter}]|$)`,
    'gm',
  );
  let row = 0;
  Papa.parse<string[]>(text.replace(paddedQuotedCell, '$1$2'), {
    delimiter,
    newline: '\n',
    chunkSize: PARSE_CHUNK_LENGTH,
    step({ data, errors }: Papa.ParseStepResult<string[]>) {
      row++;
      const cells = data.map(cell => cell && cleanCell(cell));
      if (cells.some(Boolean)) handleRecord(cells, row, errors.length > 0);
    },
  } as Papa.ParseConfig<string[]>);
}

/** The header is the first row with the most known columns, under any delimiter. */
function findHeader(text: string): Header {
  const candidates: (Header & { knownCount: number })[] = [];
  for (const delimiter of DELIMITERS) {
    parseRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, (titles, row) => {
      const columns = titles.map(findColumn);
      if (columns.some(column => column === 'unit' || column === 'name' || column === 'email'))
        candidates.push({
          delimiter,
          row,
          titles,
          columns,
          knownCount: columns.filter(Boolean).length,
        });
    });
  }
  const [header] = candidates.sort(
    (first, second) => second.knownCount - first.knownCount || first.row - second.row,
  );
  // A row with an e-mail address is data, also when a cell such as "Casa" reads as a column.
  if (!header || header.titles.some(hasEmailAddress))
    throw new ApiError(
      'import_header_missing',
      'No header row names the column unit, name or email',
    );

  const repeatedIndex = header.columns.findIndex(
    (column, index) => column && column !== 'surname' && header.columns.indexOf(column) < index,
  );
  const title = header.titles[repeatedIndex];
  if (title) {
    throw new ApiError(
      'import_column_repeated',
      `Row ${header.row}: header (${title}) repeats an earlier column`,
      { params: { title } },
    );
  }
  return header;
}

function selectCells({ columns }: Header, cells: readonly string[]): TableRow['cells'] {
  const values = { unit: '', name: '', surname: '', email: '', phone: '', role: '', relation: '' };
  cells.forEach((cell, index) => {
    const column = columns[index];
    if (column) values[column] = `${values[column]} ${cell}`.trim();
  });
  return { ...values, name: `${values.name} ${values.surname}`.trim() };
}

/** A header that repeats on each printed page, or a row of totals. */
function isLayoutRow({ titles }: Header, cells: readonly string[]): boolean {
  if (cells.every((cell, index) => cell === titles[index])) return true;
  return TOTAL_LABEL_PATTERN.test(cells.find(Boolean) ?? '') && !cells.some(hasEmailAddress);
}

/** Throws for a fault of the whole table, and lists the faults of single rows. */
export function readTable(bytes: Buffer): Table {
  const text = decodeText(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  const header = findHeader(text);
  const rows: TableRow[] = [];
  const errors: ImportError[] = [];

  parseRecords(text, header.delimiter, (cells, row, hasQuoteError) => {
    if (row < header.row || (!hasQuoteError && isLayoutRow(header, cells))) return;
    if (rows.length + errors.length === IMPORT_ROW_LIMIT) {
      throw new ApiError(
        'import_too_many_rows',
        `The table must have at most ${IMPORT_ROW_LIMIT} rows`,
        { params: { maximum: IMPORT_ROW_LIMIT } },
      );
    }
    if (hasQuoteError) errors.push({ row, code: 'import_quotes_invalid' });
    else if (cells.slice(header.titles.length).some(Boolean))
      errors.push({ row, code: 'import_extra_cells' });
    else rows.push({ row, cells: selectCells(header, cells) });
  });
  return {
    rows,
    errors,
    ignoredColumns: header.titles.filter((title, index) => title && !header.columns[index]),
  };
}
