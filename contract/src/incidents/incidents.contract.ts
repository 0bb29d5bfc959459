import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import { timelineCommentSchema, timelineEntrySchema } from '../maintenance';
import {
  createIncidentSchema,
  incidentDetailSchema,
  incidentQuerySchema,
  incidentSchema,
  updateIncidentSchema,
} from './incidents.schemas';

export const incidentsContract = defineContract({
  key: 'incidents',
  notificationEvents: ['reported', 'reported_severe', 'commented', 'closed', 'reopened'],
  auditEvents: ['closed', 'reopened'],
  /** `openCount` is null without `incidents:admin`. */
  homeSummary: z.object({ openCount: z.int().nullable() }),
  routes: {
    listIncidents: {
      method: 'GET',
      path: '/incidents',
      summary: 'List incidents, newest first',
      auth: 'member',
      permissions: ['incidents:read'],
      query: incidentQuerySchema,
      response: createPageSchema(incidentSchema),
    },
    createIncident: {
      method: 'POST',
      path: '/incidents',
      summary: 'Report an incident',
      auth: 'member',
      permissions: ['incidents:write'],
      body: createIncidentSchema,
      response: incidentSchema,
      status: 201,
    },
    getIncident: {
      method: 'GET',
      path: '/incidents/:id',
      summary: 'Get an incident with its timeline',
      auth: 'member',
      permissions: ['incidents:read'],
      response: incidentDetailSchema,
    },
    updateIncident: {
      method: 'PATCH',
      path: '/incidents/:id',
      summary: 'Close an incident, with its resolution as the comment, or reopen it',
      auth: 'member',
      permissions: ['incidents:admin'],
      body: updateIncidentSchema,
      response: incidentDetailSchema,
    },
    createIncidentComment: {
      method: 'POST',
      path: '/incidents/:id/comments',
      summary: 'Comment on an incident',
      auth: 'member',
      permissions: ['incidents:write'],
      body: timelineCommentSchema,
      response: timelineEntrySchema,
      status: 201,
    },
  },
});
