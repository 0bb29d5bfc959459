import type { Page } from '@playwright/test';
import { pressButton, selectOption } from '../../support/appPage';
import { GATE_POSITION } from '../fixtures';
import { expectButton, expectText, openTab, pressButtons, submitForm } from './screen';

const FENCE_POSITION = { ...GATE_POSITION, latitude: 19.434 };

export async function planRound(supervisorPage: Page, guardName) {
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
  await selectOption(supervisorPage, 'Guard', guardName);
  await pressButton(supervisorPage, 'Save');
  await expectButton(supervisorPage, new RegExp(`22:00.*${guardName}`));
}

export async function walkRound(guardPage: Page) {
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
}

export async function reviewRound(supervisorPage: Page, guardName) {
  await openTab(supervisorPage, 'Rounds');
  await pressButtons(supervisorPage, /^(1 Completed|Completed.*1)$/, /Perimeter.*Completed/);
  await expectText(supervisorPage, `${guardName} · 2 of 2 checkpoints`);
}
