import { memo, useCallback, type ReactElement } from 'react';
import {
  EmptyState,
  MenuGroup,
  QueryStateView,
  SectionHeading,
  type MenuRow,
} from '@components/common';
import { OutboxStatus } from '@components/common/OutboxStatus';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure, type Disclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useAccessEvents, useOnSiteCount, useQueuedEvents } from '@services/gate.service';
import { useRuntime } from '@services/RuntimeContext';
import { selectIsGateOnline } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';
import { joinDetails } from '@utils/text';
import { AccessEventCard, QueuedEventCard } from './AccessEventCard';
import { AccessRequestList } from './AccessRequestList';
import { CacheStatus } from './CacheStatus';
import { CodeCheckPanel } from './CodeCheckPanel';

const LATEST_EVENT_COUNT = 8;

function GateLinks({ canWrite }: { canWrite: boolean }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const rows: (MenuRow | false)[] = [
    canWrite && {
      icon: 'account-plus-outline',
      tone: 'gold',
      title: t('gate.walkIn'),
      subtitle: t('gate.walkInHint'),
      onPress: () => navigate('WalkIn'),
    },
    {
      icon: 'account-multiple-outline',
      title: t('gate.onSiteTitle'),
      onPress: () => navigate('OnSite'),
    },
    canWrite && {
      icon: 'account-cancel-outline',
      tone: 'red',
      title: t('gate.denylist.title'),
      onPress: () => navigate('Denylist'),
    },
  ];
  return <MenuGroup rows={rows.filter(row => row !== false)} />;
}

type GateControlsProps = { canWrite: boolean; searchSheet: Disclosure };

/** Memoized, because each access event of the organization renders the screen. */
const GateControls = memo(function GateControls({
  canWrite,
  searchSheet,
}: GateControlsProps): ReactElement {
  return (
    <>
      {canWrite && (
        <>
          <CodeCheckPanel searchSheet={searchSheet} />
          <CacheStatus />
          <AccessRequestList />
        </>
      )}
      <GateLinks canWrite={canWrite} />
      <OutboxStatus queue="gate" />
    </>
  );
});

export function GateScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { refreshCache } = useRuntime().gate;
  const { organization, locations } = useMembership();
  const canWrite = usePermission('gate:write');
  const isOnline = useAppSelector(selectIsGateOnline);
  const onSiteCount = useOnSiteCount();
  const queuedEvents = useQueuedEvents().slice(-LATEST_EVENT_COUNT).reverse();
  const events = useAccessEvents({ query: { limit: LATEST_EVENT_COUNT } });
  const searchSheet = useDisclosure();
  const { refetch } = events;
  const refreshScreen = useCallback(
    () => Promise.all([refetch(), refreshCache()]),
    [refetch, refreshCache],
  );

  return (
    <ScreenLayout
      title={t('home.modules.gate')}
      subtitle={joinDetails(
        locations.length === 1 ? locations[0]?.name : organization.name,
        onSiteCount !== undefined && t('gate.onSiteCount', { count: onSiteCount }),
      )}
      headerActions={[
        canWrite && { icon: 'magnify', label: t('gate.findPass'), onPress: searchSheet.open },
        { icon: 'history', label: t('gate.accessLog'), onPress: () => navigate('AccessLog') },
      ]}
      refetch={refreshScreen}
    >
      <GateControls canWrite={canWrite} searchSheet={searchSheet} />
      <SectionHeading
        title={t('gate.latest')}
        action={{ label: t('common.seeAll'), onPress: () => navigate('AccessLog') }}
      />
      {queuedEvents.map(event => (
        <QueuedEventCard key={event.id} event={event} />
      ))}
      {/* Offline, the cache notice already says that the list can be out of date. */}
      <QueryStateView query={isOnline || !events.data ? events : { ...events, error: null }}>
        {items =>
          items.length + queuedEvents.length === 0 ? (
            <EmptyState icon="history" message={t('gate.emptyLog')} />
          ) : (
            items.map(event => <AccessEventCard key={event.id} event={event} />)
          )
        }
      </QueryStateView>
    </ScreenLayout>
  );
}
