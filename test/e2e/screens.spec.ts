import axe from 'axe-core';
import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { TEST_WEB_DIRECTORY } from '../support/buildTestWebApp';
import { createTestOrganization, expect, openAppPage, test } from '../support/e2e';
import { resolveScreenPaths, screenPathTemplates } from '../support/screenPaths';
import { startTestServer } from '../support/testServer';

/** A translation key, a missing value or a record id. */
const TECHNICAL_TEXT =
  /{{|\bundefined\b|\bNaN\b|\[object|Invalid Date|[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-|^[a-z]+(\.[a-zA-Z_]+)+$/m;

const PHONE = { viewport: { width: 360, height: 740 }, colorScheme: 'light' };
const DESKTOP = { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' };

let server, sample;

test.describe.configure({ mode: 'parallel', timeout: 900_000 });
test.beforeAll(async () => {
  server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
  sample = await seedSampleData(server);
});
test.afterAll(() => server.stopServer());

async function listScreenProblems(page) {
  await expect(
    page.getByRole('main').getByRole('button').or(page.getByRole('heading')).first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);

  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const technicalText = TECHNICAL_TEXT.exec(await page.getByRole('main').innerText());
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(technicalText ? [`technical text: ${technicalText[0]}`] : []),
  ];
}

/** Opens the app as `caller`, and fails on what `visitScreens` checks and on any console message. */
async function checkScreens(browser, caller, { language, ...display }, visitScreens) {
  await caller.call('updateProfile', { body: { language } });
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

const visitPaths = paths => async (page, checkScreen) => {
  for (const path of paths) {
    await page.goto(`/${path}`);
    await checkScreen();
  }
};

for (const [description, options] of Object.entries({
  'a phone, light, in English': { ...PHONE, language: 'en' },
  'a desktop, dark, in Spanish': { ...DESKTOP, language: 'es' },
})) {
  test(`every screen opens from its URL with sample data on ${description}`, async ({
    browser,
  }) => {
    const paths = Object.values(await resolveScreenPaths(server.database, sample.community.id));
    await checkScreens(browser, sample.members.admin, options, visitPaths(paths));
  });
}

test('every screen opens in an empty organization', async ({ browser }) => {
  const { admin } = await createTestOrganization(server, { type: 'facility' });
  const paths = screenPathTemplates
    .map(template => template.replace(/\/:\w+\?$/, ''))
    .filter(path => !path.includes(':'));
  await checkScreens(
    browser,
    admin,
    { ...PHONE, colorScheme: 'dark', language: 'es' },
    visitPaths(paths),
  );
});

for (const login of [
  'owner',
  'resident',
  'employee',
  'guard',
  'supervisor',
  'accountant',
  'vendor',
]) {
  const isOffline = login === 'resident';
  test(`every menu entry of the ${login} opens ${isOffline ? 'offline' : 'online'}, and browser Back returns`, async ({
    browser,
  }) => {
    await checkScreens(
      browser,
      sample.members[login],
      { ...PHONE, language: 'en' },
      async (page, checkScreen) => {
        await checkScreen();
        await page.context().setOffline(isOffline);
        await page.getByRole('tab', { name: 'Menu' }).click();
        await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
        for (const entry of await page
          .getByRole('button', { name: /^(?!Sign out|.*Switch organization)/ })
          .all()) {
          await entry.click();
          await expect(page).not.toHaveURL('/menu');
          await checkScreen({ isOffline });
          await page.goBack();
          await expect(page.getByRole('tab', { name: 'Menu', selected: true })).toBeVisible();
        }
      },
    );
  });
}
