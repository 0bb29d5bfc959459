import type { PhotoSize } from '@gatefold/contract';
import * as z from 'zod';
import { defineJob } from '../../jobs/defineJob';
import type { PhotoKey } from './photos.repository';

export function getPhotoFileKey({ organizationId, id }: PhotoKey, size: PhotoSize): string {
  return `photos/${organizationId}/${id}-${size}.jpg`;
}

export const deletePhotoFilesJob = defineJob({
  type: 'photos.delete_files',
  queue: 'default',
  payloadSchema: z.object({ organizationId: z.string(), id: z.string() }),
  async run(photo, { fileStorage }) {
    await fileStorage.deleteFile(getPhotoFileKey(photo, 'full'));
    await fileStorage.deleteFile(getPhotoFileKey(photo, 'thumbnail'));
  },
});
