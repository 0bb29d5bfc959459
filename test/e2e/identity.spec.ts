import { DAY_MS } from '@gatefold/contract';
import { TEST_PASSWORD } from '../../dev/testLogins';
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

async function submitSignIn(page, email, password = TEST_PASSWORD) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

test('a new user signs up, stays signed in after a reload, and signs out', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, 'Create an account');
  await fillFields(page, {
    'Full name': 'Nora Paz',
    'E-mail': 'nora@gatefold.test',
    Password: 'short',
  });
  await pressButton(page, 'Sign up');
  await expect(findText(page, 'Use at least 8 characters.')).toBeVisible();

  await fillFields(page, { Password: TEST_PASSWORD });
  await pressButton(page, 'Sign up');
  await expect(findText(page, 'Welcome, Nora Paz')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');
  await expect(findText(page, 'Welcome back')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/gatefold\.token|Nora/);
});

test('a user resets a forgotten password with the mailed code', async ({ server, openApp }) => {
  const { user } = await signUpUser(server);
  const page = await openApp(null);
  await submitSignIn(page, user.email, 'wrong password');
  await expect(findText(page, 'The e-mail or the password is not correct.')).toBeVisible();

  await pressButton(page, 'Forgot password?');
  await fillFields(page, { 'E-mail': user.email });
  await pressButton(page, 'Send code');
  await expect.poll(() => server.mailer.listMails(user.email)).toHaveLength(1);
  const [code] = /^\w{4} \w{4}$/m.exec(server.mailer.listMails(user.email)[0].text);
  await fillFields(page, { Code: code, 'New password': 'a new password' });
  await pressButton(page, 'Change password');

  await expect(findText(page, 'Welcome back')).toBeVisible();
  await submitSignIn(page, user.email, 'a new password');
  await expect(findText(page, `Welcome, ${user.fullName}`)).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ server, openApp }) => {
  const resident = await createTestMember(await createTestOrganization(server), 'resident');
  const page = await openApp(null, { path: '/visitors/new' });
  await submitSignIn(page, resident.user.email);
  await expect(page.getByRole('heading', { name: 'New pass' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an expired session asks for the password and returns to Home', async ({
  server,
  openApp,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await openApp(admin);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await server.database
    .updateTable('sessions')
    .set({ lastActiveAt: new Date(Date.now() - 91 * DAY_MS) })
    .where('userId', '=', admin.user.id)
    .execute();
  await page.reload();
  await expect(findText(page, 'Your session has expired')).toBeVisible();
  await submitSignIn(page, admin.user.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a request with no answer times out after 15 s and keeps the input', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/sign-in', () => undefined);
  await submitSignIn(page, 'nora@gatefold.test');
  await expect(findText(page, 'The server took too long to answer. Try again.')).toBeVisible({
    timeout: 40_000,
  });
  await expect(page.getByLabel('E-mail')).toHaveValue('nora@gatefold.test');
});
