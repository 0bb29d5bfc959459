import { PHOTO_SIZES_PX } from '@gatefold/contract';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../types';
import { awaitTransfer } from './transferTimeout';

export const JPEG_QUALITY = 0.8;

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(selectionLimit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      maxWidth: PHOTO_SIZES_PX.full,
      maxHeight: PHOTO_SIZES_PX.full,
      // A quality below 1 also converts HEIC, which the server cannot decode, to JPEG.
      quality: JPEG_QUALITY,
    });
    if (errorCode)
      throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage ?? ''}`);
    // The Android document picker, a fallback on older versions, ignores `selectionLimit`.
    return assets.flatMap(({ uri }) => (uri ? [{ uri }] : [])).slice(0, selectionLimit);
  },

  // The picker and PhotoCamera scale their own output, and the server applies its EXIF orientation.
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
