import {
  formatAmount,
  getDueDate,
  getMonthOfDate,
  getNextDueDate,
  type RecurringChargeRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { insertRows } from '../../database/queries';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { getLocalDate } from '../../utils/calendar';
import { recordAuditEvent } from '../audit/audit.service';
import { deleteRecordNotifications } from '../notifications/recordNotifications.repository';
import type { RequestBody } from '../serverModule';
import { allocateCharge } from './chargeBatches.service';
import { publishAccountingChange } from './posting.service';
import { postDueBatches } from './recurringCharges.job';
import {
  deleteRecurringChargeRow,
  findRecurringCharge,
  replaceRecurringChargeUnits,
  updateRecurringChargeRow,
} from './recurringCharges.repository';

async function lockRecurringCharge(
  context: MemberContext,
  id: string,
): Promise<RecurringChargeRecord> {
  return requireFound(
    await findRecurringCharge(context, id, { forUpdate: true }),
    'recurring charge',
  );
}

/** Audits and publishes a change, and resolves to the stored charge. */
async function recordRecurringChargeChange(
  context: MemberContext,
  id: string,
  event: 'created' | 'changed' | 'deleted',
): Promise<RecurringChargeRecord> {
  const charge = await lockRecurringCharge(context, id);
  await recordAuditEvent(context, {
    action: `accounting.recurring_charge_${event}`,
    recordId: id,
    params: { description: charge.description, amount: formatAmount(charge.amount) },
  });
  publishAccountingChange(context);
  return charge;
}

export function createRecurringCharge(
  context: MemberContext,
  id: string,
  { firstMonth, unitIds, ...charge }: RequestBody<'createRecurringCharge'>,
): Promise<RecurringChargeRecord> {
  return runInTransaction(context, async context => {
    const { database, organizationId, clock, timeZone } = context;
    const today = getLocalDate(clock.now(), timeZone);
    if (firstMonth && firstMonth < getMonthOfDate(today)) {
      throw new ApiError(
        'first_month_in_past',
        `firstMonth (${firstMonth}) must not end before today (${today})`,
        { path: 'firstMonth' },
      );
    }
    await allocateCharge(context, { ...charge, unitIds });

    const nextDate = getNextDueDate(firstMonth ? `${firstMonth}-01` : today, charge.dayOfMonth);
    await insertRows(database, 'recurringCharges', [
      { ...charge, id, organizationId, nextDate, status: 'active', createdAt: clock.now() },
    ]);
    if (unitIds) await replaceRecurringChargeUnits(context, id, unitIds);
    await postDueBatches(context, id, today);
    return recordRecurringChargeChange(context, id, 'created');
  });
}

export function updateRecurringCharge(
  context: MemberContext,
  id: string,
  body: RequestBody<'updateRecurringCharge'>,
): Promise<RecurringChargeRecord> {
  return runInTransaction(context, async context => {
    const { unitIds, ...changes } = body;
    const today = getLocalDate(context.clock.now(), context.timeZone);
    const storedCharge = await lockRecurringCharge(context, id);
    const charge = { ...storedCharge, ...body };
    if (charge.status !== 'paused' || unitIds) await allocateCharge(context, charge);

    // `nextDate` never returns to an earlier month, and it skips the due dates of a pause.
    let nextDate = getDueDate(getMonthOfDate(charge.nextDate), charge.dayOfMonth);
    if (storedCharge.status === 'paused' && nextDate < today)
      nextDate = getNextDueDate(today, charge.dayOfMonth);

    await updateRecurringChargeRow(context, id, { ...changes, nextDate });
    if (unitIds !== undefined) await replaceRecurringChargeUnits(context, id, unitIds ?? []);
    await postDueBatches(context, id, today);
    return recordRecurringChargeChange(context, id, 'changed');
  });
}

export function deleteRecurringCharge(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    await recordRecurringChargeChange(context, id, 'deleted');
    await deleteRecordNotifications(context, [id]);
    await deleteRecurringChargeRow(context, id);
  });
}
