import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findExecutable';

/** A day's tests then cross neither midnight nor the start of a scheduled round. */
function selectDaytimeZone(): string {
  const hour = new Date().getUTCHours();
  if (hour < 8) return 'Asia/Tokyo';
  return hour < 16 ? 'Africa/Lagos' : 'America/Mexico_City';
}

export default defineConfig({
  projects: [
    // The app with the device simulator. Tests prepare their data through the API.
    { name: 'features', testDir: 'test/e2e' },
    // The output of `npm run build` on an empty MySQL database, used through screens only.
    { name: 'days', testDir: 'test/days', use: { timezoneId: selectDaytimeZone() } },
  ],
  globalSetup: './test/support/buildTestWebApp.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    // Differs from the zone of test organizations, which exposes any use of the device's zone.
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
});
