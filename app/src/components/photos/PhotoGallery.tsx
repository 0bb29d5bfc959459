import { useState, type ReactElement } from 'react';
import { Touchable } from '@components/buttons';
import { Row } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { spacing } from '@theme/layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

type PhotoGalleryProps = { photoIds: readonly string[]; thumbnailSize?: number };

/** Thumbnails that open the full-screen viewer. */
export function PhotoGallery({
  photoIds,
  thumbnailSize = 92,
}: PhotoGalleryProps): ReactElement | null {
  const { t } = useLocalization();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photoIds.length === 0) return null;

  return (
    <Row gap={spacing.small} wrap>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
          onPress={() => setOpenIndex(index)}
        >
          <PhotoThumbnail photoId={photoId} size={thumbnailSize} />
        </Touchable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </Row>
  );
}
