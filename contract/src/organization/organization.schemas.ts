import * as z from 'zod';
import { MODULE_KEYS, type ModuleKey } from '../core/permissions';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
} from '../core/schemas';

export const ORGANIZATION_TYPES = ['residential', 'business', 'facility'] as const;
export type OrganizationType = (typeof ORGANIZATION_TYPES)[number];

export const PROPOSED_MODULES: Record<OrganizationType, ModuleKey[]> = {
  residential: [
    'visitors',
    'deliveries',
    'reservations',
    'maintenance',
    'announcements',
    'messages',
    'assemblies',
    'accounting',
  ],
  business: [
    'visitors',
    'access',
    'deliveries',
    'reservations',
    'maintenance',
    'announcements',
    'attendance',
  ],
  facility: ['visitors', 'access', 'maintenance', 'vendors', 'rounds', 'incidents', 'attendance'],
};

/** Empty for a name that the engine does not know. */
function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

/** Engines also accept fixed offsets such as "+01:00", which are not IANA names. */
const isTimeZone = (timeZone: string): boolean => /^[A-Z]/.test(resolveTimeZone(timeZone));

/** Keeps an alias, because engines resolve some current names to obsolete ones. */
function restoreTimeZoneCase(timeZone: string): string {
  const resolvedName = resolveTimeZone(timeZone);
  return resolvedName.toLowerCase() === timeZone.toLowerCase() ? resolvedName : timeZone;
}

export const organizationSettingsSchema = z.object({
  name: nameSchema,
  type: z.enum(ORGANIZATION_TYPES),
  modules: z
    .array(z.enum(MODULE_KEYS))
    .max(50)
    .overwrite(keys => [...new Set(keys)]),
  timeZone: z
    .string()
    .trim()
    .max(64)
    .overwrite(restoreTimeZoneCase)
    .refine(isTimeZone, createIssue('invalid_time_zone', 'must be an IANA time zone name')),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  onDutyPhone: allowBlank(phoneSchema),
  emergencyNumber: allowBlank(phoneSchema),
});

export const createOrganizationSchema = organizationSettingsSchema.extend(clientIdShape);
export const updateOrganizationSchema = organizationSettingsSchema.partial();

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: z.enum(ORGANIZATION_TYPES),
  modules: z.array(z.enum(MODULE_KEYS)),
  timeZone: z.string(),
  currency: z.string(),
  onDutyPhone: z.string().nullable(),
  emergencyNumber: z.string().nullable(),
  createdAt: instantSchema,
});
export type Organization = z.input<typeof organizationSchema>;
export type OrganizationRecord = z.output<typeof organizationSchema>;

export const SETUP_STEPS = ['units', 'members', 'onDutyPhone', 'locations'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
