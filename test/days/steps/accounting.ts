import { expect, type Page } from '@playwright/test';
import { pressButton, selectOption } from '../../support/appPage';
import { confirmAction } from '../../support/confirmAction';
import { attachPhoto, downloadCsv, expectText, openTab, pressButtons, submitForm } from './screen';

/** Leaves a debt of 60.00. */
export async function postAndExportEntries(accountantPage: Page, unit, description) {
  await openTab(accountantPage, 'Accounts');
  await pressButton(accountantPage, 'Add charge');
  await selectOption(accountantPage, unit.term, unit.label);
  await submitForm(accountantPage, { Amount: '100', Description: description });
  await pressButton(accountantPage, 'Record payment');
  await selectOption(accountantPage, unit.term, unit.label);
  await submitForm(accountantPage, { Amount: '40' });

  await pressButton(accountantPage, /^Export entries/);
  const csv = await downloadCsv(accountantPage);
  expect(csv).toContain(`${unit.label},charge,${description},-100.00`);
  expect(csv).toContain(`${unit.label},payment,Payment,40.00`);
}

export async function reportAndConfirmPayment(payerPage: Page, accountantPage: Page) {
  await openTab(payerPage, 'Home');
  await pressButtons(payerPage, /You owe 60\.00/, 'Report a payment', 'Use it');
  await attachPhoto(payerPage, 'receipt');
  await pressButton(payerPage, 'Send for review');
  await openTab(accountantPage, 'Home');
  await pressButtons(accountantPage, /1 payment to review/, /60\.00.*In review/);
  await confirmAction(accountantPage, 'Confirm payment');
  await expectText(payerPage, 'You are up to date');
}
