import { sql } from 'kysely';
import type { OrganizationScope } from '../../../context';
import { createRedactor } from '../../../utils/createRedactor';

/** `recordIdColumn` identifies the record that a text belongs to. */
const FREE_TEXT_COLUMNS = {
  incidents: { textColumn: 'description', recordIdColumn: 'id' },
  maintenanceTickets: { textColumn: 'description', recordIdColumn: 'id' },
  timelineEntries: { textColumn: 'comment', recordIdColumn: 'recordId' },
  vendors: { textColumn: 'notes', recordIdColumn: 'id' },
} as const;

/**
 * Removes the member's name, e-mail address and phone number from the free text of `recordIds`.
 * Resolves to the ids of the rows that changed.
 */
export async function redactFreeText(
  { database, organizationId }: OrganizationScope,
  memberId: string,
  table: keyof typeof FREE_TEXT_COLUMNS,
  recordIds: readonly string[],
): Promise<string[]> {
  const { textColumn, recordIdColumn } = FREE_TEXT_COLUMNS[table];
  const redactText = createRedactor(
    await database
      .selectFrom('members')
      .select(['email', 'fullName', 'phone'])
      .where('organizationId', '=', organizationId)
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(),
  );
  const rows = await database
    .selectFrom(table)
    .select(['id', sql.ref<string | null>(textColumn).as('text')])
    .where('organizationId', '=', organizationId)
    .where(sql.ref(recordIdColumn), 'in', recordIds)
    .forUpdate()
    .execute();

  const changedIds = [];
  for (const { id, text } of rows) {
    const redactedText = text && redactText(text);
    if (redactedText === text) continue;
    await database
      .updateTable(table)
      .set({ [textColumn]: redactedText })
      .where('id', '=', id)
      .execute();
    changedIds.push(id);
  }
  return changedIds;
}
