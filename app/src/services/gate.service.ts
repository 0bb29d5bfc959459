import type { OnSiteVisitor } from '@gatefold/contract';
import { shallowEqual } from 'react-redux';
import { selectGateCache, selectIsGateOnline } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';
import { NetworkError } from './api.errors';
import {
  createCsvExportHook,
  createListHook,
  createMutationHook,
  type ListQuery,
} from './api.hooks';
import { searchVisitors } from './gate/cacheQueries';
import {
  applyEventToVisitors,
  buildLocalEvent,
  getEntryBody,
  selectGateEntries,
  type LocalEvent,
} from './gate/localEvents';
import { useHomeSummary } from './home.service';
import { useRuntime } from './RuntimeContext';

export const useAccessEvents = createListHook('listAccessEvents');
export const useExportAccessEvents = createCsvExportHook('exportAccessEvents', 'access-log.csv');
export const useReviewAccessEvent = createMutationHook('reviewAccessEvent');
export const useAccessRequests = createListHook('listAccessRequests');
export const useCreateAccessRequest = createMutationHook('createAccessRequest');
export const useDenylistEntries = createListHook('listDenylistEntries');
export const useCreateDenylistEntry = createMutationHook('createDenylistEntry');
export const useDeleteDenylistEntry = createMutationHook('deleteDenylistEntry');
const useStoredOnSiteVisitors = createListHook('listOnSiteVisitors');

/** The events that wait in the outbox, oldest first. */
export function useQueuedEvents(): LocalEvent[] {
  const { findPass } = useRuntime().gate;
  const units = useAppSelector(selectGateCache)?.units;
  return useAppSelector(selectGateEntries, shallowEqual)
    .filter(entry => !entry.rejection)
    .map(entry => buildLocalEvent(entry, getEntryBody(entry), { findPass, units }));
}

/** The server's list, or the cached one without a connection, with the queued events applied. */
export function useOnSiteVisitors(search: string): ListQuery<OnSiteVisitor> {
  const query = useStoredOnSiteVisitors({ query: { search } });
  const cachedVisitors = useAppSelector(selectGateCache)?.onSiteVisitors;
  const isOnline = useAppSelector(selectIsGateOnline);
  const queuedEvents = useQueuedEvents();
  const usesCache = cachedVisitors && (!isOnline || query.error instanceof NetworkError);
  const visitors = usesCache ? cachedVisitors : query.data;
  return {
    ...query,
    error: usesCache ? null : query.error,
    data: visitors && searchVisitors(queuedEvents.reduce(applyEventToVisitors, visitors), search),
  };
}

export function useOnSiteCount(): number | undefined {
  const storedCount = useHomeSummary().data?.gate?.onSiteCount;
  const cachedVisitors = useAppSelector(selectGateCache)?.onSiteVisitors;
  const isOnline = useAppSelector(selectIsGateOnline);
  const queuedEvents = useQueuedEvents();
  if (isOnline && storedCount !== undefined) return storedCount;
  return cachedVisitors && queuedEvents.reduce(applyEventToVisitors, cachedVisitors).length;
}
