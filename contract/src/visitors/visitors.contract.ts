import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import { LANGUAGES } from '../core/schemas';
import { accessRequestSchema } from './accessRequest.schemas';
import {
  createPassSchema,
  passQuerySchema,
  passSchema,
  updatePassSchema,
} from './visitors.schemas';

export const visitorsContract = defineContract({
  key: 'visitors',
  errors: { pass_code_taken: 409, pass_not_editable: 409, access_request_closed: 409 },
  notificationEvents: ['arrived', 'walk_in_arrived', 'access_requested'],
  homeSummary: z.object({ accessRequests: z.array(accessRequestSchema) }),
  routes: {
    listPasses: {
      method: 'GET',
      path: '/passes',
      summary: 'List passes, newest first',
      auth: 'member',
      permissions: ['visitors:read'],
      query: passQuerySchema,
      response: createPageSchema(passSchema),
    },
    createPass: {
      method: 'POST',
      path: '/passes',
      summary: 'Issue a pass',
      auth: 'member',
      permissions: ['visitors:write'],
      body: createPassSchema,
      response: passSchema,
      status: 201,
    },
    getPass: {
      method: 'GET',
      path: '/passes/:id',
      summary: 'Get a pass',
      auth: 'member',
      permissions: ['visitors:read'],
      response: passSchema,
    },
    updatePass: {
      method: 'PATCH',
      path: '/passes/:id',
      summary: 'Extend or revoke a pass',
      auth: 'member',
      permissions: ['visitors:write'],
      body: updatePassSchema,
      response: passSchema,
    },
    getPassCounts: {
      method: 'GET',
      path: '/pass-counts',
      summary: 'Count passes by status, up to 100 each',
      auth: 'member',
      permissions: ['visitors:read'],
      response: z.object({ active: z.int(), used: z.int(), expired: z.int(), revoked: z.int() }),
    },
    getPassPage: {
      method: 'GET',
      path: '/visits/:token',
      summary: 'Show a shared pass to its visitor',
      auth: 'public',
      query: z.object({ language: z.enum(LANGUAGES).optional() }),
      responseMediaType: 'text/html',
    },
    answerAccessRequest: {
      method: 'PATCH',
      path: '/access-requests/:id',
      summary: 'Let in or decline a visitor who waits at the gate',
      auth: 'member',
      permissions: ['visitors:write'],
      body: z.object({ status: z.enum(['approved', 'declined']) }),
      response: accessRequestSchema,
    },
  },
});
