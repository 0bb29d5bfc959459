import {
  API_BASE_PATH,
  getRoutePath,
  problemSchema,
  routes,
  routeTopics,
  type RouteDefinition,
  type RouteName,
} from '@gatefold/contract';
import { convertToJsonSchema } from './jsonSchema';
import { isIdParameter } from './parseRequest';

const SECURITY_BY_AUTH = {
  public: [],
  user: [{ session: [] }],
  member: [{ session: [] }],
  apiKey: [{ apiKey: [] }],
};

function describeParameters(route: RouteDefinition): object[] {
  const pathParameters = [...getRoutePath(route).matchAll(/(?<=:)\w+/g)].map(([name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: isIdParameter(name) ? 'uuid' : undefined },
  }));
  const { properties = {}, required = [] } = route.query ? convertToJsonSchema(route.query) : {};
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeContent(
  schema: RouteDefinition['body'],
  mediaTypes: readonly string[] | undefined,
): object | undefined {
  if (schema) return { 'application/json': { schema: convertToJsonSchema(schema) } };
  return mediaTypes && Object.fromEntries(mediaTypes.map(mediaType => [mediaType, {}]));
}

function describeOperation(name: RouteName, route: RouteDefinition): object {
  const requestContent = describeContent(route.body, route.binaryBodyTypes);
  const responseContent = describeContent(
    route.response,
    route.responseMediaType ? [route.responseMediaType] : undefined,
  );
  const problemResponse = { $ref: '#/components/responses/Problem' };
  const acceptsClientId =
    route.status === 201 && route.body && convertToJsonSchema(route.body).properties?.id;

  return {
    operationId: name,
    summary: route.summary,
    description:
      route.auth === 'member'
        ? `Requires ${route.permissions.join(' or ') || 'an active membership'}.`
        : undefined,
    tags: [routeTopics[name]],
    security: SECURITY_BY_AUTH[route.auth],
    parameters: describeParameters(route),
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [responseContent ? (route.status ?? 200) : 204]: {
        description: 'Success',
        content: responseContent,
      },
      ...(acceptsClientId && {
        200: { description: 'The record already stored under `id`', content: responseContent },
      }),
      '4XX': problemResponse,
      '5XX': problemResponse,
    },
  };
}

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const operations = (paths[getRoutePath(route).replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = describeOperation(name as RouteName, route);
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Gatefold API', version: '1' },
    servers: [{ url: API_BASE_PATH }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        apiKey: { type: 'apiKey', in: 'header', name: 'X-API-Key' },
      },
      responses: {
        Problem: {
          description: 'RFC 9457 problem details with a stable `code`',
          content: { 'application/problem+json': { schema: convertToJsonSchema(problemSchema) } },
        },
      },
    },
  };
}
