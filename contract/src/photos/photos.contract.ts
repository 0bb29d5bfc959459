import * as z from 'zod';
import { defineContract } from '../core/route';
import { idSchema } from '../core/schemas';

export const photosContract = defineContract({
  key: 'photos',
  errors: { photo_not_found: 404, photo_limit_reached: 409, photo_upload_incomplete: 422 },
  routes: {
    uploadPhoto: {
      method: 'POST',
      path: '/photos',
      summary: 'Upload a photo, to attach it to a record by its id',
      auth: 'member',
      permissions: [],
      binaryBodyTypes: ['image/jpeg', 'image/png', 'image/webp'],
      bodyLimitBytes: 10 * 1024 * 1024,
      response: z.object({ id: idSchema }),
      status: 201,
    },
    getPhoto: {
      method: 'GET',
      path: '/photos/:id',
      summary: 'Download a photo of a record that the caller may read',
      auth: 'member',
      permissions: [],
      query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
      responseMediaType: 'image/jpeg',
    },
  },
});
