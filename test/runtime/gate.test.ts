import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS, generatePassCode, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { insertRows } from '@gatefold/server/database/queries';
import { expect, onTestFinished, test, vi } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createTestMember, setUpFixture, setUpTestServer, TEST_START_TIME } from '../support/api';
import { createGateFixture } from '../support/gate';
import { createTestPhone } from '../support/runtime';

// The server's clock is far from the phone's, so every test also depends on the clock correction.
const server = setUpTestServer();
const gate = setUpFixture(() => createGateFixture(server));

async function startGateApp(guard = gate.guard) {
  const phone = await createTestPhone(guard);
  const app = await phone.startApp();
  await app.gate.refreshCache();
  return { phone, app };
}

async function startOfflineGateApp(guard) {
  const gateApp = await startGateApp(guard);
  gateApp.phone.setAirplaneMode(true);
  return gateApp;
}

const admitVisitor = (app, body) =>
  app.gate.recordEvent({ direction: 'in', decision: 'allow', ...body });
const listCacheValues = phone =>
  [...phone.services.keyValueStorage.items]
    .filter(([key]) => key.startsWith('gatefold.gate'))
    .map(([, value]) => value);

async function uploadQueue({ phone, app }) {
  phone.setAirplaneMode(false);
  await expect
    .poll(
      () => {
        phone.scheduler.advanceTime(10_000);
        return app.store.getState().outbox.filter(entry => !entry.rejection).length;
      },
      { timeout: 50_000 },
    )
    .toBe(0);
}

test('denies the second use of a single-use pass on one offline phone, also after a restart', async () => {
  const { code } = await gate.createPass();
  const { phone, app } = await startOfflineGateApp();
  expect(await app.gate.checkCode(code, 'in')).toMatchObject({ valid: true, source: 'cache' });
  await admitVisitor(app, { code });

  const restartedApp = await phone.startApp();
  expect((await restartedApp.gate.checkCode(code, 'in')).reason).toBe('already_used');
  await uploadQueue({ phone, app: restartedApp });
  expect((await gate.listEvents()).map(event => event.reason).sort()).toEqual([
    'already_used',
    null,
  ]);

  phone.setAirplaneMode(true);
  expect((await admitVisitor(restartedApp, { code })).reason).toBe('already_used');
});

test.each(['already_used', 'revoked'])(
  'records and flags the entries of two offline gates as %s, and tells the supervisor once',
  async conflictReason => {
    const pass = await gate.createPass();
    const supervisor = await createTestMember(gate.organization, 'supervisor');
    const gateApps = [
      await startOfflineGateApp(),
      await startOfflineGateApp(await createTestMember(gate.organization, 'security')),
    ];
    if (conflictReason === 'revoked') await gate.revokePass(pass);
    for (const { app } of gateApps) await admitVisitor(app, { code: pass.code });
    await Promise.all(gateApps.map(uploadQueue));

    const flaggedEntry = { result: 'allowed', conflictReason, conflictStatus: 'open' };
    expect(await gate.listEvents()).toMatchObject([flaggedEntry, flaggedEntry]);
    expect(await gate.listPushes(supervisor, 'gate.conflict_detected')).toHaveLength(1);
  },
);

test('stores an entry that is uploaded after expiry at its original time with no flag', async () => {
  const { code } = await gate.createPass();
  const gateApp = await startOfflineGateApp();
  await admitVisitor(gateApp.app, { code });
  server.clock.advanceTime(5 * HOUR_MS);
  await uploadQueue(gateApp);

  const [event] = await gate.listEvents();
  expect(event).toMatchObject({ result: 'allowed', conflictStatus: null });
  expect(Math.abs(Date.parse(event.at) - Date.parse(TEST_START_TIME))).toBeLessThan(MINUTE_MS);
});

test('cannot verify a code that is missing from the cache, and uploads its manual entry', async () => {
  const gateApp = await startOfflineGateApp();
  const { id, code } = await gate.createPass();
  expect(await gateApp.app.gate.checkCode(code, 'in')).toMatchObject({
    valid: false,
    reason: null,
    source: 'none',
  });
  await admitVisitor(gateApp.app, { code, visitorName: 'Marta', note: 'Host confirmed' });
  await uploadQueue(gateApp);
  expect(await gate.listEvents()).toMatchObject([
    { passId: id, note: 'Host confirmed', conflictStatus: null },
  ]);
});

test('cannot verify any code once the cache is older than 36 hours', async () => {
  const { code } = await gate.createPass({ validTo: server.clock.getInstant(7 * DAY_MS) });
  const { app } = await startOfflineGateApp();
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + 37 * HOUR_MS);
  expect((await app.gate.checkCode(code, 'in')).source).toBe('none');
});

test('lets the next guard upload 200 queued events after a restart: 199 stored once, one rejected', async () => {
  const nextGuard = await createTestMember(gate.organization, 'security');
  await gate.createPass();
  const { phone, app } = await startOfflineGateApp();
  for (let index = 0; index < 200; index++)
    await admitVisitor(app, {
      visitorName: `Visitor ${index}`,
      unitId: index === 70 ? randomUUID() : gate.unitId,
    });
  expect(listCacheValues(phone)).toHaveLength(2);
  app.session.signOut();
  await expect.poll(() => listCacheValues(phone)).toEqual([]);

  // A request of the first session can still be on its way.
  await gate.guard.call('signOut');
  const nextApp = await phone.startApp();
  phone.setAirplaneMode(false);
  await nextApp.session.signIn({ email: nextGuard.user.email, password: TEST_PASSWORD });
  await uploadQueue({ phone, app: nextApp });

  const events = await gate.listEvents();
  expect(events).toMatchObject(
    Array(199).fill({ guardMemberId: gate.guard.memberId, uploaderMemberId: nextGuard.memberId }),
  );
  expect(new Set(events.map(event => event.visitorName)).size).toBe(199);
  expect(nextApp.store.getState().outbox).toMatchObject([
    { label: 'Visitor 70', rejection: { code: 'not_found' } },
  ]);
});

test.each([
  ['allowed', [null]],
  ['denied', ['revoked']],
])(
  'records an admission once when the server had %s it and the response was lost',
  async (result, conflictReasons) => {
    const pass = await gate.createPass({ multiUse: true });
    const gateApp = await startGateApp();
    gateApp.phone.networkLink.isDroppingResponses = true;
    if (result === 'denied') await gate.revokePass(pass);
    expect((await admitVisitor(gateApp.app, { code: pass.code })).result).toBe('allowed');

    gateApp.phone.networkLink.isDroppingResponses = false;
    await uploadQueue(gateApp);
    expect(
      (await gate.listEvents({ result: 'allowed' })).map(event => event.conflictReason),
    ).toEqual(conflictReasons);
  },
);

test('follows new passes, revocations and the denylist while online', async () => {
  const { phone, app } = await startGateApp();
  const listedPass = await gate.createPass({ visitorName: 'Ramón Aguirre' });
  await gate.addDenylistEntry('name', 'RAMON AGUIRRE');
  const revokedPass = await gate.revokePass(await gate.createPass());
  await expect
    .poll(() => {
      phone.scheduler.advanceTime(2000);
      return app.gate.findPass(revokedPass.code)?.status;
    })
    .toBe('revoked');

  phone.setAirplaneMode(true);
  expect((await app.gate.checkCode(revokedPass.code, 'in')).reason).toBe('revoked');
  expect(await app.gate.checkCode(listedPass.code, 'in')).toMatchObject({
    reason: 'denylisted',
    isOverridable: true,
  });
  expect((await admitVisitor(app, { code: listedPass.code, note: 'Another person' })).result).toBe(
    'allowed',
  );
});

test('restores 5,000 cached passes from values under 2 MB each', async () => {
  const { id } = await gate.createPass();
  const row = await server.database
    .selectFrom('passes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const codes = new Set(Array.from({ length: 5000 }, () => generatePassCode(randomBytes)));
  await insertRows(
    server.database,
    'passes',
    [...codes].map(code => ({ ...row, id: randomUUID(), code, linkToken: randomUUID() })),
  );
  const { phone } = await startOfflineGateApp();

  const app = await phone.startApp();
  expect((await app.gate.checkCode([...codes].at(-1), 'in')).valid).toBe(true);
  expect(app.gate.listPasses()).toHaveLength(codes.size + 1);
  expect(Math.max(...listCacheValues(phone).map(value => Buffer.byteLength(value)))).toBeLessThan(
    2_000_000,
  );
});

test('decides from the cache when the server has not answered after 3 s', async () => {
  const { code } = await gate.createPass();
  const { phone, app } = await startGateApp();
  const verdict = app.gate.checkCode(code, 'in');
  await setImmediate();
  phone.scheduler.advanceTime(3000);
  expect(await verdict).toMatchObject({ valid: true, source: 'cache' });

  await app.gate.refreshCache();
  expect((await app.gate.checkCode(code, 'in')).source).toBe('server');
});
