import { notifyMembers } from '@gatefold/server/modules/notifications/notifications.service';

/** Notifies `member` as a module does, and waits for the push. */
export async function notifyMember(server, { organizationId, memberId }, type) {
  await notifyMembers(
    { ...server.context, organizationId },
    { permission: null, memberIds: [memberId] },
    { type },
  );
  await server.runDueJobs();
}

/** The stored notifications of `caller` whose type starts with `typePrefix`, newest first. */
export async function listInboxItems(caller, typePrefix) {
  const { items } = await caller.call('listNotifications');
  return items.filter(({ type }) => type.startsWith(typePrefix));
}

/** Runs the due jobs, then lists the pushes to `member` whose type starts with `typePrefix`. */
export async function listPushes(server, member, typePrefix) {
  await server.runDueJobs();
  return server.pushGateway.listPushes(member.user.id, typePrefix);
}
