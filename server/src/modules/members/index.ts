import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { overdueDeletionJob } from './deletion/erasure.service';
import { countMembers } from './directory.repository';
import { countVisibleDeletionRequests } from './directory.service';
import { invitationMailJob } from './invitation.mail';
import { membersHandlers } from './members.handlers';

export const membersModule: ServerModule<'members'> = {
  key: 'members',
  handlers: membersHandlers,
  jobs: [invitationMailJob],
  recurringJobs: [overdueDeletionJob],
  async getHomeSummary(context) {
    if (!hasPermission(context.member, 'members:write')) return undefined;
    const [pendingCount, deletionRequestCount] = await Promise.all([
      countMembers(context, { status: 'pending' }),
      countVisibleDeletionRequests(context),
    ]);
    return { pendingCount, deletionRequestCount };
  },
};
