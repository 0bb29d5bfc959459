import { confirmAction } from '../support/confirmAction';
import {
  createTestMember,
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createTestTicket, createTestVendor, listTicketIds } from '../support/maintenance';

test('a vendor is created, edited, archived and deleted', async ({ server, openApp }) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin, { path: '/vendors' });

  await pressButton(page, 'New vendor');
  await fillFields(page, { 'Company name': 'Cumbre', Service: 'Elevators' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit');
  await fillFields(page, { Phone: '+1 202 555 0172' });
  await pressButton(page, 'Save');
  await expect(findText(page, '+1 202 555 0172')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();

  await confirmAction(page, 'Archive');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await confirmAction(page, 'Delete');
  await expect(findText(page, 'No vendors yet.')).toBeVisible();
  expect((await admin.call('listVendors', { query: { isArchived: true } })).items).toEqual([]);
});

test("a ticket assigned to a vendor shows on the vendor's screen and to its linked member", async ({
  server,
  openApp,
}) => {
  const organization = await createTestOrganization(server);
  const contact = await createTestMember(
    organization,
    { permissions: { maintenance: 'write' } },
    { fullName: 'Pablo Herrera' },
  );
  const vendor = await createTestVendor(organization.admin);
  const ticket = await createTestTicket(organization.admin);
  const page = await openApp(organization.admin, { path: `/maintenance/${ticket.id}` });

  await pressButton(page, 'Assign');
  await pressButton(page, 'Vendor', 'radio');
  await selectOption(page, 'Vendor', vendor.name);
  await pressButton(page, 'Assign');
  await expect(findText(page, `Assigned to ${vendor.name}`)).toBeVisible();

  await page.goto(`/vendors/${vendor.id}`);
  await expect(findText(page, ticket.description)).toBeVisible();
  await selectOption(page, 'Link a member', 'Pablo Herrera');
  await expect(page.getByRole('button', { name: 'Remove: Pablo Herrera' })).toBeVisible();
  expect(await listTicketIds(contact)).toEqual([ticket.id]);
});
