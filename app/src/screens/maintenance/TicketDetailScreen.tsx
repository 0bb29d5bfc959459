import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { EqualColumns, FactList, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { ReportDescription, ReportTimeline } from '@components/timeline';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useCreateTicketComment, useMaintenanceTicket } from '@services/maintenance.service';
import { listTicketActions, TicketActionButton } from './TicketActions';
import {
  describeTicketChange,
  describeTicketLocation,
  describeTicketStatus,
} from './ticketAppearance';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const params = { id: route.params.ticketId };
  const query = useMaintenanceTicket({ params });
  const createComment = useCreateTicketComment();
  const canComment = usePermission('maintenance:write');
  const canAssign = usePermission('maintenance:admin');
  const { mainAction, otherActions = [] } = query.data
    ? listTicketActions(query.data, canAssign)
    : {};

  return (
    <DetailLayout
      title={t('maintenance.ticket')}
      query={query}
      renderFooter={ticket =>
        mainAction ? (
          <TicketActionButton key={mainAction} ticket={ticket} action={mainAction} isMain />
        ) : null
      }
    >
      {ticket => (
        <>
          <SummaryPanel
            label={describeTicketLocation(ticket, t)}
            title={t(`maintenance.categories.${ticket.category}`)}
            subtitle={formatDateTime(ticket.createdAt)}
            status={describeTicketStatus(ticket, t)}
          />
          <ReportDescription report={ticket} />
          <FactList
            facts={[
              {
                label: t('maintenance.priority'),
                value: t(`maintenance.priorities.${ticket.priority}`),
              },
              {
                label: t('maintenance.assignee'),
                value:
                  ticket.vendorName ??
                  (ticket.assigneeMemberId && (ticket.assigneeName ?? t('common.formerMember'))),
              },
              { label: t('maintenance.lastUpdate'), value: formatDateTime(ticket.updatedAt) },
            ]}
          />
          <ReportTimeline
            report={ticket}
            describeStatusChange={entry => describeTicketChange(entry, t)}
            canComment={canComment}
            onComment={body => createComment({ params, body })}
          />
          <EqualColumns>
            {otherActions.map(action => (
              <TicketActionButton key={action} ticket={ticket} action={action} />
            ))}
          </EqualColumns>
        </>
      )}
    </DetailLayout>
  );
}
