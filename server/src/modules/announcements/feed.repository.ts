import {
  addMilliseconds,
  DAY_MS,
  hasPermission,
  type AnnouncementRecord,
  type Page,
} from '@gatefold/contract';
import { expressionBuilder, type SqlBool } from 'kysely';
import type { MemberContext } from '../../context';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit } from '../../database/queries';
import { buildIndexedSearch } from '../../database/search/candidateIds';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

/**
 * Only announcements this recent can be unread. This bounds the rows that a count examines, and the
 * backlog of a new member.
 */
const UNREAD_WINDOW_MS = 30 * DAY_MS;

type FeedRow = Tables['announcements'] & { authorName: string | null; isUnread: SqlBool };
export type FeedItem = Tables['announcements'] & AnnouncementRecord;

const where = expressionBuilder<Tables, 'announcements'>();

// The conditions below use scalar subqueries, which are one primary key look-up for each row. MySQL
// may run `EXISTS` by materializing the member's or the role's whole history.

function buildAudienceCondition({ organizationId, member }: MemberContext) {
  const audienceRoleId = where
    .selectFrom('announcementRoles')
    .select('announcementRoles.roleId')
    .where('announcementRoles.organizationId', '=', organizationId)
    .whereRef('announcementRoles.announcementId', '=', 'announcements.id')
    .where('announcementRoles.roleId', '=', member.roleId);
  return where.or([
    where('announcements.isForEveryone', '=', true),
    where(audienceRoleId, 'is not', null),
  ]);
}

/** Addressed to the caller by another member, and never marked as read. */
function buildUnopenedCondition(context: MemberContext) {
  const readerId = where
    .selectFrom('announcementReads')
    .select('announcementReads.memberId')
    .where('announcementReads.organizationId', '=', context.organizationId)
    .whereRef('announcementReads.announcementId', '=', 'announcements.id')
    .where('announcementReads.memberId', '=', context.member.id);
  return where.and([
    where('announcements.authorMemberId', '!=', context.member.id),
    buildAudienceCondition(context),
    where(readerId, 'is', null),
  ]);
}

function buildUnreadAnnouncementCondition(context: MemberContext) {
  const windowStart = addMilliseconds(context.clock.now(), -UNREAD_WINDOW_MS);
  return where.and([
    // Naming both ranks turns the feed index into two short ranges of `publishedAt`.
    where('announcements.pinRank', 'in', [0, 1]),
    where('announcements.publishedAt', '>', windowStart),
    buildUnopenedCondition(context),
  ]);
}

function selectAnnouncements({ database, organizationId }: MemberContext) {
  return database
    .selectFrom('announcements')
    .where('announcements.organizationId', '=', organizationId);
}

/** Those addressed to the caller's role and their own, or all with `announcements:admin`. */
function selectFeed(context: MemberContext) {
  const { member } = context;
  const query = selectAnnouncements(context)
    .leftJoin('members', 'members.id', 'announcements.authorMemberId')
    .selectAll('announcements')
    .select([
      'members.fullName as authorName',
      buildUnreadAnnouncementCondition(context).as('isUnread'),
    ]);
  if (hasPermission(member, 'announcements:admin')) return query;
  return query.where(
    where.or([
      where('announcements.authorMemberId', '=', member.id),
      buildAudienceCondition(context),
    ]),
  );
}

function parseFeedRow(row: FeedRow): FeedItem {
  return { ...row, isPinned: row.pinRank > 0, isUnread: Boolean(row.isUnread) };
}

export async function listAnnouncements(
  context: MemberContext,
  filter: RequestQuery<'listAnnouncements'>,
): Promise<Page<FeedItem> & { unreadCount: number }> {
  let query = selectFeed(context);
  if (filter.unreadOnly) query = query.where(buildUnreadAnnouncementCondition(context));
  if (filter.search)
    query = query.where(
      await buildIndexedSearch(context, SEARCH_SOURCES.announcements, filter.search),
    );

  const [page, unreadCount] = await Promise.all([
    paginate(query, filter, 'desc', {
      'announcements.pinRank': 'number',
      'announcements.publishedAt': 'instant',
      'announcements.id': 'id',
    }),
    countRowsUpToLimit(
      context.database,
      selectAnnouncements(context).where(buildUnreadAnnouncementCondition(context)),
    ),
  ]);
  return { ...page, unreadCount, items: page.items.map(parseFeedRow) };
}

export async function findFeedItem(
  context: MemberContext,
  id: string,
): Promise<FeedItem | undefined> {
  const row = await selectFeed(context).where('announcements.id', '=', id).executeTakeFirst();
  return row && parseFeedRow(row);
}

/** Without `id`, it marks every unread announcement. Only the audience is recorded as readers. */
export async function insertReads(context: MemberContext, id: string | undefined): Promise<void> {
  const { database, organizationId, member } = context;
  const announcements = await selectAnnouncements(context)
    .select('id as announcementId')
    .where(
      id
        ? where.and([where('announcements.id', '=', id), buildUnopenedCondition(context)])
        : buildUnreadAnnouncementCondition(context),
    )
    .execute();
  if (announcements.length === 0) return;
  await database
    .insertInto('announcementReads')
    .values(announcements.map(row => ({ ...row, organizationId, memberId: member.id })))
    .onDuplicateKeyUpdate({ memberId: member.id })
    .execute();
}
