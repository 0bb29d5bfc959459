import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createTestOrganization,
  expectError,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

const RECORDS = [
  ['unit', 'name', 'email', 'phone', 'role', 'relation'],
  ['A-1', 'José Peña', 'jose@example.com', '+525512345678', 'owner', 'owner'],
  ['1102', 'Muñoz, Raúl "Rulo"', '', '5512345670', 'resident', 'household'],
  ['', 'Carlos Díaz', 'carlos@example.com', '', 'security', ''],
];

const quoteCell = cell => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const formatTable = (records, delimiter = ',', newline = '\n') =>
  records.map(cells => cells.map(quoteCell).join(delimiter)).join(newline);
const CLEAN_TABLE = formatTable(RECORDS);

const sendPreview = body =>
  organization.admin.send('importMembers', { query: { dryRun: true }, body });

async function expectCleanResult(table) {
  const { body } = await sendPreview(table);
  expect(body.errors, body.detail).toEqual([]);
  expect(
    body.rows.map(row =>
      [row.unitLabel, row.fullName, row.email, row.phone, row.role?.key, row.relation].map(
        value => value ?? '',
      ),
    ),
  ).toEqual(RECORDS.slice(1));
}

describe('gives the result of the clean table', () => {
  test('for any delimiter, line ending, column order, padding and title', async () => {
    const layouts = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      padding: fc.constantFrom('', ' ', '\u00a0'),
      prefix: fc.constantFrom(
        '',
        '\ufeff',
        'Residents, January; 2027\n\n',
        'Nombre:\tLos Encinos\n',
        'sep=;\n',
      ),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    });
    await fc.assert(
      fc.asyncProperty(layouts, ({ delimiter, newline, padding, prefix, order }) => {
        const records = RECORDS.map(cells => order.map(index => cells[index]));
        return expectCleanResult(
          prefix + formatTable(records, padding + delimiter + padding, newline),
        );
      }),
      { seed: 2027, numRuns: 60 },
    );
  });

  test.each([
    [
      'Spanish headers',
      /^.*/,
      'UNIDAD,Nombre completo,Correo electrónico (opcional),Teléfono,Rol,Relación',
    ],
    ['Spanish values', 'owner,owner', 'PROPIETARIA,Dueño'],
    ['an address in capitals', 'jose@example.com', 'JOSE@Example.com'],
    ['decomposed accents', 'José Peña', 'José Peña'.normalize('NFD')],
    ['invisible characters', 'A-1', '\u200bA-1\u202c'],
    ['full-width letters', 'security', 'ｓｅｃｕｒｉｔｙ'],
    ['a formatted phone number', '+525512345678', "'+52 (55) 1234-5678"],
    ['a phone number with thousands separators', '5512345670', '"5,512,345,670"'],
    ['whole numbers with a decimal zero', /1102|5512345670/g, '$&.0'],
    ['a number wrapped as text', '1102', '="1102"'],
    ['markers for missing values', ',,security,', ',N/A,security,-'],
    ['a row without its last empty cell', 'security,', 'security'],
    ['rows of empty cells', /$/, '\n,,,,,\n,,,,,\n'],
    ['a repeated header', '\n1102', `\n${RECORDS[0]}\n1102`],
    ['a row of totals', /$/, '\nTotal,3,,,,'],
    ['a Markdown fence', /.+/s, '```csv\n$&\n```'],
  ])('for %s', (_name, pattern, replacement) =>
    expectCleanResult(CLEAN_TABLE.replace(pattern, replacement)),
  );
});

test('joins surname columns and reports unknown columns', async () => {
  const { body } = await sendPreview(
    'Apellido paterno;Apellido materno;Nombre(s);Notas\nRuiz;Paz;Ana;x',
  );
  expect(body).toMatchObject({ rows: [{ fullName: 'Ana Ruiz Paz' }], ignoredColumns: ['Notas'] });
});

test.each([
  ['A-1,Ana,ana@example,,,', 'email', 'invalid_email'],
  ['A-1,Ana,,call me,,', 'phone', 'invalid_phone'],
  ['A-1,Ana,,5.25512E+11,,', 'phone', 'import_number_formatted'],
  ['1 102,Ana,,,,', 'unit', 'import_unit_ambiguous'],
  ['1.01E+02,Ana,,,,', 'unit', 'import_unit_ambiguous'],
  ['A-1,Ana,,,chef,', 'role', 'import_role_unknown'],
  ['A-1,Ana,,,,friend', 'relation', 'import_relation_unknown'],
  ['A-1,,,5512345678,,', 'name', 'required'],
  ['A-1,Ana\u0000,,,,', 'name', 'invalid_characters'],
  [`${'A'.repeat(61)},Ana,,,,`, 'unit', 'too_long'],
  ['A-1,Ruiz, Ana,ana@example.com,,owner,owner', undefined, 'import_extra_cells'],
  ['A-1,"Ana,,,,\nA-2,Luz,,,,', undefined, 'import_quotes_invalid'],
])('reports %j with its spreadsheet row number', async (line, column, code) => {
  const { body } = await sendPreview(`Residents\n${RECORDS[0]}\nB-1,"Leo\nPaz"\n\n${line}`);
  expect(body.errors.map(error => [error.row, error.column, error.code])).toEqual([
    [5, column, code],
  ]);
  expect(body.rows).toMatchObject([{ row: 3, fullName: 'Leo Paz' }]);
});

test.each([
  ['an empty body', '', 422, 'import_header_missing'],
  ['a table with no header', 'Casa,Ana Ruiz,ana@example.com', 422, 'import_header_missing'],
  ['two phone columns', 'name,phone,mobile\nAna,11,22', 422, 'import_column_repeated'],
  ['Latin-1 bytes', Buffer.from(CLEAN_TABLE, 'latin1'), 422, 'import_encoding_invalid'],
  ['UTF-16 bytes', Buffer.from(`\ufeff${CLEAN_TABLE}`, 'utf16le'), 422, 'import_encoding_invalid'],
  ['20,001 rows', `unit${'\nA'.repeat(20_001)}`, 413, 'import_too_many_rows'],
  ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 413, 'payload_too_large'],
])('refuses %s', async (_name, table, status, code) => {
  expectError(await sendPreview(table), status, code);
});

test('reads 20,000 quoted rows and numbers them', async () => {
  const records = Array.from({ length: 20_000 }, (_, index) => [`U-${index}`, `Peña, "${index}"`]);
  const { body } = await sendPreview(formatTable([['unit', 'name'], ...records], ',', '\r\n'));
  expect(body.errors).toEqual([]);
  expect(body.rows.map(row => [row.unitLabel, row.fullName])).toEqual(records);
  expect(body.rows.at(-1).row).toBe(20_001);
});

test.each(['"', 'a"', ','])('stops at a 4 MB record of %s', async text => {
  const { body } = await sendPreview(
    `unit,name\nA-1,Ana\n"${text.repeat(4_000_000 / text.length)}`,
  );
  expect(body.errors).toEqual([{ row: 3, code: 'import_quotes_invalid' }]);
});
