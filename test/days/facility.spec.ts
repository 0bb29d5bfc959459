import { expect } from '@playwright/test';
import { fillFields, pressButton, selectOption } from '../support/appPage';
import { configureSerialTests, GATE_POSITION, test } from './fixtures';
import {
  addLocation,
  addMember,
  addUnit,
  createOrganization,
  setOnDutyPhone,
} from './steps/onboarding';
import {
  downloadCsv,
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  submitForm,
  waitForServiceWorker,
} from './steps/screen';
import {
  admitVisitorOnce,
  attachPhoto,
  createPass,
  raiseSosAlert,
  resolveSosAlert,
  startShift,
} from './steps/tasks';

configureSerialTests();

const FENCE_POSITION = { ...GATE_POSITION, latitude: 19.434 };

let adminPage, supervisorPage, guardPage, employeePage;

const listSystemNotifications = page =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title, body }) => `${title} ${body}`);
  });

test("an administrator's day: a site, a space and the staff", async ({ production }) => {
  adminPage = await createOrganization(production, {
    fullName: 'Raúl Campos',
    name: 'Vallejo Depot',
    type: 'Facility',
  });
  await addUnit(adminPage, 'space', 'Dock 1');
  await addLocation(adminPage, 'site', 'Main gate');
  await setOnDutyPhone(adminPage, '+1 202 555 0101');
  const addStaffMember = (fullName, options) =>
    addMember(production, adminPage, fullName, { ...options, 'Add site': 'Main gate' });
  supervisorPage = await addStaffMember('Sofía Vega', { Role: 'Supervisor' });
  guardPage = await addStaffMember('Iván Soto', { Role: 'Security' });
  employeePage = await addStaffMember('Miguel Torres', { Role: 'Employee', 'Add space': 'Dock 1' });

  await openTab(adminPage, 'Home');
  await expect(adminPage.getByText('Get started')).toHaveCount(0);
});

test("a supervisor's morning: a route and its schedule", async () => {
  await openTab(supervisorPage, 'Rounds');
  await pressButton(supervisorPage, 'New route');
  for (const [name, { latitude, longitude }] of [
    ['Gate house', GATE_POSITION],
    ['North fence', FENCE_POSITION],
  ]) {
    await pressButton(supervisorPage, 'Add checkpoint');
    await submitForm(
      supervisorPage,
      { 'Checkpoint name': name, Position: `${latitude}, ${longitude}` },
      'Done',
    );
  }
  await submitForm(supervisorPage, { 'Route name': 'Perimeter' });
  await pressButton(supervisorPage, 'Add schedule');
  await selectOption(supervisorPage, 'Guard', 'Iván Soto');
  await pressButton(supervisorPage, 'Save');
  await expectButton(supervisorPage, /22:00.*Iván Soto/);
});

test("a guard's day: check-in, a round by GPS and an incident", async () => {
  await startShift(guardPage);
  await openTab(guardPage, 'Rounds');
  await guardPage
    .getByRole('button', { name: /Perimeter/ })
    .last()
    .click();
  await pressButton(guardPage, 'Start round');
  await expectText(guardPage, '1 of 2 checkpoints');
  await guardPage.context().setGeolocation(FENCE_POSITION);
  await expectText(guardPage, 'Every checkpoint is done');
  await pressButtons(guardPage, 'Finish round', 'Done');

  await openMenuItem(guardPage, 'Incidents');
  await pressButton(guardPage, 'Report incident');
  await pressButton(guardPage, 'Other', 'radio');
  await attachPhoto(guardPage, 'fence');
  await submitForm(guardPage, { 'What happened?': 'The fence is cut' }, 'Send report');
  await expectButton(guardPage, 'Photo 1 of 1');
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

test("an employee's SOS arrives without the location permission", async () => {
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
  await openTab(supervisorPage, 'Rounds');
  await pressButtons(supervisorPage, /^(1 Completed|Completed.*1)$/, /Perimeter.*Completed/);
  await expectText(supervisorPage, 'Iván Soto · 2 of 2 checkpoints');

  await openMenuItem(supervisorPage, 'Incidents');
  await pressButtons(supervisorPage, /Other.*Iván Soto/, 'Close incident');
  await submitForm(supervisorPage, { Resolution: 'Fence repaired' }, 'Close incident');
  await expectButton(supervisorPage, 'Reopen incident');

  await openTab(supervisorPage, 'Gate');
  await pressButton(supervisorPage, 'See all');
  expect(await downloadCsv(supervisorPage)).toContain('denied,already_used,pass,Olga Reyes');
});
