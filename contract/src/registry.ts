import type * as z from 'zod';
import { commonErrors } from './core/problem';
import type { ModuleContract } from './core/route';
import { homeContract } from './home';
import { moduleContracts } from './moduleContracts';

type Contract = (typeof moduleContracts)[number] | typeof homeContract;
type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Result,
) => void
  ? Result
  : never;
type QualifiedEvent<Candidate, Field extends string> = Candidate extends {
  key: infer Key extends string;
} & Record<Field, readonly (infer Event extends string)[]>
  ? `${Key}.${Event}`
  : never;

/** The key of a contract module. Cached queries and change events are grouped by it. */
export type Topic = Contract['key'];
export type Routes = Intersection<Contract['routes']>;
export type RouteName = keyof Routes;
export type TopicRouteName<Key extends Topic> = keyof Extract<Contract, { key: Key }>['routes'] &
  RouteName;
export type NotificationType = QualifiedEvent<Contract, 'notificationEvents'>;
export type AuditAction = QualifiedEvent<Contract, 'auditEvents'>;
export type ErrorCode = keyof (typeof commonErrors &
  Intersection<Extract<Contract, { errors: object }>['errors']>);

const contracts: readonly ModuleContract[] = [...moduleContracts, homeContract];

function listQualifiedEvents(field: 'notificationEvents' | 'auditEvents'): string[] {
  return contracts.flatMap(contract =>
    (contract[field] ?? []).map(event => `${contract.key}.${event}`),
  );
}

export const routes: Routes = Object.assign({}, ...contracts.map(contract => contract.routes));

export const routeTopics = Object.fromEntries(
  contracts.flatMap(contract => Object.keys(contract.routes).map(name => [name, contract.key])),
) as Record<RouteName, Topic>;

export const errorStatuses: Record<ErrorCode, number> = Object.assign(
  {},
  commonErrors,
  ...contracts.map(contract => contract.errors),
);

export const NOTIFICATION_TYPES = listQualifiedEvents('notificationEvents') as NotificationType[];
export const AUDIT_ACTIONS = listQualifiedEvents('auditEvents') as AuditAction[];

type PathParamName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParamName<Tail>
    : Rest
  : never;

export type RouteParams<Name extends RouteName> = Record<
  PathParamName<Routes[Name]['path']>,
  string
>;

/** What a client passes to call a route. */
export type RouteInput<Name extends RouteName> = ([keyof RouteParams<Name>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<Name> }) &
  (Routes[Name] extends { query: infer Query }
    ? object extends z.input<Query>
      ? { query?: z.input<Query> }
      : { query: z.input<Query> }
    : { query?: undefined }) &
  (Routes[Name] extends { body: infer Body }
    ? { body: z.input<Body> }
    : Routes[Name] extends { binaryBodyTypes: unknown }
      ? { body: string | Uint8Array }
      : { body?: undefined });

/** The untyped form of `RouteInput`, for transports. */
export type AnyRouteInput = {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
};

/** What a client receives: instants are ISO 8601 strings. */
export type RouteResult<Name extends RouteName> = Routes[Name] extends { response: infer Response }
  ? z.input<Response>
  : undefined;
