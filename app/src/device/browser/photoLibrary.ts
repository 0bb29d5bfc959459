import { PHOTO_SIZES_PX } from '@gatefold/contract';
import axios from 'axios';
import type { PhotoLibrary } from '../types';
import type { LocalPhoto } from '../viewTypes';

const JPEG_QUALITY = 0.85;
const TRANSFER_TIMEOUT_MS = 120_000;

/** Draws on white, because JPEG has no transparency. */
export function drawImage(
  source: CanvasImageSource,
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return context;
}

function encodeJpeg({ canvas }: OffscreenCanvasRenderingContext2D): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export async function createLocalPhoto(
  context: OffscreenCanvasRenderingContext2D,
): Promise<LocalPhoto> {
  return { uri: URL.createObjectURL(await encodeJpeg(context)) };
}

/** A file that the browser cannot decode stays as it is, for the server to accept or refuse. */
async function readScaledPhoto({ uri }: LocalPhoto): Promise<Blob> {
  const original = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(original).catch(() => undefined);
  if (!bitmap) return original;
  const scale = Math.min(1, PHOTO_SIZES_PX.full / Math.max(bitmap.width, bitmap.height));
  const context = drawImage(bitmap, bitmap.width * scale, bitmap.height * scale);
  bitmap.close();
  return encodeJpeg(context);
}

export const photoLibrary: PhotoLibrary = {
  pickPhotos: selectionLimit =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: selectionLimit > 1,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [])
            .slice(0, selectionLimit)
            .map(file => ({ uri: URL.createObjectURL(file) })),
        );
      input.click();
    }),

  async uploadPhoto(photo, { url, headers }, onProgress) {
    const { status, data } = await axios.post<string>(url, await readScaledPhoto(photo), {
      headers: { ...headers, 'Content-Type': 'image/jpeg' },
      responseType: 'text',
      timeout: TRANSFER_TIMEOUT_MS,
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status, bodyText: data };
  },

  /** An `img` element cannot send headers. A data URL, unlike an object URL, needs no release. */
  async loadImageSource({ url, headers }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve({ uri: reader.result as string });
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(data);
    });
  },
};
