import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type {
  HomeSummaryRecord,
  RouteName,
  RouteParams,
  Routes,
  Topic,
  TopicRouteName,
} from '@gatefold/contract';
import type * as z from 'zod';
import type {
  EquipmentContext,
  MemberContext,
  OrganizationContext,
  ServerContext,
  UserContext,
} from '../context';
import type { JobDefinition, RecurringJobDefinition } from '../jobs/defineJob';

export type FileResponse = {
  content: string | Buffer | Readable;
  headers?: Record<string, string>;
};

export type RequestBody<Name extends RouteName> = Routes[Name] extends { body: infer Body }
  ? z.output<Body>
  : Routes[Name] extends { binaryBodyTypes: unknown }
    ? Buffer
    : undefined;

export type RequestQuery<Name extends RouteName> = Routes[Name] extends { query: infer Query }
  ? z.output<Query>
  : undefined;

export type ResponseBody<Name extends RouteName> = Routes[Name] extends { response: infer Response }
  ? z.output<Response>
  : Routes[Name] extends { responseMediaType: string }
    ? FileResponse
    : void;

type ContextByAuth = {
  public: ServerContext;
  user: UserContext;
  member: MemberContext;
  apiKey: EquipmentContext;
};

type Handler<Name extends RouteName> = (
  request: {
    params: RouteParams<Name>;
    query: RequestQuery<Name>;
    body: RequestBody<Name>;
    headers: IncomingHttpHeaders;
    getClientAddress(): string;
    setStatus(status: number): void;
  },
  context: ContextByAuth[Routes[Name]['auth']],
) => Promise<ResponseBody<Name>>;

/** One handler for each route of the contract module `Key`. */
export type Handlers<Key extends Topic> = { [Name in TopicRouteName<Key>]: Handler<Name> };

/** The member hooks run inside the transaction of the change, also when the module is disabled. */
type ModuleHooks = {
  jobs?: readonly JobDefinition[];
  recurringJobs?: readonly RecurringJobDefinition[];
  handleMemberDeactivation?(
    context: OrganizationContext,
    memberId: string,
    status: 'suspended' | 'removed',
  ): Promise<void>;
  /** The member moved out of the unit or sold it. Removing a member calls it for each unit. */
  handleUnitDeparture?(
    context: OrganizationContext,
    memberId: string,
    unitId: string,
  ): Promise<void>;
  /** The member no longer owns the unit, and may stay in it as a tenant or in the household. */
  handleOwnershipEnd?(
    context: OrganizationContext,
    memberId: string,
    unitId: string,
  ): Promise<void>;
  /** Removes the member's name, contact details, positions and private content. The `members` row is still intact. */
  erasePersonalData?(context: OrganizationContext, memberId: string): Promise<void>;
  /** Decides access to the photos that are attached to a record of this module. */
  canReadRecord?(context: MemberContext, recordId: string): Promise<boolean>;
};

export type ServerModule<Key extends Topic> = ModuleHooks & {
  key: Key;
  handlers: Handlers<Key>;
  /** Called only for a member with `<key>:read`, where that permission exists; `sos` for everyone. */
  getHomeSummary?(
    context: MemberContext,
  ): Promise<Key extends keyof HomeSummaryRecord ? HomeSummaryRecord[Key] : never>;
};

export type AnyServerModule = ModuleHooks & {
  key: Topic;
  handlers: object;
  getHomeSummary?(context: MemberContext): Promise<unknown>;
};
