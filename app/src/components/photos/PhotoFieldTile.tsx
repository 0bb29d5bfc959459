import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Touchable } from '@components/buttons';
import { AppText, Icon, ProgressBar } from '@components/common';
import type { LocalPhoto } from '@device/viewTypes';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { radii, TOUCH_TARGET_SIZE } from '@theme/layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import type { PhotoUpload } from './usePhotoUploads';

const TILE_SIZE = 104;

type PhotoFieldTileProps = {
  photoId: string;
  number: number;
  /** Present while `photoId` is a placeholder. */
  upload: PhotoUpload | undefined;
  onRetry(photo: LocalPhoto): unknown;
  onRemove(): void;
};

export function PhotoFieldTile({
  photoId,
  number,
  upload,
  onRetry,
  onRemove,
}: PhotoFieldTileProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.tile}>
      {upload ? (
        <>
          <Image aria-hidden source={upload.photo} resizeMethod="resize" style={styles.preview} />
          {upload.errorMessage ? (
            <Touchable
              aria-label={t('photos.retryUpload', { number })}
              onPress={() => onRetry(upload.photo)}
              style={styles.retryButton}
            >
              <AppText variant="strongCaption" color={brandColors.white}>
                {t('common.retry')}
              </AppText>
            </Touchable>
          ) : (
            <View style={styles.progress}>
              <ProgressBar
                fraction={upload.fraction}
                accessibilityLabel={t('photos.uploading', { number })}
              />
            </View>
          )}
        </>
      ) : (
        <PhotoThumbnail photoId={photoId} size={TILE_SIZE} />
      )}
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color={brandColors.white} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.button,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: brandColors.navy,
  },
  preview: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE, opacity: 0.6 },
  progress: { padding: 10 },
  retryButton: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.red,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 5,
    alignItems: 'flex-end',
  },
  removeMark: { padding: 4, borderRadius: radii.pill, backgroundColor: brandColors.navy },
});
