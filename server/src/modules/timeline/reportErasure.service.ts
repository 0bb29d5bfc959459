import type { OrganizationContext } from '../../context';
import { splitIntoChunks } from '../../utils/collections';
import { getIdentifierHistory } from '../members/deletion/formerIdentifiers.repository';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import { deleteMemberPhotos } from '../photos/photos.service';
import { redactFreeText } from './redaction.repository';
import { deleteMemberComments, listParticipantReportIds } from './timeline.repository';
import type { TimelineKey } from './timeline.tables';

const REDACTION_CHUNK_SIZE = 100;
const REPORT_TABLES = { maintenance: 'maintenanceTickets', incidents: 'incidents' } as const;

/** Reports and status changes stay as the organization's records, without the member's identifiers. */
export async function eraseReportData(
  context: OrganizationContext,
  module: TimelineKey['module'],
  memberId: string,
  personalReportIds: readonly string[],
): Promise<void> {
  await deleteMemberPhotos(context, memberId, module);
  const reportIds = new Set([
    ...personalReportIds,
    ...(await listParticipantReportIds(context, module, memberId)),
  ]);
  await deleteMemberComments(context, module, memberId);
  const history = await getIdentifierHistory(context, memberId);
  for (const chunk of splitIntoChunks([...reportIds], REDACTION_CHUNK_SIZE)) {
    const redactedIds = await redactFreeText(context, history, REPORT_TABLES[module], chunk);
    await redactFreeText(context, history, 'timelineEntries', chunk);
    // A notification quotes the description.
    await deleteRecordNotifications(context, redactedIds);
  }
}
