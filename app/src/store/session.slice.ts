import type { Membership, Profile } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionState = {
  /** An `expired` session keeps its token and profile, so that SOS still works. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'expired';
  token: string | null;
  profile: Profile | null;
  selectedOrganizationId: string | null;
};

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  profile: null,
  selectedOrganizationId: null,
};

function findActiveMembership({
  profile,
  selectedOrganizationId,
}: SessionState): Membership | undefined {
  const memberships = profile?.memberships.filter(({ status }) => status === 'active') ?? [];
  return (
    memberships.find(({ organizationId }) => organizationId === selectedOrganizationId) ??
    memberships[0]
  );
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (
      _state,
      { payload }: PayloadAction<Omit<SessionState, 'status'>>,
    ): SessionState => ({ ...payload, status: 'signedIn' }),
    endSession: (): SessionState => ({ ...initialState, status: 'signedOut' }),
    expireSession(state) {
      state.status = 'expired';
    },
    setProfile(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
    },
    switchOrganization(state, { payload }: PayloadAction<string>) {
      state.selectedOrganizationId = payload;
    },
  },
  selectors: {
    selectActiveMembership: findActiveMembership,
    selectOrganizationId: state => findActiveMembership(state)?.organizationId,
    selectUserId: state => state.profile?.user.id,
  },
});

export const { startSession, endSession, expireSession, setProfile, switchOrganization } =
  sessionSlice.actions;
export const { selectActiveMembership, selectOrganizationId, selectUserId } =
  sessionSlice.selectors;
