import { test as base, expect } from '@playwright/test';
import { openAppPage } from './appPage';
import { TEST_WEB_DIRECTORY } from './buildTestWebApp';
import { startTestServer } from './testServer';

export * from '../../dev/factories';
export * from './appPage';
export { expect };

export const test = base.extend({
  /** The real server with a running clock. Each test creates its own organization on it. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  /** `openApp(caller, options)`: see `openAppPage`. A console error or warning fails the test. */
  openApp: async ({ browser, server }, provide) => {
    const pages = [];
    const problems = [];
    await provide(async (caller, options = {}) => {
      const page = await openAppPage(browser, server.url, caller, {
        ...options,
        onProblem: text => problems.push(text),
      });
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
    server.clock.setTime(null);
    expect(problems).toEqual([]);
  },
});
