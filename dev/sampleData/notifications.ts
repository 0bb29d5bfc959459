import type { SampleContext } from './sampleContext';

const UNREAD_COUNT = 3;

/**
 * The other modules fill the inboxes. Only the newest notifications of each login stay unread.
 * The API marks one notification per request, so this updates the table directly.
 */
export async function seedNotifications({ members, server }: SampleContext): Promise<void> {
  for (const member of Object.values(members)) {
    const { items } = await member.call('listNotifications', { query: { limit: 200 } });
    const ids = items.slice(UNREAD_COUNT).map(({ id }) => id);
    if (ids.length > 0)
      await server.database
        .updateTable('notifications')
        .set({ readAt: server.clock.now() })
        .where('id', 'in', ids)
        .execute();
  }
}
