import { createMaintenanceTicketSchema, TICKET_CATEGORIES } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ChoiceField, LocationField, TextField, UnitField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { PhotoField } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateMaintenanceTicket } from '@services/maintenance.service';
import { showToast } from '@utils/showToast';
import { listPriorityOptions, TICKET_CATEGORY_ICONS } from './ticketAppearance';

export function TicketFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const { units } = useMembership();
  const canChooseAnyUnit = usePermission('maintenance:admin');
  const createTicket = useCreateMaintenanceTicket();
  const form = useSchemaForm({
    schema: createMaintenanceTicketSchema,
    defaultValues: {
      description: '',
      priority: 'normal',
      unitId: units[0]?.unitId ?? null,
      photoIds: [],
    },
    async onSubmit(values, id) {
      await createTicket({
        body: { ...values, id, locationId: values.unitId ? null : values.locationId },
      });
      showToast(t('maintenance.reported'));
      replace('TicketDetail', { ticketId: id });
    },
  });
  const categoryOptions = TICKET_CATEGORIES.map(value => ({
    value,
    label: t(`maintenance.categories.${value}`),
    icon: TICKET_CATEGORY_ICONS[value],
  }));
  const unitOptions = [
    ...units.map(({ unitId, label }) => ({ value: unitId, label })),
    { value: null, label: t('maintenance.commonArea') },
  ];

  return (
    <FormLayout
      title={t('maintenance.reportProblem')}
      form={form}
      submitLabel={t('maintenance.sendReport')}
      submitIcon="send-outline"
    >
      <ChoiceField
        label={t('maintenance.category')}
        options={categoryOptions}
        {...form.bindField('category')}
      />
      <TextField
        label={t('maintenance.description')}
        kind="multiline"
        placeholder={t('maintenance.descriptionHint')}
        {...form.bindField('description')}
      />
      <PhotoField label={t('photos.label')} isOptional {...form.bindField('photoIds')} />
      {canChooseAnyUnit && (
        <UnitField
          label={t('common.unit')}
          placeholder={t('maintenance.commonArea')}
          isOptional
          onClear={() => form.setValue('unitId', null)}
          {...form.bindField('unitId')}
        />
      )}
      {!canChooseAnyUnit && units.length > 0 && (
        <ChoiceField
          label={t('maintenance.where')}
          options={unitOptions}
          {...form.bindField('unitId')}
        />
      )}
      {!form.values.unitId && (
        <LocationField
          label={t('common.location')}
          isOptional
          onClear={() => form.setValue('locationId', null)}
          {...form.bindField('locationId')}
        />
      )}
      <ChoiceField
        label={t('maintenance.priority')}
        options={listPriorityOptions(t)}
        {...form.bindField('priority')}
      />
    </FormLayout>
  );
}
