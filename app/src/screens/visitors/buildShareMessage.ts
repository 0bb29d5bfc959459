import type { Pass } from '@gatefold/contract';
import type { Localization } from '@i18n/createLocalization';
import { formatAccessSchedule } from '@utils/formatAccessSchedule';

export function buildShareMessage(
  pass: Pass,
  organizationName: string,
  localization: Localization,
): string {
  const { t, formatDate, formatTime, getLocalDate } = localization;
  // "Today" would mislead a visitor who reads the message on another day.
  const formatInstant = (instant: string): string =>
    `${formatDate(getLocalDate(instant))} ${formatTime(instant)}`;
  const period = t('common.range', {
    start: formatInstant(pass.validFrom),
    end: formatInstant(pass.validTo),
  });

  return t('visitors.shareMessage', {
    name: pass.visitorName,
    destination: pass.unitLabel ? `${organizationName}, ${pass.unitLabel}` : organizationName,
    code: pass.code,
    validity: pass.schedule
      ? `${period} (${formatAccessSchedule(pass.schedule, localization)})`
      : period,
    url: pass.url,
  });
}
