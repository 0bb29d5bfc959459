import {
  createTestMember,
  expect,
  fillFields,
  findText,
  pressButton,
  selectOption,
  test,
} from '../support/e2e';
import { createTestHousehold } from '../support/household';
import { choosePhotos, waitForUploads } from '../support/photos';

test('a ticket with two photos is reported, assigned and completed with a photo', async ({
  server,
  openApp,
}) => {
  const { organization, admin, resident } = await createTestHousehold(server);
  const employee = await createTestMember(organization, 'employee', { fullName: 'Miguel Torres' });

  const residentPage = await openApp(resident, { path: '/maintenance' });
  await pressButton(residentPage, 'Report a problem');
  await pressButton(residentPage, 'Electrical', 'radio');
  await fillFields(residentPage, { Description: 'The hall light is out' });
  await choosePhotos(residentPage, 'darkLamp', 'stain');
  await waitForUploads(residentPage, 2);
  await pressButton(residentPage, 'Send report');

  const adminPage = await openApp(admin, { path: '/maintenance' });
  await adminPage.getByRole('button', { name: /Electrical.*A-3.*Open/ }).click();
  await pressButton(adminPage, 'Assign');
  await selectOption(adminPage, 'Employee', 'Miguel Torres');
  await pressButton(adminPage, 'Assign');
  await expect(findText(residentPage, 'Assigned to Miguel Torres')).toBeVisible();

  const employeePage = await openApp(employee);
  await findText(employeePage, '1 ticket assigned to you').click();
  await expect(employeePage.getByRole('radio', { name: 'Assigned to me 1' })).toBeChecked();
  await employeePage.getByRole('button', { name: /Electrical.*Assigned/ }).click();
  await expect(
    employeePage.getByRole('button', { name: /^Photo \d of 2/ }).locator('img'),
  ).toHaveCount(2);
  await pressButton(employeePage, 'Mark as done');
  await fillFields(employeePage, { Comment: 'Replaced the bulb' });
  await choosePhotos(employeePage, 'litLamp');
  await waitForUploads(employeePage, 1);
  await pressButton(employeePage, 'Mark as done');

  await expect(findText(residentPage, 'Replaced the bulb')).toBeVisible();
  await expect(residentPage.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});
