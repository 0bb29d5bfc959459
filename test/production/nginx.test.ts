import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { findFreePort } from '../../dev/childProcess';
import { findExecutable } from '../../dev/findExecutable';
import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  ApiCaller,
  connectSocket,
  createTestOrganization,
  expectError,
  hasMysql,
  signUpUser,
} from '../support/api';
import { createDeployment } from '../support/production';
import { readDocumentedExamples } from '../support/readDocumentedExamples';
import { startNginx } from '../support/services';
import { createCertificate, sendHttpsRequest } from '../support/tls';

const FAILED_ATTEMPT_LIMIT = 10;
const PHOTO_SIZE_LIMIT_BYTES = 10 * 1024 * 1024;

describe.skipIf(!hasMysql || !findExecutable('nginx'))('the documented nginx example', () => {
  let server, certificate, proxyUrl, admin;

  class ProxyCaller extends ApiCaller {
    localAddress = '127.0.0.1';

    async fetchResponse(url, request) {
      const { status, headers, bytes } = await sendHttpsRequest(url, {
        ...request,
        ca: certificate.ca,
        localAddress: this.localAddress,
      });
      return new Response(bytes, { status, headers });
    }
  }

  function sendSignIn({ email }, password, localAddress = '127.0.0.1') {
    const caller = Object.assign(new ProxyCaller(proxyUrl), { localAddress });
    return caller.send('signIn', { body: { email, password } });
  }

  beforeAll(async () => {
    const deployment = await createDeployment();
    const serverPort = await findFreePort();
    certificate = createCertificate(deployment.directory);
    const nginx = await startNginx(port =>
      readDocumentedExamples('docs/deployment.md', 'nginx')[0]
        .replace(/listen \S+/, `listen 127.0.0.1:${port}`)
        .replace(/ssl_certificate \S+/, `ssl_certificate ${certificate.certificatePath};`)
        .replace(/ssl_certificate_key \S+/, `ssl_certificate_key ${certificate.keyPath};`)
        .replace('127.0.0.1:3000;', `127.0.0.1:${serverPort};`),
    );
    proxyUrl = `https://127.0.0.1:${nginx.port}`;
    server = await deployment.startServer({
      PORT: String(serverPort),
      PUBLIC_URL: proxyUrl,
      TRUST_PROXY: '127.0.0.1',
    });

    const organization = await createTestOrganization(server);
    const { body } = await sendSignIn(organization.admin.user, TEST_PASSWORD);
    admin = new ProxyCaller(proxyUrl, body.token, organization.id);
    return () => Promise.all([nginx.remove(), deployment.removeDeployment()]);
  });

  test('serves the browser app with HSTS, and accepts the session of a sign-in', async () => {
    const { body, headers } = await admin.sendRequest('GET', '/visitors');
    expect(body).toContain('<div id="root">');
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect((await admin.call('getProfile')).memberships).toHaveLength(1);
  });

  test('passes the WebSocket upgrade and live updates', async () => {
    const socket = await connectSocket(admin, {
      ca: certificate.ca,
      extraHeaders: { origin: proxyUrl },
    });
    const nextEvent = new Promise(resolve => socket.onAny((_name, payload) => resolve(payload)));
    await admin.call('createUnit', { body: { label: 'A-1' } });
    expect(await nextEvent).toMatchObject({ organizationId: admin.organizationId });
  });

  test("passes a photo of the maximum size, and the server's refusal of a larger one", async () => {
    const image = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    // A decoder ignores the bytes after the end of the image.
    const sendPhoto = sizeBytes =>
      admin.send('uploadPhoto', { body: Buffer.concat([image], sizeBytes) });

    const { body } = await sendPhoto(PHOTO_SIZE_LIMIT_BYTES);
    const { bytes } = await admin.send('getPhoto', { params: { id: body.id } });
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 64, height: 48 });
    expectError(await sendPhoto(PHOTO_SIZE_LIMIT_BYTES + 1), 413, 'payload_too_large');
  });

  test('streams an export of many pages', async () => {
    const names = Array.from({ length: 2000 }, (_, index) => `Person ${index}`);
    await admin.call('importMembers', { body: ['name', ...names].join('\n') });

    const { headers, body } = await admin.send('exportInviteCodes');
    expect(headers.get('transfer-encoding')).toBe('chunked');
    expect(body.match(/Person \d+/g).sort()).toEqual(names.sort());
  });

  test('limits wrong passwords by the client address, whatever X-Forwarded-For a client sends', async () => {
    const { user } = await signUpUser(server);
    // Each new caller sends a different X-Forwarded-For.
    for (let attemptIndex = 0; attemptIndex < FAILED_ATTEMPT_LIMIT; attemptIndex++)
      await sendSignIn(user, 'a wrong password', '127.0.0.2');

    expect((await sendSignIn(user, TEST_PASSWORD, '127.0.0.2')).status).toBe(429);
    expect((await sendSignIn(user, TEST_PASSWORD, '127.0.0.3')).status).toBe(200);
  });
});
