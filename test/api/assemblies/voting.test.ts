import { expect, test } from 'vitest';
import {
  connectSocket,
  createTestMember,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../../support/api';
import { createTestAssembly } from '../../support/assemblies';
import { listPushes } from '../../support/notifications';

const server = setUpTestServer();

test('two owners of one unit store one vote, with the later choice', async () => {
  const {
    organization,
    owners: [owner],
    motionParams,
    openVote,
    sendVote,
    closeVote,
  } = await createTestAssembly(server);
  const coOwner = await createTestMember(organization, 'owner', { unitId: owner.unitId });
  expectError(await sendVote(owner, 'yes'), 409, 'motion_not_voting');
  await openVote();
  await sendVote(owner, 'yes');
  await sendVote(coOwner, 'no', { unitId: owner.unitId });

  expect(
    await server.database
      .selectFrom('votes')
      .selectAll()
      .where('motionId', '=', motionParams.id)
      .execute(),
  ).toMatchObject([{ choice: 'no', castByMemberId: coOwner.memberId }]);
  expect((await closeVote()).result).toEqual({ yes: 0, no: 1, abstain: 0, passed: false });
});

test.each([
  ['two_thirds', { yes: 6, no: 3, abstain: 0 }, true],
  ['two_thirds', { yes: 2, no: 1, abstain: 7 }, true],
  ['three_quarters', { yes: 2, no: 1, abstain: 0 }, false],
  ['simple', { yes: 1, no: 1, abstain: 0 }, false],
])('%s with %o has passed = %s', async (majorityType, counts, passed) => {
  const choices = Object.entries(counts).flatMap(([choice, count]) => Array(count).fill(choice));
  const { owners, openVote, sendVote, closeVote } = await createTestAssembly(server, {
    majorityType,
    shares: choices.map(() => null),
  });
  await openVote();
  await Promise.all(owners.map((owner, index) => sendVote(owner, choices[index])));
  expect((await closeVote()).result).toEqual({ ...counts, passed });
});

test('a tenant, a neighbor and the chair get 403, and an owner of two units votes for each', async () => {
  const { organization, admin, owners, openVote, sendVote, closeVote } =
    await createTestAssembly(server);
  const { unitId } = owners[0];
  const tenant = await createTestMember(organization, 'resident', { unitId });
  const units = owners.slice(0, 2).map(owner => ({ unitId: owner.unitId, relation: 'owner' }));
  const landlord = await createTestMember(organization, 'owner', { units });
  await openVote();

  for (const caller of [tenant, owners[1], admin])
    expectError(await sendVote(caller, 'no', { unitId }), 403, 'permission_denied');
  expectError(
    await sendVote(tenant, 'no', { unitId, isPaperBallot: true }),
    403,
    'permission_denied',
  );
  for (const unit of units) await sendVote(landlord, 'yes', unit);
  expect((await closeVote()).result).toEqual({ yes: 2, no: 0, abstain: 0, passed: true });
});

test('tallies and the choices of other units are hidden from everyone before the close', async () => {
  const { admin, owners, params, motionParams, openVote, sendVote, listUnits } =
    await createTestAssembly(server);
  await openVote();
  await sendVote(owners[0], 'abstain');
  const query = { motionId: motionParams.id };

  for (const caller of [admin, owners[1]]) {
    const motion = await caller.call('getMotion', { params: motionParams });
    expect(motion).toMatchObject({ result: null, votedUnitCount: caller === admin ? 1 : null });
    expect(
      JSON.stringify([
        motion,
        await caller.call('getAssembly', { params }),
        await listUnits(caller, query),
      ]),
    ).not.toContain('abstain');
  }
  expect((await listUnits(admin, query))[0].ballotKind).toBe('app');
  expect((await listUnits(owners[1], query))[0].ballotKind).toBeUndefined();
});

test('a vote that races with the close is counted or refused with 409', async () => {
  const { owners, openVote, sendVote, closeVote } = await createTestAssembly(server, {
    shares: Array(10).fill(null),
  });
  await openVote();
  const sendVotes = voters => Promise.all(voters.map(owner => sendVote(owner, 'yes')));
  const [earlyResponses, { result }, lateResponses] = await Promise.all([
    sendVotes(owners.slice(0, 5)),
    closeVote(),
    sendVotes(owners.slice(5)),
  ]);

  const statuses = [...earlyResponses, ...lateResponses].map(response => response.status);
  expect(statuses.sort()).toEqual([
    ...Array(result.yes).fill(200),
    ...Array(10 - result.yes).fill(409),
  ]);
  expectError(await sendVote(owners[0], 'no'), 409, 'motion_not_voting');
  expect((await closeVote()).result).toEqual(result);
});

test('weighting decides by shares, and the result still counts units', async () => {
  const { owners, openVote, sendVote, closeVote } = await createTestAssembly(server, {
    isWeighted: true,
    shares: ['50.000001', '25', '25'],
  });
  await openVote();
  for (const owner of owners) await sendVote(owner, owner === owners[0] ? 'yes' : 'no');
  expect(await closeVote()).toMatchObject({
    result: { yes: 1, no: 2, passed: true },
    resultDetails: { shares: { yes: '50.000001', no: '50', abstain: '0' } },
  });
});

test('weighting returns 422 that names the units without a share', async () => {
  const { organization, admin, params } = await createTestAssembly(server, {
    isWeighted: true,
    shares: ['1'],
  });
  for (const label of ['B-10', 'B-2']) await createTestUnit(organization, label);
  for (const response of [
    await admin.send('createAssembly', {
      body: { title: 'Special', scheduledAt: server.clock.getInstant(), isWeighted: true },
    }),
    await admin.send('updateAssembly', { params, body: { status: 'open' } }),
  ]) {
    expectFieldError(response, 'isWeighted', 'voting_share_missing');
    expect(response.body.params.unitLabels).toBe('B-2, B-10');
  }
  expect((await admin.call('listAssemblies')).items).toMatchObject([{ status: 'scheduled' }]);
});

test('a motion that closes without a quorum does not pass', async () => {
  const { owners, openVote, sendVote, closeVote } = await createTestAssembly(server, {
    quorumPercent: 50,
  });
  await openVote();
  await sendVote(owners[0], 'yes');
  expect(await closeVote()).toMatchObject({
    result: { yes: 1, passed: false },
    resultDetails: { hadQuorum: false },
  });
});

test('a paper ballot is marked, can be corrected, and never replaces a vote from the app', async () => {
  const { admin, owners, openVote, sendVote, closeVote, listUnits } =
    await createTestAssembly(server);
  const recordBallot = ({ unitId }, choice) =>
    sendVote(admin, choice, { unitId, isPaperBallot: true });
  await openVote();
  await recordBallot(owners[0], 'no');
  await recordBallot(owners[0], 'yes');
  await recordBallot(owners[1], 'no');
  await sendVote(owners[1], 'yes');
  expectError(await recordBallot(owners[1], 'no'), 409, 'unit_already_voted');

  expect(await closeVote()).toMatchObject({
    result: { yes: 2, no: 0 },
    resultDetails: { paperBallotUnitLabels: ['A-1'] },
  });
  expect((await listUnits()).map(unit => unit.presence)).toEqual(['recorded', 'owner', 'absent']);
});

test('opening a vote reaches owners by socket and push', async () => {
  const {
    owners: [owner],
    openVote,
  } = await createTestAssembly(server, { shares: [null] });
  const socket = await connectSocket(owner);
  await openVote();
  await server.runDueJobs();
  await expect
    .poll(() => socket.listEvents('data.changed').flatMap(event => event.topics))
    .toContain('assemblies');
  expect(await listPushes(server, owner, 'assemblies.voting_opened')).toMatchObject([
    { params: { text: 'Approve the budget' } },
  ]);
});
