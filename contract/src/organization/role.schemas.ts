import * as z from 'zod';
import { rolePermissionsSchema } from '../core/permissions';
import { clientIdShape, createTextSchema, idSchema } from '../core/schemas';
import { BUILT_IN_ROLE_KEYS } from './builtInRoles';

export const createRoleSchema = z.object({
  ...clientIdShape,
  name: createTextSchema(60),
  permissions: rolePermissionsSchema,
});

export const roleSchema = z.object({
  id: idSchema,
  /** Null for a custom role. */
  key: z.enum(BUILT_IN_ROLE_KEYS).nullable(),
  name: z.string(),
  permissions: rolePermissionsSchema,
});
export type Role = z.infer<typeof roleSchema>;
