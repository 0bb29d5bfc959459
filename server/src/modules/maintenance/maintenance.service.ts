import {
  hasPermission,
  listTicketTransitions,
  type MaintenanceTicketRecord,
  type TicketTargetStatus,
} from '@gatefold/contract';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requireMemberUnit } from '../members/requireMemberUnit';
import { requireLocation } from '../organization/locations.service';
import { requireActiveUnit } from '../organization/units.service';
import { attachPhotos } from '../photos/photos.service';
import type { RequestBody, ResponseBody } from '../serverModule';
import { listTimelineEntries } from '../timeline/timeline.repository';
import { appendMemberEntry, isRepeatedChange } from '../timeline/timeline.service';
import type { TimelineKey } from '../timeline/timeline.tables';
import {
  notifyTicketParticipants,
  publishTicketChange,
  type TicketNotificationType,
} from './maintenance.notifications';
import {
  findTicket,
  insertTicket,
  lockReadableTicket,
  updateTicket,
  type TicketContext,
  type TicketRow,
} from './maintenance.repository';

export type TicketDetail = ResponseBody<'getMaintenanceTicket'>;

export const UNASSIGNED_STATE = { status: 'open', assigneeMemberId: null, vendorId: null } as const;

const STATUS_NOTIFICATIONS: Record<TicketTargetStatus, TicketNotificationType> = {
  open: 'maintenance.reopened',
  in_progress: 'maintenance.started',
  done: 'maintenance.completed',
  cancelled: 'maintenance.cancelled',
};

export function getTicketKey(recordId: string): TimelineKey {
  return { module: 'maintenance', recordId };
}

function listAllowedStatuses(
  { member, callerVendorId }: TicketContext,
  ticket: Omit<TicketRow, 'organizationId'>,
): TicketTargetStatus[] {
  if (!hasPermission(member, 'maintenance:write')) return [];
  return listTicketTransitions(ticket.status, {
    isManager: hasPermission(member, 'maintenance:admin'),
    isAssignee: ticket.assigneeMemberId === member.id || ticket.vendorId === callerVendorId,
    isReporter: ticket.reporterId === member.id,
  });
}

export async function getTicketDetail(context: TicketContext, id: string): Promise<TicketDetail> {
  const ticket = requireFound(await findTicket(context, id), 'ticket');
  return {
    ...ticket,
    timeline: await listTimelineEntries(context, getTicketKey(id)),
    allowedStatuses: listAllowedStatuses(context, ticket),
  };
}

async function requireReportableUnit(context: TicketContext, unitId: string): Promise<void> {
  await requireActiveUnit(context, unitId);
  if (!hasPermission(context.member, 'maintenance:admin')) await requireMemberUnit(context, unitId);
}

export function createTicket(
  context: TicketContext,
  id: string,
  { photoIds, ...body }: RequestBody<'createMaintenanceTicket'>,
): Promise<MaintenanceTicketRecord> {
  return runInTransaction(context, async context => {
    if (body.unitId) await requireReportableUnit(context, body.unitId);
    if (body.locationId) await requireLocation(context, body.locationId);
    await insertTicket(context, {
      ...body,
      id,
      status: 'open',
      reporterId: context.member.id,
    });
    await attachPhotos(context, photoIds, getTicketKey(id));

    const ticket = requireFound(await findTicket(context, id), 'ticket');
    const type =
      body.priority === 'urgent' ? 'maintenance.reported_urgent' : 'maintenance.reported';
    await notifyTicketParticipants(context, type, ticket, ['managers']);
    await publishTicketChange(context, ticket);
    return ticket;
  });
}

function requireAllowedStatus(
  context: TicketContext,
  ticket: TicketRow,
  status: TicketTargetStatus,
): void {
  if (listAllowedStatuses(context, ticket).includes(status)) return;
  const managerStatuses = listTicketTransitions(ticket.status, {
    isManager: true,
    isAssignee: false,
    isReporter: false,
  });
  throw new ApiError(
    managerStatuses.includes(status) ? 'permission_denied' : 'ticket_status_conflict',
    `The caller cannot change status from ${ticket.status} to ${status}`,
  );
}

export function changeTicketStatus(
  context: TicketContext,
  id: string,
  change: RequestBody<'updateMaintenanceTicket'>,
): Promise<TicketDetail> {
  const { status } = change;
  return runInTransaction(context, async context => {
    const ticket = requireFound(await lockReadableTicket(context, id), 'ticket');
    if (!(await isRepeatedChange(context, getTicketKey(id), change))) {
      requireAllowedStatus(context, ticket, status);
      const changes = status === 'open' ? UNASSIGNED_STATE : { status };
      await updateTicket(context, id, changes);
      await appendMemberEntry(context, getTicketKey(id), change);
      await notifyTicketParticipants(context, STATUS_NOTIFICATIONS[status], {
        ...ticket,
        ...changes,
      });
      await publishTicketChange(context, ticket);
    }
    return getTicketDetail(context, id);
  });
}

export async function prepareTicketComment(context: TicketContext, id: string): Promise<void> {
  const ticket = requireFound(await lockReadableTicket(context, id), 'ticket');
  await updateTicket(context, id, {});
  await notifyTicketParticipants(context, 'maintenance.commented', ticket);
  await publishTicketChange(context, ticket);
}
