import { hasPermission } from '@gatefold/contract';
import { createIdempotently } from '../../http/idempotency';
import { listRecipients } from '../notifications/recipients.repository';
import type { Handlers } from '../serverModule';
import { getReadableAlert, requireCurrentSession } from './sosAccess';
import {
  findReadableAlert,
  listReadableAlerts,
  summarizeRecentAlerts,
} from './sosAlerts.repository';
import { dismissAlert, reassignAlert, respondToAlert } from './sosResponder.service';
import { cancelAlert, raiseAlert, updatePosition } from './sosSender.service';

export const sosHandlers: Handlers<'sos'> = {
  async listSosAlerts({ query }, context) {
    if (query.view !== 'own' && hasPermission(context.member, 'sos:read'))
      requireCurrentSession(context);
    return listReadableAlerts(context, query);
  },

  createSosAlert: (request, context) =>
    createIdempotently(request, {
      async create(triggerId) {
        const alert = await raiseAlert(context, triggerId, request.body);
        if (alert.id !== triggerId) request.setStatus(200);
        return alert;
      },
      async findExisting(triggerId) {
        const alert = await findReadableAlert(context, triggerId);
        return alert?.memberId === context.member.id ? alert : undefined;
      },
    }),

  getSosAlert: ({ params }, context) => getReadableAlert(context, params.id),

  updateSosAlert: ({ params, body: { status, resolvedNote } }, context) =>
    status === 'cancelled'
      ? cancelAlert(context, params.id)
      : respondToAlert(context, params.id, status, resolvedNote),

  updateSosPosition: ({ params, body }, context) => updatePosition(context, params.id, body),

  dismissSosAlert: ({ params }, context) => dismissAlert(context, params.id),

  reassignSosAlert: ({ params, body }, context) =>
    reassignAlert(context, params.id, body.responderId),

  getSosStatistics: async (_request, context) => ({
    ...(await summarizeRecentAlerts(context)),
    responderCount: (await listRecipients(context, { permission: 'sos:write' })).length,
  }),
};
