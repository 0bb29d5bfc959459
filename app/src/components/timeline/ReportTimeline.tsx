import { timelineCommentSchema, type TimelineEntry, type TimelineNote } from '@gatefold/contract';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Column,
  SectionHeading,
  StatusHistoryList,
  type StatusHistoryStep,
} from '@components/common';
import { PhotoGallery } from '@components/photos';
import { useLocalization } from '@hooks/useLocalization';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { TimelineNoteButton } from './TimelineNoteButton';

export type StepAppearance = Pick<StatusHistoryStep, 'title' | 'icon' | 'tone'>;

type ReportTimelineProps = {
  report: { reporterName: string | null; createdAt: string; timeline: readonly TimelineEntry[] };
  describeStatusChange(entry: TimelineEntry): StepAppearance;
  canComment: boolean;
  onComment(comment: TimelineNote & { id: string }): Promise<unknown>;
};

/** The history of a maintenance ticket or an incident, with its comments and photos. */
export function ReportTimeline({
  report,
  describeStatusChange,
  canComment,
  onComment,
}: ReportTimelineProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const formatName = (name: string | null): string => name ?? t('common.formerMember');

  function buildStep(entry: TimelineEntry): StatusHistoryStep {
    const { id, status, authorMemberId, authorName, comment, photoIds, createdAt } = entry;
    return {
      key: id,
      ...(status
        ? describeStatusChange(entry)
        : { title: formatName(authorName), icon: 'comment-text-outline', tone: 'navy' }),
      subtitle: joinDetails(
        status && authorMemberId && formatName(authorName),
        formatDateTime(createdAt),
      ),
      content: (
        <Column gap={spacing.small}>
          {comment ? <AppText selectable>{comment}</AppText> : null}
          <PhotoGallery photoIds={photoIds} thumbnailSize={72} />
        </Column>
      ),
    };
  }

  const firstStep: StatusHistoryStep = {
    key: 'reported',
    icon: 'flag-outline',
    title: t('maintenance.timeline.reported'),
    subtitle: joinDetails(formatName(report.reporterName), formatDateTime(report.createdAt)),
  };

  return (
    <>
      <SectionHeading title={t('maintenance.timeline.title')} />
      <Card>
        <StatusHistoryList steps={[firstStep, ...report.timeline.map(buildStep)]} />
        {canComment && (
          <TimelineNoteButton
            variant="outline"
            isCompact
            icon="comment-plus-outline"
            label={t('maintenance.timeline.addComment')}
            schema={timelineCommentSchema}
            onSubmit={(note, id) => onComment({ ...note, id })}
          />
        )}
      </Card>
    </>
  );
}
