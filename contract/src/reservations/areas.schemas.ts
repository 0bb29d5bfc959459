import * as z from 'zod';
import { createPageSchema } from '../core/paging';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createMultilineTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from '../core/schemas';

const DAY_MINUTES = 24 * 60;

export const AREA_KINDS = ['hall', 'grill', 'pool', 'court', 'gym', 'room', 'other'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

export type AreaHours = { openTime: string; closeTime: string; slotMinutes: number };

const parseMinuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A `closeTime` that is not later than `openTime` falls on the next day. */
export function calculateOpenMinutes({ openTime, closeTime }: AreaHours): number {
  const minuteCount = parseMinuteOfDay(closeTime) - parseMinuteOfDay(openTime);
  return minuteCount > 0 ? minuteCount : minuteCount + DAY_MINUTES;
}

const areaSettingsShape = {
  name: nameSchema,
  kind: z.enum(AREA_KINDS).optional(),
  description: allowBlank(createMultilineTextSchema(2000)),
  capacity: z.int().min(1).max(100_000),
  slotMinutes: z.int().min(5).max(DAY_MINUTES),
  openTime: timeOfDaySchema,
  closeTime: z
    .string()
    .overwrite(time => (time === '24:00' ? '00:00' : time))
    .pipe(timeOfDaySchema),
  /** Default: every day. */
  weekdays: weekdaysSchema.optional(),
  needsApproval: z.boolean(),
  maxActivePerUnit: z.int().min(1).max(10_000),
  /** Null, the default, allows a whole day. */
  maxSlotsPerReservation: z.int().min(1).max(288).nullable().optional(),
};

/** Without this consent, a change that would cancel reservations gives `area_has_reservations`. */
const consentShape = { cancelsReservations: z.boolean().optional() };

export const createAreaSchema = z.object({ ...clientIdShape, ...areaSettingsShape });

export const updateAreaSchema = z
  .object({ ...areaSettingsShape, ...consentShape, isArchived: z.boolean() })
  .partial();

export const createAreaClosureSchema = z
  .object({
    ...clientIdShape,
    ...consentShape,
    startDate: dateSchema,
    endDate: dateSchema,
    reason: allowBlank(createTextSchema(200)),
  })
  .refine(
    closure => closure.endDate >= closure.startDate,
    createIssue('end_before_start', 'must not be earlier than startDate', ['endDate']),
  );

/** Both dates are closed. */
export const areaClosureSchema = z.object({
  id: idSchema,
  startDate: z.string(),
  endDate: z.string(),
  reason: z.string().nullable(),
});
export type AreaClosure = z.infer<typeof areaClosureSchema>;

export const areaSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(AREA_KINDS),
  description: z.string().nullable(),
  capacity: z.int(),
  slotMinutes: z.int(),
  openTime: z.string(),
  closeTime: z.string(),
  weekdays: z.array(z.int()),
  needsApproval: z.boolean(),
  maxActivePerUnit: z.int(),
  maxSlotsPerReservation: z.int().nullable(),
  isArchived: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;

const areaSlotSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  available: z.boolean(),
  status: z.enum(['free', 'own', 'taken', 'past', 'closed']),
  /** Present only for a caller who may read that reservation. */
  reservationId: idSchema.optional(),
});
export type AreaSlot = z.input<typeof areaSlotSchema>;

export const areaCalendarSchema = createPageSchema(areaSlotSchema).extend({
  isClosed: z.boolean(),
  closureReason: z.string().nullable(),
});
