import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import {
  expectError,
  expectFieldError,
  runConcurrently,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';
import { createGateFixture } from '../../support/gate';

const server = setUpTestServer();
const gate = setUpFixture(() => createGateFixture(server, { timeZone: 'America/Tijuana' }));

async function findReasonAt(code, time) {
  server.clock.setTime(time);
  return (await gate.checkCode(code)).reason;
}

test('allows 1 of 20 concurrent entries, and answers its repeat without a new event', async () => {
  const { code } = await gate.createPass();
  const responses = await runConcurrently(20, () => gate.sendEvent({ id: randomUUID(), code }));
  const allowed = responses.filter(({ body }) => body.result === 'allowed');
  expect(allowed).toMatchObject([{ status: 201 }]);
  expect(responses.filter(({ body }) => body.reason === 'already_used')).toHaveLength(19);

  const repeat = await gate.sendEvent({ id: allowed[0].body.id, code });
  expect([repeat.status, repeat.body]).toEqual([200, allowed[0].body]);
  expect(await gate.listEvents()).toHaveLength(20);
  expect(await gate.listPushes(gate.resident, 'visitors.arrived')).toHaveLength(1);
  expectError(
    await gate.sendEvent({ id: allowed[0].body.id, code }, gate.admin),
    409,
    'id_conflict',
  );
});

test('logs one denied event for an invalid entry check, and nothing for any other check', async () => {
  await gate.createPass({ code: 'K7MP4XQ9' });
  for (const code of ['k7mp 4xq9', 'K7MP-4XQ9'])
    expect(await gate.checkCode(code)).toMatchObject({
      valid: true,
      reason: null,
      pass: { code: 'K7MP4XQ9', hostName: 'Ana Ruiz', unitLabel: 'A-3' },
    });
  expect((await gate.checkCode('ZZZZZZZZ', 'out')).reason).toBe('not_found');
  expect(await gate.listEvents()).toEqual([]);

  const body = { id: randomUUID(), code: 'ZZZZZZZ0', direction: 'in' };
  await runConcurrently(2, () => gate.guard.call('validatePass', { body }));
  expect(await gate.listEvents()).toMatchObject([
    { result: 'denied', reason: 'not_found', code: 'ZZZZZZZ0' },
  ]);
});

test('accepts a pass from validFrom to validTo inclusive', async () => {
  const { code, validFrom, validTo } = await gate.createPass();
  expect(await findReasonAt(code, new Date(Date.parse(validFrom) - 1))).toBe('not_yet_valid');
  expect(await findReasonAt(code, validFrom)).toBeNull();
  expect(await findReasonAt(code, validTo)).toBeNull();
  expect(await findReasonAt(code, new Date(Date.parse(validTo) + 1))).toBe('expired');
});

test('validates again on allow, and leaves a pass that the guard denied usable', async () => {
  const pass = await gate.createPass();
  expect(await gate.logEvent({ code: pass.code, decision: 'deny' })).toMatchObject({
    result: 'denied',
    reason: 'guard_denied',
  });
  expect((await gate.checkCode(pass.code)).valid).toBe(true);
  await gate.revokePass(pass);
  expect(await gate.logEvent({ code: pass.code, note: 'Known visitor' })).toMatchObject({
    result: 'denied',
    reason: 'revoked',
  });
});

test('records an exit on a used pass and on an expired pass', async () => {
  const passes = [await gate.createPass(), await gate.createPass({ multiUse: true })];
  for (const { code } of [...passes, passes[1]]) await gate.logEvent({ code });
  server.clock.advanceTime(3 * HOUR_MS);
  expect(await gate.listOnSiteVisitors()).toMatchObject(
    passes.map(pass => ({ expectedExitAt: pass.validTo })),
  );

  for (const { code } of passes)
    expect((await gate.logEvent({ code, direction: 'out' })).result).toBe('allowed');
  expect(await gate.listOnSiteVisitors()).toEqual([]);
});

test('follows daylight saving time for a weekly pass in America/Tijuana', async () => {
  const { code } = await gate.createPass({
    multiUse: true,
    validTo: '2027-04-01T00:00:00Z',
    schedule: { weekdays: [2, 5], startTime: '08:00', endTime: '14:00' },
  });
  expect(await findReasonAt(code, '2027-03-12T15:59:59.999Z')).toBe('outside_schedule');
  expect(await findReasonAt(code, '2027-03-12T16:00:00Z')).toBeNull();
  expect(await findReasonAt(code, '2027-03-14T17:00:00Z')).toBe('outside_schedule');
  expect(await findReasonAt(code, '2027-03-16T14:59:59.999Z')).toBe('outside_schedule');
  expect(await findReasonAt(code, '2027-03-16T15:00:00Z')).toBeNull();

  const interval = { start: '2027-03-16T15:00:00.000Z', end: '2027-03-16T21:00:00.000Z' };
  expect((await gate.guard.call('getGateSnapshot')).passes).toMatchObject([
    { intervals: [interval] },
  ]);
  await gate.logEvent({ code });
  expect(await gate.listOnSiteVisitors()).toMatchObject([{ expectedExitAt: interval.end }]);
});

test('carries an overnight schedule into the next day', async () => {
  const { code } = await gate.createPass({
    validTo: '2027-04-01T00:00:00Z',
    schedule: { weekdays: [1], startTime: '22:00', endTime: '06:00' },
  });
  expect(await findReasonAt(code, '2027-03-02T05:00:00-08:00')).toBeNull();
  expect(await findReasonAt(code, '2027-03-02T23:00:00-08:00')).toBe('outside_schedule');
});

test.each([
  ['name', 'marta  GOMEZ'],
  ['plate', 'abc-123'],
])('warns of a denylisted %s and admits only with a note', async (kind, value) => {
  const { code } = await gate.createPass({ plate: 'ABC 123', multiUse: true });
  const { id } = await gate.addDenylistEntry(kind, value, 'Call the supervisor');
  expect(await gate.checkCode(code)).toMatchObject({
    reason: 'denylisted',
    denylistNote: 'Call the supervisor',
    isOverridable: true,
  });
  expect((await gate.logEvent({ code })).reason).toBe('denylisted');
  expect((await gate.logEvent({ code, note: 'Another person' })).result).toBe('allowed');
  expectError(
    await gate.admin.send('createDenylistEntry', { body: { kind, value: value.toUpperCase() } }),
    409,
    'denylist_entry_exists',
  );

  await gate.admin.call('deleteDenylistEntry', { params: { id } });
  expect((await gate.checkCode(code)).valid).toBe(true);
});

test("does not find another organization's pass, entry or denylist entry", async () => {
  const foreignGate = await createGateFixture(server);
  const { code } = await foreignGate.createPass({ multiUse: true });
  const entry = await foreignGate.logEvent({ code });
  const { id } = await foreignGate.addDenylistEntry('name', 'Marta Gómez');

  expect(await gate.checkCode(code)).toMatchObject({ reason: 'not_found', pass: null });
  expectError(await gate.sendEvent({ direction: 'out', entryEventId: entry.id }), 404, 'not_found');
  expectError(
    await gate.sendEvent({ visitorName: 'Luis', unitId: foreignGate.unitId }),
    404,
    'not_found',
  );
  expectError(await gate.admin.send('deleteDenylistEntry', { params: { id } }), 404, 'not_found');
  expect((await gate.checkCode((await gate.createPass()).code)).valid).toBe(true);
});

test('returns 422 for an event that identifies nobody', async () => {
  expectFieldError(await gate.sendEvent({}), 'code', 'required');
  expectFieldError(await gate.sendEvent({ code: '--' }), 'code', 'required');
  expectFieldError(await gate.sendEvent({ code: 'ß'.repeat(32) }), 'code', 'too_long');
});
