import { hasPermission, type Checkpoint, type Membership } from '@gatefold/contract';
import type { RootState } from '@store/createStore';
import type { LocalRun } from '@store/rounds.slice';
import { selectActiveMembership } from '@store/session.slice';

/** The active membership, if it may walk rounds. */
export function selectGuardMembership(state: RootState): Membership | undefined {
  const membership = selectActiveMembership(state);
  if (state.session.status !== 'signedIn' || !membership?.role) return undefined;
  const access = {
    permissions: membership.role.permissions,
    modules: membership.organization.modules,
  };
  return hasPermission(access, 'rounds:write') ? membership : undefined;
}

/** On a shared phone, a run is hidden from every member but its own guard. */
export function selectLocalRun(state: RootState): LocalRun | undefined {
  const { run } = state.rounds;
  return run && run.memberId === selectGuardMembership(state)?.id ? run : undefined;
}

export function selectActiveRun(state: RootState): LocalRun | undefined {
  const run = selectLocalRun(state);
  return run?.endedAt ? undefined : run;
}

export function findVisit<Visit extends { checkpointIndex: number }>(
  { visits }: { visits: readonly Visit[] },
  checkpointIndex: number,
): Visit | undefined {
  return visits.find(visit => visit.checkpointIndex === checkpointIndex);
}

export function listUnvisitedCheckpoints(run: LocalRun): Checkpoint[] {
  return run.checkpoints.filter((_, index) => !findVisit(run, index));
}

/** The id of the run for which the location is being read: an active one with a checkpoint left. */
export function selectTrackedRunId(state: RootState): string | undefined {
  const run = selectActiveRun(state);
  return run && run.visits.length < run.checkpoints.length ? run.id : undefined;
}
