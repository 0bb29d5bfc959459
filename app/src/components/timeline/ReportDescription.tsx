import type { ReactElement } from 'react';
import { AppText, Card } from '@components/common';
import { PhotoGallery } from '@components/photos';

type ReportDescriptionProps = { report: { description: string; photoIds: readonly string[] } };

export function ReportDescription({ report }: ReportDescriptionProps): ReactElement {
  return (
    <Card>
      <AppText selectable>{report.description}</AppText>
      <PhotoGallery photoIds={report.photoIds} />
    </Card>
  );
}
