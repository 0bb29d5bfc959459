import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { FileResponse } from '../modules/serverModule';

export type CsvColumn<Row> = {
  header: string;
  getValue(row: Row): string | number | null;
  /** For decimal strings, whose minus sign must not be escaped. */
  isNumeric?: boolean;
};

const BYTE_ORDER_MARK = '\ufeff';

/** A leading apostrophe makes a spreadsheet read the cell as text. */
function escapeFormula(value: string | number | null): string | number | null {
  return typeof value === 'string' && /^[=+\-@\t\r＝＋－＠]/.test(value) ? `'${value}` : value;
}

/** Streams UTF-8 CSV, one page of rows at a time. */
export function createCsvResponse<Row>(
  fileName: string,
  columns: readonly CsvColumn<Row>[],
  pages: AsyncIterable<readonly Row[]>,
): FileResponse {
  // Spreadsheets in many locales also split cells at a semicolon.
  const formatRecords = (records: unknown[][]): string =>
    stringify(records, { record_delimiter: 'windows', quoted_match: /[\r\n;]/ });

  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatRecords([columns.map(column => column.header)]);
    for await (const rows of pages) {
      yield formatRecords(
        rows.map(row =>
          columns.map(column =>
            column.isNumeric ? column.getValue(row) : escapeFormula(column.getValue(row)),
          ),
        ),
      );
    }
  }

  return {
    content: Readable.from(generateChunks(), { objectMode: false }),
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${fileName}"`,
    },
  };
}
