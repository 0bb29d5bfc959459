import { AwsClient } from 'aws4fetch';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findExecutable } from '../../dev/findExecutable';
import { uploadTestPhoto } from '../../dev/photos';
import { ApiCaller, connectSocket, hasMysql, signUpUser, suspendMember } from '../support/api';
import { createDeployment } from '../support/production';
import { S3_CREDENTIALS, startSeaweedFs, startValkey } from '../support/services';
import { admitVisitor, createGateScenario } from './gateScenario';

describe.skipIf(!hasMysql || !findExecutable('valkey-server') || !findExecutable('weed'))(
  'two server processes',
  () => {
    let deployment, valkey, seaweedFs, settings, firstServer, secondServer;

    /** The same user and client address, on the second process. */
    const switchToSecondServer = caller =>
      Object.assign(new ApiCaller(''), caller, { serverUrl: secondServer.url });

    beforeAll(async () => {
      [deployment, valkey, seaweedFs] = await Promise.all([
        createDeployment(),
        startValkey(),
        startSeaweedFs(),
      ]);
      settings = {
        REDIS_URL: `redis://127.0.0.1:${valkey.port}`,
        UPLOAD_DIRECTORY: undefined,
        S3_BUCKET_URL: `http://127.0.0.1:${seaweedFs.port}/photos`,
        S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
        S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
      };
      await new AwsClient({ ...S3_CREDENTIALS, service: 's3' }).fetch(settings.S3_BUCKET_URL, {
        method: 'PUT',
      });
      // Both find the database empty and migrate it concurrently.
      [firstServer, secondServer] = await Promise.all([
        deployment.startServer(settings),
        deployment.startServer(settings),
      ]);
    });
    afterAll(() =>
      Promise.all([deployment.removeDeployment(), valkey.remove(), seaweedFs.remove()]),
    );

    test('deliver an alert to a socket on the other process, with one push and one SMS', async () => {
      const { guard, resident } = await createGateScenario(firstServer);
      const socket = await connectSocket(switchToSecondServer(guard));
      const { id } = await resident.call('createSosAlert', { body: { trigger: 'button' } });

      await expect.poll(() => deployment.sms.messages).toHaveLength(1);
      await expect
        .poll(() => socket.listEvents('sos.updated'))
        .toContainEqual(expect.objectContaining({ id }));
      await expect
        .poll(() =>
          socket.listEvents('notification.created').filter(({ recordId }) => recordId === id),
        )
        .toHaveLength(1);
    });

    test("close a suspended member's socket on the other process", async () => {
      const { organization, guard } = await createGateScenario(firstServer);
      const socket = await connectSocket(switchToSecondServer(guard));
      await suspendMember(organization.admin, guard);
      await expect.poll(() => socket.connected).toBe(false);
    });

    test('count wrong passwords together', async () => {
      const caller = await signUpUser(firstServer);
      const statuses = [];
      for (let index = 0; index < 11; index++) {
        const sender = index % 2 === 0 ? caller : switchToSecondServer(caller);
        statuses.push(
          (await sender.send('signIn', { body: { email: caller.user.email, password: 'wrong' } }))
            .status,
        );
      }
      expect(statuses).toEqual([...Array(10).fill(401), 429]);
    });

    test('serve a photo that the other process stored', async () => {
      const { resident } = await createGateScenario(firstServer);
      const id = await uploadTestPhoto(resident);
      const response = await switchToSecondServer(resident).send('getPhoto', { params: { id } });
      expect(response.status).toBe(200);
      expect(response.bytes.subarray(0, 2).toString('hex')).toBe('ffd8');
    });

    test.each([
      [
        'hangs',
        () => valkey.process.child.kill('SIGSTOP'),
        () => valkey.process.child.kill('SIGCONT'),
      ],
      ['is down', () => valkey.process.stop('SIGKILL'), () => valkey.start()],
    ])(
      'keep SOS and the gate working while Valkey %s',
      async (_description, interruptValkey, restoreValkey) => {
        await interruptValkey();
        const scenario = await createGateScenario(await deployment.startServer(settings));
        const remoteGuard = switchToSecondServer(scenario.guard);
        const [localSocket, remoteSocket] = [
          await connectSocket(scenario.guard),
          await connectSocket(remoteGuard),
        ];

        const { id } = await scenario.resident.call('createSosAlert', {
          body: { trigger: 'button' },
        });
        const earlierResyncCount = remoteSocket.listEvents('resync').length;
        await expect
          .poll(() => localSocket.listEvents('sos.updated'))
          .toContainEqual(expect.objectContaining({ id }));
        await expect
          .poll(() => remoteSocket.listEvents('resync').length)
          .toBeGreaterThan(earlierResyncCount);
        expect((await remoteGuard.call('listSosAlerts')).items).toMatchObject([
          { id, status: 'open' },
        ]);
        expect(await admitVisitor(scenario)).toBe('allowed');

        await restoreValkey();
        await expect
          .poll(async () => {
            await scenario.organization.admin.call('updateOrganization', {
              body: { name: `Renamed ${Date.now()}` },
            });
            return remoteSocket.listEvents('profile.changed').length;
          })
          .toBeGreaterThan(0);
      },
    );
  },
);
