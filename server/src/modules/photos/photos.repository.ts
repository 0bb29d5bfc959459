import type { NotNull, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { countRowsUpToLimit } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';

export type PhotoRow = Tables['photos'];
export type PhotoKey = Pick<PhotoRow, 'id' | 'organizationId'>;

function selectPhotos({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('photos').where('organizationId', '=', organizationId);
}

function selectUploads(scope: OrganizationScope, memberId: string, module: PhotoRow['module']) {
  return selectPhotos(scope)
    .select('id')
    .where('uploaderMemberId', '=', memberId)
    .where('module', module === null ? 'is' : '=', module);
}

export async function insertPhoto(
  { database, organizationId }: OrganizationScope,
  photo: Pick<PhotoRow, 'id' | 'uploaderMemberId' | 'createdAt'>,
): Promise<void> {
  await database
    .insertInto('photos')
    .values({ ...photo, organizationId, sortIndex: 0 })
    .execute();
}

export function findPhoto(scope: OrganizationScope, id: string): Promise<PhotoRow | undefined> {
  return selectPhotos(scope).selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockPhotos(scope: OrganizationScope, ids: readonly string[]): Promise<PhotoRow[]> {
  return selectPhotos(scope).selectAll().where('id', 'in', ids).forUpdate().execute();
}

export async function updatePhoto(
  { database, organizationId }: OrganizationScope,
  id: string,
  changes: Updateable<PhotoRow>,
): Promise<void> {
  await database
    .updateTable('photos')
    .set(changes)
    .where('organizationId', '=', organizationId)
    .where('id', '=', id)
    .execute();
}

export function listEntryPhotos(
  scope: OrganizationScope,
  entryIds: readonly string[],
): Promise<{ id: string; entryId: string }[]> {
  return selectPhotos(scope)
    .select(['id', 'entryId'])
    .where('entryId', 'in', entryIds)
    .orderBy('sortIndex')
    .orderBy('id')
    .$narrowType<{ entryId: NotNull }>()
    .execute();
}

export function countUnattachedUploads(
  scope: OrganizationScope,
  memberId: string,
): Promise<number> {
  return countRowsUpToLimit(scope.database, selectUploads(scope, memberId, null));
}

export async function listUploadIds(
  scope: OrganizationScope,
  memberId: string,
  module: PhotoRow['module'],
): Promise<string[]> {
  return (await selectUploads(scope, memberId, module).execute()).map(photo => photo.id);
}

/** Covers all organizations, and skips a photo that another transaction is attaching. */
export function lockUnattachedPhotos(
  database: Database,
  createdBefore: Date,
  limit: number,
): Promise<PhotoKey[]> {
  return database
    .selectFrom('photos')
    .select(['id', 'organizationId'])
    .where('entryId', 'is', null)
    .where('createdAt', '<', createdBefore)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
}

export async function deletePhotoRows(
  database: Database,
  photos: readonly PhotoKey[],
): Promise<void> {
  const ids = photos.map(photo => photo.id);
  await database.deleteFrom('photos').where('id', 'in', ids).execute();
}
