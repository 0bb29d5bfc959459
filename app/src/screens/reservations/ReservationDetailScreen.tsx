import { MINUTE_MS, type Reservation } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import {
  Card,
  FactList,
  Notice,
  SectionHeading,
  StatusHistoryList,
  SummaryPanel,
  type StatusHistoryStep,
} from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import type { Localization } from '@i18n/createLocalization';
import { useReservation, useUpdateReservation } from '@services/reservations.service';
import { ApprovalButtons, RefusalSheet } from './ReservationActions';
import { describeReservationStatus } from './reservationAppearance';

function listHistorySteps(
  { status, cancellationReason, createdAt, approvedAt, releasedAt }: Reservation,
  { t, formatDateTime }: Localization,
): StatusHistoryStep[] {
  const steps: StatusHistoryStep[] = [
    { key: 'created', title: t('reservations.steps.created'), subtitle: formatDateTime(createdAt) },
  ];
  if (status === 'pending')
    steps.push({ key: 'pending', title: t('reservations.steps.pending'), isUpcoming: true });
  if (approvedAt || status === 'confirmed') {
    steps.push({
      key: 'confirmed',
      tone: 'green',
      title: t('reservations.statuses.confirmed'),
      subtitle: formatDateTime(approvedAt ?? createdAt),
    });
  }
  if (releasedAt) {
    steps.push({
      key: 'released',
      icon: 'close',
      tone: 'red',
      title: cancellationReason
        ? t(`reservations.steps.${cancellationReason}`)
        : t(`reservations.statuses.${status}`),
      subtitle: formatDateTime(releasedAt),
    });
  }
  return steps;
}

function ReservationFooter({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useLocalization();
  const { id, memberId, status } = reservation;
  const isOwn = useMembership().id === memberId;
  const canApprove = usePermission('reservations:admin') && status === 'pending';
  const updateReservation = useUpdateReservation();
  const refusalSheet = useDisclosure();
  const cancelButton = { variant: 'redText', label: t('reservations.cancel') } as const;

  return (
    <>
      {canApprove && <ApprovalButtons reservationId={id} onReject={refusalSheet.open} />}
      {isOwn && (
        <ActionButton
          {...cancelButton}
          successMessage={t('reservations.cancelled')}
          confirmation={{
            title: t('reservations.cancelTitle'),
            message: t('reservations.cancelMessage'),
          }}
          onPress={() => updateReservation({ params: { id }, body: { status: 'cancelled' } })}
        />
      )}
      {!isOwn && !canApprove && <Button {...cancelButton} onPress={refusalSheet.open} />}
      {refusalSheet.isOpen && (
        <RefusalSheet reservation={reservation} onClose={refusalSheet.close} />
      )}
    </>
  );
}

export function ReservationDetailScreen({ route }: ScreenProps<'ReservationDetail'>): ReactElement {
  const localization = useLocalization();
  const { t, formatTimeRange, formatDuration } = localization;
  const canWrite = usePermission('reservations:write');
  const nowMs = useCurrentTime(MINUTE_MS);
  const query = useReservation({ params: { id: route.params.reservationId } });
  const isChangeable = ({ releasedAt, start }: Reservation): boolean =>
    canWrite && !releasedAt && Date.parse(start) > nowMs;

  return (
    <DetailLayout
      title={t('reservations.reservation')}
      subtitle={query.data?.areaName}
      query={query}
      renderFooter={reservation =>
        isChangeable(reservation) && <ReservationFooter reservation={reservation} />
      }
    >
      {reservation => (
        <>
          <SummaryPanel
            label={t('reservations.guestCount', { count: reservation.guests })}
            title={reservation.areaName}
            subtitle={formatTimeRange(reservation.start, reservation.end)}
            status={describeReservationStatus(reservation, t)}
          />
          {reservation.note ? (
            <Notice tone="gold" icon="message-text-outline" message={reservation.note} />
          ) : null}
          <FactList
            facts={[
              {
                label: t('reservations.bookedFor'),
                value: reservation.memberName ?? t('common.formerMember'),
              },
              { label: t('common.unit'), value: reservation.unitLabel },
              {
                label: t('reservations.duration'),
                value: formatDuration(Date.parse(reservation.end) - Date.parse(reservation.start)),
              },
            ]}
          />
          <SectionHeading title={t('common.status')} />
          <Card>
            <StatusHistoryList steps={listHistorySteps(reservation, localization)} />
          </Card>
        </>
      )}
    </DetailLayout>
  );
}
