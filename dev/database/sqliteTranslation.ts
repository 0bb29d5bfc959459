/** SQLite lacks `regexp_replace`. This replaces each run of separators in `$1` with `$2`. */
const SEPARATOR_REPLACEMENT = `(with recursive steps(position, output) as (
  select 1, ''
  union all
  select position + 1, iif(substr($1, position, 1) glob '[0-9A-Za-zªºÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]',
    output || substr($1, position, 1), rtrim(output) || $2)
  from steps where position <= length($1)
) select output from steps order by position desc limit 1)`;

/** Rewrites the MySQL syntax that the server uses. Values are bound, so they are never rewritten. */
const SQL_REWRITES: [RegExp, string][] = [
  [/ for update( skip locked)?| lock in share mode/g, ''],
  [/regexp_replace\(([\w`.]+), '[^']*', ('.?')\)/g, SEPARATOR_REPLACEMENT],
  [/ (force|use) index \([^)]*\)/g, ''],
  [/^select straight_join /, 'select '],
  [
    /^delete from (`\w+`) (where .* limit \?)$/,
    'delete from $1 where rowid in (select rowid from $1 $2)',
  ],
  [/^insert ignore /, 'insert or ignore '],
  [/ on duplicate key update /, ' on conflict do update set '],
  [/\bvalues\((`?\w+`?)\)/g, 'excluded.$1'],
  [/\bgreatest\(/g, 'max('],
  [/\bleast\(/g, 'min('],
  [/ as signed\)/gi, ' as integer)'],
  [/ engine=InnoDB.*$/, ''],
  [/(varchar\(\d+\))(?! collate)/g, '$1 collate nocase'],
  [/( character set ascii)? collate \w+_bin/g, ''],
];

export function translateSql(mysqlText: string): string {
  return SQL_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    mysqlText,
  );
}

export function encodeParameter(value: unknown): unknown {
  if (value instanceof Date) return value.toISOString();
  if (typeof value === 'boolean' || Number.isSafeInteger(value))
    return BigInt(value as boolean | number);
  return value ?? null;
}

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** Gives `value` the type that mysql2 gives it. An expression has no `declaredType`. */
export function decodeValue(value: unknown, declaredType: string | null | undefined): unknown {
  if (value === null) return null;
  if (!declaredType)
    return typeof value === 'string' && ISO_INSTANT_PATTERN.test(value) ? new Date(value) : value;
  if (declaredType.startsWith('datetime')) return new Date(value as string);
  if (declaredType === 'boolean') return value === 1;
  const scale = /^decimal\(\d+,\s*(\d+)\)/.exec(declaredType)?.[1];
  return scale ? Number(value).toFixed(Number(scale)) : value;
}
