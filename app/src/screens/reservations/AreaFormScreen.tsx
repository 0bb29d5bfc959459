import {
  AREA_KINDS,
  calculateOpenMinutes,
  createAreaSchema,
  MINUTE_MS,
  type Area,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { AppText, Card, EqualColumns, SectionHeading } from '@components/common';
import {
  ChoiceField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  TimeField,
  WeekdaysField,
} from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useArea, useCreateArea, useUpdateArea } from '@services/reservations.service';
import { showToast } from '@utils/showToast';
import { AREA_ICONS } from './reservationAppearance';
import { useCancellationConsent } from './useCancellationConsent';

const SLOT_MINUTE_PRESETS = [15, 30, 45, 60, 90, 120, 180, 240, 300, 360];
const SLOT_COUNT_PRESETS = [1, 2, 3, 4, 5, 6, 8, 12];

const DEFAULT_AREA: Omit<Area, 'id' | 'isArchived'> = {
  name: '',
  kind: 'hall',
  description: '',
  capacity: 10,
  slotMinutes: 60,
  openTime: '09:00',
  closeTime: '22:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  needsApproval: false,
  maxActivePerUnit: 2,
  maxSlotsPerReservation: null,
};

function AreaForm({ area }: { area?: Area }): ReactElement {
  const { t, formatDuration } = useLocalization();
  const { goBack } = useAppNavigation();
  const createArea = useCreateArea();
  const updateArea = useUpdateArea();
  const consent = useCancellationConsent();
  const form = useSchemaForm({
    schema: createAreaSchema,
    defaultValues: area ?? DEFAULT_AREA,
    async onSubmit(values, id) {
      await consent.sendRequest(cancelsReservations =>
        area
          ? updateArea({ params: { id: area.id }, body: { ...values, cancelsReservations } })
          : createArea({ body: { ...values, id } }),
      );
      showToast(t('common.saved'));
      goBack();
    },
  });
  const { slotMinutes, maxSlotsPerReservation } = form.values;
  const listDurationOptions = (counts: number[], minutesPerCount: number) =>
    [...new Set(counts)]
      .sort((first, second) => first - second)
      .map(count => ({
        value: String(count),
        label: formatDuration(count * minutesPerCount * MINUTE_MS),
      }));
  const kindOptions = AREA_KINDS.map(value => ({
    value,
    label: t(`reservations.kinds.${value}`),
    icon: AREA_ICONS[value],
  }));

  return (
    <FormLayout title={t(area ? 'reservations.editArea' : 'reservations.newArea')} form={form}>
      <TextField label={t('reservations.areaName')} {...form.bindField('name')} />
      <ChoiceField
        label={t('reservations.kind')}
        options={kindOptions}
        {...form.bindField('kind')}
      />
      <NumberField label={t('reservations.capacity')} minimum={1} {...form.bindField('capacity')} />

      <SectionHeading title={t('reservations.hours')} />
      <WeekdaysField label={t('reservations.openDays')} {...form.bindField('weekdays')} />
      <EqualColumns>
        <TimeField label={t('reservations.opens')} {...form.bindField('openTime')} />
        <TimeField label={t('reservations.closes')} {...form.bindField('closeTime')} />
      </EqualColumns>
      <AppText variant="caption" tone="secondary">
        {t('reservations.hoursHint')}
      </AppText>
      <SelectField
        {...form.bindField('slotMinutes')}
        label={t('reservations.slotLength')}
        options={listDurationOptions(
          [...SLOT_MINUTE_PRESETS, slotMinutes, calculateOpenMinutes(form.values)],
          1,
        )}
        value={String(slotMinutes)}
        onChange={value => form.setValue('slotMinutes', Number(value))}
      />

      <SectionHeading title={t('reservations.rules')} />
      <SelectField
        label={t('reservations.longestReservation')}
        placeholder={t('reservations.noLimit')}
        options={listDurationOptions(
          [...SLOT_COUNT_PRESETS, maxSlotsPerReservation ?? 1],
          slotMinutes,
        )}
        value={maxSlotsPerReservation?.toString()}
        onChange={value => form.setValue('maxSlotsPerReservation', Number(value))}
        onClear={() => form.setValue('maxSlotsPerReservation', null)}
      />
      <NumberField
        label={t('reservations.quota')}
        hint={t('reservations.quotaHint')}
        minimum={1}
        {...form.bindField('maxActivePerUnit')}
      />
      <Card>
        <SwitchField
          label={t('reservations.needsApproval')}
          hint={t('reservations.needsApprovalHint')}
          {...form.bindField('needsApproval')}
        />
      </Card>
      <TextField
        label={t('reservations.description')}
        kind="multiline"
        isOptional
        {...form.bindField('description')}
      />
      {consent.renderSheet(form.submit)}
    </FormLayout>
  );
}

export function AreaFormScreen(): ReactElement {
  return <AreaForm />;
}

export function AreaEditScreen({ route }: ScreenProps<'AreaEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('reservations.editArea')}
      id={route.params.areaId}
      useRecord={useArea}
    >
      {area => <AreaForm area={area} />}
    </RecordFormLoader>
  );
}
