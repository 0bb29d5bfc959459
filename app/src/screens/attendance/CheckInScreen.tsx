import type { ReactElement } from 'react';
import {
  BarChart,
  MenuGroup,
  Notice,
  QueryStateView,
  SectionHeading,
  SummaryPanel,
} from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useAttendanceStatus, useShifts } from '@services/attendance.service';
import { shiftDate } from '@utils/dates';
import { CheckInControls } from './CheckInControls';
import { ShiftCard } from './ShiftCard';
import { ShiftPanel } from './ShiftPanel';

const CHART_DAY_COUNT = 7;
const RECENT_SHIFT_LIMIT = 3;

function RecentHours({ memberId }: { memberId: string }): ReactElement {
  const { t, getLocalDate, formatDateWeekday } = useLocalization();
  const to = getLocalDate();
  const from = shiftDate(to, 1 - CHART_DAY_COUNT);
  const query = useShifts({ query: { from, to, memberId } });
  const groups = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = shiftDate(from, index);
    const shifts = query.data?.filter(shift => getLocalDate(shift.startedAt) === date) ?? [];
    return {
      label: formatDateWeekday(date),
      values: [shifts.reduce((sum, shift) => sum + shift.durationMinutes / 60, 0)],
    };
  });

  return (
    <QueryStateView query={query}>
      {shifts =>
        shifts.length === 0 ? (
          <Notice message={t('attendance.noRecentShifts')} />
        ) : (
          <>
            <BarChart
              series={[{ label: t('attendance.week'), tone: 'navy' }]}
              groups={groups}
              formatValue={hours => String(Number(hours.toFixed(1)))}
            />
            {shifts
              .filter(shift => shift.status !== 'open')
              .slice(0, RECENT_SHIFT_LIMIT)
              .map(shift => (
                <ShiftCard key={shift.id} shift={shift} />
              ))}
          </>
        )
      }
    </QueryStateView>
  );
}

export function CheckInScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const canCheckIn = usePermission('attendance:write');
  const canManage = usePermission('attendance:admin');
  const query = useAttendanceStatus();

  return (
    <DetailLayout
      title={t('home.modules.attendance')}
      subtitle={membership.organization.name}
      query={query}
    >
      {({ openShift }) => (
        <>
          {openShift ? (
            <ShiftPanel shift={openShift} />
          ) : (
            <SummaryPanel
              label={
                membership.locations.map(location => location.name).join(', ') || t('common.today')
              }
              title={t('attendance.offDuty')}
              subtitle={t('attendance.offDutyHint')}
            />
          )}
          {canCheckIn && <CheckInControls openShift={openShift} />}
          {canManage && (
            <>
              <SectionHeading title={t('attendance.team')} />
              <MenuGroup
                rows={[
                  {
                    icon: 'account-clock-outline',
                    tone: 'green',
                    title: t('attendance.onDuty'),
                    subtitle: t('attendance.onDutyHint'),
                    onPress: () => navigate('OnDuty'),
                  },
                  {
                    icon: 'table-clock',
                    tone: 'gold',
                    title: t('attendance.timesheet'),
                    subtitle: t('attendance.timesheetHint'),
                    onPress: () => navigate('Timesheet'),
                  },
                ]}
              />
            </>
          )}
          <SectionHeading
            title={t('attendance.myHours')}
            action={{ label: t('common.seeAll'), onPress: () => navigate('Shifts') }}
          />
          <RecentHours memberId={membership.id} />
        </>
      )}
    </DetailLayout>
  );
}
