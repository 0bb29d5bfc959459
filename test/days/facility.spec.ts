import { expect } from '@playwright/test';
import { fillFields, pressButton } from '../support/appPage';
import { configureSerialTests, test } from './fixtures';
import { postAndExportEntries, reportAndConfirmPayment } from './steps/accounting';
import { passMotion, scheduleAssembly } from './steps/assemblies';
import { endShift, startShift } from './steps/attendance';
import { exchangeMessages } from './steps/communication';
import { admitVisitorOnce, createPass } from './steps/gate';
import { closeIncident, reportIncident } from './steps/incidents';
import { addVendorWithContact, assignAndRepairLeak, reportLeak } from './steps/maintenance';
import {
  addLocation,
  addMember,
  addUnit,
  createOrganization,
  createRoleFromTemplate,
  reviewUnit,
  setOnDutyPhone,
} from './steps/onboarding';
import { planRound, reviewRound, walkRound } from './steps/rounds';
import { downloadCsv, expectText, openTab, waitForServiceWorker } from './steps/screen';
import { raiseSosAlert, resolveSosAlert } from './steps/sos';
import { monitorVocabulary } from './steps/vocabulary';

configureSerialTests();

const TYPE = 'Facility';
const UNIT = { term: 'Space', label: 'Dock 1' };

let adminPage, supervisorPage, guardPage, employeePage;
let accountantPage, ownerPage, residentPage, vendorPage;

const listSystemNotifications = page =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title, body }) => `${title} ${body}`);
  });

test("an administrator's day: a site, a space and the staff", async ({ production }) => {
  adminPage = await createOrganization(production, {
    fullName: 'Raúl Campos',
    name: 'Vallejo Depot',
    type: TYPE,
    modules: ['Accounts', 'Assemblies', 'Messages'],
  });
  await monitorVocabulary(TYPE, adminPage);
  await addUnit(adminPage, UNIT);
  await addLocation(adminPage, 'site', 'Main gate');
  await setOnDutyPhone(adminPage, '+1 202 555 0101');
  const addStaffMember = (fullName, options) =>
    addMember(production, adminPage, fullName, { ...options, 'Add site': 'Main gate' });
  supervisorPage = await addStaffMember('Sofía Vega', { Role: 'Supervisor' });
  guardPage = await addStaffMember('Iván Soto', { Role: 'Security' });
  employeePage = await addStaffMember('Miguel Torres', { Role: 'Employee', 'Add space': 'Dock 1' });
  await monitorVocabulary(TYPE, supervisorPage, guardPage, employeePage);
  await reviewUnit(adminPage, UNIT, 'Miguel Torres');

  await openTab(adminPage, 'Home');
  await expect(adminPage.getByText('Get started')).toHaveCount(0);
});

test("a supervisor's morning: a route and its schedule", async () => {
  await planRound(supervisorPage, 'Iván Soto');
});

test("a guard's day: check-in, a round by GPS and an incident", async () => {
  await startShift(guardPage);
  await walkRound(guardPage);
  await reportIncident(guardPage);
});

test('a gate that reloads offline keeps its passes, queued events and SOS', async () => {
  const code = await createPass(employeePage, 'Olga Reyes');
  await openTab(guardPage, 'Gate');
  await waitForServiceWorker(guardPage);
  await guardPage.waitForFunction(() => JSON.stringify(localStorage).includes('Olga Reyes'));

  await guardPage.context().setOffline(true);
  await guardPage.reload();
  await expectText(guardPage, 'Checking against the passes saved');
  await admitVisitorOnce(guardPage, code);
  await expectText(guardPage, '2 records are saved on this device');
  await guardPage.reload();
  await expectText(guardPage, '2 records are saved on this device');
  await fillFields(guardPage, { Code: code });
  await expectText(guardPage, /already used/);

  await raiseSosAlert(guardPage);
  await expectText(guardPage, 'Not yet delivered');
  await guardPage.reload();
  await expectText(guardPage, 'Not yet delivered');
  await expectText(guardPage, 'Call security');

  await guardPage.context().setOffline(false);
  await expectText(employeePage, 'This code has been used');
  await pressButton(supervisorPage, 'Acknowledge');
  await resolveSosAlert(supervisorPage, guardPage, 'Power cut at the gate');
});

test("an employee's day: a shift, a repair, and an SOS without the location permission", async () => {
  await startShift(employeePage);
  await reportLeak(employeePage, 'The dock drain leaks');
  await endShift(employeePage);

  await employeePage.context().clearPermissions();
  await employeePage.context().grantPermissions([]);
  await raiseSosAlert(employeePage);
  await expectText(employeePage, 'Alert sent');
  await expect
    .poll(() => listSystemNotifications(guardPage))
    .toContainEqual(expect.stringContaining('Miguel Torres'));
  await pressButton(guardPage, 'Acknowledge');
  await expectText(guardPage, 'Location unavailable');
  await resolveSosAlert(guardPage, employeePage, 'A pallet fell');
});

test("a supervisor's evening: the round, the incident and the gate log", async () => {
  await reviewRound(supervisorPage, 'Iván Soto');
  await closeIncident(supervisorPage, 'Iván Soto');

  await openTab(supervisorPage, 'Gate');
  await pressButton(supervisorPage, 'See all');
  expect(await downloadCsv(supervisorPage)).toContain('denied,already_used,pass,Olga Reyes');
});

test("an administrator adds the space's owner and resident, an accountant and a vendor", async ({
  production,
}) => {
  const addPerson = (fullName, options) => addMember(production, adminPage, fullName, options);
  await createRoleFromTemplate(adminPage, 'Accountant');
  accountantPage = await addPerson('Delia Ponce', { Role: 'Accountant' });
  ownerPage = await addPerson('Ramón Vallejo', { Role: 'Owner', 'Add space': 'Dock 1' });
  residentPage = await addPerson('Celia Rangel', { Role: 'Resident', 'Add space': 'Dock 1' });
  vendorPage = await addVendorWithContact(production, adminPage, 'Sara Herrera');
  await monitorVocabulary(TYPE, accountantPage, ownerPage, residentPage, vendorPage);
});

test("a vendor contact's day: an assigned repair, completed with a photo", async () => {
  await assignAndRepairLeak(adminPage, vendorPage);
});

test("an accountant's day: a charge, a payment and the export", async () => {
  await postAndExportEntries(accountantPage, UNIT, 'Rent');
});

test("a resident's day: the rent and a message", async () => {
  await reportAndConfirmPayment(residentPage, accountantPage);
  await exchangeMessages(residentPage, adminPage);
});

test("an owner's day: a pass and a vote", async () => {
  await createPass(ownerPage, 'Inés Duarte');
  await scheduleAssembly(adminPage, 'Resurface the yard');
  await passMotion(ownerPage, adminPage, UNIT);
});
