import { calculateDistanceMeters } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Column, ProgressBar, Row, SummaryPanel } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { listUnvisitedCheckpoints } from '@services/rounds/localRun';
import type { LocalRun } from '@store/rounds.slice';
import { useAppSelector } from '@store/useAppSelector';
import { brandColors } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { describeRunProgress, describeRunStatus } from './runAppearance';

/** The next checkpoint and its distance, or the outcome, above the progress. */
export function WalkPanel({ run }: { run: LocalRun }): ReactElement {
  const { t, formatTime, formatDistance } = useLocalization();
  const position = useAppSelector(state => state.rounds.position);
  const [nextCheckpoint] = listUnvisitedCheckpoints(run);
  const progress = describeRunProgress(run, t);

  function describeState(): Parameters<typeof SummaryPanel>[0] {
    if (!nextCheckpoint) {
      return {
        label: t('rounds.round'),
        title: t('rounds.walk.allVisited'),
        subtitle: run.endedAt ? undefined : t('rounds.walk.allVisitedHint'),
        status: describeRunStatus('completed', t),
      };
    }
    if (run.endedAt) {
      return {
        label: t('rounds.round'),
        title: run.routeName,
        subtitle: run.endedAt === run.deadlineAt ? t('rounds.walk.timeUp') : undefined,
        status: describeRunStatus('incomplete', t),
      };
    }
    const distance =
      position &&
      t('rounds.walk.distance', {
        distance: formatDistance(calculateDistanceMeters(position, nextCheckpoint)),
      });
    return {
      label: t('rounds.walk.next'),
      title: nextCheckpoint.name,
      subtitle: nextCheckpoint.usesQrLabel
        ? joinDetails(distance, t('rounds.walk.scanHint'))
        : (distance ?? t('rounds.walk.waitingForPosition')),
    };
  }

  return (
    <SummaryPanel {...describeState()}>
      <ProgressBar
        fraction={run.visits.length / run.checkpoints.length}
        accessibilityLabel={progress}
        trackColor={brandColors.translucentWhite}
      />
      <Row>
        <Column fill>
          <AppText variant="strongCaption" color={brandColors.white} aria-live="polite">
            {progress}
          </AppText>
        </Column>
        <AppText variant="caption" color={brandColors.paleNavy}>
          {t(run.endedAt ? 'rounds.walk.endedAt' : 'rounds.finishBy', {
            time: formatTime(run.endedAt ?? run.deadlineAt),
          })}
        </AppText>
      </Row>
    </SummaryPanel>
  );
}
