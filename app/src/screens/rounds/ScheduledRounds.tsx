import { ROUND_EARLY_START_MS, SECOND_MS, type ScheduledRound } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard, SectionHeading } from '@components/common';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { joinDetails } from '@utils/text';

const VISIBLE_ROUND_LIMIT = 3;

type ScheduledRoundsProps = { rounds: readonly ScheduledRound[]; onSelect(routeId: string): void };

/** Every round that is due, then the next ones up to `VISIBLE_ROUND_LIMIT`. */
export function ScheduledRounds({ rounds, onSelect }: ScheduledRoundsProps): ReactElement | null {
  const { t, formatTimeRange } = useLocalization();
  const nowMs = useCurrentTime(15 * SECOND_MS);
  const visibleRounds = rounds
    .filter(round => Date.parse(round.deadlineAt) > nowMs)
    .map(round => ({
      ...round,
      isDue: Date.parse(round.scheduledAt) - ROUND_EARLY_START_MS <= nowMs,
    }))
    .filter(({ isDue }, index) => isDue || index < VISIBLE_ROUND_LIMIT);
  if (visibleRounds.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('rounds.plan.scheduled')} />
      {visibleRounds.map(({ routeId, routeName, guardName, scheduledAt, deadlineAt, isDue }) => (
        <ListCard
          key={routeId + scheduledAt}
          icon="clock-outline"
          title={routeName}
          subtitle={joinDetails(formatTimeRange(scheduledAt, deadlineAt), guardName)}
          {...(isDue && {
            tone: 'gold',
            edgeTone: 'gold',
            status: { label: t('rounds.plan.due'), tone: 'gold' },
          })}
          onPress={() => onSelect(routeId)}
        />
      ))}
    </>
  );
}
