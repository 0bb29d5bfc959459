import { gateSnapshotSchema, hasPermission, type Membership } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { RootState } from './createStore';
import { selectActiveMembership, selectOrganizationId } from './session.slice';

/** The offline cache apart from its passes, which are too many for the store. */
export const gateCacheStateSchema = gateSnapshotSchema.omit({ passes: true }).extend({
  organizationId: z.string(),
  /** The cache covers the 36 hours after this instant. */
  fullSnapshotAt: z.string(),
  /** The server's time minus the device's. */
  clockOffsetMs: z.number(),
});
export type GateCacheState = z.input<typeof gateCacheStateSchema>;

type GateState = {
  cache: GateCacheState | null;
  /** False from a request that failed or timed out until one succeeds. */
  isServerResponsive: boolean;
};

const initialState: GateState = { cache: null, isServerResponsive: true };

export const gateSlice = createSlice({
  name: 'gate',
  initialState,
  reducers: {
    updateGate: (state, { payload }: PayloadAction<Partial<GateState>>) =>
      Object.assign(state, payload),
  },
});

export const { updateGate } = gateSlice.actions;

export function canOperateGate({ status, role, organization }: Membership): boolean {
  return (
    status === 'active' &&
    hasPermission(
      { permissions: role?.permissions ?? {}, modules: organization.modules },
      'gate:write',
    )
  );
}

/** The active organization, if the member operates its gate. */
export function selectGateOrganizationId(state: RootState): string | undefined {
  const membership = selectActiveMembership(state);
  return membership && canOperateGate(membership) ? membership.organizationId : undefined;
}

/** The cache, if it belongs to the active organization. */
export function selectGateCache(state: RootState): GateCacheState | undefined {
  const { cache } = state.gate;
  return cache && cache.organizationId === selectOrganizationId(state) ? cache : undefined;
}

export function selectIsGateOnline({ connection, gate }: RootState): boolean {
  return connection.isOnline && gate.isServerResponsive;
}
