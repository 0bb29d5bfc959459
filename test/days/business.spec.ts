import { pressButton, selectOption } from '../support/appPage';
import { createEquipmentSender } from '../support/gate';
import { configureSerialTests, test } from './fixtures';
import { postAndExportEntries, reportAndConfirmPayment } from './steps/accounting';
import { passMotion, scheduleAssembly } from './steps/assemblies';
import { endShift, expectTimesheetRow, startShift } from './steps/attendance';
import { publishAnnouncement, readAnnouncement } from './steps/communication';
import { admitVisitorOnce, admitWalkIn, createPass, logAndHandOverParcel } from './steps/gate';
import { closeIncident, reportIncident } from './steps/incidents';
import { addVendorWithContact, assignAndRepairLeak, reportLeak } from './steps/maintenance';
import {
  addLocation,
  addMember,
  addUnit,
  createOrganization,
  createRoleFromTemplate,
  reviewUnit,
} from './steps/onboarding';
import { addAreaWithApproval, bookAndApproveArea } from './steps/reservations';
import {
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  readClipboard,
  submitForm,
} from './steps/screen';
import { monitorVocabulary } from './steps/vocabulary';

configureSerialTests();

const TYPE = 'Business';
const UNIT = { term: 'Department', label: 'Sales' };

let adminPage, employeePage, vendorPage, guardPage;
let supervisorPage, accountantPage, ownerPage, residentPage;

test('a new business adds a department, a site and a person in each role', async ({
  production,
}) => {
  adminPage = await createOrganization(production, {
    fullName: 'Diego Luna',
    name: 'Norte Software',
    type: TYPE,
    modules: ['Vendors', 'Integrations', 'Accounts', 'Assemblies', 'Incidents'],
  });
  await monitorVocabulary(TYPE, adminPage);
  await addUnit(adminPage, UNIT);
  await addLocation(adminPage, 'site', 'Head office');
  await createRoleFromTemplate(adminPage, 'Accountant');
  const addPerson = (fullName, options) => addMember(production, adminPage, fullName, options);
  const department = { 'Add department': 'Sales' };
  const site = { 'Add site': 'Head office' };
  employeePage = await addPerson('Elena Peña', { Role: 'Employee', ...department, ...site });
  await reviewUnit(adminPage, UNIT, 'Elena Peña');
  ownerPage = await addPerson('Julia Norte', { Role: 'Employee', ...department });
  residentPage = await addPerson('Bruno Salas', { Role: 'Resident', ...department });
  guardPage = await addPerson('Óscar Rey', { Role: 'Security', ...site });
  supervisorPage = await addPerson('Paula Cano', { Role: 'Supervisor' });
  accountantPage = await addPerson('Félix Lara', { Role: 'Accountant' });
  vendorPage = await addVendorWithContact(production, adminPage, 'Pablo Herrera');
  await monitorVocabulary(TYPE, employeePage, ownerPage, residentPage, guardPage);
  await monitorVocabulary(TYPE, supervisorPage, accountantPage, vendorPage);
});

test("an administrator's day: a new owner, a room, news, a card and its reader", async () => {
  await openTab(adminPage, 'Members');
  await pressButtons(adminPage, /^Julia Norte/, /^Edit/);
  await selectOption(adminPage, 'Role', 'Owner');
  await pressButton(adminPage, 'Save');
  await expectText(adminPage, 'Saved');
  await addAreaWithApproval(adminPage, 'Meeting room');
  await publishAnnouncement(adminPage);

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
  await openTab(guardPage, 'Gate');
  await admitVisitorOnce(guardPage, code);
  await reportLeak(employeePage, 'The kitchen pipe leaks');
  await endShift(employeePage);
});

test("a guard's day: a walk-in, a parcel and an incident", async () => {
  await pressButton(guardPage, 'Clear');
  await admitWalkIn(guardPage, employeePage, UNIT);
  await logAndHandOverParcel(guardPage, employeePage, UNIT);
  await reportIncident(guardPage);
});

test("a supervisor's day: an incident and the timesheet", async () => {
  await closeIncident(supervisorPage, 'Óscar Rey');
  await expectTimesheetRow(supervisorPage, 'Elena Peña,Head office');
});

test("a vendor contact's day: an assigned repair, completed with a photo", async () => {
  await assignAndRepairLeak(adminPage, vendorPage);
});

test("a resident's day: news and a booking", async () => {
  await readAnnouncement(residentPage);
  await bookAndApproveArea(residentPage, adminPage, 'Meeting room');
});

test("an accountant's day: a charge, a payment and the export", async () => {
  await postAndExportEntries(accountantPage, UNIT, 'Licenses');
});

test("an owner's day: a reported payment and a vote", async () => {
  await reportAndConfirmPayment(ownerPage, accountantPage);
  await scheduleAssembly(adminPage, 'Open a second office');
  await passMotion(ownerPage, adminPage, UNIT);
});
