import type { NotificationType } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { publishChange } from '../../realtime/publish';
import { listManagerIds, notifyReportMembers } from '../timeline/timeline.service';
import { listVendorMembers } from '../vendors/vendorMembers.repository';
import { findVendor } from '../vendors/vendors.repository';
import type { TicketContext, TicketRow } from './maintenance.repository';

export type TicketNotificationType = Extract<NotificationType, `maintenance.${string}`>;
type Ticket = Omit<TicketRow, 'organizationId'>;
type Participant = 'reporter' | 'assignees' | 'managers';

async function listAssigneeIds(
  context: OrganizationContext,
  { assigneeMemberId, vendorId }: Ticket,
): Promise<string[]> {
  if (assigneeMemberId) return [assigneeMemberId];
  if (!vendorId || (await findVendor(context, vendorId))?.isArchived) return [];
  return (await listVendorMembers(context, vendorId)).map(member => member.id);
}

export async function notifyTicketParticipants(
  context: TicketContext,
  type: TicketNotificationType,
  ticket: Ticket,
  participants: readonly Participant[] = ['reporter', 'assignees', 'managers'],
): Promise<void> {
  const canAssigneesRead = !ticket.vendorId || context.member.modules.includes('vendors');
  await notifyReportMembers(context, 'maintenance', type, ticket, [
    ...(participants.includes('reporter') ? [ticket.reporterId] : []),
    ...(participants.includes('assignees') && canAssigneesRead
      ? await listAssigneeIds(context, ticket)
      : []),
    ...(participants.includes('managers') ? await listManagerIds(context, 'maintenance') : []),
  ]);
}

export async function publishTicketChange(
  context: OrganizationContext,
  ticket: Ticket,
): Promise<void> {
  const memberIds = [ticket.reporterId, ...(await listAssigneeIds(context, ticket))];
  publishChange(context, { memberIds, permissions: ['maintenance:admin'] }, 'maintenance');
  if (ticket.vendorId) publishChange(context, { permissions: ['vendors:read'] }, 'vendors');
}
