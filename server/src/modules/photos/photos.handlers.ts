import type { Handlers } from '../serverModule';
import { readPhoto, storePhoto } from './photos.service';

export const photosHandlers: Handlers<'photos'> = {
  uploadPhoto: ({ body }, context) => storePhoto(context, body),

  getPhoto: async ({ params, query }, context) => ({
    content: await readPhoto(context, params.id, query.size),
    // `vary` keeps a cached photo from the next user of a shared computer.
    headers: { 'cache-control': 'private, max-age=86400', vary: 'authorization' },
  }),
};
