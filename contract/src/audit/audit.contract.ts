import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { messageParamsSchema } from '../core/problem';
import { defineContract } from '../core/route';
import { dateSchema, idSchema, instantSchema } from '../core/schemas';

const auditEventSchema = z.object({
  id: idSchema,
  /** `<module>.<event>`. A client can receive an action that it does not know. */
  action: z.string(),
  /** Null for a change that the server made by itself. */
  actorMemberId: idSchema.nullable(),
  actorName: z.string().nullable(),
  subjectMemberId: idSchema.nullable(),
  subjectName: z.string().nullable(),
  recordId: idSchema.nullable(),
  params: messageParamsSchema,
  createdAt: instantSchema,
});
export type AuditEvent = z.input<typeof auditEventSchema>;

export const auditContract = defineContract({
  key: 'audit',
  routes: {
    listAuditEvents: {
      method: 'GET',
      path: '/audit-events',
      summary: 'List administrative changes, newest first',
      auth: 'member',
      permissions: ['organization:admin'],
      query: pageQuerySchema.extend({
        module: z
          .string()
          .regex(/^[a-z]{1,32}$/)
          .optional(),
        actorMemberId: idSchema.optional(),
        /** Both dates are inclusive, in the organization's time zone. */
        fromDate: dateSchema.optional(),
        toDate: dateSchema.optional(),
      }),
      response: createPageSchema(auditEventSchema),
    },
  },
});
