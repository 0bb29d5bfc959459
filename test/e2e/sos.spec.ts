import {
  callSimulator,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createSosScenario, expireSessions } from '../support/sosScenario';

const pressSosButton = page => page.getByRole('button', { name: /^SOS Emergency/ }).click();
const expectText = (page, text) => expect(findText(page, text)).toBeVisible();

test('acceptance check 7: Volume Down puts an open alert with coordinates on the console', async ({
  server,
  openApp,
}) => {
  const { resident, guard } = await createSosScenario(server);
  const consolePage = await openApp(guard, { path: '/sos' });
  const page = await openApp(resident, { path: '/sos/settings' });
  await pressButton(page, 'SOS with Volume Down', 'switch');
  await expectText(page, /does not read your screen/);
  await pressButton(page, 'I agree');
  await expect(page.getByRole('switch')).toBeChecked();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await callSimulator(page, 'pressVolumeDown');
  await expect(
    consolePage.getByRole('button', { name: /María Gómez · A-3.*Phone button.*Open/ }),
  ).toBeVisible({ timeout: 10_000 });
  await expectText(consolePage, /Within 8\sm/);

  await pressButton(consolePage, 'Acknowledge');
  await expectText(page, 'Carlos Díaz has seen your alert');
  await pressButton(consolePage, 'On the way');
  await page.goto('/');
  await expectText(page, 'Carlos Díaz is on the way');

  await pressButton(consolePage, 'Resolve');
  await fillFields(consolePage, { 'What happened?': 'Fall on the stairs' });
  await pressButton(consolePage, 'Resolve');
  await expectText(consolePage, 'All clear');
  await expectText(page, /Fall on the stairs/);
  await pressButton(page, 'Done');
  await expectText(page, 'Alert security now. Volume Down is on.');
});

test('acceptance check 8: with location denied the alert is sent and labelled', async ({
  server,
  openApp,
}) => {
  const { resident, guard } = await createSosScenario(server);
  const page = await openApp(resident, { simulator: { permissions: { location: 'denied' } } });
  await pressSosButton(page);
  await expectText(page, 'Alert sent');
  await expectText(page, 'Location unavailable');

  const guardPage = await openApp(guard);
  await expect(guardPage.getByRole('alert')).toHaveText('SOS: María Gómez · A-3');
  await pressButton(guardPage, 'Acknowledge');
  await expectText(guardPage, 'Location unavailable');
  await expect(guardPage.getByRole('alert')).toBeHidden();
});

test('acceptance check 9: an alert in airplane mode is not yet delivered, and arrives after reconnecting', async ({
  server,
  openApp,
}) => {
  const { resident, listAlerts } = await createSosScenario(server);
  const page = await openApp(resident);
  await expectText(page, 'Emergency');
  await page.context().setOffline(true);
  await pressSosButton(page);
  for (const text of ['Not yet delivered', 'Call security', 'Call 911'])
    await expectText(page, text);
  expect(await listAlerts()).toEqual([]);

  await page.context().setOffline(false);
  await expectText(page, 'Alert sent');
  expect(await listAlerts()).toMatchObject([{ status: 'open', trigger: 'screen' }]);
});

test('a cancelled countdown sends nothing, and a false alarm waits on the console', async ({
  server,
  openApp,
}) => {
  const { resident, guard, listAlerts } = await createSosScenario(server);
  const page = await openApp(resident);
  await pressSosButton(page);
  await pressButton(page, 'Cancel');
  await pressSosButton(page);
  await pressButton(page, 'Cancel: false alarm');
  await expectText(page, 'Cancel your alert?');
  await pressButton(page, 'Cancel: false alarm');
  await expectText(page, 'Alert cancelled');

  const consolePage = await openApp(guard, { path: '/sos' });
  await expectText(consolePage, /cancelled it as a false alarm/);
  await pressButton(consolePage, 'Dismiss');
  await expectText(consolePage, 'All clear');
  expect(await listAlerts()).toHaveLength(1);
});

test('the console shows a dropped socket and finds a new alert by polling', async ({
  server,
  openApp,
}) => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const page = await openApp(guard);
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.clock.install();
  await page.goto('/sos');
  await expectText(page, /Checking for alerts every 15 seconds/);
  await expectText(page, 'All clear');

  await raiseAlert();
  await page.clock.fastForward(15_000);
  await expectText(page, 'María Gómez · A-3');
});

test('settings fix a missing permission, show a stopped service as off and send a labelled test', async ({
  server,
  openApp,
}) => {
  const { resident, guard, listSmsTexts } = await createSosScenario(server);
  const page = await openApp(resident, {
    path: '/sos/settings',
    simulator: { permissions: { backgroundLocation: 'blocked' } },
  });
  await pressButton(page, 'Allow: Location all the time');
  await expect(page.getByText('Ready', { exact: true })).toHaveCount(4);

  await pressButton(page, 'Open accessibility settings');
  await pressButton(page, 'I agree');
  await expect(page.getByRole('switch')).toBeChecked();
  await callSimulator(page, 'updateState', { isAccessibilityServiceOn: false });
  await expect(page.getByRole('switch')).not.toBeChecked();

  await pressButton(page, 'Send a test alert');
  await expectText(page, 'Alert sent');
  await expectText(await openApp(guard, { path: '/sos' }), 'TEST · María Gómez · A-3');
  expect(await listSmsTexts()).toEqual([]);
});

test('the sign-in screen of an expired session raises an SOS, which returns after a restart', async ({
  server,
  openApp,
}) => {
  const { resident } = await createSosScenario(server);
  const page = await openApp(resident);
  await expectText(page, 'Emergency');
  await expireSessions(server, resident);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await pressSosButton(page);
  await expectText(page, 'Alert sent');

  await page.goto('/');
  await expect(page.getByLabel('Password', { exact: true })).toBeAttached();
  await expectText(page, 'Waiting for someone to respond');
});

test('an administrator reassigns an alert from the history', async ({ server, openApp }) => {
  const { organization, raiseAlert, listAlerts } = await createSosScenario(server);
  await raiseAlert();
  const page = await openApp(organization.admin, { path: '/sos' });
  await pressButton(page, 'Acknowledge');
  await pressButton(page, 'See all');
  await page.getByRole('button', { name: /María Gómez.*answered in/ }).click();
  await pressButton(page, 'Reassign');
  await selectOption(page, 'Responder', 'Carlos Díaz');
  await pressButton(page, 'Save');
  await expect.poll(listAlerts).toMatchObject([{ responderName: 'Carlos Díaz' }]);
});
