import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrganizationScope } from '../context';
import { containsText, containsUnitLabel } from './queries';

// A substring search with few matches examines every candidate row. If the index that orders the
// list also holds the searched columns, MySQL tests them there and reads only the matching rows.
// That requires a range scan, and a condition that names no other table.

/** More matches than this fill a page after a short scan, so the joined column is tested instead. */
const MATCHING_ID_LIMIT = 200;

const NAME_CONDITIONS = {
  members: (search: string) => containsText(['members.fullName'], search),
  units: (search: string) => containsUnitLabel('units.label', search),
};

/** True for every row. It turns the index look-up before the instant `column` into a range scan. */
export function buildRangeCondition(column: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} >= ${new Date(0)}`;
}

/** Matches rows whose `column` refers to a member or unit named like `search`. The query joins `table`. */
export async function buildReferenceSearch(
  { database, organizationId }: OrganizationScope,
  column: string,
  table: keyof typeof NAME_CONDITIONS,
  search: string,
): Promise<RawBuilder<SqlBool>> {
  const nameCondition = NAME_CONDITIONS[table](search);
  const rows = await database
    .selectFrom(table)
    .select('id')
    .where('organizationId', '=', organizationId)
    .where(nameCondition)
    .limit(MATCHING_ID_LIMIT + 1)
    .execute();
  if (rows.length > MATCHING_ID_LIMIT) return nameCondition;
  if (rows.length === 0) return sql`false`;
  return sql`${sql.ref(column)} in (${sql.join(rows.map(row => row.id))})`;
}

/** For `modifyFront`. A database without optimizer hints reads it as a comment. */
export function buildIndexHint(table: string, indexName: string): RawBuilder<unknown> {
  return sql.raw(`/*+ index(${table} ${table}_${indexName}) */`);
}
