import { expect } from '@playwright/test';
import { configureSerialTests, test } from './fixtures';
import { expectText, submitForm, waitForServiceWorker } from './steps/screen';

configureSerialTests();

async function openControlledPage(production, options) {
  const page = await production.openPage(options);
  await waitForServiceWorker(page);
  return page;
}

test('a reload with a connection ignores the stored page', async ({ production }) => {
  const page = await openControlledPage(production);
  await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    await cache.put('/', new Response('Previous build'));
  });
  await page.reload();
  await expectText(page, 'Welcome back');
});

test('a new worker deletes the cache of the previous build', async ({ production }) => {
  const page = await production.openPage({ path: '/health' });
  await page.evaluate(() => caches.open('app-shell-previous'));
  await page.goto('/');
  await waitForServiceWorker(page);
  expect(await page.evaluate(() => caches.keys())).toEqual([
    expect.stringMatching(/^app-shell-[\da-f]+$/),
  ]);
});

test('with the server stopped, the app opens and no API response is served', async ({
  production,
}) => {
  const server = await production.startServer();
  const page = await openControlledPage(production, { serverUrl: server.url });
  const fetchApiStatus = () =>
    page.evaluate(() =>
      fetch('/api/v1/openapi.json').then(
        response => response.status,
        () => 'failed',
      ),
    );
  expect(await fetchApiStatus()).toBe(200);

  await server.stop('SIGKILL');
  await page.goto('/gate');
  await submitForm(page, { 'E-mail': 'nora@gatefold.test', Password: 'a password' }, 'Sign in');
  await expectText(page, 'No connection to the server.');
  expect(await fetchApiStatus()).toBe('failed');
  await expect(page.goto('/api/v1/openapi.json')).rejects.toThrow('ERR_CONNECTION_REFUSED');
});
