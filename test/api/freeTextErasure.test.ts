import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../dev/photos';
import { createTestMember, setUpTestServer, signUpUser } from '../support/api';
import { eraseMember } from '../support/erasure';
import { createTestHousehold } from '../support/household';
import { createTestTicket, createTestVendor, sendAssignment } from '../support/maintenance';
import { listInboxItems } from '../support/notifications';

const server = setUpTestServer();

test('removes an assignee from a ticket and its notifications, however the name was typed', async () => {
  const { organization, admin, resident } = await createTestHousehold(server);
  const employee = await createTestMember(organization, 'employee', { fullName: 'José Peña' });
  const ticket = await createTestTicket(resident, { description: 'Send jose PENA, please' });
  await sendAssignment(admin, ticket, {
    assigneeMemberId: employee.memberId,
    comment: 'For JOSÉ PEÑA',
  });

  await eraseMember(organization, employee);

  const { description, timeline } = await admin.call('getMaintenanceTicket', {
    params: { id: ticket.id },
  });
  expect([description, timeline[0].comment]).toEqual(['Send …, please', 'For …']);
  expect(JSON.stringify(await listInboxItems(admin, 'maintenance.'))).not.toContain('PENA');
});

test('keeps the words that only contain a short name', async () => {
  const { organization, admin } = await createTestHousehold(server);
  const member = await createTestMember(organization, 'resident', { fullName: 'Ana' });
  const { id } = await createTestVendor(admin, { notes: 'Ana called. Analysis by Anabel.' });
  await admin.call('linkVendorMember', { params: { id, memberId: member.memberId } });

  await eraseMember(organization, member);

  expect((await admin.call('getVendor', { params: { id } })).notes).toBe(
    '… called. Analysis by Anabel.',
  );
});

test('keeps the deliveries of another member with the same name', async () => {
  const { organization, admin, resident, unitId, neighborUnitId } =
    await createTestHousehold(server);
  await createTestMember(organization, 'resident', {
    unitId: neighborUnitId,
    fullName: 'Ana Ruiz',
  });
  const photoIds = [await uploadTestPhoto(admin)];
  const body = { carrier: 'DHL', recipientName: 'Ana Ruiz' };
  await admin.call('createDelivery', { body: { ...body, unitId } });
  await admin.call('createDelivery', { body: { ...body, unitId: neighborUnitId, photoIds } });

  await eraseMember(organization, resident);

  expect((await admin.call('listDeliveries')).items).toMatchObject([
    { unitId: neighborUnitId, recipientName: 'Ana Ruiz', photoIds },
    { unitId, recipientName: null },
  ]);
});

test("an applicant who takes another person's name erases none of their data", async () => {
  const { organization, admin, unitId } = await createTestHousehold(server);
  const fullName = 'Nora Beltrán';
  const vendor = await createTestVendor(admin, { contactName: fullName, notes: fullName });
  const delivery = await admin.call('createDelivery', {
    body: { unitId, carrier: 'DHL', recipientName: fullName },
  });
  const { inviteCode } = await admin.call('inviteMember', {
    body: { roleId: organization.roleIds.resident },
  });
  const applicant = await signUpUser(server, { fullName });
  await applicant.call('joinOrganization', { body: { inviteCode } });

  await eraseMember(organization, applicant);

  expect((await admin.call('listVendors')).items).toEqual([vendor]);
  expect((await admin.call('listDeliveries')).items).toEqual([delivery]);
});
