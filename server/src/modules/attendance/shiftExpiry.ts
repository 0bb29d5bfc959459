import { MINUTE_MS } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { processDueRecords } from '../../jobs/organizationJobs';
import { lockMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import { markCheckOutMissing } from './attendance.service';
import { getOpenShiftCutoff } from './shiftRules';
import { findOpenShift, listExpiredShifts } from './shifts.repository';

async function expireShift(
  context: OrganizationContext,
  { id, memberId }: { id: string; memberId: string },
): Promise<void> {
  await lockMember(context, memberId);
  const shift = await findOpenShift(context, memberId);
  if (shift?.id !== id) return;
  await markCheckOutMissing(context, shift);
  await notifyMembers(
    context,
    { permission: 'attendance:read', memberIds: [memberId] },
    {
      type: 'attendance.check_out_missing',
      recordId: id,
      params: { startedAt: shift.startedAt.toISOString() },
    },
  );
}

export const shiftExpiryJob: RecurringJobDefinition = {
  type: 'attendance.expire_shifts',
  intervalMs: 5 * MINUTE_MS,
  async run(context) {
    const cutoff = getOpenShiftCutoff(context.clock.now());
    await processDueRecords(
      context,
      await listExpiredShifts(context.database, cutoff),
      expireShift,
    );
  },
};
