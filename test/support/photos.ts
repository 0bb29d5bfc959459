import type { Page } from '@playwright/test';
import { renderIllustration } from '../../dev/photos';
import { pressButton } from './appPage';

/** The status of a download of each of `photoIds` by `caller`. */
export function listPhotoStatuses(caller, photoIds) {
  return Promise.all(
    photoIds.map(async id => (await caller.send('getPhoto', { params: { id } })).status),
  );
}

/** Adds files to the photo field from the gallery. Each is an illustration's name or a `Buffer`. */
export async function choosePhotos(page: Page, ...sources) {
  const files = await Promise.all(
    sources.map(async (source, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.isBuffer(source) ? source : await renderIllustration(source),
    })),
  );
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Gallery'),
  ]);
  await fileChooser.setFiles(files);
}

/** Waits until no upload of a field with `photoCount` photos is in progress. */
export async function waitForUploads(page: Page, photoCount) {
  await page.getByRole('button', { name: `Remove photo ${photoCount}` }).waitFor();
  await page
    .getByRole('progressbar', { name: /^Uploading photo/ })
    .first()
    .waitFor({ state: 'detached' });
}
