import * as z from 'zod';
import { rolePermissionsSchema } from '../core/permissions';
import { clientIdShape, createTextSchema, idSchema } from '../core/schemas';
import { BUILT_IN_ROLE_KEYS } from './builtInRoles';

const roleFieldsSchema = z.object({
  name: createTextSchema(60),
  permissions: rolePermissionsSchema,
});

export const createRoleSchema = roleFieldsSchema.extend(clientIdShape);
export const updateRoleSchema = roleFieldsSchema.partial();

export const roleSchema = z.object({
  id: idSchema,
  /** Null for a custom role. */
  key: z.enum(BUILT_IN_ROLE_KEYS).nullable(),
  name: z.string(),
  permissions: rolePermissionsSchema,
});
export type Role = z.infer<typeof roleSchema>;

export const roleSummarySchema = roleSchema.extend({ memberCount: z.int() });
export type RoleSummary = z.infer<typeof roleSummarySchema>;

/** These roles always keep `sos:write`, so that a role edit cannot silence SOS alerts. */
export function isResponderRole({ key }: Pick<Role, 'key'>): boolean {
  return key === 'security' || key === 'supervisor';
}
