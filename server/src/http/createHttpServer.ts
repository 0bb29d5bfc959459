import { API_BASE_PATH } from '@gatefold/contract';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { ServerOptions } from '../createServer';
import { pingDatabase } from '../database/createDatabase';
import { ApiError } from './ApiError';
import { sendProblem } from './errorHandler';
import { createOpenApiDocument } from './openApi';
import { registerRoutes } from './registerRoutes';
import { registerWebApp } from './registerWebApp';

const REQUEST_TIMEOUT_MS = 120_000;

const API_SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

function registerApi(server: FastifyInstance, context: ServerContext): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_SECURITY_HEADERS);
    done();
  });
  // The route pattern is logged, and not the URL, which can hold a token or a search term.
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });

  let openApiDocument: string | undefined;
  server.get(`${API_BASE_PATH}/openapi.json`, (_request, reply) =>
    reply
      .type('application/json')
      .send((openApiDocument ??= JSON.stringify(createOpenApiDocument()))),
  );
  server.get('/health', async () => {
    await pingDatabase(context.database);
    return { status: 'ok' };
  });
  registerRoutes(server, context);
}

export async function createHttpServer(
  context: ServerContext,
  { tls, trustProxy, webDirectory }: Pick<ServerOptions, 'tls' | 'trustProxy' | 'webDirectory'>,
): Promise<FastifyInstance> {
  const server: FastifyInstance = fastify({
    https: tls ?? null,
    trustProxy,
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendProblem,
  });
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request, reply) =>
    sendProblem(
      new ApiError('not_found', `No ${request.method} route matches the path`),
      request,
      reply,
    ),
  );
  await server.register(async scope => registerApi(scope, context));
  if (webDirectory) await server.register(scope => registerWebApp(scope, webDirectory));
  return server;
}
