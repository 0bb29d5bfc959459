import {
  routeTopics,
  type Page,
  type RouteInput,
  type RouteName,
  type RouteResult,
  type Topic,
} from '@gatefold/contract';
import {
  infiniteQueryOptions,
  noop,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { selectOrganizationId } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';
import { invalidateTopics } from './queryCache';
import { useRuntime } from './RuntimeContext';

type QueryOptions = {
  enabled?: boolean;
  refetchInterval?: number;
  /** Shows the result of the previous input until the new one arrives. */
  keepPreviousData?: boolean;
};

type HookArguments<Name extends RouteName> =
  object extends RouteInput<Name>
    ? [input?: RouteInput<Name>, options?: QueryOptions]
    : [input: RouteInput<Name>, options?: QueryOptions];

/** What a screen needs to show a query's loading, failed and loaded states. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
};

/** `data` holds the items of all loaded pages. */
export type ListQuery<Item, FirstPage = unknown> = QueryState<Item[]> & {
  firstPage: FirstPage | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
};

type PageItem<Name extends RouteName> = RouteResult<Name> extends Page<infer Item> ? Item : never;

/** Another organization's data is never shown as a placeholder. */
function createPlaceholderSelector(organizationId: string | undefined, isEnabled = false) {
  return <Data>(data: Data, query: { queryKey: QueryKey } | undefined): Data | undefined =>
    isEnabled && query?.queryKey[1] === organizationId ? data : undefined;
}

/**
 * Sends an uncached query's request at the start of the first render, so that the two overlap. The
 * returned option keeps the query hook from repeating a request that ends before the screen mounts.
 */
function useQueryPrefetch(
  { queryKey, enabled }: { queryKey: QueryKey; enabled?: unknown },
  sendRequest: () => Promise<unknown>,
): { refetchOnMount(query: { state: { isInvalidated: boolean } }): boolean } {
  const { queryClient } = useRuntime();
  const [wasPrefetched] = useState(() => {
    if (enabled === false || queryClient.getQueryState(queryKey)) return false;
    // The query hook reports a failure.
    sendRequest().catch(noop);
    return true;
  });
  return { refetchOnMount: ({ state }) => !wasPrefetched || state.isInvalidated };
}

export function createQueryHook<Name extends RouteName>(
  name: Name,
  { staleTime = 0 } = {},
): (...args: HookArguments<Name>) => UseQueryResult<RouteResult<Name>> {
  return function useRouteQuery(
    ...[input = {} as RouteInput<Name>, { keepPreviousData, ...options } = {}]
  ) {
    const { api, queryClient } = useRuntime();
    const organizationId = useAppSelector(selectOrganizationId);
    const query = queryOptions({
      ...options,
      staleTime,
      queryKey: [routeTopics[name], organizationId, name, input],
      queryFn: ({ signal }): Promise<unknown> => api.call(name, input, { organizationId, signal }),
      placeholderData: createPlaceholderSelector(organizationId, keepPreviousData),
    });
    const mountOptions = useQueryPrefetch(query, () => queryClient.query(query));
    return useQuery({ ...query, ...mountOptions }) as UseQueryResult<RouteResult<Name>>;
  };
}

/** For a route that returns `{ items, nextCursor }`. */
export function createListHook<Name extends RouteName>(
  name: Name,
): (...args: HookArguments<Name>) => ListQuery<PageItem<Name>, RouteResult<Name>> {
  return function useRouteList(
    ...[input = {} as RouteInput<Name>, { keepPreviousData, ...options } = {}]
  ) {
    const { api, queryClient } = useRuntime();
    const organizationId = useAppSelector(selectOrganizationId);
    const query = infiniteQueryOptions({
      ...options,
      queryKey: [routeTopics[name], organizationId, name, input, 'pages'],
      queryFn: ({ pageParam: cursor, signal }) =>
        api.call(
          name,
          { ...input, query: { ...(input.query as object), cursor } },
          { organizationId, signal },
        ) as Promise<Page<PageItem<Name>>>,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      placeholderData: createPlaceholderSelector(organizationId, keepPreviousData),
    });
    const mountOptions = useQueryPrefetch(query, () => queryClient.infiniteQuery(query));
    const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
      useInfiniteQuery({ ...query, ...mountOptions });

    return {
      error,
      refetch,
      hasNextPage,
      isFetchingNextPage,
      data: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
      firstPage: data?.pages[0] as RouteResult<Name> | undefined,
      fetchNextPage: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    };
  };
}

/** The hook returns a function that calls the route, then refetches its topic and `otherTopics`. */
export function createMutationHook<Name extends RouteName>(
  name: Name,
  otherTopics: readonly Topic[] = [],
): () => (input: RouteInput<Name>) => Promise<RouteResult<Name>> {
  return function useRouteMutation() {
    const { api, queryClient } = useRuntime();
    return useCallback(
      // A refusal often means that the screen is out of date, so it refetches too.
      input =>
        api
          .call(name, input)
          .finally(() => void invalidateTopics(queryClient, [routeTopics[name], ...otherTopics])),
      [api, queryClient],
    );
  };
}

type DownloadHook<Name extends RouteName> = () => (input: RouteInput<Name>) => Promise<void>;

/** The hook returns a function that saves the route's response as a file and offers to share it. */
export function createDownloadHook<Name extends RouteName>(
  name: Name,
  file: { fileName: string; mimeType: string },
): DownloadHook<Name> {
  return function useDownload() {
    const { api, device } = useRuntime();
    return async input => {
      await api.completeTransfer(
        device.fileTransfer.downloadFile(api.createHttpTarget(name, input), file),
      );
    };
  };
}

export function createCsvExportHook<Name extends RouteName>(
  name: Name,
  fileName: string,
): DownloadHook<Name> {
  return createDownloadHook(name, { fileName, mimeType: 'text/csv' });
}
