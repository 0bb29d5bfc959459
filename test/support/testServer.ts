import { setTimeout } from 'node:timers/promises';
import { createTemporaryDatabase } from '../../dev/database/temporaryDatabase';
import { InMemoryFileStorage } from '../../dev/fakes/InMemoryFileStorage';
import { openLocalDatabase, startLocalServer } from '../../dev/startLocalServer';
import { FakeSmsGateway } from './FakeSmsGateway';

export const hasMysql = Boolean(process.env.DATABASE_URL);

/** The real server on a database of its own: MySQL with `DATABASE_URL`, otherwise the stand-in. */
export async function startTestServer(options = {}) {
  const temporaryDatabase = hasMysql
    ? await createTemporaryDatabase(process.env.DATABASE_URL)
    : undefined;
  const dependencies = {
    database: openLocalDatabase(temporaryDatabase?.url),
    smsGateway: new FakeSmsGateway(),
    fileStorage: new InMemoryFileStorage(),
    ...options,
  };
  let localServer = await startLocalServer(dependencies);

  return {
    ...dependencies,
    ...localServer,
    /** Replaces the server, its mailer and its push gateway, and keeps the data, clock and port. */
    async restartServer() {
      await localServer.close();
      // A turn of the event loop lets fetch discard its pooled connections.
      await setTimeout(20);
      localServer = await startLocalServer({
        ...dependencies,
        clock: localServer.clock,
        port: Number(new URL(localServer.url).port),
      });
      Object.assign(this, localServer);
    },
    async stopServer() {
      await localServer.close();
      await dependencies.database.destroy();
      await temporaryDatabase?.dropDatabase();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
