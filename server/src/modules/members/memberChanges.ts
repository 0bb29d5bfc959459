import type { OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { publishChange, publishProfileChange } from '../../realtime/publish';
import { lockMembers } from './memberSettings.repository';

export function publishDirectoryChange(context: OrganizationContext): void {
  publishChange(
    context,
    { permissions: ['members:read', 'organization:read'] },
    'members',
    'lookups',
    'organization',
  );
}

export function publishMembershipChange(
  context: OrganizationContext,
  { userId }: { userId: string | null },
): void {
  if (userId) publishProfileChange(context, { userIds: [userId] });
}

/** Runs `action` in a transaction that holds the organization's member lock, then updates open screens. */
export function changeMembers<Context extends OrganizationContext, Result>(
  context: Context,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async context => {
    await lockMembers(context);
    const result = await action(context);
    publishDirectoryChange(context);
    return result;
  });
}
