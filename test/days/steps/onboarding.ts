import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { fillFields, pressButton, selectOption } from '../../support/appPage';
import {
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  submitForm,
} from './screen';

export const buildEmail = fullName =>
  `${fullName.normalize('NFD').replace(/\W/g, '').toLowerCase()}@gatefold.test`;

/** The first match of `pattern` in the mail that the SMTP server has received for `fullName`. */
export async function waitForMailText(production, fullName, pattern) {
  const readMailText = () =>
    production.smtp
      .listMails(buildEmail(fullName))
      .map(mail => mail.text)
      .join('\n');
  await expect.poll(readMailText).toMatch(pattern);
  return pattern.exec(readMailText())[0];
}

async function signUpUser(page: Page, fullName) {
  await pressButton(page, 'Create an account');
  await submitForm(
    page,
    { 'Full name': fullName, 'E-mail': buildEmail(fullName), Password: TEST_PASSWORD },
    'Sign up',
  );
}

/** Resolves to the administrator's page. `modules` are enabled besides those proposed for `type`. */
export async function createOrganization(production, { fullName, name, type, modules = [] }) {
  const page = await production.openPage();
  await signUpUser(page, fullName);
  await pressButton(page, 'Create organization');
  await pressButton(page, new RegExp(`^${type}`), 'radio');
  for (const module of modules)
    await page.getByRole('switch', { name: module, exact: true }).check();
  await submitForm(page, { Name: name }, 'Create organization');
  await expectText(page, 'Get started · 0 of 4');
  return page;
}

export async function addUnit(adminPage: Page, { term, label }) {
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, new RegExp(`Add your ${term.toLowerCase()}s`), 'Add one');
  await submitForm(adminPage, { 'Name or number': label }, /^(Add|Save)$/);
  await expectButton(adminPage, label);
}

export async function addLocation(adminPage: Page, locationTerm, name) {
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, new RegExp(`Add your ${locationTerm}s`), 'Use my position');
  await expect(adminPage.getByRole('textbox', { name: 'Position' })).toHaveValue(
    '19.432608, -99.133209',
  );
  await submitForm(adminPage, { Name: name });
  await pressButton(adminPage, new RegExp(`Add your ${locationTerm}s.*Done`));
  await expectButton(adminPage, name);
}

export async function setOnDutyPhone(adminPage: Page, phone) {
  await openTab(adminPage, 'Home');
  await pressButton(adminPage, /Set the on-duty phone/);
  await submitForm(adminPage, { 'On-duty phone': phone });
  await expect(adminPage.getByRole('dialog')).toHaveCount(0);
  // The row is marked as done, or the finished checklist is gone.
  await expect(
    adminPage.getByRole('button', { name: /Set the on-duty phone(?!.*Done)/ }),
  ).toHaveCount(0);
}

export async function createRoleFromTemplate(adminPage: Page, template) {
  await openMenuItem(adminPage, 'Roles');
  await pressButton(adminPage, 'New role');
  await pressButton(adminPage, template, 'radio');
  await pressButton(adminPage, 'Save');
  await expectButton(adminPage, template);
}

/**
 * Invites a person, who signs up from the mailed link and is approved. `optionsByLabel` fills the
 * invitation's pickers. Resolves to the new member's page.
 */
export async function addMember(production, adminPage: Page, fullName, optionsByLabel) {
  await openTab(adminPage, 'Members');
  await pressButton(adminPage, 'Invite a person');
  await fillFields(adminPage, { 'E-mail': buildEmail(fullName) });
  for (const [label, option] of Object.entries(optionsByLabel))
    await selectOption(adminPage, label, option);
  await pressButton(adminPage, 'Send invitation');

  const path = await waitForMailText(production, fullName, /http\S+\/join\S+/);
  const page = await production.openPage({ path });
  await signUpUser(page, fullName);
  await pressButton(page, 'Ask to join');
  await expectText(page, 'Waiting for approval');
  await pressButton(adminPage, 'Approve');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return page;
}

/** Opens the unit's own screen, which lists `fullName`, and the spreadsheet import. */
export async function reviewUnit(adminPage: Page, unit, fullName) {
  await openMenuItem(adminPage, 'Settings');
  await pressButtons(adminPage, new RegExp(`^${unit.term}s`), new RegExp(`^${unit.label}`));
  await expectButton(adminPage, fullName);
  await openTab(adminPage, 'Members');
  await pressButtons(adminPage, 'More actions', /^Paste from a spreadsheet/);
  await expectText(adminPage, new RegExp(`^${unit.term}$`));
}

export async function enableModules(adminPage: Page, modules) {
  await openMenuItem(adminPage, 'Settings');
  for (const name of modules) {
    await pressButton(adminPage, name, 'switch');
    await expect(adminPage.getByRole('switch', { name, exact: true })).toBeChecked();
  }
}
