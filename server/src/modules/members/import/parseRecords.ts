import Papa from 'papaparse';

/** Bounds the work and memory that one malformed record can cause. */
const CHUNK_LENGTH = 64 * 1024;
const MISSING_VALUE_PATTERN = /^([-–—?_=*`.]+|#?n\/[ad]|null|none)$/i;

/** Drops invisible characters, the spreadsheet's `="text"` wrapper and markers such as `N/A`. */
function normalizeCell(cell: string): string {
  const text = cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

/** Papa Parse reads a quote that follows a space as text. */
function removeQuotePadding(text: string, delimiter: string): string {
  const paddedCell = new RegExp(
    `(^|[${delimiter}])[ \\u00a0]*("(?:[^"]|""){0,500}")[ \\u00a0]*(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.includes('"') ? text.replace(paddedCell, '$1$2') : text;
}

/**
 * Calls `handleRecord` for each record that is not blank; `index` counts blank records too. It stops
 * at a record with invalid quoting or of excessive length, and returns that record's index.
 */
export function parseRecords(
  text: string,
  delimiter: string,
  handleRecord: (cells: string[], index: number) => void,
): number | undefined {
  let index = 0;
  let malformedIndex: number | undefined;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
    // An error beyond `data` is in the incomplete record that the next chunk parses again.
    const errorIndex = Math.min(errors[0]?.row ?? data.length, data.length);
    for (const record of data.slice(0, errorIndex)) {
      const cells = record.some(Boolean) ? record.map(cell => cell && normalizeCell(cell)) : record;
      if (cells.some(Boolean)) handleRecord(cells, index);
      index++;
    }
    if (errorIndex < data.length || (data.length === 0 && text.length > CHUNK_LENGTH)) {
      malformedIndex = index;
      parser.abort();
    }
  }

  // The library's types omit the chunk options for string input.
  const config = { delimiter, newline: '\n', chunkSize: CHUNK_LENGTH, chunk: handleChunk };
  Papa.parse(removeQuotePadding(text, delimiter), config as Papa.ParseConfig);
  return malformedIndex;
}
