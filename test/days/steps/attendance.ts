import { expect, type Page } from '@playwright/test';
import { pressButton } from '../../support/appPage';
import { confirmAction } from '../../support/confirmAction';
import { downloadCsv, expectButton, openMenuItem, openTab } from './screen';

export async function startShift(page: Page) {
  await openMenuItem(page, 'Check-in');
  await pressButton(page, 'Check in');
  await expectButton(page, 'Check out');
}

export async function endShift(employeePage: Page) {
  await openTab(employeePage, 'Check-in');
  await confirmAction(employeePage, 'Check out');
  await expectButton(employeePage, 'Check in');
}

export async function expectTimesheetRow(managerPage: Page, expectedText) {
  await openMenuItem(managerPage, 'Check-in');
  await pressButton(managerPage, /Timesheet/);
  expect(await downloadCsv(managerPage)).toContain(expectedText);
}
