import { sql, type RawBuilder } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { TimelineKey } from './timeline.tables';

const REPORT_TABLES = { maintenance: 'maintenanceTickets', incidents: 'incidents' } as const;

/** One character, so that a redacted text never outgrows its column. */
const REDACTION_MARK = '…';

/** Resolves to a function that builds a column's text without the member's name, e-mail address and phone. */
export async function createTextRedactor(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<(column: string) => RawBuilder<string>> {
  const { email, fullName, phone } = await database
    .selectFrom('members')
    .select(['email', 'fullName', 'phone'])
    .where('organizationId', '=', organizationId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return column =>
    [email, fullName, phone].reduce(
      (text, identifier) =>
        identifier ? sql`replace(${text}, ${identifier}, ${REDACTION_MARK})` : text,
      sql.ref<string>(column),
    );
}

/** Deletes the member's comments, and redacts `personalReportIds` and the reports that they worked on. */
export async function redactReports(
  scope: OrganizationScope,
  module: TimelineKey['module'],
  memberId: string,
  personalReportIds: readonly string[],
): Promise<void> {
  const { database, organizationId } = scope;
  const entries = await database
    .selectFrom('timelineEntries')
    .select('recordId')
    .where(({ and }) => and({ organizationId, module }))
    .where(({ or }) => or({ authorMemberId: memberId, assigneeMemberId: memberId }))
    .execute();
  const reportIds = [...new Set([...personalReportIds, ...entries.map(entry => entry.recordId)])];
  if (reportIds.length === 0) return;

  const redactColumn = await createTextRedactor(scope, memberId);
  await database
    .deleteFrom('timelineEntries')
    .where(({ and }) => and({ organizationId, module, authorMemberId: memberId }))
    .where('status', 'is', null)
    .execute();
  await database
    .updateTable('timelineEntries')
    .set({ comment: redactColumn('comment') })
    .where(({ and }) => and({ organizationId, module }))
    .where('recordId', 'in', reportIds)
    .execute();
  await database
    .updateTable(REPORT_TABLES[module])
    .set({ description: redactColumn('description') })
    .where('id', 'in', reportIds)
    .execute();
}
