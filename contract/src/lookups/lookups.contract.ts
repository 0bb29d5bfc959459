import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { PERMISSION_KEYS, PERMISSION_LEVELS } from '../core/permissions';
import { defineContract } from '../core/route';
import { idSchema, searchSchema } from '../core/schemas';
import { BUILT_IN_ROLE_KEYS } from '../organization';

/** Grants whose job includes choosing a unit or a person. */
export const LOOKUP_PERMISSIONS = [
  'organization:read',
  'members:read',
  'sos:admin',
  'visitors:admin',
  'gate:read',
  'access:admin',
  'deliveries:write',
  'reservations:admin',
  'maintenance:admin',
  'vendors:write',
  'messages:admin',
  'assemblies:admin',
  'accounting:write',
  'rounds:admin',
  'attendance:admin',
] as const;

const lookupQuerySchema = pageQuerySchema.extend({ search: searchSchema, id: idSchema.optional() });

const unitOptionSchema = z.object({
  id: idSchema,
  label: z.string(),
  occupantNames: z.array(z.string()),
});
export type UnitOption = z.infer<typeof unitOptionSchema>;

const memberOptionSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  roleKey: z.enum(BUILT_IN_ROLE_KEYS).nullable(),
  roleName: z.string(),
  unitLabels: z.array(z.string()),
});
export type MemberOption = z.infer<typeof memberOptionSchema>;

const locationOptionSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});
export type LocationOption = z.infer<typeof locationOptionSchema>;

/** Options for pickers. They hold names and labels, and no contact details. */
export const lookupsContract = defineContract({
  key: 'lookups',
  routes: {
    listUnitOptions: {
      method: 'GET',
      path: '/lookups/units',
      summary: 'Search units by label or occupant',
      auth: 'member',
      permissions: LOOKUP_PERMISSIONS,
      query: lookupQuerySchema,
      response: createPageSchema(unitOptionSchema),
    },
    listMemberOptions: {
      method: 'GET',
      path: '/lookups/members',
      summary: 'Search active members by name',
      auth: 'member',
      permissions: LOOKUP_PERMISSIONS,
      query: lookupQuerySchema.extend({
        unitId: idSchema.optional(),
        permission: z
          .templateLiteral([z.enum(PERMISSION_KEYS), ':', z.enum(PERMISSION_LEVELS)])
          .optional(),
      }),
      response: createPageSchema(memberOptionSchema),
    },
    listLocationOptions: {
      method: 'GET',
      path: '/lookups/locations',
      summary: 'Search locations by name',
      auth: 'member',
      permissions: [],
      query: lookupQuerySchema,
      response: createPageSchema(locationOptionSchema),
    },
  },
});
