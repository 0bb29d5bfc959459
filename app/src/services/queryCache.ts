import type { Topic } from '@gatefold/contract';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { ServerError } from './api.errors';
import type { RuntimeCore } from './runtime.types';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a query fails with a retry message instead of pausing.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => error instanceof ServerError && failureCount === 0,
      },
    },
  });
}

/** `invalidateQueries` keeps a first request that is in progress, although it can predate the change. */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  const repeatedLoads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined)
    .map(({ promise, queryKey }) =>
      promise?.then(() =>
        queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
      ),
    );
  await Promise.allSettled([queryClient.invalidateQueries(filters), ...repeatedLoads]);
}

/** Refetches the queries of `topics`, and Home. A query key starts with its topic and organization. */
export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly string[],
  organizationId?: string,
): Promise<void> {
  return refreshQueries(queryClient, {
    predicate: ({ queryKey: [topic, queryOrganizationId] }) =>
      (topic === 'home' || topics.includes(topic as Topic)) &&
      (!organizationId || queryOrganizationId === organizationId),
  });
}

/** Keeps the profile and the cached queries current as socket events arrive. */
export function subscribeToServerChanges({
  realtime,
  session,
  queryClient,
  addCleanup,
}: RuntimeCore): void {
  function refreshAll(): void {
    // A failure leaves the stored profile in use until the next resync.
    session.refreshProfile().catch(() => undefined);
    void refreshQueries(queryClient);
  }

  addCleanup(
    realtime.subscribe('resync', refreshAll),
    realtime.subscribe('profile.changed', refreshAll),
    realtime.subscribe(
      'data.changed',
      ({ topics, organizationId }) => void invalidateTopics(queryClient, topics, organizationId),
    ),
    realtime.subscribe(
      'notification.created',
      ({ type }) => void invalidateTopics(queryClient, ['notifications', ...type.split('.', 1)]),
    ),
  );
}
