import type { SampleContext } from './sampleContext';

const UNREAD_COUNT = 3;

/** The other modules fill the inboxes. Only the newest notifications of each login stay unread. */
export async function seedNotifications({ members }: SampleContext): Promise<void> {
  await Promise.all(
    Object.values(members).map(async member => {
      const { items } = await member.call('listNotifications', { query: { limit: 200 } });
      for (const { id } of items.slice(UNREAD_COUNT))
        await member.call('markNotificationRead', { params: { id } });
    }),
  );
}
