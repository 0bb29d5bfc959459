import { uploadTestPhoto } from '../../dev/photos';
import {
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  test,
} from '../support/e2e';
import { createTestTicket } from '../support/maintenance';
import { choosePhotos, waitForUploads } from '../support/photos';

const INCOMPLETE_UPLOAD_MESSAGE = 'A photo has not been uploaded yet.';

async function openTicketForm(server, openApp) {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { path: '/maintenance/new' });
  await pressButton(page, 'Plumbing', 'radio');
  await fillFields(page, { Description: 'The sink leaks' });
  return page;
}

async function expectSavedPhoto(page) {
  await waitForUploads(page, 1);
  await pressButton(page, 'Send report');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
}

test('a failed upload blocks saving, keeps the text and can be retried', async ({
  server,
  openApp,
}) => {
  const page = await openTicketForm(server, openApp);
  await page.route('**/photos', route => route.abort(), { times: 1 });
  await choosePhotos(page, 'leak');
  await expect(findText(page, 'A photo was not uploaded. No connection')).toBeVisible();

  await pressButton(page, 'Send report');
  await expect(findText(page, INCOMPLETE_UPLOAD_MESSAGE)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('The sink leaks');

  await pressButton(page, 'Retry photo 1');
  await expectSavedPhoto(page);
});

test('an upload in progress blocks saving, and a photo removed meanwhile stays out', async ({
  server,
  openApp,
}) => {
  const page = await openTicketForm(server, openApp);
  const pausedRoutes = [];
  await page.route('**/photos', route => pausedRoutes.push(route));
  await choosePhotos(page, 'leak', 'stain');
  await expect.poll(() => pausedRoutes.length).toBe(2);

  await pressButton(page, 'Send report');
  await expect(findText(page, INCOMPLETE_UPLOAD_MESSAGE)).toBeVisible();

  await pressButton(page, 'Remove photo 1');
  for (const route of pausedRoutes) await route.continue();
  await expectSavedPhoto(page);
});

test('a file that is no image is refused, and a camera photo replaces it', async ({
  server,
  openApp,
}) => {
  const page = await openTicketForm(server, openApp);
  await choosePhotos(page, Buffer.from('This is no image'));
  await expect(findText(page, 'This file is not a photo')).toBeVisible();
  await pressButton(page, 'Remove photo 1');

  await pressButton(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await pressButton(page, 'Take photo');
  await expectSavedPhoto(page);
});

test('the viewer turns the page on a swipe and zooms on a double tap', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const photoIds = [await uploadTestPhoto(admin), await uploadTestPhoto(admin)];
  const { id } = await createTestTicket(admin, { photoIds });
  const page = await openApp(admin, { path: `/maintenance/${id}` });
  const measureImageWidth = async () =>
    Math.round((await page.getByRole('dialog').locator('img').boundingBox()).width);
  async function dragLeft() {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 8 });
    await page.mouse.up();
  }

  await pressButton(page, 'Photo 1 of 2');
  await expect.poll(measureImageWidth).toBe(390);
  await dragLeft();
  const secondTitle = page.getByRole('heading', { name: 'Photo 2 of 2' });
  await expect(secondTitle).toBeVisible();

  await expect.poll(measureImageWidth).toBe(390);
  await page.mouse.dblclick(200, 400);
  await expect.poll(measureImageWidth).toBe(975);
  await dragLeft();
  await pressButton(page, 'Zoom in or out');
  await expect.poll(measureImageWidth).toBe(390);
  await expect(secondTitle).toBeVisible();
});
