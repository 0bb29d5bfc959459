import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import { createGateFixture } from '../../support/gate';

const server = setUpTestServer();
let gate, visitor;

beforeEach(async () => {
  gate = await createGateFixture(server);
  visitor = { visitorName: 'Luis Ortega', unitId: gate.unitId };
});

const createRequest = () => gate.guard.call('createAccessRequest', { body: visitor });
const listRequests = async () => (await gate.guard.call('listAccessRequests')).items;
const answerRequest = (host, id, status) =>
  host.send('answerAccessRequest', { params: { id }, body: { status } });

test('logs a walk-in, notifies the occupants and not the landlord, and logs the exit once', async () => {
  const landlord = await createTestMember(gate.organization, 'owner', {
    units: [{ unitId: gate.unitId, relation: 'owner', isOccupant: false }],
  });
  const entry = await gate.logEvent(visitor);
  expect(entry).toMatchObject({ kind: 'walk_in', result: 'allowed', unitLabel: 'A-3' });
  expect(await gate.listPushes(gate.resident, 'visitors.walk_in_arrived')).toHaveLength(1);
  expect(await gate.listPushes(landlord, 'visitors.')).toEqual([]);
  expect(await gate.listOnSiteVisitors()).toMatchObject([
    { id: entry.id, expectedExitAt: server.clock.getInstant(12 * HOUR_MS) },
  ]);

  const exit = { direction: 'out', entryEventId: entry.id };
  expect(await gate.logEvent(exit)).toMatchObject({ ...visitor, direction: 'out' });
  expectError(await gate.sendEvent(exit), 409, 'exit_already_logged');
  expect(await gate.listOnSiteVisitors()).toEqual([]);
});

test('requires a note for a walk-in with no unit or on the denylist', async () => {
  expectFieldError(await gate.sendEvent({ visitorName: 'Meter reader' }), 'unitId', 'required');
  expect((await gate.logEvent({ visitorName: 'Meter reader', note: 'Water meters' })).result).toBe(
    'allowed',
  );

  await gate.addDenylistEntry('name', 'LUÍS ORTEGA');
  expectFieldError(await gate.sendEvent(visitor), 'note', 'denylist_note_required');
  expect((await gate.logEvent({ ...visitor, decision: 'deny' })).reason).toBe('denylisted');
  expect((await gate.logEvent({ ...visitor, note: 'Another person' })).result).toBe('allowed');
});

test('admits a visitor after the host approves, and closes the request', async () => {
  const { id } = await createRequest();
  const entry = { ...visitor, accessRequestId: id };
  expect(await gate.listPushes(gate.resident, 'visitors.access_requested')).toHaveLength(1);
  expect((await gate.resident.call('getHomeSummary')).visitors.accessRequests).toMatchObject([
    visitor,
  ]);
  expectError(await gate.sendEvent(entry), 409, 'access_request_pending');

  await answerRequest(gate.resident, id, 'approved');
  expect(await listRequests()).toMatchObject([
    { status: 'approved', answeredByName: 'Ana Ruiz', contacts: [] },
  ]);
  expect(await gate.listPushes(gate.guard, 'gate.request_approved')).toHaveLength(1);
  expect((await gate.logEvent(entry)).result).toBe('allowed');
  expect(await listRequests()).toEqual([]);
  expectError(await gate.sendEvent(entry), 409, 'access_request_closed');
});

test('keeps the first of two conflicting answers and hides the request from a neighbor', async () => {
  const housemate = await createTestMember(gate.organization, 'resident', { unitId: gate.unitId });
  const neighbor = await createTestMember(gate.organization, 'resident');
  const { id } = await createRequest();
  expect((await neighbor.call('getHomeSummary')).visitors.accessRequests).toEqual([]);
  expectError(await answerRequest(neighbor, id, 'approved'), 404, 'not_found');

  const responses = await Promise.all([
    answerRequest(gate.resident, id, 'approved'),
    answerRequest(housemate, id, 'declined'),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('refuses entry to a visitor whom the host declined', async () => {
  const { id } = await createRequest();
  await answerRequest(gate.resident, id, 'declined');
  expectError(
    await gate.sendEvent({ ...visitor, accessRequestId: id, note: 'Insists' }),
    409,
    'access_request_declined',
  );
});

test('gives the guard phone numbers and a decision with a reason after 2 minutes', async () => {
  const { id } = await createRequest();
  server.clock.advanceTime(2 * MINUTE_MS - 1);
  expect(await listRequests()).toMatchObject([{ status: 'pending', contacts: [] }]);
  server.clock.advanceTime(1);
  expect(await listRequests()).toMatchObject([
    { status: 'unanswered', contacts: [{ fullName: 'Ana Ruiz', phone: '+12025550111' }] },
  ]);

  expectFieldError(await gate.sendEvent({ ...visitor, accessRequestId: id }), 'note', 'required');
  expect(
    (await gate.logEvent({ ...visitor, accessRequestId: id, note: 'Confirmed by phone' })).result,
  ).toBe('allowed');
  expectError(await answerRequest(gate.resident, id, 'declined'), 409, 'access_request_closed');
});

test('returns 409 unit_has_no_host for a unit with no occupant', async () => {
  const unitId = await createTestUnit(gate.organization, 'B-1');
  expectError(
    await gate.guard.send('createAccessRequest', { body: { ...visitor, unitId } }),
    409,
    'unit_has_no_host',
  );
  expect(await listRequests()).toEqual([]);
});
