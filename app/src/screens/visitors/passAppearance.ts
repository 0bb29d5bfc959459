import { DAY_MS, type Pass, type PassStatus, type PassType } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Localization } from '@i18n/createLocalization';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { formatAccessSchedule } from '@utils/formatAccessSchedule';

export const PASS_TYPE_ICONS: Record<PassType, IconName> = {
  guest: 'account-outline',
  vendor: 'broom',
  delivery: 'moped-outline',
};

const STATUS_TONES: Record<PassStatus, Tone> = {
  active: 'green',
  used: 'navy',
  expired: 'gold',
  revoked: 'red',
};

export function describePassStatus(
  { status, isOnSite }: Pick<Pass, 'status'> & { isOnSite?: boolean },
  t: Translate,
): Status {
  if (isOnSite && status !== 'revoked') return { label: t('visitors.onSite'), tone: 'navy' };
  return { label: t(`visitors.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** "Today, 18:00 to 20:00", "2 Jan to 2 Feb" for a pass of several days, or the weekly schedule. */
export function formatPassValidity(
  { schedule, validFrom, validTo }: Pick<Pass, 'schedule' | 'validFrom' | 'validTo'>,
  localization: Localization,
): string {
  const { t, formatTimeRange, formatDate, getLocalDate } = localization;
  if (schedule) return formatAccessSchedule(schedule, localization);
  if (Date.parse(validTo) - Date.parse(validFrom) <= 2 * DAY_MS)
    return formatTimeRange(validFrom, validTo);
  return t('common.range', {
    start: formatDate(getLocalDate(validFrom)),
    end: formatDate(getLocalDate(validTo)),
  });
}
