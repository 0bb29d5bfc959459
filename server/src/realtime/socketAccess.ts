import { listGrantedPermissions } from '@gatefold/contract';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { ServerContext } from '../context';
import { isSessionExpired, isSessionTouchDue } from '../modules/identity/sessionExpiry';
import { listSessionMemberships, touchSessions } from '../modules/identity/sessions.repository';
import { splitIntoChunks } from '../utils/collections';
import {
  getMemberRoom,
  getOrganizationRoom,
  getPermissionRoom,
  getUserRoom,
  isMemberRoom,
} from './rooms';

export type SocketData = { tokenHash: string; appliedSyncIndex: number };
type AuthenticatedSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

const SYNC_CHUNK_SIZE = 500;

/** The rooms of each valid session, by token hash. A connected socket counts as session activity. */
export async function loadSessionRooms(
  { database, clock }: ServerContext,
  tokenHashes: readonly string[],
): Promise<Map<string, string[]>> {
  const now = clock.now();
  const rows = (await listSessionMemberships(database, tokenHashes)).filter(
    row => !isSessionExpired(row, now),
  );
  await touchSessions(
    database,
    rows.filter(row => isSessionTouchDue(row, now)).map(row => row.id),
    now,
  );

  const roomsByTokenHash = new Map<string, string[]>();
  for (const { tokenHash, userId, memberId, organizationId, permissions } of rows) {
    const rooms = roomsByTokenHash.get(tokenHash) ?? [getUserRoom(userId)];
    roomsByTokenHash.set(tokenHash, rooms);
    if (!memberId || !organizationId || !permissions) continue;
    rooms.push(
      getMemberRoom(memberId),
      getOrganizationRoom(organizationId),
      ...listGrantedPermissions(JSON.parse(permissions)).map(permission =>
        getPermissionRoom(organizationId, permission),
      ),
    );
  }
  return roomsByTokenHash;
}

/**
 * Brings the rooms of `sockets` up to date, and closes those that lost their session or a
 * membership. `syncIndex` orders concurrent calls, so that an older result never replaces a newer.
 */
export async function syncSocketRooms(
  context: ServerContext,
  sockets: readonly AuthenticatedSocket[],
  syncIndex: number,
): Promise<void> {
  for (const chunk of splitIntoChunks(sockets, SYNC_CHUNK_SIZE)) {
    const roomsByTokenHash = await loadSessionRooms(
      context,
      chunk.map(socket => socket.data.tokenHash),
    );
    for (const socket of chunk) {
      if (!socket.connected || socket.data.appliedSyncIndex > syncIndex) continue;
      socket.data.appliedSyncIndex = syncIndex;
      const rooms = roomsByTokenHash.get(socket.data.tokenHash);
      const lostRooms = [...socket.rooms].filter(
        room => room !== socket.id && !rooms?.includes(room),
      );
      if (!rooms || lostRooms.some(isMemberRoom)) {
        socket.disconnect(true);
        continue;
      }
      for (const room of lostRooms) void socket.leave(room);
      void socket.join(rooms);
    }
  }
}
