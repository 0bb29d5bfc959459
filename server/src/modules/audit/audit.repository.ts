import { sql } from 'kysely';
import type { MemberContext } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { getDayBounds } from '../../utils/calendar';
import type { RequestQuery, ResponseBody } from '../serverModule';

export async function listAuditEvents(
  { database, organizationId, timeZone }: MemberContext,
  filter: RequestQuery<'listAuditEvents'>,
): Promise<ResponseBody<'listAuditEvents'>> {
  const { module, actorMemberId, fromDate, toDate } = filter;
  let query = database
    .selectFrom('auditEvents')
    .leftJoin('members as actor', 'actor.id', 'auditEvents.actorMemberId')
    .leftJoin('members as subject', 'subject.id', 'auditEvents.subjectMemberId')
    .selectAll('auditEvents')
    .select([
      'actor.fullName as actorName',
      // An invited member can have an e-mail address and no name.
      sql<string | null>`coalesce(subject.full_name, subject.email)`.as('subjectName'),
    ])
    .where('auditEvents.organizationId', '=', organizationId);
  if (module) query = query.where('module', '=', module);
  if (actorMemberId) query = query.where('actorMemberId', '=', actorMemberId);
  if (module || actorMemberId)
    query = query.modifyFront(buildIndexHint('audit_events', actorMemberId ? 'actor' : 'module'));
  if (fromDate)
    query = query.where('auditEvents.createdAt', '>=', getDayBounds(fromDate, timeZone).start);
  if (toDate) query = query.where('auditEvents.createdAt', '<', getDayBounds(toDate, timeZone).end);

  const page = await paginate(query, filter, 'desc', {
    'auditEvents.createdAt': 'instant',
    'auditEvents.id': 'id',
  });
  return { ...page, items: page.items.map(row => ({ ...row, params: JSON.parse(row.params) })) };
}
