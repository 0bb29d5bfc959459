import { API_BASE_PATH, getRoutePath, routes, type RouteDefinition } from '@gatefold/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { FileResponse } from '../modules/serverModule';
import { ApiError } from './ApiError';
import { authorizeRequest } from './authorizeRequest';
import { createSerializer } from './jsonSchema';
import { parseInput, parsePathParams } from './parseRequest';

type UntypedHandler = (request: object, context: ServerContext) => Promise<unknown>;

const JSON_BODY_LIMIT_BYTES = 1024 * 1024;

function parseBody(route: RouteDefinition, body: unknown): unknown {
  if (route.binaryBodyTypes && body === undefined) {
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type must be ${route.binaryBodyTypes.join(' or ')}`,
    );
  }
  return route.body ? parseInput(route.body, body === undefined ? {} : body) : body;
}

function registerRoute(
  server: FastifyInstance,
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
): void {
  // Built on first use, which keeps start-up time independent of the number of routes.
  let serialize: ((value: unknown) => string) | undefined;

  server.route({
    method: route.method,
    url: API_BASE_PATH + getRoutePath(route),
    bodyLimit: route.bodyLimitBytes ?? JSON_BODY_LIMIT_BYTES,
    // Authorization precedes reading the body.
    async onRequest(request) {
      request.setDecorator('handlerContext', await authorizeRequest(context, request, route));
    },
    async handler(request, reply) {
      reply.code(route.status ?? 200);
      const result = await handler(
        {
          params: parsePathParams(request.params as Record<string, string>),
          query: route.query && parseInput(route.query, request.query),
          body: parseBody(route, request.body),
          headers: request.headers,
          getClientAddress: () => request.ip,
          setStatus: (status: number) => reply.code(status),
        },
        request.getDecorator<ServerContext>('handlerContext'),
      );

      if (route.responseMediaType) {
        const { content, headers = {} } = result as FileResponse;
        return reply.type(route.responseMediaType).headers(headers).send(content);
      }
      if (!route.response) return reply.code(204).send();
      serialize ??= createSerializer(route.response);
      reply.type('application/json; charset=utf-8');
      return serialize(result);
    },
  });
}

function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many HTTP clients send this content type on every request, also without a body.
      if (text === '') done(null, undefined);
      else void parseJson(request, text, done);
    },
  );
}

export function registerRoutes(server: FastifyInstance, context: ServerContext): void {
  const handlers = Object.assign({}, ...context.modules.map(module => module.handlers));
  server.decorateRequest('handlerContext', null);
  registerJsonParser(server);

  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const { binaryBodyTypes } = route;
    if (!binaryBodyTypes) {
      registerRoute(server, context, route, handlers[name]);
      continue;
    }
    server.register(async scope => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser(
        [...binaryBodyTypes],
        { parseAs: 'buffer' },
        (_request, bytes, done) => done(null, bytes),
      );
      registerRoute(scope, context, route, handlers[name]);
    });
  }
}
