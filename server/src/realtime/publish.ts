import type { Permission, RealtimeEvents, Topic } from '@gatefold/contract';
import type { OrganizationContext, ServerContext } from '../context';
import { runAfterCommit } from '../database/transaction';
import { getMemberRoom, getOrganizationRoom, getPermissionRoom, getUserRoom } from './rooms';

/** Active members: all of them, or those who are listed or hold one of `permissions`. */
type SocketAudience =
  'allMembers' | { memberIds?: readonly string[]; permissions?: readonly Permission[] };

function listAudienceRooms(organizationId: string, audience: SocketAudience): string[] {
  if (audience === 'allMembers') return [getOrganizationRoom(organizationId)];
  const { memberIds = [], permissions = [] } = audience;
  return [
    ...memberIds.map(getMemberRoom),
    ...permissions.map(permission => getPermissionRoom(organizationId, permission)),
  ];
}

/** Emits an event after the transaction commits. */
export function publishEvent<Name extends keyof RealtimeEvents>(
  context: OrganizationContext,
  audience: SocketAudience,
  name: Name,
  payload: RealtimeEvents[Name],
): void {
  const rooms = listAudienceRooms(context.organizationId, audience);
  runAfterCommit(context, () => context.realtime.emitEvent(rooms, name, payload));
}

/** Makes the open apps of `audience` refetch their queries of `topics`, and Home. */
export function publishChange(
  context: OrganizationContext,
  audience: SocketAudience,
  ...topics: Topic[]
): void {
  const { organizationId, realtime } = context;
  const rooms = listAudienceRooms(organizationId, audience);
  runAfterCommit(context, () => realtime.emitChange(rooms, { organizationId, topics }));
}

/**
 * Call it after a change to sessions, memberships, roles or anything else in `GET /me`. Sockets get
 * their new rooms or are closed, and open apps refetch the profile.
 */
export function publishProfileChange(
  context: ServerContext,
  audience: { userIds: readonly string[] } | { organizationId: string },
): void {
  const rooms =
    'userIds' in audience
      ? audience.userIds.map(getUserRoom)
      : [getOrganizationRoom(audience.organizationId)];
  runAfterCommit(context, () => context.realtime.refreshAccess(rooms));
}
