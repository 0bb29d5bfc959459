import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@gatefold/contract';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import { renderIllustration, uploadTestPhoto } from '../../dev/photos';
import {
  createTestOrganization,
  expectError,
  runConcurrently,
  setUpTestServer,
} from '../support/api';
import { createTestHousehold } from '../support/household';
import { listPhotoStatuses } from '../support/photos';

const server = setUpTestServer();
let admin, resident, neighbor;

beforeEach(async () => {
  ({ admin, resident, neighbor } = await createTestHousehold(server));
});

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const countFiles = photoId =>
  [...server.fileStorage.files.keys()].filter(key => key.includes(photoId)).length;

function sendTicket(caller, photoIds, id = randomUUID()) {
  return caller.send('createMaintenanceTicket', {
    body: { id, category: 'other', description: 'Broken', photoIds },
  });
}

test('applies the orientation, strips the metadata and stores two sizes', async () => {
  const body = await createImage(4000, 2000)
    .withExif({ IFD0: { Artist: 'Ana Ruiz' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(body.includes('Ana Ruiz')).toBe(true);
  const params = await resident.call('uploadPhoto', { body });

  for (const [size, width, height] of [
    ['full', 960, 1920],
    ['thumbnail', 240, 480],
  ]) {
    const { bytes, headers } = await resident.send('getPhoto', { params, query: { size } });
    const metadata = await sharp(bytes).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(metadata.exif).toBeUndefined();
    expect(headers.get('content-type')).toBe('image/jpeg');
  }
});

test.each(['png', 'webp'])('re-encodes a %s upload as JPEG', async format => {
  const params = await resident.call('uploadPhoto', {
    body: await createImage(40, 30).toFormat(format).toBuffer(),
    headers: { 'content-type': `image/${format}` },
  });
  const { bytes } = await resident.send('getPhoto', { params });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
});

test.each([
  ['11 MB', () => Buffer.alloc(11 * 1024 * 1024)],
  ['56 megapixels', () => createImage(8000, 7000).jpeg({ optimizeCoding: false }).toBuffer()],
])('returns 413 for a photo of %s', async (_description, createBody) => {
  expectError(
    await resident.send('uploadPhoto', { body: await createBody() }),
    413,
    'payload_too_large',
  );
});

test.each([
  ['text', () => 'This is no image'],
  ['an empty body', () => Buffer.alloc(0)],
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['GIF', () => createImage(9, 9).gif().toBuffer()],
  ['a truncated JPEG', async () => (await renderIllustration('leak')).subarray(0, 3000)],
])('returns 415 for %s', async (_description, createBody) => {
  expectError(
    await resident.send('uploadPhoto', { body: await createBody() }),
    415,
    'unsupported_media_type',
  );
});

test('only the uploader can read or attach an unattached photo', async () => {
  const photoIds = [await uploadTestPhoto(resident)];
  for (const caller of [neighbor, admin, (await createTestOrganization(server)).admin]) {
    expect(await listPhotoStatuses(caller, photoIds)).toEqual([404]);
    expectError(await sendTicket(caller, photoIds), 404, 'photo_not_found');
  }
  expect(await listPhotoStatuses(resident, photoIds)).toEqual([200]);
  expect((await admin.call('listMaintenanceTickets')).items).toEqual([]);
});

test('a repeated create returns the same photos in the given order', async () => {
  const photoIds = [await uploadTestPhoto(resident), await uploadTestPhoto(resident)].reverse();
  const { body: ticket } = await sendTicket(resident, photoIds);
  expect(ticket.photoIds).toEqual(photoIds);
  expect(await sendTicket(resident, photoIds, ticket.id)).toMatchObject({
    status: 200,
    body: ticket,
  });
});

test('of concurrent records that name one photo, one gets it', async () => {
  const photoIds = [await uploadTestPhoto(resident)];
  const responses = await runConcurrently(4, () => sendTicket(resident, photoIds));
  expect(responses.map(response => response.status).sort()).toEqual([201, 404, 404, 404]);
});

test('the photos of a disabled module are unreadable', async () => {
  const photoIds = [await uploadTestPhoto(resident)];
  await sendTicket(resident, photoIds);
  expect(await listPhotoStatuses(admin, photoIds)).toEqual([200]);
  await admin.call('updateOrganization', { body: { modules: ['visitors'] } });
  for (const caller of [admin, resident])
    expect(await listPhotoStatuses(caller, photoIds)).toEqual([404]);
});

test('deletes an unattached photo and its files after 7 days', async () => {
  const photoIds = [await uploadTestPhoto(resident), await uploadTestPhoto(resident)];
  await sendTicket(resident, [photoIds[0]]);

  server.clock.advanceTime(6 * DAY_MS);
  await server.runDueJobs();
  expect(photoIds.map(countFiles)).toEqual([2, 2]);

  server.clock.advanceTime(2 * DAY_MS);
  await server.runDueJobs();
  expect(await listPhotoStatuses(resident, photoIds)).toEqual([200, 404]);
  expect(photoIds.map(countFiles)).toEqual([2, 0]);
});

test('returns 409 photo_limit_reached while the caller holds 100 unattached photos', async () => {
  const body = await createImage(4, 4).jpeg().toBuffer();
  const [{ id }] = await runConcurrently(100, () => resident.call('uploadPhoto', { body }));
  expectError(await resident.send('uploadPhoto', { body }), 409, 'photo_limit_reached');
  await sendTicket(resident, [id]);
  expect((await resident.send('uploadPhoto', { body })).status).toBe(201);
});

test('an upload that the storage refuses does not count toward the limit', async () => {
  const { id, admin } = await createTestOrganization(server);
  vi.spyOn(server.fileStorage, 'writeFile').mockRejectedValueOnce(
    new Error('Storage is unavailable'),
  );

  await expect(uploadTestPhoto(admin)).rejects.toThrow('status 500');

  expect(
    await server.database
      .selectFrom('photos')
      .select('id')
      .where('organizationId', '=', id)
      .execute(),
  ).toEqual([]);
});
