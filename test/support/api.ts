import { io } from 'socket.io-client';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { startTestServer, type TestServer } from './testServer';

export { ApiCaller } from '../../dev/ApiCaller';
export * from '../../dev/factories';
export { hasMysql } from './testServer';

/** A Monday, 12:00 in the default time zone of test organizations. */
export const TEST_START_TIME = '2027-03-01T18:00:00.000Z';

/** One server for the test file. Its clock is stopped, and is reset before each test. */
export function setUpTestServer(options = {}): TestServer {
  const server = {} as TestServer;
  const clock = new FakeClock();
  clock.setTime(TEST_START_TIME);
  beforeAll(async () => void Object.assign(server, await startTestServer({ clock, ...options })));
  beforeEach(async () => {
    await server.runDueJobs();
    clock.setTime(TEST_START_TIME);
    // A test that advanced the clock has also postponed the recurring jobs.
    await server.database
      .updateTable('jobs')
      .set({ runAt: clock.now() })
      .whereRef('deduplicationKey', '=', 'type')
      .execute();
  });
  afterAll(() => server.stopServer());
  return server;
}

/** A new fixture for each test, in one object that keeps its identity. */
export function setUpFixture(createFixture) {
  const fixture = {};
  beforeEach(async () => void Object.assign(fixture, await createFixture()));
  return fixture;
}

export function suspendMember(admin, { memberId }) {
  return admin.call('updateMember', { params: { id: memberId }, body: { status: 'suspended' } });
}

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.code }, response.body.detail).toEqual({
    status,
    code,
  });
}

/** Expects a problem that reports `code` for the request field `path`. */
export function expectFieldError(response, path, code, status = 422) {
  expect(response.status, response.body.detail).toBe(status);
  expect(response.body.errors).toContainEqual(expect.objectContaining({ path, code }));
}

/** Connects as `caller` until the test ends. `listEvents` returns the payloads received so far. */
export async function connectSocket(caller, options = {}) {
  const socket = io(caller.serverUrl, {
    auth: { token: caller.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return Object.assign(socket, {
    listEvents: name => events.filter(event => event.name === name).map(event => event.payload),
  });
}

/** Runs `action` `count` times concurrently. */
export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}
