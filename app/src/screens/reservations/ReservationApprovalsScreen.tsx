import type { Reservation } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { AppText, ListCard } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useReservations } from '@services/reservations.service';
import { ApprovalButtons, RefusalSheet } from './ReservationActions';
import { AREA_ICONS, describeHolderAndGuests } from './reservationAppearance';

export function ReservationApprovalsScreen(): ReactElement {
  const { t, formatTimeRange } = useLocalization();
  const reservations = useReservations({ query: { period: 'upcoming', status: 'pending' } });
  const [refusalTarget, setRefusalTarget] = useState<Reservation>();

  return (
    <>
      <ListLayout
        title={t('reservations.approvals')}
        subtitle={t('reservations.approvalsOrder')}
        query={reservations}
        empty={{
          icon: 'calendar-check-outline',
          tone: 'green',
          message: t('reservations.noApprovals'),
        }}
        renderItem={reservation => (
          <ListCard
            icon={AREA_ICONS[reservation.areaKind]}
            tone="gold"
            edgeTone="gold"
            title={reservation.areaName}
            subtitle={formatTimeRange(reservation.start, reservation.end)}
          >
            <AppText>{describeHolderAndGuests(reservation, t)}</AppText>
            <ApprovalButtons
              // The list recycles rows, and a pending request belongs to one reservation.
              key={reservation.id}
              isCompact
              reservationId={reservation.id}
              onReject={() => setRefusalTarget(reservation)}
            />
          </ListCard>
        )}
      />
      {refusalTarget && (
        <RefusalSheet reservation={refusalTarget} onClose={() => setRefusalTarget(undefined)} />
      )}
    </>
  );
}
