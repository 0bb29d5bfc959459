import {
  isTicketActive,
  type MaintenanceTicketDetail,
  type TicketTargetStatus,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { TimelineNoteButton } from '@components/timeline';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useUpdateMaintenanceTicket } from '@services/maintenance.service';
import { AssignmentSheet } from './AssignmentSheet';
import { TICKET_STATUS_APPEARANCES } from './ticketAppearance';

type TicketAction = TicketTargetStatus | 'assigned';

const NEXT_ACTIONS: Partial<Record<MaintenanceTicketDetail['status'], TicketAction>> = {
  open: 'assigned',
  assigned: 'in_progress',
  in_progress: 'done',
};

/** `mainAction` is the next step of the workflow, if the member may take it. */
export function listTicketActions(
  ticket: MaintenanceTicketDetail,
  canAssign: boolean,
): { mainAction: TicketAction | undefined; otherActions: TicketAction[] } {
  const actions: TicketAction[] =
    canAssign && isTicketActive(ticket.status)
      ? ['assigned', ...ticket.allowedStatuses]
      : ticket.allowedStatuses;
  const mainAction = actions.find(action => action === NEXT_ACTIONS[ticket.status]);
  return { mainAction, otherActions: actions.filter(action => action !== mainAction) };
}

type TicketActionButtonProps = {
  ticket: MaintenanceTicketDetail;
  action: TicketAction;
  isMain?: boolean;
};

export function TicketActionButton({
  ticket,
  action,
  isMain,
}: TicketActionButtonProps): ReactElement {
  const { t } = useLocalization();
  const updateTicket = useUpdateMaintenanceTicket();
  const assignmentSheet = useDisclosure();
  const appearance = isMain
    ? { icon: TICKET_STATUS_APPEARANCES[action].icon }
    : ({ variant: action === 'cancelled' ? 'redText' : 'outline', isCompact: true } as const);

  if (action === 'assigned') {
    const hasAssignee = Boolean(ticket.assigneeMemberId ?? ticket.vendorId);
    return (
      <>
        <Button
          {...appearance}
          label={t(hasAssignee ? 'maintenance.reassign' : 'maintenance.assign')}
          onPress={assignmentSheet.open}
        />
        {assignmentSheet.isOpen && (
          <AssignmentSheet ticket={ticket} onClose={assignmentSheet.close} />
        )}
      </>
    );
  }
  return (
    <TimelineNoteButton
      {...appearance}
      label={t(`maintenance.actions.${action}`)}
      photosLabel={action === 'done' ? t('maintenance.completionPhotos') : undefined}
      onSubmit={note =>
        updateTicket({ params: { id: ticket.id }, body: { ...note, status: action } })
      }
    />
  );
}
