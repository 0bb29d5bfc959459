import axe from 'axe-core';
import { expect, openAppPage } from './e2e';
import { listLayoutProblems } from './layoutProblems';

/** A translation key, a missing value or a record id. */
const TECHNICAL_TEXT =
  /{{|\bundefined\b|\bNaN\b|\[object|Invalid Date|[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-|^[a-z]+(\.[a-zA-Z_]+)+$/m;

export const PHONE = { viewport: { width: 360, height: 740 }, colorScheme: 'light' };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' };

async function listScreenProblems(page) {
  const content = page.locator('#root, main').last();
  await expect(content.getByRole('button').or(page.getByRole('heading')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready.then(() => undefined));

  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const technicalText = TECHNICAL_TEXT.exec(await content.innerText());
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(technicalText ? [`technical text: ${technicalText[0]}`] : []),
    ...(await page.evaluate(listLayoutProblems)),
  ];
}

/**
 * Opens the app as `caller`, or signed out for null, and fails on what `visitScreens` checks and on
 * any console message.
 */
export async function checkScreens(
  browser,
  { server, caller, language, ...display },
  visitScreens,
) {
  await caller?.call('updateProfile', { body: { language } });
  const problems = [];
  const page = await openAppPage(browser, server.url, caller, {
    ...display,
    onProblem: text => problems.push(text),
  });

  await visitScreens(page, async ({ isOffline = false } = {}) => {
    const screenProblems = await listScreenProblems(page);
    const hasFailedQuery =
      (await page.getByRole('button', { name: /^(Retry|Reintentar)$/ }).count()) > 0;
    if (hasFailedQuery && !isOffline) screenProblems.push('a query failed');
    problems.push(...screenProblems.map(problem => `${new URL(page.url()).pathname}: ${problem}`));
  });
  await page.context().close();
  expect(problems).toEqual([]);
}

/** Loads every font first, which the service worker of the production build does. */
export async function disconnectPage(page) {
  await page.evaluate(async () => {
    await Promise.all([...document.fonts].map(font => font.load()));
  });
  await page.context().setOffline(true);
}
