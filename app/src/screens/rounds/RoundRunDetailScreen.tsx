import type { RoundRun } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton } from '@components/buttons';
import { FactList, Notice, SectionHeading, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRoundRun } from '@services/rounds.service';
import { findVisit, selectGuardMembership } from '@services/rounds/localRun';
import { useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';
import type { Tone } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { RouteMap } from './RouteMap';
import { describeGuard, describeRunProgress, describeRunStatus } from './runAppearance';
import { RunTimeline } from './RunTimeline';

function getCheckpointTone(run: RoundRun, checkpointIndex: number): Tone {
  if (findVisit(run, checkpointIndex)) return 'green';
  return run.status === 'in_progress' ? 'navy' : 'red';
}

export function RoundRunDetailScreen({ route }: ScreenProps<'RoundRunDetail'>): ReactElement {
  const { t, formatDateTime, formatDuration } = useLocalization();
  const { replace } = useAppNavigation();
  const { rounds } = useRuntime();
  const guardMembership = useAppSelector(selectGuardMembership);
  const query = useRoundRun({ params: { id: route.params.runId } });

  async function resumeRun(run: RoundRun): Promise<void> {
    await rounds.resumeRun(run);
    replace('RoundWalk');
  }

  return (
    <DetailLayout
      title={t('rounds.round')}
      subtitle={query.data?.routeName}
      query={query}
      renderFooter={run =>
        run.status === 'in_progress' &&
        run.guardId === guardMembership?.id && (
          <ActionButton
            icon="walk"
            label={t('rounds.walk.resume')}
            onPress={() => resumeRun(run)}
          />
        )
      }
    >
      {run => (
        <>
          <SummaryPanel
            label={formatDateTime(run.startedAt)}
            title={run.routeName}
            subtitle={joinDetails(describeGuard(run, t), describeRunProgress(run, t))}
            status={describeRunStatus(run.status, t)}
          />
          {run.status === 'missed' && <Notice tone="red" message={t('rounds.run.missedMessage')} />}
          {run.status === 'incomplete' && (
            <Notice
              tone="gold"
              message={t('rounds.run.unvisited', {
                names: run.unvisitedCheckpointNames.join(', '),
              })}
            />
          )}
          <RouteMap
            checkpoints={run.checkpoints}
            getTone={index => getCheckpointTone(run, index)}
          />
          <FactList
            facts={[
              {
                label: t('rounds.run.scheduledFor'),
                value: run.scheduledAt && formatDateTime(run.scheduledAt),
              },
              { label: t('rounds.run.deadline'), value: formatDateTime(run.deadlineAt) },
              {
                label: t('rounds.run.duration'),
                value:
                  run.endedAt &&
                  formatDuration(Date.parse(run.endedAt) - Date.parse(run.startedAt)),
              },
            ]}
          />
          {run.status !== 'missed' && (
            <>
              <SectionHeading title={t('rounds.run.timeline')} />
              <RunTimeline run={run} />
            </>
          )}
        </>
      )}
    </DetailLayout>
  );
}
