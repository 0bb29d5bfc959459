import { getErrorCode } from '../utils/errors';

const UNAVAILABLE_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  'ER_CON_COUNT_ERROR',
  'ER_CONNECTION_KILLED',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  'PROTOCOL_CONNECTION_LOST',
]);

/** `indexName` is `PRIMARY`, or `<table>_<name>` for a unique index of a migration. */
export function isDuplicateKeyError(error: unknown, indexName: string): boolean {
  // MySQL qualifies the index with its table, and MariaDB does not.
  return (
    getErrorCode(error) === 'ER_DUP_ENTRY' &&
    /(\w+)'$/.exec((error as Error).message)?.[1] === indexName
  );
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_LOCK_DEADLOCK';
}

/** A failure that the same request can survive when it is repeated later. */
export function isUnavailableError(error: unknown): boolean {
  return (
    UNAVAILABLE_CODES.has(getErrorCode(error) ?? '') ||
    (error as { fatal?: unknown } | null)?.fatal === true
  );
}
