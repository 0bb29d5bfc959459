import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createTextSchema,
  idSchema,
  instantSchema,
  searchSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from '../core/schemas';
import { normalizePlate } from './accessRules';

/** Local times of the organization. An `endTime` that is not after `startTime` is on the next day. */
export const accessScheduleSchema = z.object({
  weekdays: weekdaysSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
});
export type AccessSchedule = z.infer<typeof accessScheduleSchema>;

/** A vehicle plate or a card number. */
export const identifierSchema = createTextSchema(32)
  .toUpperCase()
  // Uppercasing can lengthen text.
  .max(32)
  .refine(
    value => normalizePlate(value) !== '',
    createIssue('required', 'must have a letter or digit'),
  );

export const accessPointBodySchema = z.object({ ...clientIdShape, name: createTextSchema(60) });

export const accessPointSchema = z.object({ id: idSchema, name: z.string() });
export type AccessPoint = z.infer<typeof accessPointSchema>;

export const CREDENTIAL_KINDS = ['card', 'plate'] as const;
export type CredentialKind = (typeof CREDENTIAL_KINDS)[number];

export const CREDENTIAL_STATUSES = ['active', 'lost', 'revoked'] as const;
export type CredentialStatus = (typeof CREDENTIAL_STATUSES)[number];

const wiegandFieldSchema = z.int().min(0).max(65_535);

export const credentialSettingsSchema = z.object({
  label: allowBlank(createTextSchema(60)),
  validFrom: instantSchema.nullish(),
  validTo: instantSchema.nullish(),
  schedule: accessScheduleSchema.nullish(),
  /** An empty list permits every access point. */
  accessPointIds: z.array(idSchema).max(200).optional(),
});

export const createCredentialSchema = credentialSettingsSchema
  .extend({
    ...clientIdShape,
    memberId: idSchema,
    kind: z.enum(CREDENTIAL_KINDS),
    value: identifierSchema.optional(),
    /** For a card, in place of `value`. */
    wiegand: z
      .object({ facilityCode: wiegandFieldSchema, cardNumber: wiegandFieldSchema })
      .optional(),
  })
  .refine(
    ({ value, wiegand }) => value ?? wiegand,
    createIssue('required', 'is required without wiegand', ['value']),
  )
  .refine(
    ({ kind, value, wiegand }) => !wiegand || (kind === 'card' && !value),
    createIssue('invalid_value', 'requires kind "card" and no value', ['wiegand']),
  );

export const credentialQuerySchema = pageQuerySchema.extend({
  status: z.enum(CREDENTIAL_STATUSES).optional(),
  search: searchSchema,
});

export const credentialSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  holderName: z.string().nullable(),
  isMemberActive: z.boolean(),
  kind: z.enum(CREDENTIAL_KINDS),
  value: z.string(),
  label: z.string().nullable(),
  validFrom: instantSchema.nullable(),
  validTo: instantSchema.nullable(),
  schedule: accessScheduleSchema.nullable(),
  accessPoints: z.array(accessPointSchema),
  status: z.enum(CREDENTIAL_STATUSES),
  createdAt: instantSchema,
});
export type Credential = z.input<typeof credentialSchema>;
export type CredentialRecord = z.output<typeof credentialSchema>;
