import { MINUTE_MS, type CheckpointVisit, type RoundRun } from '@gatefold/contract';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Column,
  Row,
  StatusHistoryList,
  StatusPill,
  type StatusHistoryStep,
} from '@components/common';
import { PhotoGallery } from '@components/photos';
import { useLocalization } from '@hooks/useLocalization';
import { findVisit } from '@services/rounds/localRun';
import { joinDetails } from '@utils/text';
import { formatCheckpointTitle } from './CheckpointRow';
import { RUN_STATUS_APPEARANCES } from './runAppearance';

/** A visit's time comes from the phone's clock, so a later upload than this is shown. */
const LATE_UPLOAD_THRESHOLD_MS = 5 * MINUTE_MS;

function VisitDetails({ visit }: { visit: CheckpointVisit }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { at, receivedAt, flags, note, photoIds } = visit;
  return (
    <Column gap={6}>
      {Date.parse(receivedAt) - Date.parse(at) > LATE_UPLOAD_THRESHOLD_MS && (
        <AppText variant="caption" tone="secondary">
          {t('rounds.run.receivedLate', { time: formatDateTime(receivedAt) })}
        </AppText>
      )}
      {flags.length > 0 && (
        <Row wrap gap={6}>
          {flags.map(flag => (
            <StatusPill key={flag} label={t(`rounds.flags.${flag}`)} tone="red" />
          ))}
        </Row>
      )}
      {note ? <AppText>{note}</AppText> : null}
      <PhotoGallery photoIds={photoIds} thumbnailSize={72} />
    </Column>
  );
}

export function RunTimeline({ run }: { run: RoundRun }): ReactElement {
  const { t, formatTimeWithSeconds, formatDistance } = useLocalization();
  const titles = run.checkpoints.map(formatCheckpointTitle);

  const steps: StatusHistoryStep[] = [
    {
      key: 'start',
      title: t('rounds.run.started'),
      subtitle: formatTimeWithSeconds(run.startedAt),
      icon: 'walk',
      tone: 'navy',
    },
    ...run.visits.map((visit): StatusHistoryStep => ({
      key: visit.id,
      title: titles[visit.checkpointIndex] ?? '',
      subtitle: joinDetails(
        formatTimeWithSeconds(visit.at),
        run.checkpoints[visit.checkpointIndex]?.usesQrLabel && t('rounds.run.labelScanned'),
        visit.distanceM !== null &&
          t('rounds.run.fromCheckpoint', { distance: formatDistance(visit.distanceM) }),
        visit.accuracyM !== null && `±${formatDistance(visit.accuracyM)}`,
      ),
      ...(visit.flags.length > 0 ? { icon: 'flag', tone: 'red' } : { tone: 'green' }),
      content: <VisitDetails visit={visit} />,
    })),
    ...titles
      .filter((_, index) => !findVisit(run, index))
      .map(title => ({
        key: title,
        title,
        subtitle: run.endedAt && t('rounds.run.notVisited'),
        isUpcoming: true,
      })),
  ];
  if (run.endedAt) {
    steps.push({
      key: 'end',
      title: t('rounds.run.ended'),
      subtitle: formatTimeWithSeconds(run.endedAt),
      icon: 'flag-checkered',
      tone: RUN_STATUS_APPEARANCES[run.status].tone,
      content: run.note ? <AppText>{run.note}</AppText> : null,
    });
  }

  return (
    <Card>
      <StatusHistoryList steps={steps} />
    </Card>
  );
}
