import { expect, fillFields, findText, pressButton, selectOption, test } from '../support/e2e';
import { createEquipmentSender, createGateFixture, createTestReader } from '../support/gate';

test('an administrator issues and edits a Wiegand card, and replaces it once its holder reports it lost', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createGateFixture(server);
  const reader = await createTestReader(admin);
  const page = await openApp(admin, { path: '/access' });
  await pressButton(page, 'New credential');
  await selectOption(page, 'Holder', 'Ana Ruiz');
  await pressButton(page, /Wiegand/, 'radio');
  await fillFields(page, { 'Facility code': '21', 'Card number': '15890' });
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /1392146/ }).click();
  await pressButton(page, 'Edit');
  await fillFields(page, { Description: 'Blue fob' });
  await pressButton(page, 'Lobby door', 'checkbox');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Blue fob')).toBeVisible();
  expect((await reader.requestDecision('card', '1392146')).result).toBe('allowed');

  const holderPage = await openApp(resident, { path: '/access' });
  await holderPage.getByRole('button', { name: /1392146/ }).click();
  await pressButton(holderPage, 'Report lost');
  await pressButton(holderPage, 'Report lost');
  await expect(findText(holderPage, 'no longer opens anything')).toBeVisible();
  expect((await reader.requestDecision('card', '1392146')).reason).toBe('revoked');

  await pressButton(page, 'Issue a replacement');
  await fillFields(page, { 'Card number': '777' });
  await pressButton(page, 'Save');
  await pressButton(page, /777.*Ana Ruiz.*Active/);
  await expect(findText(page, 'Lobby door')).toBeVisible();
  expect((await reader.requestDecision('card', '777')).result).toBe('allowed');
});

test('an administrator registers a reader, copies its key, sees its events and rotates the key', async ({
  server,
  openApp,
}) => {
  const { admin } = await createGateFixture(server);
  const page = await openApp(admin, { path: '/access/points' });
  await pressButton(page, 'New access point');
  await fillFields(page, { Name: 'Lobby door' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Lobby door' })).toBeVisible();

  async function copyKey() {
    await page.getByRole('button', { name: 'Copy key' }).click();
    await expect(findText(page, 'Copied')).toBeVisible();
    const send = createEquipmentSender(
      server.url,
      await page.evaluate(() => navigator.clipboard.readText()),
    );
    await pressButton(page, 'Done');
    return async () =>
      (await send('decideAccess', { body: { kind: 'card', value: '42', direction: 'in' } })).status;
  }

  await page.goto('/integrations');
  await pressButton(page, 'New integration');
  await fillFields(page, { Name: 'Lobby reader' });
  await selectOption(page, 'Access point', 'Lobby door');
  await pressButton(page, 'Register and show key');
  const sendWithFirstKey = await copyKey();
  expect(await sendWithFirstKey()).toBe(200);
  await expect(findText(page, 'Card · Not found')).toBeVisible();

  await pressButton(page, 'Replace key');
  await pressButton(page, 'Replace key');
  const sendWithSecondKey = await copyKey();
  expect([await sendWithFirstKey(), await sendWithSecondKey()]).toEqual([401, 200]);

  await pressButton(page, 'Revoke key');
  await pressButton(page, 'Revoke key');
  await expect.poll(sendWithSecondKey).toBe(401);
});
