import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { eraseReportData } from '../timeline/reportErasure.service';
import { unassignMemberTickets } from './assignment.service';
import { maintenanceHandlers } from './maintenance.handlers';
import {
  countTickets,
  createTicketContext,
  findTicket,
  listReportedTicketIds,
} from './maintenance.repository';

export const maintenanceModule: ServerModule<'maintenance'> = {
  key: 'maintenance',
  handlers: maintenanceHandlers,
  handleMemberDeactivation: unassignMemberTickets,
  erasePersonalData: async (context, memberId) =>
    eraseReportData(
      context,
      'maintenance',
      memberId,
      await listReportedTicketIds(context, memberId),
    ),
  canReadRecord: async (context, id) =>
    Boolean(await findTicket(await createTicketContext(context), id)),
  async getHomeSummary(memberContext) {
    const context = await createTicketContext(memberContext);
    const isManager = hasPermission(context.member, 'maintenance:admin');
    return {
      assignedCount: await countTickets(context, { status: 'active', assignedToMe: true }),
      unassignedCount: isManager ? await countTickets(context, { status: 'open' }) : null,
    };
  },
};
