import { roundPlanSchema, type RoundPlan } from '@gatefold/contract';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import type { Unsubscribe } from '@device/types';
import { watchState } from '@store/createStore';
import type { ApiClient } from '../api.client';
import { createPersistedValue } from '../persistedValue';
import type { RuntimeCore } from '../runtime.types';
import { selectGuardMembership } from './localRun';

export function createPlanQuery(
  api: ApiClient,
  organizationId: string | undefined,
): { queryKey: QueryKey; queryFn(): Promise<RoundPlan> } {
  return {
    queryKey: ['rounds', organizationId, 'getRoundPlan'],
    queryFn: () => api.call('getRoundPlan', {}, { organizationId }),
  };
}

/** Keeps the plan's query current and stored on the device, so that a round can start with no signal. */
export async function startPlanSync({
  device,
  store,
  api,
  queryClient,
  addCleanup,
}: RuntimeCore): Promise<void> {
  const storedPlan = createPersistedValue(device, {
    name: 'roundPlan',
    version: 1,
    schema: z.object({ memberId: z.string(), plan: roundPlanSchema }),
  });
  const savePlan: typeof storedPlan.save = value =>
    storedPlan.save(value).catch(device.crashReporter.reportError);
  let stopObserver: Unsubscribe | undefined;

  function observePlan(restored?: { memberId: string; plan: RoundPlan }): void {
    stopObserver?.();
    const membership = selectGuardMembership(store.getState());
    if (!membership) return void savePlan(undefined);

    let savedPlan = restored?.memberId === membership.id ? restored.plan : undefined;
    const query = createPlanQuery(api, membership.organizationId);
    if (savedPlan) queryClient.setQueryData(query.queryKey, savedPlan, { updatedAt: 0 });
    stopObserver = new QueryObserver(queryClient, query).subscribe(({ data: plan }) => {
      if (!plan || plan === savedPlan) return;
      savedPlan = plan;
      void savePlan({ memberId: membership.id, plan });
    });
  }

  observePlan(await storedPlan.load());
  addCleanup(
    watchState(
      store,
      state => selectGuardMembership(state)?.id,
      () => observePlan(),
    ),
    () => stopObserver?.(),
  );
}
