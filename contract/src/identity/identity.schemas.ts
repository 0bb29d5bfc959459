import * as z from 'zod';
import { normalizeCode } from '../core/codes';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  LANGUAGES,
  nameSchema,
} from '../core/schemas';
import { memberLocationSchema, memberStatusSchema, memberUnitSchema } from '../members';
import { organizationSchema, roleSchema } from '../organization';

export const RESET_CODE_LENGTH = 8;

export const passwordSchema = z.string().min(8).max(200);
const deviceNameSchema = createTextSchema(120).optional();

export const signUpSchema = z.object({
  fullName: nameSchema,
  email: emailSchema,
  password: passwordSchema,
  language: z.enum(LANGUAGES).default('en'),
  deviceName: deviceNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
  deviceName: deviceNameSchema,
});

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: createTextSchema(32).overwrite(normalizeCode),
  password: passwordSchema,
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.input<typeof userSchema>;
export type UserRecord = z.output<typeof userSchema>;

const membershipSchema = z.object({
  id: idSchema,
  organizationId: idSchema,
  status: memberStatusSchema,
  organization: organizationSchema,
  role: roleSchema.nullable(),
  units: z.array(memberUnitSchema),
  locations: z.array(memberLocationSchema),
});
export type Membership = z.input<typeof membershipSchema>;
export type MembershipRecord = z.output<typeof membershipSchema>;

export const profileSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Profile = z.input<typeof profileSchema>;
