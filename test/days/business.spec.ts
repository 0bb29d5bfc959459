import { expect } from '@playwright/test';
import { pressButton, selectOption } from '../support/appPage';
import { confirmAction } from '../support/confirmAction';
import { createEquipmentSender } from '../support/gate';
import { configureSerialTests, test } from './fixtures';
import {
  addLocation,
  addMember,
  addUnit,
  createOrganization,
  createRoleFromTemplate,
} from './steps/onboarding';
import {
  downloadCsv,
  expectButton,
  expectHomeTiles,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  readClipboard,
  submitForm,
} from './steps/screen';
import { admitVisitorOnce, attachPhoto, createPass, reportLeak, startShift } from './steps/tasks';

configureSerialTests();

let adminPage, employeePage, vendorPage;

test("an administrator's day: a site, staff, a vendor, a card and its reader", async ({
  production,
}) => {
  adminPage = await createOrganization(production, {
    fullName: 'Diego Luna',
    name: 'Norte Software',
    type: 'Business',
    modules: ['Maintenance', 'Vendors', 'Access', 'Integrations'],
  });
  await addUnit(adminPage, 'department', 'Sales');
  await addLocation(adminPage, 'site', 'Head office');
  await createRoleFromTemplate(adminPage, 'Vendor contact');
  employeePage = await addMember(production, adminPage, 'Elena Peña', {
    Role: 'Employee',
    'Add department': 'Sales',
    'Add site': 'Head office',
  });
  vendorPage = await addMember(production, adminPage, 'Pablo Herrera', { Role: 'Vendor contact' });

  await openMenuItem(adminPage, 'Vendors');
  await pressButton(adminPage, 'New vendor');
  await submitForm(adminPage, { 'Company name': 'Herrera Plumbing', Service: 'Plumbing' });
  await selectOption(adminPage, 'Link a member', 'Pablo Herrera');
  await expectButton(adminPage, 'Remove: Pablo Herrera');

  await openMenuItem(adminPage, 'Access');
  await pressButtons(adminPage, /^Access points/, 'New access point');
  await submitForm(adminPage, { Name: 'Lobby door' });
  await pressButtons(adminPage, 'Back', 'New credential');
  await selectOption(adminPage, 'Holder', 'Elena Peña');
  await pressButton(adminPage, 'Lobby door', 'checkbox');
  await submitForm(adminPage, { 'Card number': '1392146' });
  await expectButton(adminPage, '1392146');

  await openMenuItem(adminPage, 'Integrations');
  await pressButton(adminPage, 'New integration');
  await selectOption(adminPage, 'Access point', 'Lobby door');
  await submitForm(adminPage, { Name: 'Lobby reader' }, 'Register and show key');
  await pressButton(adminPage, 'Copy key');
  await expectText(adminPage, 'Copied');
  const sendAsReader = createEquipmentSender(
    new URL(adminPage.url()).origin,
    await readClipboard(adminPage),
  );
  await pressButton(adminPage, 'Done');
  await sendAsReader('decideAccess', { body: { kind: 'card', value: '1392146', direction: 'in' } });
  await expectText(adminPage, /Allowed/);
});

test("an employee's day: check-in, a visitor, a repair and check-out", async () => {
  await startShift(employeePage);
  const code = await createPass(employeePage, 'Nora Paz');
  await openMenuItem(adminPage, 'Gate');
  await admitVisitorOnce(adminPage, code);
  await reportLeak(employeePage, 'The kitchen pipe leaks');

  await openTab(employeePage, 'Check-in');
  await confirmAction(employeePage, 'Check out');
  await expectButton(employeePage, 'Check in');
  await openMenuItem(adminPage, 'Check-in');
  await pressButton(adminPage, /Timesheet/);
  expect(await downloadCsv(adminPage)).toContain('Elena Peña,Head office');
});

test("a vendor contact's day: an assigned repair, completed with a photo", async () => {
  await expectHomeTiles(vendorPage, ['Maintenance']);
  await openMenuItem(adminPage, 'Maintenance');
  await pressButtons(adminPage, /Plumbing.*Open/, 'Assign');
  await pressButton(adminPage, 'Vendor', 'radio');
  await selectOption(adminPage, 'Vendor', 'Herrera Plumbing');
  await pressButton(adminPage, 'Assign');

  await pressButtons(vendorPage, /^1 \w+ assigned to you/, /^Plumbing.*Assigned/);
  await expect(
    vendorPage.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'),
  ).toBeAttached();
  await pressButton(vendorPage, 'Mark as done');
  await attachPhoto(vendorPage, 'repairedPipe');
  await submitForm(vendorPage, { Comment: 'Replaced the joint' }, 'Mark as done');
  await expectText(adminPage, 'Replaced the joint');
});
