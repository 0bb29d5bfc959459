import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createMultilineTextSchema,
  idSchema,
  instantSchema,
} from '../core/schemas';
import { AREA_KINDS } from './areas.schemas';

const reservationStatusSchema = z.enum(['pending', 'confirmed', 'cancelled', 'rejected']);
export type ReservationStatus = z.infer<typeof reservationStatusSchema>;

/** Each is also the event that notifies the member who booked. */
export const RESERVATION_CANCELLATION_REASONS = [
  'cancelled_by_administration',
  'approval_expired',
  'hours_changed',
  'area_closed',
  'area_archived',
  'member_left',
] as const;
export type ReservationCancellationReason = (typeof RESERVATION_CANCELLATION_REASONS)[number];

export const createReservationSchema = z
  .object({
    ...clientIdShape,
    areaId: idSchema,
    /** Default: the first unit that the member occupies. `reservations:admin` may name any unit. */
    unitId: idSchema.nullish(),
    /** With `reservations:admin`, the member for whom the caller books. */
    memberId: idSchema.optional(),
    start: instantSchema,
    end: instantSchema,
    guests: z.int().min(0).max(1_000_000),
  })
  .refine(
    reservation => reservation.end > reservation.start,
    createIssue('end_before_start', 'must be later than start', ['end']),
  );

export const updateReservationSchema = z.object({
  status: reservationStatusSchema.exclude(['pending']),
  /** The administration's explanation to the member. */
  note: allowBlank(createMultilineTextSchema(500)),
});

export const reservationQuerySchema = pageQuerySchema.extend({
  /** `upcoming` reservations hold a slot that has not ended. `history` is all the others. */
  period: z.enum(['upcoming', 'history']).optional(),
  status: reservationStatusSchema.optional(),
  areaId: idSchema.optional(),
  memberId: idSchema.optional(),
});

export const reservationSchema = z.object({
  id: idSchema,
  areaId: idSchema,
  areaName: z.string(),
  areaKind: z.enum(AREA_KINDS),
  memberId: idSchema,
  memberName: z.string().nullable(),
  unitId: idSchema.nullable(),
  unitLabel: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  guests: z.int(),
  status: reservationStatusSchema,
  /** Null when the member cancelled it. */
  cancellationReason: z.enum(RESERVATION_CANCELLATION_REASONS).nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
  approvedAt: instantSchema.nullable(),
  /** When it was cancelled or rejected. */
  releasedAt: instantSchema.nullable(),
});
export type Reservation = z.input<typeof reservationSchema>;
export type ReservationRecord = z.output<typeof reservationSchema>;
