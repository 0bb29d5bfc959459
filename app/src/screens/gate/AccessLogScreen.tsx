import { ACCESS_LOG_SEARCH_DAYS, type AccessEventFilter } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { Notice } from '@components/common';
import { DateField, FilterOptionGroup, UnitField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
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

type SheetFilter = Pick<AccessEventFilter, 'from' | 'to' | 'unitId'>;
type FilterSheetProps = {
  filter: SheetFilter;
  onChange(filter: SheetFilter): void;
  onClose(): void;
};

function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useLocalization();
  const bindFilter = (name: keyof SheetFilter) => ({
    value: filter[name],
    onChange: (value: string) => onChange({ ...filter, [name]: value }),
    onClear: () => onChange({ ...filter, [name]: undefined }),
  });
  return (
    <BottomSheet
      title={t('common.filters')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <DateField label={t('common.from')} {...bindFilter('from')} />
      <DateField label={t('common.until')} {...bindFilter('to')} />
      <UnitField label={t('common.unit')} placeholder={t('common.all')} {...bindFilter('unitId')} />
    </BottomSheet>
  );
}

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>): ReactElement {
  const { t } = useLocalization();
  const canExport = usePermission('gate:admin');
  const exportEvents = useExportAccessEvents();
  const [quickFilterKey, setQuickFilterKey] = useState<QuickFilterKey>(
    route.params?.filter === 'flagged' ? 'flagged' : 'all',
  );
  const [sheetFilter, setSheetFilter] = useState<SheetFilter>({});
  const filterSheet = useDisclosure();
  const search = useSearch();
  const query = { ...QUICK_FILTERS[quickFilterKey], ...sheetFilter, search: search.term };
  const events = useAccessEvents({ query });
  const filterKeys = Object.keys(QUICK_FILTERS) as QuickFilterKey[];

  return (
    <>
      <ListLayout
        title={t('gate.accessLog')}
        headerActions={[
          {
            icon: 'filter-variant',
            label: t('common.filters'),
            badgeCount: Object.values(sheetFilter).filter(Boolean).length,
            onPress: filterSheet.open,
          },
        ]}
        query={events}
        search={search}
        header={
          <>
            <FilterOptionGroup
              options={filterKeys.map(value => ({ value, label: t(`gate.logFilters.${value}`) }))}
              value={quickFilterKey}
              onChange={setQuickFilterKey}
            />
            {search.term !== '' && !sheetFilter.from && (
              <Notice message={t('gate.searchPeriod', { count: ACCESS_LOG_SEARCH_DAYS })} />
            )}
          </>
        }
        empty={{ icon: 'history', message: t('gate.emptyLog') }}
        renderItem={event => <AccessEventCard event={event} />}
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
      {filterSheet.isOpen && (
        <FilterSheet filter={sheetFilter} onChange={setSheetFilter} onClose={filterSheet.close} />
      )}
    </>
  );
}
