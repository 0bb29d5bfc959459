import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { TEST_WEB_DIRECTORY } from '../support/buildTestWebApp';
import { expect, test } from '../support/e2e';
import { lengthenNames } from '../support/longNames';
import { checkScreens, DESKTOP, disconnectPage, PHONE } from '../support/screenChecks';
import { resolveScreenPaths } from '../support/screenPaths';
import { startTestServer } from '../support/testServer';

const LARGE_TEXT = {
  ...PHONE,
  colorScheme: 'dark',
  language: 'es',
  locale: 'es-MX',
  simulator: { fontScale: 1.5 },
};

let server, members, screenPaths;

test.describe.configure({ mode: 'parallel', timeout: 900_000 });
test.beforeAll(async () => {
  server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
  const sample = await seedSampleData(server);
  await lengthenNames(server.database);
  members = sample.members;
  screenPaths = Object.values(await resolveScreenPaths(server.database, sample.community.id));
});
test.afterAll(() => server.stopServer());

/** Navigates through the history, which works offline and is faster than a page load. */
const visitPaths =
  (paths, options = {}) =>
  async (page, checkScreen) => {
    await checkScreen();
    if (options.isOffline) await disconnectPage(page);
    for (const path of paths) {
      await page.evaluate(async url => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
        await new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 }));
      }, `/${path}`);
      await checkScreen(options);
    }
  };

test('every screen fits long names in large text on a phone, dark, in Spanish', async ({
  browser,
}) => {
  await checkScreens(
    browser,
    { server, caller: members.admin, ...LARGE_TEXT },
    visitPaths(screenPaths),
  );
});

test('every screen fits long names on a desktop, light, in English', async ({ browser }) => {
  await checkScreens(
    browser,
    { server, caller: members.admin, ...DESKTOP, colorScheme: 'light', language: 'en' },
    visitPaths(screenPaths),
  );
});

test('every screen opens offline in the largest text, in English', async ({ browser }) => {
  await checkScreens(
    browser,
    { server, caller: members.admin, ...PHONE, language: 'en', simulator: { fontScale: 2 } },
    visitPaths(screenPaths, { isOffline: true }),
  );
});

for (const [login, paths] of Object.entries({
  owner: ['visitors', 'visitors/new', 'accounts', 'accounts/reports/new', 'messages', 'sos'],
  guard: ['gate', 'rounds', 'check-in'],
})) {
  test(`the screens of the ${login} fit long names in large text`, async ({ browser }) => {
    await checkScreens(
      browser,
      { server, caller: members[login], ...LARGE_TEXT },
      visitPaths(paths),
    );
  });
}

test('the sign-in screens fit large text', async ({ browser }) => {
  await checkScreens(
    browser,
    { server, caller: null, ...LARGE_TEXT },
    async (page, checkScreen) => {
      await expect(page.getByText('Iniciar sesión')).toHaveCSS('font-size', '24px');
      await visitPaths(['sign-up', 'reset-password'])(page, checkScreen);
    },
  );
});

test("text follows the browser's font size setting", async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 20 } });
  await page.goto(server.url);
  await expect(page.getByText('Sign in', { exact: true })).toHaveCSS('font-size', '20px');
});

test('a unit label never wraps at its hyphen, and copied text keeps its characters', async ({
  browser,
}) => {
  const body = Array.from({ length: 40 }, (_, index) => `A-${index * 7}, ${index}-B`).join(', ');
  const { id } = await members.admin.call('createAnnouncement', {
    body: { title: 'Water off', body },
  });
  await checkScreens(
    browser,
    { server, caller: members.resident, ...PHONE, language: 'en', path: `/announcements/${id}` },
    async (page, checkScreen) => {
      await checkScreen();
      await page.getByText(body).selectText();
      expect(await page.evaluate(() => String(getSelection()))).toBe(body);
    },
  );
});
