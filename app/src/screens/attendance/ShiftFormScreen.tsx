import { createShiftSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { LocationField, MemberField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateShift } from '@services/attendance.service';
import { convertToInstant, shiftDate } from '@utils/dates';
import { showToast } from '@utils/showToast';
import { ShiftTimeFields } from './ShiftTimeFields';

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>): ReactElement {
  const { t, getLocalDate, timeZone } = useLocalization();
  const { replace } = useAppNavigation();
  const createShift = useCreateShift();
  const date = shiftDate(getLocalDate(), -1);
  const form = useSchemaForm({
    schema: createShiftSchema,
    defaultValues: {
      memberId: route.params?.memberId,
      startedAt: convertToInstant({ date, time: '09:00' }, timeZone),
      endedAt: convertToInstant({ date, time: '17:00' }, timeZone),
      reason: '',
    },
    async onSubmit(values, id) {
      await createShift({ body: { ...values, id } });
      showToast(t('common.saved'));
      replace('ShiftDetail', { shiftId: id });
    },
  });

  return (
    <FormLayout title={t('attendance.correction.add')} form={form}>
      <MemberField
        label={t('attendance.employee')}
        permission="attendance:write"
        {...form.bindField('memberId')}
      />
      <LocationField label={t('common.location')} {...form.bindField('locationId')} />
      <ShiftTimeFields
        startedAt={form.bindField('startedAt')}
        endedAt={form.bindField('endedAt')}
        reason={form.bindField('reason')}
      />
    </FormLayout>
  );
}
