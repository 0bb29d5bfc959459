import { randomBytes } from 'node:crypto';
import {
  buildRouteUrl,
  routes,
  type AnyRouteInput,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResult,
} from '@gatefold/contract';

export type ApiResponse<Body = unknown> = {
  status: number;
  headers: Headers;
  body: Body;
  bytes: Buffer;
};

type RequestOptions = { body?: unknown; headers?: Record<string, string> };
type CallInput<Name extends RouteName> = RouteInput<Name> & Pick<RequestOptions, 'headers'>;
type CallArguments<Name extends RouteName> =
  object extends CallInput<Name> ? [input?: CallInput<Name>] : [input: CallInput<Name>];

/** Calls a running server over HTTP as one user. Sample data, tests and benchmarks share it. */
export class ApiCaller {
  /** Sent as `X-Forwarded-For`. It is in the IPv6 documentation range, and nothing connects to it. */
  readonly clientAddress = `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;

  constructor(
    readonly serverUrl: string,
    readonly token?: string,
    readonly organizationId?: string,
  ) {}

  protected fetchResponse(url: string, request: RequestInit): Promise<Response> {
    return fetch(url, request);
  }

  /** `path` starts at the server's root. A string or byte `body` is sent as it is, any other as JSON. */
  async sendRequest(
    method: string,
    path: string,
    { body, headers }: RequestOptions = {},
  ): Promise<ApiResponse> {
    const isRawBody = typeof body === 'string' || body instanceof Uint8Array;
    const response = await this.fetchResponse(this.serverUrl + path, {
      method,
      body: isRawBody ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        'x-forwarded-for': this.clientAddress,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** Resolves to the response, whatever its status. */
  send<Name extends RouteName>(
    name: Name,
    ...[input]: CallArguments<Name>
  ): Promise<ApiResponse<RouteResult<Name>>> {
    const route: RouteDefinition = routes[name];
    const { params, query, body, headers } = (input ?? {}) as AnyRouteInput & RequestOptions;
    const contentType = route.binaryBodyTypes?.[0];
    return this.sendRequest(
      route.method,
      buildRouteUrl(route, { organizationId: this.organizationId, ...params }, query),
      {
        body,
        headers: { ...(contentType && { 'content-type': contentType }), ...headers },
      },
    ) as Promise<ApiResponse<RouteResult<Name>>>;
  }

  /** Resolves to the response body, and rejects unless the status is 2xx. */
  async call<Name extends RouteName>(
    name: Name,
    ...input: CallArguments<Name>
  ): Promise<RouteResult<Name>> {
    const { status, body } = await this.send(name, ...input);
    if (status >= 300)
      throw new Error(`${name} responded with status ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
