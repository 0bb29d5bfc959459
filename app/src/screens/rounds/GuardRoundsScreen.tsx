import { useState, type ReactElement } from 'react';
import { EmptyState, Notice, QueryStateView, SectionHeading } from '@components/common';
import { OutboxStatus } from '@components/common/OutboxStatus';
import { ScreenLayout } from '@components/layouts';
import { BottomSheet } from '@components/modals';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { NetworkError } from '@services/api.errors';
import { useRoundPlan, useRoundRuns } from '@services/rounds.service';
import { CheckpointList } from './CheckpointRow';
import { RouteCard } from './RouteCard';
import { RouteMap } from './RouteMap';
import { RunCard } from './RunCard';
import { ScheduledRounds } from './ScheduledRounds';
import { StartRunButton } from './StartRunButton';

const RECENT_RUN_LIMIT = 3;

export function GuardRoundsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { id: memberId, organization } = useMembership();
  const plan = useRoundPlan();
  const recentRuns = useRoundRuns({ query: { limit: RECENT_RUN_LIMIT } }).data ?? [];
  const [selectedRouteId, setSelectedRouteId] = useState<string>();
  const selectedRoute = plan.data?.routes.find(route => route.id === selectedRouteId);
  const usesStoredPlan = plan.error instanceof NetworkError && plan.data !== undefined;
  const closeSheet = (): void => setSelectedRouteId(undefined);

  return (
    <ScreenLayout
      title={t('home.modules.rounds')}
      subtitle={organization.name}
      refetch={plan.refetch}
    >
      <OutboxStatus queue="rounds" />
      {usesStoredPlan && <Notice icon="cloud-off-outline" message={t('rounds.plan.offlineHint')} />}
      <QueryStateView
        query={{
          data: plan.data,
          refetch: plan.refetch,
          error: usesStoredPlan ? null : plan.error,
        }}
      >
        {({ routes, scheduledRounds }) => (
          <>
            <ScheduledRounds
              rounds={scheduledRounds.filter(round => (round.guardId ?? memberId) === memberId)}
              onSelect={setSelectedRouteId}
            />
            {routes.length > 0 ? (
              <SectionHeading title={t('rounds.routes')} />
            ) : (
              <EmptyState icon="map-marker-path" message={t('rounds.plan.empty')} />
            )}
            {routes.map(route => (
              <RouteCard
                key={route.id}
                route={route}
                onPress={() => setSelectedRouteId(route.id)}
              />
            ))}
          </>
        )}
      </QueryStateView>
      {recentRuns.length > 0 && (
        <SectionHeading
          title={t('rounds.plan.recent')}
          action={{ label: t('common.seeAll'), onPress: () => navigate('RoundRuns') }}
        />
      )}
      {recentRuns.map(run => (
        <RunCard key={run.id} run={run} />
      ))}
      {selectedRoute && (
        <BottomSheet
          title={selectedRoute.name}
          onClose={closeSheet}
          footer={<StartRunButton route={selectedRoute} onStarted={closeSheet} />}
        >
          <RouteMap checkpoints={selectedRoute.checkpoints} />
          <Notice icon="crosshairs-gps" message={t('rounds.plan.startHint')} />
          <CheckpointList checkpoints={selectedRoute.checkpoints} />
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}
