import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../types';
import { awaitTransfer } from './transferTimeout';

const JPEG_QUALITY_PERCENT = 82;

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(selectionLimit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({ mediaType: 'photo', selectionLimit });
    if (errorCode)
      throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage ?? ''}`);
    // The Android document picker, a fallback on older versions, ignores `selectionLimit`.
    return assets.flatMap(({ uri }) => (uri ? [{ uri }] : [])).slice(0, selectionLimit);
  },

  async resizePhoto(photo, maximumSizePx) {
    const rotationDegrees = 0;
    const keepsMetadata = false;
    const { uri } = await ImageResizer.createResizedImage(
      photo.uri,
      maximumSizePx,
      maximumSizePx,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotationDegrees,
      null,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri };
  },

  async uploadPhoto(photo, { url, headers }, onProgress) {
    const body = BlobUtil.wrap(decodeURIComponent(photo.uri.replace(/^file:\/\//, '')));
    const response = await awaitTransfer(
      BlobUtil.fetch('POST', url, { ...headers, 'Content-Type': 'image/jpeg' }, body),
      onProgress,
    );
    return { status: response.info().status, bodyText: String(await response.text()) };
  },

  loadImageSource: ({ url, headers }) => Promise.resolve({ uri: url, headers }),
};
