import { hashSecret } from '@gatefold/server/utils/secrets';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  runConcurrently,
  setUpTestServer,
  signUpUser,
} from '../support/api';

const server = setUpTestServer();

test('gives each key of a batch the session and membership that it gets alone', async () => {
  const first = await createTestOrganization(server, { modules: ['visitors'] });
  const second = await createTestOrganization(server, { modules: ['deliveries'] });
  const resident = await createTestMember(first, 'resident');
  const third = await resident.call('createOrganization', {
    body: { name: 'Depot', type: 'facility', modules: [], timeZone: 'UTC', currency: 'USD' },
  });
  const tokens = [first.admin, second.admin, resident, await signUpUser(server)].map(
    caller => caller.token,
  );
  const keys = [...tokens, 'unknown'].flatMap(token =>
    [first.admin.organizationId, second.admin.organizationId, third.id, ''].map(organizationId => ({
      tokenHash: hashSecret(token),
      organizationId,
    })),
  );
  async function loadAccess(key) {
    const { session, membership } = await server.context.loadSession(key);
    return { sessionId: session?.id, userId: session?.userId, membership };
  }
  const expectedByKey = new Map();
  for (const key of keys) expectedByKey.set(key, await loadAccess(key));
  expect([...expectedByKey.values()].filter(access => access.membership)).toHaveLength(4);

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...keys), { maxLength: 20 }), async batch => {
      expect(await Promise.all(batch.map(loadAccess))).toEqual(
        batch.map(key => expectedByKey.get(key)),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('authorizes concurrent requests of different organizations and roles separately', async () => {
  const organization = await createTestOrganization(server);
  const resident = await createTestMember(organization, 'resident');
  const { admin: otherAdmin } = await createTestOrganization(server);
  const cases = [
    [organization.admin, resident.organizationId, 200],
    [resident, resident.organizationId, 403],
    [otherAdmin, resident.organizationId, 404],
    [otherAdmin, otherAdmin.organizationId, 200],
  ];

  await runConcurrently(40, async index => {
    const [caller, organizationId, expectedStatus] = cases[index % cases.length];
    const response = await fetch(`${server.url}/api/v1/organizations/${organizationId}/members`, {
      headers: { authorization: `Bearer ${caller.token}` },
    });
    expect(response.status).toBe(expectedStatus);
  });
});
