import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  ApiCaller,
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../support/api';
import { createTestHousehold } from '../support/household';

// Paths and bodies are literal, so that a change to the contract that breaks outside clients fails here.

const server = setUpTestServer();
const POSITION = { lat: 19.432608, lng: -99.133209 };
const SLOT = { start: '2027-03-06T00:00:00.000Z', end: '2027-03-06T01:00:00.000Z' };
const AREA = {
  name: 'Clubhouse',
  capacity: 10,
  slotMinutes: 60,
  openTime: '09:00',
  closeTime: '22:00',
  needsApproval: false,
  maxActivePerUnit: 2,
};
const ASSEMBLY = { title: 'Annual assembly', scheduledAt: '2027-03-20T16:00:00.000Z' };
const CHARGE = { kind: 'charge', amount: '100.00', description: 'Dues', date: '2027-03-01' };
const ROUND_ROUTE = { name: 'Perimeter', checkpoints: [{ name: 'Gate', ...POSITION }] };
let organization, admin, resident, neighbor, owner, guard, unitId, neighborUnitId, foreignAdmin;

beforeAll(async () => {
  ({ organization, admin, resident, neighbor, unitId, neighborUnitId } =
    await createTestHousehold(server));
  owner = await createTestMember(organization, 'owner', { unitId });
  guard = await createTestMember(organization, 'security');
  foreignAdmin = (await createTestOrganization(server)).admin;
});

/** `route` is a method and a path under the caller's organization, such as `GET /areas`. */
function sendRoute(caller, route, body) {
  const [method, path] = route.split(' ');
  return caller.sendRequest(method, `/api/v1/organizations/${caller.organizationId}${path}`, {
    body,
  });
}

async function createRecord(path, body, caller = admin) {
  const response = await sendRoute(caller, `POST ${path}`, body);
  expect(response.status, response.body.detail).toBe(201);
  return response.body.id;
}

async function expectSuccess(caller, route, body, expectedBody) {
  expect(await sendRoute(caller, route, body)).toMatchObject({ status: 200, body: expectedBody });
}

const createArea = () => createRecord('/areas', AREA);
const createAssembly = () => createRecord('/assemblies', ASSEMBLY);
const createMotion = async assemblyId =>
  createRecord(`/assemblies/${assemblyId ?? (await createAssembly())}/motions`, {
    text: 'Approve the budget',
  });
const createRoundRoute = () => createRecord('/round-routes', ROUND_ROUTE);

async function createVotingMotion() {
  const id = await createMotion();
  await expectSuccess(admin, `PATCH /motions/${id}`, { status: 'voting' }, { status: 'voting' });
  return id;
}

async function createRoundRun(caller) {
  return createRecord('/round-runs', { routeId: await createRoundRoute() }, caller);
}

const ROUTES = [
  ['GET /deliveries', 'deliveries:read', 200, () => ({})],
  ['POST /deliveries', 'deliveries:write', 201, () => ({ body: { unitId, carrier: 'DHL' } })],
  ['GET /areas', 'reservations:read', 200, () => ({})],
  ['POST /areas', 'reservations:admin', 201, () => ({ body: AREA })],
  [
    'GET /areas/:id/slots?date=2027-03-05',
    'reservations:read',
    200,
    async () => ({ id: await createArea() }),
  ],
  ['GET /reservations', 'reservations:read', 200, () => ({})],
  [
    'POST /reservations',
    'reservations:write',
    201,
    async () => ({ body: { areaId: await createArea(), ...SLOT, guests: 2 } }),
  ],
  ['POST /assemblies', 'assemblies:write', 201, () => ({ body: ASSEMBLY })],
  [
    'PATCH /assemblies/:id',
    'assemblies:admin',
    200,
    async () => ({ id: await createAssembly(), body: { status: 'open' } }),
  ],
  [
    'POST /assemblies/:id/motions',
    'assemblies:write',
    201,
    async () => ({ id: await createAssembly(), body: { text: 'Paint the lobby' } }),
  ],
  ['GET /motions/:id', 'assemblies:read', 200, async () => ({ id: await createMotion() })],
  [
    'PATCH /motions/:id',
    'assemblies:admin',
    200,
    async () => ({ id: await createMotion(), body: { status: 'voting' } }),
  ],
  [
    'PUT /motions/:id/votes/:unitId',
    'assemblies:read',
    200,
    async () => ({ id: await createVotingMotion(), body: { choice: 'yes' } }),
  ],
  ['POST /ledger-entries', 'accounting:write', 201, () => ({ body: { unitId, ...CHARGE } })],
  ['GET /units/:id/ledger', 'accounting:read', 200, () => ({ id: unitId })],
  ['GET /ledger.csv', 'accounting:write', 200, () => ({})],
  ['POST /round-routes', 'rounds:admin', 201, () => ({ body: ROUND_ROUTE })],
  [
    'POST /round-runs',
    'rounds:write',
    201,
    async () => ({ body: { routeId: await createRoundRoute() } }),
  ],
  [
    'POST /round-runs/:id/visits',
    'rounds:write',
    201,
    async caller => ({
      id: await createRoundRun(caller),
      body: { checkpointIndex: 0, ...POSITION },
    }),
  ],
  [
    'POST /round-runs/:id/finish',
    'rounds:write',
    200,
    async caller => ({ id: await createRoundRun(caller) }),
  ],
];

const LEVELS = [undefined, 'read', 'write', 'admin'];
const customRoleMembers = new Map();

/** An owner of the unit whose role has no grant but `level` on `key`. */
async function getCustomRoleMember(key, level) {
  const permission = level && `${key}:${level}`;
  if (!customRoleMembers.has(permission)) {
    const units = [{ unitId, relation: 'owner' }];
    customRoleMembers.set(
      permission,
      await createTestMember(organization, { permissions: { [key]: level } }, { units }),
    );
  }
  return customRoleMembers.get(permission);
}

describe.each(ROUTES)('%s', (template, permission, successStatus, buildInput) => {
  const [key, requiredLevel] = permission.split(':');

  async function buildRequest(caller) {
    const { id, body } = await buildInput(caller);
    return [template.replace(':id', id).replace(':unitId', unitId), body];
  }

  test(`returns ${successStatus} from ${permission} up, and 403 below it`, async () => {
    for (const [rank, level] of LEVELS.entries()) {
      const caller = await getCustomRoleMember(key, level);
      const isGranted = rank >= LEVELS.indexOf(requiredLevel);
      const [route, body] = await buildRequest(isGranted ? caller : admin);
      expect(await sendRoute(caller, route, body), level).toMatchObject(
        isGranted
          ? { status: successStatus, ...(body && { body }) }
          : { status: 403, body: { code: 'permission_denied' } },
      );
    }
  });

  test('returns 401 without a session, and 404 to another organization', async () => {
    const request = await buildRequest(admin);
    const sendWithToken = token =>
      sendRoute(new ApiCaller(server.url, token, organization.id), ...request);
    expectError(await sendWithToken(undefined), 401, 'unauthenticated');
    expectError(await sendWithToken(foreignAdmin.token), 404, 'not_found');
  });

  if (successStatus !== 201) return;

  test('returns 200 and the stored record for a repeated id', async () => {
    const [route, body] = await buildRequest(admin);
    const id = randomUUID();
    const firstResponse = await sendRoute(admin, route, { ...body, id });
    expect(firstResponse).toMatchObject({ status: 201, body: { id } });
    await expectSuccess(admin, route, { ...body, id }, firstResponse.body);
  });
});

test('a delivery is waiting in the list of its own unit only', async () => {
  const id = await createRecord('/deliveries', { unitId: neighborUnitId, carrier: 'UPS' }, guard);
  await expectSuccess(neighbor, 'GET /deliveries', undefined, {
    items: [{ id, status: 'waiting' }],
    nextCursor: null,
  });
  expect(JSON.stringify((await sendRoute(resident, 'GET /deliveries')).body)).not.toContain(id);
});

test('a reservation, also one without guests, takes its slot', async () => {
  const areaId = await createArea();
  const body = { areaId, ...SLOT, guests: 0 };
  const id = await createRecord('/reservations', body, resident);

  expectError(await sendRoute(neighbor, 'POST /reservations', body), 409, 'reservation_overlap');
  await expectSuccess(resident, 'GET /reservations', undefined, {
    items: [{ id, unitId, status: 'confirmed' }],
  });
  await expectSuccess(neighbor, 'GET /reservations', undefined, { items: [], nextCursor: null });
  const { items } = (await sendRoute(neighbor, `GET /areas/${areaId}/slots?date=2027-03-05`)).body;
  expect(items).toHaveLength(13);
  expect(items.filter(slot => !slot.available)).toMatchObject([SLOT]);
});

test('a motion has one vote for each unit, and a result once it is closed', async () => {
  const path = `/motions/${await createVotingMotion()}`;
  const voteRoute = `PUT ${path}/votes/${unitId}`;
  for (const choice of ['no', 'yes']) await expectSuccess(owner, voteRoute, { choice }, { choice });

  expectError(await sendRoute(resident, voteRoute, { choice: 'no' }), 403, 'permission_denied');
  await expectSuccess(admin, `GET ${path}`, undefined, { majorityType: 'simple', result: null });
  await expectSuccess(
    admin,
    `PATCH ${path}`,
    { status: 'closed' },
    { result: { yes: 1, no: 0, abstain: 0, passed: true } },
  );
  expectError(await sendRoute(owner, voteRoute, { choice: 'no' }), 409, 'motion_not_voting');
});

test('opening a vote opens its scheduled assembly', async () => {
  const id = await createAssembly();
  await sendRoute(admin, `PATCH /motions/${await createMotion(id)}`, { status: 'voting' });
  await expectSuccess(admin, `GET /assemblies/${id}`, undefined, { status: 'open' });
});

test('the ledger and its export show a charge as negative', async () => {
  const charge = { ...CHARGE, unitId: neighborUnitId };
  await createRecord('/ledger-entries', charge);
  await createRecord('/ledger-entries', { ...charge, kind: 'payment', amount: '40.00' });

  const route = `GET /units/${neighborUnitId}/ledger`;
  await expectSuccess(neighbor, route, undefined, {
    balance: '-60.00',
    items: [{ amount: '40.00' }, charge],
    nextCursor: null,
  });
  expectError(await sendRoute(resident, route), 404, 'not_found');
  const [header, ...rows] = (await sendRoute(admin, 'GET /ledger.csv')).body.split('\r\n');
  expect(header).toBe('\ufeffdate,unit,kind,description,amount');
  expect(rows).toContain('2027-03-01,B-1,charge,Dues,-100.00');
});

test.each(['0.00', '-5.00', '1.005', '1e3'])('the amount %s gives 422', async amount => {
  const response = await sendRoute(admin, 'POST /ledger-entries', { ...CHARGE, unitId, amount });
  expectFieldError(response, 'amount', 'invalid_amount');
});

test.each([
  [19.43287, { status: 201 }, 'completed'],
  [19.432888, { status: 422, body: { code: 'outside_radius' } }, 'incomplete'],
])(
  'a visit at latitude %d gives %j, and the run ends %s',
  async (lat, expectedResponse, status) => {
    const path = `/round-runs/${await createRoundRun(guard)}`;
    const visit = { checkpointIndex: 0, ...POSITION, lat };
    expect(await sendRoute(guard, `POST ${path}/visits`, visit)).toMatchObject(expectedResponse);
    await expectSuccess(guard, `POST ${path}/finish`, undefined, { status });
  },
);
