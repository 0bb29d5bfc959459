import type { Page } from '@playwright/test';
import { fillFields, findText, pressButton, selectOption } from '../../support/appPage';
import { waitForUploads } from '../../support/photos';
import {
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  submitForm,
} from './screen';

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

export async function admitWalkIn(guardPage: Page, hostPage: Page, unit) {
  await openTab(hostPage, 'Home');
  await pressButton(guardPage, /Visitor without a pass/);
  await selectOption(guardPage, unit.term, unit.label);
  await pressButton(guardPage, 'Ask first', 'radio');
  await submitForm(guardPage, { 'Visitor name': 'Luis Ortega' }, 'Ask the host');
  await pressButton(hostPage, 'Let in');
  await pressButton(guardPage, 'Allow entry');
}

export async function logAndHandOverParcel(guardPage: Page, recipientPage: Page, unit) {
  const parcelRow = new RegExp(`${unit.label} · DHL.*Waiting`);
  await openMenuItem(guardPage, 'Deliveries');
  await pressButton(guardPage, 'Log parcel');
  await selectOption(guardPage, unit.term, unit.label);
  await pressButton(guardPage, 'DHL', 'radio');
  await pressButton(guardPage, 'Camera');
  await guardPage.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await pressButton(guardPage, 'Take photo');
  await waitForUploads(guardPage, 1);
  await pressButtons(guardPage, 'Log and notify', 'Done');
  await pressButtons(recipientPage, /^1 parcel waiting/, parcelRow);
  await expectButton(recipientPage, 'Photo 1 of 1');

  await pressButtons(guardPage, parcelRow, /^Hand over/);
  await submitForm(guardPage, { 'Collected by': 'Rosa Gómez' }, /^Hand over/);
  await expectText(recipientPage, /Rosa Gómez/);
}
