import {
  TICKET_PRIORITIES,
  type MaintenanceTicket,
  type TicketCategory,
  type TicketPriority,
  type TicketStatus,
  type TimelineEntry,
} from '@gatefold/contract';
import type { Status } from '@components/common';
import type { ChipOption } from '@components/inputs';
import type { StepAppearance } from '@components/timeline';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { joinDetails } from '@utils/text';

export const TICKET_CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  plumbing: 'water-pump',
  electrical: 'lightbulb-outline',
  elevator: 'elevator-passenger-outline',
  doors: 'door',
  climate: 'air-conditioner',
  structure: 'wall',
  cleaning: 'broom',
  garden: 'tree-outline',
  other: 'wrench-outline',
};

export const TICKET_STATUS_APPEARANCES: Record<TicketStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'restore', tone: 'gold' },
  assigned: { icon: 'account-arrow-right-outline', tone: 'navy' },
  in_progress: { icon: 'wrench-outline', tone: 'navy' },
  done: { icon: 'check', tone: 'green' },
  cancelled: { icon: 'close', tone: 'red' },
};

export function describeTicketStatus({ status }: MaintenanceTicket, t: Translate): Status {
  return {
    label: t(`maintenance.statuses.${status}`),
    tone: TICKET_STATUS_APPEARANCES[status].tone,
  };
}

export function describeTicketLocation(
  { unitLabel, locationName }: MaintenanceTicket,
  t: Translate,
): string {
  return joinDetails(unitLabel, locationName) || t('maintenance.commonArea');
}

export function describeTicketChange(entry: TimelineEntry, t: Translate): StepAppearance {
  const status = entry.status as TicketStatus;
  const name = entry.vendorName ?? entry.assigneeName ?? t('common.formerMember');
  return {
    ...TICKET_STATUS_APPEARANCES[status],
    title: t(`maintenance.changes.${entry.authorMemberId ? status : 'unassigned'}`, { name }),
  };
}

export function listPriorityOptions(t: Translate): ChipOption<TicketPriority>[] {
  return TICKET_PRIORITIES.map(value => ({ value, label: t(`maintenance.priorities.${value}`) }));
}
