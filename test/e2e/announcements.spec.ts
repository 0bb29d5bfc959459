import {
  createTestMember,
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  test,
} from '../support/e2e';

test('an announcement for owners reaches their Home, and its read count updates', async ({
  server,
  openApp,
}) => {
  const organization = await createTestOrganization(server);
  const ownerPage = await openApp(await createTestMember(organization, 'owner'));
  const tenant = await createTestMember(organization, 'resident');
  const page = await openApp(organization.admin, { path: '/announcements' });
  await expect(findText(page, 'No announcements yet.')).toBeVisible();
  await pressButton(page, 'New announcement');
  await fillFields(page, { Title: 'Annual assembly', Message: 'Confirm your attendance.' });
  await pressButton(page, 'Chosen roles', 'radio');
  await pressButton(page, 'Publish');
  await expect(findText(page, 'This is required.')).toBeVisible();
  await pressButton(page, 'Owner', 'checkbox');
  await pressButton(page, 'Publish');
  await pressButton(page, /^Annual assembly/);
  await expect(findText(page, 'Read by 0 of 1')).toBeVisible();

  await expect(findText(ownerPage, 'Unread announcements')).toBeVisible();
  await pressButton(ownerPage, /^Annual assembly.*New$/);
  await expect(findText(page, 'Read by 1 of 1')).toBeVisible();
  await ownerPage.goBack();
  await expect(ownerPage.getByText('Unread announcements')).toHaveCount(0);

  const tenantPage = await openApp(tenant, { path: page.url() });
  await expect(findText(tenantPage, 'This is no longer available.')).toBeVisible();
});

test('the author edits, pins and deletes an announcement', async ({ server, openApp }) => {
  const { admin } = await createTestOrganization(server);
  await admin.call('createAnnouncement', { body: { title: 'Water off', body: 'On Friday' } });
  const page = await openApp(admin, { path: '/announcements' });
  await pressButton(page, /^Water off/);
  await pressButton(page, 'Edit');
  await fillFields(page, { Message: 'On Saturday' });
  await pressButton(page, 'Save');
  await expect(findText(page, /^Edited/)).toBeVisible();
  await pressButton(page, 'Pin');
  await expect(findText(page, /^Pinned$/)).toBeVisible();
  await pressButton(page, 'Delete announcement');
  await pressButton(page, 'Delete announcement');
  await expect(findText(page, 'No announcements yet.')).toBeVisible();
});
