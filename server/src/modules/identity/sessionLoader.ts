import { LIST_LENGTH_LIMIT } from '../../database/prepareQuery';
import type { Database } from '../../database/tables';
import { batchConcurrentCalls } from '../../utils/batchCalls';
import {
  listSessionsWithMemberships,
  type SessionKey,
  type SessionWithMembership,
} from './sessions.repository';

type LoadedSession = {
  session: Pick<SessionWithMembership, 'id' | 'userId' | 'lastActiveAt'> | undefined;
  /** Undefined unless the session's user is a member of the key's organization. */
  membership: SessionWithMembership | undefined;
};

export type SessionLoader = (key: SessionKey) => Promise<LoadedSession>;

/**
 * Reads everything that authorizes a request. The requests of one event loop iteration share a
 * query, which starts after all of them have arrived. Nothing is cached, so a change applies at once.
 */
export function createSessionLoader(database: Database): SessionLoader {
  return batchConcurrentCalls<SessionKey, LoadedSession>(async keys => {
    const rows = await listSessionsWithMemberships(database, keys);
    return keys.map(({ tokenHash, organizationId }) => {
      const sessionRows = rows.filter(row => row.tokenHash === tokenHash);
      return {
        session: sessionRows[0],
        membership: sessionRows.find(row => row.organizationId === organizationId),
      };
    });
  }, LIST_LENGTH_LIMIT);
}
