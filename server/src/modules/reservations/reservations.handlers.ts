import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findArea, findAreaClosure, listAreas } from './areas.repository';
import { createArea, createAreaClosure, deleteAreaClosure, updateArea } from './areas.service';
import { getAreaCalendar, getAreaSchedule } from './calendar.service';
import { findReservation, listReservations } from './reservations.repository';
import { createReservation, getReservation, updateReservation } from './reservations.service';

export const reservationsHandlers: Handlers<'reservations'> = {
  listAreas: ({ query }, context) => listAreas(context, query),

  createArea: (request, context) =>
    createIdempotently(request, {
      create: id => createArea(context, id, request.body),
      findExisting: id => findArea(context, id),
    }),

  getArea: ({ params }, context) => getAreaSchedule(context, params.id),

  updateArea: ({ params, body }, context) => updateArea(context, params.id, body),

  listAreaSlots: ({ params, query }, context) => getAreaCalendar(context, params.id, query.date),

  createAreaClosure: (request, context) =>
    createIdempotently(request, {
      create: id => createAreaClosure(context, request.params.id, id, request.body),
      findExisting: id => findAreaClosure(context, request.params.id, id),
    }),

  deleteAreaClosure: ({ params }, context) =>
    deleteAreaClosure(context, params.id, params.closureId),

  listReservations: ({ query }, context) => listReservations(context, query),

  createReservation: (request, context) =>
    createIdempotently(request, {
      create: id => createReservation(context, id, request.body),
      findExisting: id =>
        findReservation(context, id, { memberId: request.body.memberId ?? context.member.id }),
    }),

  getReservation: ({ params }, context) => getReservation(context, params.id),

  updateReservation: ({ params, body }, context) => updateReservation(context, params.id, body),
};
