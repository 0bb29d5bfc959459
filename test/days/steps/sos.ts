import type { Page } from '@playwright/test';
import { pressButton } from '../../support/appPage';
import { expectText, openTab, submitForm } from './screen';

export async function raiseSosAlert(page: Page) {
  await openTab(page, 'Home');
  await pressButton(page, /^SOS Emergency/);
}

/** The responder has acknowledged the alert. */
export async function resolveSosAlert(responderPage: Page, senderPage: Page, note) {
  await pressButton(responderPage, 'On the way');
  await expectText(senderPage, /is on the way/);
  await pressButton(responderPage, 'Resolve');
  await submitForm(responderPage, { 'What happened?': note }, 'Resolve');
  await expectText(senderPage, note);
  await pressButton(senderPage, 'Done');
}
