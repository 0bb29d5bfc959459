import type { MemberAccess, ModuleKey, PushSender } from '@gatefold/contract';
import type { Logger } from 'pino';
import type { Database } from './database/tables';
import type { FileStorage, Mailer, SmsGateway } from './gateways/types';
import type { RateLimiters } from './http/rateLimits';
import type { QueueWorker } from './jobs/createQueueWorker';
import type { JobQueue } from './jobs/defineJob';
import type { SessionLoader } from './modules/identity/sessionLoader';
import type { AnyServerModule } from './modules/serverModule';
import type { Realtime } from './realtime/createRealtime';

export type Clock = { now(): Date };

export type RowInserter<Row> = (database: Database, rows: readonly Row[]) => Promise<void>;

export type ServerContext = {
  /** Inside `runInTransaction` this is the transaction. */
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushGateway: PushSender;
  /** Null when SMS is disabled. */
  smsGateway: SmsGateway | null;
  fileStorage: FileStorage;
  realtime: Realtime;
  rateLimiters: RateLimiters;
  /** Base of links in mail and shared passes, without a trailing slash. */
  publicUrl: string;
  modules: readonly AnyServerModule[];
  runWithGroupCommit<Context extends ServerContext, Result>(
    context: Context,
    action: (context: Context) => Promise<Result>,
  ): Promise<Result>;
  loadSession: SessionLoader;
  getQueueWorker(queue: JobQueue): QueueWorker;
  /** Present inside a transaction. */
  commitCallbacks?: (() => unknown)[];
  /** Present inside a group commit. */
  deferredRows?: Map<RowInserter<never>, unknown[]>;
};

export type OrganizationContext = ServerContext & { organizationId: string };

/** The first parameter of a repository function for organization data. */
export type OrganizationScope = Pick<OrganizationContext, 'database' | 'organizationId'>;

export type UserContext = ServerContext & {
  userId: string;
  sessionId: string;
  /** True only on a route with `allowsExpiredSession`. */
  isSessionExpired: boolean;
};

export type MemberContext = UserContext &
  OrganizationContext & {
    timeZone: string;
    member: MemberAccess & { id: string; roleId: string; fullName: string };
  };

export type EquipmentContext = OrganizationContext & {
  timeZone: string;
  integration: { id: string; accessPointId: string | null; modules: readonly ModuleKey[] };
};
