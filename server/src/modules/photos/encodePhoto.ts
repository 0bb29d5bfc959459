import { PHOTO_SIZES_PX, type PhotoSize } from '@gatefold/contract';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError';

const PIXEL_COUNT_LIMIT = 50_000_000;
const JPEG_QUALITY_PERCENT = 82;

/** File signatures of JPEG, PNG and WebP, in hexadecimal. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function rejectContent(): never {
  throw new ApiError(
    'unsupported_media_type',
    'Request body must be a complete JPEG, PNG or WebP image',
  );
}

/** sharp writes no metadata unless asked to. Many phone cameras produce JPEG files with warnings. */
function convertToJpeg(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  const sizePx = PHOTO_SIZES_PX[size];
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer();
}

/** Re-encodes an upload as upright JPEG files without metadata. */
export async function encodePhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  // The signature check keeps untrusted bytes away from sharp's other decoders, such as SVG.
  if (!SUPPORTED_SIGNATURE.test(bytes.toString('hex', 0, 12))) rejectContent();

  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectContent);
  if (width * height > PIXEL_COUNT_LIMIT) {
    throw new ApiError(
      'payload_too_large',
      `Image of ${width}x${height} pixels exceeds the limit of ${PIXEL_COUNT_LIMIT} pixels`,
    );
  }

  const full = await convertToJpeg(bytes, 'full').catch(rejectContent);
  return { full, thumbnail: await convertToJpeg(full, 'thumbnail') };
}
