import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useExportAction } from '@hooks/useExportAction';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useExportTimesheet, useShifts } from '@services/attendance.service';
import { MonthSummary } from './MonthSummary';
import { ShiftCard } from './ShiftCard';
import { useMonthSelection } from './useMonthSelection';

export function ShiftsScreen({ route }: ScreenProps<'Shifts'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const ownMemberId = useMembership().id;
  const canManage = usePermission('attendance:admin');
  const { memberId = ownMemberId, month } = route.params ?? {};
  const selection = useMonthSelection(month);
  const query = { ...selection.period, memberId };
  const shifts = useShifts({ query });
  const exportTimesheet = useExportTimesheet();
  const exportAction = useExportAction(() => exportTimesheet({ query }));

  return (
    <ListLayout
      title={t(memberId === ownMemberId ? 'attendance.myHours' : 'attendance.shifts')}
      subtitle={shifts.data?.[0]?.memberName ?? undefined}
      headerActions={[canManage && exportAction]}
      query={shifts}
      header={<MonthSummary selection={selection} totals={shifts.firstPage?.totals} />}
      empty={{ icon: 'clock-outline', message: t('attendance.noShifts') }}
      createAction={
        canManage && {
          label: t('attendance.correction.add'),
          onPress: () => navigate('ShiftForm', { memberId }),
        }
      }
      renderItem={shift => <ShiftCard shift={shift} />}
    />
  );
}
