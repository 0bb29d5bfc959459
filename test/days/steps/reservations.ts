import { addDays, getLocalDate } from '@gatefold/server/utils/calendar';
import type { Page } from '@playwright/test';
import { fillFields, pressButton } from '../../support/appPage';
import {
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  submitForm,
} from './screen';

export async function addAreaWithApproval(adminPage: Page, name) {
  await openMenuItem(adminPage, 'Settings');
  await pressButtons(adminPage, /^Common areas/, 'New area');
  await pressButton(adminPage, /approval/i, 'switch');
  await submitForm(adminPage, { Name: name });
  await expectButton(adminPage, name);
}

export async function bookAndApproveArea(memberPage: Page, adminPage: Page, name) {
  const timeZone = await memberPage.evaluate(
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  await openMenuItem(memberPage, 'Reservations');
  await pressButtons(memberPage, new RegExp(`^${name}`), 'Go to a date');
  await fillFields(memberPage, { Date: addDays(getLocalDate(new Date(), timeZone), 3) });
  await pressButton(memberPage, '18:00–19:00, Free', 'checkbox');
  await pressButtons(memberPage, 'Continue', 'Send request');
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, '1 booking to approve', 'Approve');
  await expectText(memberPage, /^Confirmed$/);
}
