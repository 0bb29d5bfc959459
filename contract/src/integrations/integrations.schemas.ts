import * as z from 'zod';
import { CREDENTIAL_KINDS, identifierSchema } from '../access';
import type { RandomBytesSource } from '../core/codes';
import {
  clientIdShape,
  createIssue,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../core/schemas';
import { ACCESS_DIRECTIONS } from '../gate';

const API_KEY_BYTE_COUNT = 32;
const EQUIPMENT_EVENT_DEPTH_LIMIT = 20;

export function generateApiKey(getRandomBytes: RandomBytesSource): string {
  return Array.from(getRandomBytes(API_KEY_BYTE_COUNT), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

function countEncodedBytes(key: string): number {
  return /^[\da-f]*$/i.test(key) ? key.length / 2 : (key.replace(/=/g, '').length * 3) / 4;
}

export const apiKeyBodySchema = z.object({
  /** Default: a key that the server generates. */
  apiKey: z
    .string()
    .max(256, { abort: true })
    .regex(/^[\w+/=.-]*$/)
    .refine(
      key => countEncodedBytes(key) >= API_KEY_BYTE_COUNT,
      createIssue(
        'invalid_value',
        `must encode at least ${API_KEY_BYTE_COUNT} bytes in hexadecimal or base64`,
      ),
    )
    .optional(),
});

const integrationSettingsSchema = z.object({
  name: nameSchema,
  type: createTextSchema(60),
  /** Changing it needs `access:admin`. */
  accessPointId: idSchema.nullish(),
});

export const createIntegrationSchema = integrationSettingsSchema.extend({
  ...clientIdShape,
  ...apiKeyBodySchema.shape,
});

export const updateIntegrationSchema = integrationSettingsSchema
  .partial()
  .extend({ status: z.literal('revoked').optional() });

export const integrationSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: z.string(),
  status: z.enum(['active', 'revoked']),
  accessPointId: idSchema.nullable(),
  accessPointName: z.string().nullable(),
  /** The latest authenticated request, to the minute. */
  lastSeenAt: instantSchema.nullable(),
  lastEventAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Integration = z.input<typeof integrationSchema>;
export type IntegrationRecord = z.output<typeof integrationSchema>;

function isWithinDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    remainingDepth > 0 &&
    Object.values(value).every(child => isWithinDepth(child, remainingDepth - 1))
  );
}

export const equipmentPayloadSchema = z
  .record(z.string(), z.unknown())
  .refine(
    payload => isWithinDepth(payload, EQUIPMENT_EVENT_DEPTH_LIMIT),
    createIssue(
      'invalid_value',
      `must be nested at most ${EQUIPMENT_EVENT_DEPTH_LIMIT} levels deep`,
    ),
  );

export const integrationEventSchema = z.object({
  id: idSchema,
  payload: equipmentPayloadSchema,
  at: instantSchema,
});
export type IntegrationEvent = z.input<typeof integrationEventSchema>;
export type IntegrationEventRecord = z.output<typeof integrationEventSchema>;

export const accessDecisionSchema = z.object({
  kind: z.enum([...CREDENTIAL_KINDS, 'pass']),
  value: identifierSchema,
  direction: z.enum(ACCESS_DIRECTIONS),
});
