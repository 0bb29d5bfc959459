import type { Page } from '@playwright/test';
import { pressButton } from '../../support/appPage';
import { attachPhoto, expectButton, openMenuItem, pressButtons, submitForm } from './screen';

export async function reportIncident(page: Page) {
  await openMenuItem(page, 'Incidents');
  await pressButton(page, 'Report incident');
  await pressButton(page, 'Other', 'radio');
  await attachPhoto(page, 'fence');
  await submitForm(page, { 'What happened?': 'The fence is cut' }, 'Send report');
  await expectButton(page, 'Photo 1 of 1');
}

export async function closeIncident(supervisorPage: Page, reporterName) {
  await openMenuItem(supervisorPage, 'Incidents');
  await pressButtons(supervisorPage, new RegExp(`Other.*${reporterName}`), 'Close incident');
  await submitForm(supervisorPage, { Resolution: 'Fence repaired' }, 'Close incident');
  await expectButton(supervisorPage, 'Reopen incident');
}
