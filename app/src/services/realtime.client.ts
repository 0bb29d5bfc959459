import type { RealtimeEvents } from '@gatefold/contract';
import { io, type Socket } from 'socket.io-client';
import type { Unsubscribe } from '@device/types';
import { updateConnection } from '@store/connection.slice';
import { watchState, type RootState } from '@store/createStore';
import { createTimer } from '@utils/createTimer';
import type { Controller, RuntimeBase } from './runtime.types';

const POLL_INTERVAL_MS = 15_000;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server pings every 25 s. A longer silence means that the connection died without closing. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const RECONNECT_BASE_DELAY_MS = 500;
const RECONNECT_MAXIMUM_DELAY_MS = 10_000;

export type RealtimeClient = Controller & {
  /** `resync` is also emitted when the socket connects or drops, and every 15 s while it is down. */
  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): Unsubscribe;
};

const selectSocketToken = ({ session }: RootState): string | null =>
  session.status === 'signedIn' ? session.token : null;

/** Reconnects on the device's scheduler, because the timers of socket.io can pause in the background. */
export function createRealtimeClient({
  device,
  store,
  api,
  addCleanup,
}: RuntimeBase): RealtimeClient {
  const subscriptions = new Set<{ name: string; listener: (payload: never) => void }>();
  const reconnectTimer = createTimer(device.scheduler, connectSocket);
  const pollTimer = createTimer(device.scheduler, pollServer);
  let socket: Socket | undefined;
  let failureCount = 0;

  function emitEvent(name: string, payload: unknown = {}): void {
    for (const subscription of subscriptions)
      if (subscription.name === name) subscription.listener(payload as never);
  }

  function pollServer(): void {
    pollTimer.start(POLL_INTERVAL_MS);
    if (store.getState().connection.isOnline) emitEvent('resync');
  }

  function closeSocket(): void {
    reconnectTimer.cancel();
    socket?.off().offAny().close();
    socket = undefined;
  }

  function handleFailure(): void {
    closeSocket();
    // The random factor spreads the reconnections that follow a server restart.
    reconnectTimer.start(
      Math.min(RECONNECT_MAXIMUM_DELAY_MS, RECONNECT_BASE_DELAY_MS * 2 ** failureCount++) *
        (0.5 + Math.random() / 2),
    );
    if (store.getState().connection.socketStatus === 'disconnected') return;
    store.dispatch(updateConnection({ socketStatus: 'disconnected' }));
    pollServer();
  }

  function restartHeartbeatTimeout(): void {
    reconnectTimer.start(HEARTBEAT_TIMEOUT_MS);
  }

  function handleConnect(): void {
    failureCount = 0;
    restartHeartbeatTimeout();
    pollTimer.cancel();
    store.dispatch(updateConnection({ socketStatus: 'connected' }));
    emitEvent('resync');
  }

  function connectSocket(): void {
    closeSocket();
    const token = selectSocketToken(store.getState());
    if (!token) return;
    reconnectTimer.start(CONNECT_TIMEOUT_MS + RECONNECT_BASE_DELAY_MS);
    socket = io(api.getServerUrl(), {
      auth: { token },
      transports: ['websocket'],
      timeout: CONNECT_TIMEOUT_MS,
      reconnection: false,
      forceNew: true,
    })
      .on('connect', handleConnect)
      .on('connect_error', handleFailure)
      .on('disconnect', handleFailure)
      .onAny(emitEvent);
    socket.io.on('ping', restartHeartbeatTimeout);
  }

  function restartConnection(): void {
    pollTimer.cancel();
    store.dispatch(updateConnection({ socketStatus: 'connecting' }));
    connectSocket();
  }

  return {
    async start() {
      addCleanup(
        closeSocket,
        pollTimer.cancel,
        watchState(store, selectSocketToken, restartConnection),
        watchState(
          store,
          state => state.connection.isOnline,
          isOnline => (isOnline ? connectSocket() : socket && handleFailure()),
        ),
        device.networkMonitor.subscribe(isOnline => store.dispatch(updateConnection({ isOnline }))),
      );
      connectSocket();
    },
    subscribe(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
