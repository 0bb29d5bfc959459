import { expect, type Page } from '@playwright/test';
import { pressButton, selectOption } from '../../support/appPage';
import { addMember, createRoleFromTemplate } from './onboarding';
import {
  attachPhoto,
  expectButton,
  expectHomeTiles,
  expectText,
  openMenuItem,
  pressButtons,
  submitForm,
} from './screen';

const VENDOR_NAME = 'Herrera Plumbing';

/** Resolves to the page of the vendor's contact. */
export async function addVendorWithContact(production, adminPage: Page, fullName) {
  await createRoleFromTemplate(adminPage, 'Vendor contact');
  const page = await addMember(production, adminPage, fullName, { Role: 'Vendor contact' });
  await openMenuItem(adminPage, 'Vendors');
  await pressButton(adminPage, 'New vendor');
  await submitForm(adminPage, { 'Company name': VENDOR_NAME, Service: 'Plumbing' });
  await selectOption(adminPage, 'Link a member', fullName);
  await expectButton(adminPage, `Remove: ${fullName}`);
  return page;
}

export async function reportLeak(page: Page, description) {
  await openMenuItem(page, 'Maintenance');
  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Plumbing', 'radio');
  await attachPhoto(page, 'leak');
  await submitForm(page, { Description: description }, 'Send report');
  await expectButton(page, 'Photo 1 of 1');
}

export async function assignAndRepairLeak(adminPage: Page, vendorPage: Page) {
  await expectHomeTiles(vendorPage, ['Maintenance']);
  await openMenuItem(adminPage, 'Maintenance');
  await pressButtons(adminPage, /Plumbing.*Open/, 'Assign');
  await pressButton(adminPage, 'Vendor', 'radio');
  await selectOption(adminPage, 'Vendor', VENDOR_NAME);
  await pressButton(adminPage, 'Assign');

  await pressButtons(vendorPage, /^1 \w+ assigned to you/, /^Plumbing.*Assigned/);
  await expect(
    vendorPage.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'),
  ).toBeAttached();
  await pressButton(vendorPage, 'Mark as done');
  await attachPhoto(vendorPage, 'repairedPipe');
  await submitForm(vendorPage, { Comment: 'Replaced the joint' }, 'Mark as done');
  await expectText(adminPage, 'Replaced the joint');
}
