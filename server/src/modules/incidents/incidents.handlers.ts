import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { createTimelineComment } from '../timeline/timeline.service';
import { findIncident, listIncidents } from './incidents.repository';
import {
  changeIncidentStatus,
  createIncident,
  getIncidentDetail,
  prepareIncidentComment,
} from './incidents.service';

export const incidentsHandlers: Handlers<'incidents'> = {
  listIncidents: ({ query }, context) => listIncidents(context, query),

  createIncident: (request, context) =>
    createIdempotently(request, {
      create: id => createIncident(context, id, request.body),
      async findExisting(id) {
        const incident = await findIncident(context, id);
        return incident?.reporterId === context.member.id ? incident : undefined;
      },
    }),

  getIncident: ({ params }, context) => getIncidentDetail(context, params.id),

  updateIncident: ({ params, body }, context) => changeIncidentStatus(context, params.id, body),

  createIncidentComment: (request, context) =>
    createTimelineComment(context, 'incidents', request, prepareIncidentComment),
};
