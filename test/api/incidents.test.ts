import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { uploadTestPhoto } from '../../dev/photos';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../support/api';
import { eraseMember } from '../support/erasure';
import { createTestHousehold } from '../support/household';
import { listPushes } from '../support/notifications';
import { listPhotoStatuses } from '../support/photos';

const POSITION = { lat: 19.432608, lng: -99.133209 };

const server = setUpTestServer();
let organization, admin, resident, neighbor, supervisor;

beforeEach(async () => {
  ({ organization, admin, resident, neighbor } = await createTestHousehold(server));
  supervisor = await createTestMember(organization, 'supervisor');
});

const sendIncident = (caller, overrides) =>
  caller.send('createIncident', {
    body: { category: 'damage', description: 'Bent fence', ...overrides },
  });

const sendStatus = (caller, { id }, status, comment) =>
  caller.send('updateIncident', { params: { id }, body: { status, comment } });

test('the reporter and supervisors read an incident and its photos, and others get 404', async () => {
  const { id: locationId } = await admin.call('createLocation', {
    body: { name: 'Tower A', ...POSITION },
  });
  const details = {
    id: randomUUID(),
    severity: 'high',
    locationId,
    photoIds: [await uploadTestPhoto(resident)],
  };
  const { status, body: incident } = await sendIncident(resident, details);
  expect(status).toBe(201);
  expect(incident).toMatchObject({ ...details, status: 'open', locationName: 'Tower A' });
  expect((await sendIncident(resident, details)).status).toBe(200);

  expect(await listPushes(server, supervisor, 'incidents.')).toMatchObject([
    { type: 'incidents.reported_severe', recordId: incident.id },
  ]);
  expect((await supervisor.call('getHomeSummary')).incidents).toEqual({ openCount: 1 });
  for (const caller of [resident, supervisor]) {
    expect((await caller.call('listIncidents', { query: { search: 'tower' } })).items).toEqual([
      incident,
    ]);
    expect(await listPhotoStatuses(caller, incident.photoIds)).toEqual([200]);
  }

  const params = { id: incident.id };
  for (const caller of [neighbor, (await createTestOrganization(server)).admin]) {
    expect((await caller.call('listIncidents')).items).toEqual([]);
    expect(await listPhotoStatuses(caller, incident.photoIds)).toEqual([404]);
    expectError(await caller.send('getIncident', { params }), 404, 'not_found');
    expectError(
      await caller.send('createIncidentComment', { params, body: { comment: 'Hello' } }),
      404,
      'not_found',
    );
  }
});

test('a supervisor closes an incident once, with a resolution, and can reopen it', async () => {
  const { body: incident } = await sendIncident(resident);
  await resident.call('createIncidentComment', {
    params: { id: incident.id },
    body: { comment: 'It got wider' },
  });
  expectFieldError(await sendStatus(supervisor, incident, 'closed'), 'comment', 'required');

  await sendStatus(supervisor, incident, 'closed', 'Welded');
  expect((await sendStatus(supervisor, incident, 'closed', 'Welded')).body).toMatchObject({
    status: 'closed',
    resolution: 'Welded',
    timeline: [{ comment: 'It got wider' }, { status: 'closed' }],
  });
  expectError(await sendStatus(admin, incident, 'closed', 'Replaced'), 409, 'state_conflict');
  expect((await supervisor.call('listIncidents', { query: { status: 'open' } })).items).toEqual([]);
  expect(await listPushes(server, resident, 'incidents.')).toMatchObject([
    { type: 'incidents.closed' },
  ]);

  expect((await sendStatus(supervisor, incident, 'open')).body).toMatchObject({
    status: 'open',
    resolution: null,
  });
});

test('links to an SOS alert only for a caller who may read it', async () => {
  const { id: sosAlertId } = await resident.call('createSosAlert', { body: { trigger: 'screen' } });
  for (const caller of [resident, supervisor]) {
    expect((await sendIncident(caller, { sosAlertId })).body).toMatchObject({ sosAlertId });
  }
  expectError(await sendIncident(neighbor, { sosAlertId }), 404, 'not_found');
});

test('links to a checkpoint only for a caller who may read the round run', async () => {
  const route = await supervisor.call('createRoundRoute', {
    body: { name: 'Perimeter', checkpoints: [{ name: 'Gate', ...POSITION }] },
  });
  const run = await supervisor.call('createRoundRun', { body: { routeId: route.id } });
  const source = { roundRunId: run.id, checkpointIndex: 0, ...POSITION };
  expect((await sendIncident(supervisor, source)).body).toMatchObject(source);
  for (const caller of [resident, await createTestMember(organization, 'security')]) {
    expectError(await sendIncident(caller, source), 404, 'not_found');
  }
});

test('returns 422 for half a position, or a checkpoint without a round run', async () => {
  expectFieldError(await sendIncident(resident, { lat: 19 }), 'lng', 'required');
  expectFieldError(await sendIncident(resident, { checkpointIndex: 0 }), 'roundRunId', 'required');
});

test("erasure clears the member's position and name, also from an incident about their SOS alert", async () => {
  const { id: sosAlertId } = await resident.call('createSosAlert', {
    body: { trigger: 'screen', ...POSITION },
  });
  const details = { ...POSITION, description: 'Ana Ruiz fell' };
  await sendIncident(resident, details);
  await sendIncident(supervisor, { ...details, sosAlertId });
  await eraseMember(organization, resident);

  const expectedIncident = { lat: null, lng: null, description: '… fell' };
  expect((await supervisor.call('listIncidents')).items).toMatchObject([
    expectedIncident,
    expectedIncident,
  ]);
});
