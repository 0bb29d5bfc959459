import { MINUTE_MS } from '@gatefold/contract';
import { runInTransaction } from '../../database/transaction';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { notifyMembers } from '../notifications/notifications.service';
import { markCheckOutMissing } from './attendance.service';
import { getOpenShiftCutoff } from './shiftRules';
import { findOpenShift, listExpiredShifts, lockMemberShifts } from './shifts.repository';

export const shiftExpiryJob: RecurringJobDefinition = {
  type: 'attendance.expire_shifts',
  intervalMs: 5 * MINUTE_MS,
  async run(context) {
    const expiredShifts = await listExpiredShifts(
      context.database,
      getOpenShiftCutoff(context.clock.now()),
    );
    for (const { id, organizationId, memberId } of expiredShifts) {
      await runInTransaction({ ...context, organizationId }, async context => {
        await lockMemberShifts(context, memberId);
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
      });
    }
  },
};
