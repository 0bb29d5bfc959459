import type { NotificationType, TimelineEntryRecord, TimelineNote } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { createIdempotently } from '../../http/idempotency';
import { createExcerpt } from '../../utils/createExcerpt';
import { createId } from '../../utils/ids';
import { notifyMembers } from '../notifications/notifications.service';
import { listRecipients } from '../notifications/recipients.repository';
import { attachPhotos } from '../photos/photos.service';
import {
  getNextSortIndex,
  insertTimelineEntry,
  listTimelineEntries,
  type TimelineEntryRow,
} from './timeline.repository';
import type { ReportRow, TimelineKey } from './timeline.tables';

/** A timeline is sent whole with its report, so comments stop at this many entries. */
const TIMELINE_ENTRY_LIMIT = 300;
const SUMMARY_LENGTH = 90;

type TimelineModule = TimelineKey['module'];
type EntryFields = Partial<
  Pick<
    TimelineEntryRow,
    'id' | 'authorMemberId' | 'status' | 'assigneeMemberId' | 'vendorId' | 'comment'
  >
>;

/** The caller holds the lock of the report's row. */
export async function appendTimelineEntry(
  context: OrganizationContext,
  key: TimelineKey,
  { id = createId(), ...fields }: EntryFields,
): Promise<string> {
  const sortIndex = await getNextSortIndex(context, key);
  if (!fields.status && sortIndex >= TIMELINE_ENTRY_LIMIT) {
    throw new ApiError(
      'timeline_limit_reached',
      `A timeline of ${TIMELINE_ENTRY_LIMIT} entries accepts no further comment`,
    );
  }
  await insertTimelineEntry(context, {
    ...key,
    ...fields,
    id,
    sortIndex,
    createdAt: context.clock.now(),
  });
  return id;
}

/** Appends an entry by the caller, with its photos. */
export async function appendMemberEntry(
  context: MemberContext,
  key: TimelineKey,
  { photoIds, ...fields }: EntryFields & TimelineNote,
): Promise<void> {
  const entryId = await appendTimelineEntry(context, key, {
    ...fields,
    authorMemberId: context.member.id,
  });
  await attachPhotos(context, photoIds, { ...key, entryId });
}

/** True when the latest status change is the caller's and equals `change`, as in a retried request. */
export async function isRepeatedChange(
  context: MemberContext,
  key: TimelineKey,
  change: TimelineNote & { status: string },
): Promise<boolean> {
  const entry = (await listTimelineEntries(context, key)).filter(({ status }) => status).at(-1);
  return (
    entry?.authorMemberId === context.member.id &&
    entry.status === change.status &&
    entry.comment === (change.comment ?? null) &&
    (change.photoIds ?? []).every(photoId => entry.photoIds.includes(photoId))
  );
}

/** `prepareReport` runs first in the transaction: it checks access, locks the report and notifies. */
export function createTimelineComment<Context extends MemberContext>(
  context: Context,
  module: TimelineModule,
  request: {
    params: { id: string };
    body: TimelineNote & { id?: string };
    setStatus(status: number): void;
  },
  prepareReport: (context: Context, recordId: string) => Promise<void>,
): Promise<TimelineEntryRecord> {
  const key = { module, recordId: request.params.id };
  const findComment = async (id: string): Promise<TimelineEntryRecord | undefined> =>
    (await listTimelineEntries(context, key)).find(
      entry => entry.id === id && entry.authorMemberId === context.member.id,
    );

  return createIdempotently(request, {
    findExisting: findComment,
    async create(id) {
      await runInTransaction(context, async context => {
        await prepareReport(context, key.recordId);
        await appendMemberEntry(context, key, { ...request.body, id });
      });
      return requireFound(await findComment(id), 'comment');
    },
  });
}

export async function listManagerIds(
  context: OrganizationContext,
  module: TimelineModule,
): Promise<string[]> {
  const managers = await listRecipients(context, { permission: `${module}:admin` });
  return managers.map(manager => manager.memberId);
}

/** Notifies `memberIds`, except the member who made the change. */
export async function notifyReportMembers<Module extends TimelineModule>(
  context: OrganizationContext & { member?: { id: string } },
  module: Module,
  type: Extract<NotificationType, `${Module}.${string}`>,
  report: Pick<ReportRow, 'id' | 'description' | 'reporterId'>,
  memberIds: readonly string[],
): Promise<void> {
  await notifyMembers(
    context,
    { permission: `${module}:read`, memberIds, exceptMemberId: context.member?.id },
    {
      type,
      recordId: report.id,
      params: { summary: createExcerpt(report.description, SUMMARY_LENGTH) },
      subjectMemberId: report.reporterId,
    },
  );
}
