import {
  createServer,
  type GatefoldServer,
  type ServerOptions,
} from '@gatefold/server/createServer';
import { createDatabase } from '@gatefold/server/database/createDatabase';
import { createMysqlDialect } from '@gatefold/server/database/createMysqlDialect';
import type { Database } from '@gatefold/server/database/tables';
import { createSocketPushGateway } from '@gatefold/server/gateways/socketPushGateway';
import { createRealtime } from '@gatefold/server/realtime/createRealtime';
import { pino } from 'pino';
import { InMemoryDialect } from './database/InMemoryDialect';
import { FakeClock } from './fakes/FakeClock';
import { FakeMailer } from './fakes/FakeMailer';
import { FakePushGateway } from './fakes/FakePushGateway';
import { InMemoryFileStorage } from './fakes/InMemoryFileStorage';

export type LocalServer = Pick<GatefoldServer, 'context' | 'close'> & {
  url: string;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  pushGateway: FakePushGateway;
  runDueJobs(): Promise<void>;
  stopJobWorker(): Promise<void>;
};

type LocalServerOptions = Partial<Omit<ServerOptions, 'clock'>> &
  Pick<ServerOptions, 'database' | 'smsGateway'> & { clock?: FakeClock; port?: number };

/** MySQL at `databaseUrl`, or the in-memory stand-in without one. */
export function openLocalDatabase(databaseUrl: string | undefined): Database {
  return createDatabase(databaseUrl ? createMysqlDialect(databaseUrl) : new InMemoryDialect());
}

/** The real server on loopback, with stand-ins for mail and file storage and an adjustable clock. */
export async function startLocalServer({
  clock = new FakeClock(),
  port = 0,
  ...options
}: LocalServerOptions): Promise<LocalServer> {
  const realtime = createRealtime();
  const mailer = new FakeMailer();
  const pushGateway = new FakePushGateway(createSocketPushGateway(realtime));
  const { context, jobWorker, listen, close } = await createServer({
    clock,
    realtime,
    mailer,
    pushGateway,
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
    fileStorage: new InMemoryFileStorage(),
    publicUrl: '',
    // Each `ApiCaller` names its own client address, so that callers do not share a rate limit.
    trustProxy: ['127.0.0.1'],
    ...options,
  });
  const url = await listen({ host: '127.0.0.1', port });
  context.publicUrl ||= url;

  return {
    url,
    context,
    database: options.database,
    clock,
    mailer,
    pushGateway,
    runDueJobs: jobWorker.runDueJobs,
    stopJobWorker: jobWorker.stop,
    close,
  };
}
