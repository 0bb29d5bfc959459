import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { attendanceHandlers } from './attendance.handlers';
import { eraseRecordPositions } from './attendance.repository';
import { markCheckOutMissing } from './attendance.service';
import { countOnDutyMembers } from './onDuty.repository';
import { eraseCorrectionReasons } from './shiftCorrections.repository';
import { shiftExpiryJob } from './shiftExpiry';
import { findOpenShift } from './shifts.repository';

export const attendanceModule: ServerModule<'attendance'> = {
  key: 'attendance',
  handlers: attendanceHandlers,
  recurringJobs: [shiftExpiryJob],
  getHomeSummary: async context => ({
    onDutyCount: hasPermission(context.member, 'attendance:admin')
      ? await countOnDutyMembers(context)
      : null,
  }),
  async handleMemberDeactivation(context, memberId) {
    const shift = await findOpenShift(context, memberId);
    if (shift) await markCheckOutMissing(context, shift);
  },
  async erasePersonalData(context, memberId) {
    await eraseRecordPositions(context, memberId);
    await eraseCorrectionReasons(context, memberId);
  },
};
