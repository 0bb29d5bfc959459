import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import { defineContract } from '../core/route';
import {
  createPassSchema,
  passQuerySchema,
  passSchema,
  updatePassSchema,
} from './visitors.schemas';

export const visitorsContract = defineContract({
  key: 'visitors',
  errors: { pass_code_taken: 409, pass_not_editable: 409 },
  homeSummary: z.object({ activePassCount: z.int() }),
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
  },
});
