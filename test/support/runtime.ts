import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { createAppRuntime } from '@services/createAppRuntime';
import { buildStoredSession } from '../../dev/storedSession';
import { TestDevice } from './TestDevice';

/** A TCP relay between one phone and the server, which can lose connections or responses. */
async function startNetworkLink(serverUrl) {
  const sockets = new Set();
  const link = {
    isDown: false,
    isDroppingResponses: false,
    url: '',
    closeConnections: () => sockets.forEach(socket => socket.destroy()),
  };

  const relay = createServer(client => {
    if (link.isDown) return client.destroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => peer.end());
    }
    client
      .pipe(upstream)
      .on('data', chunk => (link.isDroppingResponses ? client.destroy() : client.write(chunk)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${relay.address().port}`;
  onTestFinished(() => {
    link.closeConnections();
    relay.close();
  });
  return link;
}

/** A phone that is signed in as `caller`, for running the app with no UI mounted. */
export async function createTestPhone(caller, simulatorState = {}) {
  const networkLink = await startNetworkLink(caller.serverUrl);
  const device = new TestDevice(networkLink.url, simulatorState);
  const storedSession = await buildStoredSession(caller);
  await device.services.secureStorage.setItem('gatefold.token', storedSession['gatefold.token']);
  await device.services.keyValueStorage.setItem(
    'gatefold.session',
    storedSession['gatefold.session'],
  );
  let runtime;
  onTestFinished(() => runtime?.stop());

  return Object.assign(device, {
    networkLink,
    /** Kills the running app, if there is one, and starts it from storage. */
    async startApp() {
      runtime?.stop();
      runtime = createAppRuntime(device.services);
      await runtime.ready;
      return runtime;
    },
    setAirplaneMode(isAirplaneModeOn) {
      networkLink.isDown = isAirplaneModeOn;
      if (isAirplaneModeOn) networkLink.closeConnections();
      device.simulator.updateState({ isAirplaneModeOn });
    },
  });
}
