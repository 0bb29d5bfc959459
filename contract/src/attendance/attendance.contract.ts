import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { booleanQuerySchema, idSchema, searchSchema } from '../core/schemas';
import {
  attendanceSchema,
  correctShiftSchema,
  createAttendanceSchema,
  createShiftSchema,
  onDutyMemberSchema,
  shiftPeriodSchema,
  shiftSchema,
  shiftSummarySchema,
  shiftTotalsSchema,
} from './attendance.schemas';

export const attendanceContract = defineContract({
  key: 'attendance',
  errors: {
    not_checked_in: 409,
    no_check_in_location: 409,
    shift_overlap: 409,
    shift_in_future: 422,
    shift_too_long: 422,
  },
  notificationEvents: ['check_out_missing', 'shift_corrected'],
  auditEvents: ['shift_added', 'shift_corrected'],
  /** `onDutyCount` is null without `attendance:admin`. */
  homeSummary: z.object({ onDutyCount: z.int().nullable() }),
  routes: {
    createAttendance: {
      method: 'POST',
      path: '/attendance',
      summary: 'Check in or out. A repeat within five minutes returns 200 and the stored record',
      auth: 'member',
      permissions: ['attendance:write'],
      body: createAttendanceSchema,
      response: attendanceSchema,
      status: 201,
    },
    getAttendanceStatus: {
      method: 'GET',
      path: '/attendance/status',
      summary: "Get the caller's open shift",
      auth: 'member',
      permissions: ['attendance:read'],
      response: z.object({ openShift: shiftSummarySchema.nullable() }),
    },
    listOnDutyMembers: {
      method: 'GET',
      path: '/attendance/on-duty',
      summary: 'List the members who are checked in, all in one page',
      auth: 'member',
      permissions: ['attendance:admin'],
      response: createPageSchema(onDutyMemberSchema),
    },
    listShifts: {
      method: 'GET',
      path: '/shifts',
      summary: "List a member's shifts and totals for a period. The default member is the caller",
      auth: 'member',
      permissions: ['attendance:read'],
      query: pageQuerySchema.extend({ ...shiftPeriodSchema.shape, memberId: idSchema.optional() }),
      response: createPageSchema(shiftSummarySchema).extend({ totals: shiftTotalsSchema }),
    },
    createShift: {
      method: 'POST',
      path: '/shifts',
      summary: 'Add a shift for which nobody checked in',
      auth: 'member',
      permissions: ['attendance:admin'],
      body: createShiftSchema,
      response: shiftSchema,
      status: 201,
    },
    getShift: {
      method: 'GET',
      path: '/shifts/:id',
      summary: 'Get a shift with its records and corrections',
      auth: 'member',
      permissions: ['attendance:read'],
      response: shiftSchema,
    },
    correctShift: {
      method: 'POST',
      path: '/shifts/:id/corrections',
      summary: 'Correct the times of a shift, or approve them unchanged',
      auth: 'member',
      permissions: ['attendance:admin'],
      body: correctShiftSchema,
      response: shiftSchema,
      status: 201,
    },
    listTimesheet: {
      method: 'GET',
      path: '/timesheet',
      summary: 'List the totals of a period for each member with shifts, by name',
      auth: 'member',
      permissions: ['attendance:admin'],
      query: pageQuerySchema.extend({
        ...shiftPeriodSchema.shape,
        search: searchSchema,
        needsReview: booleanQuerySchema.optional(),
      }),
      response: createPageSchema(
        shiftTotalsSchema.extend({ memberId: idSchema, memberName: z.string().nullable() }),
      ).extend({ totals: shiftTotalsSchema }),
    },
    exportTimesheet: {
      method: 'GET',
      path: '/timesheet.csv',
      summary: 'Export the shifts of a period',
      auth: 'member',
      permissions: ['attendance:admin'],
      query: shiftPeriodSchema.extend({ memberId: idSchema.optional() }),
      responseMediaType: 'text/csv',
    },
  },
});
