import { createReservationSchema, type Area } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard, Notice } from '@components/common';
import { MemberField, NumberField } from '@components/inputs';
import { OwnUnitField } from '@components/inputs/OwnUnitField';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateReservation } from '@services/reservations.service';
import { showToast } from '@utils/showToast';
import { AREA_ICONS } from './reservationAppearance';
import type { SlotRange } from './slotSelection';

type ReservationSheetProps = {
  area: Area;
  range: SlotRange;
  onCreated(reservationId: string): void;
  onClose(): void;
};

export function ReservationSheet({
  area,
  range,
  onCreated,
  onClose,
}: ReservationSheetProps): ReactElement {
  const { t, formatTimeRange } = useLocalization();
  const { units } = useMembership();
  const isAdministrator = usePermission('reservations:admin');
  const createReservation = useCreateReservation();
  const form = useSchemaForm({
    schema: createReservationSchema,
    defaultValues: { ...range, areaId: area.id, unitId: units[0]?.unitId, guests: 1 },
    async onSubmit(values, id) {
      const { status } = await createReservation({
        body: { ...values, id, unitId: values.memberId ? undefined : values.unitId },
      });
      showToast(t(status === 'pending' ? 'reservations.requestSent' : 'reservations.confirmed'));
      onCreated(id);
    },
  });

  return (
    <FormSheet
      title={t('reservations.newReservation')}
      form={form}
      submitLabel={t(area.needsApproval ? 'reservations.sendRequest' : 'reservations.book')}
      onClose={onClose}
    >
      <ListCard
        icon={AREA_ICONS[area.kind]}
        tone="gold"
        title={area.name}
        subtitle={formatTimeRange(range.start, range.end)}
      />
      <NumberField
        label={t('reservations.guests')}
        hint={t('reservations.guestsHint', { capacity: area.capacity })}
        minimum={1}
        maximum={area.capacity}
        {...form.bindField('guests')}
      />
      {isAdministrator && (
        <MemberField
          label={t('reservations.bookedFor')}
          placeholder={t('reservations.myself')}
          permission="reservations:read"
          onClear={() => form.setValue('memberId', undefined)}
          {...form.bindField('memberId')}
        />
      )}
      {!form.values.memberId && <OwnUnitField {...form.bindField('unitId')} />}
      {area.description ? <Notice message={area.description} /> : null}
      {area.needsApproval && (
        <Notice tone="gold" icon="timer-sand" message={t('reservations.approvalNotice')} />
      )}
    </FormSheet>
  );
}
