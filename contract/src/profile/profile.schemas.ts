import * as z from 'zod';
import {
  allowBlank,
  emailSchema,
  idSchema,
  instantSchema,
  LANGUAGES,
  nameSchema,
  phoneSchema,
} from '../core/schemas';
import { passwordSchema, signInSchema } from '../identity';

export const updateProfileSchema = z
  .object({ fullName: nameSchema, phone: allowBlank(phoneSchema), language: z.enum(LANGUAGES) })
  .partial();

const passwordConfirmationSchema = z.object({ currentPassword: signInSchema.shape.password });

export const changeEmailSchema = passwordConfirmationSchema.extend({ email: emailSchema });

export const changePasswordSchema = passwordConfirmationSchema.extend({
  newPassword: passwordSchema,
});

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  /** Updated at most once an hour. */
  lastActiveAt: instantSchema,
});
