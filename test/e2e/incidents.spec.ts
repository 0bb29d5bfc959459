import { createTestMember, expect, fillFields, findText, pressButton, test } from '../support/e2e';
import { createTestHousehold } from '../support/household';

test('a resident reports an incident and the supervisor closes it with a resolution', async ({
  server,
  openApp,
}) => {
  const { organization, resident } = await createTestHousehold(server);
  const supervisorPage = await openApp(await createTestMember(organization, 'supervisor'), {
    path: '/incidents',
  });
  const residentPage = await openApp(resident, { path: '/incidents' });

  await pressButton(residentPage, 'Report incident');
  await pressButton(residentPage, 'Theft', 'radio');
  await pressButton(residentPage, 'High', 'radio');
  await fillFields(residentPage, { 'What happened?': 'My bicycle is gone' });
  await pressButton(residentPage, 'Send report');
  await pressButton(residentPage, 'Add comment');
  await fillFields(residentPage, { Comment: 'It is blue' });
  await pressButton(residentPage, 'Add comment');

  await supervisorPage.getByRole('button', { name: /Theft.*High.*Ana Ruiz/ }).click();
  await expect(findText(supervisorPage, 'It is blue')).toBeVisible();
  await pressButton(supervisorPage, 'Close incident');
  await supervisorPage.getByRole('dialog').getByRole('button', { name: 'Close incident' }).click();
  await expect(findText(supervisorPage, 'This is required.')).toBeVisible();
  await fillFields(supervisorPage, { Resolution: 'Found in the storeroom' });
  await pressButton(supervisorPage, 'Close incident');

  await expect(findText(residentPage, 'Found in the storeroom')).toBeVisible();
  await expect(residentPage.getByRole('button', { name: 'Reopen incident' })).toHaveCount(0);
});

async function submitIncident(page) {
  await pressButton(page, 'Accident', 'radio');
  await fillFields(page, { 'What happened?': 'A fall on the stairs' });
  await pressButton(page, 'Send report');
}

test('a partly filled incident form sends an SOS without a question', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createTestHousehold(server);
  const page = await openApp(resident, { path: '/incidents/new' });

  await fillFields(page, { 'What happened?': 'Someone is forcing the door' });
  await pressButton(page, 'Send SOS');
  await expect(findText(page, 'Alert sent')).toBeVisible();
  expect((await admin.call('listSosAlerts')).items).toMatchObject([
    { memberId: resident.memberId, status: 'open' },
  ]);
});

test('an incident opened from an SOS alert links back to the alert', async ({
  server,
  openApp,
}) => {
  const { admin, resident } = await createTestHousehold(server);
  const { id } = await resident.call('createSosAlert', { body: { trigger: 'screen' } });
  await admin.call('updateSosAlert', { params: { id }, body: { status: 'acknowledged' } });
  const path = `/sos/alerts/${id}`;
  const page = await openApp(admin, { path });

  await pressButton(page, 'Open an incident');
  await submitIncident(page);
  await pressButton(page, 'Opened from an SOS alert');
  await expect(page).toHaveURL(path);
});

test('an incident opened from a checkpoint links back to the round run', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestHousehold(server);
  const route = await admin.call('createRoundRoute', {
    body: { name: 'Perimeter', checkpoints: [{ name: 'Gate', lat: 19.4, lng: -99.1 }] },
  });
  const { id } = await admin.call('createRoundRun', { body: { routeId: route.id } });
  const page = await openApp(admin, {
    path: `/incidents/new?roundRunId=${id}&checkpointIndex=0&lat=19.4&lng=-99.1`,
  });

  await submitIncident(page);
  await expect(page.getByLabel('Map of where the incident happened')).toBeVisible();
  await page.getByRole('button', { name: /Opened during a round.*Checkpoint 1/ }).click();
  await expect(page).toHaveURL(`/rounds/history/${id}`);
});
