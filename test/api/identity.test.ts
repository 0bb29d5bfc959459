import { DAY_MS, MINUTE_MS } from '@gatefold/contract';
import { describe, expect, test, vi } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  ApiCaller,
  connectSocket,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
  signUpUser,
} from '../support/api';

const server = setUpTestServer();

const sendSignIn = (email, password, caller = new ApiCaller(server.url)) =>
  caller.send('signIn', { body: { email, password } });

describe('sessions', () => {
  test('signs in with any letter case and spacing of the address', async () => {
    const { user } = await signUpUser(server, {
      email: ' Ana.Ruiz@Gatefold.test ',
      fullName: ' Ana  Ruiz',
    });
    expect(user).toMatchObject({ email: 'ana.ruiz@gatefold.test', fullName: 'Ana Ruiz' });
    const response = await sendSignIn('ANA.RUIZ@gatefold.test', TEST_PASSWORD);
    expect(response.status).toBe(200);
    expect(response.body).toEqual({ token: expect.any(String), user });
    expect(user).not.toHaveProperty('passwordHash');
  });

  test('stores the password as Argon2id and the token as a hash', async () => {
    const { user, token } = await signUpUser(server);
    const row = await server.database
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id')
      .selectAll()
      .where('users.id', '=', user.id)
      .executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(token);
  });

  test('returns 409 email_taken for a second account with one address', async () => {
    const caller = await signUpUser(server);
    const response = await caller.send('signUp', {
      body: { email: caller.user.email, password: TEST_PASSWORD, fullName: 'Second' },
    });
    expectFieldError(response, 'email', 'email_taken', 409);
  });

  test('gives a wrong password and an unknown address the same answer', async () => {
    const { user } = await signUpUser(server);
    const response = await sendSignIn(user.email, 'wrong password');
    expectError(response, 401, 'invalid_credentials');
    expect((await sendSignIn('unknown@gatefold.test', 'wrong password')).body).toEqual(
      response.body,
    );
  });

  test('limits concurrent wrong passwords to 10 per account and client address', async () => {
    const caller = await signUpUser(server);
    const responses = await runConcurrently(15, () =>
      sendSignIn(caller.user.email, 'wrong password', caller),
    );
    expect(responses.filter(response => response.status === 401)).toHaveLength(10);

    const limitedResponse = await sendSignIn(caller.user.email, TEST_PASSWORD, caller);
    expectError(limitedResponse, 429, 'rate_limited');
    expect(Number(limitedResponse.headers.get('retry-after'))).toBeGreaterThan(800);
    expect((await sendSignIn(caller.user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('does not count correct passwords toward the limit', async () => {
    const caller = await signUpUser(server);
    for (let index = 0; index < 12; index++)
      expect((await sendSignIn(caller.user.email, TEST_PASSWORD, caller)).status).toBe(200);
  });

  test('sign-out revokes that session only and closes its socket', async () => {
    const caller = await signUpUser(server);
    const otherDevice = new ApiCaller(
      server.url,
      (await sendSignIn(caller.user.email, TEST_PASSWORD)).body.token,
    );
    const [socket, otherSocket] = [await connectSocket(caller), await connectSocket(otherDevice)];
    await caller.call('signOut');

    expectError(await caller.send('getProfile'), 401, 'unauthenticated');
    await vi.waitFor(() => expect(socket.connected).toBe(false));
    await expect(connectSocket(caller)).rejects.toThrow('unauthenticated');
    expect((await otherDevice.send('getProfile')).status).toBe(200);
    expect(otherSocket.connected).toBe(true);
  });

  test('expires a session after 90 idle days, counting a socket as activity', async () => {
    const caller = await signUpUser(server);
    server.clock.advanceTime(90 * DAY_MS);
    (await connectSocket(caller)).close();
    server.clock.advanceTime(90 * DAY_MS);
    expect((await caller.send('getProfile')).status).toBe(200);
    server.clock.advanceTime(90 * DAY_MS + 1);
    expectError(await caller.send('getProfile'), 401, 'session_expired');
  });
});

describe('password reset', () => {
  async function requestResetCode(caller) {
    await caller.call('requestPasswordReset', { body: { email: caller.user.email } });
    await server.runDueJobs();
    return /^\w{4} \w{4}$/m.exec(server.mailer.listMails(caller.user.email).at(-1).text)[0];
  }

  const sendReset = (caller, code) =>
    caller.send('resetPassword', {
      body: { email: caller.user.email, code, password: 'a new password' },
    });

  test('accepts the mailed code once and revokes every session', async () => {
    const caller = await signUpUser(server);
    const code = await requestResetCode(caller);
    expect((await sendReset(caller, code.toLowerCase())).status).toBe(204);

    expectError(await caller.send('getProfile'), 401, 'unauthenticated');
    expectError(await sendSignIn(caller.user.email, TEST_PASSWORD), 401, 'invalid_credentials');
    expect((await sendSignIn(caller.user.email, 'a new password')).status).toBe(200);
    expectError(await sendReset(caller, code), 422, 'reset_code_invalid');
  });

  test('rejects a code after 15 minutes', async () => {
    const caller = await signUpUser(server);
    const code = await requestResetCode(caller);
    server.clock.advanceTime(15 * MINUTE_MS + 1);
    expectError(await sendReset(caller, code), 422, 'reset_code_invalid');
  });

  test('rejects the correct code after 5 wrong attempts', async () => {
    const caller = await signUpUser(server);
    const code = await requestResetCode(caller);
    await runConcurrently(5, () => sendReset(caller, 'AAAAAAAA'));
    expectError(await sendReset(caller, code), 422, 'reset_code_invalid');
  });

  test('returns 204 and mails nothing for an unknown address', async () => {
    const response = await new ApiCaller(server.url).send('requestPasswordReset', {
      body: { email: 'unknown@gatefold.test' },
    });
    await server.runDueJobs();
    expect(response.status).toBe(204);
    expect(server.mailer.listMails('unknown@gatefold.test')).toEqual([]);
  });

  test("mails in the recipient's language after the mail server recovers", async () => {
    const caller = await signUpUser(server, { language: 'es' });
    server.mailer.isFailing = true;
    await caller.call('requestPasswordReset', { body: { email: caller.user.email } });
    await server.runDueJobs();
    server.mailer.isFailing = false;
    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();
    expect(server.mailer.listMails(caller.user.email)).toMatchObject([
      { subject: expect.stringContaining('contraseña') },
    ]);
  });
});
