import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  ApiCaller,
  connectSocket,
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
  signUpUser,
} from '../support/api';

const server = setUpTestServer();
const NEW_PASSWORD = 'another long password';

function sendSignIn(email, details = {}) {
  return new ApiCaller(server.url).send('signIn', {
    body: { email, password: TEST_PASSWORD, ...details },
  });
}

async function signInOnDevice({ user }, deviceName) {
  return new ApiCaller(server.url, (await sendSignIn(user.email, { deviceName })).body.token);
}

test("personal data reaches the directory, and an invitation's phone stays until the user sets one", async () => {
  const organization = await createTestOrganization(server);
  const member = await createTestMember(organization, 'resident', { phone: '5511111111' });
  const getMember = () => organization.admin.call('getMember', { params: { id: member.memberId } });
  const socket = await connectSocket(member);

  await member.call('updateProfile', {
    body: { fullName: ' Ana  Peña ', phone: '', language: 'es' },
  });
  expect(await getMember()).toMatchObject({ fullName: 'Ana Peña', phone: '5511111111' });
  await member.call('updateProfile', {
    body: { phone: '+52 55 2222 2222', email: 'ignored@gatefold.test' },
  });
  const expectedDetails = {
    fullName: 'Ana Peña',
    phone: '+525522222222',
    email: member.user.email,
  };
  expect(await getMember()).toMatchObject(expectedDetails);
  expect((await member.call('getProfile')).user).toMatchObject({
    ...expectedDetails,
    language: 'es',
  });
  await expect.poll(() => socket.listEvents('profile.changed')).toHaveLength(2);
});

test('an invalid name or phone is refused', async () => {
  const user = await signUpUser(server);
  expectFieldError(
    await user.send('updateProfile', { body: { fullName: ' ' } }),
    'fullName',
    'required',
  );
  expectFieldError(
    await user.send('updateProfile', { body: { phone: 'abc' } }),
    'phone',
    'invalid_phone',
  );
});

test('changing the e-mail address needs the password and a free address, and voids a reset code', async () => {
  const [caller, other] = await runConcurrently(2, () => signUpUser(server));
  const email = `${randomUUID()}@gatefold.test`;
  const sendChange = body =>
    caller.send('changeEmail', { body: { email, currentPassword: TEST_PASSWORD, ...body } });
  await caller.call('requestPasswordReset', { body: { email: caller.user.email } });
  await server.runDueJobs();
  const [code] = /[2-9A-Z]{4} [2-9A-Z]{4}/.exec(server.mailer.listMails(caller.user.email)[0].text);

  expectError(await sendChange({ currentPassword: 'wrong' }), 422, 'current_password_incorrect');
  expectError(await sendChange({ email: other.user.email }), 409, 'email_taken');
  expect((await sendChange()).body.email).toBe(email);
  expect((await sendSignIn(email)).status).toBe(200);
  expectError(await sendSignIn(caller.user.email), 401, 'invalid_credentials');
  expectError(
    await caller.send('resetPassword', { body: { email, code, password: NEW_PASSWORD } }),
    422,
    'reset_code_invalid',
  );
});

test('changing the password revokes only the other sessions', async () => {
  const caller = await signUpUser(server);
  const tablet = await signInOnDevice(caller, 'Tablet');
  await caller.call('changePassword', {
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  });

  expect((await caller.send('getProfile')).status).toBe(200);
  expectError(await tablet.send('getProfile'), 401, 'unauthenticated');
  expectError(await sendSignIn(caller.user.email), 401, 'invalid_credentials');
  expect((await sendSignIn(caller.user.email, { password: NEW_PASSWORD })).status).toBe(200);
});

test('returns 429 after 10 wrong current passwords', async () => {
  const caller = await signUpUser(server);
  const sendChange = currentPassword =>
    caller.send('changePassword', { body: { currentPassword, newPassword: NEW_PASSWORD } });
  await runConcurrently(10, () => sendChange('wrong'));
  expectError(await sendChange(TEST_PASSWORD), 429, 'rate_limited');
});

test('a user lists and revokes their own sessions only', async () => {
  const [caller, other] = await runConcurrently(2, () =>
    signUpUser(server, { deviceName: 'Phone' }),
  );
  const laptop = await signInOnDevice(caller, 'Laptop');
  const socket = await connectSocket(await signInOnDevice(caller, 'Tablet'));
  const { items } = await caller.call('listSessions');
  expect(items.map(item => [item.deviceName, item.isCurrent])).toEqual([
    ['Tablet', false],
    ['Laptop', false],
    ['Phone', true],
  ]);

  const params = { id: items[0].id };
  expectError(await other.send('revokeSession', { params }), 404, 'not_found');
  await caller.call('revokeSession', { params });
  await expect.poll(() => socket.connected).toBe(false);
  expect((await laptop.call('listSessions')).items).toHaveLength(2);

  await caller.call('revokeOtherSessions');
  expectError(await laptop.send('getProfile'), 401, 'unauthenticated');
  expect((await caller.call('listSessions')).items).toMatchObject([{ isCurrent: true }]);
});
