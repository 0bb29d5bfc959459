import type { ApiCaller } from './ApiCaller';

/** What the app stores for a signed-in user, by storage key. */
export async function buildStoredSession(caller: ApiCaller): Promise<Record<string, string>> {
  const value = {
    profile: await caller.call('getProfile'),
    selectedOrganizationId: caller.organizationId ?? null,
  };
  return {
    'gatefold.token': caller.token ?? '',
    'gatefold.session': JSON.stringify({ version: 1, value }),
  };
}
