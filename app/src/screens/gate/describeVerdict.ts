import type { GatePass } from '@gatefold/contract';
import type { Localization } from '@i18n/createLocalization';
import type { GateVerdict } from '@services/gate/createGateController';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { formatAccessSchedule } from '@utils/formatAccessSchedule';
import { joinDetails } from '@utils/text';

type VerdictDescription = { tone: Tone; icon: IconName; title: string; explanation: string };

function describeDenial(
  { reason, denylistNote }: GateVerdict,
  pass: GatePass,
  localization: Localization,
): string {
  const { t, formatDateTime } = localization;
  switch (reason) {
    case 'denylisted':
      return denylistNote || t('gate.explanations.denylisted');
    case 'revoked':
    case 'member_inactive':
      return t(`gate.explanations.${reason}`);
    case 'already_used':
      return pass.lastEntryAt
        ? t('gate.explanations.already_used', { time: formatDateTime(pass.lastEntryAt) })
        : t('visitors.singleUse');
    case 'not_yet_valid':
      return t('gate.explanations.not_yet_valid', { time: formatDateTime(pass.validFrom) });
    case 'expired':
      return t('gate.explanations.expired', { time: formatDateTime(pass.validTo) });
    default:
      return pass.schedule
        ? t('gate.explanations.outside_schedule', {
            schedule: formatAccessSchedule(pass.schedule, localization),
          })
        : '';
  }
}

export function describeVerdict(
  verdict: GateVerdict,
  localization: Localization,
): VerdictDescription {
  const { t, formatDateTime } = localization;
  const { reason, pass, direction } = verdict;
  if (reason) {
    const explanation = pass
      ? describeDenial(verdict, pass, localization)
      : t('gate.explanations.not_found');
    return { tone: 'red', icon: 'close-circle', title: t(`gate.reasons.${reason}`), explanation };
  }
  if (!pass)
    return {
      tone: 'gold',
      icon: 'help-circle',
      title: t('gate.cannotVerify'),
      explanation: t('gate.explanations.unverified'),
    };
  if (direction === 'out') {
    const explanation = pass.lastEntryAt
      ? t('gate.enteredAt', { time: formatDateTime(pass.lastEntryAt) })
      : '';
    return { tone: 'navy', icon: 'logout', title: t('gate.leaving'), explanation };
  }
  return {
    tone: 'green',
    icon: 'check-circle',
    title: t('gate.validPass'),
    explanation: pass.schedule
      ? formatAccessSchedule(pass.schedule, localization)
      : joinDetails(
          t(pass.multiUse ? 'visitors.multiUse' : 'visitors.singleUse'),
          t('gate.validUntil', { time: formatDateTime(pass.validTo) }),
        ),
  };
}
