import { isTicketActive } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import { lockEligibleMember } from '../members/memberLocks.repository';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import type { RequestBody } from '../serverModule';
import { listTimelineEntries } from '../timeline/timeline.repository';
import {
  appendMemberEntry,
  appendTimelineEntry,
  listManagerIds,
  notifyReportMembers,
} from '../timeline/timeline.service';
import { lockVendor } from '../vendors/vendors.repository';
import { notifyTicketParticipants, publishTicketChange } from './maintenance.notifications';
import {
  lockAssignedTickets,
  lockReadableTicket,
  updateTicket,
  type TicketContext,
  type TicketRow,
} from './maintenance.repository';
import {
  getTicketDetail,
  getTicketKey,
  UNASSIGNED_STATE,
  type TicketDetail,
} from './maintenance.service';

type Assignment = Pick<TicketRow, 'assigneeMemberId' | 'vendorId'>;

/** Resolves to the vendor's name. */
async function lockAssignableVendor(context: MemberContext, vendorId: string): Promise<string> {
  if (!context.member.modules.includes('vendors'))
    throw new ApiError('module_disabled', 'vendorId requires the vendors module');
  const vendor = await lockVendor(context, vendorId);
  return requireFound(vendor?.archivedAt ? undefined : vendor, `vendorId (${vendorId})`).name;
}

async function requireAssignableMember(context: MemberContext, memberId: string): Promise<void> {
  if (!(await lockEligibleMember(context, memberId, 'maintenance:write'))) {
    throw new ApiError(
      'assignee_ineligible',
      `assigneeMemberId (${memberId}) must be an active member with maintenance:write`,
      { path: 'assigneeMemberId' },
    );
  }
}

async function replaceAssignment(
  context: TicketContext,
  ticket: TicketRow,
  assignment: Assignment,
  comment: string | null,
): Promise<void> {
  const { assigneeMemberId, vendorId } = assignment;
  const recordId = ticket.id;
  if (vendorId) {
    const name = await lockAssignableVendor(context, vendorId);
    await recordAuditEvent(context, {
      action: 'maintenance.assigned_to_vendor',
      recordId,
      params: { name },
    });
  }
  if (assigneeMemberId) {
    await requireAssignableMember(context, assigneeMemberId);
    await recordAuditEvent(context, {
      action: 'maintenance.assigned_to_member',
      recordId,
      subjectMemberId: assigneeMemberId,
    });
  }

  const changes = { ...assignment, status: 'assigned' } as const;
  const assignedTicket = { ...ticket, ...changes };
  await updateTicket(context, recordId, changes);
  await appendMemberEntry(context, getTicketKey(recordId), { ...changes, comment });
  await notifyTicketParticipants(context, 'maintenance.assigned', assignedTicket, ['assignees']);
  if (assigneeMemberId !== ticket.reporterId)
    await notifyTicketParticipants(context, 'maintenance.accepted', assignedTicket, ['reporter']);
  await publishTicketChange(context, assignedTicket);
}

/** Skips a comment that the timeline already ends with, as in a retried request. */
async function appendAssignmentComment(
  context: TicketContext,
  ticket: TicketRow,
  comment: string,
): Promise<void> {
  const key = getTicketKey(ticket.id);
  if ((await listTimelineEntries(context, key)).at(-1)?.comment === comment) return;
  await appendMemberEntry(context, key, { comment });
  await notifyTicketParticipants(context, 'maintenance.commented', ticket);
}

/** Naming the current assignee again keeps the status, and so serves to change the priority. */
export function assignTicket(
  context: TicketContext,
  id: string,
  body: RequestBody<'assignMaintenanceTicket'>,
): Promise<TicketDetail> {
  const { assigneeMemberId = null, vendorId = null, comment = null, priority } = body;
  return runInTransaction(context, async context => {
    const ticket = requireFound(await lockReadableTicket(context, id), 'ticket');
    if (!isTicketActive(ticket.status))
      throw new ApiError(
        'ticket_status_conflict',
        `A ticket with status ${ticket.status} cannot be assigned`,
      );

    if (ticket.assigneeMemberId !== assigneeMemberId || ticket.vendorId !== vendorId) {
      await replaceAssignment(context, ticket, { assigneeMemberId, vendorId }, comment);
    } else if (comment) {
      await appendAssignmentComment(context, ticket, comment);
    }
    if (priority) await updateTicket(context, id, { priority });
    // This reaches the previous assignee, whose list loses the ticket.
    await publishTicketChange(context, ticket);
    return getTicketDetail(context, id);
  });
}

/** Returns the active tickets of a suspended or removed member to the unassigned queue. */
export async function unassignMemberTickets(
  context: OrganizationContext,
  memberId: string,
): Promise<void> {
  const tickets = await lockAssignedTickets(context, memberId);
  if (tickets.length === 0) return;
  const managerIds = (await isModuleEnabled(context, 'maintenance'))
    ? await listManagerIds(context, 'maintenance')
    : [];
  for (const ticket of tickets) {
    await updateTicket(context, ticket.id, UNASSIGNED_STATE);
    await appendTimelineEntry(context, getTicketKey(ticket.id), UNASSIGNED_STATE);
    await notifyReportMembers(context, 'maintenance', 'maintenance.unassigned', ticket, managerIds);
    await publishTicketChange(context, ticket);
  }
}
