import { IMPORT_ROW_LIMIT, type ImportColumn, type ImportError } from '@gatefold/contract';
import { ApiError } from '../../../http/ApiError';
import { parseRecords } from './parseRecords';
import { findColumn, type TableColumn } from './vocabulary';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const HEADER_SEARCH_ROW_COUNT = 100;
const TOTAL_LABEL_PATTERN = /^(sub|grand )?total(s|es| general)?[\s:\d]*$/i;

export type TableRow = { row: number; cells: Record<ImportColumn, string> };
export type Table = { rows: TableRow[]; errors: ImportError[]; ignoredColumns: string[] };
type Header = {
  delimiter: string;
  row: number;
  bodyOffset: number;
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

/** The header is the first row with the most known columns, under any delimiter. */
function findHeader(text: string): Header {
  const candidates: (Header & { knownCount: number })[] = [];
  let bodyOffset = 0;
  for (const [index, line] of text
    .slice(0, HEADER_SEARCH_LENGTH)
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .entries()) {
    bodyOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      parseRecords(line, delimiter, titles => {
        const columns = titles.map(findColumn);
        if (columns.some(column => column === 'unit' || column === 'name' || column === 'email'))
          candidates.push({
            delimiter,
            row: index + 1,
            bodyOffset,
            titles,
            columns,
            knownCount: columns.filter(Boolean).length,
          });
      });
    }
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

  const firstRow = header.row + 1;
  const malformedIndex = parseRecords(
    text.slice(header.bodyOffset),
    header.delimiter,
    (cells, index) => {
      if (isLayoutRow(header, cells)) return;
      if (rows.length + errors.length === IMPORT_ROW_LIMIT) {
        throw new ApiError(
          'import_too_many_rows',
          `The table must have at most ${IMPORT_ROW_LIMIT} rows`,
          { params: { maximum: IMPORT_ROW_LIMIT } },
        );
      }
      const row = firstRow + index;
      if (cells.slice(header.titles.length).some(Boolean))
        errors.push({ row, code: 'import_extra_cells' });
      else rows.push({ row, cells: selectCells(header, cells) });
    },
  );
  if (malformedIndex !== undefined)
    errors.push({ row: firstRow + malformedIndex, code: 'import_quotes_invalid' });
  return {
    rows,
    errors,
    ignoredColumns: header.titles.filter((title, index) => title && !header.columns[index]),
  };
}
