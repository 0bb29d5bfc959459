import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findAccessRequest } from '../visitors/accessRequests.repository';
import { createAccessRequest, listAccessRequests } from '../visitors/accessRequests.service';
import { findAccessEvent, listAccessEvents } from './accessEvents.repository';
import { reviewAccessEvent } from './accessEvents.service';
import { exportAccessEvents } from './accessLogExport';
import { findDenylistEntry, listDenylistEntries } from './denylist.repository';
import { addDenylistEntry, removeDenylistEntry } from './denylist.service';
import { createAccessEvent } from './gate.service';
import { getGateSnapshot } from './gateSnapshot.service';
import { listOnSiteVisitors } from './onSite.repository';
import { validatePass } from './passAttempts.service';

export const gateHandlers: Handlers<'gate'> = {
  validatePass: ({ body }, context) => validatePass(context, body),

  createAccessEvent: (request, context) =>
    createIdempotently(request, {
      create: id => createAccessEvent(context, id, request.body),
      async findExisting(id) {
        // The next guard on a phone can repeat the upload of a colleague's event.
        const guardMemberId = request.body.offline?.guardMemberId ?? context.member.id;
        const event = await findAccessEvent(context, id);
        return event?.guardMemberId === guardMemberId ? event : undefined;
      },
    }),

  listAccessEvents: ({ query }, context) => listAccessEvents(context, query),

  exportAccessEvents: async ({ query }, context) => exportAccessEvents(context, query),

  reviewAccessEvent: ({ params }, context) => reviewAccessEvent(context, params.id),

  listOnSiteVisitors: ({ query }, context) => listOnSiteVisitors(context, query),

  getGateSnapshot: ({ query }, context) => getGateSnapshot(context, query.changedSince),

  createAccessRequest: (request, context) =>
    createIdempotently(request, {
      create: id => createAccessRequest(context, id, request.body),
      async findExisting(id) {
        const accessRequest = await findAccessRequest(context, id);
        return accessRequest?.guardMemberId === context.member.id ? accessRequest : undefined;
      },
    }),

  listAccessRequests: ({ query }, context) => listAccessRequests(context, query),

  listDenylistEntries: ({ query }, context) => listDenylistEntries(context, query),

  createDenylistEntry: (request, context) =>
    createIdempotently(request, {
      create: id =>
        addDenylistEntry(context, { ...request.body, id, note: request.body.note ?? '' }),
      findExisting: id => findDenylistEntry(context, id),
    }),

  deleteDenylistEntry: ({ params }, context) => removeDenylistEntry(context, params.id),
};
