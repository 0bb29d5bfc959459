import type { IncidentStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { ReportCard } from '@components/timeline';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useHomeSummary } from '@services/home.service';
import { useIncidents } from '@services/incidents.service';
import {
  describeIncidentStatus,
  describeIncidentUrgency,
  INCIDENT_CATEGORY_ICONS,
} from './incidentAppearance';

export function IncidentsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canReport = usePermission('incidents:write');
  const [status, setStatus] = useState<IncidentStatus | undefined>('open');
  const search = useSearch();
  const incidents = useIncidents({ query: { status, search: search.term } });
  const openCount = useHomeSummary().data?.incidents?.openCount ?? undefined;
  const statusOptions = [
    { value: 'open', label: t('incidents.filters.open'), count: openCount },
    { value: 'closed', label: t('incidents.filters.closed') },
    { value: undefined, label: t('common.all') },
  ] as const;

  return (
    <ListLayout
      title={t('home.modules.incidents')}
      subtitle={useMembership().organization.name}
      query={incidents}
      search={search}
      header={<FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />}
      empty={{ icon: 'shield-check-outline', message: t('incidents.empty') }}
      createAction={
        canReport && { label: t('incidents.report'), onPress: () => navigate('IncidentForm') }
      }
      renderItem={incident => (
        <ReportCard
          report={incident}
          icon={INCIDENT_CATEGORY_ICONS[incident.category]}
          title={t(`incidents.categories.${incident.category}`)}
          subtitle={incident.locationName}
          status={describeIncidentStatus(incident, t)}
          urgency={describeIncidentUrgency(incident, t)}
          personName={incident.reporterName}
          onPress={() => navigate('IncidentDetail', { incidentId: incident.id })}
        />
      )}
    />
  );
}
