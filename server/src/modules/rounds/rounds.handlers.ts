import { createIdempotently } from '../../http/idempotency';
import { getOrganization } from '../organization/organization.repository';
import type { Handlers } from '../serverModule';
import { createLabelPage } from './checkpointLabels';
import { recordVisit, updateVisit } from './checkpointVisits.service';
import { getRoundPlan } from './roundPlan.service';
import { findRoute, getActiveRoute, listRoutes } from './roundRoutes.repository';
import { createRoute, updateRoute } from './roundRoutes.service';
import { listRuns } from './roundRuns.repository';
import { findRunDetails, finishRun, getRunDetails, startRun } from './roundRuns.service';
import { findSchedule, listSchedules } from './roundSchedules.repository';
import { createSchedule, deleteSchedule, updateSchedule } from './roundSchedules.service';
import { getSupervision } from './supervision.service';

export const roundsHandlers: Handlers<'rounds'> = {
  listRoundRoutes: ({ query }, context) => listRoutes(context, query),

  createRoundRoute: (request, context) =>
    createIdempotently(request, {
      create: id => createRoute(context, id, request.body),
      findExisting: id => findRoute(context, id),
    }),

  getRoundRoute: async ({ params }, context) => ({
    ...(await getActiveRoute(context, params.id)),
    schedules: await listSchedules(context, { routeId: params.id }),
  }),

  updateRoundRoute: ({ params, body }, context) => updateRoute(context, params.id, body),

  downloadCheckpointLabels: async ({ params }, context) =>
    createLabelPage(
      await getActiveRoute(context, params.id),
      (await getOrganization(context)).name,
    ),

  createRoundSchedule: (request, context) =>
    createIdempotently(request, {
      create: id => createSchedule(context, id, request.body),
      findExisting: id => findSchedule(context, id),
    }),

  updateRoundSchedule: ({ params, body }, context) => updateSchedule(context, params.id, body),

  deleteRoundSchedule: ({ params }, context) => deleteSchedule(context, params.id),

  getRoundPlan: (_request, context) => getRoundPlan(context),

  getRoundSupervision: (_request, context) => getSupervision(context),

  listRoundRuns: ({ query }, context) => listRuns(context, query),

  createRoundRun: (request, context) =>
    createIdempotently(request, {
      create: id => startRun(context, id, request.body),
      async findExisting(id) {
        const run = await findRunDetails(context, id);
        return run?.guardId === context.member.id ? run : undefined;
      },
    }),

  getRoundRun: ({ params }, context) => getRunDetails(context, params.id),

  finishRoundRun: ({ params, body }, context) => finishRun(context, params.id, body),

  async createCheckpointVisit({ params, body, setStatus }, context) {
    const { visit, isRepeat } = await recordVisit(context, params.id, body);
    if (isRepeat) setStatus(200);
    return visit;
  },

  updateCheckpointVisit: ({ params, body }, context) =>
    updateVisit(context, params.id, Number(params.checkpointIndex), body),
};
