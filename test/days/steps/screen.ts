import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { fillFields, findText, pressButton } from '../../support/appPage';
import { choosePhotos, waitForUploads } from '../../support/photos';

export const expectText = (page: Page, text) => expect(findText(page, text)).toBeVisible();

export const expectButton = (page: Page, name) =>
  expect(page.getByRole('button', { name }).first()).toBeVisible();

export async function pressButtons(page: Page, ...names) {
  for (const name of names) await pressButton(page, name);
}

export async function submitForm(page: Page, valuesByLabel, buttonName = 'Save') {
  await fillFields(page, valuesByLabel);
  await pressButton(page, buttonName);
}

/** Presses Back until the tab bar shows, then selects the tab `name`. */
export async function openTab(page: Page, name) {
  const tab = page.getByRole('tab', { name, exact: true });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  do await tab.or(backButton).first().click();
  while (!(await tab.and(page.getByRole('tab', { selected: true })).isVisible()));
}

export async function openMenuItem(page: Page, name) {
  await openTab(page, 'Menu');
  await pressButton(page, name);
}

export async function expectHomeTiles(page: Page, titles) {
  await openTab(page, 'Home');
  await expect(page.getByRole('group', { name: 'Services' }).getByRole('button')).toHaveText(
    titles.map(title => new RegExp(title)),
  );
}

export async function downloadCsv(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);
  return readFile(await download.path(), 'utf8');
}

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export const waitForServiceWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

export async function attachPhoto(page: Page, illustrationName) {
  await choosePhotos(page, illustrationName);
  await waitForUploads(page, 1);
}
