import {
  isActiveSosStatus,
  isPermissionGranted,
  type Membership,
  type SosStatus,
} from '@gatefold/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './createStore';
import type { OutboxEntry } from './outbox.slice';
import { selectActiveMembership, selectUserId } from './session.slice';
import type { ActiveSos, SosSettings } from './sos.slice';

export type SosPhase = 'countdown' | 'queued' | 'rejected' | SosStatus;

const DEFAULT_SETTINGS: SosSettings = {
  isEnabled: false,
  pattern: 'triplePress',
  organizationId: null,
};

export function selectSosSettings(state: RootState): SosSettings {
  return state.sos.settingsByUserId[selectUserId(state) ?? ''] ?? DEFAULT_SETTINGS;
}

/** The chosen organization while its membership is active, otherwise the one that is open. */
export function selectButtonMembership(state: RootState): Membership | undefined {
  const { organizationId } = selectSosSettings(state);
  return (
    state.session.profile?.memberships.find(
      membership => membership.organizationId === organizationId && membership.status === 'active',
    ) ?? selectActiveMembership(state)
  );
}

export function selectActiveSos(state: RootState): ActiveSos | null {
  const { active } = state.sos;
  return active?.userId === selectUserId(state) ? active : null;
}

export function selectSosRejection(state: RootState): OutboxEntry['rejection'] {
  return state.outbox.find(({ id }) => id === selectActiveSos(state)?.triggerId)?.rejection;
}

export function selectSosPhase(state: RootState): SosPhase | undefined {
  const active = selectActiveSos(state);
  if (!active) return undefined;
  if (active.isCountingDown) return 'countdown';
  if (active.isCancelled) return 'cancelled';
  return active.alert?.status ?? (selectSosRejection(state) ? 'rejected' : 'queued');
}

export function selectIsSosInProgress(state: RootState): boolean {
  const phase = selectSosPhase(state);
  if (phase === undefined || phase === 'rejected') return false;
  return phase === 'countdown' || phase === 'queued' || isActiveSosStatus(phase);
}

/** `queued` also covers a cancellation that waits in the outbox. */
export function selectSosDeliveryState(state: RootState): 'queued' | 'delivered' | 'inactive' {
  if (selectIsSosInProgress(state)) return selectActiveSos(state)?.alert ? 'delivered' : 'queued';
  const hasQueuedRequest = state.outbox.some(
    entry => entry.queue === 'sos' && !entry.rejection && entry.userId === selectUserId(state),
  );
  return hasQueuedRequest ? 'queued' : 'inactive';
}

export const selectResponderMemberships = createSelector(
  [(state: RootState) => state.session.profile?.memberships],
  (memberships = []) =>
    memberships.filter(
      ({ status, role }) =>
        status === 'active' && isPermissionGranted(role?.permissions ?? {}, 'sos:write'),
    ),
);

/** Other members' real alerts that nobody has acknowledged, in any organization, oldest first. */
export const selectAlarmAlerts = createSelector(
  [(state: RootState) => state.sos.monitoredAlerts, selectResponderMemberships],
  (alerts, memberships) =>
    Object.values(alerts)
      .filter(
        alert =>
          alert.status === 'open' &&
          !alert.isTest &&
          memberships.some(
            ({ id, organizationId }) =>
              organizationId === alert.organizationId && id !== alert.memberId,
          ),
      )
      .sort((first, second) => Date.parse(first.openedAt) - Date.parse(second.openedAt)),
);

/** The phone of a responder who has raised an SOS stays silent. */
export function selectIsAlarmSounding(state: RootState): boolean {
  return (
    state.session.status === 'signedIn' &&
    (!selectIsSosInProgress(state) || selectActiveSos(state)?.isTest === true) &&
    selectAlarmAlerts(state).some(({ id, openedAt }) => state.sos.silencedOpenings[id] !== openedAt)
  );
}
