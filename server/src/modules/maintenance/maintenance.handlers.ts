import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { createTimelineComment } from '../timeline/timeline.service';
import { assignTicket } from './assignment.service';
import { createTicketContext, findTicket, listTickets } from './maintenance.repository';
import {
  changeTicketStatus,
  createTicket,
  getTicketDetail,
  prepareTicketComment,
} from './maintenance.service';

export const maintenanceHandlers: Handlers<'maintenance'> = {
  listMaintenanceTickets: async ({ query }, context) =>
    listTickets(await createTicketContext(context), query),

  async createMaintenanceTicket(request, memberContext) {
    const context = await createTicketContext(memberContext);
    return createIdempotently(request, {
      create: id => createTicket(context, id, request.body),
      findExisting: id => findTicket(context, id, context.member.id),
    });
  },

  getMaintenanceTicket: async ({ params }, context) =>
    getTicketDetail(await createTicketContext(context), params.id),

  updateMaintenanceTicket: async ({ params, body }, context) =>
    changeTicketStatus(await createTicketContext(context), params.id, body),

  assignMaintenanceTicket: async ({ params, body }, context) =>
    assignTicket(await createTicketContext(context), params.id, body),

  createTicketComment: async (request, context) =>
    createTimelineComment(
      await createTicketContext(context),
      'maintenance',
      request,
      prepareTicketComment,
    ),
};
