import * as z from 'zod';
import {
  allowBlank,
  clientIdShape,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  searchSchema,
} from '../core/schemas';
import { photoIdsSchema } from '../photos';

export const DELIVERY_STATUSES = ['waiting', 'collected', 'returned'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const createDeliverySchema = z.object({
  ...clientIdShape,
  unitId: idSchema,
  carrier: nameSchema,
  recipientName: allowBlank(nameSchema),
  /** Where the parcel is kept, such as a shelf. */
  storageLocation: allowBlank(createTextSchema(60)),
  photoIds: photoIdsSchema.optional(),
});

export const updateDeliverySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('collected'), collectedByName: nameSchema }),
  z.object({ status: z.literal('returned') }),
]);

export const deliveryHandoverSchema = z.object({
  deliveryIds: z
    .array(idSchema)
    .min(1)
    .max(100)
    .overwrite(ids => [...new Set(ids)]),
  collectedByName: nameSchema,
});

export const deliveryFilterSchema = z.object({
  status: z.enum(DELIVERY_STATUSES).optional(),
  unitId: idSchema.optional(),
  search: searchSchema,
});

export const deliverySchema = z.object({
  id: idSchema,
  unitId: idSchema,
  unitLabel: z.string(),
  carrier: z.string(),
  recipientName: z.string().nullable(),
  storageLocation: z.string().nullable(),
  photoIds: z.array(idSchema),
  status: z.enum(DELIVERY_STATUSES),
  loggedBy: idSchema,
  loggedByName: z.string().nullable(),
  loggedAt: instantSchema,
  collectedByName: z.string().nullable(),
  collectedAt: instantSchema.nullable(),
  returnedAt: instantSchema.nullable(),
  /** The member who handed the parcel over or returned it. */
  closedByName: z.string().nullable(),
});
export type Delivery = z.input<typeof deliverySchema>;
export type DeliveryRecord = z.output<typeof deliverySchema>;
