import { expect, test } from 'vitest';
import { createTestMember, createTestUnit, expectError, setUpTestServer } from '../../support/api';
import { createTestAssembly } from '../../support/assemblies';
import { eraseMember } from '../../support/erasure';
import { listPushes } from '../../support/notifications';

const server = setUpTestServer();

const updateMember = (admin, { memberId }, body) =>
  admin.call('updateMember', { params: { id: memberId }, body });

test('a unit whose owner and proxy are both absent does not count toward the quorum', async () => {
  const {
    owners: [owner, proxy],
    sendProxy,
    sendAttendance,
    getQuorum,
    listUnits,
  } = await createTestAssembly(server, { quorumPercent: 50 });
  await sendProxy(owner, proxy.memberId);
  expect(await getQuorum()).toEqual({
    unitCount: 3,
    presentUnitCount: 0,
    presentPercent: 0,
    isMet: false,
  });

  await sendAttendance(proxy);
  expect(await getQuorum()).toMatchObject({
    presentUnitCount: 2,
    presentPercent: 66.66,
    isMet: true,
  });
  expect((await listUnits())[0]).toMatchObject({
    presence: 'proxy',
    representativeName: 'Owner 2',
  });

  await sendAttendance(owner);
  expect((await listUnits()).map(unit => unit.presence)).toEqual(['owner', 'owner', 'absent']);
  await Promise.all([sendAttendance(owner, false), sendAttendance(proxy, false)]);
  expect((await getQuorum()).presentUnitCount).toBe(0);
});

test('a proxy is notified once, votes until revoked, and cannot pass the proxy on', async () => {
  const {
    owners: [owner, proxy, neighbor],
    openVote,
    sendProxy,
    sendVote,
  } = await createTestAssembly(server);
  const { unitId } = owner;
  await sendProxy(owner, proxy.memberId);
  await sendProxy(owner, proxy.memberId);
  await openVote();
  expect(await listPushes(server, proxy, 'assemblies.proxy_granted')).toHaveLength(1);
  expect((await sendVote(proxy, 'yes', { unitId })).status).toBe(200);
  expectError(await sendProxy(proxy, neighbor.memberId, unitId), 403, 'permission_denied');

  await sendProxy(owner, null);
  expectError(await sendVote(proxy, 'no', { unitId }), 403, 'permission_denied');
});

test('an owner finds eligible proxies by name, and a tenant finds nobody and sees no names', async () => {
  const {
    organization,
    owners: [owner],
    sendProxy,
    sendAttendance,
    listUnits,
  } = await createTestAssembly(server);
  const guard = await createTestMember(organization, 'security', { fullName: 'Owen Guard' });
  const tenant = await createTestMember(organization, 'resident', { unitId: owner.unitId });
  const query = { search: 'ow' };

  expect((await owner.call('listProxyCandidates', { query })).items).toMatchObject([
    { fullName: 'Owner 2', unitLabels: ['A-2'] },
    { fullName: 'Owner 3' },
  ]);
  for (const { memberId } of [guard, owner])
    expectError(await sendProxy(owner, memberId), 422, 'invalid_proxy');

  expect((await tenant.call('listProxyCandidates', { query })).items).toEqual([]);
  expectError(await sendAttendance(tenant), 403, 'permission_denied');
  await sendAttendance(owner);
  expect(await listUnits(tenant, { isPresent: true })).toEqual([
    { unitId: owner.unitId, label: 'A-1', presence: 'owner' },
  ]);
});

test.each([
  ['sells the unit', () => ({ units: [] })],
  [
    'sells the unit and stays as its tenant',
    unitId => ({ units: [{ unitId, relation: 'tenant' }] }),
  ],
  ['is suspended', () => ({ status: 'suspended' })],
])('attendance and the proxy end when the owner %s', async (_description, buildChanges) => {
  const {
    admin,
    owners: [owner, proxy],
    openVote,
    sendProxy,
    sendAttendance,
    sendVote,
    listUnits,
  } = await createTestAssembly(server);
  await sendProxy(owner, proxy.memberId);
  await sendAttendance(owner);
  await sendAttendance(proxy);
  await updateMember(admin, owner, buildChanges(owner.unitId));
  await openVote();

  expect((await listUnits()).map(unit => unit.presence)).toEqual(['absent', 'owner', 'absent']);
  expectError(await sendVote(proxy, 'yes', { unitId: owner.unitId }), 403, 'permission_denied');
});

test('the chair marks units present and absent, and a unit that voted stays present', async () => {
  const { admin, owners, params, openVote, sendAttendance, sendVote, listUnits } =
    await createTestAssembly(server);
  const setPresence = ({ unitId }, isPresent) =>
    admin.send('setUnitPresence', { params: { ...params, unitId }, body: { isPresent } });
  await sendAttendance(owners[0]);
  await openVote();
  await setPresence(owners[0], false);
  await setPresence(owners[1], true);
  await sendVote(owners[2], 'yes');
  await sendAttendance(owners[2], false);

  expectError(await setPresence(owners[2], false), 409, 'unit_already_voted');
  expect((await listUnits()).map(unit => unit.presence)).toEqual(['absent', 'recorded', 'owner']);
  expect((await owners[0].call('getAssembly', { params })).isAttending).toBe(false);
});

test('closed minutes do not change with units, shares or owners, and erasure removes only the name', async () => {
  const {
    organization,
    admin,
    owners,
    params,
    openVote,
    sendVote,
    sendAttendance,
    closeAssembly,
    listUnits,
  } = await createTestAssembly(server, {
    isWeighted: true,
    quorumPercent: 50,
    shares: ['60', '30', '10'],
  });
  await openVote();
  await sendVote(owners[0], 'yes');
  await sendVote(admin, 'no', { unitId: owners[1].unitId, isPaperBallot: true });
  const expectedAssembly = await closeAssembly();
  const expectedUnits = await listUnits();
  expect(expectedAssembly).toMatchObject({
    quorum: { presentPercent: 90 },
    motions: [{ result: { passed: true } }],
  });

  for (const owner of owners) await updateMember(admin, owner, { units: [] });
  await admin.call('updateUnit', {
    params: { id: owners[0].unitId },
    body: { ownershipShare: '1', isArchived: true },
  });
  await admin.call('updateUnit', { params: { id: owners[1].unitId }, body: { label: 'Z-9' } });
  await admin.call('deleteUnit', { params: { id: owners[2].unitId } });
  await createTestUnit(organization, 'B-1');
  expectError(await sendAttendance(owners[0], false), 409, 'assembly_closed');
  expectError(
    await admin.send('updateAssembly', { params, body: { notes: 'Amended' } }),
    409,
    'assembly_closed',
  );
  expect(await listUnits()).toEqual(expectedUnits);

  await eraseMember(organization, owners[0]);
  expect(await admin.call('getAssembly', { params })).toEqual(expectedAssembly);
  expect(await listUnits()).toEqual([
    { ...expectedUnits[0], representativeName: null },
    ...expectedUnits.slice(1),
  ]);
});
