import { ROUND_OUTCOMES, type RoundSupervision } from '@gatefold/contract';
import type { ReactElement } from 'react';
import {
  BarChart,
  DeferredContent,
  EmptyState,
  FigureCard,
  MenuGroup,
  Notice,
  SectionHeading,
} from '@components/common';
import { OutboxStatus } from '@components/common/OutboxStatus';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useRoundPlan, useRoundSupervision } from '@services/rounds.service';
import { joinDetails } from '@utils/text';
import { OnDutyCard } from '../attendance/OnDutyCard';
import { RUN_STATUS_APPEARANCES } from './runAppearance';
import { RunCard } from './RunCard';
import { ScheduledRounds } from './ScheduledRounds';

const ON_DUTY_PREVIEW_LIMIT = 4;

function WeekSection({ days }: Pick<RoundSupervision, 'days'>): ReactElement | null {
  const { t, formatDateWeekday } = useLocalization();
  const { navigate } = useAppNavigation();
  const outcomes = ROUND_OUTCOMES.map(status => ({
    label: t(`rounds.filters.${status}`),
    tone: RUN_STATUS_APPEARANCES[status].tone,
    value: days.reduce((sum, day) => sum + day[status], 0),
    onPress: () => navigate('RoundRuns', { status }),
  }));
  if (outcomes.every(({ value }) => value === 0)) return null;

  return (
    <>
      <SectionHeading title={t('rounds.supervision.week')} />
      <FigureCard figures={outcomes} />
      <BarChart
        series={outcomes}
        groups={days.map(day => ({
          label: formatDateWeekday(day.date),
          values: ROUND_OUTCOMES.map(status => day[status]),
        }))}
      />
    </>
  );
}

function OnDutySection({
  onDutyMembers,
}: Pick<RoundSupervision, 'onDutyMembers'>): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canOpenList = usePermission('attendance:admin');
  if (!onDutyMembers) return null;
  const isShortened = canOpenList && onDutyMembers.length > ON_DUTY_PREVIEW_LIMIT;

  return (
    <>
      <SectionHeading
        title={joinDetails(t('attendance.onDuty'), String(onDutyMembers.length))}
        action={
          isShortened ? { label: t('common.seeAll'), onPress: () => navigate('OnDuty') } : undefined
        }
      />
      {onDutyMembers.length === 0 && <Notice message={t('attendance.nobodyOnDuty')} />}
      {onDutyMembers.slice(0, isShortened ? ON_DUTY_PREVIEW_LIMIT : undefined).map(member => (
        <OnDutyCard key={member.shiftId} member={member} />
      ))}
    </>
  );
}

export function SupervisionScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const query = useRoundSupervision();
  const plan = useRoundPlan().data;
  const links = [
    {
      icon: 'history',
      title: t('rounds.history'),
      subtitle: t('rounds.supervision.historyHint'),
      onPress: () => navigate('RoundRuns'),
    },
    {
      icon: 'map-marker-path',
      title: t('rounds.supervision.manage'),
      subtitle: t('rounds.supervision.manageHint'),
      onPress: () => navigate('RoundRoutes'),
    },
  ] as const;

  return (
    <DetailLayout
      title={t('home.modules.rounds')}
      subtitle={t('rounds.supervision.title')}
      headerActions={links.map(({ icon, title, onPress }) => ({ icon, label: title, onPress }))}
      query={query}
    >
      {({ runsInProgress, onDutyMembers, days }) => (
        <>
          <OutboxStatus queue="rounds" />
          {plan?.routes.length === 0 && (
            <EmptyState
              icon="map-marker-path"
              message={t('rounds.editor.empty')}
              action={{
                label: t('rounds.editor.newRoute'),
                onPress: () => navigate('RoundRouteForm'),
              }}
            />
          )}
          <SectionHeading title={t('rounds.statuses.in_progress')} />
          {runsInProgress.length === 0 && (
            <Notice message={t('rounds.supervision.noneInProgress')} />
          )}
          {runsInProgress.map(run => (
            <RunCard key={run.id} run={run} />
          ))}
          <OnDutySection onDutyMembers={onDutyMembers} />
          <WeekSection days={days} />
          <DeferredContent>
            <ScheduledRounds
              rounds={plan?.scheduledRounds ?? []}
              onSelect={routeId => navigate('RoundRouteDetail', { routeId })}
            />
            <MenuGroup rows={links} />
          </DeferredContent>
        </>
      )}
    </DetailLayout>
  );
}
