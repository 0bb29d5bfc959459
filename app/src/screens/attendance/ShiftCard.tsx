import { MINUTE_MS, type ShiftSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useLocalization } from '@hooks/useLocalization';
import { joinDetails } from '@utils/text';
import { describeFlags, describeShiftDuration, describeShiftStatus } from './shiftAppearance';

export function ShiftCard({ shift }: { shift: ShiftSummary }): ReactElement {
  const localization = useLocalization();
  const { t, formatDay, formatTime, getLocalDate } = localization;
  const { navigate } = useAppNavigation();
  const nowMs = useCurrentTime(MINUTE_MS);
  const status = describeShiftStatus(shift, t);
  const start = formatTime(shift.startedAt);
  const details = joinDetails(
    shift.endedAt ? t('common.range', { start, end: formatTime(shift.endedAt) }) : start,
    shift.locationName,
  );

  return (
    <ListCard
      icon={shift.needsReview ? 'clock-alert-outline' : 'clock-check-outline'}
      tone={status?.tone}
      title={joinDetails(
        formatDay(getLocalDate(shift.startedAt)),
        shift.status !== 'unfinished' && describeShiftDuration(shift, nowMs, localization),
      )}
      subtitle={shift.needsReview ? `${details}\n${describeFlags(shift.flags, t)}` : details}
      status={status}
      onPress={() => navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
