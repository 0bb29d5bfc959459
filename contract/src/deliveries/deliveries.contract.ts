import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { instantSchema } from '../core/schemas';
import {
  createDeliverySchema,
  deliveryFilterSchema,
  deliveryHandoverSchema,
  deliverySchema,
  updateDeliverySchema,
} from './deliveries.schemas';

export const deliveriesContract = defineContract({
  key: 'deliveries',
  errors: { delivery_not_waiting: 409 },
  notificationEvents: ['logged', 'reminder', 'collected', 'returned'],
  auditEvents: ['deleted', 'exported'],
  homeSummary: z.object({
    /** All waiting deliveries that the caller may read. */
    waitingCount: z.int(),
    canHandOver: z.boolean(),
    /** Those of the units that the caller occupies. */
    ownWaitingCount: z.int(),
    ownWaitingSince: instantSchema.nullable(),
  }),
  routes: {
    listDeliveries: {
      method: 'GET',
      path: '/deliveries',
      summary: 'List deliveries, newest first',
      auth: 'member',
      permissions: ['deliveries:read'],
      query: pageQuerySchema.extend(deliveryFilterSchema.shape),
      response: createPageSchema(deliverySchema),
    },
    exportDeliveries: {
      method: 'GET',
      path: '/deliveries.csv',
      summary: 'Export deliveries as CSV',
      auth: 'member',
      permissions: ['deliveries:admin'],
      query: deliveryFilterSchema,
      responseMediaType: 'text/csv',
    },
    createDelivery: {
      method: 'POST',
      path: '/deliveries',
      summary: "Log a parcel and notify the unit's occupants",
      auth: 'member',
      permissions: ['deliveries:write'],
      body: createDeliverySchema,
      response: deliverySchema,
      status: 201,
    },
    getDelivery: {
      method: 'GET',
      path: '/deliveries/:id',
      summary: 'Get a delivery',
      auth: 'member',
      permissions: ['deliveries:read'],
      response: deliverySchema,
    },
    updateDelivery: {
      method: 'PATCH',
      path: '/deliveries/:id',
      summary: 'Mark a waiting delivery collected or returned',
      auth: 'member',
      permissions: ['deliveries:write'],
      body: updateDeliverySchema,
      response: deliverySchema,
    },
    deleteDelivery: {
      method: 'DELETE',
      path: '/deliveries/:id',
      summary: 'Delete a waiting delivery that was logged by mistake',
      auth: 'member',
      permissions: ['deliveries:write'],
    },
    handOverDeliveries: {
      method: 'POST',
      path: '/delivery-handovers',
      summary: 'Mark several waiting deliveries collected, all or none',
      auth: 'member',
      permissions: ['deliveries:write'],
      body: deliveryHandoverSchema,
    },
  },
});
