import {
  buildRouteUrl,
  routes,
  type AnyRouteInput,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResult,
} from '@gatefold/contract';
import axios from 'axios';
import type { DeviceEnvironment, HttpTarget, TransferResult } from '@device/types';
import type { AppStore } from '@store/createStore';
import { endSession, expireSession, selectOrganizationId } from '@store/session.slice';
import { createResponseError, NetworkError, RequestError } from './api.errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** The defaults are the active organization and the current session. */
type CallOptions = { organizationId?: string; token?: string | null; signal?: AbortSignal };

export type ApiClient = {
  getServerUrl(): string;
  /** Rejects with a `NetworkError`, `ServerError` or `RequestError`. */
  call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    options?: CallOptions,
  ): Promise<RouteResult<Name>>;
  /** The URL and headers for an image, upload or download that a device service performs. */
  createHttpTarget<Name extends RouteName>(
    name: Name,
    input: Omit<RouteInput<Name>, 'body'>,
  ): HttpTarget;
  /** Gives such a transfer the errors of `call`, and resolves to its JSON body. */
  completeTransfer(transfer: Promise<TransferResult>): Promise<unknown>;
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createApiClient(store: AppStore, environment: DeviceEnvironment): ApiClient {
  const http = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    // The API uses no cookies, and a browser would delay each request to read one asynchronously.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
  });
  const getToken = (): string | null => store.getState().session.token;
  const getServerUrl = (): string =>
    store.getState().preferences.serverUrl ?? environment.defaultServerUrl;

  function createTarget(
    route: RouteDefinition,
    { params, query }: AnyRouteInput,
    options: CallOptions,
  ): HttpTarget {
    const { organizationId = selectOrganizationId(store.getState()), token = getToken() } = options;
    return {
      url: getServerUrl() + buildRouteUrl(route, { organizationId, ...params }, query),
      headers: token && route.auth !== 'public' ? { Authorization: `Bearer ${token}` } : {},
    };
  }

  /** A late response to an earlier session must not end the current one. */
  function handleRefusal(status: number, body: unknown, token: string | null): Error {
    const error = createResponseError(status, body);
    if (error instanceof RequestError && token && token === getToken()) {
      if (error.problem.code === 'session_expired') store.dispatch(expireSession());
      if (error.problem.code === 'unauthenticated') store.dispatch(endSession());
    }
    return error;
  }

  return {
    getServerUrl,
    createHttpTarget: (name, input) => createTarget(routes[name], input as AnyRouteInput, {}),
    async call(name, input, options = {}) {
      const route: RouteDefinition = routes[name];
      const { token = getToken(), signal } = options;
      const { url, headers } = createTarget(route, input as AnyRouteInput, options);
      const { status, data } = await http
        .request({
          url,
          signal,
          method: route.method,
          // Android refuses a request body, even an empty one, without a content type.
          data: route.method === 'GET' ? undefined : (input.body ?? {}),
          headers: { ...headers, 'Content-Type': route.binaryBodyTypes?.[0] ?? 'application/json' },
        })
        .catch((error: { code?: string }) => {
          throw new NetworkError(error.code === 'ETIMEDOUT');
        });
      // A captive portal can answer 200 with its own page.
      const isApiSuccess = route.response
        ? status < 300 && typeof data === 'object'
        : status === 204;
      if (!isApiSuccess) throw handleRefusal(status, data, token);
      return route.response ? data : undefined;
    },
    async completeTransfer(transfer) {
      const token = getToken();
      const { status, bodyText } = await transfer.catch(() => {
        throw new NetworkError(false);
      });
      if (status >= 300) throw handleRefusal(status, parseJson(bodyText), token);
      return parseJson(bodyText);
    },
  };
}
