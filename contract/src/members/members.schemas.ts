import * as z from 'zod';
import { normalizeCode } from '../core/codes';
import {
  allowBlank,
  clientIdShape,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from '../core/schemas';

export const INVITE_CODE_LENGTH = 10;

export const memberStatusSchema = z.enum(['invited', 'pending', 'active', 'suspended']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const UNIT_RELATIONS = ['owner', 'tenant', 'household'] as const;
export type UnitRelation = (typeof UNIT_RELATIONS)[number];

const unitAssignmentSchema = z.object({
  unitId: idSchema,
  relation: z.enum(UNIT_RELATIONS),
  /** False for an owner who lets the unit. */
  isOccupant: z.boolean().default(true),
  /** Default: today in the organization's time zone. */
  startDate: dateSchema.optional(),
});
export type UnitAssignment = z.output<typeof unitAssignmentSchema>;

export const inviteMemberSchema = z.object({
  ...clientIdShape,
  roleId: idSchema,
  fullName: allowBlank(nameSchema),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  units: z.array(unitAssignmentSchema).max(200).default([]),
  locationIds: z.array(idSchema).max(200).default([]),
});

export const joinOrganizationSchema = z.object({
  inviteCode: createTextSchema(32).overwrite(normalizeCode),
});

export const updateMemberSchema = z.object({ status: z.enum(['active', 'suspended']) });

export const memberUnitSchema = z.object({
  unitId: idSchema,
  label: z.string(),
  relation: z.enum(UNIT_RELATIONS),
  isOccupant: z.boolean(),
  startDate: dateSchema,
});
export type MemberUnit = z.infer<typeof memberUnitSchema>;

export const memberLocationSchema = z.object({ locationId: idSchema, name: z.string() });
export type MemberLocation = z.infer<typeof memberLocationSchema>;

export const memberSchema = z.object({
  id: idSchema,
  organizationId: idSchema,
  userId: idSchema.nullable(),
  roleId: idSchema.nullable(),
  status: memberStatusSchema,
  fullName: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  inviteCode: z.string().nullable(),
});
export type MemberRecord = z.output<typeof memberSchema>;
