import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { clientIdShape, idSchema, instantSchema } from '../core/schemas';
import {
  createRoundRouteSchema,
  roundPlanSchema,
  roundRouteSchema,
  roundScheduleInputSchema,
  roundScheduleSchema,
} from './roundRoute.schemas';
import {
  checkpointNoteSchema,
  checkpointVisitSchema,
  createCheckpointVisitSchema,
  createRoundRunSchema,
  finishRoundRunSchema,
  roundRunQuerySchema,
  roundRunSchema,
  roundRunSummarySchema,
  roundSupervisionSchema,
} from './roundRun.schemas';

const readAccess = { auth: 'member', permissions: ['rounds:read'] } as const;
const writeAccess = { auth: 'member', permissions: ['rounds:write'] } as const;
const adminAccess = { auth: 'member', permissions: ['rounds:admin'] } as const;

export const roundsContract = defineContract({
  key: 'rounds',
  errors: { outside_radius: 422, invalid_checkpoint_label: 422, round_closed: 409 },
  notificationEvents: ['missed', 'incomplete'],
  auditEvents: [
    'route_created',
    'route_updated',
    'route_archived',
    'schedule_created',
    'schedule_updated',
    'schedule_deleted',
  ],
  homeSummary: z.object({
    dueRound: z.object({ routeName: z.string(), deadlineAt: instantSchema }).nullable(),
    /** Null without `rounds:admin`. */
    missedTodayCount: z.int().nullable(),
  }),
  routes: {
    listRoundRoutes: {
      ...writeAccess,
      method: 'GET',
      path: '/round-routes',
      summary: 'List routes by name',
      query: pageQuerySchema,
      response: createPageSchema(roundRouteSchema),
    },
    createRoundRoute: {
      ...adminAccess,
      method: 'POST',
      path: '/round-routes',
      summary: 'Create a route',
      body: createRoundRouteSchema,
      response: roundRouteSchema,
      status: 201,
    },
    getRoundRoute: {
      ...writeAccess,
      method: 'GET',
      path: '/round-routes/:id',
      summary: 'Get a route with its schedules',
      response: roundRouteSchema.extend({ schedules: z.array(roundScheduleSchema) }),
    },
    updateRoundRoute: {
      ...adminAccess,
      method: 'PATCH',
      path: '/round-routes/:id',
      summary: 'Rename a route or replace its checkpoints',
      body: createRoundRouteSchema.omit({ id: true }).partial(),
      response: roundRouteSchema,
    },
    archiveRoundRoute: {
      ...adminAccess,
      method: 'DELETE',
      path: '/round-routes/:id',
      summary: 'Archive a route and delete its schedules',
    },
    downloadCheckpointLabels: {
      ...adminAccess,
      method: 'GET',
      path: '/round-routes/:id/labels',
      summary: 'Download the QR labels of a route as a printable page',
      responseMediaType: 'text/html',
    },
    createRoundSchedule: {
      ...adminAccess,
      method: 'POST',
      path: '/round-schedules',
      summary: 'Schedule a route',
      body: roundScheduleInputSchema.extend({ ...clientIdShape, routeId: idSchema }),
      response: roundScheduleSchema,
      status: 201,
    },
    updateRoundSchedule: {
      ...adminAccess,
      method: 'PATCH',
      path: '/round-schedules/:id',
      summary: 'Edit a schedule',
      body: roundScheduleInputSchema.partial(),
      response: roundScheduleSchema,
    },
    deleteRoundSchedule: {
      ...adminAccess,
      method: 'DELETE',
      path: '/round-schedules/:id',
      summary: 'Delete a schedule',
    },
    getRoundPlan: {
      ...writeAccess,
      method: 'GET',
      path: '/round-plan',
      summary: 'Get the routes and upcoming rounds, which a phone stores for offline use',
      response: roundPlanSchema,
    },
    getRoundSupervision: {
      ...adminAccess,
      method: 'GET',
      path: '/round-supervision',
      summary: 'Get the members on duty, the runs in progress and the outcomes of seven days',
      response: roundSupervisionSchema,
    },
    listRoundRuns: {
      ...readAccess,
      method: 'GET',
      path: '/round-runs',
      summary: 'List runs, newest first',
      query: roundRunQuerySchema,
      response: createPageSchema(roundRunSummarySchema),
    },
    createRoundRun: {
      ...writeAccess,
      method: 'POST',
      path: '/round-runs',
      summary: 'Start a run',
      body: createRoundRunSchema,
      response: roundRunSchema,
      status: 201,
    },
    getRoundRun: {
      ...readAccess,
      method: 'GET',
      path: '/round-runs/:id',
      summary: 'Get a run with its checkpoints and visits',
      response: roundRunSchema,
    },
    finishRoundRun: {
      ...writeAccess,
      method: 'POST',
      path: '/round-runs/:id/finish',
      summary: 'Finish an own run',
      body: finishRoundRunSchema,
      response: roundRunSchema,
    },
    createCheckpointVisit: {
      ...writeAccess,
      method: 'POST',
      path: '/round-runs/:id/visits',
      summary: 'Check off a checkpoint. A repeat returns 200 and the stored visit',
      body: createCheckpointVisitSchema,
      response: checkpointVisitSchema,
      status: 201,
    },
    updateCheckpointVisit: {
      ...writeAccess,
      method: 'PATCH',
      path: '/round-runs/:id/visits/:checkpointIndex',
      summary: 'Replace the note or the photos of a visit',
      body: checkpointNoteSchema,
      response: checkpointVisitSchema,
    },
  },
});
