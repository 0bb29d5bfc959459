import { addMilliseconds, DAY_MS, type PermissionKey, type PhotoSize } from '@gatefold/contract';
import type {
  MemberContext,
  OrganizationContext,
  OrganizationScope,
  ServerContext,
} from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { createId } from '../../utils/ids';
import { canReadModuleRecord } from '../recordAccess';
import { encodePhoto } from './encodePhoto';
import { deletePhotoFilesJob, getPhotoFileKey } from './photoFiles';
import {
  countUnattachedUploads,
  deletePhotoRows,
  findPhoto,
  insertPhoto,
  listEntryPhotos,
  listUploadIds,
  lockPhotos,
  lockUnattachedPhotos,
  updatePhoto,
  type PhotoKey,
  type PhotoRow,
} from './photos.repository';

/** Bounds the storage that one member can fill without saving a record. */
const UNATTACHED_PHOTO_LIMIT = 100;
/** A record that waits in a phone's outbox can arrive days after its photos. */
const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
const CLEANUP_BATCH_SIZE = 500;

export async function storePhoto(context: MemberContext, bytes: Buffer): Promise<{ id: string }> {
  const { organizationId, member, clock, fileStorage } = context;
  if ((await countUnattachedUploads(context, member.id)) >= UNATTACHED_PHOTO_LIMIT) {
    throw new ApiError(
      'photo_limit_reached',
      `A member can hold at most ${UNATTACHED_PHOTO_LIMIT} unattached photos`,
    );
  }
  const { full, thumbnail } = await encodePhoto(bytes);
  const id = createId();
  // The row precedes the files, so that the cleanup job also finds an interrupted upload.
  await insertPhoto(context, { id, uploaderMemberId: member.id, createdAt: clock.now() });
  try {
    await fileStorage.writeFile(getPhotoFileKey({ organizationId, id }, 'full'), full);
    await fileStorage.writeFile(getPhotoFileKey({ organizationId, id }, 'thumbnail'), thumbnail);
  } catch (error) {
    // Otherwise, retries during a storage outage would use up `UNATTACHED_PHOTO_LIMIT`.
    await deletePhotos(context, [id]);
    throw error;
  }
  return { id };
}

async function canReadPhoto(context: MemberContext, photo: PhotoRow): Promise<boolean> {
  if (!photo.module || !photo.recordId) return photo.uploaderMemberId === context.member.id;
  return canReadModuleRecord(context, photo.module, photo.recordId);
}

export async function readPhoto(
  context: MemberContext,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await findPhoto(context, id);
  const content =
    photo && (await canReadPhoto(context, photo))
      ? await context.fileStorage.readFile(getPhotoFileKey(photo, size))
      : null;
  return requireFound(content, 'photo');
}

/**
 * Attaches the caller's uploads, in the order of `photoIds`. Call it in the record's transaction.
 * It is safe to repeat. `entryId` names a child row of the record, such as a comment.
 */
export async function attachPhotos(
  context: MemberContext,
  photoIds: readonly string[] | undefined,
  {
    module,
    recordId,
    entryId = recordId,
  }: { module: PermissionKey; recordId: string; entryId?: string },
): Promise<void> {
  if (!photoIds?.length) return;
  const photos = await lockPhotos(context, photoIds);
  for (const [sortIndex, id] of photoIds.entries()) {
    const photo = photos.find(candidate => candidate.id === id);
    const isAttachable = photo?.module
      ? photo.module === module && photo.recordId === recordId && photo.entryId === entryId
      : photo?.uploaderMemberId === context.member.id;
    if (!isAttachable) {
      throw new ApiError(
        'photo_not_found',
        `photoIds (${id}) is not an unattached upload of the caller`,
        { path: 'photoIds' },
      );
    }
    await updatePhoto(context, id, { module, recordId, entryId, sortIndex });
  }
}

/** The map has every one of `entryIds`. */
export async function listPhotoIds(
  scope: OrganizationScope,
  entryIds: readonly string[],
): Promise<Map<string, string[]>> {
  const photoIds = new Map(entryIds.map(entryId => [entryId, [] as string[]]));
  if (entryIds.length === 0) return photoIds;
  for (const { id, entryId } of await listEntryPhotos(scope, entryIds))
    photoIds.get(entryId)?.push(id);
  return photoIds;
}

/** Adds `photoIds` to each of `rows`, with one query. */
export async function includePhotoIds<Row extends { id: string }>(
  scope: OrganizationScope,
  rows: readonly Row[],
): Promise<(Row & { photoIds: string[] })[]> {
  const entryIds = rows.map(row => row.id);
  const photoIds = await listPhotoIds(scope, entryIds);
  return rows.map(row => ({ ...row, photoIds: photoIds.get(row.id) ?? [] }));
}

/** A job deletes the files, so that a rollback keeps them and a storage failure is retried. */
async function deleteLockedPhotos(
  context: ServerContext,
  photos: readonly PhotoKey[],
): Promise<void> {
  if (photos.length === 0) return;
  await deletePhotoRows(context.database, photos);
  await enqueueJobs(
    context,
    deletePhotoFilesJob,
    photos.map(({ organizationId, id }) => ({ organizationId, id })),
  );
}

export async function deletePhotos(
  context: OrganizationContext,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await runInTransaction(context, async context =>
    deleteLockedPhotos(context, await lockPhotos(context, photoIds)),
  );
}

export async function deleteEntryPhotos(
  context: OrganizationContext,
  entryIds: readonly string[],
): Promise<void> {
  await deletePhotos(context, [...(await listPhotoIds(context, entryIds)).values()].flat());
}

/** Deletes the photos that the member attached to records of `module`, or with null, left unattached. */
export async function deleteMemberPhotos(
  context: OrganizationContext,
  memberId: string,
  module: PermissionKey | null,
): Promise<void> {
  await deletePhotos(context, await listUploadIds(context, memberId, module));
}

export async function deleteExpiredUploads(context: ServerContext): Promise<void> {
  const createdBefore = addMilliseconds(context.clock.now(), -UNATTACHED_RETENTION_MS);
  const deletedCount = await runInTransaction(context, async context => {
    const photos = await lockUnattachedPhotos(context.database, createdBefore, CLEANUP_BATCH_SIZE);
    await deleteLockedPhotos(context, photos);
    return photos.length;
  });
  if (deletedCount === CLEANUP_BATCH_SIZE) await deleteExpiredUploads(context);
}
