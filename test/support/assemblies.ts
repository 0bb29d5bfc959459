import { DAY_MS } from '@gatefold/contract';
import { createTestMember, createTestOrganization } from '../../dev/factories';

/** A scheduled assembly with one draft motion. Each of `shares` gives a unit A-n, owned by "Owner n". */
export async function createTestAssembly(
  server,
  { shares = [null, null, null], majorityType, ...fields } = {},
) {
  const organization = await createTestOrganization(server);
  const { admin } = organization;
  const owners = [];
  for (const [index, ownershipShare] of shares.entries()) {
    const { id: unitId } = await admin.call('createUnit', {
      body: { label: `A-${index + 1}`, ownershipShare },
    });
    const owner = await createTestMember(organization, 'owner', {
      unitId,
      fullName: `Owner ${index + 1}`,
    });
    owners.push(Object.assign(owner, { unitId }));
  }
  const { id } = await admin.call('createAssembly', {
    body: { title: 'Annual assembly', scheduledAt: server.clock.getInstant(7 * DAY_MS), ...fields },
  });
  const params = { id };
  const motion = await admin.call('createMotion', {
    params,
    body: { text: 'Approve the budget', majorityType },
  });
  const motionParams = { id: motion.id };
  const setMotionStatus = status =>
    admin.call('updateMotion', { params: motionParams, body: { status } });

  return {
    organization,
    admin,
    owners,
    params,
    motionParams,
    async openVote() {
      await admin.call('updateAssembly', { params, body: { status: 'open' } });
      await setMotionStatus('voting');
    },
    closeVote: () => setMotionStatus('closed'),
    closeAssembly: () => admin.call('updateAssembly', { params, body: { status: 'closed' } }),
    sendVote: (caller, choice, { unitId = caller.unitId, isPaperBallot } = {}) =>
      caller.send('castVote', {
        params: { ...motionParams, unitId },
        body: { choice, isPaperBallot },
      }),
    sendAttendance: (caller, isAttending = true) =>
      caller.send('setAssemblyAttendance', { params, body: { isAttending } }),
    sendProxy: (caller, memberId, unitId = caller.unitId) =>
      caller.send('setProxy', { params: { id, unitId }, body: { memberId } }),
    getQuorum: async () => (await admin.call('getAssembly', { params })).quorum,
    listUnits: async (caller = admin, query = {}) =>
      (await caller.call('listAssemblyUnits', { params, query })).items,
  };
}
