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
