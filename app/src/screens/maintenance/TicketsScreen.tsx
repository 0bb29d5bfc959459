import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useHomeSummary } from '@services/home.service';
import { useMaintenanceTickets } from '@services/maintenance.service';
import { moduleIcons } from '@theme/icons';
import { TicketCard } from './TicketCard';

const FILTER_QUERIES = {
  active: { status: 'active' },
  unassigned: { status: 'open' },
  assignedToMe: { status: 'active', assignedToMe: true },
  done: { status: 'done' },
  all: {},
} as const;
type FilterKey = keyof typeof FILTER_QUERIES;

/** The filters that Home links to. */
const LINKED_FILTER_KEYS = ['unassigned', 'assignedToMe'] as const;

export function TicketsScreen({ route }: ScreenProps<'Tickets'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const canReport = usePermission('maintenance:write');
  const canAssign = usePermission('maintenance:admin');
  const summary = useHomeSummary().data?.maintenance;
  const [filterKey, setFilterKey] = useState<FilterKey>(
    LINKED_FILTER_KEYS.find(key => key === route.params?.filter) ?? 'active',
  );
  const search = useSearch();
  const tickets = useMaintenanceTickets({
    query: { ...FILTER_QUERIES[filterKey], search: search.term },
  });
  // A resident is rarely an assignee, and gets this filter only while they are one.
  const hasAssigneeFilter =
    membership.units.length === 0 ||
    Boolean(summary?.assignedCount) ||
    filterKey === 'assignedToMe';
  const buildOption = (value: FilterKey, count?: number | null) => ({
    value,
    label: t(`maintenance.filters.${value}`),
    count: count ?? undefined,
  });
  const filterOptions = [
    buildOption('active'),
    ...(canAssign ? [buildOption('unassigned', summary?.unassignedCount)] : []),
    ...(hasAssigneeFilter ? [buildOption('assignedToMe', summary?.assignedCount)] : []),
    buildOption('done'),
    buildOption('all'),
  ];

  return (
    <ListLayout
      title={t('home.modules.maintenance')}
      subtitle={describeMembership(membership)}
      query={tickets}
      search={search}
      header={
        <FilterOptionGroup options={filterOptions} value={filterKey} onChange={setFilterKey} />
      }
      empty={{
        icon: moduleIcons.maintenance,
        message: t(
          filterKey === 'assignedToMe' ? 'maintenance.emptyAssigned' : 'maintenance.empty',
        ),
      }}
      createAction={
        canReport && {
          label: t('maintenance.reportProblem'),
          onPress: () => navigate('TicketForm'),
        }
      }
      renderItem={ticket => <TicketCard ticket={ticket} />}
    />
  );
}
