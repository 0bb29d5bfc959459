import type { RoundPlan } from '@gatefold/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectOrganizationId } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';
import {
  createDownloadHook,
  createListHook,
  createMutationHook,
  createQueryHook,
} from './api.hooks';
import { createPlanQuery } from './rounds/roundPlan';
import { useRuntime } from './RuntimeContext';

export const useRoundRoutes = createListHook('listRoundRoutes');
export const useRoundRoute = createQueryHook('getRoundRoute');
export const useCreateRoundRoute = createMutationHook('createRoundRoute');
export const useUpdateRoundRoute = createMutationHook('updateRoundRoute');
export const useDownloadCheckpointLabels = createDownloadHook('downloadCheckpointLabels', {
  fileName: 'checkpoint-labels.html',
  mimeType: 'text/html',
});
export const useCreateRoundSchedule = createMutationHook('createRoundSchedule');
export const useUpdateRoundSchedule = createMutationHook('updateRoundSchedule');
export const useDeleteRoundSchedule = createMutationHook('deleteRoundSchedule');
export const useRoundSupervision = createQueryHook('getRoundSupervision');
export const useRoundRuns = createListHook('listRoundRuns');
export const useRoundRun = createQueryHook('getRoundRun');

/** Offline, it has the plan that the device stored. */
export function useRoundPlan(): UseQueryResult<RoundPlan> {
  return useQuery(createPlanQuery(useRuntime().api, useAppSelector(selectOrganizationId)));
}
