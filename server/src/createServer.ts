import type { ServerOptions as TlsOptions } from 'node:https';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { createGroupCommitter } from './database/groupCommit';
import { migrateDatabase } from './database/migrateDatabase';
import { createHttpServer } from './http/createHttpServer';
import { createRateLimiters, type RateLimiterFactory } from './http/rateLimits';
import { createJobWorker, type JobWorker } from './jobs/createJobWorker';
import { createSessionLoader } from './modules/identity/sessionLoader';
import { serverModules } from './modules/registry';

export type ServerOptions = Omit<
  ServerContext,
  | 'rateLimiters'
  | 'modules'
  | 'runWithGroupCommit'
  | 'loadSession'
  | 'getQueueWorker'
  | 'commitCallbacks'
  | 'deferredRows'
> & {
  /** Default: counters in the memory of this process. */
  createRateLimiter?: RateLimiterFactory;
  tls?: TlsOptions;
  /** Addresses or subnets whose `X-Forwarded-For` header is trusted. */
  trustProxy?: string[];
  /** The browser build. */
  webDirectory?: string;
};

export type GatefoldServer = {
  context: ServerContext;
  jobWorker: JobWorker;
  /** Resolves to the server's URL. */
  listen(address: { host: string; port: number }): Promise<string>;
  /** Waits for the requests and jobs in progress. The caller closes its own dependencies. */
  close(): Promise<void>;
};

export async function createServer(options: ServerOptions): Promise<GatefoldServer> {
  const { createRateLimiter, tls, trustProxy, webDirectory, ...dependencies } = options;
  await migrateDatabase(dependencies.database);

  const context: ServerContext = {
    ...dependencies,
    rateLimiters: createRateLimiters(createRateLimiter),
    modules: serverModules,
    runWithGroupCommit: createGroupCommitter(),
    loadSession: createSessionLoader(dependencies.database),
    getQueueWorker: queue => jobWorker.queueWorkers[queue],
  };
  const jobWorker = createJobWorker(context);
  const httpServer: FastifyInstance = await createHttpServer(context, {
    tls,
    trustProxy,
    webDirectory,
  });
  context.realtime.attachServer(httpServer.server, context);

  return {
    context,
    jobWorker,
    async listen(address) {
      const url = await httpServer.listen(address);
      await jobWorker.start();
      return url;
    },
    async close() {
      context.realtime.close();
      // `close` ends only the connections that are idle now, and waits for the others to time out.
      httpServer.server.keepAliveTimeout = 1;
      await httpServer.close();
      await jobWorker.stop();
    },
  };
}
