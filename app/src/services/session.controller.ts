import { profileSchema, type RouteInput } from '@gatefold/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { watchState } from '@store/createStore';
import { preferencesSchema, updatePreferences } from '@store/preferences.slice';
import { endSession, selectUserId, setProfile, startSession } from '@store/session.slice';
import { createPersistedValue } from './persistedValue';
import type { Controller, RuntimeBase } from './runtime.types';

const TOKEN_KEY = 'gatefold.token';

export type SessionController = Controller & {
  signIn(credentials: RouteInput<'signIn'>['body']): Promise<void>;
  signUp(details: RouteInput<'signUp'>['body']): Promise<void>;
  /** Ends the session on this device at once, also without a connection. */
  signOut(): void;
  refreshProfile(): Promise<void>;
};

export function createSessionController({
  device,
  store,
  api,
  queryClient,
  i18n,
  getLocalization,
  addCleanup,
}: RuntimeBase): SessionController {
  const { secureStorage, crashReporter, environment } = device;
  const storedPreferences = createPersistedValue(device, {
    name: 'preferences',
    version: 1,
    schema: preferencesSchema,
  });
  // The stored profile lets the app open, and raise an SOS, without a connection.
  const storedSession = createPersistedValue(device, {
    name: 'session',
    version: 1,
    schema: z.object({ profile: profileSchema, selectedOrganizationId: z.string().nullable() }),
  });
  let requestedRefreshIndex = 0;
  let appliedRefreshIndex = 0;

  async function refreshProfile(): Promise<void> {
    const { token } = store.getState().session;
    if (!token) return;
    const refreshIndex = ++requestedRefreshIndex;
    const profile = await api.call('getProfile', {});
    const { session } = store.getState();
    if (session.token !== token || refreshIndex < appliedRefreshIndex) return;
    appliedRefreshIndex = refreshIndex;
    store.dispatch(setProfile(replaceEqualDeep(session.profile, profile)));
  }

  async function adoptSession({ token }: { token: string }): Promise<void> {
    const profile = await api.call('getProfile', {}, { token });
    const { session } = store.getState();
    const isSameUser = session.profile?.user.id === profile.user.id;
    const stored = {
      profile,
      selectedOrganizationId: isSameUser ? session.selectedOrganizationId : null,
    };
    await secureStorage.setItem(TOKEN_KEY, token);
    await storedSession.save(stored);
    store.dispatch(startSession({ ...stored, token }));
  }

  function watchChanges(): void {
    const { reportError } = crashReporter;
    addCleanup(
      watchState(
        store,
        state => state.preferences,
        preferences => void storedPreferences.save(preferences).catch(reportError),
      ),
      watchState(
        store,
        state => state.preferences.language,
        language => void i18n.changeLanguage(language ?? undefined),
      ),
      watchState(
        store,
        state => state.session.profile?.user.language,
        language => language && store.dispatch(updatePreferences({ language })),
      ),
      watchState(store, selectUserId, () => queryClient.clear()),
      watchState(
        store,
        state => state.session,
        ({ token, profile, selectedOrganizationId }, previous) => {
          if (!previous.token) return;
          storedSession
            .save(profile ? { profile, selectedOrganizationId } : undefined)
            .catch(reportError);
          if (!token) secureStorage.removeItem(TOKEN_KEY).catch(reportError);
        },
      ),
    );
  }

  return {
    refreshProfile,
    async start() {
      watchChanges();
      try {
        const [preferences, stored, token] = await Promise.all([
          storedPreferences.load(),
          storedSession.load(),
          secureStorage.getItem(TOKEN_KEY),
        ]);
        store.dispatch(updatePreferences(preferences ?? {}));
        store.dispatch(token && stored ? startSession({ ...stored, token }) : endSession());
      } catch (error) {
        store.dispatch(endSession());
        throw error;
      }
    },
    signIn: async credentials =>
      adoptSession(
        await api.call('signIn', { body: { ...credentials, deviceName: environment.deviceName } }),
      ),
    signUp: async details =>
      adoptSession(
        await api.call('signUp', {
          body: {
            ...details,
            language: getLocalization().language,
            deviceName: environment.deviceName,
          },
        }),
      ),
    signOut() {
      // Without a connection the token is still deleted here, and Profile on another device can revoke it.
      api.call('signOut', {}).catch(() => undefined);
      store.dispatch(endSession());
    },
  };
}
