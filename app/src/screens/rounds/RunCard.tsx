import type { RoundRunSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Column, ListCard, ProgressBar, Row, StatusPill } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { describeGuard, describeRunStatus, RUN_STATUS_APPEARANCES } from './runAppearance';

export function RunCard({ run }: { run: RoundRunSummary }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const { status, visitCount, checkpointCount, isFlagged } = run;
  const progress = t('rounds.progress', { visitCount, checkpointCount });

  return (
    <ListCard
      {...RUN_STATUS_APPEARANCES[status]}
      title={run.routeName}
      subtitle={`${formatDateTime(run.startedAt)}\n${describeGuard(run, t)}`}
      status={describeRunStatus(status, t)}
      onPress={() => navigate('RoundRunDetail', { runId: run.id })}
    >
      {(status === 'in_progress' || status === 'incomplete' || isFlagged) && (
        <Row>
          <Column fill>
            <ProgressBar fraction={visitCount / checkpointCount} accessibilityLabel={progress} />
          </Column>
          <AppText variant="strongCaption" tone="secondary">
            {progress}
          </AppText>
          {isFlagged && <StatusPill label={t('rounds.flagged')} tone="red" />}
        </Row>
      )}
    </ListCard>
  );
}
