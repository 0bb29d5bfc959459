import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  ListCard,
  Row,
  StatusPill,
  type ListRowProps,
  type Status,
} from '@components/common';
import { PhotoThumbnail } from '@components/photos';
import { useLocalization } from '@hooks/useLocalization';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';

type ReportCardProps = ListRowProps & {
  report: { description: string; photoIds: readonly string[]; createdAt: string };
  /** Marks a report that needs attention first. */
  urgency?: Status;
  personName: string | null;
  onPress(): void;
};

/** A maintenance ticket or an incident in a list. */
export function ReportCard({
  report,
  urgency,
  personName,
  ...card
}: ReportCardProps): ReactElement {
  const { formatDateTime } = useLocalization();
  const [photoId] = report.photoIds;
  return (
    <ListCard {...card} tone={urgency?.tone} edgeTone={urgency?.tone}>
      <Column gap={6}>
        <Row>
          <Column fill>
            <AppText numberOfLines={3}>{report.description}</AppText>
          </Column>
          {photoId ? <PhotoThumbnail photoId={photoId} size={56} /> : null}
        </Row>
        <Row gap={spacing.small}>
          {urgency && <StatusPill {...urgency} />}
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {joinDetails(formatDateTime(report.createdAt), personName)}
          </AppText>
        </Row>
      </Column>
    </ListCard>
  );
}
