import {
  normalizeDenylistValue,
  type DenylistEntry,
  type DenylistKind,
  type Page,
} from '@gatefold/contract';
import { sql, type RawBuilder } from 'kysely';
import type { OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import type { QueryScope } from '../../database/prepareQuery';
import { insertRows } from '../../database/queries';
import { matchesSearch } from '../../database/search/searchCondition';
import type { RequestQuery } from '../serverModule';

function selectDenylistEntries({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('denylistEntries')
    .select(['id', 'kind', 'value', 'note'])
    .where('organizationId', '=', organizationId);
}

/** A subquery for the note of the entry that matches `keyColumn`. It is null without a match. */
export function selectDenylistNote(
  { organizationId }: QueryScope,
  kind: DenylistKind,
  keyColumn: RawBuilder<unknown>,
): RawBuilder<string | null> {
  return sql`(select note from denylist_entries where organization_id = ${organizationId} and kind = ${kind} and match_key = ${keyColumn})`;
}

export async function isDenylisted(
  scope: OrganizationScope,
  kind: DenylistKind,
  value: string | null | undefined,
): Promise<boolean> {
  if (!value) return false;
  const matchKey = normalizeDenylistValue(kind, value);
  return Boolean(
    await selectDenylistEntries(scope)
      .where(({ and }) => and({ kind, matchKey }))
      .executeTakeFirst(),
  );
}

export function listDenylistEntries(
  scope: OrganizationScope,
  filter: RequestQuery<'listDenylistEntries'>,
): Promise<Page<DenylistEntry>> {
  let query = selectDenylistEntries(scope);
  const { search } = filter;
  if (search)
    query = query.where(matchesSearch({ texts: ['note'], identifiers: ['value'] }, search));
  return paginate(query, filter, 'asc', { value: 'text', id: 'id' });
}

export function listAllDenylistEntries(scope: OrganizationScope): Promise<DenylistEntry[]> {
  return selectDenylistEntries(scope).execute();
}

export function findDenylistEntry(
  scope: OrganizationScope,
  id: string,
): Promise<DenylistEntry | undefined> {
  return selectDenylistEntries(scope).where('id', '=', id).executeTakeFirst();
}

export function insertDenylistEntry(
  { database, organizationId }: OrganizationScope,
  entry: DenylistEntry,
): Promise<void> {
  return insertRows(database, 'denylistEntries', [
    { ...entry, organizationId, matchKey: normalizeDenylistValue(entry.kind, entry.value) },
  ]);
}

/** Resolves to false when the entry does not exist. */
export async function deleteDenylistEntry(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('denylistEntries')
    .where(({ and }) => and({ organizationId, id }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
