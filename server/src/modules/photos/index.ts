import { HOUR_MS } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { deletePhotoFilesJob } from './photoFiles';
import { photosHandlers } from './photos.handlers';
import { deleteExpiredUploads, deleteMemberPhotos } from './photos.service';

export const photosModule: ServerModule<'photos'> = {
  key: 'photos',
  handlers: photosHandlers,
  jobs: [deletePhotoFilesJob],
  recurringJobs: [
    { type: 'photos.delete_expired_uploads', intervalMs: HOUR_MS, run: deleteExpiredUploads },
  ],
  erasePersonalData: (context, memberId) => deleteMemberPhotos(context, memberId, null),
};
