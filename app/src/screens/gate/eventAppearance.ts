import type { AccessDirection, AccessEvent } from '@gatefold/contract';
import type { ListRowProps } from '@components/common';
import type { Localization } from '@i18n/createLocalization';
import type { LocalEvent } from '@services/gate/localEvents';
import type { IconName } from '@theme/icons';
import { joinDetails } from '@utils/text';

export const DIRECTION_ICONS: Record<AccessDirection, IconName> = { in: 'login', out: 'logout' };

export function describeEvent(
  event: AccessEvent | LocalEvent,
  { t, getLocalDate, formatTime, formatDateTime }: Localization,
  hasDayHeading = false,
): ListRowProps {
  const { at, kind, direction, result, reason } = event;
  const holderName =
    'memberId' in event && event.memberId ? (event.memberName ?? t('common.formerMember')) : null;
  const isDenied = result === 'denied';
  return {
    icon: isDenied ? 'cancel' : DIRECTION_ICONS[direction],
    tone: isDenied ? 'red' : 'navy',
    title: event.visitorName ?? holderName ?? event.plate ?? event.code ?? '',
    subtitle: joinDetails(
      reason ? t(`gate.reasons.${reason}`) : t(`gate.directions.${direction}`),
      kind !== 'pass' && t(`gate.kinds.${kind}`),
      event.unitLabel,
      hasDayHeading || getLocalDate(at) === getLocalDate() ? formatTime(at) : formatDateTime(at),
    ),
    status: { label: t(`gate.results.${result}`), tone: isDenied ? 'red' : 'green' },
  };
}
