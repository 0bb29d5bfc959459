import type { RoundRunStatus } from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { LocalRun } from '@store/rounds.slice';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';

export const RUN_STATUS_APPEARANCES: Record<RoundRunStatus, { icon: IconName; tone: Tone }> = {
  in_progress: { icon: 'walk', tone: 'navy' },
  completed: { icon: 'check-circle-outline', tone: 'green' },
  incomplete: { icon: 'progress-alert', tone: 'gold' },
  missed: { icon: 'clock-remove-outline', tone: 'red' },
};

export function describeRunStatus(status: RoundRunStatus, t: Translate): Status {
  return { label: t(`rounds.statuses.${status}`), tone: RUN_STATUS_APPEARANCES[status].tone };
}

export function describeRunProgress(
  { visits, checkpoints }: Pick<LocalRun, 'visits' | 'checkpoints'>,
  t: Translate,
): string {
  return t('rounds.progress', { visitCount: visits.length, checkpointCount: checkpoints.length });
}

export function describeGuard(
  { guardId, guardName }: { guardId: string | null; guardName: string | null },
  t: Translate,
): string {
  return guardName ?? t(guardId ? 'common.formerMember' : 'rounds.anyGuard');
}
