import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import { createCsvResponse } from '../../http/csv';
import { formatLocalDateTime, getLocalDate } from '../../utils/calendar';
import type { FileResponse } from '../serverModule';
import { listShifts, type ShiftFilter, type StoredShift } from './shifts.repository';

export function exportTimesheet(context: MemberContext, filter: ShiftFilter): FileResponse {
  const { timeZone } = context;
  return createCsvResponse<StoredShift>(
    'timesheet.csv',
    [
      { header: 'date', getValue: shift => getLocalDate(shift.startedAt, timeZone) },
      { header: 'employee', getValue: shift => shift.memberName },
      { header: 'location', getValue: shift => shift.locationName },
      { header: 'check_in', getValue: shift => formatLocalDateTime(shift.startedAt, timeZone) },
      {
        header: 'check_out',
        getValue: ({ endedAt }) => endedAt && formatLocalDateTime(endedAt, timeZone),
      },
      { header: 'minutes', getValue: shift => shift.durationMinutes },
      {
        header: 'hours',
        getValue: shift => (shift.durationMinutes / 60).toFixed(2),
        isNumeric: true,
      },
      { header: 'flags', getValue: shift => shift.flags.join(' ') },
      { header: 'needs_review', getValue: shift => String(shift.needsReview) },
    ],
    iteratePages(page => listShifts(context, { ...filter, ...page }, 'asc')),
  );
}
