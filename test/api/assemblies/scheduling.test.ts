import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@gatefold/contract';
import { expect, test } from 'vitest';
import { createTestMember, expectError, setUpTestServer } from '../../support/api';
import { createTestAssembly } from '../../support/assemblies';
import { listPushes } from '../../support/notifications';

const server = setUpTestServer();

async function countPushes(member, event) {
  return (await listPushes(server, member, `assemblies.${event}`)).length;
}

test('scheduling notifies owners and not tenants, once for a repeated request', async () => {
  const {
    organization,
    admin,
    owners: [owner],
  } = await createTestAssembly(server, { shares: [null] });
  const tenant = await createTestMember(organization, 'resident', { unitId: owner.unitId });
  const body = {
    id: randomUUID(),
    title: 'Special assembly',
    scheduledAt: server.clock.getInstant(DAY_MS),
  };
  expect((await admin.send('createAssembly', { body })).status).toBe(201);
  expect((await admin.send('createAssembly', { body })).status).toBe(200);

  expect(await countPushes(owner, 'scheduled')).toBe(2);
  expect(await countPushes(tenant, 'scheduled')).toBe(0);
  expect((await tenant.call('listAssemblies', { query: { isClosed: false } })).items).toMatchObject(
    [body, { title: 'Annual assembly' }],
  );
  expect((await owner.call('getHomeSummary')).assemblies).toMatchObject({
    ...body,
    isAttending: false,
  });
  expect((await tenant.call('getHomeSummary')).assemblies).toBeUndefined();
});

test('the reminder follows a new date, and a cancellation notifies the owners', async () => {
  const {
    admin,
    owners: [owner],
    params,
  } = await createTestAssembly(server, { shares: [null] });
  await admin.call('updateAssembly', {
    params,
    body: { scheduledAt: server.clock.getInstant(9 * DAY_MS) },
  });
  expect(await countPushes(owner, 'rescheduled')).toBe(1);
  server.clock.advanceTime(6 * DAY_MS);
  expect(await countPushes(owner, 'reminder')).toBe(0);
  server.clock.advanceTime(2 * DAY_MS);
  expect(await countPushes(owner, 'reminder')).toBe(1);

  await admin.call('cancelAssembly', { params });
  expect(await countPushes(owner, 'cancelled')).toBe(1);
  expectError(await owner.send('getAssembly', { params }), 404, 'not_found');
});

test('no reminder is sent while the module is disabled', async () => {
  const { admin, owners } = await createTestAssembly(server, { shares: [null] });
  await admin.call('updateOrganization', { body: { modules: [] } });
  server.clock.advanceTime(6 * DAY_MS);
  expect(await countPushes(owners[0], 'reminder')).toBe(0);
});

test('statuses only move forward, and the rules and motion text are fixed once in use', async () => {
  const { admin, params, motionParams, openVote, closeVote, closeAssembly } =
    await createTestAssembly(server, { shares: [] });
  const updateAssembly = body => admin.send('updateAssembly', { params, body });
  const updateMotion = body => admin.send('updateMotion', { params: motionParams, body });
  expectError(await updateAssembly({ status: 'closed' }), 409, 'assembly_not_open');
  expect((await updateMotion({ text: 'Approve the accounts' })).body.text).toBe(
    'Approve the accounts',
  );

  await openVote();
  for (const body of [{ quorumPercent: 10 }, { isWeighted: true }, { status: 'scheduled' }])
    expectError(await updateAssembly(body), 409, 'assembly_started');
  expectError(await admin.send('cancelAssembly', { params }), 409, 'assembly_started');
  expectError(await updateMotion({ majorityType: 'two_thirds' }), 409, 'motion_not_editable');
  expectError(
    await admin.send('deleteMotion', { params: motionParams }),
    409,
    'motion_not_editable',
  );

  await closeVote();
  for (const status of ['voting', 'draft'])
    expectError(await updateMotion({ status }), 409, 'motion_not_editable');
  await closeAssembly();
  expectError(await updateAssembly({ status: 'open' }), 409, 'assembly_closed');
  expectError(
    await admin.send('createMotion', { params, body: { text: 'Late' } }),
    409,
    'assembly_closed',
  );
});

test('assemblies:write edits the agenda and cannot open anything', async () => {
  const { organization, params, motionParams } = await createTestAssembly(server, { shares: [] });
  const secretary = await createTestMember(organization, { permissions: { assemblies: 'write' } });
  expectError(
    await secretary.send('updateAssembly', { params, body: { status: 'open' } }),
    403,
    'permission_denied',
  );
  expectError(
    await secretary.send('updateMotion', { params: motionParams, body: { status: 'voting' } }),
    403,
    'permission_denied',
  );
  await secretary.call('deleteMotion', { params: motionParams });
  expect(
    await secretary.call('updateAssembly', { params, body: { agenda: 'Budget' } }),
  ).toMatchObject({ agenda: 'Budget', motions: [] });
});

test("returns 404 for another organization's assembly, motion, unit and member", async () => {
  const {
    admin,
    owners: [owner],
    openVote,
    sendVote,
    sendProxy,
  } = await createTestAssembly(server, { shares: [null] });
  const other = await createTestAssembly(server, { shares: [null] });
  const [{ unitId, memberId }] = other.owners;
  await openVote();
  await other.openVote();
  for (const response of [
    await admin.send('getAssembly', { params: other.params }),
    await admin.send('listAssemblyUnits', { params: other.params }),
    await admin.send('createMotion', { params: other.params, body: { text: 'Foreign' } }),
    await admin.send('updateMotion', { params: other.motionParams, body: { status: 'closed' } }),
    await other.sendVote(owner, 'yes'),
    await sendVote(admin, 'yes', { unitId, isPaperBallot: true }),
    await sendProxy(owner, memberId),
  ])
    expectError(response, 404, 'not_found');
});

test("a motion's id is no repeat in another assembly", async () => {
  const { admin, motionParams } = await createTestAssembly(server, { shares: [] });
  const { id } = await admin.call('createAssembly', {
    body: { title: 'Extraordinary assembly', scheduledAt: '2027-04-01T18:00:00Z' },
  });

  const response = await admin.send('createMotion', {
    params: { id },
    body: { ...motionParams, text: 'Paint the lobby' },
  });

  expect(response.status).toBe(409);
});

test('a retried paper ballot or presence change is audited once', async () => {
  const { admin, owners, params, openVote, sendVote } = await createTestAssembly(server, {
    shares: [null],
  });
  const { unitId } = owners[0];
  await openVote();

  for (let attempt = 0; attempt < 2; attempt++) {
    await admin.call('setUnitPresence', {
      params: { ...params, unitId },
      body: { isPresent: true },
    });
    await sendVote(admin, 'yes', { unitId, isPaperBallot: true });
  }

  const { items } = await admin.call('listAuditEvents');
  expect(items.filter(({ action }) => /paper_ballot|marked_present/.test(action))).toHaveLength(2);
});
