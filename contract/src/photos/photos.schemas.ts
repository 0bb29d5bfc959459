import * as z from 'zod';
import { createIssue, idSchema } from '../core/schemas';

/** Photos of one record, comment or visit. */
export const PHOTO_COUNT_LIMIT = 6;

/** The longer side of a stored photo. */
export const PHOTO_SIZES_PX = { full: 1920, thumbnail: 480 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES_PX;

/** Starts the placeholder that a form holds for a photo until its upload returns an id. */
export const PENDING_PHOTO_PREFIX = 'pending:';

/** Rejects placeholders, so that a form cannot be saved without a photo that the user added. */
export const photoIdsSchema = z
  .array(
    z
      .string()
      .refine(
        value => !value.startsWith(PENDING_PHOTO_PREFIX),
        createIssue('photo_upload_incomplete', 'must be the id of an uploaded photo'),
      )
      .pipe(idSchema),
  )
  .max(PHOTO_COUNT_LIMIT);
