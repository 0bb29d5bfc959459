import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import { runConcurrently, setUpTestServer } from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { createGateFixture, createTestReader } from '../../support/gate';

const server = setUpTestServer();

test('filters the log and counts entries by local day', async () => {
  const gate = await createGateFixture(server);
  server.clock.setTime('2027-03-01T23:30:00-06:00');
  const { id } = await gate.logEvent({
    visitorName: 'First',
    unitId: gate.unitId,
    plate: 'ABC 123',
  });
  server.clock.advanceTime(HOUR_MS);
  await gate.logEvent({ visitorName: 'Second', note: 'Inspection', decision: 'deny' });
  await gate.logEvent({ visitorName: 'Third', note: 'Inspection' });
  const listNames = async query =>
    (await gate.listEvents(query)).map(event => event.visitorName).sort();

  for (const query of [
    { to: '2027-03-01' },
    { unitId: gate.unitId },
    { search: 'abc-123' },
    { search: 'firs' },
  ])
    expect(await listNames(query)).toEqual(['First']);
  expect(await listNames({ from: '2027-03-02' })).toEqual(['Second', 'Third']);
  expect(await listNames({ result: 'denied' })).toEqual(['Second']);

  await gate.logEvent({ direction: 'out', entryEventId: id });
  expect(await listNames({ direction: 'out' })).toEqual(['First']);
  const { onSiteCount, dailyEntries } = (await gate.guard.call('getHomeSummary')).gate;
  expect(onSiteCount).toBe(1);
  expect(dailyEntries.map(day => day.count)).toEqual([0, 0, 0, 0, 0, 1, 1]);
});

test('the counts of past days follow a late upload and a change of the time zone', async () => {
  const gate = await createGateFixture(server);
  const listCounts = async () =>
    (await gate.guard.call('getHomeSummary')).gate.dailyEntries.map(day => day.count);
  const uploadEntry = () =>
    gate.logEvent({
      visitorName: 'Late',
      unitId: gate.unitId,
      offline: { at: '2027-02-26T23:00:00-06:00', guardMemberId: gate.guard.memberId },
    });
  const setTimeZone = timeZone => gate.admin.call('updateOrganization', { body: { timeZone } });

  expect(await listCounts()).toEqual([0, 0, 0, 0, 0, 0, 0]);
  await runConcurrently(8, index => (index % 2 ? listCounts() : uploadEntry()));
  expect(await listCounts()).toEqual([0, 0, 0, 4, 0, 0, 0]);
  await setTimeZone('Europe/Madrid');
  expect(await listCounts()).toEqual([0, 0, 0, 0, 4, 0, 0]);
});

test('exports visitors named =1+1 and <script> as text', async () => {
  const gate = await createGateFixture(server);
  for (const visitorName of ['=1+1', '<script>'])
    await gate.logEvent({ visitorName, unitId: gate.unitId });
  const csv = await gate.admin.call('exportAccessEvents');
  expect(csv).toContain("2027-03-01 12:00:00,in,allowed,,walk_in,'=1+1,,,,A-3,Carlos Díaz");
  expect(csv).toContain(',<script>,');
});

test('keeps a visitor off site when their offline entry arrives after their exit', async () => {
  const gate = await createGateFixture(server);
  const { code } = await gate.createPass();
  const offline = { at: server.clock.getInstant(), guardMemberId: gate.guard.memberId };
  server.clock.advanceTime(HOUR_MS);
  await gate.logEvent({ code, direction: 'out' });
  expect(await gate.logEvent({ code, offline })).toMatchObject({
    at: offline.at,
    conflictStatus: null,
  });
  expect(await gate.listOnSiteVisitors()).toEqual([]);
});

test("limits an offline event to the server's time, and lets a supervisor review its flag", async () => {
  const gate = await createGateFixture(server);
  const event = await gate.logEvent({
    code: 'ZZZZZZZZ',
    offline: { at: server.clock.getInstant(DAY_MS), guardMemberId: gate.guard.memberId },
  });
  expect(event).toMatchObject({
    at: server.clock.getInstant(),
    result: 'allowed',
    conflictReason: 'not_found',
  });
  expect((await gate.admin.call('getHomeSummary')).gate.openConflictCount).toBe(1);

  expect(
    (await gate.admin.call('reviewAccessEvent', { params: { id: event.id } })).conflictStatus,
  ).toBe('reviewed');
  expect(await gate.listEvents({ conflictStatus: 'open' })).toEqual([]);
});

test('limits a snapshot to 36 hours, and to later changes with changedSince', async () => {
  const gate = await createGateFixture(server);
  const validTo = server.clock.getInstant(2 * DAY_MS);
  const includedPass = await gate.createPass({
    validFrom: server.clock.getInstant(36 * HOUR_MS),
    validTo,
  });
  await gate.createPass({ validFrom: server.clock.getInstant(37 * HOUR_MS), validTo });
  await gate.createPass({ validTo: server.clock.getInstant(-1) });
  server.clock.advanceTime(5 * MINUTE_MS);
  const { passes, generatedAt } = await gate.guard.call('getGateSnapshot');
  expect(passes).toMatchObject([{ id: includedPass.id }]);

  const listChanges = async () =>
    (await gate.guard.call('getGateSnapshot', { query: { changedSince: generatedAt } })).passes;
  expect(await listChanges()).toEqual([]);
  await gate.updateResident({ status: 'suspended' });
  expect(await listChanges()).toMatchObject([{ isMemberActive: false }, { isMemberActive: false }]);
});

test('reports the passes of a reactivated host as changed', async () => {
  const gate = await createGateFixture(server);
  await gate.createPass();
  await gate.updateResident({ status: 'suspended' });
  server.clock.advanceTime(5 * MINUTE_MS);
  const query = { changedSince: server.clock.getInstant() };
  await gate.updateResident({ status: 'active' });
  expect((await gate.guard.call('getGateSnapshot', { query })).passes).toMatchObject([
    { isMemberActive: true },
  ]);
});

test('flags an offline entry whose pass was revoked before the upload, and shows the visitor on site', async () => {
  const gate = await createGateFixture(server);
  const { id, code } = await gate.createPass();
  const offline = { at: server.clock.getInstant(), guardMemberId: gate.guard.memberId };
  server.clock.advanceTime(MINUTE_MS);
  await gate.revokePass({ id });

  expect(await gate.logEvent({ code, offline })).toMatchObject({
    at: offline.at,
    result: 'allowed',
    conflictReason: 'revoked',
  });
  expect(await gate.resident.call('getPass', { params: { id } })).toMatchObject({
    status: 'revoked',
    isOnSite: true,
    lastEntryAt: offline.at,
  });
  expect(await gate.listPushes(gate.resident, 'visitors.arrived')).toHaveLength(1);
  expect(await gate.listPushes(gate.admin, 'gate.conflict_detected')).toHaveLength(1);
});

test('keeps the name that a guard typed for a code that the gate could not verify', async () => {
  const gate = await createGateFixture(server);
  const { id, code } = await gate.createPass();
  const offline = { at: server.clock.getInstant(), guardMemberId: gate.guard.memberId };
  expect(
    await gate.logEvent({ code, offline, visitorName: 'Luis Vega', note: 'Showed an ID' }),
  ).toMatchObject({ passId: id, visitorName: 'Luis Vega' });
});

test("keeps an erased member's events without their name or plate", async () => {
  const gate = await createGateFixture(server);
  const { memberId } = gate.resident;
  await gate.admin.call('createCredential', {
    body: { memberId, kind: 'plate', value: 'ABC 123' },
  });
  await (await createTestReader(gate.admin)).requestDecision('plate', 'ABC123');
  await eraseMember(gate.organization, gate.resident);

  expect(await gate.listEvents()).toMatchObject([
    { result: 'allowed', memberId, memberName: null, plate: null },
  ]);
  expect((await gate.admin.call('listCredentials')).items).toEqual([]);
});
