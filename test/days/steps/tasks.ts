import type { Page } from '@playwright/test';
import { fillFields, findText, pressButton } from '../../support/appPage';
import { choosePhotos, waitForUploads } from '../../support/photos';
import { expectButton, expectText, openMenuItem, openTab, submitForm } from './screen';

/** Resolves to the code as the screen shows it. */
export async function createPass(hostPage: Page, visitorName) {
  await openMenuItem(hostPage, 'Visitors');
  await pressButton(hostPage, 'New pass');
  await submitForm(hostPage, { 'Visitor name': visitorName }, 'Create pass');
  await expectButton(hostPage, 'Share pass');
  return findText(hostPage, /^[2-9A-HJ-NP-Z]{4} [2-9A-HJ-NP-Z]{4}$/).textContent();
}

/** Allows the entry, then checks that the gate refuses the same code. */
export async function admitVisitorOnce(guardPage: Page, code) {
  await fillFields(guardPage, { Code: code });
  await pressButton(guardPage, 'Allow entry');
  await expectText(guardPage, '1 on site');
  await fillFields(guardPage, { Code: code });
  await expectText(guardPage, /already used/);
}

export async function attachPhoto(page: Page, illustrationName) {
  await choosePhotos(page, illustrationName);
  await waitForUploads(page, 1);
}

export async function reportLeak(page: Page, description) {
  await openMenuItem(page, 'Maintenance');
  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Plumbing', 'radio');
  await attachPhoto(page, 'leak');
  await submitForm(page, { Description: description }, 'Send report');
  await expectButton(page, 'Photo 1 of 1');
}

export async function startShift(page: Page) {
  await openMenuItem(page, 'Check-in');
  await pressButton(page, 'Check in');
  await expectButton(page, 'Check out');
}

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
