import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  booleanQuerySchema,
  clientIdShape,
  createMultilineTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  searchSchema,
} from '../core/schemas';

const vendorFieldsSchema = z.object({
  name: nameSchema,
  serviceType: createTextSchema(80),
  contactName: allowBlank(nameSchema),
  contactPhone: allowBlank(phoneSchema),
  contactEmail: allowBlank(emailSchema),
  notes: allowBlank(createMultilineTextSchema(1000)),
});

export const createVendorSchema = vendorFieldsSchema.extend(clientIdShape);

export const updateVendorSchema = vendorFieldsSchema.extend({ isArchived: z.boolean() }).partial();

export const vendorQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  isArchived: booleanQuerySchema.default(false),
  /** Selects one vendor, archived or not. */
  id: idSchema.optional(),
});

export const vendorSchema = z.object({
  id: idSchema,
  name: z.string(),
  serviceType: z.string(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  notes: z.string().nullable(),
  isArchived: z.boolean(),
  activeTicketCount: z.int(),
});
export type VendorRecord = z.output<typeof vendorSchema>;

export const vendorDetailSchema = vendorSchema.extend({
  /** The members who work for the vendor, and so see its tickets. */
  members: z.array(z.object({ id: idSchema, fullName: z.string().nullable() })),
});
export type VendorDetail = z.input<typeof vendorDetailSchema>;
