import {
  callSimulator,
  createTestOrganization,
  expect,
  findText,
  pressButton,
  test,
} from '../support/e2e';
import { createSosScenario } from '../support/sosScenario';

test('a live banner opens its record, and the inbox tracks what is unread', async ({
  server,
  openApp,
}) => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const page = await openApp(guard);
  await expect(page.getByRole('button', { name: 'Notifications, 1' })).toBeVisible();
  const alert = await raiseAlert({ isTest: true });
  await page.getByRole('button', { name: /^Test alert: María Gómez/ }).click();
  await expect(page).toHaveURL(`/sos/alerts/${alert.id}`);

  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications, 1');
  await expect(findText(page, /^Test alert: María Gómez/)).toBeVisible();
  await pressButton(page, 'Unread', 'radio');
  await pressButton(page, 'Mark all as read');
  await expect(findText(page, /You are up to date/)).toBeVisible();
});

test('a live banner leaves the Back button usable', async ({ server, openApp }) => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const page = await openApp(guard);
  await pressButton(page, 'Notifications, 1');
  await raiseAlert({ isTest: true });
  const closeButton = page.getByRole('button', { name: 'Hide notification' });
  await expect(closeButton).toBeVisible();

  // `force` presses the topmost element at once, instead of waiting for the banner to expire.
  await page.getByRole('button', { name: 'Back' }).click({ force: true });
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a pressed system notification switches to its organization and opens the record', async ({
  server,
  openApp,
}) => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const { admin } = await createTestOrganization(server, { user: guard, name: 'Altavista' });
  const page = await openApp(admin, { path: '/notifications/settings' });
  await expect(findText(page, 'SOS alerts and gate requests')).toBeVisible();
  const alert = await raiseAlert();
  await page.waitForFunction(
    id => globalThis.deviceSimulator.state.notifications.some(item => item.id === id),
    alert.id,
  );
  await callSimulator(page, 'pressNotification', alert.id);

  await expect(page).toHaveURL(`/sos/alerts/${alert.id}`);
  await expect(findText(page, 'People alerted')).toBeVisible();
});

test('Home warns while notifications are denied', async ({ server, openApp }) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { simulator: { permissions: { notifications: 'blocked' } } });
  const warning = findText(page, /Notifications are off/);
  await expect(warning).toBeVisible();
  await pressButton(page, 'Allow');
  await expect(warning).toBeHidden();
});

test('muting a module is stored on the server', async ({ server, openApp }) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { path: '/notifications/settings' });
  await pressButton(page, 'Reservations', 'switch');
  await expect(page.getByRole('switch', { name: 'Reservations' })).not.toBeChecked();
  expect(await admin.call('getNotificationSettings')).toEqual({ mutedModules: ['reservations'] });
});
