import type { Server as HttpServer } from 'node:http';
import { MINUTE_MS, type RealtimeEvents } from '@gatefold/contract';
import { Server, type DefaultEventsMap, type ServerOptions } from 'socket.io';
import type { ServerContext } from '../context';
import { hashSecret } from '../utils/secrets';
import { isPermissionRoom } from './rooms';
import { loadSessionRooms, syncSocketRooms, type SocketData } from './socketAccess';
import { throttleChanges, type ChangeEmitter } from './throttleChanges';

/** Bounds how long a socket keeps its rooms when a message from another process is lost. */
const FULL_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** Clients send nothing but the handshake. */
const INCOMING_MESSAGE_LIMIT_BYTES = 4096;

export type Realtime = {
  attachServer(httpServer: HttpServer, context: ServerContext): void;
  emitEvent<Name extends keyof RealtimeEvents>(
    rooms: readonly string[],
    name: Name,
    payload: RealtimeEvents[Name],
  ): void;
  emitChange: ChangeEmitter;
  /** Re-reads the access of the sockets in `rooms` on every process, and emits `profile.changed`. */
  refreshAccess(rooms: readonly string[]): Promise<void>;
  close(): void;
};

/** Connects several server processes. */
export type ClusterLink = {
  adapter: ServerOptions['adapter'];
  /** Calls `listener` repeatedly while messages can be lost, and once after the link recovers. */
  subscribeToOutages(listener: () => void): void;
};

export function createRealtime(cluster?: ClusterLink): Realtime {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>({
    ...(cluster && { adapter: cluster.adapter }),
    serveClient: false,
    maxHttpBufferSize: INCOMING_MESSAGE_LIMIT_BYTES,
  });
  let context: ServerContext;
  let syncTimer: NodeJS.Timeout | undefined;
  let syncIndex = 0;

  function emitEvent(rooms: readonly string[], name: string, payload: object): void {
    // socket.io encodes an event that nobody receives, and reads an empty room list as every socket.
    const canHaveListeners = rooms.some(room => cluster || io.sockets.adapter.rooms.has(room));
    if (canHaveListeners) io.to([...rooms]).emit(name, payload);
  }

  async function syncSockets(socketIds: Iterable<string>): Promise<void> {
    const sockets = [...socketIds].flatMap(id => io.sockets.sockets.get(id) ?? []);
    try {
      await syncSocketRooms(context, sockets, syncIndex);
    } catch (error) {
      context.logger.error({ err: error }, 'Socket access cannot be read');
      // Closing the transport makes the client reconnect, which authorizes it again.
      for (const socket of sockets) socket.conn.close();
    }
  }

  async function refreshLocalAccess(
    rooms: readonly string[],
    event: keyof RealtimeEvents = 'profile.changed',
  ): Promise<void> {
    syncIndex++;
    const socketIds = new Set(
      rooms.flatMap(room => [...(io.sockets.adapter.rooms.get(room) ?? [])]),
    );
    await syncSockets(socketIds);
    for (const id of socketIds) io.sockets.sockets.get(id)?.emit(event, {});
  }

  /** An alert that another process received cannot arrive, so the consoles fetch instead. */
  async function resyncSosConsoles(): Promise<void> {
    const rooms = [...io.sockets.adapter.rooms.keys()].filter(room =>
      isPermissionRoom(room, 'sos:read'),
    );
    await refreshLocalAccess(rooms, 'resync');
  }

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next(new Error('unauthenticated'));
    const tokenHash = hashSecret(token);
    socket.data = { tokenHash, appliedSyncIndex: syncIndex };
    try {
      const rooms = (await loadSessionRooms(context, [tokenHash])).get(tokenHash);
      if (!rooms) return next(new Error('unauthenticated'));
      await socket.join(rooms);
      next();
    } catch (error) {
      context.logger.error({ err: error }, 'Socket authentication failed');
      next(new Error('service_unavailable'));
    }
  });
  io.on('connection', socket => {
    // Access changed during the handshake, when this socket was in no room.
    if (socket.data.appliedSyncIndex !== syncIndex) void syncSockets([socket.id]);
  });
  io.on('refreshAccess', refreshLocalAccess);

  return {
    attachServer(httpServer, serverContext) {
      context = serverContext;
      io.attach(httpServer);
      cluster?.subscribeToOutages(resyncSosConsoles);
      syncTimer = setInterval(
        () => void syncSockets(io.sockets.sockets.keys()),
        FULL_SYNC_INTERVAL_MS,
      ).unref();
    },
    emitEvent,
    emitChange: throttleChanges((rooms, change) => emitEvent(rooms, 'data.changed', change)),
    refreshAccess(rooms) {
      if (cluster) io.serverSideEmit('refreshAccess', rooms);
      return refreshLocalAccess(rooms);
    },
    close() {
      clearInterval(syncTimer);
      io.engine.close();
    },
  };
}
