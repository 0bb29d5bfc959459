import { defineConfig } from 'vitest/config';
import { pathAliases } from './app/web/vite.config.mjs';

const serverTestOptions = {
  isolate: false,
  retry: process.env.CI ? 1 : 0,
  testTimeout: 60_000,
  hookTimeout: 120_000,
  env: { LOG_LEVEL: 'error' },
};

export default defineConfig({
  resolve: { alias: pathAliases },
  test: {
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          testTimeout: 30_000,
          include: ['{app,contract,server}/src/**/*.test.ts', 'test/native/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'api', include: ['test/{api,runtime}/**/*.test.ts'], ...serverTestOptions },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: ['test/production/**/*.test.ts'],
          ...serverTestOptions,
          testTimeout: 300_000,
        },
      },
    ],
  },
});
