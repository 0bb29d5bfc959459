import { useState, type ReactElement } from 'react';
import { SectionHeading } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSosAlerts } from '@services/sos.service';
import { SosAlertRow } from './SosAlertRow';
import { SosStatistics } from './SosStatistics';

const STATUS_FILTERS = [undefined, 'resolved', 'cancelled'] as const;

export function SosHistoryScreen(): ReactElement {
  const { t } = useLocalization();
  const { organization } = useMembership();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>();
  const alerts = useSosAlerts({ query: { status } });
  const options = STATUS_FILTERS.map(value => ({
    value,
    label: t(`sos.history.filters.${value ?? 'all'}`),
  }));

  return (
    <ListLayout
      title={t('sos.history.title')}
      subtitle={organization.name}
      query={alerts}
      isFiltered={status !== undefined}
      header={
        <>
          <SectionHeading title={t('sos.console.recent')} />
          <SosStatistics />
          <FilterOptionGroup options={options} value={status} onChange={setStatus} />
        </>
      }
      empty={{ icon: 'history', message: t('sos.history.empty') }}
      renderItem={alert => <SosAlertRow alert={alert} showsResponseTime />}
    />
  );
}
