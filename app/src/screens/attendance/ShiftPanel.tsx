import { SECOND_MS, type ShiftSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { SummaryPanel } from '@components/common';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { describeShiftDuration, describeShiftStatus, formatShiftTimes } from './shiftAppearance';

export function ShiftPanel({ shift }: { shift: ShiftSummary }): ReactElement {
  const localization = useLocalization();
  const nowMs = useCurrentTime(10 * SECOND_MS);
  const times = formatShiftTimes(shift.startedAt, shift.endedAt, localization);
  return (
    <SummaryPanel
      label={shift.locationName}
      title={describeShiftDuration(shift, nowMs, localization)}
      subtitle={shift.endedAt ? times : localization.t('attendance.startedAt', { time: times })}
      status={describeShiftStatus(shift, localization.t)}
    />
  );
}
