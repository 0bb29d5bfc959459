import { createAreaClosureSchema, type AreaClosure } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, ListCard, SectionHeading } from '@components/common';
import { DateField, TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateAreaClosure, useDeleteAreaClosure } from '@services/reservations.service';
import { showToast } from '@utils/showToast';
import { useCancellationConsent } from './useCancellationConsent';

function ClosureSheet({ areaId, onClose }: { areaId: string; onClose(): void }): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const createClosure = useCreateAreaClosure();
  const consent = useCancellationConsent();
  const form = useSchemaForm({
    schema: createAreaClosureSchema,
    defaultValues: { startDate: getLocalDate(), endDate: getLocalDate(), reason: '' },
    async onSubmit(values, id) {
      await consent.sendRequest(cancelsReservations =>
        createClosure({ params: { id: areaId }, body: { ...values, id, cancelsReservations } }),
      );
      showToast(t('common.saved'));
      onClose();
    },
  });

  function changeStartDate(startDate: string): void {
    form.setValue('startDate', startDate);
    if (startDate > form.values.endDate) form.setValue('endDate', startDate);
  }

  return (
    <FormSheet title={t('reservations.closeDates')} form={form} onClose={onClose}>
      <DateField
        label={t('common.from')}
        {...form.bindField('startDate')}
        onChange={changeStartDate}
      />
      <DateField label={t('common.until')} {...form.bindField('endDate')} />
      <TextField
        label={t('reservations.reason')}
        hint={t('reservations.closureReasonHint')}
        isOptional
        {...form.bindField('reason')}
      />
      {consent.renderSheet(form.submit)}
    </FormSheet>
  );
}

type AreaClosuresProps = { areaId: string; closures: readonly AreaClosure[] };

export function AreaClosures({ areaId, closures }: AreaClosuresProps): ReactElement {
  const { t, formatDate, formatDay } = useLocalization();
  const deleteClosure = useDeleteAreaClosure();
  const sheet = useDisclosure();

  return (
    <>
      <SectionHeading title={t('reservations.closedDates')} />
      {closures.length === 0 && <AppText tone="secondary">{t('reservations.noClosures')}</AppText>}
      {closures.map(({ id: closureId, startDate, endDate, reason }) => (
        <ListCard
          key={closureId}
          icon="calendar-remove-outline"
          tone="red"
          title={
            startDate === endDate
              ? formatDay(startDate)
              : t('common.range', { start: formatDate(startDate), end: formatDate(endDate) })
          }
          subtitle={reason}
          accessory={
            <ActionButton
              variant="text"
              label={t('reservations.reopen')}
              successMessage={t('reservations.reopened')}
              onPress={() => deleteClosure({ params: { id: areaId, closureId } })}
            />
          }
        />
      ))}
      <Button
        variant="outline"
        icon="calendar-remove-outline"
        label={t('reservations.closeDates')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ClosureSheet areaId={areaId} onClose={sheet.close} />}
    </>
  );
}
