import { test as base, expect } from '@playwright/test';
import { openMonitoredPage } from '../support/appPage';
import { createDeployment } from '../support/production';

export const GATE_POSITION = { latitude: 19.432608, longitude: -99.133209, accuracy: 8 };

export const test = base.extend({
  /** The production server on an empty database. A page stays open until the end of its file. */
  production: [
    async ({ browser }, provide) => {
      const deployment = await createDeployment();
      try {
        const { url } = await deployment.startServer();
        const problems = [];
        const openPage = ({ serverUrl = url, ...options } = {}) =>
          openMonitoredPage(browser, serverUrl, {
            permissions: ['geolocation', 'notifications', 'camera'],
            geolocation: GATE_POSITION,
            onProblem: text => problems.push(text),
            ...options,
          });
        await provide({ ...deployment, problems, openPage });
      } finally {
        await deployment.removeDeployment();
      }
    },
    { scope: 'worker' },
  ],
});

/** Each test of the calling file continues from the previous one, and fails on a console error. */
export function configureSerialTests() {
  test.describe.configure({ mode: 'serial' });
  test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set');
  test.afterEach(({ production }) => expect(production.problems.splice(0)).toEqual([]));
  test.afterAll(({ browser }) => Promise.all(browser.contexts().map(context => context.close())));
}
