import { randomUUID } from 'node:crypto';
import { getRoutePath, MODULE_KEYS, routes } from '@gatefold/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  ApiCaller,
  createTestMember,
  createTestOrganization,
  expectError,
  setUpTestServer,
  signUpUser,
  suspendMember,
} from '../support/api';
import { EVERY_ROLE } from './grants/roleGroups';

// In a row, `~` stands for `/organizations/:organizationId`. The value is the kind of
// authentication, or the built-in roles that may call the route.
const rows = Object.values(import.meta.glob('./grants/*.grants.ts', { eager: true })).flatMap(
  ({ grants, requiredModule }) =>
    Object.entries(grants).map(([route, grant]) => ({ route, grant, requiredModule })),
);

const server = setUpTestServer();
let organization, membersByRole, pendingUser, suspendedMember, foreignAdministrator;

beforeAll(async () => {
  organization = await createTestOrganization(server);
  const { admin, roleIds } = organization;
  membersByRole = Object.fromEntries(
    await Promise.all(
      EVERY_ROLE.map(async role => [role, await createTestMember(organization, role)]),
    ),
  );
  foreignAdministrator = (await createTestOrganization(server)).admin;

  pendingUser = await signUpUser(server);
  const { inviteCode } = await admin.call('inviteMember', {
    body: { roleId: roleIds.administrator },
  });
  await pendingUser.call('joinOrganization', { body: { inviteCode } });

  suspendedMember = await createTestMember(organization, 'administrator');
  await suspendMember(admin, suspendedMember);
});

/** Authorization precedes parsing, so the malformed body stops an authorized write before it runs. */
function sendProbe(caller, route, organizationId = organization.id) {
  const [method, template] = route.split(' ');
  const path = template
    .replace(/:\w+/g, () => randomUUID())
    .replace('~', `/organizations/${organizationId}`);
  return caller.sendRequest(method, `/api/v1${path}`, { body: method === 'GET' ? undefined : '{' });
}

function expectAuthorized(response, callerName) {
  expect([200, 400, 404, 415, 422], `${callerName}: ${response.body.detail}`).toContain(
    response.status,
  );
  expect(response.body.detail).not.toBe('organization was not found');
}

test('every route has exactly one row of expected grants', () => {
  const declaredRoutes = Object.values(routes).map(
    route =>
      `${route.method} ${getRoutePath(route).replace('/organizations/:organizationId', '~')}`,
  );
  expect(rows.map(row => row.route).sort()).toEqual(declaredRoutes.sort());
});

describe.each(rows)('$route', ({ route, grant, requiredModule }) => {
  test('admits only the expected callers', async () => {
    const anonymousResponse = await sendProbe(new ApiCaller(server.url), route);
    if (grant === 'public') return expectAuthorized(anonymousResponse, 'anonymous');
    expectError(anonymousResponse, 401, 'unauthenticated');
    if (grant === 'user') return expectAuthorized(await sendProbe(pendingUser, route), 'user');
    if (grant === 'apiKey')
      return expectError(await sendProbe(organization.admin, route), 401, 'unauthenticated');

    expectError(await sendProbe(pendingUser, route), 403, 'membership_inactive');
    expectError(await sendProbe(suspendedMember, route), 403, 'membership_inactive');
    expect((await sendProbe(foreignAdministrator, route)).body).toMatchObject({
      status: 404,
      detail: 'organization was not found',
    });
    for (const [role, member] of Object.entries(membersByRole)) {
      const response = await sendProbe(member, route);
      if (grant.includes(role)) expectAuthorized(response, role);
      else expect({ role, code: response.body.code }).toEqual({ role, code: 'permission_denied' });
    }

    if (!requiredModule) return;
    // A route that serves several modules names them all, and is refused when none is enabled.
    const modules = MODULE_KEYS.filter(key => ![requiredModule].flat().includes(key));
    await foreignAdministrator.call('updateOrganization', { body: { modules } });
    expectError(
      await sendProbe(foreignAdministrator, route, foreignAdministrator.organizationId),
      403,
      'module_disabled',
    );
  });
});
