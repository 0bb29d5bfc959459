import type * as z from 'zod';
import type { Permission } from './permissions';

export const API_BASE_PATH = '/api/v1';

type RouteAuthentication =
  | { auth: 'public' | 'user' | 'apiKey' }
  | {
      /** An active member. `path` is relative to `/organizations/:organizationId`. */
      auth: 'member';
      /** The caller needs any one of these. An empty list admits every active member. */
      permissions: readonly Permission[];
    };

export type RouteDefinition = RouteAuthentication & {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id` or ending in `Id` must be a UUID; any other value gives 404. */
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Media types of a body that the handler receives as bytes. Excludes `body`. */
  binaryBodyTypes?: readonly string[];
  /** Default: 1 MB. */
  bodyLimitBytes?: number;
  /** A route with neither `response` nor `responseMediaType` returns 204. */
  response?: z.ZodType;
  /** Media type of a response that is not JSON. */
  responseMediaType?: string;
  status?: 201;
  /** Accepts a session that expired by inactivity. For sign-out and own SOS alerts only. */
  allowsExpiredSession?: true;
};

export type ModuleContract = {
  key: string;
  routes: Record<string, RouteDefinition>;
  /** Error codes and their HTTP statuses. */
  errors?: Record<string, number>;
  /** Each becomes the notification type `<key>.<event>`. */
  notificationEvents?: readonly string[];
  /** Each becomes the audit action `<key>.<event>`. */
  auditEvents?: readonly string[];
  /** The module's part of the Home response. */
  homeSummary?: z.ZodType;
};

export function defineContract<const Contract extends ModuleContract>(
  contract: Contract,
): Contract {
  return contract;
}

/** The path template of `route`, relative to `API_BASE_PATH`. */
export function getRoutePath(route: RouteDefinition): string {
  return route.auth === 'member' ? `/organizations/:organizationId${route.path}` : route.path;
}

/** The path and query string of a request. Absent and empty query values are omitted. */
export function buildRouteUrl(
  route: RouteDefinition,
  params: Record<string, string | null | undefined>,
  query: Record<string, unknown> = {},
): string {
  const path = getRoutePath(route).replace(/:(\w+)/g, (_, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`Path parameter ${name} is required by ${route.path}`);
    return encodeURIComponent(value);
  });
  const queryString = Object.entries(query)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `${API_BASE_PATH}${path}${queryString && `?${queryString}`}`;
}
