import { expect } from '@playwright/test';
import { pressButton } from '../support/appPage';
import { confirmAction } from '../support/confirmAction';
import { configureSerialTests, test } from './fixtures';
import { postAndExportEntries, reportAndConfirmPayment } from './steps/accounting';
import { passMotion, scheduleAssembly } from './steps/assemblies';
import { endShift, expectTimesheetRow, startShift } from './steps/attendance';
import { exchangeMessages, publishAnnouncement, readAnnouncement } from './steps/communication';
import { admitVisitorOnce, admitWalkIn, createPass, logAndHandOverParcel } from './steps/gate';
import { addVendorWithContact, assignAndRepairLeak, reportLeak } from './steps/maintenance';
import {
  addLocation,
  addMember,
  addUnit,
  buildEmail,
  createOrganization,
  createRoleFromTemplate,
  enableModules,
  setOnDutyPhone,
  waitForMailText,
} from './steps/onboarding';
import { addAreaWithApproval, bookAndApproveArea } from './steps/reservations';
import { planRound, reviewRound, walkRound } from './steps/rounds';
import {
  expectButton,
  expectHomeTiles,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  readClipboard,
  submitForm,
} from './steps/screen';
import { raiseSosAlert, resolveSosAlert } from './steps/sos';
import { monitorVocabulary } from './steps/vocabulary';

configureSerialTests();

const TYPE = 'Residential community';
const UNIT = { term: 'Unit', label: 'A-3' };

let adminPage, residentPage, guardPage, ownerPage;
let accountantPage, employeePage, supervisorPage, vendorPage;

test('a new community admits its first visitor once', async ({ production }) => {
  adminPage = await createOrganization(production, {
    fullName: 'Laura Méndez',
    name: 'Los Encinos',
    type: TYPE,
  });
  await addUnit(adminPage, UNIT);
  residentPage = await addMember(production, adminPage, 'María Gómez', {
    Role: 'Resident',
    'Add unit': 'A-3',
  });
  guardPage = await addMember(production, adminPage, 'Carlos Díaz', { Role: 'Security' });
  await monitorVocabulary(TYPE, adminPage, residentPage, guardPage);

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

test("an administrator's day: more modules, people, an area, news and an assembly", async ({
  production,
}) => {
  await enableModules(adminPage, ['Vendors', 'Rounds', 'Check-in']);
  await addLocation(adminPage, 'building', 'Tower A');
  await setOnDutyPhone(adminPage, '+1 202 555 0100');
  await createRoleFromTemplate(adminPage, 'Accountant');
  accountantPage = await addMember(production, adminPage, 'Irene Solís', { Role: 'Accountant' });
  ownerPage = await addMember(production, adminPage, 'Ana Ruiz', {
    Role: 'Owner',
    'Add unit': 'A-3',
  });
  employeePage = await addMember(production, adminPage, 'Tomás Ibarra', {
    Role: 'Employee',
    'Add building': 'Tower A',
  });
  supervisorPage = await addMember(production, adminPage, 'Lucía Mora', { Role: 'Supervisor' });
  vendorPage = await addVendorWithContact(production, adminPage, 'Hugo Herrera');
  await monitorVocabulary(
    TYPE,
    accountantPage,
    ownerPage,
    employeePage,
    supervisorPage,
    vendorPage,
  );

  await addAreaWithApproval(adminPage, 'Clubhouse');
  await publishAnnouncement(adminPage);
  await scheduleAssembly(adminPage, 'Repaint the towers');
  await expectButton(ownerPage, /^Annual assembly/);
});

test("an accountant's day: a charge, a payment and the export", async () => {
  await expectHomeTiles(accountantPage, ['Accounts', 'Announcements']);
  await postAndExportEntries(accountantPage, UNIT, 'Dues');
});

test("an owner's day: the balance, a reported payment and a vote", async () => {
  await reportAndConfirmPayment(ownerPage, accountantPage);
  await passMotion(ownerPage, adminPage, UNIT);
});

test("a guard's day: a walk-in, an exit and a parcel with a photo", async () => {
  await pressButton(guardPage, 'Clear');
  await admitWalkIn(guardPage, residentPage, UNIT);
  await pressButtons(guardPage, 'Visitors on site', 'Log exit: Marta Peña');
  await logAndHandOverParcel(guardPage, residentPage, UNIT);
});

test("a supervisor's day: a route, its schedule and the guard's round", async () => {
  await planRound(supervisorPage, 'Carlos Díaz');
  await walkRound(guardPage);
  await reviewRound(supervisorPage, 'Carlos Díaz');
});

test("a resident's day: news, a booking, a repair, a message and an SOS", async ({
  production,
}) => {
  await readAnnouncement(residentPage);
  await bookAndApproveArea(residentPage, adminPage, 'Clubhouse');
  await reportLeak(residentPage, 'The sink leaks');
  await exchangeMessages(residentPage, adminPage);

  await raiseSosAlert(residentPage);
  await pressButton(guardPage, 'Acknowledge');
  await expectText(guardPage, /Within 8\sm/);
  await expect
    .poll(() => production.sms.messages)
    .toContainEqual(
      expect.objectContaining({ to: '+12025550100', text: expect.stringContaining('A-3') }),
    );
  await resolveSosAlert(guardPage, residentPage, 'Fall on the stairs');
});

test("a vendor contact's day: an assigned repair, completed with a photo", async () => {
  await assignAndRepairLeak(adminPage, vendorPage);
});

test("an employee's day: check-in, news and check-out", async () => {
  await startShift(employeePage);
  await readAnnouncement(employeePage);
  await endShift(employeePage);
  await expectTimesheetRow(supervisorPage, 'Tomás Ibarra,Tower A');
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
