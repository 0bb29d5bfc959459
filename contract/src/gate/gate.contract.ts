import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { dateSchema, instantSchema, searchSchema } from '../core/schemas';
import {
  accessRequestSchema,
  createAccessRequestSchema,
  openAccessRequestSchema,
} from '../visitors';
import {
  accessEventFilterSchema,
  accessEventSchema,
  createAccessEventSchema,
  onSiteVisitorSchema,
} from './accessEvent.schemas';
import {
  createDenylistEntrySchema,
  denylistEntrySchema,
  gateSnapshotSchema,
  passValidationSchema,
  validatePassSchema,
} from './gate.schemas';

const searchQuerySchema = pageQuerySchema.extend({ search: searchSchema });

export const gateContract = defineContract({
  key: 'gate',
  errors: {
    denylist_entry_exists: 409,
    denylist_note_required: 422,
    access_request_pending: 409,
    access_request_declined: 409,
    unit_has_no_host: 409,
    exit_already_logged: 409,
  },
  notificationEvents: ['request_approved', 'request_declined', 'conflict_detected'],
  auditEvents: ['denylist_entry_added', 'denylist_entry_removed', 'conflict_reviewed'],
  homeSummary: z.object({
    onSiteCount: z.int(),
    /** Zero without `gate:admin`. */
    openConflictCount: z.int(),
    dailyEntries: z.array(z.object({ date: dateSchema, count: z.int() })),
  }),
  routes: {
    validatePass: {
      method: 'POST',
      path: '/pass-validations',
      summary: 'Check a code. An invalid code for entry logs a denied event',
      auth: 'member',
      permissions: ['gate:write'],
      body: validatePassSchema,
      response: passValidationSchema,
    },
    createAccessEvent: {
      method: 'POST',
      path: '/access-events',
      summary: 'Log an entry, a denial or an exit. An entry is validated again',
      auth: 'member',
      permissions: ['gate:write'],
      body: createAccessEventSchema,
      response: accessEventSchema,
      status: 201,
    },
    listAccessEvents: {
      method: 'GET',
      path: '/access-events',
      summary: 'List the access log, newest first',
      auth: 'member',
      permissions: ['gate:read'],
      query: pageQuerySchema.extend(accessEventFilterSchema.shape),
      response: createPageSchema(accessEventSchema),
    },
    exportAccessEvents: {
      method: 'GET',
      path: '/access-events.csv',
      summary: 'Export the access log',
      auth: 'member',
      permissions: ['gate:admin'],
      query: accessEventFilterSchema,
      responseMediaType: 'text/csv',
    },
    reviewAccessEvent: {
      method: 'POST',
      path: '/access-events/:id/review',
      summary: 'Mark a flagged entry as reviewed',
      auth: 'member',
      permissions: ['gate:admin'],
      response: accessEventSchema,
    },
    listOnSiteVisitors: {
      method: 'GET',
      path: '/on-site-visitors',
      summary: 'List the visitors who entered and have not left',
      auth: 'member',
      permissions: ['gate:read'],
      query: searchQuerySchema,
      response: createPageSchema(onSiteVisitorSchema),
    },
    getGateSnapshot: {
      method: 'GET',
      path: '/gate-snapshot',
      summary: 'Get what a gate needs to decide offline for 36 hours',
      auth: 'member',
      permissions: ['gate:write'],
      query: z.object({ changedSince: instantSchema.optional() }),
      response: gateSnapshotSchema,
    },
    createAccessRequest: {
      method: 'POST',
      path: '/access-requests',
      summary: 'Ask the hosts of a unit to let a visitor in',
      auth: 'member',
      permissions: ['gate:write'],
      body: createAccessRequestSchema,
      response: accessRequestSchema,
      status: 201,
    },
    listAccessRequests: {
      method: 'GET',
      path: '/access-requests',
      summary: "List the requests that await the guard's decision, oldest first",
      auth: 'member',
      permissions: ['gate:write'],
      query: pageQuerySchema,
      response: createPageSchema(openAccessRequestSchema),
    },
    listDenylistEntries: {
      method: 'GET',
      path: '/denylist-entries',
      summary: 'List the denylist',
      auth: 'member',
      permissions: ['gate:write'],
      query: searchQuerySchema,
      response: createPageSchema(denylistEntrySchema),
    },
    createDenylistEntry: {
      method: 'POST',
      path: '/denylist-entries',
      summary: 'Add a name or a plate to the denylist',
      auth: 'member',
      permissions: ['gate:admin'],
      body: createDenylistEntrySchema,
      response: denylistEntrySchema,
      status: 201,
    },
    deleteDenylistEntry: {
      method: 'DELETE',
      path: '/denylist-entries/:id',
      summary: 'Remove an entry from the denylist',
      auth: 'member',
      permissions: ['gate:admin'],
    },
  },
});
