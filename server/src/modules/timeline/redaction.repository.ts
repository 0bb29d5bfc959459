import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import { indexTableRows } from '../../database/search/indexRecords';
import { createRedactor } from '../../utils/createRedactor';
import {
  getIdentifiersAt,
  IDENTIFIER_FIELDS,
  omitSharedIdentifiers,
  type IdentifierHistory,
} from '../members/deletion/identifierHistory';

const REPORT_COLUMNS = { text: 'description', reportId: 'id', authorId: 'reporterId' } as const;
const FREE_TEXT_COLUMNS = {
  incidents: REPORT_COLUMNS,
  maintenanceTickets: REPORT_COLUMNS,
  timelineEntries: { text: 'comment', reportId: 'recordId', authorId: 'authorMemberId' },
} as const;

/**
 * Removes the member's identifiers from the free text of `reportIds`, except those that the text's
 * author also has. Resolves to the ids of the rows that changed.
 */
export async function redactFreeText(
  { database, organizationId }: OrganizationScope,
  history: IdentifierHistory,
  table: keyof typeof FREE_TEXT_COLUMNS,
  reportIds: readonly string[],
): Promise<string[]> {
  const columns = FREE_TEXT_COLUMNS[table];
  const rows = await database
    .selectFrom(table)
    .select([
      'id',
      'createdAt',
      sql.ref<string>(columns.text).as('text'),
      sql.ref<string | null>(columns.authorId).as('authorId'),
    ])
    .where('organizationId', '=', organizationId)
    .where(sql.ref(columns.reportId), 'in', reportIds)
    .where(sql.ref(columns.text), 'is not', null)
    .forUpdate()
    .execute();

  const changedIds = [];
  for (const { id, createdAt, text, authorId } of rows) {
    const identifiers = getIdentifiersAt(history, createdAt);
    if (createRedactor(identifiers)(text) === text) continue;
    const otherAuthors = await database
      .selectFrom('members')
      .select(IDENTIFIER_FIELDS)
      .where('id', '=', authorId)
      .where('id', '!=', history.memberId)
      .execute();
    const redactedText = createRedactor(omitSharedIdentifiers(identifiers, otherAuthors))(text);
    if (redactedText === text) continue;
    await database
      .updateTable(table)
      .set({ [columns.text]: redactedText })
      .where('id', '=', id)
      .execute();
    changedIds.push(id);
  }
  if (table !== 'timelineEntries')
    await indexTableRows({ database, organizationId }, table, changedIds);
  return changedIds;
}
