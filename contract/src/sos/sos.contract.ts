import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import { idSchema } from '../core/schemas';
import {
  createSosAlertSchema,
  sosAlertQuerySchema,
  sosAlertSchema,
  sosPositionSchema,
  updateSosAlertSchema,
  type SosAlert,
} from './sos.schemas';

/** With an expired session, these routes serve the caller's own alerts only. */
const senderAccess = { auth: 'member', permissions: [], allowsExpiredSession: true } as const;

export const reassignSosAlertSchema = z.object({ responderId: idSchema });

/** `:id` is the id of an alert, or of any trigger that was merged into it. */
export const sosContract = defineContract({
  key: 'sos',
  errors: { sos_already_acknowledged: 409, sos_closed: 409, sos_responder_invalid: 422 },
  notificationEvents: [
    'raised',
    'reopened',
    'escalated',
    'reassigned',
    'cancelled',
    'test_raised',
    'no_responder',
    'no_on_duty_phone',
  ],
  auditEvents: ['reassigned'],
  homeSummary: z.object({ consoleAlertCount: z.int() }),
  routes: {
    listSosAlerts: {
      ...senderAccess,
      method: 'GET',
      path: '/sos-alerts',
      summary: 'List SOS alerts, newest first',
      query: sosAlertQuerySchema,
      response: createPageSchema(sosAlertSchema),
    },
    createSosAlert: {
      ...senderAccess,
      method: 'POST',
      path: '/sos-alerts',
      summary: "Raise an SOS alert. A trigger that joins the caller's active alert returns 200",
      body: createSosAlertSchema,
      response: sosAlertSchema,
      status: 201,
    },
    getSosAlert: {
      ...senderAccess,
      method: 'GET',
      path: '/sos-alerts/:id',
      summary: 'Get an SOS alert',
      response: sosAlertSchema,
    },
    updateSosAlert: {
      ...senderAccess,
      method: 'PATCH',
      path: '/sos-alerts/:id',
      summary: 'Cancel an own alert, or respond to an alert with sos:write',
      body: updateSosAlertSchema,
      response: sosAlertSchema,
    },
    updateSosPosition: {
      ...senderAccess,
      method: 'PUT',
      path: '/sos-alerts/:id/position',
      summary: "Report the sender's position. An older position or a closed alert changes nothing",
      body: sosPositionSchema,
      response: sosAlertSchema,
    },
    dismissSosAlert: {
      method: 'POST',
      path: '/sos-alerts/:id/dismiss',
      summary: 'Remove a cancelled alert from the console',
      auth: 'member',
      permissions: ['sos:write'],
      response: sosAlertSchema,
    },
    reassignSosAlert: {
      method: 'PUT',
      path: '/sos-alerts/:id/responder',
      summary: 'Assign an active alert to another responder',
      auth: 'member',
      permissions: ['sos:admin'],
      body: reassignSosAlertSchema,
      response: sosAlertSchema,
    },
    getSosStatistics: {
      method: 'GET',
      path: '/sos-statistics',
      summary: 'Summarize the real alerts of the last seven days',
      auth: 'member',
      permissions: ['sos:read'],
      response: z.object({
        alertCount: z.int(),
        averageResponseTimeMs: z.number().nullable(),
        responderCount: z.int(),
      }),
    },
  },
});

export type SosRealtimeEvents = { 'sos.updated': SosAlert };
