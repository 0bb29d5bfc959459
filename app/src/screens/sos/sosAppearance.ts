import type { SosAlert, SosStatus } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Localization } from '@i18n/createLocalization';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { joinDetails } from '@utils/text';

export const STATUS_APPEARANCES: Record<SosStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'alarm-light', tone: 'red' },
  acknowledged: { icon: 'eye-check-outline', tone: 'gold' },
  en_route: { icon: 'run-fast', tone: 'gold' },
  resolved: { icon: 'shield-check-outline', tone: 'green' },
  cancelled: { icon: 'alarm-light-off-outline', tone: 'navy' },
};

export function describeSosStatus({ status }: SosAlert, t: Translate): Status {
  return { label: t(`sos.statuses.${status}`), tone: STATUS_APPEARANCES[status].tone };
}

/** "Ana Ruiz · A-3", after "TEST" for a test alert. */
export function describeSender({ isTest, memberName, unitLabel }: SosAlert, t: Translate): string {
  return joinDetails(
    isTest && t('sos.testLabel'),
    memberName ?? t('common.formerMember'),
    unitLabel,
  );
}

/** "Within 8 m · updated 4 s ago" */
export function describePosition(
  { accuracyM, lastLocationAt }: SosAlert,
  { t, formatDistance, formatRelativeTime }: Localization,
  nowMs: number,
): string {
  if (!lastLocationAt) return t('sos.position.unavailable');
  const time = formatRelativeTime(lastLocationAt, nowMs);
  return accuracyM === null
    ? t('sos.position.age', { time })
    : t('sos.position.accuracyAndAge', { distance: formatDistance(accuracyM), time });
}
