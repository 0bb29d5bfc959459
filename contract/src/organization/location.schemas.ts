import * as z from 'zod';
import {
  clientIdShape,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../core/schemas';

export const LOCATION_RADIUS_M = { minimum: 5, default: 100, maximum: 10_000 };

const locationFieldsSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().min(LOCATION_RADIUS_M.minimum).max(LOCATION_RADIUS_M.maximum),
});

export const createLocationSchema = locationFieldsSchema.extend({
  ...clientIdShape,
  radiusM: locationFieldsSchema.shape.radiusM.default(LOCATION_RADIUS_M.default),
});
export const updateLocationSchema = locationFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial();

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  isArchived: z.boolean(),
});
export type LocationRecord = z.infer<typeof locationSchema>;
