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
