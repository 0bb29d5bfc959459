import { MINUTE_MS } from '@gatefold/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { createTestMember, setUpTestServer } from '../../support/api';
import { listRowsContaining, readAllRows } from '../../support/databaseScan';
import { eraseMember } from '../../support/erasure';
import { createTestHousehold } from '../../support/household';
import { createTestTicket, createTestVendor, sendAssignment } from '../../support/maintenance';
import { listInboxItems } from '../../support/notifications';

const OTHER_PERSON = { fullName: 'Nora Beltrán', phone: '+525512345678' };

const server = setUpTestServer();
let organization, admin, resident, neighbor;

beforeEach(async () => {
  ({ organization, admin, resident, neighbor } = await createTestHousehold(server));
});

async function changeProfile(member, body) {
  server.clock.advanceTime(MINUTE_MS);
  await member.call('updateProfile', { body });
  server.clock.advanceTime(MINUTE_MS);
}

describe('tickets', () => {
  const getTicket = ({ id }) => admin.call('getMaintenanceTicket', { params: { id } });

  test('removes an assignee from a ticket and its notifications, however the name was typed', async () => {
    const employee = await createTestMember(organization, 'employee', { fullName: 'José Peña' });
    const ticket = await createTestTicket(resident, { description: 'Send jose PENA, please' });
    await sendAssignment(admin, ticket, {
      assigneeMemberId: employee.memberId,
      comment: 'For JOSÉ PEÑA',
    });

    await eraseMember(organization, employee);

    const { description, timeline } = await getTicket(ticket);
    expect([description, timeline[0].comment]).toEqual(['Send …, please', 'For …']);
    expect(JSON.stringify(await listInboxItems(admin, 'maintenance.'))).not.toContain('PENA');
  });

  test('removes the details that the member had when each text was written, and no later ones', async () => {
    await changeProfile(resident, { fullName: 'Ana Quiroga' });
    const first = await createTestTicket(resident, {
      description: 'Ana Quiroga: ask Nora Beltrán, 55 1234 5678',
    });
    await changeProfile(resident, { fullName: 'Ana Zamudio' });
    const second = await createTestTicket(resident, { description: 'Call Ana Zamudio' });
    await changeProfile(resident, OTHER_PERSON);

    await eraseMember(organization, resident);

    expect((await getTicket(first)).description).toBe('…: ask Nora Beltrán, 55 1234 5678');
    expect((await getTicket(second)).description).toBe('Call …');
    await server.runDueJobs();
    const rows = await readAllRows(server.database);
    expect(listRowsContaining(rows, ['Quiroga', 'Zamudio'])).toEqual([]);
  });

  test("keeps a phone number that the text's author shares", async () => {
    const employee = await createTestMember(organization, 'employee', OTHER_PERSON);
    await changeProfile(resident, { phone: OTHER_PERSON.phone });
    const ticket = await createTestTicket(resident, { description: 'Nora Beltrán: 5512345678' });
    await sendAssignment(admin, ticket, { assigneeMemberId: employee.memberId });

    await eraseMember(organization, employee);

    expect((await getTicket(ticket)).description).toBe('…: 5512345678');
  });
});

describe('vendors', () => {
  const otherContact = {
    contactName: OTHER_PERSON.fullName,
    contactPhone: OTHER_PERSON.phone,
    notes: 'Ask for Nora Beltrán',
  };

  async function createLinkedVendor(body, members = [resident]) {
    const { id } = await createTestVendor(admin, body);
    for (const { memberId } of members)
      await admin.call('linkVendorMember', { params: { id, memberId } });
    return id;
  }

  async function eraseAndGetVendor(id) {
    await eraseMember(organization, resident);
    return admin.call('getVendor', { params: { id } });
  }

  test("clears the contact details that are the member's own", async () => {
    const id = await createLinkedVendor({
      contactName: 'ANA RUÍZ',
      contactEmail: resident.user.email,
      contactPhone: '5550100',
      notes: 'Ask for Ana Ruiz at 55 9876 5432, not Ana Ruizsánchez',
    });
    await changeProfile(resident, { phone: '5598765432' });

    expect(await eraseAndGetVendor(id)).toMatchObject({
      contactName: null,
      contactEmail: null,
      contactPhone: '5550100',
      notes: 'Ask for … at …, not Ana Ruizsánchez',
      members: [],
    });
  });

  test('keeps the contact person whose details the member took after being linked', async () => {
    const id = await createLinkedVendor(otherContact);
    await changeProfile(resident, OTHER_PERSON);
    expect(await eraseAndGetVendor(id)).toMatchObject(otherContact);
  });

  test('keeps the details that another linked member shares', async () => {
    for (const member of [resident, neighbor]) await changeProfile(member, OTHER_PERSON);
    const id = await createLinkedVendor(otherContact, [resident, neighbor]);
    expect(await eraseAndGetVendor(id)).toMatchObject(otherContact);
  });
});

describe('invitations', () => {
  const inviteOtherPerson = email =>
    admin.call('inviteMember', {
      body: { ...OTHER_PERSON, email, roleId: organization.roleIds.resident },
    });

  test('keeps an invitation whose name, address and phone the member took', async () => {
    const invitation = await inviteOtherPerson('nora@example.com');
    await changeProfile(resident, OTHER_PERSON);
    await resident.call('changeEmail', {
      body: { email: invitation.email, currentPassword: TEST_PASSWORD },
    });

    await eraseMember(organization, resident);

    expect(await admin.call('getMember', { params: { id: invitation.id } })).toEqual(invitation);
  });

  test('cancelling an invitation removes its address and phone', async () => {
    const { id, email } = await inviteOtherPerson('cancelled@example.com');
    await admin.call('removeMember', { params: { id } });

    const rows = listRowsContaining(await readAllRows(server.database), [organization.id]);
    expect(listRowsContaining(rows, [email, OTHER_PERSON.phone])).toEqual([]);
  });

  test('deleting an account clears its address from a cancelled invitation that still holds it', async () => {
    const { email } = resident.user;
    const { id } = await inviteOtherPerson();
    await admin.call('removeMember', { params: { id } });
    await server.database.updateTable('members').set({ email }).where('id', '=', id).execute();

    await eraseMember(organization, resident);

    expect(listRowsContaining(await readAllRows(server.database), [email])).toEqual([]);
  });
});
