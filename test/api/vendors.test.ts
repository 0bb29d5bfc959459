import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  setUpTestServer,
} from '../support/api';
import {
  createTestTicket,
  createTestVendor,
  listTicketIds,
  sendAssignment,
  sendTicketStatus,
} from '../support/maintenance';
import { listPushes } from '../support/notifications';

const server = setUpTestServer();
let organization, admin, contact, params;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  admin = organization.admin;
  contact = await createTestMember(
    organization,
    { permissions: { maintenance: 'write' } },
    { fullName: 'Pablo Herrera' },
  );
  params = { id: (await createTestVendor(admin)).id };
  await admin.call('linkVendorMember', { params: { ...params, memberId: contact.memberId } });
});

const sendArchiveState = isArchived => admin.send('updateVendor', { params, body: { isArchived } });

const listVendorNames = async query =>
  (await admin.call('listVendors', { query })).items.map(vendor => vendor.name);

async function createVendorTicket(vendorId = params.id) {
  return (await sendAssignment(admin, await createTestTicket(admin), { vendorId })).body;
}

test('edits, searches and deletes vendors', async () => {
  await createTestVendor(admin, { name: 'Cumbre', serviceType: 'Elevators' });
  expect(
    await admin.call('updateVendor', { params, body: { contactPhone: '+1 (202) 555-0171' } }),
  ).toMatchObject({ name: 'Herrera Plumbing', contactPhone: '+12025550171' });
  expectFieldError(
    await admin.send('updateVendor', { params, body: { contactPhone: 'soon' } }),
    'contactPhone',
    'invalid_phone',
  );
  expect(await listVendorNames()).toEqual(['Cumbre', 'Herrera Plumbing']);
  expect(await listVendorNames({ search: 'elev' })).toEqual(['Cumbre']);

  await admin.call('deleteVendor', { params });
  expect(await listVendorNames()).toEqual(['Cumbre']);
});

test("a linked member is notified of, sees and works on that vendor's tickets only", async () => {
  const ticket = await createVendorTicket();
  const otherTicket = await createVendorTicket((await createTestVendor(admin)).id);
  await createTestTicket(admin);

  expect(await listPushes(server, contact, 'maintenance.')).toMatchObject([
    { recordId: ticket.id },
  ]);
  expect(await listTicketIds(contact)).toEqual([ticket.id]);
  expect(await listTicketIds(contact, { vendorId: otherTicket.vendorId })).toEqual([]);
  expect(await admin.call('getVendor', { params })).toMatchObject({
    activeTicketCount: 1,
    members: [{ fullName: 'Pablo Herrera' }],
  });
  expect((await sendTicketStatus(contact, ticket, 'in_progress')).status).toBe(200);
  expectError(await sendTicketStatus(contact, otherTicket, 'in_progress'), 404, 'not_found');

  await admin.call('unlinkVendorMember', { params: { ...params, memberId: contact.memberId } });
  expect(await listTicketIds(contact)).toEqual([]);
});

test('a vendor with tickets cannot be deleted, and is archived once they are finished', async () => {
  const ticket = await createVendorTicket();
  expectError(await sendArchiveState(true), 409, 'vendor_has_active_tickets');
  await sendTicketStatus(contact, ticket, 'done');
  expectError(await admin.send('deleteVendor', { params }), 409, 'vendor_has_history');

  await sendArchiveState(true);
  expect(await listVendorNames()).toEqual([]);
  expect(await listVendorNames({ isArchived: true })).toEqual(['Herrera Plumbing']);
  expect(await listTicketIds(contact)).toEqual([]);
  expect(await createVendorTicket()).toMatchObject({ code: 'not_found' });

  await sendArchiveState(false);
  expect(await listTicketIds(contact)).toEqual([ticket.id]);
});

test('of a concurrent assignment and archiving, one succeeds', async () => {
  const ticket = await createTestTicket(admin);
  const responses = await Promise.all([
    sendAssignment(admin, ticket, { vendorId: params.id }),
    sendArchiveState(true),
  ]);
  expect(responses.filter(response => response.status === 200)).toHaveLength(1);
});

test('disabling the module ends vendor assignments and access', async () => {
  await createVendorTicket();
  await admin.call('updateOrganization', { body: { modules: ['maintenance'] } });
  expect(await listTicketIds(contact)).toEqual([]);
  expect(await createVendorTicket()).toMatchObject({ code: 'module_disabled' });
});

test('linking needs maintenance admin and an eligible member without a vendor', async () => {
  const { id } = await createTestVendor(admin);
  const editor = await createTestMember(organization, {
    permissions: { vendors: 'write', maintenance: 'write' },
  });
  const { admin: foreignAdmin } = await createTestOrganization(server);
  const sendLink = (caller, { memberId }) =>
    caller.send('linkVendorMember', { params: { id, memberId } });

  expectError(await sendLink(editor, editor), 403, 'permission_denied');
  expectError(await sendLink(admin, contact), 409, 'vendor_member_taken');
  expectError(await sendLink(admin, admin), 422, 'vendor_member_ineligible');
  expectError(await sendLink(admin, foreignAdmin), 404, 'not_found');
  expectError(await sendLink(foreignAdmin, foreignAdmin), 404, 'not_found');
  expectError(await foreignAdmin.send('getVendor', { params }), 404, 'not_found');
});
