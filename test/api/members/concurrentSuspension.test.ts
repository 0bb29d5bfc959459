import { setTimeout } from 'node:timers/promises';
import { test } from 'vitest';
import { createTestMember, expectError, hasMysql, setUpTestServer } from '../../support/api';
import { createTestAssembly } from '../../support/assemblies';
import { createTestTicket, createTestVendor, sendAssignment } from '../../support/maintenance';
import { buildCheckpoints } from '../../support/rounds';

const server = setUpTestServer();

/** Lets the request reach the row lock. A shorter wait can hide a fault, and cannot fail the test. */
const LOCK_HOLD_MS = 400;

async function assignTicket({ admin }, assigneeMemberId) {
  return sendAssignment(admin, await createTestTicket(admin), { assigneeMemberId });
}

async function linkVendor({ admin }, memberId) {
  const { id } = await createTestVendor(admin);
  return admin.send('linkVendorMember', { params: { id, memberId } });
}

async function scheduleRound({ admin }, guardId) {
  const { id: routeId } = await admin.call('createRoundRoute', {
    body: { name: 'Perimeter', checkpoints: buildCheckpoints(1) },
  });
  return admin.send('createRoundSchedule', {
    body: { routeId, guardId, weekdays: [1], startTimes: ['13:00'], allowanceMinutes: 60 },
  });
}

const grantProxy = ({ owners, sendProxy }, memberId) => sendProxy(owners[0], memberId);

test.skipIf(!hasMysql).each([
  ['a ticket', 422, 'assignee_ineligible', assignTicket],
  ['a vendor link', 422, 'vendor_member_ineligible', linkVendor],
  ['a round schedule', 404, 'not_found', scheduleRound],
  ['a proxy', 422, 'invalid_proxy', grantProxy],
])(
  '%s for a member whose suspension is being committed gives %i %s',
  async (_, status, code, sendRequest) => {
    const fixture = await createTestAssembly(server, { shares: [null] });
    const { memberId } = await createTestMember(fixture.organization, {
      permissions: { maintenance: 'write', rounds: 'write', assemblies: 'read' },
    });

    const suspension = await server.database.startTransaction().execute();
    await suspension
      .updateTable('members')
      .set({ status: 'suspended' })
      .where('id', '=', memberId)
      .execute();
    const response = sendRequest(fixture, memberId);
    await setTimeout(LOCK_HOLD_MS);
    await suspension.commit().execute();

    expectError(await response, status, code);
  },
);
