import { fileURLToPath } from 'node:url';

export const TEST_WEB_DIRECTORY = fileURLToPath(new URL('../../.cache/test-web', import.meta.url));

export default async function buildTestWebApp() {
  const { buildWebApp } = await import('../../dev/webApp');
  await buildWebApp(TEST_WEB_DIRECTORY);
}
