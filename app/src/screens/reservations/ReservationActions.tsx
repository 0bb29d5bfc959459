import { updateReservationSchema, type Reservation } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, EqualColumns } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useUpdateReservation } from '@services/reservations.service';
import { showToast } from '@utils/showToast';

type RefusalSheetProps = { reservation: Reservation; onClose(): void };

/** The administration rejects a pending reservation or cancels a confirmed one, with a note. */
export function RefusalSheet({ reservation, onClose }: RefusalSheetProps): ReactElement {
  const { t } = useLocalization();
  const updateReservation = useUpdateReservation();
  const status = reservation.status === 'pending' ? 'rejected' : 'cancelled';
  const form = useSchemaForm({
    schema: updateReservationSchema,
    defaultValues: { status, note: '' },
    async onSubmit(body) {
      await updateReservation({ params: { id: reservation.id }, body });
      showToast(t(`reservations.${status}`));
      onClose();
    },
  });
  const title = t(status === 'rejected' ? 'reservations.rejectRequest' : 'reservations.cancel');
  const name = reservation.memberName ?? t('common.formerMember');

  return (
    <FormSheet title={title} form={form} submitLabel={title} submitVariant="red" onClose={onClose}>
      <AppText tone="secondary">{t('reservations.refusalMessage', { name })}</AppText>
      <TextField
        label={t('reservations.reason')}
        kind="multiline"
        isOptional
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}

type ApprovalButtonsProps = { reservationId: string; isCompact?: boolean; onReject(): void };

export function ApprovalButtons({
  reservationId: id,
  isCompact,
  onReject,
}: ApprovalButtonsProps): ReactElement {
  const { t } = useLocalization();
  const updateReservation = useUpdateReservation();
  return (
    <EqualColumns>
      <Button
        variant="outline"
        isCompact={isCompact}
        label={t('reservations.reject')}
        onPress={onReject}
      />
      <ActionButton
        variant={isCompact ? 'navy' : 'gold'}
        isCompact={isCompact}
        icon="check"
        label={t('reservations.approve')}
        successMessage={t('reservations.confirmed')}
        onPress={() => updateReservation({ params: { id }, body: { status: 'confirmed' } })}
      />
    </EqualColumns>
  );
}
