import * as z from 'zod';
import { clientIdShape, dateSchema, idSchema, instantSchema } from '../core/schemas';
import { ledgerMonthSchema, ledgerTextSchema } from './ledger.schemas';
import { amountSchema } from './money';

/** `fixed` charges `amount` to each unit. `share` splits `amount` by ownership share. */
export const CHARGE_METHODS = ['fixed', 'share'] as const;
export type ChargeMethod = (typeof CHARGE_METHODS)[number];

export const chargeAllocationSchema = z.object({
  method: z.enum(CHARGE_METHODS),
  amount: amountSchema,
  /** Null or absent: every unit that is not archived. */
  unitIds: z
    .array(idSchema)
    .min(1)
    .max(20_000)
    .overwrite(unitIds => [...new Set(unitIds)])
    .nullish(),
});
export type ChargeAllocation = z.infer<typeof chargeAllocationSchema>;

export const chargePreviewSchema = z.object({
  total: z.string(),
  items: z.array(
    z.object({
      unitId: idSchema,
      unitLabel: z.string(),
      ownershipShare: z.string().nullable(),
      amount: z.string(),
    }),
  ),
  nextCursor: z.null(),
});

const chargeSchema = chargeAllocationSchema.extend({ description: ledgerTextSchema });
const storedChargeShape = {
  id: idSchema,
  description: z.string(),
  method: z.enum(CHARGE_METHODS),
  amount: z.string(),
  createdAt: instantSchema,
};

export const createChargeBatchSchema = chargeSchema.extend({ ...clientIdShape, date: dateSchema });

export const chargeBatchSchema = z.object({
  ...storedChargeShape,
  date: dateSchema,
  unitCount: z.int(),
  total: z.string(),
  recurringChargeId: idSchema.nullable(),
  reversedAt: instantSchema.nullable(),
});
export type ChargeBatch = z.input<typeof chargeBatchSchema>;
export type ChargeBatchRecord = z.output<typeof chargeBatchSchema>;

const scheduledChargeSchema = chargeSchema.extend({ dayOfMonth: z.int().min(1).max(31) });

export const createRecurringChargeSchema = scheduledChargeSchema.extend({
  ...clientIdShape,
  /** The current month or a later one. Default: the month of the next `dayOfMonth`. */
  firstMonth: ledgerMonthSchema.optional(),
});

export const updateRecurringChargeSchema = scheduledChargeSchema
  .extend({ status: z.enum(['active', 'paused']) })
  .partial();

export const recurringChargeSchema = z.object({
  ...storedChargeShape,
  unitIds: z.array(idSchema).nullable(),
  dayOfMonth: z.int(),
  nextDate: dateSchema,
  /** `blocked`: a due charge could not be allocated to units, and is being retried. */
  status: z.enum(['active', 'paused', 'blocked']),
});
export type RecurringCharge = z.input<typeof recurringChargeSchema>;
export type RecurringChargeRecord = z.output<typeof recurringChargeSchema>;
