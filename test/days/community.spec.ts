import { addDays, getLocalDate } from '@gatefold/server/utils/calendar';
import { expect } from '@playwright/test';
import { fillFields, pressButton, selectOption } from '../support/appPage';
import { confirmAction } from '../support/confirmAction';
import { waitForUploads } from '../support/photos';
import { configureSerialTests, test } from './fixtures';
import {
  addMember,
  addUnit,
  buildEmail,
  createOrganization,
  createRoleFromTemplate,
  setOnDutyPhone,
  waitForMailText,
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
import {
  admitVisitorOnce,
  attachPhoto,
  createPass,
  raiseSosAlert,
  reportLeak,
  resolveSosAlert,
} from './steps/tasks';

configureSerialTests();

let adminPage, residentPage, guardPage, ownerPage, accountantPage;

test('a new community admits its first visitor once', async ({ production }) => {
  adminPage = await createOrganization(production, {
    fullName: 'Laura Méndez',
    name: 'Los Encinos',
    type: 'Residential community',
  });
  await addUnit(adminPage, 'unit', 'A-3');
  residentPage = await addMember(production, adminPage, 'María Gómez', {
    Role: 'Resident',
    'Add unit': 'A-3',
  });
  guardPage = await addMember(production, adminPage, 'Carlos Díaz', { Role: 'Security' });

  const code = await createPass(residentPage, 'Marta Peña');
  await pressButton(residentPage, 'Share pass');
  await expectText(residentPage, 'Invitation copied');
  const [path] = /http\S+/.exec(await readClipboard(residentPage));
  const visitorPage = await production.openPage({ path });
  await expectText(visitorPage, code);
  await visitorPage.close();

  await openTab(guardPage, 'Gate');
  await admitVisitorOnce(guardPage, code);
  await expectText(residentPage, 'This code has been used');
});

test("an administrator's day: people, an area, an announcement and an assembly", async ({
  production,
}) => {
  await setOnDutyPhone(adminPage, '+1 202 555 0100');
  await createRoleFromTemplate(adminPage, 'Accountant');
  accountantPage = await addMember(production, adminPage, 'Irene Solís', { Role: 'Accountant' });
  ownerPage = await addMember(production, adminPage, 'Ana Ruiz', {
    Role: 'Owner',
    'Add unit': 'A-3',
  });

  await openMenuItem(adminPage, 'Settings');
  await pressButtons(adminPage, /^Common areas/, 'New area');
  await pressButton(adminPage, /approval/i, 'switch');
  await submitForm(adminPage, { Name: 'Clubhouse' });
  await expectButton(adminPage, 'Clubhouse');

  await openMenuItem(adminPage, 'Announcements');
  await pressButton(adminPage, 'New announcement');
  await submitForm(
    adminPage,
    { Title: 'Water off on Friday', Message: 'From 9 to 12.' },
    'Publish',
  );
  await expectButton(adminPage, 'Water off on Friday');

  await openMenuItem(adminPage, 'Assemblies');
  await pressButton(adminPage, 'New assembly');
  await submitForm(
    adminPage,
    { Title: 'Annual assembly', Venue: 'Clubhouse', Agenda: 'Budget' },
    'Schedule and notify owners',
  );
  await pressButton(adminPage, 'Add a motion');
  await submitForm(adminPage, { Motion: 'Repaint the towers' });
  await expectButton(ownerPage, /^Annual assembly/);
});

test("an accountant's day: a charge, a payment and the export", async () => {
  await expectHomeTiles(accountantPage, ['Accounts', 'Announcements']);
  await openTab(accountantPage, 'Accounts');
  await pressButton(accountantPage, 'Add charge');
  await selectOption(accountantPage, 'Unit', 'A-3');
  await submitForm(accountantPage, { Amount: '100', Description: 'Dues' });
  await pressButton(accountantPage, 'Record payment');
  await selectOption(accountantPage, 'Unit', 'A-3');
  await submitForm(accountantPage, { Amount: '40' });

  await pressButton(accountantPage, /^Export entries/);
  const csv = await downloadCsv(accountantPage);
  expect(csv).toContain('A-3,charge,Dues,-100.00');
  expect(csv).toContain('A-3,payment,Payment,40.00');
});

test("an owner's day: the balance, a reported payment and a vote", async () => {
  await pressButtons(ownerPage, /You owe 60\.00/, 'Report a payment', 'Use it');
  await attachPhoto(ownerPage, 'receipt');
  await pressButton(ownerPage, 'Send for review');
  await openTab(accountantPage, 'Home');
  await pressButtons(accountantPage, /1 payment to review/, /Ana Ruiz.*In review/);
  await confirmAction(accountantPage, 'Confirm payment');
  await expectText(ownerPage, 'You are up to date');

  await openTab(ownerPage, 'Home');
  await pressButtons(ownerPage, /^Annual assembly/, 'Confirm attendance');
  await expectText(adminPage, /1 of 1 unit/);
  await confirmAction(adminPage, 'Open assembly');
  await confirmAction(adminPage, 'Open vote');
  await pressButton(ownerPage, 'Yes', 'radio');
  await expect(ownerPage.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await confirmAction(adminPage, 'Close vote');
  await expectText(ownerPage, /^Passed$/);
});

test("a guard's day: a walk-in, an exit and a parcel with a photo", async () => {
  await openTab(residentPage, 'Home');
  await pressButtons(guardPage, 'Clear', /Visitor without a pass/);
  await selectOption(guardPage, 'Unit', 'A-3');
  await pressButton(guardPage, 'Ask first', 'radio');
  await submitForm(guardPage, { 'Visitor name': 'Luis Ortega' }, 'Ask the host');
  await pressButton(residentPage, 'Let in');
  await pressButtons(guardPage, 'Allow entry', 'Visitors on site', 'Log exit: Marta Peña');

  await openMenuItem(guardPage, 'Deliveries');
  await pressButton(guardPage, 'Log parcel');
  await selectOption(guardPage, 'Unit', 'A-3');
  await pressButton(guardPage, 'DHL', 'radio');
  await pressButton(guardPage, 'Camera');
  await guardPage.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await pressButton(guardPage, 'Take photo');
  await waitForUploads(guardPage, 1);
  await pressButtons(guardPage, 'Log and notify', 'Done');
  await pressButtons(residentPage, /^1 parcel waiting/, /A-3 · DHL.*Waiting/);
  await expectButton(residentPage, 'Photo 1 of 1');

  await pressButtons(guardPage, /A-3 · DHL.*Waiting/, /^Hand over/);
  await submitForm(guardPage, { 'Collected by': 'Rosa Gómez' }, /^Hand over/);
  await expectText(residentPage, /Rosa Gómez/);
});

test("a resident's day: news, a booking, a repair, a message and an SOS", async ({
  production,
}) => {
  await openTab(residentPage, 'Home');
  await pressButton(residentPage, /^Water off on Friday/);
  await expectText(residentPage, 'From 9 to 12.');

  await openMenuItem(residentPage, 'Reservations');
  await pressButtons(residentPage, /^Clubhouse/, 'Go to a date');
  await fillFields(residentPage, {
    Date: addDays(getLocalDate(new Date(), 'America/Mexico_City'), 3),
  });
  await pressButton(residentPage, '18:00–19:00, Free', 'checkbox');
  await pressButtons(residentPage, 'Continue', 'Send request');
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, '1 booking to approve', 'Approve');
  await expectText(residentPage, /^Confirmed$/);

  await reportLeak(residentPage, 'The sink leaks');

  await openMenuItem(residentPage, 'Messages');
  await pressButton(residentPage, /^New (message|conversation)/);
  await submitForm(residentPage, { Subject: 'Parking', Message: 'Is a space free?' }, 'Send');
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, '1 unread conversation', /^María Gómez.*Parking/);
  await submitForm(adminPage, { Message: 'Number 14 is free.' }, 'Send');
  await expectText(residentPage, 'Number 14 is free.');

  await raiseSosAlert(residentPage);
  await pressButton(guardPage, 'Acknowledge');
  await expectText(guardPage, /Within 8 m/);
  await expect
    .poll(() => production.sms.messages)
    .toContainEqual(
      expect.objectContaining({ to: '+12025550100', text: expect.stringContaining('A-3') }),
    );
  await resolveSosAlert(guardPage, residentPage, 'Fall on the stairs');
});

test('a resident resets the password on a new device and has their data deleted', async ({
  production,
}) => {
  const email = buildEmail('María Gómez');
  const page = await production.openPage();
  await pressButton(page, 'Forgot password?');
  await submitForm(page, { 'E-mail': email }, 'Send code');
  const code = await waitForMailText(production, 'María Gómez', /^\w{4} \w{4}$/m);
  await submitForm(page, { Code: code, 'New password': 'a new password' }, 'Change password');
  await expectText(page, 'Welcome back');
  await submitForm(page, { 'E-mail': email, Password: 'a new password' }, 'Sign in');

  await openMenuItem(page, 'Profile');
  await pressButton(page, 'Delete my data');
  await confirmAction(page, 'Request deletion');
  await openTab(adminPage, 'Home');
  await pressButton(adminPage, /1 data deletion request/);
  await confirmAction(adminPage, 'Delete their data');
  await expectText(page, 'Welcome back');

  await openMenuItem(adminPage, 'Audit log');
  await expectText(adminPage, 'Completed a deletion request');
});
