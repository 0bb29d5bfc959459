import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { listIncomingAccessRequests } from './accessRequests.repository';
import { visitorsHandlers } from './visitors.handlers';
import { updateHostPasses } from './visitors.service';

export const visitorsModule: ServerModule<'visitors'> = {
  key: 'visitors',
  handlers: visitorsHandlers,
  getHomeSummary: async context => ({
    accessRequests: hasPermission(context.member, 'visitors:write')
      ? await listIncomingAccessRequests(context)
      : [],
  }),
  // A suspension only marks the passes as changed, so that gates learn that their host is inactive.
  handleMemberDeactivation: (context, hostMemberId, status) =>
    updateHostPasses(context, { hostMemberId }, status === 'removed' ? { status: 'revoked' } : {}),
  handleUnitDeparture: (context, hostMemberId, unitId) =>
    updateHostPasses(context, { hostMemberId, unitId }, { status: 'revoked' }),
};
