import type { Area, Reservation } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { AppText, ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership, usePermission } from '@hooks/useMembership';
import { useHomeSummary } from '@services/home.service';
import { useAreas, useReservations } from '@services/reservations.service';
import { AreaCard } from './AreaCard';
import {
  AREA_ICONS,
  describeHolderAndGuests,
  describeReservationStatus,
} from './reservationAppearance';

const VIEWS = ['areas', 'own', 'upcoming', 'history'] as const;

function ReservationCard({ reservation }: { reservation: Reservation }): ReactElement {
  const { t, getLocalDate, formatDay, formatTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const isOwn = useMembership().id === reservation.memberId;
  const { start, end } = reservation;
  const timeRange = t('common.range', { start: formatTime(start), end: formatTime(end) });
  return (
    <ListCard
      icon={AREA_ICONS[reservation.areaKind]}
      title={reservation.areaName}
      subtitle={`${formatDay(getLocalDate(start))}\n${timeRange}`}
      status={describeReservationStatus(reservation, t)}
      onPress={() => navigate('ReservationDetail', { reservationId: reservation.id })}
    >
      {!isOwn && <AppText>{describeHolderAndGuests(reservation, t)}</AppText>}
    </ListCard>
  );
}

export function ReservationsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const membership = useMembership();
  const isAdministrator = usePermission('reservations:admin');
  const canBook = usePermission('reservations:write');
  const [view, setView] = useState<(typeof VIEWS)[number]>('areas');
  const pendingCount = useHomeSummary({}, { enabled: isAdministrator }).data?.reservations
    ?.pendingCount;
  const areas = useAreas();
  const reservations = useReservations(
    {
      query: {
        period: view === 'history' ? 'history' : 'upcoming',
        memberId: view === 'own' ? membership.id : undefined,
      },
    },
    { enabled: view !== 'areas' },
  );
  const viewOptions = VIEWS.filter(value => isAdministrator || value !== 'upcoming').map(value => ({
    value,
    label: t(`reservations.views.${value}`),
  }));
  const emptyAction =
    view === 'areas'
      ? isAdministrator && { label: t('reservations.newArea'), onPress: () => navigate('AreaForm') }
      : canBook && { label: t('reservations.bookArea'), onPress: () => setView('areas') };

  return (
    <ListLayout<Area | Reservation>
      title={t('home.modules.reservations')}
      subtitle={describeMembership(membership)}
      headerActions={[
        isAdministrator && {
          icon: 'cog-outline',
          label: t('reservations.manageAreas'),
          onPress: () => navigate('Areas'),
        },
      ]}
      query={view === 'areas' ? areas : reservations}
      header={
        <>
          <FilterOptionGroup options={viewOptions} value={view} onChange={setView} />
          {pendingCount ? (
            <ListCard
              icon="calendar-question-outline"
              edgeTone="gold"
              title={t('reservations.pendingCount', { count: pendingCount })}
              onPress={() => navigate('ReservationApprovals')}
            />
          ) : null}
        </>
      }
      empty={{
        icon: 'calendar-clock',
        message: t(`reservations.emptyViews.${view}`),
        action: emptyAction || undefined,
      }}
      renderItem={item =>
        'areaId' in item ? (
          <ReservationCard reservation={item} />
        ) : (
          <AreaCard area={item} targetScreen="AreaCalendar" />
        )
      }
    />
  );
}
