import { fileURLToPath } from 'node:url';
import type { Database } from '@gatefold/server/database/tables';
import { createLocalFileStorage } from '@gatefold/server/gateways/localFileStorage';
import type { CapturedMessage } from './capturedMessage';
import { seedSampleData } from './sampleData/seedSampleData';
import { openLocalDatabase, startLocalServer } from './startLocalServer';
import { TEST_EMAIL_DOMAIN, TEST_LOGINS, TEST_PASSWORD } from './testLogins';
import { serveWebApp } from './webApp';

const DISPLAYED_MESSAGE_LIMIT = 15;

async function hasForeignTables(database: Database): Promise<boolean> {
  const tables = await database
    .withoutPlugins()
    .introspection.getTables({ withInternalKyselyTables: true });
  return (
    tables.length > 0 &&
    !['kysely_migration', 'organization_modules'].every(name =>
      tables.some(table => table.name === name),
    )
  );
}

function printTestLogins(): void {
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}`);
  for (const [key, { description }] of Object.entries(TEST_LOGINS))
    console.log(`  ${`${key}@${TEST_EMAIL_DOMAIN}`.padEnd(26)}${description}`);
}

const databaseUrl = process.env.DATABASE_URL;
const database = openLocalDatabase(databaseUrl);
if (await hasForeignTables(database)) {
  console.error(
    "DATABASE_URL names a database with tables that are not Gatefold's. Use an empty database.",
  );
  process.exit(1);
}

const messages: CapturedMessage[] = [];
const captureMessage = async (message: CapturedMessage): Promise<void> =>
  void messages.unshift(message);
const server = await startLocalServer({
  database,
  mailer: { sendMail: captureMessage },
  smsGateway: { sendSms: captureMessage },
  ...(databaseUrl && {
    fileStorage: await createLocalFileStorage(
      fileURLToPath(new URL('../.cache/uploads', import.meta.url)),
    ),
  }),
});
const webServer = await serveWebApp(Number(process.env.PORT ?? 5173), server.url, () =>
  messages.slice(0, DISPLAYED_MESSAGE_LIMIT),
);
const appUrl = new URL(webServer.resolvedUrls?.local[0] ?? server.url).origin;
server.context.publicUrl = appUrl;

const users = database.selectFrom('users').select('id').limit(1);
if (!(await users.executeTakeFirst())) {
  console.log('Creating sample data…');
  await seedSampleData(server);
}

console.log(
  `\nGatefold is running at ${appUrl} on ${databaseUrl ? 'MySQL' : 'the in-memory database'}`,
);
if (await users.where('email', '=', `admin@${TEST_EMAIL_DOMAIN}`).executeTakeFirst())
  printTestLogins();

await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await webServer.close();
await server.close();
await database.destroy();
