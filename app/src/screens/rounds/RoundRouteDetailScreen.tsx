import { MINUTE_MS, type RoundSchedule } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import { AppText, Card, ListCard, Notice, SectionHeading, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import {
  useDownloadCheckpointLabels,
  useRoundRoute,
  useUpdateRoundRoute,
} from '@services/rounds.service';
import { formatWeekdays } from '@utils/formatWeekdays';
import { joinDetails } from '@utils/text';
import { CheckpointList } from './CheckpointRow';
import { describeRoute } from './RouteCard';
import { RouteMap } from './RouteMap';
import { describeGuard } from './runAppearance';
import { StartRunButton } from './StartRunButton';

function ScheduleCard({ schedule }: { schedule: RoundSchedule }): ReactElement {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const { navigate } = useAppNavigation();
  const { id, routeId, weekdays, startTimes, allowanceMinutes } = schedule;
  return (
    <ListCard
      icon="calendar-clock"
      tone="gold"
      title={startTimes.join(', ')}
      subtitle={joinDetails(
        formatWeekdays(weekdays, localization),
        formatDuration(allowanceMinutes * MINUTE_MS),
        describeGuard(schedule, t),
      )}
      onPress={() => navigate('RoundScheduleForm', { routeId, scheduleId: id })}
    />
  );
}

export function RoundRouteDetailScreen({
  route: {
    params: { routeId },
  },
}: ScreenProps<'RoundRouteDetail'>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate, goBack } = useAppNavigation();
  const params = { id: routeId };
  const query = useRoundRoute({ params });
  const downloadLabels = useDownloadCheckpointLabels();
  const updateRoute = useUpdateRoundRoute();

  return (
    <DetailLayout
      title={t('rounds.route')}
      subtitle={query.data?.name}
      headerActions={[
        {
          icon: 'pencil-outline',
          label: t('rounds.editor.editRoute'),
          onPress: () => navigate('RoundRouteEdit', { routeId }),
        },
      ]}
      query={query}
      renderFooter={route => <StartRunButton route={route} />}
    >
      {route => (
        <>
          <SummaryPanel
            label={t('rounds.route')}
            title={route.name}
            subtitle={describeRoute(route, localization)}
          />
          <RouteMap checkpoints={route.checkpoints} />
          <SectionHeading
            title={t('rounds.schedule.title')}
            action={{
              label: t('rounds.schedule.add'),
              onPress: () => navigate('RoundScheduleForm', { routeId }),
            }}
          />
          {route.schedules.length === 0 && <Notice message={t('rounds.schedule.empty')} />}
          {route.schedules.map(schedule => (
            <ScheduleCard key={schedule.id} schedule={schedule} />
          ))}
          <SectionHeading title={t('rounds.checkpoints')} />
          <Card>
            <CheckpointList checkpoints={route.checkpoints} />
          </Card>
          {route.checkpoints.some(checkpoint => checkpoint.usesQrLabel) && (
            <>
              <ActionButton
                variant="outline"
                icon="printer-outline"
                label={t('rounds.editor.labels')}
                onPress={() => downloadLabels({ params })}
              />
              <AppText variant="caption" tone="secondary" align="center">
                {t('rounds.editor.labelsHint')}
              </AppText>
            </>
          )}
          <ActionButton
            variant="redText"
            label={t('rounds.editor.archive')}
            confirmation={{
              title: t('rounds.editor.archiveTitle'),
              message: t('rounds.editor.archiveMessage'),
            }}
            successMessage={t('rounds.editor.archived')}
            onPress={() => updateRoute({ params, body: { isArchived: true } }).then(goBack)}
          />
        </>
      )}
    </DetailLayout>
  );
}
