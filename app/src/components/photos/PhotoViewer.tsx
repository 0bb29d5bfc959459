import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@components/buttons';
import { EmptyState, LoadingIndicator } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { FullScreenModal } from './FullScreenModal';
import { PhotoImage } from './PhotoImage';
import { useViewerGestures } from './useViewerGestures';

type PhotoViewerProps = {
  photoIds: readonly string[];
  index: number;
  onChangeIndex(index: number): void;
  onClose(): void;
};

export function PhotoViewer({
  photoIds,
  index,
  onChangeIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useLocalization();
  const total = photoIds.length;
  const photoId = photoIds[index];
  const { gesture, animatedStyle, toggleZoom, changePhotoIndex } = useViewerGestures(step =>
    onChangeIndex((index + step + total) % total),
  );

  return (
    <FullScreenModal
      title={t('photos.position', { number: index + 1, total })}
      onClose={onClose}
      footer={
        <>
          {total > 1 && (
            <IconButton
              variant="header"
              icon="chevron-left"
              label={t('photos.previous')}
              onPress={() => changePhotoIndex(-1)}
            />
          )}
          <IconButton
            variant="header"
            icon="magnify-plus-outline"
            label={t('photos.zoom')}
            onPress={toggleZoom}
          />
          {total > 1 && (
            <IconButton
              variant="header"
              icon="chevron-right"
              label={t('photos.next')}
              onPress={() => changePhotoIndex(1)}
            />
          )}
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.page}>
          <Animated.View style={[styles.page, animatedStyle]}>
            {photoId ? (
              <PhotoImage
                key={photoId}
                photoId={photoId}
                size="full"
                placeholder={<LoadingIndicator />}
                renderFailure={retry => (
                  <EmptyState
                    icon="image-off-outline"
                    message={t('photos.loadFailed')}
                    action={{ label: t('common.retry'), onPress: retry }}
                  />
                )}
              />
            ) : null}
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
