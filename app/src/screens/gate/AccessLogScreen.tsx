import { ACCESS_LOG_SEARCH_DAYS, type AccessEventFilter } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import { Notice } from '@components/common';
import { DateField, FilterOptionGroup, UnitField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { FilterSheet } from '@components/modals';
import { useFilterSheet } from '@hooks/useFilterSheet';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useAccessEvents, useExportAccessEvents } from '@services/gate.service';
import { AccessEventCard } from './AccessEventCard';

const QUICK_FILTERS = {
  all: {},
  flagged: { conflictStatus: 'open' },
  denied: { result: 'denied' },
  entries: { direction: 'in', result: 'allowed' },
  exits: { direction: 'out' },
} satisfies Record<string, AccessEventFilter>;
type QuickFilterKey = keyof typeof QUICK_FILTERS;

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>): ReactElement {
  const { t } = useLocalization();
  const canExport = usePermission('gate:admin');
  const exportEvents = useExportAccessEvents();
  const [quickFilterKey, setQuickFilterKey] = useState<QuickFilterKey>(
    route.params?.filter === 'flagged' ? 'flagged' : 'all',
  );
  const filters = useFilterSheet<'from' | 'to' | 'unitId'>();
  const search = useSearch();
  const query = { ...QUICK_FILTERS[quickFilterKey], ...filters.values, search: search.term };
  const events = useAccessEvents({ query });
  const filterKeys = Object.keys(QUICK_FILTERS) as QuickFilterKey[];

  return (
    <>
      <ListLayout
        title={t('gate.accessLog')}
        headerActions={[filters.headerAction]}
        query={events}
        isFiltered={quickFilterKey !== 'all' || filters.isActive}
        search={search}
        header={
          <>
            <FilterOptionGroup
              options={filterKeys.map(value => ({ value, label: t(`gate.logFilters.${value}`) }))}
              value={quickFilterKey}
              onChange={setQuickFilterKey}
            />
            {search.term !== '' && !filters.values.from && (
              <Notice message={t('gate.searchPeriod', { count: ACCESS_LOG_SEARCH_DAYS })} />
            )}
          </>
        }
        empty={{ icon: 'history', message: t('gate.emptyLog') }}
        getInstant={event => event.at}
        renderItem={event => <AccessEventCard event={event} hasDayHeading />}
        footer={
          canExport && (
            <ActionButton
              variant="outline"
              isCompact
              icon="download"
              label={t('common.exportCsv')}
              onPress={() => exportEvents({ query })}
            />
          )
        }
      />
      {filters.isOpen && (
        <FilterSheet onClose={filters.close}>
          <DateField label={t('common.from')} {...filters.bindField('from')} />
          <DateField label={t('common.until')} {...filters.bindField('to')} />
          <UnitField
            label={t('common.unit')}
            placeholder={t('common.all')}
            {...filters.bindField('unitId')}
          />
        </FilterSheet>
      )}
    </>
  );
}
