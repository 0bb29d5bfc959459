import type { TimelineEntryRecord } from '@gatefold/contract';
import type { Insertable } from 'kysely';
import type { OrganizationScope } from '../../context';
import type { Tables } from '../../database/tables';
import { includePhotoIds } from '../photos/photos.service';
import type { TimelineKey } from './timeline.tables';

export type TimelineEntryRow = Tables['timelineEntries'];

function selectTimelineEntries(
  { database, organizationId }: OrganizationScope,
  { module, recordId }: TimelineKey,
) {
  return database
    .selectFrom('timelineEntries as entries')
    .where('entries.organizationId', '=', organizationId)
    .where('module', '=', module)
    .where('recordId', '=', recordId);
}

export async function listTimelineEntries(
  scope: OrganizationScope,
  key: TimelineKey,
): Promise<TimelineEntryRecord[]> {
  const entries = await selectTimelineEntries(scope, key)
    .leftJoin('members as authors', 'authors.id', 'entries.authorMemberId')
    .leftJoin('members as assignees', 'assignees.id', 'entries.assigneeMemberId')
    .leftJoin('vendors', 'vendors.id', 'entries.vendorId')
    .selectAll('entries')
    .select([
      'authors.fullName as authorName',
      'assignees.fullName as assigneeName',
      'vendors.name as vendorName',
    ])
    .orderBy('sortIndex')
    .execute();
  return includePhotoIds(scope, entries);
}

export async function getNextSortIndex(
  scope: OrganizationScope,
  key: TimelineKey,
): Promise<number> {
  const lastEntry = await selectTimelineEntries(scope, key)
    .select('sortIndex')
    .orderBy('sortIndex', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastEntry ? lastEntry.sortIndex + 1 : 0;
}

export async function insertTimelineEntry(
  { database, organizationId }: OrganizationScope,
  entry: Omit<Insertable<TimelineEntryRow>, 'organizationId'>,
): Promise<void> {
  await database
    .insertInto('timelineEntries')
    .values({ ...entry, organizationId })
    .execute();
}

/** The reports that the member wrote an entry for or was assigned. */
export async function listParticipantReportIds(
  { database, organizationId }: OrganizationScope,
  module: TimelineKey['module'],
  memberId: string,
): Promise<string[]> {
  const entries = await database
    .selectFrom('timelineEntries')
    .select('recordId')
    .distinct()
    .where(({ and }) => and({ organizationId, module }))
    .where(({ or }) => or({ authorMemberId: memberId, assigneeMemberId: memberId }))
    .execute();
  return entries.map(entry => entry.recordId);
}

export async function deleteMemberComments(
  { database, organizationId }: OrganizationScope,
  module: TimelineKey['module'],
  authorMemberId: string,
): Promise<void> {
  await database
    .deleteFrom('timelineEntries')
    .where(({ and }) => and({ organizationId, module, authorMemberId }))
    .where('status', 'is', null)
    .execute();
}
