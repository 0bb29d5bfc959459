import axe from 'axe-core';
import {
  callSimulator,
  createTestOrganization,
  expect,
  fillFields,
  pressButton,
  test,
} from '../support/e2e';
import { createSosScenario } from '../support/sosScenario';

async function editPersonalData(page) {
  await page.getByRole('button', { name: /^Personal data/ }).click();
  await fillFields(page, { 'Full name': 'Unsaved Name' });
}

test('the SOS alarm is above stacked sheets, which keep their input while the alert is open', async ({
  server,
  openApp,
}) => {
  const { guard, raiseAlert } = await createSosScenario(server);
  const page = await openApp(guard, { path: '/profile' });
  await editPersonalData(page);
  await pressButton(page, 'Close');
  await raiseAlert();
  await expect(page.getByText('SOS: María Gómez · A-3')).toHaveCount(1);

  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await pressButton(page, 'Acknowledge');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'On the way');
  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Unsaved Name');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('status')).toHaveText('Saved');
});

test('Volume Down shows the active SOS although a sheet is open', async ({ server, openApp }) => {
  const { resident } = await createSosScenario(server);
  const page = await openApp(resident, { path: '/sos/settings' });
  await pressButton(page, 'SOS with Volume Down', 'switch');
  await pressButton(page, 'I agree');
  await expect(page.getByRole('switch')).toBeChecked();
  await page.goto('/profile');
  await editPersonalData(page);

  await callSimulator(page, 'pressVolumeDown');
  await expect(page).toHaveURL('/sos/active');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const key of ['Space', 'Enter']) {
  test(`${key} presses tabs, chips and switches, which show their focus`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp((await createTestOrganization(server)).admin);
    const tab = page.getByRole('tab', { name: 'Visitors' });
    await tab.press(key);
    await expect(tab).toHaveCSS('outline-style', 'solid');
    await page.getByRole('button', { name: 'New pass' }).last().click();

    for (const [role, name] of [
      ['radio', 'Delivery'],
      ['switch', 'Multiple entries'],
    ]) {
      await page.getByRole(role, { name }).press(key);
      await expect(page.getByRole(role, { name })).toBeChecked();
    }
  });
}

test('the Tab key reaches no control of an inactive tab or a covered screen', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createTestOrganization(server)).admin);
  async function expectFocusOnActiveScreen() {
    for (let pressCount = 0; pressCount < 20; pressCount++) {
      await page.keyboard.press('Shift+Tab');
      expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
    }
  }

  await pressButton(page, 'Visitors', 'tab');
  await expectFocusOnActiveScreen();
  await page.getByRole('button', { name: 'New pass' }).last().click();
  await expectFocusOnActiveScreen();
});

test('an edit form starts from the stored record, not from a cached copy', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const { id } = await admin.call('createLocation', { body: { name: 'Tower', lat: 19, lng: -99 } });
  const page = await openApp(admin, { path: '/locations' });
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await page.getByRole('button', { name: /^Tower/ }).click();
  await expect(nameField).toHaveValue('Tower');
  await pressButton(page, 'Back');

  await admin.call('updateLocation', { params: { id }, body: { name: 'Clubhouse' } });
  await page.getByRole('button', { name: /^Clubhouse/ }).click();
  await expect(nameField).toHaveValue('Clubhouse');
});

test('a long list keeps its position and still scrolls after a detail screen', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  for (let index = 1; index <= 120; index++)
    await admin.call('createUnit', { body: { label: `A-${index}` } });
  const page = await openApp(admin, { path: '/units' });
  const getRow = label => page.getByRole('button', { name: new RegExp(`^${label}\\b`) });
  async function scrollToRow(label) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(getRow(label)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50], timeout: 60_000 });
  }

  await expect(getRow('A-1')).toBeVisible();
  await scrollToRow('A-120');
  await getRow('A-120').click();
  await expect(page.getByRole('heading', { name: 'A-120' })).toBeVisible();
  await page.goBack();
  await expect(getRow('A-120')).toBeInViewport();
  await page.mouse.wheel(0, -20_000);
  await expect(getRow('A-1')).toBeInViewport();
});
