import { expect, type Page } from '@playwright/test';
import { pressButton } from '../../support/appPage';
import { confirmAction } from '../../support/confirmAction';
import { expectText, openMenuItem, openTab, pressButtons, submitForm } from './screen';

export async function scheduleAssembly(adminPage: Page, motion) {
  await openMenuItem(adminPage, 'Assemblies');
  await pressButton(adminPage, 'New assembly');
  await submitForm(
    adminPage,
    { Title: 'Annual assembly', Venue: 'Main hall', Agenda: 'Budget' },
    'Schedule and notify owners',
  );
  await pressButton(adminPage, 'Add a motion');
  await submitForm(adminPage, { Motion: motion });
}

/** `adminPage` shows the assembly, and the owner's unit is the only one. */
export async function passMotion(ownerPage: Page, adminPage: Page, unit) {
  await openTab(ownerPage, 'Home');
  await pressButtons(ownerPage, /^Annual assembly/, 'Confirm attendance');
  await expectText(adminPage, `1 of 1 ${unit.term.toLowerCase()}`);
  await confirmAction(adminPage, 'Open assembly');
  await confirmAction(adminPage, 'Open vote');
  await pressButton(ownerPage, 'Yes', 'radio');
  await expect(ownerPage.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await confirmAction(adminPage, 'Close vote');
  await expectText(ownerPage, /^Passed$/);
}
