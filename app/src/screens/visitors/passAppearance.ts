import type { Pass, PassStatus, PassType } from '@gatefold/contract';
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

/** "Today, 18:00 to 20:00", or the weekly schedule. */
export function formatPassValidity(
  { schedule, validFrom, validTo }: Pick<Pass, 'schedule' | 'validFrom' | 'validTo'>,
  localization: Localization,
): string {
  return schedule
    ? formatAccessSchedule(schedule, localization)
    : localization.formatTimeRange(validFrom, validTo);
}
