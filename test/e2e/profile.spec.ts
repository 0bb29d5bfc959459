import { TEST_PASSWORD } from '../../dev/testLogins';
import { confirmAction } from '../support/confirmAction';
import {
  createTestMember,
  createTestOrganization,
  expect,
  fillFields,
  findText,
  pressButton,
  signUpUser,
  test,
} from '../support/e2e';

test('a user changes personal data, theme and language, which survive a reload', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signUpUser(server));
  await pressButton(page, 'Profile');
  await pressButton(page, /Personal data/);
  await fillFields(page, { 'Full name': 'Ana Peña', Phone: '+52 55 1234 5678' });
  await pressButton(page, 'Save');
  await expect(findText(page, '+52 55 1234 5678')).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton(page, 'Español', 'radio');
  await expect(findText(page, 'Datos personales')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Oscuro' })).toBeChecked();
  await expect(findText(page, 'Ana Peña')).toBeVisible();
});

test('a user signs out another device and changes the password', async ({ server, openApp }) => {
  const caller = await signUpUser(server);
  const { email } = caller.user;
  await caller.call('signIn', {
    body: { email, password: TEST_PASSWORD, deviceName: 'Old tablet' },
  });
  const page = await openApp(caller, { path: '/profile' });
  await pressButton(page, 'Signed-in devices');
  await confirmAction(page, /^Sign out( Old tablet)?$/);
  await expect(findText(page, 'Old tablet')).toBeHidden();

  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  const password = 'another long password';
  await fillFields(page, { 'Current password': 'wrong', 'New password': password });
  await pressButton(page, 'Save');
  await expect(findText(page, 'This is not your current password.')).toBeVisible();
  await fillFields(page, { 'Current password': TEST_PASSWORD });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Password changed.')).toBeVisible();
  expect((await caller.send('signIn', { body: { email, password } })).status).toBe(200);
});

test('a member leaves, and the only administrator is told to name a successor', async ({
  server,
  openApp,
}) => {
  const organization = await createTestOrganization(server);
  const outcomes = [
    [await createTestMember(organization, 'resident'), 'Join with an invite code'],
    [organization.admin, 'Los Encinos needs an administrator.'],
  ];
  for (const [caller, expectedText] of outcomes) {
    const page = await openApp(caller, { path: '/profile' });
    await confirmAction(page, /^Leave/);
    await expect(findText(page, expectedText)).toBeVisible();
  }
});

test('a deletion request is withdrawn, made again and completed', async ({ server, openApp }) => {
  const organization = await createTestOrganization(server);
  const page = await openApp(await createTestMember(organization, 'resident'), {
    path: '/profile',
  });
  await pressButton(page, 'Delete my data');
  await confirmAction(page, 'Request deletion');
  await pressButton(page, 'Withdraw request');
  await confirmAction(page, 'Request deletion');
  await expect(findText(page, 'Your account and data will be deleted by')).toBeVisible();

  const adminPage = await openApp(organization.admin);
  await pressButton(adminPage, /1 data deletion request/);
  await confirmAction(adminPage, 'Delete their data');
  await expect(findText(adminPage, 'Nobody has asked to delete their data.')).toBeVisible();
  await expect(findText(page, 'Welcome back')).toBeVisible();
});
