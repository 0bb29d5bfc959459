import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import { getLocalDate } from '@gatefold/server/utils/calendar';
import { test as base, expect } from '@playwright/test';
import { TEST_TIME_ZONE } from '../../dev/factories';
import { openAppPage } from './appPage';
import { TEST_WEB_DIRECTORY } from './buildTestWebApp';
import { startTestServer } from './testServer';

export * from '../../dev/factories';
export * from './appPage';
export { expect };

const MIDNIGHT_MARGIN_MS = 2 * MINUTE_MS;

/** Keeps a test that starts just before midnight, in the zone of test organizations, within one date. */
async function waitForStableDate() {
  const getDateAfter = offsetMs => getLocalDate(new Date(Date.now() + offsetMs), TEST_TIME_ZONE);
  while (getDateAfter(0) !== getDateAfter(MIDNIGHT_MARGIN_MS)) await setTimeout(SECOND_MS);
}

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

  stableDate: [
    async ({}, provide) => provide(await waitForStableDate()),
    { auto: true, timeout: 2 * MIDNIGHT_MARGIN_MS },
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
