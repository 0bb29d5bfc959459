import type { PhotoSize } from '@gatefold/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { usePhotoSource } from '@services/photos.service';

type PhotoImageProps = {
  photoId: string;
  size: PhotoSize;
  /** Shown behind the image, so until it has loaded. */
  placeholder: ReactNode;
  renderFailure(retry: () => void): ReactElement;
};

/** Fills its parent. Give it `photoId` as its key, since it keeps the failure of one photo. */
export function PhotoImage({
  photoId,
  size,
  placeholder,
  renderFailure,
}: PhotoImageProps): ReactElement {
  const source = usePhotoSource(photoId, size);
  const [hasFailed, setHasFailed] = useState(false);

  function retryLoading(): void {
    setHasFailed(false);
    void source.refetch();
  }

  if (hasFailed || source.isError) return renderFailure(retryLoading);
  return (
    <>
      {placeholder}
      {source.data && (
        <Image
          aria-hidden
          // Android sends request headers only for an array source, which a browser cannot take.
          source={Platform.OS === 'android' ? [source.data] : source.data}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
