import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import {
  createMaintenanceTicketSchema,
  maintenanceTicketDetailSchema,
  maintenanceTicketQuerySchema,
  maintenanceTicketSchema,
  ticketAssignmentSchema,
  updateMaintenanceTicketSchema,
} from './maintenance.schemas';
import { timelineCommentSchema, timelineEntrySchema } from './timeline.schemas';

export const maintenanceContract = defineContract({
  key: 'maintenance',
  errors: {
    ticket_status_conflict: 409,
    timeline_limit_reached: 409,
    assignee_required: 422,
    assignee_ineligible: 422,
  },
  notificationEvents: [
    'reported',
    'reported_urgent',
    'assigned',
    'accepted',
    'started',
    'completed',
    'cancelled',
    'reopened',
    'unassigned',
    'commented',
  ],
  auditEvents: ['assigned_to_member', 'assigned_to_vendor'],
  homeSummary: z.object({
    /** Active tickets of the caller or their vendor. */
    assignedCount: z.int(),
    /** Null without `maintenance:admin`. */
    unassignedCount: z.int().nullable(),
  }),
  routes: {
    listMaintenanceTickets: {
      method: 'GET',
      path: '/maintenance-tickets',
      summary: 'List maintenance tickets, newest first',
      auth: 'member',
      permissions: ['maintenance:read'],
      query: maintenanceTicketQuerySchema,
      response: createPageSchema(maintenanceTicketSchema),
    },
    createMaintenanceTicket: {
      method: 'POST',
      path: '/maintenance-tickets',
      summary: 'Report a maintenance problem',
      auth: 'member',
      permissions: ['maintenance:write'],
      body: createMaintenanceTicketSchema,
      response: maintenanceTicketSchema,
      status: 201,
    },
    getMaintenanceTicket: {
      method: 'GET',
      path: '/maintenance-tickets/:id',
      summary: 'Get a maintenance ticket with its timeline',
      auth: 'member',
      permissions: ['maintenance:read'],
      response: maintenanceTicketDetailSchema,
    },
    updateMaintenanceTicket: {
      method: 'PATCH',
      path: '/maintenance-tickets/:id',
      summary: 'Start, complete, cancel or reopen a maintenance ticket',
      auth: 'member',
      permissions: ['maintenance:write'],
      body: updateMaintenanceTicketSchema,
      response: maintenanceTicketDetailSchema,
    },
    assignMaintenanceTicket: {
      method: 'PUT',
      path: '/maintenance-tickets/:id/assignment',
      summary: 'Assign an active maintenance ticket to a member or a vendor',
      auth: 'member',
      permissions: ['maintenance:admin'],
      body: ticketAssignmentSchema,
      response: maintenanceTicketDetailSchema,
    },
    createTicketComment: {
      method: 'POST',
      path: '/maintenance-tickets/:id/comments',
      summary: 'Comment on a maintenance ticket',
      auth: 'member',
      permissions: ['maintenance:write'],
      body: timelineCommentSchema,
      response: timelineEntrySchema,
      status: 201,
    },
  },
});
