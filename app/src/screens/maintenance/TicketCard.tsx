import { isTicketActive, type MaintenanceTicket, type TicketPriority } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ReportCard } from '@components/timeline';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import type { Tone } from '@theme/colors';
import {
  describeTicketLocation,
  describeTicketStatus,
  TICKET_CATEGORY_ICONS,
} from './ticketAppearance';

const PRIORITY_TONES: Partial<Record<TicketPriority, Tone>> = { high: 'gold', urgent: 'red' };

export function TicketCard({ ticket }: { ticket: MaintenanceTicket }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const tone = isTicketActive(ticket.status) ? PRIORITY_TONES[ticket.priority] : undefined;
  return (
    <ReportCard
      report={ticket}
      icon={TICKET_CATEGORY_ICONS[ticket.category]}
      title={t(`maintenance.categories.${ticket.category}`)}
      subtitle={describeTicketLocation(ticket, t)}
      status={describeTicketStatus(ticket, t)}
      urgency={tone && { tone, label: t(`maintenance.priorities.${ticket.priority}`) }}
      personName={ticket.vendorName ?? ticket.assigneeName}
      onPress={() => navigate('TicketDetail', { ticketId: ticket.id })}
    />
  );
}
