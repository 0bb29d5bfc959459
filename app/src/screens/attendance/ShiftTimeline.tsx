import type { Shift } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Card, StatusHistoryList, type StatusHistoryStep } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import type { Localization } from '@i18n/createLocalization';
import { joinDetails } from '@utils/text';
import { describeFlags, formatShiftTimes } from './shiftAppearance';

function describeRecord(
  { id, kind, at, distanceM, locationName, flags }: Shift['records'][number],
  { t, formatDateTime, formatDistance }: Localization,
): StatusHistoryStep {
  return {
    key: id,
    icon: kind === 'in' ? 'login' : 'logout',
    tone: flags.length > 0 ? 'gold' : 'green',
    title: t(`attendance.events.${kind}`),
    subtitle: joinDetails(
      formatDateTime(at),
      distanceM !== null &&
        t('attendance.distance', { distance: formatDistance(distanceM), name: locationName }),
      describeFlags(flags, t),
    ),
  };
}

function describeCorrection(
  correction: Shift['corrections'][number],
  localization: Localization,
): StatusHistoryStep {
  const { t, formatDateTime } = localization;
  const { previousStartedAt, previousEndedAt, startedAt, endedAt, reason } = correction;
  const isUnchanged = previousStartedAt === startedAt && previousEndedAt === endedAt;
  const reviewKey = isUnchanged ? 'approvedBy' : 'correctedBy';
  const lines = [formatDateTime(correction.createdAt)];
  if (previousStartedAt && !isUnchanged) {
    lines.push(
      t('attendance.correction.before', {
        times: formatShiftTimes(previousStartedAt, previousEndedAt, localization),
      }),
      t('attendance.correction.after', {
        times: formatShiftTimes(startedAt, endedAt, localization),
      }),
    );
  }
  return {
    key: correction.id,
    icon: 'pencil-outline',
    tone: 'navy',
    title: t(`attendance.correction.${previousStartedAt ? reviewKey : 'addedBy'}`, {
      name: correction.authorName ?? t('common.formerMember'),
    }),
    subtitle: lines.join('\n'),
    content: reason ? <AppText>{reason}</AppText> : null,
  };
}

export function ShiftTimeline({ shift }: { shift: Shift }): ReactElement {
  const localization = useLocalization();
  return (
    <Card>
      <StatusHistoryList
        steps={[
          ...shift.records.map(record => describeRecord(record, localization)),
          ...shift.corrections.map(correction => describeCorrection(correction, localization)),
        ]}
      />
    </Card>
  );
}
