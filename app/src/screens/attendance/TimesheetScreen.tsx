import { useState, type ReactElement } from 'react';
import { Avatar, ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useExportAction } from '@hooks/useExportAction';
import { useLocalization } from '@hooks/useLocalization';
import { useSearch } from '@hooks/useSearch';
import { useExportTimesheet, useTimesheet } from '@services/attendance.service';
import { joinDetails } from '@utils/text';
import { MonthSummary } from './MonthSummary';
import { formatMinutes } from './shiftAppearance';
import { useMonthSelection } from './useMonthSelection';

export function TimesheetScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate } = useAppNavigation();
  const selection = useMonthSelection();
  const search = useSearch();
  const [needsReview, setNeedsReview] = useState(false);
  const timesheet = useTimesheet({
    query: { ...selection.period, search: search.term, needsReview },
  });
  const exportTimesheet = useExportTimesheet();
  const exportAction = useExportAction(() => exportTimesheet({ query: selection.period }));
  const filterOptions = [
    { value: false, label: t('common.all') },
    { value: true, label: t('attendance.toReview') },
  ];

  return (
    <ListLayout
      title={t('attendance.timesheet')}
      headerActions={[exportAction]}
      query={timesheet}
      search={search}
      header={
        <>
          <MonthSummary selection={selection} totals={timesheet.firstPage?.totals} />
          <FilterOptionGroup
            options={filterOptions}
            value={needsReview}
            onChange={setNeedsReview}
          />
        </>
      }
      empty={{
        icon: 'table-clock',
        message: t(needsReview ? 'attendance.nothingToReview' : 'attendance.noShifts'),
      }}
      createAction={{ label: t('attendance.correction.add'), onPress: () => navigate('ShiftForm') }}
      getKey={row => row.memberId}
      renderItem={({ memberId, memberName, durationMinutes, shiftCount, reviewCount }) => {
        const name = memberName ?? t('common.formerMember');
        return (
          <ListCard
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(
              formatMinutes(durationMinutes, localization),
              t('attendance.shiftCount', { count: shiftCount }),
            )}
            status={
              reviewCount > 0
                ? { label: t('attendance.reviewCount', { count: reviewCount }), tone: 'gold' }
                : undefined
            }
            onPress={() => navigate('Shifts', { memberId, month: selection.month })}
          />
        );
      }}
    />
  );
}
