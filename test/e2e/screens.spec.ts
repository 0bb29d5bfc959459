import { seedSampleData } from '../../dev/sampleData/seedSampleData';
import { TEST_WEB_DIRECTORY } from '../support/buildTestWebApp';
import { createTestOrganization, expect, test } from '../support/e2e';
import { checkScreens, DESKTOP, disconnectPage, PHONE } from '../support/screenChecks';
import { resolveScreenPaths, screenPathTemplates } from '../support/screenPaths';
import { startTestServer } from '../support/testServer';

let server, sample;

test.describe.configure({ mode: 'parallel', timeout: 900_000 });
test.beforeAll(async () => {
  server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
  sample = await seedSampleData(server);
});
test.afterAll(() => server.stopServer());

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
    await checkScreens(
      browser,
      { server, caller: sample.members.admin, ...options },
      visitPaths(paths),
    );
  });
}

test('opening lists after Home repeats no request', async ({ browser }) => {
  const { admin } = await createTestOrganization(server);
  await checkScreens(
    browser,
    { server, caller: admin, ...PHONE, language: 'en' },
    async (page, checkScreen) => {
      await checkScreen();
      await page.clock.setFixedTime(Date.now());
      const paths = [];
      page.on('request', request => paths.push(request.url().split('/').at(-1)));
      for (const name of ['Visitors', 'Deliveries', 'Members']) {
        await page.getByRole('tab', { name: 'Menu' }).click();
        await page.getByRole('button', { name, exact: true }).click();
        await checkScreen();
        await page.goBack();
      }
      expect(paths).toContain('member-counts');
      expect(paths).not.toContain('home');
      expect(paths).toEqual([...new Set(paths)]);
    },
  );
});

test('every screen opens in an empty organization', async ({ browser }) => {
  const { admin } = await createTestOrganization(server, { type: 'facility' });
  const paths = screenPathTemplates
    .map(template => template.replace(/\/:\w+\?$/, ''))
    .filter(path => !path.includes(':'));
  await checkScreens(
    browser,
    { server, caller: admin, ...PHONE, colorScheme: 'dark', language: 'es' },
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
      { server, caller: sample.members[login], ...PHONE, language: 'en' },
      async (page, checkScreen) => {
        await checkScreen();
        if (isOffline) await disconnectPage(page);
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
