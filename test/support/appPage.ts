import type { Browser, Page } from '@playwright/test';
import { buildStoredSession } from '../../dev/storedSession';

/** Chromium logs every refused or failed request, which the app handles. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** A banner repeats the text of a list row, and whether it is showing depends on timing. */
const OUTSIDE_BANNER_SELECTOR = ':not([data-testid="notification-banner"] *)';

/** Opens `path` in a new browser context. `onProblem` receives each console error and warning. */
export async function openMonitoredPage(
  browser: Browser,
  serverUrl,
  { path = '/', onProblem, ...contextOptions },
): Promise<Page> {
  const context = await browser.newContext({ baseURL: serverUrl, ...contextOptions });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  const page = await context.newPage();
  page.on('pageerror', error => onProblem(error.stack));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text()))
      onProblem(message.text());
  });
  await page.goto(path);
  return page;
}

/**
 * Opens the app on a new device, signed in as `caller`, or signed out for null. `simulator` is the
 * initial `SimulatorState`, and the other options go to `openMonitoredPage`.
 */
export async function openAppPage(
  browser: Browser,
  serverUrl,
  caller,
  { simulator = {}, ...options },
): Promise<Page> {
  const storage = {
    simulator: JSON.stringify(simulator),
    ...(caller && (await buildStoredSession(caller))),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  return openMonitoredPage(browser, serverUrl, {
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  });
}

/** Calls a method of the page's `DeviceSimulator`. */
export function callSimulator(page: Page, method, ...args) {
  return page.evaluate(
    ([name, values]) => globalThis.deviceSimulator[name](...values),
    [method, args],
  );
}

/** Searches the top sheet if one is open, otherwise the page. Screens under the top one are hidden. */
export async function pressButton(page: Page, name, role = 'button') {
  const activeLayer = page.locator('body, [aria-modal="true"]').last();
  await activeLayer
    .getByRole(role, { name, exact: true })
    .and(page.locator(OUTSIDE_BANNER_SELECTOR))
    .click();
}

/** Fills text, date and time inputs, by label. */
export async function fillFields(page: Page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page
      .getByLabel(label, { exact: true })
      .and(page.locator('input:visible, textarea:visible'))
      .last()
      .fill(value);
  }
}

/** Opens the picker field `label` and chooses the option whose name contains `optionName`. */
export async function selectOption(page: Page, label, optionName) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}: `) })
    .last()
    .click();
  await page
    .getByRole('dialog', { name: label, exact: true })
    .getByRole('radio', { name: optionName })
    .first()
    .click();
}

/** The first match on the screen that is showing. */
export function findText(page: Page, text) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();
}
