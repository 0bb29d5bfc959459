import { createIdempotently } from '../../http/idempotency';
import { createId } from '../../utils/ids';
import type { Handlers } from '../serverModule';
import { findCurrentShift, recordAttendance } from './attendance.service';
import { listOnDutyMembers } from './onDuty.repository';
import {
  addShift,
  correctShift,
  findShiftDetails,
  getShiftDetails,
} from './shiftCorrections.service';
import { listShifts } from './shifts.repository';
import { getShiftTotals, listMemberTotals } from './timesheet.repository';
import { exportTimesheet } from './timesheetExport';

export const attendanceHandlers: Handlers<'attendance'> = {
  async createAttendance({ body, setStatus }, context) {
    const { record, isRepeat } = await recordAttendance(context, body.id ?? createId(), body);
    if (isRepeat) setStatus(200);
    return record;
  },

  getAttendanceStatus: async (_request, context) => ({
    openShift: (await findCurrentShift(context)) ?? null,
  }),

  listOnDutyMembers: async (_request, context) => ({
    items: await listOnDutyMembers(context),
    nextCursor: null,
  }),

  async listShifts({ query }, context) {
    const filter = { ...query, memberId: query.memberId ?? context.member.id };
    const [page, totals] = await Promise.all([
      listShifts(context, filter, 'desc'),
      getShiftTotals(context, filter),
    ]);
    return { ...page, totals };
  },

  createShift: (request, context) =>
    createIdempotently(request, {
      create: id => addShift(context, id, request.body),
      findExisting: id => findShiftDetails(context, id),
    }),

  getShift: ({ params }, context) => getShiftDetails(context, params.id),

  correctShift: (request, context) =>
    createIdempotently(request, {
      create: id => correctShift(context, request.params.id, id, request.body),
      async findExisting(id) {
        const shift = await findShiftDetails(context, request.params.id);
        return shift?.corrections.some(correction => correction.id === id) ? shift : undefined;
      },
    }),

  async listTimesheet({ query }, context) {
    const [page, totals] = await Promise.all([
      listMemberTotals(context, query),
      getShiftTotals(context, query),
    ]);
    return { ...page, totals };
  },

  exportTimesheet: async ({ query }, context) => exportTimesheet(context, query),
};
