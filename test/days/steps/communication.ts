import type { Page } from '@playwright/test';
import { pressButton } from '../../support/appPage';
import {
  expectButton,
  expectText,
  openMenuItem,
  openTab,
  pressButtons,
  submitForm,
} from './screen';

const ANNOUNCEMENT = { Title: 'Water off on Friday', Message: 'From 9 to 12.' };

export async function publishAnnouncement(adminPage: Page) {
  await openMenuItem(adminPage, 'Announcements');
  await pressButton(adminPage, 'New announcement');
  await submitForm(adminPage, ANNOUNCEMENT, 'Publish');
  await expectButton(adminPage, ANNOUNCEMENT.Title);
}

export async function readAnnouncement(page: Page) {
  await openTab(page, 'Home');
  await pressButton(page, new RegExp(`^${ANNOUNCEMENT.Title}`));
  await expectText(page, ANNOUNCEMENT.Message);
}

export async function exchangeMessages(memberPage: Page, adminPage: Page) {
  await openMenuItem(memberPage, 'Messages');
  await pressButton(memberPage, /^New (message|conversation)/);
  await submitForm(memberPage, { Subject: 'Parking', Message: 'Is a bay free?' }, 'Send');
  await openTab(adminPage, 'Home');
  await pressButtons(adminPage, '1 unread conversation', /Parking.*Is a bay free/);
  await submitForm(adminPage, { Message: 'Number 14 is free.' }, 'Send');
  await expectText(memberPage, 'Number 14 is free.');
}
