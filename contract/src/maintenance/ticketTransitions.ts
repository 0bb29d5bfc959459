import {
  ACTIVE_TICKET_STATUSES,
  type TicketStatus,
  type TicketTargetStatus,
} from './maintenance.schemas';

/** A member can be several of these at once. */
type TicketActor = Record<'isManager' | 'isAssignee' | 'isReporter', boolean>;

export function isTicketActive(status: TicketStatus): boolean {
  return ACTIVE_TICKET_STATUSES.some(activeStatus => activeStatus === status);
}

/** The statuses that `actor` may give a ticket, in the order of the workflow. */
export function listTicketTransitions(
  status: TicketStatus,
  actor: TicketActor,
): TicketTargetStatus[] {
  const { isManager, isAssignee, isReporter } = actor;
  if (!isTicketActive(status))
    return isManager || (isReporter && status === 'done') ? ['open'] : [];

  const hasStarted = status === 'in_progress';
  const statuses: TicketTargetStatus[] = [];
  if ((isManager || isAssignee) && !hasStarted) statuses.push('in_progress');
  if (isManager || isAssignee) statuses.push('done');
  if (isManager || (isReporter && !hasStarted)) statuses.push('cancelled');
  return statuses;
}
