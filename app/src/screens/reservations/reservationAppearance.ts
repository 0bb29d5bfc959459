import type { Area, AreaKind, Reservation, ReservationStatus } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { joinDetails } from '@utils/text';

export const AREA_ICONS: Record<AreaKind, IconName> = {
  hall: 'party-popper',
  grill: 'grill-outline',
  pool: 'pool',
  court: 'tennis',
  gym: 'dumbbell',
  room: 'presentation',
  other: 'calendar-clock',
};

const STATUS_TONES: Record<ReservationStatus, Tone> = {
  pending: 'gold',
  confirmed: 'green',
  cancelled: 'navy',
  rejected: 'red',
};

export function describeReservationStatus({ status }: Reservation, t: Translate): Status {
  return { label: t(`reservations.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describeHolderAndGuests(
  { memberName, unitLabel, guests }: Reservation,
  t: Translate,
): string {
  return joinDetails(
    memberName ?? t('common.formerMember'),
    unitLabel,
    t('reservations.guestCount', { count: guests }),
  );
}

function describeAreaHours({ openTime, closeTime }: Area, t: Translate): string {
  return openTime === closeTime
    ? t('reservations.allDay')
    : t('common.range', { start: openTime, end: closeTime });
}

export function summarizeArea(area: Area, t: Translate): string {
  return joinDetails(
    describeAreaHours(area, t),
    t('reservations.capacityCount', { count: area.capacity }),
  );
}
