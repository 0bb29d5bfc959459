import {
  getDueDate,
  getMonthOfDate,
  getNextDueDate,
  MINUTE_MS,
  shiftMonth,
} from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { processDueRecords } from '../../jobs/organizationJobs';
import { addDays, getLocalDate } from '../../utils/calendar';
import { createId } from '../../utils/ids';
import { notifyMembers } from '../notifications/notifications.service';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import { postBatch } from './chargeBatches.service';
import { publishAccountingChange } from './posting.service';
import {
  findRecurringCharge,
  listScheduledCharges,
  updateRecurringChargeRow,
} from './recurringCharges.repository';

/**
 * Posts one batch for each due date up to `today`. Call it in a transaction: `nextDate` advances
 * under the row's lock together with the batches, so concurrent runs post each month once.
 */
export async function postDueBatches(
  context: OrganizationContext,
  id: string,
  today: string,
): Promise<void> {
  const charge = await findRecurringCharge(context, id, { forUpdate: true });
  if (!charge || charge.status === 'paused' || charge.nextDate > today) return;

  if (!(await isModuleEnabled(context, 'accounting'))) {
    // Otherwise, enabling the module again would charge every month in between.
    return updateRecurringChargeRow(context, id, {
      nextDate: getNextDueDate(today, charge.dayOfMonth),
    });
  }

  let { nextDate } = charge;
  try {
    while (nextDate <= today) {
      await postBatch(
        { ...context, member: undefined },
        createId(),
        { ...charge, date: nextDate },
        id,
      );
      nextDate = getDueDate(shiftMonth(getMonthOfDate(nextDate), 1), charge.dayOfMonth);
    }
    await updateRecurringChargeRow(context, id, { nextDate, status: 'active' });
  } catch (error) {
    // `postBatch` throws an `ApiError` only from the allocation, before its first write.
    if (!(error instanceof ApiError)) throw error;
    await updateRecurringChargeRow(context, id, { nextDate, status: 'blocked' });
    if (charge.status === 'blocked') return;
    await notifyMembers(
      context,
      { permission: 'accounting:admin' },
      {
        type: 'accounting.recurring_charge_blocked',
        recordId: id,
        params: { description: charge.description },
      },
    );
    publishAccountingChange(context);
  }
}

export const recurringChargesJob: RecurringJobDefinition = {
  type: 'accounting.post_recurring_charges',
  intervalMs: 5 * MINUTE_MS,
  async run(context) {
    const now = context.clock.now();
    // No time zone is more than a day ahead of UTC.
    const charges = await listScheduledCharges(
      context.database,
      addDays(getLocalDate(now, 'UTC'), 1),
    );
    const dueCharges = charges
      .map(charge => ({ ...charge, today: getLocalDate(now, charge.timeZone) }))
      .filter(({ nextDate, today }) => nextDate <= today);
    await processDueRecords(context, dueCharges, (context, { id, today }) =>
      postDueBatches(context, id, today),
    );
  },
};
