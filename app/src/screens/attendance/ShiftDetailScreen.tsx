import { correctShiftSchema, getReportedCoordinates, type Shift } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import { MapPanel, Notice, SectionHeading, type MapPin } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { FormSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCorrectShift, useShift } from '@services/attendance.service';
import { showToast } from '@utils/showToast';
import { describeFlags } from './shiftAppearance';
import { ShiftPanel } from './ShiftPanel';
import { ShiftTimeFields } from './ShiftTimeFields';
import { ShiftTimeline } from './ShiftTimeline';

function CorrectionSheet({
  shift,
  title,
  onClose,
}: {
  shift: Shift;
  title: string;
  onClose(): void;
}): ReactElement {
  const { t } = useLocalization();
  const correctShift = useCorrectShift();
  const form = useSchemaForm({
    schema: correctShiftSchema,
    defaultValues: { startedAt: shift.startedAt, endedAt: shift.endedAt ?? undefined, reason: '' },
    async onSubmit(values, id) {
      await correctShift({ params: { id: shift.id }, body: { ...values, id } });
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {shift.needsReview && shift.status !== 'unfinished' && (
        <Notice message={t('attendance.correction.approveHint')} />
      )}
      <ShiftTimeFields
        startedAt={form.bindField('startedAt')}
        endedAt={form.bindField('endedAt')}
        reason={form.bindField('reason')}
      />
    </FormSheet>
  );
}

function ShiftMap({ shift }: { shift: Shift }): ReactElement | null {
  const { t, formatTime } = useLocalization();
  const recordPins = shift.records.flatMap((record): MapPin[] => {
    const coordinates = getReportedCoordinates(record);
    const tone = record.flags.length > 0 ? 'gold' : 'green';
    return coordinates
      ? [{ ...coordinates, id: record.id, label: formatTime(record.at), tone }]
      : [];
  });
  if (recordPins.length === 0) return null;
  return (
    <MapPanel
      pins={[{ ...shift.location, id: shift.locationId, tone: 'navy' }, ...recordPins]}
      accessibilityLabel={t('attendance.map')}
    />
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>): ReactElement {
  const { t } = useLocalization();
  const canCorrect = usePermission('attendance:admin');
  const query = useShift({ params: { id: route.params.shiftId } });
  const correction = useDisclosure();
  const correctionTitle = t(
    `attendance.correction.${query.data?.needsReview ? 'review' : 'correct'}`,
  );

  return (
    <DetailLayout
      title={t('attendance.shift')}
      subtitle={query.data && (query.data.memberName ?? t('common.formerMember'))}
      query={query}
      renderFooter={({ needsReview }) =>
        canCorrect && (
          <Button
            variant={needsReview ? 'gold' : 'outline'}
            icon="pencil-outline"
            label={correctionTitle}
            onPress={correction.open}
          />
        )
      }
    >
      {shift => (
        <>
          <ShiftPanel shift={shift} />
          {shift.needsReview && <Notice tone="gold" message={describeFlags(shift.flags, t)} />}
          <ShiftMap shift={shift} />
          <SectionHeading title={t('attendance.timeline')} />
          <ShiftTimeline shift={shift} />
          {correction.isOpen && (
            <CorrectionSheet shift={shift} title={correctionTitle} onClose={correction.close} />
          )}
        </>
      )}
    </DetailLayout>
  );
}
